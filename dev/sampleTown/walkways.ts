import type { LatLng } from '@evenway/core';
import {
  brookPath,
  byRiver,
  northBank,
  PATHS,
  ROUGH_TRACK,
  southBank,
} from './layout.ts';
import { lineOnGround, through, type Spot } from './plan.ts';

/** A row of Smart Seoul Map's walkway theme. The last four fields come only from its detail call. */
export type WalkwayRow = {
  COT_CONTS_ID: string;
  COT_CONTS_NAME: string;
  COT_CONTS_STAT: string;
  COT_THEME_ID: string;
  COT_THEME_SUB_ID: string;
  COT_COORD_TYPE: string;
  COT_COORD_DATA: string;
  COT_COORD_X: number;
  COT_COORD_Y: number;
  COT_ADDR_FULL_NEW: string;
  COT_ADDR_FULL_OLD: string;
  COT_GU_NAME: string;
  COT_REG_DATE: string;
  COT_UPDATE_DATE: string;
  COT_VALUE_01: string;
  COT_VALUE_03: string | null;
  COT_VALUE_02: string | null;
  COT_VALUE_04: string | null;
  COT_VALUE_05: string | null;
  COT_CONTS_GEOM: string;
};

/** The trails' names, by what each one is there to show. */
export const SAMPLE_TRAILS = {
  fromHall: 'City Hall Garden Walk',
  loop: 'Lotus Pond Loop',
  joined: 'Riverside Promenade',
  withObstacle: 'Willow Bank Towpath',
  outAndBack: 'Alder Brook and Back',
  zigzag: 'Beacon Hill Ramp',
  nearSteps: 'Beacon Terrace',
  endsAtPoorPath: 'Orchard Park Path',
  fairNearHall: 'Old Town Stroll',
  fairOverBridges: 'Two Bridges Walk',
  steep: 'Beacon Summit Climb',
  alongSteps: 'Pilgrim Way',
  farLoop: 'Eastfield Green Loop',
  farStreet: 'Windmill Walk',
} as const;

const GRADES = {
  good: ['1', '우수(수동/전동휠체어, 유모차 이동 좋음)|'],
  fair: ['2', '보통(전동휠체어, 유모차 이동 가능)|'],
  poor: ['3', '불량(보행약자 이동 어려움)|'],
  obstacle: ['4', '불량(보행약자 이동 어려움)|'],
};

const SLOPES = {
  flat: 'PS_CA_해당구간 평지~1°|',
  gentle: 'PS_CB_해당구간 2~3°|',
  steep: 'PS_CB_해당구간 2~3°|PS_CC_해당구간 4~6°|',
};

type Walkway = [
  name: string,
  grade: keyof typeof GRADES,
  line: Spot[],
  slope?: keyof typeof SLOPES,
  surface?: string,
];

const names = SAMPLE_TRAILS;
const upBrook = brookPath(-35, 565);
const brookAndBack = [...upBrook, ...upBrook.toReversed().slice(1)];
const oldTown = through(-90, 60, -90, 330, -510, 330, -510, 640);
const bridges = through(330, -130, 330, -560, 850, -560, 850, -130);
const windmill = through(3500, 780, 3900, 780, 3900, 330);

const WALKWAYS: Walkway[] = [
  [names.fromHall, 'good', PATHS.hallGarden, 'flat', 'Smooth paving'],
  [names.loop, 'good', PATHS.lotusLoop, 'flat', 'Timber deck'],
  [names.joined, 'good', northBank(-450, 200), 'flat', 'Asphalt'],
  [names.joined, 'good', northBank(800, 202), 'flat', 'Asphalt'],
  [names.joined, 'good', northBank(803, 1350), 'gentle', 'Asphalt'],
  [names.withObstacle, 'good', southBank(-2050, 250), 'flat', 'Firm earth'],
  [names.outAndBack, 'good', brookAndBack, 'gentle', 'Timber deck'],
  [names.zigzag, 'good', PATHS.ramp, 'gentle', 'Timber deck'],
  [names.nearSteps, 'good', PATHS.terrace, 'gentle', 'Firm earth'],
  [names.endsAtPoorPath, 'good', PATHS.orchard],
  [names.fairNearHall, 'fair', oldTown, 'gentle', 'Stone setts'],
  [names.fairOverBridges, 'fair', bridges, 'gentle', 'Paving blocks'],
  [names.steep, 'fair', PATHS.summit, 'steep', 'Concrete'],
  [names.alongSteps, 'fair', PATHS.pilgrim],
  [names.farLoop, 'good', PATHS.eastfieldLoop, 'flat', 'Rubber track'],
  [names.farStreet, 'fair', windmill, 'flat', 'Paving blocks'],
  ['Rough, narrow track', 'poor', ROUGH_TRACK, 'steep'],
  ['Drain cover with wide slots', 'obstacle', [byRiver(-700, -76)]],
];

const SURVEYED_AT = '2021-02-22 16:52:34';

export function sampleWalkways(cityHall: LatLng): WalkwayRow[] {
  return WALKWAYS.map(([name, grade, line, slope, surface], index) => {
    const positions = lineOnGround(cityHall, line).map(({ lat, lng }) =>
      [lng, lat].map(degrees => Number(degrees.toFixed(7))),
    );
    const isPoint = positions.length === 1;
    const wkt = positions.map(position => position.join(' ')).join(', ');
    const [subId, gradeText] = GRADES[grade];
    return {
      COT_CONTS_ID: `sample_${1001 + index}`,
      COT_CONTS_NAME: name,
      COT_CONTS_STAT: '1',
      COT_THEME_ID: '11102801',
      COT_THEME_SUB_ID: subId,
      COT_COORD_TYPE: isPoint ? '1' : '3',
      COT_COORD_DATA: JSON.stringify(isPoint ? [] : positions),
      COT_COORD_X: positions[0][0],
      COT_COORD_Y: positions[0][1],
      COT_ADDR_FULL_NEW: '',
      COT_ADDR_FULL_OLD: 'Sample Town',
      COT_GU_NAME: '',
      COT_REG_DATE: SURVEYED_AT,
      COT_UPDATE_DATE: SURVEYED_AT,
      COT_VALUE_01: gradeText,
      COT_VALUE_03: slope ? SLOPES[slope] : null,
      COT_VALUE_02: grade === 'good' && surface ? '1.8m이상|' : null,
      COT_VALUE_04: null,
      COT_VALUE_05: surface ? `${surface}|` : null,
      COT_CONTS_GEOM: `${isPoint ? 'POINT' : 'LINESTRING'} (${wkt})`,
    };
  });
}
