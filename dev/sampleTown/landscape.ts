import {
  brookPath,
  BROOKSIDE,
  byBrook,
  byRiver,
  HILL,
  LOTUS_POND,
  MIRROR_POND,
  northBank,
  PARKS,
  PATHS,
  QUAY_DESCENTS,
  QUAYS,
  SIDE_PATHS,
  southBank,
  STEPS,
} from './layout.ts';
import { box, curve, rim, through } from './plan.ts';
import type { Sheet } from './sheet.ts';

const [WEST, EAST, NORTH] = [-4400, 5000, 4100];
const GROVES = through(10, 265, 272, 62, -1085, 560, 470, -1320, 720, -1075);

function drawGreenery(sheet: Sheet): void {
  sheet.areas(
    'landcover',
    { class: 'grass', subclass: 'park' },
    ...PARKS.map(([extent]) => box(...extent)),
    box(WEST, QUAYS.south, EAST, QUAYS.north),
    box(BROOKSIDE.west, QUAYS.north, BROOKSIDE.east, NORTH),
  );
  sheet.areas(
    'landcover',
    { class: 'wood', subclass: 'wood' },
    rim(HILL),
    ...GROVES.map(centre => rim({ centre, radiusM: 42 })),
  );
}

function drawWater(sheet: Sheet): void {
  const halfWidth = (x: number): number => 50 + 9 * Math.sin(x / 140);
  sheet.areas('water', { class: 'river' }, [
    ...curve(WEST, EAST, 25, x => byRiver(x, -halfWidth(x + 200))),
    ...curve(EAST, WEST, 25, x => byRiver(x, halfWidth(x))),
  ]);
  sheet.line('waterway', { class: 'river' }, curve(WEST, EAST, 50, byRiver), [
    'Sample River',
    '샘플강',
  ]);
  sheet.line(
    'waterway',
    { class: 'stream' },
    curve(NORTH, byRiver(-574)[1], 10, byBrook),
    ['Alder Brook', '오리나무개울'],
  );
  sheet.areas('water', { class: 'lake' }, rim(LOTUS_POND), rim(MIRROR_POND));
  sheet.point('water_name', { class: 'lake' }, LOTUS_POND.centre, [
    'Lotus Pond',
    '연꽃못',
  ]);
}

function drawPaths(sheet: Sheet): void {
  const footway = { class: 'path', subclass: 'footway' };
  sheet.way(footway, northBank(-3250, 3900), ['Promenade', '강변산책로']);
  sheet.way(footway, southBank(-3250, 3900), ['Towpath', '버들둑길']);
  for (const path of [
    brookPath(QUAYS.north, 2950),
    ...Object.values(PATHS),
    ...SIDE_PATHS,
    ...QUAY_DESCENTS.map(descent => descent.path),
  ]) {
    sheet.way(footway, path);
  }
  for (const flight of [
    ...Object.values(STEPS),
    ...QUAY_DESCENTS.map(descent => descent.steps),
  ]) {
    sheet.way({ class: 'path', subclass: 'steps' }, flight);
  }
}

export function drawLandscape(sheet: Sheet): void {
  drawGreenery(sheet);
  drawWater(sheet);
  drawPaths(sheet);
}
