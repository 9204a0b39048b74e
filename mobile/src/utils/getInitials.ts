const WORD_SEPARATOR = /[\s._-]+/;
const MAX_INITIAL_COUNT = 2;

/** The first code point of each of the first two words in `nickname`. */
export function getInitials(nickname: string): string {
  const words = nickname.split(WORD_SEPARATOR).filter(Boolean);
  return (words.length > 0 ? words : [nickname])
    .slice(0, MAX_INITIAL_COUNT)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
