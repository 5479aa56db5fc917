import { npm, step } from './checkout.js';
import { installIfStale } from './install.js';

await installIfStale();
await step('Testing the rules and the server', () => npm('run test:server --silent'));
await step('Testing the app', () => npm('test --workspace mobile --silent'));
