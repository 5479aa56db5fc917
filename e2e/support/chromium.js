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

/** With `preferShell`, takes Chromium's build without windows if that is installed. It opens a page in half the time. */
export function launchChromium({ preferShell = false } = {}) {
  const names = preferShell ? ['chromium-headless-shell', ...NAMES] : NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`No browser was found on PATH. Install one of: ${names.join(', ')}.`);
  // With hinting, the shell's text would be a little wider or narrower than a browser's.
  const args = [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`, '--font-render-hinting=none'];
  return chromium.launch({ args, executablePath });
}

/** Waits until a screen has loaded, and has stopped changing and moving. */
export async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(async () => {
    // Writing out the page costs more than a frame, so it is done only after a change.
    let html;
    const changes = new MutationObserver(() => (html = undefined));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    const look = () => {
      const loading = [...document.querySelectorAll('[aria-busy="true"], [role="progressbar"]')];
      const isLoading = loading.some((element) => element.checkVisibility({ visibilityProperty: true }));
      return isLoading ? undefined : (html ??= document.body.innerHTML);
    };
    for (let before, stillFrames = 0, frames = 0; stillFrames < 12; frames++) {
      if (frames > 2000) throw new Error('The screen never settled');
      await new Promise(requestAnimationFrame);
      const now = look();
      stillFrames = now !== undefined && now === before ? stillFrames + 1 : 0;
      before = now;
    }
    changes.disconnect();
    await document.fonts.ready;
  });
}

export async function signIn(page, email, password) {
  await page.locator('input[autocomplete="username"]').fill(email);
  await page.locator('input[autocomplete="current-password"]').fill(password);
  await page.keyboard.press('Enter');
}
