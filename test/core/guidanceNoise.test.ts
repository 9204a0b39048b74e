import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../dev/walker/index.ts';
import { auditWalk, summariseAudits } from '../support/guidanceAudit.ts';
import { AWKWARD_LINES } from '../support/lines.ts';
import { listSeeds } from '../support/simulatedWalks.ts';

for (const [shape, createLine] of Object.entries(AWKWARD_LINES)) {
  const walkCount = shape === 'sideBranches' ? 100 : 250;
  // A ramp's runs lie closer together than the GPS error, so the match can slip by two of them.
  const maxEndErrorM = shape === 'zigzag' ? 100 : 50;

  test(`guidance matches the truth on ${walkCount} noisy walks: ${shape}`, context => {
    const { faults, endErrorM, description } = summariseAudits(
      listSeeds(walkCount).map(seed =>
        auditWalk(createLine(seededRandom(seed)), seed, seed % 2 === 1),
      ),
    );
    context.diagnostic(description);
    assert.deepEqual(faults, []);
    assert.ok(endErrorM <= maxEndErrorM, description);
  });
}
