import type { Page } from 'playwright-core';

/**
 * What a designer would reject at a glance and a program can see: cut or wrapped money, spilt text, small targets, and
 * controls that no scrolling reaches. With `whole`, for everyday data, also any text that is shortened, and any date
 * or identifier that is broken over two lines. With a sheet or menu open, it looks at that alone.
 */
export function layoutFaults(page: Page, { whole = false } = {}): Promise<string[]> {
  return page.evaluate((mustBeWhole) => {
    const faults = [];
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.getElementById('root');
    const shown = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const nameOf = (element) => element.ariaLabel ?? element.textContent;
    const boxesOf = (node, start, end) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter((box) => box.width > 0);
    };
    const wraps = (boxes) => boxes.some((box) => box.top > boxes[0].top + boxes[0].height / 2);
    const scrolls = (element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      return {
        sideways: element.scrollWidth > element.clientWidth && /auto|scroll/.test(overflowX),
        down: element.scrollHeight > element.clientHeight && /auto|scroll/.test(overflowY),
      };
    };
    /** The nearest ancestor that the box sticks out of sideways, short of one that scrolls sideways. */
    const spillsFrom = (element, box) => {
      if (!element || scrolls(element).sideways) return null;
      const edge = element.getBoundingClientRect();
      const spills = edge.width > 0 && (box.right > edge.right + 1 || box.left < edge.left - 1);
      const bounds = getComputedStyle(element).overflowX !== 'visible' || element.matches('a, button');
      return spills && bounds ? element : spillsFrom(element.parentElement, box);
    };
    /** The element, or one around it, if it ends its text in an ellipsis. */
    const shortening = (element) =>
      element &&
      (getComputedStyle(element).textOverflow === 'ellipsis' ? element : shortening(element.parentElement));
    /** What must be on the screen for the element to be reached: itself, or the outermost pane that scrolls it. */
    const windowOn = (element, outermost = element) => {
      const pane = element.parentElement;
      if (!pane || pane === document.body) return outermost;
      return windowOn(pane, scrolls(pane).down || scrolls(pane).sideways ? pane : outermost);
    };

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const { parentElement: element, data: words } = node;
      if (!shown(element)) continue;
      const boxesOfEach = (pattern) =>
        [...words.matchAll(pattern)].map(({ index, 0: part }) => boxesOf(node, index, index + part.length));
      for (const boxes of boxesOfEach(/[\d.,]+\u00a0₫/g)) {
        if (wraps(boxes)) faults.push(`wrapped: ${words}`);
        if (boxes.some((box) => spillsFrom(element, box))) faults.push(`cut: ${words}`);
      }
      const boxes = boxesOf(node, 0, words.trimEnd().length);
      const line = shortening(element);
      if (!line && boxes.some((box) => spillsFrom(element, box))) faults.push(`spilt: ${words}`);
      if (!mustBeWhole) continue;
      const lastMiddle = Math.max(...boxes.map((box) => box.top + box.height / 2));
      if (line && (line.scrollWidth > line.clientWidth || lastMiddle > line.getBoundingClientRect().bottom))
        faults.push(`shortened: ${words}`);
      if (boxesOfEach(/[\w/-]*\d{4}[\w/-]*/g).some(wraps)) faults.push(`broken: ${words}`);
    }

    const leastSize = matchMedia('(pointer: coarse)').matches ? 44 : 24;
    const controls =
      'a, button, textarea, [role="radio"], [role="tab"], [role="menuitem"], input:not([role="switch"])';
    for (const control of [...root.querySelectorAll(controls)].filter(shown)) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < leastSize - 0.5) faults.push(`small target: ${nameOf(control)}`);
      const { top, right, bottom, left, height: inSight } = windowOn(control).getBoundingClientRect();
      if (
        top < -1 ||
        left < -1 ||
        right > innerWidth + 1 ||
        bottom > innerHeight + 1 ||
        inSight < leastSize - 0.5
      )
        faults.push(`off the screen: ${nameOf(control)}`);
    }
    return [...new Set(faults)];
  }, whole);
}
