import type { Name } from './names.ts';
import {
  between,
  curve,
  onRim,
  rim,
  RIVER_Y,
  through,
  type Blob,
  type Spot,
} from './plan.ts';

type Road = [at: number, roadClass: string, ...name: Name];

export const AVENUES: Road[] = [
  [-4400, 'track', 'Far West Track', '서쪽들길'],
  [-3800, 'minor', 'Meadow Avenue', '초원로'],
  [-3250, 'tertiary', 'Sunset Avenue', '노을로'],
  [-2700, 'secondary', 'Westgate Avenue', '서문대로'],
  [-2150, 'minor', 'Tannery Avenue', '가죽공방로'],
  [-1650, 'tertiary', 'College Avenue', '학당로'],
  [-1150, 'secondary', 'Heron Avenue', '왜가리대로'],
  [-620, 'minor', 'West Brookside', '개울서로'],
  [-510, 'minor', 'East Brookside', '개울동로'],
  [-90, 'primary', 'City Hall Avenue', '시청대로'],
  [330, 'tertiary', 'Garden Avenue', '정원로'],
  [850, 'secondary', 'Market Avenue', '장터대로'],
  [1400, 'minor', 'Foundry Avenue', '주물로'],
  [1950, 'primary', 'Ferry Avenue', '나루대로'],
  [2450, 'minor', 'Granary Avenue', '곳간로'],
  [2950, 'tertiary', 'Sunrise Avenue', '해돋이로'],
  [3500, 'secondary', 'Eastfield Avenue', '동들대로'],
  [3900, 'tertiary', 'Windmill Avenue', '풍차로'],
  [4400, 'minor', 'Harvest Avenue', '추수로'],
  [5000, 'track', 'Far East Track', '동쪽들길'],
];

export const CROSS_STREETS: Road[] = [
  [-4200, 'track', 'Far South Track', '남쪽들길'],
  [-3600, 'minor', 'Vineyard Road', '포도밭로'],
  [-3050, 'tertiary', 'Southgate Road', '남문로'],
  [-2500, 'minor', 'Kiln Road', '가마터로'],
  [-1950, 'secondary', 'South Parade', '남부대로'],
  [-1400, 'minor', 'Quince Road', '모과로'],
  [-1000, 'tertiary', 'Orchard Road', '과수원로'],
  [-560, 'secondary', 'South Quay', '강변남로'],
  [-290, 'tertiary', 'North Quay', '강변북길'],
  [-50, 'primary', 'High Street', '중앙로'],
  [330, 'tertiary', 'Library Street', '도서관로'],
  [780, 'secondary', 'Station Road', '역전로'],
  [850, 'minor', 'Sidings Road', '철길로'],
  [1350, 'minor', 'Temple Road', '절골로'],
  [1900, 'secondary', 'North Parade', '북부대로'],
  [2400, 'minor', 'Spring Road', '샘터로'],
  [2950, 'tertiary', 'Northgate Road', '북문로'],
  [3500, 'minor', 'Upland Road', '고원로'],
  [4100, 'track', 'Far North Track', '북쪽들길'],
];

/** Each hop runs from corner to corner of one square of the main roads. */
export const DIAGONALS: [Spot[], ...Name][] = [
  [
    through(-90, -560, -510, -1000, -620, -1000, -1150, -1400, -1650, -1950),
    'Coach Road',
    '역마로',
  ],
  [through(850, -50, 1400, 330, 1950, 780), 'Procession Way', '행차로'],
  [
    through(-1150, 850, -1650, 1350, -2150, 1900, -2700, 2400, -3250, 2950),
    'Mountain Road',
    '산마루로',
  ],
  [
    through(850, -560, 1400, -1000, 1950, -1400, 2450, -1950, 2950, -2500),
    'Harbour Road',
    '포구로',
  ],
];

export interface District {
  name: Name;
  centre: Spot;
  blockM: number;
  plotM: number;
  /** How far, in radians, a street may turn from square. */
  crookedness: number;
}

const LANES = { blockM: 88, plotM: 24, crookedness: 0.3 };
const OFFICES = { blockM: 135, plotM: 44, crookedness: 0 };
const HOUSES = { blockM: 125, plotM: 34, crookedness: 0.08 };
const ESTATES = { blockM: 190, plotM: 56, crookedness: 0.03 };

export const DISTRICTS: District[] = [
  { name: ['Old Town', '옛마을'], centre: [-300, 160], ...LANES },
  { name: ['Market Quarter', '장터동'], centre: [620, 130], ...OFFICES },
  { name: ['Station Quarter', '역전동'], centre: [130, 560], ...HOUSES },
  { name: ['College Fields', '학당동'], centre: [-1900, 150], ...ESTATES },
  { name: ['Willow Bank', '버들동'], centre: [-850, -800], ...HOUSES },
  { name: ['Orchard', '과수원동'], centre: [550, -800], ...HOUSES },
  { name: ['Ferry Wharf', '나루동'], centre: [2200, -800], ...ESTATES },
  { name: ['Templeside', '절골동'], centre: [-900, 1600], ...HOUSES },
  { name: ['Northgate', '북문동'], centre: [1100, 2200], ...ESTATES },
  { name: ['Southgate', '남문동'], centre: [-200, -2250], ...ESTATES },
  { name: ['Eastfield', '동들마을'], centre: [3700, 520], ...HOUSES },
];

export type Extent = [west: number, south: number, east: number, north: number];

export const PARKS: [Extent, ...Name][] = [
  [[-90, -50, 330, 330], 'City Hall Garden', '시청정원'],
  [[-1150, 330, -620, 780], 'Heron Park', '왜가리공원'],
  [[330, -1400, 850, -1000], 'Orchard Park', '과수원공원'],
  [[3500, -50, 3900, 330], 'Eastfield Green', '동들공원'],
];

export const QUAYS = { south: -560, north: -290 };
export const BROOKSIDE = { west: -620, east: -510 };
export const RAILWAY = { south: 780, north: 850, trackY: 815 };

export const HILL: Blob = { centre: [520, 1370], radiusM: 400 };
export const LOTUS_POND: Blob = { centre: [-885, 555], radiusM: 105 };
export const MIRROR_POND: Blob = { centre: [215, 225], radiusM: 48 };

export const byRiver = (x: number, northM = 0): Spot => [
  x,
  RIVER_Y + 38 * Math.sin(x / 190 + 1) + northM,
];
export const byBrook = (y: number, eastM = 0): Spot => [
  -574 + 14 * Math.sin(y / 60) + 6 * Math.sin(y / 27) + eastM,
  y,
];
export const northBank = (from: number, to: number): Spot[] =>
  curve(from, to, 25, x => byRiver(x, 76));
export const southBank = (from: number, to: number): Spot[] =>
  curve(from, to, 25, x => byRiver(x, -76));
export const brookPath = (from: number, to: number): Spot[] =>
  curve(from, to, 15, y => [-545 + 12 * Math.sin(y / 60), y]);

const contour = (radiusM: number): Blob => ({ ...HILL, radiusM });
const onHill = (radiusM: number, angle: number): Spot =>
  onRim(contour(radiusM), angle);
const uphill = (angle: number, fromM: number, toM: number): Spot[] => [
  onHill(fromM, angle),
  onHill(toM, angle),
];

const TERRACE_M = 290;
const RAMP_ANGLE = -2.05;
const PILGRIM_ANGLE = 3.3;
const SHORTCUT_ANGLE = -1.3;

export const PATHS = {
  hallGarden: through(0, 0, 110, 0, 110, 130, 275, 130),
  lotusLoop: rim({ ...LOTUS_POND, radiusM: 135 }),
  terrace: rim(contour(TERRACE_M), -1.9, 0.9),
  ramp: [
    onHill(HILL.radiusM, RAMP_ANGLE),
    ...curve(0, 7, 1, turn =>
      onHill(388 - turn * 12.5, RAMP_ANGLE + (turn % 2 ? -0.07 : 0.07)),
    ),
    onHill(TERRACE_M, RAMP_ANGLE),
  ],
  summit: curve(0, 1, 0.02, share =>
    onHill(
      HILL.radiusM * (1 - share),
      1.7 + 1.1 * share * Math.sin(share * 11),
    ),
  ),
  pilgrim: uphill(PILGRIM_ANGLE, HILL.radiusM, 30),
  orchard: curve(330, 760, 15, x => [x, -1160 + 70 * Math.sin(x / 70)]),
  eastfieldLoop: rim({ centre: [3700, 140], radiusM: 130 }),
};

const orchardEnd = PATHS.orchard[PATHS.orchard.length - 1];
export const ROUGH_TRACK: Spot[] = [orchardEnd, [790, -1310], [850, -1400]];

export const SIDE_PATHS: Spot[][] = [
  through(-90, 0, 0, 0, 0, -50),
  through(275, 130, 330, 130),
  through(110, 0, 110, -50),
  through(110, 130, 110, 330),
  curve(-90, 110, 12, x => [
    x,
    170 + 40 * Math.cos(((x + 90) * Math.PI) / 200),
  ]),
  curve(0, Math.PI / 2, 0.1, turn => [
    330 - 130 * Math.sin(turn),
    130 - 150 * Math.cos(turn),
  ]),
  rim({ ...MIRROR_POND, radiusM: 66 }),
  [onRim({ ...MIRROR_POND, radiusM: 66 }, Math.PI), [110, 225]],
  [onRim({ ...MIRROR_POND, radiusM: 66 }, 0.75), [330, 330]],
  ...through(-620, 780, -1150, 780, -1150, 330, -620, 330).map(
    (gate, corner) => [gate, PATHS.lotusLoop[6 + corner * 13]],
  ),
  ...through(3900, 330, 3500, 330, 3500, -50, 3900, -50).map((gate, corner) => [
    gate,
    PATHS.eastfieldLoop[6 + corner * 13],
  ]),
  [PATHS.orchard[15], [560, -1000]],
  rim(contour(TERRACE_M), 0.9, 2 * Math.PI - 1.9),
  rim(contour(30)),
  uphill(SHORTCUT_ANGLE, TERRACE_M, 30),
  ROUGH_TRACK,
];

export const STEPS = {
  pilgrimLower: uphill(PILGRIM_ANGLE, 360, 315),
  pilgrimUpper: uphill(PILGRIM_ANGLE, 200, 130),
  besideTerrace: uphill(SHORTCUT_ANGLE, TERRACE_M - 6, 220),
  belowSummit: uphill(SHORTCUT_ANGLE, 130, 70),
};

/** From each quay down to the riverside: a flight, then a level path. */
export const QUAY_DESCENTS = [-900, -300, 140, 600, 1150].flatMap(x =>
  (['north', 'south'] as const).map(side => {
    const top: Spot = [x, QUAYS[side]];
    const foot = byRiver(x, side === 'north' ? 76 : -76);
    return {
      path: [top, foot],
      steps: [between(top, foot, 0.2), between(top, foot, 0.55)],
    };
  }),
);

export const HALL_TOILET: Spot = [124, 62];
