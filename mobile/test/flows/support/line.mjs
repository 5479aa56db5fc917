import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network between the phone and the server. It is `up`, `down`, or `one-way`, when no reply gets back. */
export class Line {
  #state = 'up';
  #sockets = new Set();
  #server = createServer((phone) => {
    if (this.#state === 'down') return void phone.destroy();
    const server = connect(this.serverPort, '127.0.0.1');
    phone.pipe(server);
    server.on('data', (bytes) => this.#state === 'up' && phone.write(bytes));
    server.on('error', () => undefined).on('close', () => phone.end());
    phone.on('error', () => undefined).on('close', () => server.destroy());
    this.#sockets.add(phone);
  });

  async open(serverPort) {
    this.serverPort = serverPort;
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.#server.address().port}`;
  }

  set(state) {
    this.#state = state;
    if (state === 'down') for (const socket of this.#sockets) socket.destroy();
  }

  close() {
    this.set('down');
    this.#server.close();
  }
}
