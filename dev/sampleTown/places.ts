import {
  byRiver,
  DISTRICTS,
  HALL_TOILET,
  HILL,
  LOTUS_POND,
  PARKS,
  PATHS,
  RAILWAY,
} from './layout.ts';
import type { Name } from './names.ts';
import { box, curve, onRim, through, type Spot } from './plan.ts';
import type { Sheet } from './sheet.ts';

const SIGHTS: [poiClass: string, Spot, ...Name][] = [
  ['town_hall', [0, 50], 'Sample Town Hall', '샘플시청'],
  ['library', [120, 365], 'Central Library', '중앙도서관'],
  ['museum', [-250, -160], 'River Museum', '강박물관'],
  ['attraction', [-330, 40], 'Old Bell Tower', '옛종탑'],
  ['attraction', [700, -130], 'Covered Market', '중앙시장'],
  ['hospital', [1100, 520], 'Sample Town Hospital', '샘플병원'],
  ['college', [-1900, 520], 'Sample Town College', '샘플대학'],
  ['school', [-330, 600], 'Brookside School', '개울초등학교'],
  ['school', [100, -850], 'Orchard School', '과수원초등학교'],
  ['police', [170, -170], 'Police Station', '중앙경찰서'],
  ['attraction', [2050, -620], 'Old Ferry House', '옛나루터'],
  ['library', [3600, 420], 'Eastfield Library', '동들도서관'],
  ['park', byRiver(470, 100), 'Riverside Park', '강변공원'],
];

const STATIONS: [x: number, ...Name][] = [
  [-2000, 'Westgate Station', '서문역'],
  [90, 'Central Station', '중앙역'],
  [1800, 'Foundry Station', '주물역'],
  [3680, 'Eastfield Station', '동들역'],
];

const beside = (path: Spot[], every: number): Spot[] =>
  path
    .filter((_, index) => index % every === 2)
    .map(([x, y]) => [x + 3, y + 4]);

const BENCHES: Spot[] = [
  ...through(60, 5, 105, 100, 235, 135),
  ...curve(-380, 1300, 240, x => byRiver(x, 81)),
  ...curve(-1700, 200, 650, x => byRiver(x, -81)),
  ...beside(PATHS.lotusLoop, 11),
  ...beside(PATHS.terrace, 9),
  ...beside(PATHS.eastfieldLoop, 18),
];

function drawAmenities(sheet: Sheet): void {
  const toilets = { class: 'toilets', subclass: 'toilets' };
  sheet.point('poi', { ...toilets, wheelchair: 'yes' }, HALL_TOILET);
  sheet.point('poi', { ...toilets, access: 'customers' }, byRiver(-1300, -96));
  for (const spot of [
    byRiver(420, 95),
    onRim({ ...LOTUS_POND, radiusM: 155 }, 1.4),
    ...through(150, 795, 3700, 290),
  ]) {
    sheet.point('poi', toilets, spot);
  }
  for (const spot of BENCHES) {
    sheet.point('poi', { class: 'bench', subclass: 'bench' }, spot);
  }
}

export function drawPlaces(sheet: Sheet): void {
  sheet.point('place', { class: 'town' }, [0, 120], ['Sample Town', '샘플시']);
  for (const { centre, name } of DISTRICTS) {
    sheet.point('place', { class: 'quarter' }, centre, name);
  }
  sheet.point('mountain_peak', { class: 'peak' }, HILL.centre, [
    'Beacon Hill',
    '봉화언덕',
  ]);
  for (const [[west, , east, north], ...name] of PARKS) {
    const spot: Spot = [(west + east) / 2, north - 45];
    sheet.point('poi', { class: 'park', subclass: 'park' }, spot, name);
  }
  for (const [poiClass, spot, ...name] of SIGHTS) {
    sheet.point('poi', { class: poiClass }, spot, name);
  }
  for (const [x, ...name] of STATIONS) {
    const { trackY } = RAILWAY;
    const station = { class: 'railway', subclass: 'station' };
    sheet.point('poi', station, [x, trackY], name);
    sheet.areas('building', {}, box(x - 80, trackY - 20, x + 80, trackY + 20));
  }
  // The hall, with a wing on each side of its forecourt.
  sheet.areas('building', {}, [
    ...through(-50, 20, -28, 20, -28, 38, 28, 38),
    ...through(28, 20, 50, 20, 50, 72, -50, 72),
  ]);
  drawAmenities(sheet);
}
