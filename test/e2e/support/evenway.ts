import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, type TestContext } from 'node:test';
import { getMiddayTimeZone } from '../../support/middayTimeZone.ts';
import { launchEvenway, type EvenwayOptions } from './launch.ts';
import { saveScreenshot } from './phone.ts';

/**
 * Starts one server and one browser for a test file. Pages that a test opens
 * are closed after it, and an uncaught error in one of them fails the test.
 */
export async function setUpEvenway({ env }: EvenwayOptions = {}) {
  const evenway = await launchEvenway({
    env: { CITY_TIME_ZONE: getMiddayTimeZone(), ...env },
  });
  const initialPageCounts: number[] = [];

  beforeEach(() => {
    initialPageCounts.push(evenway.pages.length);
  });

  afterEach(async context => {
    const test = context as TestContext & { passed: boolean };
    const testPages = evenway.pages.splice(initialPageCounts.pop()!);
    for (const [index, { page }] of testPages.entries()) {
      if (!test.passed && !page.isClosed()) {
        const name = `failed-${test.name.replace(/\W+/g, '-').slice(0, 80)}-${index + 1}`;
        test.diagnostic(await saveScreenshot(page, name).catch(String));
      }
      await page.context().close();
    }
    const errors = [...evenway.pages, ...testPages].flatMap(page =>
      page.errors.splice(0),
    );
    if (test.passed) {
      assert.deepEqual(errors, []);
    }
    errors.forEach(error => test.diagnostic(error));
  });

  after(evenway.close);
  return evenway;
}
