import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Both ranges lie below the ports that the system hands out by itself.
const PORTS = { from: 11_000, count: 10_000 };

function tryListening(port) {
  const listener = createServer().listen(port, '127.0.0.1');
  return once(listener, 'listening').then(
    () => listener,
    (error) => {
      if (error.code !== 'EADDRINUSE') throw error;
    },
  );
}

/**
 * A port that nothing listens on, and that no other caller in any process is given while this process lives.
 * That matters because a server takes seconds to start. The claim is a listener on a twin port, in a second range.
 */
export async function freePort() {
  const port = PORTS.from + randomInt(PORTS.count);
  const claim = (await tryListening(port + PORTS.count))?.unref();
  const trial = claim && (await tryListening(port));
  if (!trial) return freePort();
  await once(trial.close(), 'close');
  return port;
}
