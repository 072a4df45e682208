import type { Page } from '@playwright/test';

/**
 * Returns one line for each text that extends beyond the screen or beyond a box that is drawn around it, and for each
 * word that is broken across lines. An ellipsis is not a fault.
 */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // Display type has glyphs that are taller than its lines.
    const TOLERANCE_PX = 3;
    // Longer words and numbers are names, addresses and links, which may have to break.
    const UNBREAKABLE_WORD_PATTERN = /\b([a-z]{2,14}|\d{2,6})\b/gi;

    function findExceededBox(text: Element) {
      const rect = text.getBoundingClientRect();
      let isVerticallyBounded = true;
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
        if (overflowX === 'auto') return undefined;
        if (overflowY === 'auto') isVerticallyBounded = false;
        if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;

        const { left, right, top, bottom } = box.getBoundingClientRect();
        const excessX = Math.max(left - rect.left, rect.right - right);
        const excessY = isVerticallyBounded ? Math.max(top - rect.top, rect.bottom - bottom) : 0;
        if (Math.max(excessX, excessY) > TOLERANCE_PX) return box;
        // Only the nearest box bounds the height: a half-open sheet extends below the screen.
        isVerticallyBounded = false;
      }
      return undefined;
    }

    function findBrokenWord(text: Element) {
      const range = document.createRange();
      for (const node of [...text.childNodes].filter((child) => child.nodeType === Node.TEXT_NODE)) {
        for (const { 0: word, index } of node.nodeValue.matchAll(UNBREAKABLE_WORD_PATTERN)) {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineCount = new Set([...range.getClientRects()].map((rect) => rect.top)).size;
          if (lineCount > 1) return word;
        }
      }
      return undefined;
    }

    function isNarrowerThanOneLetter(text: Element) {
      const { textOverflow, fontSize } = getComputedStyle(text);
      const isTruncated = textOverflow === 'ellipsis' && text.scrollWidth > text.clientWidth;
      return isTruncated && text.clientWidth < parseFloat(fontSize);
    }

    function describeFault(text: Element) {
      if (findExceededBox(text)) return 'extends beyond its box';
      if (isNarrowerThanOneLetter(text)) return 'has no room';
      const brokenWord = findBrokenWord(text);
      return brokenWord && `breaks inside "${brokenWord}"`;
    }

    // react-native-web renders each outermost Text with dir="auto". Pins may lie outside the map.
    const texts = [...document.querySelectorAll('div[dir="auto"], h1[dir="auto"]')].filter(
      (text) => text.checkVisibility({ opacityProperty: true }) && !text.closest('[data-testid="map"]'),
    );
    const faults = texts.flatMap((text) => {
      const fault = describeFault(text);
      return fault ? [`"${text.textContent.slice(0, 40)}" ${fault}`] : [];
    });
    return [...new Set(faults)];
  });
}
