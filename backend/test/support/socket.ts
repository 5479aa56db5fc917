import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

const PATIENCE = { timeout: 60_000, interval: 10 };

/** A socket that keeps all it hears, and closes with the test. */
export class TestSocket {
  events = [];

  constructor(url: string, token: unknown) {
    this.io = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
    this.io.onAny((name, payload) => this.events.push({ name, payload }));
    for (const name of ['connect', 'connect_error', 'disconnect']) {
      this.io.on(name, (payload) => this.events.push({ name, payload }));
    }
    onTestFinished(() => void this.io.close());
  }

  heard(name: string) {
    return this.events.filter((event) => event.name === name).map((event) => event.payload);
  }

  /** Waits until the event has been heard that many times, and gives them all. */
  async hear(name: string, times = 1) {
    await vi.waitUntil(() => this.heard(name).length >= times, PATIENCE);
    return this.heard(name);
  }

  /** Gives the acknowledgement or the refusal. */
  async send(fields) {
    const draft = { clientId: randomUUID(), ...fields };
    const from = this.events.length;
    this.io.emit('message:send', draft);
    const isAnswer = ({ name, payload }) =>
      /^message:(ack|error)$/.test(name) && payload.clientId === draft.clientId;
    return (await vi.waitUntil(() => this.events.slice(from).find(isAnswer), PATIENCE)).payload;
  }
}

/** Connects with the token of a person, or of the provider. */
export async function connect(client, url = client.baseUrl()) {
  const socket = new TestSocket(url, await client.token());
  await socket.hear('connect');
  return socket;
}
