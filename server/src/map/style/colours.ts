import { palettes, type Theme } from '@evenway/core';

export type MapColours = Record<
  | 'land'
  | 'field'
  | 'campus'
  | 'park'
  | 'wood'
  | 'water'
  | 'building'
  | 'buildingEdge'
  | 'street'
  | 'streetEdge'
  | 'mainRoad'
  | 'mainRoadEdge'
  | 'path'
  | 'rail'
  | 'steps'
  | 'stepsBed'
  | 'label'
  | 'strongLabel'
  | 'parkLabel'
  | 'waterLabel',
  string
>;

function mix(base: string, added: string, share: number): string {
  const channels = [1, 3, 5].map(at => {
    const [from, to] = [base, added].map(hex =>
      parseInt(hex.slice(at, at + 2), 16),
    );
    return Math.round(from + (to - from) * share);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Quiet blends of the palette, which leave its strong colours to trails and pins. */
export function mapColours(theme: Theme): MapColours {
  const palette = palettes[theme];
  const { mapLand, mapPark, mapRoad, inkSoft, caution } = palette;
  const isLight = theme === 'light';
  const shade = isLight ? mix(inkSoft, caution, 0.4) : inkSoft;
  const roadEdge = (share: number): string =>
    isLight ? mix(mapLand, shade, share) : mix(mapLand, palette.page, 0.6);
  return {
    land: mapLand,
    field: mix(mapLand, mapPark, 0.35),
    campus: mix(mapLand, palette.cautionWash, isLight ? 0.5 : 0.15),
    park: mapPark,
    wood: mix(mapPark, palette.good, isLight ? 0.09 : 0.05),
    water: palette.mapWater,
    building: mix(mapLand, shade, isLight ? 0.08 : 0.05),
    buildingEdge: mix(mapLand, shade, isLight ? 0.15 : 0.09),
    street: mapRoad,
    streetEdge: roadEdge(0.16),
    mainRoad: isLight
      ? mix(palette.cautionWash, palettes.dark.caution, 0.12)
      : mix(mapRoad, inkSoft, 0.1),
    mainRoadEdge: roadEdge(0.27),
    path: isLight ? mix(mapRoad, mapLand, 0.3) : mix(mapRoad, inkSoft, 0.2),
    rail: mix(mapLand, inkSoft, 0.33),
    steps: caution,
    stepsBed: palette.cautionWash,
    label: palette.inkHint,
    strongLabel: inkSoft,
    parkLabel: mix(palette.good, inkSoft, isLight ? 0.2 : 0.5),
    waterLabel: mix(palette.lineActive, palette.ink, 0.3),
  };
}
