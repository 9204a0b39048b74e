import {
  palettes,
  type LandmarkKind,
  type Palette,
  type PinCategory,
  type Theme,
} from '@evenway/core';
import {
  mdiAlert,
  mdiAlertCircleOutline,
  mdiAlertOctagon,
  mdiBank,
  mdiBenchBack,
  mdiBookOpenVariant,
  mdiCancel,
  mdiCastle,
  mdiHospitalBox,
  mdiHumanMaleFemale,
  mdiRoadVariant,
  mdiSchool,
  mdiShieldStar,
  mdiSignCaution,
  mdiSlopeUphill,
  mdiStairs,
  mdiStar,
  mdiTerrain,
  mdiTownHall,
  mdiTrafficCone,
  mdiTrain,
  mdiTree,
} from '@mdi/js';
import { mapColours } from './colours.ts';

/** SVG drawn round the origin, inside a square of `size` points. */
export interface Marker {
  name: string;
  size: number;
  svg: string;
}

const PIN_ICONS: Record<PinCategory, string> = {
  step: mdiStairs,
  brokenPavement: mdiRoadVariant,
  obstacle: mdiSignCaution,
  construction: mdiTrafficCone,
  noRamp: mdiSlopeUphill,
  other: mdiAlertCircleOutline,
};

const LANDMARK_LOOKS: Record<
  LandmarkKind,
  [icon: string, fill: keyof Palette, ink: keyof Palette]
> = {
  steps: [mdiStairs, 'caution', 'onStatus'],
  toilet: [mdiHumanMaleFemale, 'lineActive', 'onStatus'],
  bench: [mdiBenchBack, 'good', 'onStatus'],
  poorPath: [mdiCancel, 'caution', 'onStatus'],
  fairPath: [mdiAlert, 'cautionWash', 'caution'],
  cityObstacle: [mdiAlertOctagon, 'caution', 'onStatus'],
};

/** By the class of a point of interest. */
export const SIGHT_ICONS = {
  attraction: mdiStar,
  castle: mdiCastle,
  college: mdiSchool,
  hospital: mdiHospitalBox,
  library: mdiBookOpenVariant,
  museum: mdiBank,
  police: mdiShieldStar,
  school: mdiSchool,
  town_hall: mdiTownHall,
};

function icon(
  path: string,
  size: number,
  colour: string,
  halo = 'none',
): string {
  return `<g transform="scale(${size / 24}) translate(-12 -12)">
    <path d="${path}" fill="${halo}" stroke="${halo}" stroke-width="4" stroke-linejoin="round"/>
    <path d="${path}" fill="${colour}"/></g>`;
}

function square(size: number, radius: number, paint: string): string {
  return `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${radius}" ${paint}/>`;
}

/** The rim and soft shadow that lift a marker off any ground. */
function casing(size: number, radius: number, palette: Palette): string {
  return (
    square(
      size + 1.5,
      radius + 1,
      `fill="${palette.shadow}" transform="translate(0 0.75)"`,
    ) + square(size, radius, `fill="${palette.lineCasing}"`)
  );
}

function pinMarkers(palette: Palette): Marker[] {
  const { alert, caution, cautionWash, onStatus, page } = palette;
  const states = [
    ['', onStatus, `fill="${alert}" stroke="${alert}"`],
    ['-faded', alert, `fill="${page}" stroke="${alert}"`],
    [
      '-pending',
      caution,
      `fill="${cautionWash}" stroke="${caution}" stroke-dasharray="5.17 3"`,
    ],
  ];
  return Object.entries(PIN_ICONS).flatMap(([category, path]) =>
    states.map(([suffix, ink, paint]) => ({
      name: `pin-${category}${suffix}`,
      size: 36,
      svg: `${casing(32, 16, palette)}<circle r="13" stroke-width="2" ${paint}/>${icon(path, 17, ink)}`,
    })),
  );
}

function landmarkMarkers(palette: Palette): Marker[] {
  return Object.entries(LANDMARK_LOOKS).map(([kind, [path, fill, ink]]) => {
    const edge = palette[ink === 'onStatus' ? fill : ink];
    return {
      name: `landmark-${kind}`,
      size: 28,
      svg:
        casing(24, 7, palette) +
        square(20, 5, `fill="${palette[fill]}" stroke="${edge}"`) +
        icon(path, 15, palette[ink]),
    };
  });
}

function placeMarkers(theme: Theme): Marker[] {
  const { land, label, strongLabel, parkLabel } = mapColours(theme);
  return [
    ...Object.entries(SIGHT_ICONS).map(([name, path]) => [
      name,
      icon(path, 15, label, land),
    ]),
    ['park', icon(mdiTree, 16, parkLabel)],
    ['peak', icon(mdiTerrain, 16, parkLabel)],
    [
      'station',
      square(17, 8.5, `fill="${strongLabel}" stroke="${land}"`) +
        icon(mdiTrain, 12, land),
    ],
  ].map(([name, svg]) => ({ name: `place-${name}`, size: 18, svg }));
}

export function markersIn(theme: Theme): Marker[] {
  const palette = palettes[theme];
  return [
    ...pinMarkers(palette),
    ...landmarkMarkers(palette),
    ...placeMarkers(theme),
  ];
}
