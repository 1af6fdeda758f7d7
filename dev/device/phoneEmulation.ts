import { Appearance, Dimensions } from 'react-native';
import { getMaxFontScale, textVariants } from '@/constants/fonts';

const DEFAULT_BROWSER_FONT_SIZE = 16;

const PHONE_BEHAVIOUR_RULES = [
  // A multiline field grows with its text.
  'textarea { field-sizing: content }',
  // A browser scrolls a box with hidden overflow to reveal the focused field of an opening sheet.
  '[role="dialog"] [style*="overflow: hidden"] { overflow: clip !important }',
];

/** An approximation: it matches text by font size, so it ignores a single text's own scale limit. */
function buildFontScaleRules(fontScale: number): string[] {
  const { micro: _tabLabel, ...scaledVariants } = textVariants;
  const textRules = Object.values(scaledVariants).map(({ fontSize, lineHeight }) => {
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    return `[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const inputFontSize = textVariants.body.fontSize * fontScale;
  return [...textRules, `input, textarea { font-size: ${inputFontSize}px !important }`];
}

/** Makes the browser behave as a phone does. Its font size setting scales the text. */
export function emulatePhoneInBrowser(): void {
  const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
  const rules = [
    ...PHONE_BEHAVIOUR_RULES,
    ...(fontScale > 1 ? buildFontScaleRules(fontScale) : []),
  ];

  // react-native-web lacks this method, and a browser has no system dialogs to restyle.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Dimensions.get('window').fontScale = fontScale;
  document.head.insertAdjacentHTML('beforeend', `<style>${rules.join('\n')}</style>`);
}
