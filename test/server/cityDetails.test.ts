import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@evenway/core';
import { eastward, seoulRow } from '../support/cityData.ts';
import { asSeoul } from '../support/cityService.ts';
import { pollUntil } from '../support/pollUntil.ts';
import { deferHandler, startCity } from '../support/testCity.ts';

// These two rows join into one trail.
const ROWS = [
  seoulRow('1', eastward(0, 100), {
    COT_VALUE_02: '1.8m이상|',
    COT_VALUE_05: '블록|',
  }),
  seoulRow('2', eastward(100, 200), {
    COT_VALUE_02: '1.2m이상|',
    COT_VALUE_05: '데크|',
  }),
];
const EXPECTED_DETAILS = { width: '≥ 1.2 m', surface: '블록, 데크' };
const UNKNOWN_DETAILS = { width: null, surface: null };

async function startCityWithTrail(t) {
  const city = await startCity(t, asSeoul(ROWS));
  const trailId = (await city.waitForNearby()).trails[0].id;
  const getDetails = async () => {
    const { trail } = await city.user.call('trail', { trailId });
    return { width: trail.width, surface: trail.surface };
  };
  return {
    ...city,
    trailId,
    getDetails,
    waitForDetails: () => pollUntil(getDetails, ({ width }) => width !== null),
    countDetailRequests: () =>
      city.service.requests.filter(url => url.pathname.endsWith('/detail'))
        .length,
  };
}

test('details are requested once per row, when the trail is first opened', async t => {
  const city = await startCityWithTrail(t);
  assert.equal(city.countDetailRequests(), 0);
  await Promise.all([city.waitForDetails(), city.waitForDetails()]);
  await city.refreshAfter(DAY_MS);
  assert.deepEqual(await city.getDetails(), EXPECTED_DETAILS);
  assert.equal(city.countDetailRequests(), ROWS.length);
});

test('failed details read as unknown until a retry after five minutes', async t => {
  const city = await startCityWithTrail(t);
  city.service.answer = () => ({ status: 500, json: {} });
  await pollUntil(city.getDetails, () =>
    city.server.logs.join().includes('details request failed'),
  );
  city.service.answer = asSeoul(ROWS);
  assert.deepEqual(await city.getDetails(), UNKNOWN_DETAILS);
  city.advanceClock(5 * 60_000);
  assert.deepEqual(await city.waitForDetails(), EXPECTED_DETAILS);
});

test('a hanging detail request', async t => {
  const city = await startCityWithTrail(t);
  const deferred = deferHandler(asSeoul(ROWS));
  city.service.answer = deferred.handler;

  await t.test('does not prevent the trail from opening', async () => {
    assert.deepEqual(await city.getDetails(), UNKNOWN_DETAILS);
  });

  await t.test('is not awaited a second time', async () => {
    const completion = city.server.context.cityTrails.completeDetails(
      city.trailId,
    );
    assert.notEqual(
      await Promise.race([completion, setImmediate('pending')]),
      'pending',
    );
  });

  await t.test('is stored when it completes', async () => {
    deferred.release();
    assert.deepEqual(await city.waitForDetails(), EXPECTED_DETAILS);
  });
});
