import { LANGUAGES } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEvenway } from './support/evenway.ts';
import { findClippedText } from './support/screenAudit.ts';
import { createTourRunner, TOUR_NAMES } from './support/tourRunner.ts';

const evenway = await setUpEvenway();
const runTour = await createTourRunner(evenway);
const SMALL_PHONE = { textScale: 2, viewport: { width: 320, height: 568 } };

test('findClippedText reports text that overflows a clipping box', async () => {
  const page = await evenway.openPage('about:blank');
  await page.setContent(
    '<p style="width: 20px; overflow: hidden">Overflowing</p><p>Fitting</p>',
  );
  assert.deepEqual(await findClippedText(page), ['clipped: Overflowing']);
});

for (const language of LANGUAGES) {
  for (const tourName of TOUR_NAMES) {
    test(`${tourName} screens clip no text at 200% on a 320-wide screen (${language})`, async () => {
      const findings = await runTour(
        tourName,
        { language, ...SMALL_PHONE },
        ({ page }) => findClippedText(page),
      );
      assert.deepEqual(findings, []);
    });
  }
}
