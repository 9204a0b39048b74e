import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  decodeLine,
  fromLineString,
  measureLine,
  nearestOnLine,
} from '@evenway/core';
import { startFieldSeoul } from '../support/fieldCity.ts';
import { auditWalk, summariseAudits } from '../support/guidanceAudit.ts';
import { createCourse, walkRoute } from '../support/guidedWalk.ts';
import { listSeeds } from '../support/simulatedWalks.ts';

const WALKS_PER_DIRECTION = 15;

const { listTrailDetails } = await startFieldSeoul();
const details = await listTrailDetails();

test('guidance matches the truth on every Seoul trail, in both directions', context => {
  assert.ok(details.length > 0);
  const audits = details.flatMap(({ trail }) =>
    listSeeds(2 * WALKS_PER_DIRECTION).map(seed => {
      const audit = auditWalk(fromLineString(trail.path), seed, seed % 2 === 1);
      return {
        ...audit,
        faults: audit.faults.map(fault => `${trail.name}, ${fault}`),
      };
    }),
  );
  const { faults, endErrorM, description } = summariseAudits(audits);
  context.diagnostic(description);
  assert.deepEqual(faults, []);
  assert.ok(endErrorM <= 50, description);
});

/** How far the walker had come on first being about as close to `landmark` as the route gets. */
function findEncounterM(truth, landmark) {
  const outline = measureLine(decodeLine(landmark.outline));
  const distancesM = truth.map(
    ({ point }) => nearestOnLine(outline, point).awayM,
  );
  const closestM = Math.min(...distancesM);
  return truth[distancesM.findIndex(awayM => awayM <= closestM + 1)].alongM;
}

test('every mapped flight of steps and city warning is announced at least 20 m early', context => {
  let encounterCount = 0;
  for (const { trail, landmarks } of details) {
    const points = fromLineString(trail.path);
    const course = createCourse(points, { landmarks });
    const hazards = landmarks.filter(
      ({ kind }) => kind !== 'toilet' && kind !== 'bench',
    );
    for (const seed of listSeeds(2)) {
      const route = seed % 2 ? points.toReversed() : points;
      const walk = walkRoute(course, route, { seed, noise: 'street' });
      for (const landmark of hazards) {
        const alert = walk
          .getAlerts('hazard')
          .find(({ hazard }) => hazard.landmark === landmark);
        const alertM = alert && walk.getWalkedM(alert);
        const deadlineM = Math.max(
          0,
          findEncounterM(walk.truth, landmark) - 20,
        );
        assert.ok(
          alertM <= deadlineM,
          `${trail.name}, seed ${seed}, ${landmark.kind}: expected an alert by ${deadlineM} m, got ${alertM}`,
        );
        encounterCount++;
      }
    }
  }
  context.diagnostic(`${encounterCount} encounters`);
  assert.ok(encounterCount > 0);
});
