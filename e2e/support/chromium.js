import { chromium } from 'playwright-core';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Reaches this machine, but like an address on a LAN it is not a secure context. */
export const LAN_HOST = 'shop.test';

export const SIZES = {
  phone: { width: 360, height: 740 },
  smallTablet: { width: 600, height: 960 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
  pc: { width: 1440, height: 900 },
};

/** The tablets that the app is drawn for, upright. */
export const TABLETS = [
  [600, 960],
  [744, 1133],
  [768, 1024],
  [800, 1280],
  [820, 1180],
  [1024, 1366],
].map(([width, height]) => ({ width, height }));

export const rotated = ({ width, height }) => ({ width: height, height: width });

export function launchChromium() {
  const executablePath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`No browser was found on PATH. Install one of: ${NAMES.join(', ')}.`);
  return chromium.launch({ args: [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`], executablePath });
}

/** Waits until a screen has loaded, and has stopped changing and moving. */
export async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(async () => {
    const look = () => {
      const loading = [...document.querySelectorAll('[aria-busy="true"], [role="progressbar"]')];
      const isLoading = loading.some((element) => element.checkVisibility({ visibilityProperty: true }));
      return isLoading ? undefined : document.body.innerHTML;
    };
    for (let before, stillFrames = 0, frames = 0; stillFrames < 12; frames++) {
      if (frames > 2000) throw new Error('The screen never settled');
      await new Promise(requestAnimationFrame);
      const now = look();
      stillFrames = now !== undefined && now === before ? stillFrames + 1 : 0;
      before = now;
    }
    await document.fonts.ready;
  });
}

export async function signIn(page, email, password) {
  await page.locator('input[autocomplete="username"]').fill(email);
  await page.locator('input[autocomplete="current-password"]').fill(password);
  await page.keyboard.press('Enter');
}
