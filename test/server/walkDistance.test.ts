import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { measureWalk } from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { START_MS } from '../support/lines.ts';
import {
  DISTANCE_CASES,
  getMedian,
  listSeeds,
} from '../support/simulatedWalks.ts';
import { startTestServer } from '../support/testServer.ts';
import { measureOnServer } from '../support/walkUpload.ts';

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

for (const { name, expectedM, toleranceM, simulate } of DISTANCE_CASES) {
  test(`median stored distance with street noise: ${name}`, async () => {
    const distancesM = [];
    for (const seed of listSeeds(100)) {
      distancesM.push(await measureOnServer(user, simulate(seed)));
    }
    assertNear(getMedian(distancesM), expectedM, toleranceM);
  });
}

test('the server stores the distance that the phone measured', async () => {
  for (const { simulate } of DISTANCE_CASES) {
    const fixes = simulate(1);
    assert.equal(
      await measureOnServer(user, fixes),
      measureWalk([fixes], START_MS).distanceM,
    );
  }
});
