import { THEMES } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { findAxeViolations, findSmallTargets } from './support/screenAudit.ts';
import { createTourRunner, TOUR_NAMES } from './support/tourRunner.ts';

const evenway = await setUpEvenway();
const runTour = await createTourRunner(evenway);

async function auditScreen({ page }: Phone) {
  const findings = await findSmallTargets(page);
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const violations = await findAxeViolations(page);
    findings.push(...violations.map(text => `${colorScheme}: ${text}`));
  }
  return findings;
}

test('findAxeViolations reports body text below 7:1', async () => {
  const page = await evenway.openPage('about:blank');
  await page.setContent('<p style="color: #666">Grey</p>');
  const findings = await findAxeViolations(page);
  assert.ok(findings.includes('color-contrast-enhanced: <p>Grey</p>'));
});

for (const tourName of TOUR_NAMES) {
  test(`${tourName} screens pass the accessibility audit in light and dark`, async () => {
    const findings = await runTour(tourName, { language: 'en' }, auditScreen);
    assert.deepEqual(findings, []);
  });
}

for (const tourName of ['map', 'walk'] as const) {
  test(`${tourName} screens pass the accessibility audit in their large-text layout`, async () => {
    const findings = await runTour(
      tourName,
      { language: 'en', textScale: 2, viewport: { width: 320, height: 568 } },
      auditScreen,
    );
    assert.deepEqual(findings, []);
  });
}
