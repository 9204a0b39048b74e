import type { Place } from '@evenway/core';
import { romanize } from 'es-hangul';

/** Terms that English signs translate instead of romanizing. */
const TRANSLATIONS: Record<string, string> = {
  특별시청: 'City Hall',
  광역시청: 'City Hall',
  시청: 'City Hall',
  구청: 'Gu Office',
  주민센터: 'Community Center',
  경찰서: 'Police Station',
  국회의사당: 'National Assembly',
  국립중앙: 'National',
  국립: 'National',
  초등학교: 'Elementary School',
  중학교: 'Middle School',
  고등학교: 'High School',
  대학교: 'University',
  캠퍼스: 'Campus',
  도서관: 'Library',
  박물관: 'Museum',
  미술관: 'Art Museum',
  전쟁기념관: 'War Memorial',
  기념관: 'Memorial',
  전시장: 'Exhibition Hall',
  경기장: 'Stadium',
  병원: 'Hospital',
  시장: 'Market',
  광장: 'Square',
  어린이대공원: "Children's Grand Park",
  어린이공원: "Children's Park",
  근린공원: 'Park',
  한강공원: 'Hangang Park',
  공원: 'Park',
  숲: 'Forest',
  한강: 'Hangang (Han River)',
  호수: 'Lake',
  한옥마을: 'Hanok Village',
  마을: 'Village',
  화장실: 'Toilet',
  공항: 'Airport',
  터미널: 'Terminal',
  타워: 'Tower',
  센터: 'Center',
  올림픽: 'Olympic',
  월드컵: 'World Cup',
};

/** The leftmost match wins, which is the longest term. */
const TRANSLATED_SUFFIX = new RegExp(
  `(${Object.keys(TRANSLATIONS).join('|')})$`,
);
const STREET_SUFFIX = /(?<=.)(대로|로|길)$/;
const HANGUL_WORD = /[가-힣]+/g;
/** As in 종로3가, 시청로28번길 or 종로31가길. */
const NUMBERED_UNIT = /(\d[\d·.]*)([가나다라마바사]?)(번길|길|가|동|로)/g;

// `romanize` follows speech. Place names differ from it at these boundaries in decomposed text.
/** ㄱ, ㄷ or ㅂ before ㅎ keeps the h: Bukhansan, not Bukansan. */
const ASPIRATION_BOUNDARY = /(?<=[\u11A8\u11AE\u11B8])(?=\u1112)/;
/** ㄴ, ㅁ or ㅇ before a vowel adds no n: Tongil, not Tongnil. */
const NASAL_BOUNDARY = /(?<=[\u11AB\u11B7\u11BC])(?=\u110B)/;

function romanizeNoun(word: string): string {
  return word
    .normalize('NFD')
    .split(ASPIRATION_BOUNDARY)
    .flatMap(part => part.split(NASAL_BOUNDARY))
    .map(part => romanize(part.normalize('NFC')))
    .join('')
    .replace(/^./, initial => initial.toUpperCase());
}

/** A street's suffix does not assimilate: Teheran-ro, not Teheranno. */
function romanizeStreetWord(word: string): string {
  const [stem, suffix] = word.split(STREET_SUFFIX);
  return suffix
    ? `${romanizeNoun(stem)}-${romanize(suffix)}`
    : romanizeNoun(word);
}

function translateWord(word: string): string {
  const [stem, suffix] = word.split(TRANSLATED_SUFFIX);
  return suffix
    ? `${translateWord(stem)} ${TRANSLATIONS[suffix]}`
    : romanizeNoun(word);
}

/** Derives an English name by the Revised Romanization. Returns null if `name` has no Hangul. */
export function deriveEnglishName(
  name: string,
  kind: Place['kind'],
): string | null {
  if (!name.match(HANGUL_WORD)) {
    return null;
  }
  const convertWord = kind === 'street' ? romanizeStreetWord : translateWord;
  return (kind === 'station' ? name.replace(/역$/, ' Station') : name)
    .replace(
      NUMBERED_UNIT,
      (_, digits, letter, unit) =>
        `${digits}${romanize(letter)}-${romanize(unit)} `,
    )
    .replace(HANGUL_WORD, word => ` ${convertWord(word)} `)
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[),.])/g, '')
    .trim();
}
