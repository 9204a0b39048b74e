import type { Media } from '../lib/media.ts';
import type { Queryable } from './database.ts';

/** Bounds memory use: a six-hour track is about 500 kB. */
const TRACK_BATCH_SIZE = 10;

/** `$1` is the user id and `$2` the URL prefix of photos. */
const LISTS = {
  pins: `SELECT id, trail_id AS "trailId", lat, lng, accuracy_m AS "accuracyM", category, note,
      ARRAY(SELECT $2 || unnest(photos)) AS "photoUrls", status, hidden,
      last_confirmed_at AS "lastConfirmedAt", created_at AS "createdAt"
    FROM pin WHERE author_id = $1 ORDER BY created_at`,
  comments: `SELECT id, pin_id AS "pinId", body, action, hidden, created_at AS "createdAt"
    FROM pin_comment WHERE author_id = $1 ORDER BY position`,
  photos: `SELECT $2 || name AS url, uploaded_at AS "uploadedAt"
    FROM photo WHERE owner_id = $1 ORDER BY uploaded_at`,
  reviews: `SELECT id, trail_id AS "trailId", rating, body, hidden, created_at AS "createdAt"
    FROM review WHERE user_id = $1 ORDER BY created_at`,
  posts: `SELECT id, trail_id AS "trailId", walk_id AS "walkId", caption, rating, audience,
      like_count AS "likeCount", hidden, created_at AS "createdAt"
    FROM post WHERE user_id = $1 ORDER BY created_at`,
  likes: 'SELECT post_id AS "postId" FROM post_like WHERE user_id = $1',
  savedTrails: `SELECT trail_id AS "trailId", saved_at AS "savedAt"
    FROM saved_trail WHERE user_id = $1 ORDER BY saved_at`,
  // Declines and blocks by other users are their data, so they are omitted.
  friendships: `SELECT other.id AS "userId", other.nickname, requester_id = $1 AS "sentByMe",
      status, f.created_at AS "createdAt"
    FROM friendship f JOIN account other
      ON other.id = CASE requester_id WHEN $1 THEN addressee_id ELSE requester_id END
    WHERE addressee_id = $1 OR requester_id = $1 AND status <> 'declined' ORDER BY f.created_at`,
  blocked: `SELECT id AS "userId", nickname FROM block JOIN account ON id = blocked_id
    WHERE blocker_id = $1`,
  badges: `SELECT code, title, earned_at AS "earnedAt" FROM user_badge JOIN badge ON code = badge_code
    WHERE user_id = $1 ORDER BY earned_at`,
  reports: `SELECT id, target, target_id AS "targetId", reason, note, created_at AS "createdAt"
    FROM report WHERE reporter_id = $1 ORDER BY created_at`,
  sessions: 'SELECT rotated_at AS "lastUsedAt" FROM session WHERE user_id = $1',
  pushTokens: 'SELECT token, platform FROM push_token WHERE user_id = $1',
};

const ALL_LISTS = `SELECT ${Object.entries(LISTS).map(
  ([name, rows]) =>
    `(SELECT coalesce(json_agg(item), '[]')::text FROM (${rows}) item) AS "${name}"`,
)}`;

/** `ids` lists the rows of user `$1`; `item` selects the row with id `item_id`. */
const TRACK_LISTS = {
  trails: {
    ids: 'SELECT id FROM trail WHERE owner_id = $1 ORDER BY created_at',
    item: `SELECT id, name, description, tags, visibility, origin, length_m AS "lengthM", hidden,
        created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt",
        path, gaps, trim, lines AS "originalLines"
      FROM trail LEFT JOIN trail_path p ON p.trail_id = id LEFT JOIN trail_original o ON o.trail_id = id
      WHERE id = item_id`,
  },
  walks: {
    ids: 'SELECT id FROM walk WHERE user_id = $1 ORDER BY started_at',
    item: `SELECT id, trail_id AS "trailId", kind, status, started_at AS "startedAt",
        ended_at AS "endedAt", distance_m AS "distanceM", duration_s AS "durationS",
        mobility_profile AS "mobilityProfile", completed, lines
      FROM walk LEFT JOIN walk_track ON walk_id = id WHERE id = item_id`,
  },
};

async function* streamTrackList(
  db: Queryable,
  userId: string,
  list: { ids: string; item: string },
): AsyncIterable<string> {
  const rows = await db.rows<{ id: string }>(list.ids, [userId]);
  let separator = '';
  yield '[';
  for (let start = 0; start < rows.length; start += TRACK_BATCH_SIZE) {
    const items = await db.rows<{ json: string }>(
      `SELECT to_json(item)::text AS json
       FROM unnest($1::uuid[]) item_id, LATERAL (${list.item} OFFSET 0) item`,
      [rows.slice(start, start + TRACK_BATCH_SIZE).map(row => row.id)],
    );
    for (const { json } of items) {
      yield separator + json;
      separator = ',\n ';
    }
  }
  yield ']';
}

/** Yields one JSON object in chunks. No database connection is held between chunks. */
export async function* streamAccountExport(
  db: Queryable,
  media: Media,
  user: { id: string },
): AsyncIterable<string> {
  const [lists] = await db.rows<Record<string, string>>(ALL_LISTS, [
    user.id,
    media.urlOf(''),
  ]);
  yield `{"user": ${JSON.stringify(user)}`;
  for (const [name, json] of Object.entries(lists)) {
    yield `,\n"${name}": ${json}`;
  }
  for (const [name, list] of Object.entries(TRACK_LISTS)) {
    yield `,\n"${name}": `;
    yield* streamTrackList(db, user.id, list);
  }
  yield '}\n';
}
