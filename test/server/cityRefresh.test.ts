import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, offsetBy } from '@evenway/core';
import {
  buildEastwardLine,
  buildWalkInput,
  createPin,
  runConcurrently,
} from '../support/builders.ts';
import {
  CITY_HALL,
  eastward,
  seoulRow,
  trailFeature,
} from '../support/cityData.ts';
import { asArcGis, asSeoul } from '../support/cityService.ts';
import { deferHandler, startCity } from '../support/testCity.ts';

const firstRow = seoulRow('1', eastward(0, 200));
const secondRow = seoulRow('2', eastward(0, 200, 200));
const respondUnavailable = () => ({ status: 503, json: {} });
const getNames = ({ trails }) => trails.map(trail => trail.name);

async function startImportedCity(t, rows) {
  const city = await startCity(t, asSeoul(rows));
  const initialReply = await city.waitForNearby();
  const refreshWith = newRows => {
    city.service.answer = asSeoul(newRows);
    return city.refreshAfter(DAY_MS);
  };
  return { ...city, initialReply, refreshWith };
}

function startGeojsonPeer({ server, service }, env = {}) {
  return server.startPeer({
    env: {
      OPEN_DATA_PROVIDER: 'geojson',
      OPEN_DATA_URL: `${service.origin}/FeatureServer/0`,
      OPEN_DATA_NAME_FIELD: 'Title',
      ...env,
    },
  });
}

test('city trails are downloaded on the first request', async t => {
  const city = await startCity(t, asSeoul([firstRow]));
  assert.equal(city.service.requests.length, 0);
  const { trails, cityTrails } = await city.waitForNearby();
  assert.equal(cityTrails, 'ready');
  assert.deepEqual(
    trails.map(({ name, source, lengthM }) => [name, source, lengthM]),
    [['Walk 1', 'public', 200]],
  );
});

test('a download is cached for 24 hours', async t => {
  const city = await startImportedCity(t, [firstRow]);
  city.advanceClock(DAY_MS - 1);
  await city.getNearby();
  await city.refreshAfter(1);
  assert.equal(city.service.requests.length, 2);
});

test('stale trails are served while the refresh runs', async t => {
  const city = await startImportedCity(t, [firstRow]);
  const deferred = deferHandler(asSeoul([secondRow]));
  city.service.answer = deferred.handler;
  const refresh = city.refreshAfter(DAY_MS);
  await deferred.requested;
  assert.deepEqual(await city.getNearby(), city.initialReply);
  deferred.release();
  await refresh;
  assert.deepEqual(getNames(await city.getNearby()), ['Walk 2']);
});

test('two processes report a slow first import as loading, and download it once', async t => {
  const deferred = deferHandler(asSeoul([firstRow]));
  const city = await startCity(t, deferred.handler);
  const servers = [city.server, await city.server.startPeer()];
  for (const reply of await Promise.all(servers.map(city.getNearby))) {
    assert.deepEqual(reply, { trails: [], cityTrails: 'loading' });
  }
  deferred.release();
  const replies = await Promise.all(servers.map(city.waitForNearby));
  assert.deepEqual(replies.map(getNames), [['Walk 1'], ['Walk 1']]);
  assert.equal(city.service.requests.length, 1);
});

test('a process that shuts down during a download releases the refresh lock', async t => {
  const city = await startImportedCity(t, [firstRow]);
  const peer = await city.server.startPeer();
  const deferred = deferHandler(respondUnavailable);
  city.service.answer = deferred.handler;
  city.advanceClock(DAY_MS);
  await city.getNearby(peer);
  await deferred.requested;
  await peer.close();
  city.service.answer = asSeoul([secondRow]);
  await city.refreshAfter(0);
  assert.deepEqual(getNames(await city.getNearby()), ['Walk 2']);
});

test('a refresh writes only the trails that changed', async t => {
  const city = await startImportedCity(t, [firstRow, secondRow]);
  const renamedRow = { ...firstRow, COT_CONTS_NAME: 'Renamed' };
  const entry = await city.refreshWith([renamedRow, secondRow]);
  assert.deepEqual([entry.changedCount, entry.deletedCount], [1, 0]);
  assert.deepEqual(getNames(await city.getNearby()), ['Renamed', 'Walk 2']);
});

test('a trail regraded as fair loses its step-free tag and rank', async t => {
  const city = await startImportedCity(t, [firstRow, secondRow]);
  await city.refreshWith([{ ...firstRow, COT_THEME_SUB_ID: '2' }, secondRow]);
  const { trails } = await city.getNearby();
  assert.deepEqual(
    trails.map(({ name, tags }) => [name, tags.includes('stepFree')]),
    [
      ['Walk 2', true],
      ['Walk 1', false],
    ],
  );
});

test('a trail regraded as poor is removed', async t => {
  const city = await startImportedCity(t, [firstRow, secondRow]);
  const trailId = city.initialReply.trails[0].id;
  await city.refreshWith([{ ...firstRow, COT_THEME_SUB_ID: '3' }, secondRow]);
  assert.deepEqual(getNames(await city.getNearby()), ['Walk 2']);
  assert.equal((await city.user.refusal('trail', { trailId })).status, 404);
});

test('a trail that is removed and restored keeps its reviews and pins', async t => {
  const { user, initialReply, refreshWith } = await startImportedCity(t, [
    firstRow,
  ]);
  const trailId = initialReply.trails[0].id;
  await user.call('reviewTrail', { trailId, rating: 4, body: 'Smooth' });
  await createPin(user, offsetBy(CITY_HALL, 50, 0));
  await refreshWith([secondRow]);
  await refreshWith([seoulRow('1', eastward(0, 300))]);
  const { trail, pins, reviews } = await user.call('trail', { trailId });
  assert.deepEqual(
    [trail.lengthM, trail.ratingAvg, pins.length, reviews.length],
    [300, 4, 1, 1],
  );
});

test('a refresh adds and removes warnings on unchanged trails', async t => {
  const obstacleRow = seoulRow('9', [[100, 2]], { COT_THEME_SUB_ID: '4' });
  const city = await startImportedCity(t, [firstRow, obstacleRow]);
  const verdicts = [city.initialReply.trails[0].verdict];
  for (const rows of [[firstRow], [firstRow, obstacleRow]]) {
    await city.refreshWith(rows);
    verdicts.push((await city.getNearby()).trails[0].verdict);
  }
  assert.deepEqual(verdicts, ['caution', 'suits', 'caution']);
});

/** Imports `firstRow`, has three wheelchair users complete it, then refreshes once for each of `downloads`. */
async function getCompletionCountAfter(t, ...downloads) {
  const city = await startImportedCity(t, [firstRow]);
  const trailId = city.initialReply.trails[0].id;
  await runConcurrently(3, async () => {
    const user = await city.server.signUp({ mobilityProfile: 'wheelchair' });
    const line = buildEastwardLine(CITY_HALL, 200);
    await user.call('uploadWalk', buildWalkInput(line, { trailId }));
  });
  for (const rows of downloads) {
    await city.refreshWith(rows);
  }
  const { reasons } = (await city.user.call('trail', { trailId })).trail.fit;
  return reasons.find(({ kind }) => kind === 'completed')?.count ?? 0;
}

test('a refresh that renames a trail keeps its completions', async t => {
  const renamedRow = { ...firstRow, COT_CONTS_NAME: 'Mill walk' };
  assert.equal(await getCompletionCountAfter(t, [renamedRow]), 3);
});

test('a refresh that extends a trail resets its completions', async t => {
  const extension = seoulRow('3', eastward(200, 400));
  assert.equal(await getCompletionCountAfter(t, [firstRow, extension]), 0);
});

test('a trail that is restored with another line has no completions', async t => {
  const movedRow = seoulRow('1', eastward(0, 200, 90));
  assert.equal(await getCompletionCountAfter(t, [secondRow], [movedRow]), 0);
});

const FAILING_HANDLERS = {
  'HTTP 503': respondUnavailable,
  'no rows': asSeoul([]),
  'no readable geometry': asSeoul([
    { ...firstRow, COT_COORD_DATA: 'LINESTRING (1 2, 3 4)' },
  ]),
  'half of the pages': url => ({
    json: {
      header: { resultCode: '200', TOTAL_COUNT: 2, PAGE_COUNT: 2 },
      body: url.searchParams.get('page_no') === '1' ? [firstRow] : [],
    },
  }),
  'an error that quotes the URL': url => ({
    status: 400,
    json: { header: { resultMessage: `Refused ${url}` } },
  }),
  'a connection reset': (_, response) => void response.destroy(),
};

test('a failed download', async t => {
  const city = await startImportedCity(t, [firstRow, secondRow]);
  for (const [failure, handler] of Object.entries(FAILING_HANDLERS)) {
    await t.test(`deletes nothing after ${failure}`, async () => {
      city.service.answer = handler;
      const { msg, reason } = await city.refreshAfter(DAY_MS);
      assert.equal(msg, 'City trails refresh failed');
      assert.ok(reason);
      assert.deepEqual(await city.getNearby(), city.initialReply);
    });
  }
  await t.test('writes the key to no log or table', async () => {
    const rows = await city.server.sql(
      'SELECT * FROM city_refresh, city_trail, trail',
    );
    assert.doesNotMatch(JSON.stringify([rows, city.server.logs]), /7f3a9c/);
  });
});

test('after a failure, no process retries before the backoff ends', async t => {
  const city = await startCity(t, respondUnavailable);
  const expected = { trails: [], cityTrails: 'unavailable' };
  assert.deepEqual(await city.waitForNearby(), expected);
  city.service.answer = asSeoul([firstRow]);
  city.advanceClock(29_000);
  assert.deepEqual(await city.getNearby(), expected);
  assert.deepEqual(
    await city.getNearby(await city.server.startPeer()),
    expected,
  );
  assert.equal(city.service.requests.length, 1);
  await city.refreshAfter(1000);
  assert.deepEqual(getNames(await city.getNearby()), ['Walk 1']);
});

test('without a key nothing is downloaded, and the log names the setting', async t => {
  const city = await startCity(t, asSeoul([firstRow]), { OPEN_DATA_KEY: '' });
  assert.deepEqual(await city.getNearby(), {
    trails: [],
    cityTrails: 'unavailable',
  });
  assert.equal(city.service.requests.length, 0);
  assert.match(city.server.logs.join(), /OPEN_DATA_KEY/);
});

test('changed provider settings invalidate the cache', async t => {
  const city = await startImportedCity(t, [firstRow]);
  city.service.answer = asArcGis([trailFeature(7, eastward(0, 160))], 1);
  const reply = await city.waitForNearby(await startGeojsonPeer(city));
  assert.deepEqual(getNames(reply), ['Mill Trail']);
});

test('changed provider settings that fail are reported as unavailable', async t => {
  const city = await startImportedCity(t, [firstRow]);
  city.service.answer = respondUnavailable;
  const reply = await city.waitForNearby(await startGeojsonPeer(city));
  assert.deepEqual(reply, { ...city.initialReply, cityTrails: 'unavailable' });
});

test('the trail credit is Seoul only for its provider, or else OPEN_DATA_CREDIT', async t => {
  const city = await startCity(t, asSeoul([]));
  const getCredit = async server =>
    (await server.anonymous.call('city')).trailCredit;
  const env = { OPEN_DATA_CREDIT: 'City of Testbury' };
  assert.match(await getCredit(city.server), /Seoul Metropolitan Government/);
  assert.equal(await getCredit(await startGeojsonPeer(city)), '');
  assert.equal(
    await getCredit(await startGeojsonPeer(city, env)),
    env.OPEN_DATA_CREDIT,
  );
});
