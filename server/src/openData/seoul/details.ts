import { listOnce, ofWhole } from '../piece.ts';
import type { TrailDetails } from '../provider.ts';
import { itemsOf, REMARK_FOLLOWS, type SeoulRow } from './rows.ts';

const SURVEY_CODE = /^PS_[A-Z]+_? ?(해당구간 ?)?/;
const FIRST_MEASURE = /(\d+(?:\.\d+)?) ?(cm|m)? ?(미만|이하)?/;
const WIDTH_BOUND = /^([\d.]+) ?(cm|m) ?(이상|초과|이하|미만)$/;
const WIDTH_RANGE =
  /^([\d.]+) ?m? ?(?:이상 ?~?|~) ?([\d.]+) ?m ?(?:미만|이하)?$/;
const OPERATOR_BY_WORD: Record<string, string> = {
  이상: '≥',
  초과: '>',
  이하: '≤',
  미만: '<',
};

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

/** Rewrites a bound or a range with symbols, which need no translation. Other text is kept. */
function formatWidth(width: string): string {
  return width
    .replace(
      WIDTH_BOUND,
      (_, amount, unit, word) => `${OPERATOR_BY_WORD[word]} ${amount} ${unit}`,
    )
    .replace(WIDTH_RANGE, '$1–$2 m');
}

function formatNarrowestWidth(widths: readonly string[]): string | null {
  return widths.some(width => Number.isNaN(widthM(width)))
    ? listOnce(widths.map(formatWidth))
    : formatWidth(widths.reduce((a, b) => (widthM(b) < widthM(a) ? b : a)));
}

/** A trail's width and surface, from the detail rows of all its pieces. */
export function readSeoulDetails(rows: readonly SeoulRow[]): TrailDetails {
  return {
    width: ofWhole(
      rows.map(row => wordsOf(row.COT_VALUE_02)),
      widths => formatNarrowestWidth(widths.flat()),
    ),
    surface: ofWhole(
      rows.map(row => wordsOf(row.COT_VALUE_05)),
      surfaces => listOnce(surfaces.flat()),
    ),
  };
}
