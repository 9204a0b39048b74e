import type { Pin, PinCategory } from '@evenway/core';
import type { Media } from '../lib/media.ts';
import { canSeeTrail } from './access.ts';

export interface PinRow {
  /** The result of `pin_fields()`. */
  fields: string;
  trailId: string | null;
}

const FIELD_SEPARATOR = ';';

export function selectVisibleTrailId(trailId: string, viewer: string): string {
  return `(SELECT id FROM trail followed
    WHERE followed.id = ${trailId} AND ${canSeeTrail('followed', viewer)})`;
}

/** The columns of a `PinRow`, from the pin `p`. */
export function selectPinColumns(viewer: string): string {
  return `pin_fields(p) AS fields,
    CASE WHEN p.trail_id IS NOT NULL THEN ${selectVisibleTrailId('p.trail_id', viewer)} END AS "trailId"`;
}

export function toPin({ fields, trailId }: PinRow, media: Media): Pin {
  const [
    id,
    lat,
    lng,
    accuracyM,
    category,
    photoNames,
    status,
    resolveCount,
    lastConfirmedAt,
    createdAt,
    ...noteParts
  ] = fields.split(FIELD_SEPARATOR);
  return {
    id,
    trailId,
    lat: Number(lat),
    lng: Number(lng),
    accuracyM: accuracyM ? Number(accuracyM) : null,
    category: category as PinCategory,
    note: noteParts.join(FIELD_SEPARATOR),
    photoUrls: photoNames ? photoNames.split(',').map(media.urlOf) : [],
    status: status as Pin['status'],
    resolveCount: Number(resolveCount),
    lastConfirmedAt,
    createdAt,
  };
}
