import { ACCENTS, APPEARANCES, createColors, getTint } from '../theme';

const MIN_CONTRAST_RATIO = 4.5;
const BACKGROUND_TOKENS = ['screenBackground', 'cardBackground', 'raisedBackground'];
const TINTED_TOKENS = ['accentColor', 'successColor', 'warningColor', 'errorColor', 'noteColor'];
const TEXT_TOKENS = [
  'primaryTextColor',
  'secondaryTextColor',
  'tertiaryTextColor',
  ...TINTED_TOKENS,
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function blendColor(hexColor, backgroundHexColor) {
  const [red, green, blue, alpha = 1] = parseChannels(hexColor);
  const background = parseChannels(backgroundHexColor);
  return [red, green, blue].map((value, index) => value * alpha + background[index] * (1 - alpha));
}

// WCAG 2 relative luminance and contrast ratio.
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(textHexColor, backgroundChannels) {
  const luminances = [parseChannels(textHexColor), backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_CONTRAST_RATIO;
}

const THEMES = Object.keys(APPEARANCES).flatMap((appearance) =>
  Object.keys(ACCENTS).map((accent) => [appearance, accent]),
);

describe.each(THEMES)('%s with %s', (appearance, accent) => {
  const colors = createColors(appearance, accent);

  test.each(BACKGROUND_TOKENS)('has readable text on %s', (backgroundToken) => {
    const background = parseChannels(colors[backgroundToken]);
    expect(TEXT_TOKENS.filter((token) => !isReadable(colors[token], background))).toEqual([]);
  });

  test('has readable text on its own tint over a card', () => {
    const isReadableOnTint = (token) =>
      isReadable(colors[token], blendColor(getTint(colors[token]), colors.cardBackground));
    expect(TINTED_TOKENS.filter((token) => !isReadableOnTint(token))).toEqual([]);
  });

  test('has a readable label on a filled control', () => {
    expect(isReadable(colors.onAccentColor, parseChannels(colors.accentBackground))).toBe(true);
  });
});
