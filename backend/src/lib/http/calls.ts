import type { ErrorBody } from '@merchant-payments/core';
import {
  type CallInput,
  type CallName,
  type CallReply,
  MAX_PAGE_SIZE,
  type Page,
} from '@merchant-payments/core/api';
import { Refusal } from '../errors';

export interface Outgoing<File> {
  method: string;
  /** With its query. */
  path: string;
  headers: Record<string, string>;
  body: string | File | undefined;
}

export type Transport<File> = (
  request: Outgoing<File>,
) => Promise<{ status: number; content: Buffer; isJson: boolean }>;

export type ListName = { [Name in CallName]: CallReply<Name> extends Page<unknown> ? Name : never }[CallName];
export type ItemOf<Name extends ListName> = CallReply<Name> extends Page<infer Item> ? Item : never;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Makes the calls of the contract under one token, for the commands and the demo. A refusal is thrown. */
export class Caller<File> {
  constructor(
    private readonly transport: Transport<File>,
    private readonly token = '',
  ) {}

  async call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    file?: File,
  ): Promise<CallReply<Name>> {
    const { content, isJson } = await this.#send(name, input as Parts, file);
    return (isJson ? JSON.parse(content.toString()) : content.toString()) as CallReply<Name>;
  }

  /** The bytes of a reply that is a file. */
  async download<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<Buffer> {
    return (await this.#send(name, input as Parts)).content;
  }

  async #send(
    name: CallName,
    { params = {}, query = {}, headers, body }: Parts,
    file?: File,
  ): ReturnType<Transport<File>> {
    const [method, pattern] = name.split(' ') as [string, string];
    const path = pattern.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key]!));
    const type = file ? 'application/octet-stream' : body !== undefined && 'application/json';
    const reply = await this.transport({
      method,
      path: `/api${path}?${queryText(query)}`,
      headers: { authorization: `Bearer ${this.token}`, ...(type && { 'content-type': type }), ...headers },
      body: file ?? JSON.stringify(body),
    });
    if (reply.status >= 300)
      throw new Refusal((JSON.parse(reply.content.toString()) as { error: ErrorBody }).error);
    return reply;
  }

  /** A list's items through as many pages as it takes. */
  async list<Name extends ListName>(
    name: Name,
    input: CallInput<Name>,
    most = Infinity,
  ): Promise<ItemOf<Name>[]> {
    const items: ItemOf<Name>[] = [];
    let cursor: string | null | undefined;
    while (cursor !== null && items.length < most) {
      const query = {
        ...(input as Parts).query,
        cursor,
        limit: Math.min(MAX_PAGE_SIZE, most - items.length),
      };
      const page = (await this.call(name, { ...input, query })) as Page<ItemOf<Name>>;
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }
}

function queryText(query: Record<string, unknown>): string {
  const pairs = Object.entries(query).flatMap(([key, values]) =>
    [values ?? []].flat().map((value): [string, string] => [key, String(value)]),
  );
  return new URLSearchParams(pairs).toString();
}
