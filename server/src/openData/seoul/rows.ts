import { SLOPES, type LatLng, type Slope } from '@evenway/core';
import {
  listOnce,
  steepestSlope,
  worstGrade,
  type Grade,
  type Piece,
} from '../piece.ts';
import { readLines, readText } from '../values.ts';
import { formatRowName, gradeWordsIn, namesFromAddress } from './names.ts';

export type SeoulRow = Record<string, unknown>;

const OBSTACLE_SUB_ID = '4';
const GRADE_BY_SUB_ID = new Map<string | null, Grade>([
  ['1', 'good'],
  ['2', 'fair'],
  ['3', 'poor'],
  [OBSTACLE_SUB_ID, 'poor'],
]);
const GRADE_BY_WORD: Record<string, Grade> = {
  우수: 'good',
  보통: 'fair',
  불량: 'poor',
};
const GRADE_IN_TEXT = /(?<=^|\s)(우수|보통|불량)(?=\s*[:(]|$)/g;
export const REMARK_FOLLOWS = '기타';
const BULLETED_REMARK = /(?<=\n ?-)[^\n|]+/g;
const SLOPE_CODES = ['PS_CA', 'PS_CB', 'PS_CC', 'PS_CD'];
const SPOT_TYPES = ['1', '8'];
const AREA_TYPES = ['5', '6'];
const IN_USE = '1';
const LOCAL_TIME = /^(2\d{3}-\d\d-\d\d)(?:[ T](\d\d:\d\d:\d\d))?/;

/** A value is a list of items, each ended by a pipe. */
export function itemsOf(value: unknown): string[] {
  const items = typeof value === 'string' ? value.split('|') : [];
  return items.flatMap(item => readText(item) ?? []);
}

function readBulletedRemarks(value: unknown): string[] {
  const lines = typeof value === 'string' ? value.match(BULLETED_REMARK) : null;
  return lines?.flatMap(line => readText(line) ?? []) ?? [];
}

function readAssessment(row: SeoulRow): Pick<Piece, 'grade' | 'remark'> {
  const items = itemsOf(row.COT_VALUE_01);
  const remarkIndex = items.includes(REMARK_FOLLOWS)
    ? items.indexOf(REMARK_FOLLOWS)
    : items.length;
  const words = items.slice(0, remarkIndex).flatMap(item => {
    const found = item.match(GRADE_IN_TEXT) ?? [];
    const isWholeLegend = new Set(found).size === 3;
    return isWholeLegend ? [] : found;
  });
  // Free text follows the item 기타, or is a bulleted line under the grade.
  const remarks =
    remarkIndex < items.length
      ? items.slice(remarkIndex + 1)
      : readBulletedRemarks(row.COT_VALUE_01);
  return {
    grade: worstGrade([
      GRADE_BY_SUB_ID.get(readText(row.COT_THEME_SUB_ID)) ?? null,
      ...[...words, ...gradeWordsIn(readText(row.COT_CONTS_NAME))].map(
        word => GRADE_BY_WORD[word],
      ),
    ]),
    remark: listOnce(remarks),
  };
}

function readSlope(value: unknown): Slope | null {
  return steepestSlope(
    itemsOf(value).map(
      item =>
        SLOPES[SLOPE_CODES.findIndex(code => item.startsWith(code))] ?? null,
    ),
  );
}

function readSeoulTime(value: unknown): string | null {
  const [, day, time = '00:00:00'] =
    LOCAL_TIME.exec(readText(value) ?? '') ?? [];
  // toJSON gives null for a date that does not exist.
  return day ? new Date(`${day}T${time}+09:00`).toJSON() : null;
}

function readCoordinates(value: unknown): LatLng[][] {
  try {
    return readLines(typeof value === 'string' ? JSON.parse(value) : value);
  } catch {
    return [];
  }
}

function readShapes(row: SeoulRow, grade: Grade): LatLng[][] {
  const type = readText(row.COT_COORD_TYPE) ?? '';
  const lines = readCoordinates(row.COT_COORD_DATA);
  if (lines.length === 0) {
    return readLines([[row.COT_COORD_X, row.COT_COORD_Y]]);
  }
  if (SPOT_TYPES.includes(type)) {
    return lines.flat().map(point => [point]);
  }
  // The edge of an area is no path, but a poor area is still worth a warning.
  return AREA_TYPES.includes(type) && grade !== 'poor' ? [] : lines;
}

function readPieces(row: SeoulRow): Piece[] {
  const facts = {
    rowId: readText(row.COT_CONTS_ID),
    route: null,
    name: formatRowName(
      readText(row.COT_CONTS_NAME),
      readText(row.COT_THEME_SUB_ID) === OBSTACLE_SUB_ID,
    ),
    ...namesFromAddress(
      readText(row.COT_ADDR_FULL_NEW),
      readText(row.COT_ADDR_FULL_OLD),
      readText(row.COT_GU_NAME),
    ),
    ...readAssessment(row),
    slope: readSlope(row.COT_VALUE_03),
    surface: null,
    paved: false,
    surveyedAt:
      readSeoulTime(row.COT_UPDATE_DATE) ?? readSeoulTime(row.COT_REG_DATE),
  };
  return readShapes(row, facts.grade).map(points => ({ ...facts, points }));
}

/** Turns rows of Seoul's walkway theme into graded pieces. */
export function readSeoulRows(rows: readonly SeoulRow[]): Piece[] {
  return rows
    .filter(row => (readText(row.COT_CONTS_STAT) ?? IN_USE) === IN_USE)
    .flatMap(readPieces);
}
