import { expect } from 'vitest';

/** HTTP calls under one bearer token. `send` gives any reply; the others insist on success and give its body. */
export class Client {
  constructor(
    public baseUrl: () => string,
    public token: () => Promise<string> | string | undefined = () => undefined,
  ) {}

  async send(method: string, path: string, body?: unknown, headers = {}) {
    const token = await this.token();
    const isRaw = body instanceof Uint8Array || body instanceof FormData;
    const response = await fetch(`${this.baseUrl()}/api${path}`, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && !isRaw && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const json =
      response.headers.get('content-type')?.includes('json') && text ? JSON.parse(text) : undefined;
    return { status: response.status, headers: response.headers, text, body: json, code: json?.error?.code };
  }

  async call(method: string, path: string, body?: unknown, headers = {}) {
    const reply = await this.send(method, path, body, headers);
    expect(reply.status, `${method} ${path}: ${reply.text.slice(0, 400)}`).toBe(200);
    return reply.body ?? reply.text;
  }

  get(path: string, query = {}) {
    return this.call('GET', `${path}?${new URLSearchParams(query)}`);
  }

  post(path: string, body?: unknown, headers = {}) {
    return this.call('POST', path, body, headers);
  }

  /** Every item of a list, through all its pages. */
  async list(path: string, query = {}) {
    const items = [];
    let cursor;
    do {
      const page = await this.get(path, { ...query, ...(cursor && { cursor }) });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}
