import type { Piece } from '../piece.ts';

const GRADE_WORD = /(?<=^|[_\s()-])(우수|보통|불량)(?=\s*\d*\)?\s*(_|$))/g;
const GRADE_PART = /(^|[\s(-]+|(?<=\)))(우수|보통|불량)\s*\d*\)?$/;
const HAS_LETTER = /\p{L}/u;
const CITY = /^서울(특별시|시)? /;
// 산 marks a lot number in the forest register.
const HOUSE_NUMBER = / (산 ?|지하 ?)?\d+(-\d+)?( .*)?$/;
const DISTRICT = /^\S+구 /;
const WALKWAY = '산책로';

/** Surveyors end a row's name with its grade, as in `station_place_grade`. */
export function gradeWordsIn(rowName: string | null): string[] {
  return rowName?.match(GRADE_WORD) ?? [];
}

/**
 * Returns `rowName` without underscores and grade suffixes, or null if no word remains.
 * An obstacle keeps its suffix, which describes it: 보도블럭 불량 is "defective paving".
 */
export function formatRowName(
  rowName: string | null,
  isObstacle: boolean,
): string | null {
  const parts = (rowName ?? '')
    .split('_')
    .map(part => part.trim())
    .map(part => (isObstacle ? part : part.replace(GRADE_PART, '')))
    .filter(part => HAS_LETTER.test(part));
  return parts.join(' ') || null;
}

function withoutNumber(address: string | null): string | undefined {
  return address?.replace(CITY, '').replace(HOUSE_NUMBER, '');
}

/** The district field is the last resort, as it often contradicts the address. */
export function namesFromAddress(
  roadAddress: string | null,
  lotAddress: string | null,
  district: string | null,
): Pick<Piece, 'fallbackName' | 'locality' | 'address'> {
  const address = roadAddress ?? lotAddress;
  return {
    address,
    fallbackName: `${withoutNumber(address) ?? district ?? '서울'} ${WALKWAY}`,
    locality: withoutNumber(lotAddress)?.replace(DISTRICT, '') ?? null,
  };
}
