import type { Page } from 'playwright-core';

/** What a designer would reject at a glance and a program can see: cut or wrapped money, spilt text, small targets. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults = [];
    const shown = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const boxesOf = (node, start, end) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter((box) => box.width > 0);
    };
    /** The nearest ancestor that the box sticks out of sideways, short of one that scrolls sideways. */
    const spillsFrom = (element, box) => {
      if (
        !element ||
        (element.scrollWidth > element.clientWidth && /auto|scroll/.test(getComputedStyle(element).overflowX))
      )
        return null;
      const edge = element.getBoundingClientRect();
      const spills = edge.width > 0 && (box.right > edge.right + 1 || box.left < edge.left - 1);
      const bounds = getComputedStyle(element).overflowX !== 'visible' || element.matches('a, button');
      return spills && bounds ? element : spillsFrom(element.parentElement, box);
    };

    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const { parentElement: element, data: words } = node;
      if (!shown(element)) continue;
      for (const { index, 0: amount } of words.matchAll(/[\d.,]+\u00a0₫/g)) {
        const boxes = boxesOf(node, index, index + amount.length);
        if (boxes.some((box) => box.top > boxes[0].top + boxes[0].height / 2))
          faults.push(`wrapped: ${words}`);
        if (boxes.some((box) => spillsFrom(element, box))) faults.push(`cut: ${words}`);
      }
      const shortened =
        element.closest('[dir]') && getComputedStyle(element.closest('[dir]')).textOverflow === 'ellipsis';
      if (!shortened && boxesOf(node, 0, words.trimEnd().length).some((box) => spillsFrom(element, box)))
        faults.push(`spilt: ${words}`);
    }

    for (const target of document.querySelectorAll(
      'a, button, [role="radio"], [role="tab"], input:not([role="switch"])',
    )) {
      const { width, height } = target.getBoundingClientRect();
      if (shown(target) && Math.min(width, height) < 43.5)
        faults.push(`small target: ${target.ariaLabel ?? target.textContent}`);
    }
    return [...new Set(faults)];
  });
}
