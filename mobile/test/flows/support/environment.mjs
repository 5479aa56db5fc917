import { setTimeout as sleep } from 'node:timers/promises';
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';
import { Line } from './line.mjs';

const NETWORKING = { fetch, Headers, Request, Response, AbortController, AbortSignal };

/** Gives the tests `outside`: what is not on the phone, and so must not run among the presets' mocks and globals. */
export default class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const backend = await (await tsImport('./backend.mjs', import.meta.url)).startBackend();
    const line = new Line();
    await line.open(backend.sandbox.server.port);
    this.outside = this.global.outside = { ...backend, line, sleep, networking: NETWORKING };
  }

  async teardown() {
    this.outside?.line.close();
    this.outside?.bank.stop();
    await this.outside?.sandbox.stop();
    await super.teardown();
  }
}
