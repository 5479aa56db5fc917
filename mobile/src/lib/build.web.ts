import type { BUILD as PHONE_BUILD } from './build';

/** A script's name holds a hash of its content. */
export const BUILD: typeof PHONE_BUILD = Array.from(document.scripts, ({ src }) => src).join();
