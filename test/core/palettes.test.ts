import { PALETTE_NAMES, PALETTES } from '@/constants/palettes';

const MIN_CONTRAST = 4.5;

/** Composites hex `layers`, bottom first, to RGB channels from 0 to 1. */
function compositeLayers(layers) {
  return layers.reduce(
    (backdrop, hex) => {
      const [red, green, blue, alpha = 1] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast({ text, layers }) {
  const luminances = [getLuminance([text]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(colors) {
  const tones = [colors.green, colors.amber, colors.red];
  const textColors = [
    colors.text,
    colors.secondaryText,
    colors.link,
    ...tones.map((tone) => tone.text),
  ];
  const backgrounds = [colors.backgroundStart, colors.backgroundEnd, colors.surface].flatMap(
    (base) => [
      [base],
      [base, colors.panel],
      [base, colors.field],
      [base, colors.panel, colors.panel],
      [base, colors.panel, colors.field, colors.hover],
    ],
  );
  return [
    ...textColors.flatMap((text) => backgrounds.map((layers) => ({ text, layers }))),
    ...tones.flatMap((tone) =>
      [tone.text, colors.text, colors.secondaryText].map((text) => ({ text, layers: [tone.fill] })),
    ),
    { text: colors.onPrimary, layers: [colors.primary, colors.hover] },
  ];
}

describe.each(PALETTE_NAMES)('%s', (paletteName) => {
  test.each(['light', 'dark'])('all %s text has enough contrast', (scheme) => {
    const pairs = listColorPairs(PALETTES[paletteName][scheme]);

    expect(pairs.filter((pair) => getContrast(pair) < MIN_CONTRAST)).toEqual([]);
  });
});
