import type { Page } from 'playwright-core';

export interface TextMeasurement {
  text: string;
  lineCount: number;
  /** The words that start on one line and end on another. */
  splitWords: string[];
  isTruncated: boolean;
  /** Whether it crosses the left or right edge of the screen, outside a horizontal list. */
  isOutsideViewport: boolean;
  /** Whether it is the only, centred text of a button or a tab. */
  isControlLabel: boolean;
}

export interface ControlMeasurement {
  label: string;
  width: number;
  height: number;
}

export interface LayoutMeasurements {
  texts: TextMeasurement[];
  controls: ControlMeasurement[];
}

const VISIBLE_FILTER = ':visible:not([aria-hidden=true] *)';
// react-native-web gives this attribute to each outermost `Text`.
const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';
const CONTROL_SELECTOR = ':is([role=button], [role=tab], [role=switch], [role=radio])';

/** Runs in the browser, so it cannot use anything else in this module. */
function measureTexts(elements: HTMLElement[]): TextMeasurement[] {
  return elements.map((element) => {
    const range = document.createRange();
    const splitWords: string[] = [];
    for (const node of element.childNodes) {
      for (const match of node.nodeValue?.matchAll(/[\p{L}\p{N}]+/gu) ?? []) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineOffsets = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineOffsets.size > 1) splitWords.push(match[0]);
      }
    }

    let horizontalList = element.parentElement;
    while (horizontalList && getComputedStyle(horizontalList).overflowX !== 'auto') {
      horizontalList = horizontalList.parentElement;
    }

    const { lineHeight, overflow, textAlign } = getComputedStyle(element);
    const { left, right, width } = element.getBoundingClientRect();
    range.selectNodeContents(element);
    const isTooWide = range.getBoundingClientRect().width > width + 0.1;
    const { textContent, clientHeight, scrollHeight } = element;
    return {
      text: textContent,
      lineCount: Math.round(clientHeight / parseFloat(lineHeight)) || 1,
      splitWords,
      isTruncated: overflow !== 'visible' && (isTooWide || scrollHeight > clientHeight + 4),
      isOutsideViewport: !horizontalList && (left < 0 || right > window.innerWidth),
      isControlLabel:
        textAlign === 'center' &&
        element.closest('[role=button], [role=tab]')?.textContent === textContent,
    };
  });
}

/** Runs in the browser. */
function measureControls(elements: HTMLElement[]): ControlMeasurement[] {
  return elements.map((element) => ({
    label: element.ariaLabel ?? element.textContent,
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));
}

/** Measures every text and control of the page, including those that need scrolling. */
export async function measureLayout(page: Page): Promise<LayoutMeasurements> {
  return {
    texts: await page.locator(TEXT_SELECTOR + VISIBLE_FILTER).evaluateAll(measureTexts),
    controls: await page.locator(CONTROL_SELECTOR + VISIBLE_FILTER).evaluateAll(measureControls),
  };
}
