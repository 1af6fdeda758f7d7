import type { TextProps } from 'react-native';

/** The part of React's internal tree node that this module reads. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

// The elements that react-native-web renders for `Text` and `TextInput`.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** react-native-web drops the font scaling props, so only React's tree has them. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  element.dataset.fontScale = String(scale);
  if (scale === 1) return;

  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}

/** Scales each text as it mounts, up to its own limit, as a phone's text size setting does. */
export function emulateFontScale(fontScale: number): void {
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>(`:is(${TEXT_SELECTOR}):not([data-font-scale])`)
      .forEach((element) => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
