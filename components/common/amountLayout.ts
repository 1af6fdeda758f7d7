import {
  AMOUNT_FRACTION_SCALE,
  AMOUNT_LETTER_SPACING_EM,
  AMOUNT_LINE_HEIGHT_EM,
  maxFontScales,
} from '@/constants/fonts';

// Upper bounds of the advance widths in Sora SemiBold.
const NARROW_GLYPH_WIDTH_EM = 0.29;
const DIGIT_ONE_WIDTH_EM = 0.44;
const DIGIT_ZERO_WIDTH_EM = 0.77;
const DEFAULT_GLYPH_WIDTH_EM = 0.69;
const SIDE_MARGIN_EM = 0.08;

interface AmountLayoutInput {
  whole: string;
  fraction: string;
  baseFontSize: number;
  fontScale: number;
  maxWidth: number;
}

interface AmountLayout {
  /** The width of the amount at its full font size. */
  preferredWidth: number;
  height: number;
  fontSize: number;
}

function getGlyphWidthEm(glyph: string): number {
  if (glyph === '0') return DIGIT_ZERO_WIDTH_EM;
  if (glyph === '1') return DIGIT_ONE_WIDTH_EM;
  return /[\s.,]/.test(glyph) ? NARROW_GLYPH_WIDTH_EM : DEFAULT_GLYPH_WIDTH_EM;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (sum, glyph) => sum + getGlyphWidthEm(glyph) + AMOUNT_LETTER_SPACING_EM,
    0,
  );
}

/** Returns the largest font size, up to the scaled `baseFontSize`, that fits in `maxWidth`. */
export function calculateAmountLayout({
  whole,
  fraction,
  baseFontSize,
  fontScale,
  maxWidth,
}: AmountLayoutInput): AmountLayout {
  const widthEm =
    estimateWidthEm(whole) + estimateWidthEm(fraction) * AMOUNT_FRACTION_SCALE + SIDE_MARGIN_EM;
  const fullFontSize = baseFontSize * Math.min(fontScale, maxFontScales.heading);

  return {
    preferredWidth: Math.ceil(widthEm * fullFontSize),
    height: Math.ceil(fullFontSize * AMOUNT_LINE_HEIGHT_EM),
    fontSize: Math.floor(Math.min(fullFontSize, maxWidth / widthEm)),
  };
}
