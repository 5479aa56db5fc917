import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between the servers and their database. A frozen connection stays open, and passes nothing for good. */
export class FreezingProxy {
  /** Whether connections that are made from now on are frozen too. */
  isDown = false;
  #sockets = new Set();
  #databasePort;
  #server = createServer((incoming) => {
    const pair = [incoming, connect(this.#databasePort, '127.0.0.1')];
    for (const [from, to] of [pair, pair.toReversed()]) {
      this.#sockets.add(from);
      from.on('error', () => undefined).on('close', () => this.#sockets.delete(from));
      from.setNoDelay();
      if (!this.isDown) from.on('close', () => to.destroy()).pipe(to);
    }
  });

  /** Gives the address of the same database through the proxy. */
  async start(databaseUrl: string) {
    const url = new URL(databaseUrl);
    this.#databasePort = Number(url.port);
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    url.port = this.#server.address().port;
    return url.href;
  }

  freeze() {
    for (const socket of this.#sockets) socket.removeAllListeners('close').unpipe().pause();
  }

  stop() {
    for (const socket of this.#sockets) socket.destroy();
    this.#server.close();
  }
}
