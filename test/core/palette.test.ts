import { palettes, THEMES, type Palette } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';

type Token = keyof Palette;

const BACKGROUNDS: Token[] = ['page', 'surface', 'brandWash'];
const STATUS_BACKGROUNDS: Token[] = ['alertWash', 'cautionWash', 'goodWash'];
const STATUS_COLORS: Token[] = ['brandDeep', 'alert', 'caution', 'good'];

const REQUIREMENTS: {
  name: string;
  foregrounds: Token[];
  backgrounds: Token[];
  minRatio: number;
}[] = [
  {
    name: 'body text',
    foregrounds: ['ink', 'inkSoft'],
    backgrounds: [...BACKGROUNDS, ...STATUS_BACKGROUNDS],
    minRatio: 7,
  },
  {
    name: 'a primary button label',
    foregrounds: ['onBrand'],
    backgrounds: ['brand', 'brandPressed'],
    minRatio: 7,
  },
  {
    name: 'accent and hint text',
    foregrounds: [...STATUS_COLORS, 'inkHint'],
    backgrounds: [...BACKGROUNDS, ...STATUS_BACKGROUNDS],
    minRatio: 4.5,
  },
  {
    name: 'a label on a status colour',
    foregrounds: ['onStatus'],
    backgrounds: STATUS_COLORS,
    minRatio: 4.5,
  },
  {
    name: 'a secondary button label',
    foregrounds: ['onTeal'],
    backgrounds: ['teal', 'inkSoft'],
    minRatio: 4.5,
  },
  {
    name: 'a control border',
    foregrounds: ['outline', 'teal'],
    backgrounds: BACKGROUNDS,
    minRatio: 3,
  },
  {
    name: 'a line or pin on the map',
    foregrounds: [
      'lineCity',
      'lineCommunity',
      'lineActive',
      'lineCovered',
      'alert',
    ],
    backgrounds: ['mapLand', 'mapPark', 'mapWater', 'mapRoad', 'lineCasing'],
    minRatio: 3,
  },
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('getContrastRatio returns 21 for black on white', () => {
  assert.equal(getContrastRatio('#000000', '#FFFFFF'), 21);
});

for (const theme of THEMES) {
  for (const { name, foregrounds, backgrounds, minRatio } of REQUIREMENTS) {
    test(`${name} has a contrast of ${minRatio}:1 or more in the ${theme} theme`, () => {
      const palette = palettes[theme];
      for (const foreground of foregrounds) {
        for (const background of backgrounds) {
          const ratio = getContrastRatio(
            palette[foreground],
            palette[background],
          );
          assert.ok(
            ratio >= minRatio,
            `${foreground} on ${background} is ${ratio.toFixed(2)}:1`,
          );
        }
      }
    });
  }
}
