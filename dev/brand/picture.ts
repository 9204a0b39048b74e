import { logo } from '@evenway/core';
import sharp from 'sharp';

/** File contents by path. */
export type Artwork = Record<string, Buffer | string>;

interface Look {
  cornerRadius?: number;
  ground?: string;
  /** One colour for every stroke, in place of their own. */
  ink?: string;
}

export function drawLogoPng(
  pixels: number,
  { cornerRadius = logo.cornerRadius, ground = logo.ground, ink }: Look = {},
): Promise<Buffer> {
  const { side, strokes } = logo;
  const paths = strokes.map(
    ({ path, width, color }) =>
      `<path d="${path}" stroke="${ink ?? color}" stroke-width="${width}"/>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="${ground}"/>
      <g fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
    </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel, even an opaque one.
  return (cornerRadius === 0 ? picture.removeAlpha() : picture)
    .png()
    .toBuffer();
}
