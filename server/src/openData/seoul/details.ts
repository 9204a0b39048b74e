import { listOnce, ofWhole } from '../piece.ts';
import type { TrailDetails } from '../provider.ts';
import { itemsOf, REMARK_FOLLOWS, type SeoulRow } from './rows.ts';

const SURVEY_CODE = /^PS_[A-Z]+_? ?(해당구간 ?)?/;
const FIRST_MEASURE = /(\d+(?:\.\d+)?) ?(cm|m)? ?(미만|이하)?/;

function wordsOf(value: unknown): string[] | null {
  const words = itemsOf(value)
    .map(item => item.replace(SURVEY_CODE, '').replaceAll('_', ' '))
    .filter(item => item !== '' && item !== REMARK_FOLLOWS);
  return words.length > 0 ? words : null;
}

/** Orders widths, so that `1.2m미만` (under) comes just before `1.2m이상` (or more). */
function widthM(width: string): number {
  const [, amount, unit, under] = FIRST_MEASURE.exec(width) ?? [];
  const metres = Number(amount) / (unit === 'cm' ? 100 : 1);
  return under ? metres - 0.01 : metres;
}

function narrowest(widths: readonly string[]): string | null {
  return widths.some(width => Number.isNaN(widthM(width)))
    ? listOnce(widths)
    : widths.reduce((a, b) => (widthM(b) < widthM(a) ? b : a));
}

/** A trail's width and surface, from the detail rows of all its pieces. */
export function readSeoulDetails(rows: readonly SeoulRow[]): TrailDetails {
  return {
    width: ofWhole(
      rows.map(row => wordsOf(row.COT_VALUE_02)),
      widths => narrowest(widths.flat()),
    ),
    surface: ofWhole(
      rows.map(row => wordsOf(row.COT_VALUE_05)),
      surfaces => listOnce(surfaces.flat()),
    ),
  };
}
