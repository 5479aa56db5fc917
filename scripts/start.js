// The demo runs in this process, so that a signal sent to `npm start` reaches it.
await import('./build.js');
process.argv.splice(2, 0, 'demo');
await import('../backend/dist/main.js');
