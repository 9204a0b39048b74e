import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  boundsOf,
  decodeLine,
  distanceM,
  lineLengthM,
  offsetBy,
  VIEW_LANDMARK_COUNT,
} from '@evenway/core';
import { fromTile, tilesCovering } from '../../server/src/map/tileGrid.ts';
import { replaceLandmarks } from '../../server/src/services/landmarks.ts';
import {
  buildBbox,
  buildEastwardLine,
  importTrail,
  recordTrail,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import {
  createArchiveDirectory,
  mapped,
  mappedSteps,
  offsetFromHall,
  writeTestArchive,
} from '../support/mapArchive.ts';
import { pollUntil } from '../support/pollUntil.ts';
import { startTestServer } from '../support/testServer.ts';

const getArchivePath = await createArchiveDirectory();
const LINE = buildEastwardLine(CITY_HALL);
const STEPS_ON_LINE = mappedSteps(
  offsetFromHall(100, 1),
  offsetFromHall(110, 1),
);

async function startServerWithMap(t, features) {
  const archivePath = getArchivePath(randomUUID());
  await writeTestArchive(archivePath, features);
  const server = await startTestServer({ env: { TILES_PATH: archivePath } });
  t.after(server.close);
  const { streetMap } = server.context;
  await streetMap.imported();
  return {
    server,
    archivePath,
    user: await server.signUp({ mobilityProfile: 'wheelchair' }),
    async replaceArchive(newFeatures) {
      const oldArchive = streetMap.archive;
      await writeTestArchive(archivePath, newFeatures);
      await pollUntil(
        () => streetMap.archive,
        archive => archive !== oldArchive,
      );
      await streetMap.imported();
    },
  };
}

const getLandmarksAround = (user, centre, marginM) =>
  user.call('landmarksInView', { bbox: buildBbox(centre, marginM).join() });

async function getVerdictAndKinds(user, trailId) {
  const { trail, landmarks } = await user.call('trail', { trailId });
  return [trail.verdict, ...landmarks.map(({ kind }) => kind).sort()];
}

test('a feature on a tile boundary is imported once, at its full length', async t => {
  const [tile] = tilesCovering(boundsOf([CITY_HALL]), 14);
  const corner = fromTile(tile, 1, { x: 0, y: 0 });
  const toPoint = ([eastM, northM]) => offsetBy(corner, eastM, northM);
  const flights = [
    [
      [-60, 10],
      [10, 10],
      [10, -60],
    ],
    [
      [-20, -5],
      [-8, -5],
    ],
    [
      [0, 40],
      [0, 70],
    ],
  ];
  const { user } = await startServerWithMap(t, [
    ...flights.map(flight => mappedSteps(...flight.map(toPoint))),
    mapped('poi', { class: 'bench' }, corner),
    mapped('poi', { class: 'museum', name: 'Corner Museum' }, toPoint([3, 3])),
  ]);
  const { landmarks } = await getLandmarksAround(user, corner, 200);
  const lengthsM = landmarks
    .map(({ outline }) => lineLengthM(decodeLine(outline)))
    .sort((a, b) => a - b);
  assert.equal(lengthsM.length, 4);
  [0, 12, 30, 140].forEach((expectedM, index) =>
    assert.ok(Math.abs(lengthsM[index] - expectedM) < 3),
  );
  assert.equal((await user.call('places', { q: 'corner' })).places.length, 1);
});

test('a recorded trail tagged step-free is blocked by mapped steps along it', async t => {
  const { user } = await startServerWithMap(t, [STEPS_ON_LINE]);
  const { id } = await recordTrail(user, LINE, {
    tags: ['stepFree'],
    visibility: 'private',
  });
  assert.deepEqual(await getVerdictAndKinds(user, id), ['blocked', 'steps']);
});

test('a mapped toilet and bench beside a trail add its tags', async t => {
  const { user } = await startServerWithMap(t, [
    mapped('poi', { class: 'toilets' }, offsetFromHall(50, 40)),
    mapped('poi', { class: 'bench' }, offsetFromHall(150, 5)),
  ]);
  assert.deepEqual((await importTrail(user, LINE)).tags, ['toilet', 'bench']);
});

test("a toilet keeps the map's access tags, unless it is private", async t => {
  const tagSets = [
    {},
    { access: 'customers' },
    { access: 'yes', wheelchair: 'no' },
    { access: 'private' },
  ];
  const { user } = await startServerWithMap(
    t,
    tagSets.map((tags, index) =>
      mapped(
        'poi',
        { class: 'toilets', ...tags },
        offsetFromHall(index * 20, 0),
      ),
    ),
  );
  const { landmarks } = await getLandmarksAround(user, CITY_HALL, 200);
  assert.deepEqual(
    landmarks.map(({ access, wheelchair }) => `${access} ${wheelchair}`),
    ['undefined undefined', 'customers undefined', 'public no'],
  );
});

test('a view with too many landmarks is truncated to those nearest its centre', async t => {
  const spacingM = 5;
  const benches = Array.from({ length: VIEW_LANDMARK_COUNT + 50 }, (_, index) =>
    mapped('poi', { class: 'bench' }, offsetFromHall(index * spacingM, 0)),
  );
  const { user } = await startServerWithMap(t, benches);
  const { landmarks, truncated } = await getLandmarksAround(
    user,
    CITY_HALL,
    3000,
  );
  const distancesM = landmarks.map(({ outline }) =>
    distanceM(decodeLine(outline)[0], CITY_HALL),
  );
  assert.deepEqual([landmarks.length, truncated], [VIEW_LANDMARK_COUNT, true]);
  assert.ok(Math.max(...distancesM) < (VIEW_LANDMARK_COUNT - 0.5) * spacingM);
});

test('replacing the archive of a running server', async t => {
  const { user, replaceArchive } = await startServerWithMap(t, [
    mapped(
      'poi',
      { class: 'toilets', name: 'Old toilet' },
      offsetFromHall(50, 20),
    ),
  ]);
  const { id } = await importTrail(user, LINE);
  assert.deepEqual(await getVerdictAndKinds(user, id), ['unknown', 'toilet']);
  await replaceArchive([STEPS_ON_LINE]);

  await t.test("updates existing trails' landmarks and verdicts", async () => {
    assert.deepEqual(await getVerdictAndKinds(user, id), ['blocked', 'steps']);
  });

  await t.test('updates the place search', async () => {
    assert.deepEqual((await user.call('places', { q: 'old' })).places, []);
  });

  await t.test('unblocks a trail whose steps were removed', async () => {
    await replaceArchive([]);
    assert.deepEqual(await getVerdictAndKinds(user, id), ['unknown']);
  });
});

test('two processes share one import', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const env = { TILES_PATH: getArchivePath('shared') };
  await writeTestArchive(env.TILES_PATH, [
    mapped('place', { class: 'town', name: 'Testbury' }, CITY_HALL),
  ]);
  const user = await server.signUp();
  const peers = await Promise.all([
    server.startPeer({ env }),
    server.startPeer({ env }),
  ]);
  for (const peer of peers) {
    await peer.context.streetMap.imported();
    const { places } = await peer.as(user).call('places', { q: 'testb' });
    assert.equal(places.length, 1);
  }
  const importLogs = peers
    .flatMap(({ logs }) => logs)
    .filter(line => line.includes('was imported'));
  assert.equal(importLogs.length, 1);
});

test('an archive with a corrupt tile is logged and deletes no known steps', async t => {
  const { server, archivePath, user } = await startServerWithMap(t, [
    STEPS_ON_LINE,
  ]);
  const { id } = await importTrail(user, LINE);
  const env = { TILES_PATH: getArchivePath('corrupt') };
  const bytes = await readFile(archivePath);
  await writeFile(env.TILES_PATH, bytes.fill(7, bytes.length - 30));
  const peer = await server.startPeer({ env });
  await peer.context.streetMap.imported();
  assert.ok(peer.logs.some(line => line.includes('could not be imported')));
  assert.deepEqual(await getVerdictAndKinds(peer.as(user), id), [
    'blocked',
    'steps',
  ]);
});

test("moving a city warning relinks it and keeps the map's steps", async t => {
  const { server, user } = await startServerWithMap(t, [STEPS_ON_LINE]);
  const { id } = await importTrail(user, LINE);
  const warning = {
    id: 'drain',
    kind: 'cityObstacle',
    name: null,
    surveyedAt: null,
  };
  for (const [eastM, expected] of [
    [305, ['blocked', 'cityObstacle', 'steps']],
    [2000, ['blocked', 'steps']],
  ]) {
    const points = [offsetFromHall(eastM, 0)];
    await server.context.db.transaction(tx =>
      replaceLandmarks(tx, 'city', [{ ...warning, points }]),
    );
    assert.deepEqual(await getVerdictAndKinds(user, id), expected);
  }
});
