import { idField, PAGE_SIZE, timeField } from '@evenway/core';
import { z } from 'zod';
import { FieldRefusal } from '../lib/refusal.ts';

/** A row's place in a newest-first list. Paged times are `timestamptz(3)`, so the text is exact. */
type PageKey = [time: string, id: string];

const pageKey = z.tuple([timeField, idField]);
const BEFORE_ALL: PageKey = [
  'infinity',
  '00000000-0000-0000-0000-000000000000',
];

/** One row more than a page, which shows whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** The values for `(time, id) < ($1, $2)`. */
export function readCursor(cursor: string | undefined): PageKey {
  if (!cursor) {
    return BEFORE_ALL;
  }
  const { data } = pageKey.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!data) {
    throw new FieldRefusal('cursor', 'cursor');
  }
  return [new Date(data[0]).toISOString(), data[1]];
}

/** Cuts `PAGE_LIMIT` rows down to a page. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => PageKey,
): { items: Row[]; nextCursor: string | null } {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor:
      rows.length > PAGE_SIZE
        ? Buffer.from(keyOf(rows[PAGE_SIZE - 1]).join(' ')).toString(
            'base64url',
          )
        : null,
  };
}
