import { boundsOf, padBounds, toBbox, weekAt, type Trail } from '@evenway/core';
import { setTimeout } from 'node:timers/promises';
import { signUp, type ApiUser } from '../apiUser.ts';
import type { DevBackend } from '../backend.ts';
import { dropPin, recordTrail, walkAndShare } from './activity.ts';
import { NEIGHBOURS } from './samples.ts';

const SEARCH_RADIUS_M = 1000;
const IMPORT_POLL_INTERVAL_MS = 200;

async function findLongestCityTrails(
  { cityHall }: DevBackend,
  user: ApiUser,
): Promise<Trail[]> {
  const bbox = toBbox(padBounds(boundsOf([cityHall]), SEARCH_RADIUS_M));
  let reply = await user.call('trailsInView', { bbox });
  while (reply.cityTrails === 'loading') {
    await setTimeout(IMPORT_POLL_INTERVAL_MS);
    reply = await user.call('trailsInView', { bbox });
  }
  const longestTrails = reply.trails
    .filter(
      ({ source, tags }) => source === 'public' && tags.includes('stepFree'),
    )
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, NEIGHBOURS.length);
  if (longestTrails.length === 0) {
    throw new Error('there is no step-free city trail near the city hall.');
  }
  return Promise.all(
    longestTrails.map(
      async ({ id }) => (await user.call('trail', { trailId: id })).trail,
    ),
  );
}

async function askToBeFriends(user: ApiUser, userId: string): Promise<void> {
  const { friends, incoming, outgoing } = await user.call('friends', {});
  const known = [...friends, ...incoming, ...outgoing];
  if (!known.some(person => person.userId === userId)) {
    await user.call('requestFriend', { userId });
  }
}

async function addNeighbours(
  backend: DevBackend,
  userId: string,
): Promise<void> {
  const users = await Promise.all(
    NEIGHBOURS.map(({ profile }) => signUp(backend, profile)),
  );
  const trails = await findLongestCityTrails(backend, users[0]);
  const { timeZone } = await users[0].call('city', {});
  for (const [index, neighbour] of NEIGHBOURS.entries()) {
    const scene = {
      neighbour,
      user: users[index],
      other: users[(index + 1) % users.length],
      trail: trails[index % trails.length],
      weekStartMs: weekAt(Date.now(), timeZone).startMs,
    };
    await recordTrail(scene);
    await walkAndShare(scene);
    await dropPin(scene);
    await askToBeFriends(scene.user, userId);
  }
}

export interface Neighbourhood {
  /** Adds whatever is missing, through the API, and sends this user friend requests. */
  welcome(userId: string): Promise<void>;
}

export function createNeighbourhood(backend: DevBackend): Neighbourhood {
  let lastRun = Promise.resolve();
  return {
    // One run at a time: a second sign-in code would cancel the first.
    welcome(userId) {
      const run = (): Promise<void> => addNeighbours(backend, userId);
      lastRun = lastRun.then(run, run);
      return lastRun;
    },
  };
}
