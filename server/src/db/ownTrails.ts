import type {
  CallReply,
  LineString,
  OwnTrailSummary,
  TrailForm,
  TrailOrigin,
  Trim,
} from '@evenway/core';
import { searchKey } from '../lib/text.ts';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';
import { PAGE_LIMIT, readCursor, toPage } from './paging.ts';
import {
  toTrailSummary,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

export interface TrailRecord {
  ownerId: string | null;
  origin: TrailOrigin;
  deleted: boolean;
  visible: boolean;
  form: TrailForm;
}

const TRAIL_RECORD = `
  SELECT owner_id AS "ownerId", origin, deleted_at IS NOT NULL AS deleted,
    ${canSeeTrail('t', '$1')} IS TRUE AS visible,
    json_build_object('name', name, 'description', description, 'tags', tags,
      'visibility', visibility, 'trim', o.trim) AS form
  FROM trail t LEFT JOIN trail_original o ON o.trail_id = t.id WHERE t.id = $2`;

/** Also returns a trail that is not visible to `userId`; check `visible`. */
export function findTrailRecord(
  db: Queryable,
  userId: string,
  trailId: string,
): Promise<TrailRecord | undefined> {
  return db.row(TRAIL_RECORD, [userId, trailId]);
}

export async function findOriginalLines(
  db: Queryable,
  trailId: string,
): Promise<LineString[] | undefined> {
  const original = await db.row<{ lines: LineString[] }>(
    'SELECT lines FROM trail_original WHERE trail_id = $1',
    [trailId],
  );
  return original?.lines;
}

const serializeTrim = (trim: Trim | null): string | null =>
  trim && JSON.stringify(trim);

function toFormParameters(
  trailId: string,
  form: TrailForm,
  now: Date,
): unknown[] {
  const { name, description, tags, visibility, trim } = form;
  return [
    trailId,
    name,
    searchKey(name),
    description,
    tags,
    visibility,
    serializeTrim(trim),
    now,
  ];
}

export async function insertTrail(
  tx: Queryable,
  trail: {
    id: string;
    ownerId: string;
    origin: TrailOrigin;
    form: TrailForm;
    lines: LineString[];
  },
  now: Date,
): Promise<void> {
  await tx.run(
    `WITH inserted AS (
       INSERT INTO trail
         (id, name, search_key, description, tags, visibility, created_at, updated_at, owner_id, origin)
       VALUES ($1, $2, $3, $4, $5, $6, $8, $8, $9, $10)
       RETURNING id)
     INSERT INTO trail_original (trail_id, trim, lines) SELECT id, $7, $11 FROM inserted`,
    [
      ...toFormParameters(trail.id, trail.form, now),
      trail.ownerId,
      trail.origin,
      JSON.stringify(trail.lines),
    ],
  );
}

/** Returns a revision id, which is the same whenever the trail is saved with an equal `form`. */
export async function updateTrailForm(
  tx: Queryable,
  trailId: string,
  form: TrailForm,
  now: Date,
): Promise<string> {
  const [{ revisionId }] = await tx.rows<{ revisionId: string }>(
    `WITH original AS (UPDATE trail_original SET trim = $7 WHERE trail_id = $1)
     UPDATE trail SET
       name = $2, search_key = $3, description = $4, tags = $5, visibility = $6, updated_at = $8
     WHERE id = $1
     RETURNING md5((id, name, description, tags, visibility, $7::json)::text)::uuid AS "revisionId"`,
    toFormParameters(trailId, form, now),
  );
  return revisionId;
}

export async function markTrailDeleted(
  tx: Queryable,
  trailId: string,
  now: Date,
): Promise<void> {
  await tx.run(
    `WITH unsaved AS (DELETE FROM saved_trail WHERE trail_id = $1)
     UPDATE trail SET deleted_at = $2, updated_at = $2 WHERE id = $1`,
    [trailId, now],
  );
}

type OwnTrailRow = TrailSummaryRow &
  Pick<OwnTrailSummary, 'origin' | 'visibility' | 'createdAt'>;

const OWN_TRAILS = `
  SELECT ${trailSummaryColumns('t', '$1')}, origin, visibility, created_at AS "createdAt"
  FROM trail t WHERE owner_id = $1 AND (created_at, id) < ($2, $3) AND ${canSeeTrail('t', '$1')}
  ORDER BY created_at DESC, id DESC LIMIT ${PAGE_LIMIT}`;

export async function listOwnTrails(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<CallReply<'myTrails'>> {
  const rows = await db.rows<OwnTrailRow>(OWN_TRAILS, [
    userId,
    ...readCursor(cursor),
  ]);
  const trails = rows.map(row => ({
    ...toTrailSummary(row),
    origin: row.origin,
    visibility: row.visibility,
    createdAt: row.createdAt,
  }));
  const { items, nextCursor } = toPage(trails, trail => [
    trail.createdAt,
    trail.id,
  ]);
  return { trails: items, nextCursor };
}
