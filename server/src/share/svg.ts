import { logo, type MapThumbnail } from '@evenway/core';

const BASE_LAYERS = [
  'parks',
  'water',
  'streams',
  'streets',
  'mainRoads',
] as const;

export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.side} ${logo.side}" aria-hidden="true">
  <rect width="${logo.side}" height="${logo.side}" rx="${logo.cornerRadius}" fill="${logo.ground}"/>
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">${logo.strokes
    .map(
      ({ path, width, color }) =>
        `<path d="${path}" stroke="${color}" stroke-width="${width}"/>`,
    )
    .join('')}</g>
</svg>`;

export function renderIcon(path: string): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}

export function renderMap(map: MapThumbnail, label: string): string {
  return `<svg viewBox="0 0 ${map.width} ${map.height}" role="img" aria-label="${label}">
    ${BASE_LAYERS.map(layer => `<path class="${layer}" d="${map[layer]}"/>`).join('')}
    <path class="casing" d="${map.line}"/>
    <path class="line" d="${map.line}"/>
    <path class="gaps" d="${map.gaps}"/>
  </svg>`;
}
