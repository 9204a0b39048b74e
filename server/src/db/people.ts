import { PAGE_SIZE, type Person } from '@evenway/core';
import type { Media } from '../lib/media.ts';
import { searchKey } from '../lib/text.ts';
import { notBlocked } from './access.ts';
import type { Queryable } from './database.ts';

export type PersonRow = Omit<Person, 'avatarUrl'> & { avatar: string | null };

export function buildPersonColumns(account: string): string {
  return `${account}.id AS "userId", ${account}.nickname, ${account}.avatar`;
}

export function toPerson(
  { userId, nickname, avatar }: PersonRow,
  media: Media,
): Person {
  return { userId, nickname, avatarUrl: avatar && media.urlOf(avatar) };
}

/** Nicknames that differ only in case, whitespace or invisible code points share a key. */
export function toNicknameKey(nickname: string): string {
  // toLowerCase() alone does not equate ß with SS, or ς with σ.
  return searchKey(searchKey(nickname).toUpperCase())
    .replaceAll('ς', 'σ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** A block in either direction makes `account` indistinguishable from a deleted one. */
function canFindAccount(account: string, viewer: string): string {
  return `NOT ${account}.hidden AND ${account}.id <> ${viewer} AND ${notBlocked(`${account}.id`, viewer)}`;
}

/** `nickname` is null if the user has not chosen one yet. */
export function findPerson(
  db: Queryable,
  viewerId: string,
  userId: string,
): Promise<PersonRow | undefined> {
  return db.row(
    `SELECT ${buildPersonColumns('a')} FROM account a WHERE a.id = $2 AND ${canFindAccount('a', '$1')}`,
    [viewerId, userId],
  );
}

/** The `strpos` condition keeps one row per account when `$2` occurs repeatedly in a nickname. */
const buildSuffixQuery = (isFullKey: boolean): string => `(
  SELECT person.* FROM nickname_suffix, LATERAL (
    SELECT ${buildPersonColumns('a')} FROM account a
    WHERE a.id = user_id AND ${canFindAccount('a', '$1')}
      AND suffix = substr(nickname_key, strpos(nickname_key, $2))
    OFFSET 0) person
  WHERE is_full_key = ${isFullKey} AND suffix >= $2 AND suffix < $2 || U&'\\+10FFFF'
  ORDER BY suffix LIMIT ${PAGE_SIZE})`;

const SEARCH = `${buildSuffixQuery(true)} UNION ALL ${buildSuffixQuery(false)} LIMIT ${PAGE_SIZE}`;

/** Sorted by match type: exact, then prefix, then substring. */
export async function searchPeople(
  db: Queryable,
  viewerId: string,
  query: string,
): Promise<PersonRow[]> {
  const key = toNicknameKey(query);
  return key ? db.rows(SEARCH, [viewerId, key]) : [];
}
