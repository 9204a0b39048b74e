import {
  DAY_MS,
  fromLineString,
  measureLine,
  MIN_TRAIL_LENGTH_M,
  pointAlong,
  sliceLine,
  type LatLng,
  type Trail,
} from '@evenway/core';
import { v5 as uuidFromName } from 'uuid';
import type { ApiUser } from '../apiUser.ts';
import { simulateWalk } from '../walker/index.ts';
import type { Neighbour } from './samples.ts';

const OWN_TRAIL_SHARE = 0.5;
const PIN_AT_SHARE = 0.8;

export interface Scene {
  neighbour: Neighbour;
  user: ApiUser;
  /** Comments on the pin and likes the post. */
  other: ApiUser;
  trail: Trail;
  weekStartMs: number;
}

/** The same id each time, so that the server takes a second run for a repeat. */
const idFor = (user: ApiUser, thing: string): string =>
  uuidFromName(thing, user.id);

async function uploadWalk(
  user: ApiUser,
  walk: {
    id: string;
    points: readonly LatLng[];
    endMs: number;
    trailId?: string;
  },
): Promise<void> {
  const { id, points, endMs, trailId } = walk;
  const { fixes } = simulateWalk(points, {
    seed: 1,
    noise: 'open',
    startMs: 0,
  });
  const startMs = endMs - fixes[fixes.length - 1].timeMs;
  await user.call('uploadWalk', {
    id,
    trailId,
    kind: trailId ? 'follow' : 'record',
    status: 'finished',
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    segments: [fixes.map(fix => ({ ...fix, timeMs: startMs + fix.timeMs }))],
  });
}

export async function walkAndShare(scene: Scene): Promise<void> {
  const { neighbour, user, other, trail, weekStartMs } = scene;
  const trailId = trail.id;
  const nowMs = Date.now();
  const apartMs = Math.min(
    DAY_MS,
    Math.floor((nowMs - weekStartMs) / neighbour.walks),
  );
  const walkId = (index: number): string =>
    idFor(user, `walk ${weekStartMs} ${index}`);
  for (let index = 0; index < neighbour.walks; index++) {
    await uploadWalk(user, {
      id: walkId(index),
      trailId,
      points: fromLineString(trail.path),
      endMs: nowMs - index * apartMs,
    });
  }
  await user.call('reviewTrail', { trailId, ...neighbour.review });
  const { post } = await user.call('createPost', {
    id: idFor(user, 'post'),
    trailId,
    walkId: walkId(0),
    caption: neighbour.caption,
    audience: 'public',
  });
  await other.call('likePost', { postId: post.id });
}

export async function dropPin({
  neighbour,
  user,
  other,
  trail,
}: Scene): Promise<void> {
  const line = measureLine(fromLineString(trail.path));
  const { pin } = await user.call('createPin', {
    id: idFor(user, 'pin'),
    trailId: trail.id,
    accuracyM: 5,
    ...pointAlong(line, line.lengthM * PIN_AT_SHARE),
    ...neighbour.pin,
  });
  await other.call('commentOnPin', {
    id: idFor(user, 'reply'),
    pinId: pin.id,
    ...neighbour.reply,
  });
}

export async function recordTrail({
  neighbour,
  user,
  trail,
}: Scene): Promise<void> {
  const line = measureLine(fromLineString(trail.path));
  const lengthM = line.lengthM * OWN_TRAIL_SHARE;
  // The margin is for GPS noise.
  if (!neighbour.ownTrail || lengthM < MIN_TRAIL_LENGTH_M * 1.2) {
    return;
  }
  const walkId = idFor(user, 'recording');
  const trailId = idFor(user, 'trail');
  await uploadWalk(user, {
    id: walkId,
    points: sliceLine(line, 0, lengthM),
    endMs: Date.now(),
  });
  await user.call('createTrail', {
    id: trailId,
    walkId,
    visibility: 'public',
    trim: { startM: 0, endM: 0 },
    ...neighbour.ownTrail,
  });
  await user.call('createPost', {
    id: idFor(user, 'post for friends'),
    trailId,
    caption: 'I recorded this one myself.',
    audience: 'friends',
  });
}
