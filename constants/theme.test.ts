import { brandColors, getTintColor } from './colors';
import { getToneColor, getToneTint, themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const statusTones = ['muted', 'accent', 'positive', 'warning', 'negative'] as const;

function parseChannel(color: string, index: number) {
  return parseInt(color.padEnd(9, 'F').slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** Returns the WCAG relative luminance of `layers`, blended from the first to the last. */
function calculateLuminance(layers: string[]) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = layers.reduce((blended, layer) => {
      const alpha = parseChannel(layer, 3);
      return parseChannel(layer, index) * alpha + blended * (1 - alpha);
    }, 0);
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrast(foreground: string, backgroundLayers: string[]) {
  const luminances = [calculateLuminance([foreground]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculates the WCAG contrast of grey #767676 on white', () => {
  expect(calculateContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([themes.dark, themes.light])('$scheme theme', ({ colors }) => {
  describe.each(['background', 'surface', 'elevatedSurface', 'glow'] as const)('on %s', (key) => {
    test.each(['default', ...statusTones] as const)('%s text reaches 4.5:1', (tone) => {
      const contrast = calculateContrast(getToneColor(colors, tone), [colors[key]]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  describe.each(['background', 'surface'] as const)('on a tint over %s', (key) => {
    test.each(statusTones)('a %s badge reaches 4.5:1', (tone) => {
      const layers = [colors[key], getToneTint(colors, tone)];

      expect(calculateContrast(getToneColor(colors, tone), layers)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test.each(statusTones)('the message of a %s banner reaches 4.5:1', (tone) => {
      const layers = [colors[key], getToneTint(colors, tone)];

      expect(calculateContrast(colors.mutedText, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('the initials of a contact reach 4.5:1', () => {
      const color = colors.category.transfer;

      expect(calculateContrast(color, [colors[key], getTintColor(color)])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test.each(Object.entries(colors.category))('the %s icon reaches 3:1', (_category, color) => {
      expect(calculateContrast(color, [colors[key], getTintColor(color)])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    });
  });

  test.each([colors.accent, ...brandColors.gradient])(
    'text on the fill %s reaches 4.5:1',
    (fill) => {
      expect(calculateContrast(colors.onAccent, [fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each([colors.inverse, ...brandColors.lockedGradient])(
    'inverse text on %s reaches 4.5:1',
    (fill) => {
      expect(calculateContrast(colors.onInverse, [fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('a progress indicator reaches 3:1', () => {
    expect(calculateContrast(colors.accentIndicator, [colors.background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});
