import { DARK_COLORS, GRADIENTS, LIGHT_COLORS } from './colors';

/** WCAG 2.2, "relative luminance". */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const GROUNDS = [
  'background',
  'surface',
  'surfaceMuted',
  'readerBackground',
  'accentTint',
  'highlightTint',
  'errorTint',
];
const PAIRS = [
  ...['text', 'textSecondary', 'accent', 'highlight', 'error'].flatMap(
    foreground => GROUNDS.map(ground => [foreground, ground]),
  ),
  ['onAccent', 'accent'],
  ['birth', 'birthTint'],
  ['martyrdom', 'martyrdomTint'],
  ['accentTint', 'text'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of 4.5', (foreground, ground) => {
    expect(
      calculateContrast(colors[foreground], colors[ground]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.values(GRADIENTS).flat())(
  'white on the gradient stop %s has a contrast of 4.5',
  stop => {
    expect(
      calculateContrast(LIGHT_COLORS.onGradient, stop),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
