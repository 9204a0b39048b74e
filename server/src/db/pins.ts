import {
  blockingReachM,
  centreOf,
  trailReachM,
  VIEW_PIN_COUNT,
  type Bounds,
  type Pin,
  type PinTally,
} from '@evenway/core';
import type { Queryable } from './database.ts';
import { toEnvelope, toGeometry } from './geometry.ts';
import { PAGE_LIMIT, readCursor } from './paging.ts';
import {
  selectPinColumns,
  selectVisibleTrailId,
  type PinRow,
} from './pinRows.ts';

/** Adds the columns that must never be sent to a client. */
export interface PinRecord extends PinRow {
  authorId: string | null;
  resolverIds: string[];
  hidden: boolean;
}

export interface PinContent extends Pick<Pin, 'category' | 'note'> {
  /** Names, not URLs. */
  photos: string[];
}

type NewPin = PinContent &
  Pick<Pin, 'id' | 'trailId' | 'lat' | 'lng' | 'accuracyM' | 'createdAt'>;

const PINS_IN_VIEW = `
  SELECT ${selectPinColumns('$1')} FROM pin p
  WHERE status = 'open' AND NOT p.hidden AND spot && $2::geometry
    AND point(lng, lat) <@ box(point($4, $5), point($6, $7)) IS NOT FALSE
  ORDER BY spot <-> $3::geometry LIMIT ${VIEW_PIN_COUNT + 1}`;

/** Returns up to `VIEW_PIN_COUNT + 1` rows; the extra row signals truncation. */
export function listPinsInView(
  db: Queryable,
  viewerId: string,
  view: Bounds,
): Promise<PinRow[]> {
  const { west, south, east, north } = view;
  const centre = toGeometry([centreOf(view)]);
  return db.rows(PINS_IN_VIEW, [
    viewerId,
    toEnvelope(view),
    centre,
    west,
    south,
    east,
    north,
  ]);
}

const OWN_PINS = `
  SELECT ${selectPinColumns('$1')} FROM pin p
  WHERE author_id = $1 AND NOT p.hidden AND (p.created_at, p.id) < ($2, $3)
  ORDER BY p.created_at DESC, p.id DESC LIMIT ${PAGE_LIMIT}`;

export function listOwnPins(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<PinRow[]> {
  return db.rows(OWN_PINS, [userId, ...readCursor(cursor)]);
}

const RECORD_COLUMNS = `${selectPinColumns('$1')},
  p.author_id AS "authorId", p.resolver_ids AS "resolverIds", p.hidden`;

const FIND_PIN = `SELECT ${RECORD_COLUMNS} FROM pin p WHERE p.id = $2`;

/** Also returns a hidden pin; check `hidden`. */
export function findPin(
  db: Queryable,
  viewerId: string,
  pinId: string,
): Promise<PinRecord | undefined> {
  return db.row(FIND_PIN, [viewerId, pinId]);
}

// The advisory lock precedes the row lock, as in trail writes, to prevent deadlocks.
const LOCK_PIN = `
  SELECT ${RECORD_COLUMNS} FROM pg_advisory_xact_lock_shared(trail_links_lock()), pin p
  WHERE p.id = $2 AND NOT p.hidden FOR NO KEY UPDATE OF p`;

export function lockPin(
  tx: Queryable,
  viewerId: string,
  pinId: string,
): Promise<PinRecord | undefined> {
  return tx.row(LOCK_PIN, [viewerId, pinId]);
}

// The advisory lock precedes the foreign keys' row locks, for the same reason.
const INSERT_PIN = `
  INSERT INTO pin AS p (author_id, id, trail_id, lat, lng, spot, accuracy_m, category, note,
    photos, trail_reach_m, blocking_reach_m, created_at, last_confirmed_at)
  SELECT $1::uuid, $2, ${selectVisibleTrailId('$3', '$1')}, $4, $5, $6::geometry, $7, $8, $9, $10, $11, $12, $13, $13
  FROM pg_advisory_xact_lock_shared(trail_links_lock())
  ON CONFLICT (id) DO NOTHING
  RETURNING pin_fields(p) AS fields, trail_id AS "trailId", is_pin_badge_due($1) AS "isBadgeDue"`;

/**
 * Returns undefined if `pin.id` already exists. A `trailId` not visible to the author is stored as null.
 * Triggers link the pin to its trails, update their counters and send the NOTIFY.
 */
export function insertPin(
  db: Queryable,
  authorId: string,
  pin: NewPin,
): Promise<(PinRow & { isBadgeDue: boolean }) | undefined> {
  return db.row(INSERT_PIN, [
    authorId,
    pin.id,
    pin.trailId,
    pin.lat,
    pin.lng,
    toGeometry([pin]),
    pin.accuracyM,
    pin.category,
    pin.note,
    pin.photos,
    trailReachM(pin),
    blockingReachM(pin),
    pin.createdAt,
  ]);
}

export async function updatePinContent(
  tx: Queryable,
  pin: PinContent & Pick<Pin, 'id' | 'accuracyM'>,
): Promise<void> {
  await tx.run(
    `UPDATE pin SET category = $2, note = $3, photos = $4, trail_reach_m = $5, blocking_reach_m = $6
     WHERE id = $1 AND (category, note, photos) <> ($2, $3, $4)`,
    [
      pin.id,
      pin.category,
      pin.note,
      pin.photos,
      trailReachM(pin),
      blockingReachM(pin),
    ],
  );
}

export async function updatePinTally(
  tx: Queryable,
  pinId: string,
  { resolverIds, status }: PinTally,
  confirmedAt: Date | null,
): Promise<PinRow['fields']> {
  const [{ fields }] = await tx.rows<Pick<PinRow, 'fields'>>(
    `UPDATE pin p SET resolver_ids = $2, status = $3, last_confirmed_at = coalesce($4, last_confirmed_at)
     WHERE id = $1 RETURNING pin_fields(p) AS fields`,
    [pinId, resolverIds, status, confirmedAt],
  );
  return fields;
}

export async function deletePin(tx: Queryable, pinId: string): Promise<void> {
  await tx.run('DELETE FROM pin WHERE id = $1', [pinId]);
}

export async function detachDistantPins(
  tx: Queryable,
  trailId: string,
): Promise<void> {
  await tx.run(
    `UPDATE pin SET trail_id = NULL FROM trail_line l
     WHERE pin.trail_id = $1 AND l.trail_id = $1 AND NOT within_reach(spot, trail_reach_m, l.line)`,
    [trailId],
  );
}
