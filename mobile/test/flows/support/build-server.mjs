export { buildServerIfStale as default } from '../../../../scripts/build-server.js';
