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
