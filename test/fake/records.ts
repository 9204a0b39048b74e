import {
  badgesReached,
  type BadgeCode,
  type BadgeMeasures,
  type BadgeRule,
  type CallName,
  type CallReply,
  type CheckedInput,
  type Fix,
  type Notice,
  type Pin,
  type PinComment,
  type Review,
  type ServerMessage,
  type TrailShape,
  type User,
  type Walk,
} from '@evenway/core';
import type { LocalFile } from '../../mobile/src/ports/files.ts';

export const FAKE_URL = 'https://evenway.example';
export const CITY_HALL = { lat: 37.5663, lng: 126.9779 };
export const TIME_ZONE = 'Asia/Seoul';

export const BADGE_RULES: BadgeRule[] = [
  { code: 'firstWalk', metric: 'walks', threshold: 1 },
  { code: 'firstTrail', metric: 'publishedTrails', threshold: 1 },
  { code: 'pins10', metric: 'pins', threshold: 10 },
];

type Owned<Row> = Row & { userId: string };
export type TrailRow = Owned<
  CheckedInput<'createTrail'> & { shape: TrailShape; createdAt: string }
>;
export type PinRow = Owned<Pin> & { resolverIds: string[] };

/** Tables are arrays, so that tests can detect duplicate rows. */
export function createRecords() {
  return {
    users: [] as User[],
    codes: new Map<string, string>(),
    sessions: [] as Owned<{
      accessTokens: string[];
      refreshTokens: string[];
    }>[],
    pushTokens: [] as Owned<{ token: string }>[],
    walks: [] as Owned<Walk & { segments: Fix[][] }>[],
    trails: [] as TrailRow[],
    savedTrails: [] as Owned<{ trailId: string }>[],
    reviews: [] as (Review & { trailId: string })[],
    pins: [] as PinRow[],
    comments: [] as Owned<PinComment>[],
    photos: [] as Owned<{ id: string; url: string; name: string }>[],
    posts: [] as Owned<
      CheckedInput<'createPost'> & { createdAt: string; likerIds: Set<string> }
    >[],
    friendships: [] as Owned<{
      id: string;
      addresseeId: string;
      accepted: boolean;
    }>[],
    badges: [] as Owned<{
      code: BadgeCode;
      triggerId: string;
      earnedAt: string;
    }>[],
  };
}
export type Records = ReturnType<typeof createRecords>;

export interface RequestContext {
  db: Records;
  user: User;
  now: string;
  file?: LocalFile;
  broadcast(pin: Pin, message: ServerMessage): void;
  notify(userId: string, notice: Notice): void;
}

export type Handlers = {
  [Name in CallName]?: (
    input: CheckedInput<Name>,
    context: RequestContext,
  ) => CallReply<Name>;
};

export class HttpError extends Error {
  status: number;

  constructor(status: number, code: string) {
    super(code);
    this.status = status;
  }
}

export function requireRow<Row>(row: Row | undefined): Row {
  if (!row) {
    throw new HttpError(404, 'notFound');
  }
  return row;
}

/** Idempotent insert: returns the existing row if `id` is already in `rows`. */
export function insertOnce<Row extends Owned<{ id: string }>>(
  rows: Row[],
  id: string,
  user: User,
  createRow: () => Omit<Row, 'id' | 'userId'>,
): Row {
  const existing = rows.find(row => row.id === id);
  if (existing && existing.userId !== user.id) {
    throw new HttpError(409, 'idTaken');
  }
  if (existing) {
    return existing;
  }
  const row = { ...createRow(), id, userId: user.id } as Row;
  rows.push(row);
  return row;
}

export function filterByOwner<Row extends Owned<object>>(
  rows: Row[],
  user: User,
) {
  return rows.filter(row => row.userId === user.id);
}

export function areFriends(
  db: Records,
  firstUserId: string,
  secondUserId: string,
) {
  return db.friendships.some(
    ({ userId, addresseeId, accepted }) =>
      accepted &&
      [userId, addresseeId].every(
        id => id === firstUserId || id === secondUserId,
      ),
  );
}

export function getBadgeMeasures({ db, user }: RequestContext): BadgeMeasures {
  return {
    walks: filterByOwner(db.walks, user).length,
    pins: filterByOwner(db.pins, user).length,
    publishedTrails: filterByOwner(db.trails, user).filter(
      trail => trail.visibility !== 'private',
    ).length,
  };
}

export function awardBadges(
  context: RequestContext,
  triggerId: string,
): BadgeCode[] {
  const { db, user, now } = context;
  for (const code of badgesReached(BADGE_RULES, getBadgeMeasures(context))) {
    if (!filterByOwner(db.badges, user).some(badge => badge.code === code)) {
      db.badges.push({ userId: user.id, code, triggerId, earnedAt: now });
    }
  }
  return db.badges
    .filter(badge => badge.triggerId === triggerId)
    .map(({ code }) => code);
}
