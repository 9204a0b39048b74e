import type { BadgeCode } from '@evenway/core';
import type { Colour } from '../../styles/tones.ts';

/** Side of the square in which the paths below are drawn. */
export const EMBLEM_VIEWBOX_SIZE = 96;

export type EmblemPaint = 'background' | 'foreground' | 'highlight';

/** Every shape is stroked in the foreground colour. */
interface EmblemShape {
  path: string;
  fill?: EmblemPaint;
  strokeWidth?: number;
}

interface Emblem {
  hue: Colour;
  frame: string;
  shapes: EmblemShape[];
}

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const CIRCLE = buildCirclePath(48, 48, 43);
const HEXAGON =
  'M43 4.9Q48 2 53 4.9L83 22.1Q88 25 88 31V65Q88 71 83 73.9L53 91.1Q48 94 43 91.1L13 73.9Q8 71 8 65V31Q8 25 13 22.1Z';
const SEVEN_PETALS =
  'M32.4 15.6A16.5 16.5 0 0 1 63.6 15.6A16.5 16.5 0 0 1 83.1 40A16.5 16.5 0 0 1 76.1 70.4A16.5 16.5 0 0 1 48 84A16.5 16.5 0 0 1 19.9 70.4A16.5 16.5 0 0 1 12.9 40A16.5 16.5 0 0 1 32.4 15.6Z';
const ROUNDED_SQUARE =
  'M29 8H67Q88 8 88 29V67Q88 88 67 88H29Q8 88 8 67V29Q8 8 29 8Z';
const SHIELD =
  'M48 4Q64 14 82 15Q86 15 86 19V46Q86 77 48 92Q10 77 10 46V19Q10 15 14 15Q32 14 48 4Z';

// Digits are paths, so that they neither scale with the text size nor depend on a font.
const DIGIT_PATHS = {
  0: 'm7 0a7 7 0 0 1 7 7v8a7 7 0 0 1 -14 0v-8a7 7 0 0 1 7 -7Z',
  2: 'm0.5 6a6.5 6.5 0 1 1 11.3 4.6l-11.3 11.4h13.5',
  5: 'm12.5 0h-10l-1.2 9.6a7 7 0 1 1 -0.8 9.6',
};

function buildDigit(digit: keyof typeof DIGIT_PATHS, x: number): EmblemShape {
  return { path: `M${x} 23${DIGIT_PATHS[digit]}`, strokeWidth: 5 };
}

export const EMBLEMS: Record<BadgeCode, Emblem> = {
  // A path towards the sunrise.
  firstWalk: {
    hue: 'brandDeep',
    frame: CIRCLE,
    shapes: [
      { path: 'M35 46A13 13 0 0 1 61 46Z', fill: 'highlight' },
      { path: 'M48 18V24M28 26L32 30M68 26L64 30M20 46H76' },
      {
        path: 'M46 46C36 54 54 57 32 75H58C70 58 46 55 51 46Z',
        fill: 'foreground',
      },
    ],
  },
  // One low hill.
  distance5km: {
    hue: 'good',
    frame: HEXAGON,
    shapes: [
      buildDigit(5, 41),
      { path: 'M26 70Q48 46 70 70Z', fill: 'highlight' },
    ],
  },
  // Rolling hills.
  distance20km: {
    hue: 'lineActive',
    frame: HEXAGON,
    shapes: [
      buildDigit(2, 30),
      buildDigit(0, 52),
      { path: 'M44 70Q59 48 74 70Z', fill: 'foreground' },
      { path: 'M22 70Q39 42 57 70Z', fill: 'highlight' },
    ],
  },
  // A mountain range.
  distance50km: {
    hue: 'lineCommunity',
    frame: HEXAGON,
    shapes: [
      buildDigit(5, 30),
      buildDigit(0, 52),
      { path: 'M22 70L32 59L42 70ZM54 70L64 59L74 70Z', fill: 'foreground' },
      { path: 'M33 70L48 53L63 70Z', fill: 'highlight' },
    ],
  },
  // A flame, in a frame with a petal for each day.
  streak7days: {
    hue: 'alert',
    frame: SEVEN_PETALS,
    shapes: [
      {
        path: 'M49 22C51 35 66 39 66 53A18 18 0 0 1 30 53C30 46 33 42 37 38Q38 43 41 44C40 35 43 27 49 22Z',
        fill: 'highlight',
      },
      {
        path: 'M48 53Q55 59 55 64A7 7 0 0 1 41 64Q41 59 48 53Z',
        fill: 'foreground',
      },
    ],
  },
  // A trail from its start to a flag.
  firstTrail: {
    hue: 'brandDeep',
    frame: ROUNDED_SQUARE,
    shapes: [
      { path: 'M28 71H60A6.5 6.5 0 0 0 60 58H36A6.5 6.5 0 0 1 36 45H54V22' },
      { path: buildCirclePath(27, 71, 5), fill: 'highlight' },
      { path: 'M54 21L73 28.5L54 36Z', fill: 'highlight' },
    ],
  },
  // A map pin with an exclamation mark.
  pins10: {
    hue: 'caution',
    frame: SHIELD,
    shapes: [
      {
        path: 'M48 74C38 62 30 53 30 42A18 18 0 0 1 66 42C66 53 58 62 48 74Z',
        fill: 'highlight',
      },
      { path: 'M48 34V44M48 52.5V52.6', strokeWidth: 5 },
    ],
  },
  // A magnifying glass with a tick.
  confirmations10: {
    hue: 'good',
    frame: SHIELD,
    shapes: [
      { path: 'M57 56L65 65', strokeWidth: 7 },
      { path: buildCirclePath(45, 42, 17), fill: 'highlight' },
      { path: 'M37 42.5L43 48.5L53 37', strokeWidth: 5 },
    ],
  },
};
