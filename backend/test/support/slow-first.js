import { BaseSequencer } from 'vitest/node';

const SLOW = /(?:demo-screens|every-screen|demo|malformed|uploads)\.test\.ts$/;

/** Starts the longest files first, so that a run does not end with one core at work. A fresh clone has no times to go by. */
export class SlowFirst extends BaseSequencer {
  async sort(files) {
    const isSlow = ({ moduleId }) => SLOW.test(moduleId);
    return (await super.sort(files)).toSorted((a, b) => isSlow(b) - isSlow(a));
  }
}
