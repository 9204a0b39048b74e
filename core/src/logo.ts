import { palettes } from './palette.ts';

const { brand, brandDeep, onBrand } = palettes.light;

/**
 * A letter e in one unbroken line: up a ramp, round a wheel, then level to a
 * dot. Run `npm run brand` after a change, to redraw the app icons.
 */
export const logo = {
  side: 100,
  cornerRadius: 23,
  ground: brand,
  strokes: [
    { path: 'M28 56L67 42A21 21 0 1 0 47.6 70.9H59', width: 9, color: onBrand },
    { path: 'M73 70.9h0.01', width: 11.5, color: brandDeep },
  ],
};
