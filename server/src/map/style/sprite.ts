import type { Theme } from '@evenway/core';
import sharp from 'sharp';
import { markersIn } from './markers.ts';

/** The two files that MapLibre asks for: the sheet, and where each marker is on it. */
export interface Sprite {
  png: Buffer;
  json: string;
}

const CELL = 38;
const COLUMNS = 6;

export async function drawSprite(
  theme: Theme,
  pixelRatio: number,
): Promise<Sprite> {
  const cells = markersIn(theme).map((marker, index) => ({
    ...marker,
    x: (index % COLUMNS) * CELL,
    y: Math.floor(index / COLUMNS) * CELL,
  }));
  const width = COLUMNS * CELL;
  const height = Math.ceil(cells.length / COLUMNS) * CELL;
  const drawings = cells.map(
    ({ x, y, size, svg }) =>
      `<g transform="translate(${x + size / 2} ${y + size / 2})">${svg}</g>`,
  );
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * pixelRatio}" height="${height * pixelRatio}">${drawings.join('')}</svg>`;
  const positions = cells.map(({ name, x, y, size }) => [
    name,
    {
      x: x * pixelRatio,
      y: y * pixelRatio,
      width: size * pixelRatio,
      height: size * pixelRatio,
      pixelRatio,
    },
  ]);
  return {
    png: await sharp(Buffer.from(sheet)).png().toBuffer(),
    json: JSON.stringify(Object.fromEntries(positions)),
  };
}
