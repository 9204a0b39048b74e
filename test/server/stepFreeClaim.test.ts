import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { offsetBy, type LatLng } from '@evenway/core';
import {
  allocatePosition,
  buildEastwardLine,
  createPin,
  getIds,
  insertCityTrail,
  insertMappedSteps,
} from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const user = await server.signUp({ mobilityProfile: 'wheelchair' });

const HAZARD_BUILDERS = {
  'a step pin': (line: LatLng[]) => createPin(user, line[5]),
  'a step pin 20 m away': (line: LatLng[]) =>
    createPin(user, offsetBy(line[5], 0, 20)),
  'mapped steps': (line: LatLng[]) =>
    insertMappedSteps(server, line.slice(10, 13)),
  'a construction pin': (line: LatLng[]) =>
    createPin(user, line[5], { category: 'construction' }),
};

/** Creates a city trail that is tagged `stepFree` and has `hazard` on its line. */
async function createTrailWith(hazard: keyof typeof HAZARD_BUILDERS) {
  const line = buildEastwardLine(allocatePosition());
  const trailId = await insertCityTrail(server, line);
  await HAZARD_BUILDERS[hazard](line);
  return { trailId, position: line[0] };
}

const fetchSharePage = async (trailId: string) =>
  (await fetch(`${server.url}/share/${trailId}`)).text();

for (const [hazard, isStepFree] of [
  ['a step pin', false],
  ['a step pin 20 m away', false],
  ['mapped steps', false],
  ['a construction pin', true],
] as const) {
  const verb = isStepFree ? 'keeps' : 'omits';

  test(`the stepFree filter ${verb} a trail with ${hazard}`, async () => {
    const { trailId, position } = await createTrailWith(hazard);
    const { trails } = await user.call('nearbyTrails', {
      ...position,
      tags: ['stepFree'],
    });
    assert.deepEqual(getIds(trails), isStepFree ? [trailId] : []);
  });

  test(`the share page ${verb} the stepFree tag of a trail with ${hazard}`, async () => {
    const { trailId } = await createTrailWith(hazard);
    const html = await fetchSharePage(trailId);
    assert.equal(html.includes('Step-free, says the city'), isStepFree);
  });
}

test('the share page warns of mapped steps', async () => {
  const { trailId } = await createTrailWith('mapped steps');
  assert.match(await fetchSharePage(trailId), /The map shows steps/);
});
