import { randomUUID } from 'node:crypto';
import {
  boundsOf,
  lineLengthM,
  offsetBy,
  padBounds,
  toBbox,
  toLineString,
  type CallInput,
  type CityGrade,
  type LatLng,
  type PinAction,
  type Slope,
  type TrailTag,
} from '@evenway/core';
import sharp from 'sharp';
import { simulateWalk } from '../../dev/walker/index.ts';
import { lockTrailLinks } from '../../server/src/db/trailLines.ts';
import { replaceLandmarks } from '../../server/src/services/landmarks.ts';
import { storeTrailLines } from '../../server/src/services/trailLines.ts';
import { CITY_HALL } from './cityData.ts';
import type { TestClient } from './testClient.ts';
import type { TestServer } from './testServer.ts';

let allocatedCount = 0;

/** Returns a position 10 km from the previous one, which isolates tests that share a server. */
export const allocatePosition = () =>
  offsetBy(CITY_HALL, ++allocatedCount * 10_000, 0);

export const buildEastwardLine = (start: LatLng, lengthM = 300) =>
  Array.from({ length: lengthM / 10 + 1 }, (_, step) =>
    offsetBy(start, step * 10, 0),
  );

export const buildBbox = (centre: LatLng, marginM = 1000) =>
  toBbox(padBounds(boundsOf([centre]), marginM));

export const formatRefusal = ({
  status,
  code,
}: {
  status: number;
  code: string;
}) => `${status} ${code}`;

/** Defaults to a public, imported trail. */
export const buildTrailInput = (
  points: LatLng[],
  fields: Partial<CallInput<'createTrail'>> = {},
): CallInput<'createTrail'> => ({
  id: randomUUID(),
  name: 'Riverside walk',
  visibility: 'public',
  path: toLineString(points),
  ...fields,
});

export function buildWalkInput(
  points: LatLng[],
  fields: Partial<CallInput<'uploadWalk'>> = {},
  startMs = Date.now() - (lineLengthM(points) + 60) * 1000,
) {
  startMs = Math.round(startMs);
  const { fixes } = simulateWalk(points, {
    seed: 1,
    noise: 'none',
    speedMps: 1,
    startMs,
  });
  return {
    id: randomUUID(),
    kind: fields.trailId ? 'follow' : 'record',
    status: 'finished',
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(fixes.at(-1)!.timeMs).toISOString(),
    segments: [fixes],
    ...fields,
  } satisfies CallInput<'uploadWalk'>;
}

export const buildPinInput = (
  position: LatLng,
  fields: Partial<CallInput<'createPin'>> = {},
): CallInput<'createPin'> => ({
  id: randomUUID(),
  category: 'step',
  ...position,
  ...fields,
});

export async function importTrail(
  user: TestClient,
  ...input: Parameters<typeof buildTrailInput>
) {
  return (await user.call('createTrail', buildTrailInput(...input))).trail;
}

export async function recordTrail(
  user: TestClient,
  ...[points, fields]: Parameters<typeof buildTrailInput>
) {
  const { walk } = await user.call('uploadWalk', buildWalkInput(points));
  return importTrail(user, points, {
    path: undefined,
    walkId: walk.id,
    ...fields,
  });
}

export async function createPin(
  user: TestClient,
  ...input: Parameters<typeof buildPinInput>
) {
  return (await user.call('createPin', buildPinInput(...input))).pin;
}

export const postComment = (
  user: TestClient,
  pinId: string,
  action: PinAction,
  body = '',
) => user.call('commentOnPin', { id: randomUUID(), pinId, action, body });

export const createImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export async function uploadPhoto(user: TestClient) {
  const file = await createImage().jpeg().toBuffer();
  return (await user.call('uploadPhoto', {}, { file })).url;
}

/** Stores a surveyed trail without going through a provider. */
export function insertCityTrail(
  server: TestServer,
  points: LatLng[],
  survey: { grade?: CityGrade | null; slope?: Slope; tags?: TrailTag[] } = {},
) {
  const {
    grade = 'good',
    slope,
    tags = grade === 'good' ? ['stepFree'] : [],
  } = survey;
  const trailId = randomUUID();
  return server.context.db.transaction(async tx => {
    await lockTrailLinks(tx);
    await tx.run(
      `INSERT INTO trail (id, origin, visibility, name, city_grade, slope, tags, surveyed_at)
       VALUES ($1, 'city', 'public', 'Palace wall', $2, $3, $4, '2021-02-22')`,
      [trailId, grade, slope, tags],
    );
    await storeTrailLines(tx, [
      { trailId, points, gaps: [], lengthM: lineLengthM(points) },
    ]);
    return trailId;
  });
}

/** Replaces all mapped landmarks with one flight of steps. */
export function insertMappedSteps(server: TestServer, points: LatLng[]) {
  return server.context.db.transaction(async tx => {
    await lockTrailLinks(tx);
    await replaceLandmarks(tx, 'map', [
      { id: 'steps', kind: 'steps', name: null, surveyedAt: null, points },
    ]);
  });
}

export const getIds = (items: readonly { id: string }[]) =>
  items.map(({ id }) => id);

/** Starts `count` calls of `task` at once and waits for all of them. */
export const runConcurrently = <Result>(
  count: number,
  task: (index: number) => Promise<Result>,
) => Promise.all(Array.from({ length: count }, (_, index) => task(index)));
