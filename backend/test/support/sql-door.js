// Loaded into a test's server ahead of its own code. The embedded database has room for one process only, so the
// test's SQL comes here over IPC, and takes its turn in the server's pool.
import pg from 'pg';

// The usual parsers, in place of the server's. pg also hands this to PGlite as the list of the parameters' types.
const types = Object.assign([], { getTypeParser: pg.types.getTypeParser });

let connectToPool;
const { connect } = pg.Pool.prototype;
pg.Pool.prototype.connect = function (...args) {
  connectToPool = () => connect.call(this);
  return connect.apply(this, args);
};

process.on('message', async ({ id, text, values }) => {
  // `pool.query` would drop the only connection when a statement fails.
  const client = await connectToPool();
  const reply = await client.query({ text, values, types }).then(
    ({ rows }) => ({ rows }),
    ({ message, code }) => ({ failure: { message, code } }),
  );
  client.release();
  process.send({ id, ...reply });
});
// A server that cannot start must still end. Its worker threads load this too, and have no channel.
process.channel?.unref();
