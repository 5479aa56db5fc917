export { buildServerIfStale as setup } from '../../../scripts/build-server.js';
