import { chromium } from 'playwright-core';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const SIZES = {
  phone: { width: 360, height: 740 },
  smallTablet: { width: 600, height: 960 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
  pc: { width: 1440, height: 900 },
};

export function launchChromium() {
  const executablePath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`No browser was found on PATH. Install one of: ${NAMES.join(', ')}.`);
  return chromium.launch({ executablePath });
}
