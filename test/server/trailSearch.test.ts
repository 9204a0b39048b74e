import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  boundsOf,
  measureLine,
  nearestOnLine,
  offsetBy,
  toBbox,
  TRAIL_TAGS,
  VISIBILITIES,
  type Bounds,
  type LatLng,
  type Trail,
  type TrailFilter,
  type TrailSummary,
} from '@evenway/core';
import { seededRandom } from '../../dev/walker/index.ts';
import {
  buildBbox,
  buildEastwardLine,
  createPin,
  getIds,
  importTrail,
  insertCityTrail,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { hasKnownSteps } from '../support/hasKnownSteps.ts';
import { makeFriends } from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const TRAIL_COUNT = 200;
const QUERY_COUNT = 200;
const FILTERS: TrailFilter[] = [
  {},
  {},
  { verdict: 'suits' },
  { tags: ['bench'] },
  { tags: ['stepFree', 'paved'] },
  { maxLengthM: 900 },
  { verdict: 'suits', tags: ['toilet'], maxLengthM: 1000 },
];

const getRandom = seededRandom(7);

function pickItem<Item>(items: readonly Item[]) {
  return items[Math.floor(getRandom() * items.length)];
}

function pickPosition(maxOffsetM: number, centre = CITY_HALL) {
  const pickOffset = () => (getRandom() * 2 - 1) * maxOffsetM;
  return offsetBy(centre, pickOffset(), pickOffset());
}

function generateLine() {
  const points = [pickPosition(3000)];
  const pointCount = 4 + getRandom() * 16;
  let heading = getRandom() * 2 * Math.PI;
  while (points.length < pointCount) {
    points.push(
      offsetBy(points.at(-1)!, 70 * Math.cos(heading), 70 * Math.sin(heading)),
    );
    heading += getRandom() - 0.5;
  }
  return points;
}

const server = await startTestServer();
after(server.close);
const wheelchairUser = await server.signUp({ mobilityProfile: 'wheelchair' });
const generalUser = await server.signUp();
const friend = await server.signUp();
await makeFriends(wheelchairUser, friend);
await friend.call('block', { userId: generalUser.id });

async function createRandomTrail(points: LatLng[], isCityTrail: boolean) {
  const tags = TRAIL_TAGS.filter(() => getRandom() < 0.25);
  if (isCityTrail) {
    return insertCityTrail(server, points, {
      tags,
      grade: pickItem(['good', 'fair', 'fair', null, null, null] as const),
      slope: pickItem(['flat', 'gentle', 'steep'] as const),
    });
  }
  const owner = pickItem([wheelchairUser, generalUser, friend]);
  const visibility = pickItem(VISIBILITIES);
  return (await importTrail(owner, points, { tags, visibility })).id;
}

const pointsByTrailId: Record<string, LatLng[]> = {};
for (let index = 0; index < TRAIL_COUNT; index++) {
  const points = generateLine();
  pointsByTrailId[await createRandomTrail(points, index % 2 === 1)] = points;
  if (index % 7 === 0) {
    await createPin(friend, pickPosition(20, pickItem(points)));
  }
}

/** Opens each trail by id, so that the result does not depend on the search queries. */
async function loadViewer(user: TestUser) {
  const visibleTrails: Trail[] = [];
  for (const trailId of Object.keys(pointsByTrailId)) {
    const { trail } = await (await user.send('trail', { trailId })).json();
    if (trail) {
      visibleTrails.push(trail);
    }
  }
  return { user, visibleTrails };
}

const viewers = await Promise.all(
  [wheelchairUser, generalUser].map(loadViewer),
);

function matchesFilter(
  trail: Trail,
  { verdict, tags = [], maxLengthM = Infinity }: TrailFilter,
) {
  return (
    (!verdict || trail.verdict === verdict) &&
    tags.every(tag => trail.tags.includes(tag)) &&
    !(tags.includes('stepFree') && hasKnownSteps(trail)) &&
    trail.lengthM <= maxLengthM
  );
}

/** Liang-Barsky clipping of each segment against `bounds`. */
function intersectsBounds(points: LatLng[], bounds: Bounds) {
  return points.slice(1).some((end, index) => {
    const start = points[index];
    const getInterval = (axis: keyof LatLng, edges: number[]) =>
      edges
        .map(edge => (edge - start[axis]) / (end[axis] - start[axis]))
        .sort((a, b) => a - b);
    const [lngEntry, lngExit] = getInterval('lng', [bounds.west, bounds.east]);
    const [latEntry, latExit] = getInterval('lat', [
      bounds.south,
      bounds.north,
    ]);
    return Math.max(0, lngEntry, latEntry) <= Math.min(1, lngExit, latExit);
  });
}

function computeSortKey(trail: TrailSummary, user: TestUser, position: LatLng) {
  const line = measureLine(pointsByTrailId[trail.id]);
  return {
    group: user === wheelchairUser && trail.tags.includes('stepFree') ? 0 : 1,
    distanceM: nearestOnLine(line, position).awayM,
  };
}

test('nearby equals a brute-force search', async () => {
  const resultCounts = new Set<number>();
  for (let query = 0; query < QUERY_COUNT; query++) {
    const { user, visibleTrails } = pickItem(viewers);
    const position = pickPosition(6000);
    const filter = pickItem(FILTERS);
    const candidates = visibleTrails.filter(trail =>
      matchesFilter(trail, filter),
    );
    const expected = candidates
      .map(trail => computeSortKey(trail, user, position))
      .filter(({ distanceM }) => distanceM <= 3000)
      .sort((a, b) => a.group - b.group || a.distanceM - b.distanceM)
      .slice(0, 10);

    const { trails } = await user.call('nearbyTrails', {
      ...position,
      ...filter,
    });
    assert.equal(new Set(getIds(trails)).size, expected.length);
    trails.forEach((trail, index) => {
      const { group, distanceM } = computeSortKey(trail, user, position);
      assert.ok(getIds(candidates).includes(trail.id));
      assert.equal(group, expected[index].group);
      // Trails whose distances differ by under 1 m may be in either order.
      assert.ok(Math.abs(distanceM - expected[index].distanceM) < 1);
      assert.ok(Math.abs(distanceM - trail.distanceM!) < 1.5);
    });
    resultCounts.add(trails.length);
  }
  assert.ok(
    resultCounts.has(0) && resultCounts.has(10) && resultCounts.size > 5,
  );
});

test('view search equals a brute-force search', async () => {
  let truncatedCount = 0;
  for (let query = 0; query < QUERY_COUNT; query++) {
    const { user, visibleTrails } = pickItem(viewers);
    const centre = pickPosition(3000);
    const filter = pickItem(FILTERS);
    const halfWidthM = pickItem([60, 300, 1500, 6000]);
    const bounds = boundsOf([
      offsetBy(centre, -halfWidthM, -halfWidthM * 1.5),
      offsetBy(centre, halfWidthM, halfWidthM * 1.5),
    ]);
    const expectedIds = getIds(
      visibleTrails.filter(
        trail =>
          matchesFilter(trail, filter) &&
          intersectsBounds(pointsByTrailId[trail.id], bounds),
      ),
    );

    const { trails, truncated } = await user.call('trailsInView', {
      bbox: toBbox(bounds),
      ...filter,
    });
    assert.equal(truncated, expectedIds.length > 100);
    assert.equal(
      new Set(getIds(trails)).size,
      Math.min(100, expectedIds.length),
    );
    assert.ok(trails.every(({ id }) => expectedIds.includes(id)));
    truncatedCount += Number(truncated);
  }
  assert.ok(truncatedCount > 0);
});

test('the suits filter finds a match beyond many nearer mismatches', async () => {
  const position = offsetBy(CITY_HALL, 0, 50_000);
  for (let index = 0; index < 45; index++) {
    const line = buildEastwardLine(offsetBy(position, 0, index * 10));
    await insertCityTrail(server, line, { grade: 'fair' });
  }
  const expectedId = await insertCityTrail(
    server,
    buildEastwardLine(offsetBy(position, 0, 2900)),
  );
  const { trails } = await generalUser.call('nearbyTrails', {
    ...position,
    verdict: 'suits',
  });
  assert.deepEqual(getIds(trails), [expectedId]);
});

test('distances are accurate at any latitude', async () => {
  for (const position of [
    { lat: -33.87, lng: 151.21 },
    { lat: 30.27, lng: -97.74 },
    { lat: 69.65, lng: 18.96 },
    { lat: 0, lng: 0 },
  ]) {
    await importTrail(
      generalUser,
      buildEastwardLine(offsetBy(position, 0, 2000)),
    );
    const { trails } = await generalUser.call('nearbyTrails', position);
    assert.equal(trails[0].lengthM, 300);
    assert.ok(Math.abs(trails[0].distanceM! - 2000) <= 1);
  }
});

test('nearby at a pole returns no trails', async () => {
  for (const lat of [90, -90]) {
    const { trails } = await generalUser.call('nearbyTrails', {
      lat,
      lng: 180,
    });
    assert.deepEqual(trails, []);
  }
});

test('a view of the whole world is truncated', async () => {
  const { truncated } = await generalUser.call('trailsInView', {
    bbox: [-180, -90, 180, 90],
  });
  assert.ok(truncated);
});

test('a view of zero height returns the trails that cross it', async () => {
  const [west, , east] = buildBbox(CITY_HALL, 5000);
  const { trails } = await generalUser.call('trailsInView', {
    bbox: [west, CITY_HALL.lat, east, CITY_HALL.lat],
  });
  assert.ok(trails.length > 0);
});
