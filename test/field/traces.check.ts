import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertNear } from '../support/assertNear.ts';
import { resolveFieldPath } from '../support/fieldCity.ts';
import { createCourse, replayFixes } from '../support/guidedWalk.ts';
import { startTestServer } from '../support/testServer.ts';
import { readTraces } from '../support/traces.ts';
import { measureOnServer } from '../support/walkUpload.ts';

const traces = readTraces(resolveFieldPath());
const walkingTraces = traces.filter(({ name }) => /suburb|campus/.test(name));
const standingTraces = traces.filter(({ referenceM }) => referenceM === 0);

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

async function measureTrace(context, traceName) {
  const { fixes, referenceM } = traces.find(({ name }) => name === traceName);
  const distanceM = await measureOnServer(user, fixes);
  context.diagnostic(`measured ${distanceM} m, reference ${referenceM} m`);
  return distanceM;
}

test('the data holds four suburb or campus walks and three standing traces', () => {
  assert.deepEqual([walkingTraces.length, standingTraces.length], [4, 3]);
});

for (const { name, fixes, referenceM, mappedLine } of walkingTraces) {
  test(`${name} measures within 10% of its mapped line`, async context => {
    assertNear(await measureTrace(context, name), referenceM, referenceM * 0.1);
  });

  const { views, getAlerts } = replayFixes(createCourse(mappedLine()), fixes);

  test(`${name} raises no off-route alert`, () => {
    assert.deepEqual(getAlerts('offRoute'), []);
  });

  test(`${name} is guided in one direction to one arrival`, () => {
    assert.ok(views.every(({ reversed }) => !reversed));
    assert.equal(getAlerts('arrived').length, 1);
  });
}

for (const { name } of standingTraces) {
  test(`${name} measures at most 25 m`, async context => {
    assert.ok((await measureTrace(context, name)) <= 25);
  });
}

test('the subway exit, whose first fix is 18 km away, measures under 250 m', async context => {
  assert.ok((await measureTrace(context, 'android-subway-exit')) < 250);
});

test('a trace without one accurate fix measures 0 m', async context => {
  assert.equal(await measureTrace(context, 'iphone-coarse'), 0);
});

for (const { name, referenceM } of traces.filter(trace =>
  trace.name.includes('canyon'),
)) {
  test(`${name}, among towers, measures within 50% of its mapped line`, async context => {
    assertNear(await measureTrace(context, name), referenceM, referenceM * 0.5);
  });
}
