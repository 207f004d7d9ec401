import { wash } from '@/theme/alpha';
import { NIGHT_COLORS, paletteFor } from '@/theme/colors';
import { ACCENTS } from '@/types/settings';

// WCAG 2.2 AA: 1.4.3 for words, and 1.4.11 for icons, controls and large text.
const WORDS = 4.5;
const SHAPES = 3;

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** What the eye gets from layers of paint, given from the bottom up. */
const composite = (layers) =>
  layers.map(channels).reduce((below, [red, green, blue, alpha = 1]) => {
    return [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha));
  });

function luminance(layers) {
  const [red, green, blue] = composite(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(color, ground) {
  const levels = [luminance([...ground, color]) + 0.05, luminance(ground) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const tooFaint = (least, colors, grounds) =>
  colors.flatMap((color) =>
    grounds
      .filter((ground) => !(contrast(color, ground) >= least))
      .map((ground) => `${color} on ${ground.join(' + ')}: ${contrast(color, ground).toFixed(2)}`),
  );

const washed = (color, grounds) => grounds.map((ground) => [...ground, wash(color)]);

test('the measure agrees with known ratios, and sees through translucent layers', () => {
  expect(contrast('#000000', ['#ffffff'])).toBeCloseTo(21);
  expect(contrast('#ffffff', ['#ffffff', '#00000089'])).toBeCloseTo(4.54);
  expect(tooFaint(WORDS, ['#767676', '#777777'], [['#ffffff']])).toEqual([
    '#777777 on #ffffff: 4.48',
  ]);
});

describe.each(['dark', 'light'])('the %s theme', (scheme) => {
  const palette = paletteFor(scheme, 'indigo');
  const { text, quiet, caution, danger, onFill } = palette;
  const bare = [[palette.ground], [palette.glowHigh], [palette.glowLow], [palette.sheet]];
  const grounds = [...bare, ...bare.map((ground) => [...ground, palette.glass])];

  test('words can be read on every ground, with and without glass', () => {
    expect(tooFaint(WORDS, [text, quiet, caution, danger], grounds)).toEqual([]);
    expect(tooFaint(WORDS, [onFill], [[palette.dangerFill]])).toEqual([]);
  });

  test('the heart, the border of a field and the knob of a switch stand out', () => {
    expect(tooFaint(SHAPES, [palette.heart], grounds)).toEqual([]);
    expect(tooFaint(SHAPES, [palette.outline], [...bare, [palette.knob]])).toEqual([]);
  });

  test.each(Object.entries({ ...palette.kinds, caution, danger }))(
    '%s shows as an icon, and its wash carries that icon and words',
    (_name, color) => {
      expect(tooFaint(SHAPES, [color], [...grounds, ...washed(color, grounds)])).toEqual([]);
      expect(tooFaint(WORDS, [text], washed(color, grounds))).toEqual([]);
    },
  );

  test.each(ACCENTS)('the %s accent can be read, and read on', (name) => {
    const { accent, accentFill } = paletteFor(scheme, name);
    const underChoices = washed(accentFill, grounds);
    expect(tooFaint(WORDS, [accent], grounds)).toEqual([]);
    expect(tooFaint(WORDS, [onFill], [[accentFill]])).toEqual([]);
    expect(tooFaint(WORDS, [text], [...underChoices, ...washed(accent, grounds)])).toEqual([]);
    expect(tooFaint(SHAPES, [accent], [...underChoices, ...washed(accent, grounds)])).toEqual([]);
    expect(tooFaint(SHAPES, [accentFill], [[palette.ground], [palette.sheet]])).toEqual([]);
  });
});

test('the night view is dim, and its large clock and small words can still be read', () => {
  expect(tooFaint(SHAPES, [NIGHT_COLORS.clock], [[NIGHT_COLORS.ground]])).toEqual([]);
  expect(tooFaint(WORDS, [NIGHT_COLORS.detail], [[NIGHT_COLORS.ground]])).toEqual([]);
});
