import { Appearance, Dimensions } from 'react-native';
import { emulateFontScale } from './fontScaleEmulation';

const DEFAULT_BROWSER_FONT_SIZE = 16;

const PHONE_BEHAVIOUR_RULES = [
  // A multiline field grows with its text.
  'textarea { field-sizing: content }',
  // Centred text has Android's balanced line breaks.
  '[style*="text-align: center"] { text-wrap-style: balance }',
  // A browser scrolls a box with hidden overflow to reveal the focused field of an opening sheet.
  '[role="dialog"] [style*="overflow: hidden"] { overflow: clip !important }',
];

/** Makes the browser behave as a phone does. Its font size setting scales the text. */
export function emulatePhoneInBrowser(): void {
  const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale > 1) emulateFontScale(fontScale);

  // react-native-web lacks this method, and a browser has no system dialogs to restyle.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Dimensions.get('window').fontScale = fontScale;
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>${PHONE_BEHAVIOUR_RULES.join('\n')}</style>`,
  );
}
