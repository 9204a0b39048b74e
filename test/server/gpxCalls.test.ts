import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_GPX_BYTES, offsetBy } from '@evenway/core';
import { CITY_HALL, positions } from '../support/cityData.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const owner = await server.signUp();
const otherUser = await server.signUp();

// The second edge is long enough to be an unchecked gap.
const path = {
  type: 'LineString',
  coordinates: positions([
    [0, 0],
    [80, 0],
    [900, 0],
  ]),
};

const readLines = async file =>
  (await owner.call('readGpx', {}, { file })).lines;
const readLengths = async file =>
  (await readLines(file)).map(line => Math.round(line.lengthM));

async function createTrail(fields) {
  const { trail } = await owner.call('createTrail', {
    id: randomUUID(),
    name: 'Mill Walk',
    ...fields,
  });
  return trail;
}

/** Uploads two 150 m segments, 250 m apart, started at 01:00 on 2 March in Seoul. */
async function uploadPausedWalk() {
  const id = randomUUID();
  const startedAt = '2026-03-01T16:00:00.000Z';
  const buildSegment = startM =>
    Array.from({ length: 31 }, (_, index) => ({
      ...offsetBy(CITY_HALL, startM + index * 5, 0),
      accuracyM: 5,
      timeMs: Date.parse(startedAt) + (startM + index * 5) * 1000,
    }));
  await owner.call('uploadWalk', {
    id,
    kind: 'record',
    status: 'finished',
    startedAt,
    endedAt: '2026-03-01T16:10:00.000Z',
    segments: [buildSegment(0), buildSegment(400)],
  });
  return id;
}

test('export then import gives the same line and name', async () => {
  for (const name of [`Tom's "<b>" & co`, '안산 자락길']) {
    const trail = await createTrail({ name, path });
    const lines = await readLines(
      await owner.call('trailGpx', { trailId: trail.id }),
    );
    assert.deepEqual(
      lines.map(line => [line.name, line.path]),
      [[name, trail.path]],
    );
  }
});

test('the file is named after the trail, without unsafe characters', async () => {
  for (const [name, expectedFileName] of [
    [`Tom's "<b>" & co`, `Tom's b & co.gpx`],
    ['안산 자락길', '안산 자락길.gpx'],
    ['../a\r\nX: y\x07z', 'a X y z.gpx'],
  ]) {
    const trail = await createTrail({ name, path });
    const { headers } = await owner.send('trailGpx', { trailId: trail.id });
    const disposition = decodeURIComponent(headers.get('content-disposition'));
    assert.ok(disposition.includes(expectedFileName), disposition);
  }
});

test("an exported walk is named by its date in the city's time zone", async () => {
  const walkId = await uploadPausedWalk();
  const [line] = await readLines(await owner.call('walkGpx', { walkId }));
  assert.equal(line.name, 'Evenway 2026-03-02');
});

test('a pause starts a new segment, in a walk and in its trail', async () => {
  const walkId = await uploadPausedWalk();
  const { id: trailId } = await createTrail({ walkId });
  for (const file of [
    await owner.call('walkGpx', { walkId }),
    await owner.call('trailGpx', { trailId }),
  ]) {
    assert.deepEqual(await readLengths(file), [150, 150]);
  }
});

test('an exported trail omits its trimmed ends', async () => {
  const { id: trailId } = await createTrail({
    walkId: await uploadPausedWalk(),
    visibility: 'public',
    trim: { startM: 50, endM: 20 },
  });
  const file = await otherUser.call('trailGpx', { trailId });
  assert.deepEqual(await readLengths(file), [100, 130]);
});

test("another user's walk or private trail cannot be exported", async () => {
  const walkId = await uploadPausedWalk();
  const { id: trailId } = await createTrail({ walkId });
  assert.equal((await otherUser.refusal('walkGpx', { walkId })).status, 404);
  assert.equal((await otherUser.refusal('trailGpx', { trailId })).status, 404);
});

test('a deleted trail cannot be exported', async () => {
  const { id: trailId } = await createTrail({ path });
  await owner.call('deleteTrail', { trailId });
  assert.equal((await owner.refusal('trailGpx', { trailId })).status, 404);
});

test('a file without lines gives an empty list', async () => {
  assert.deepEqual(await readLines('<gpx><wpt lat="1" lon="1"/></gpx>'), []);
});

test("another format is refused in the caller's language", async () => {
  const refusal = await owner.refusal(
    'readGpx',
    {},
    { file: 'a,b', language: 'ko' },
  );
  assert.equal(refusal.status, 400);
  assert.match(refusal.message, /GPX 파일이 아니에요/);
});

test('an oversized file is refused with the limit', async () => {
  const file = Buffer.alloc(MAX_GPX_BYTES + 1);
  const refusal = await owner.refusal('readGpx', {}, { file });
  assert.equal(refusal.status, 413);
  assert.match(refusal.message, /10 MB/);
});
