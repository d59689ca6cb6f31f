import { parseHexColor } from './color';
import { avatarColors, type ColorToken, themeColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function linearizeChannel(channel: number): number {
  const ratio = channel / 255;
  return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the contrast ratio as defined by WCAG 2. */
function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineTokens(
  foregrounds: ColorToken[],
  backgrounds: ColorToken[],
): [ColorToken, ColorToken][] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [ColorToken, ColorToken] => [foreground, background]),
  );
}

const textPairs: [ColorToken, ColorToken][] = [
  ...combineTokens(
    [
      'foreground',
      'muted',
      'primary-text',
      'accent-text',
      'success-text',
      'danger-text',
      'warning-text',
    ],
    ['background', 'surface', 'inset', 'accent-tint'],
  ),
  ...combineTokens(['medal-foreground'], ['gold', 'silver', 'bronze']),
  ['foreground', 'raised'],
  ['primary-foreground', 'primary'],
  ['accent-foreground', 'accent'],
  ['primary-text', 'primary-tint'],
  ['success-text', 'success-tint'],
  ['danger-text', 'danger-tint'],
  ['warning-text', 'warning-tint'],
];

const graphicPairs = combineTokens(['primary', 'accent', 'success', 'danger'], ['surface']);

describe.each(['light', 'dark'] as const)('%s theme', (scheme) => {
  const colors = themeColors[scheme];

  it.each(textPairs)('keeps %s text readable on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(graphicPairs)('keeps a %s shape visible on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  it.each(avatarColors[scheme])(
    'keeps initials readable on $background',
    ({ foreground, background }) => {
      expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
