import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { dropDatabase } from '../../dev/database.ts';
import { PROJECT_DIR } from '../../dev/environment.ts';
import { createPage, launchChromium } from './support/chromium.ts';
import { buildPageOptions } from './support/phone.ts';

// On the first request, Vite bundles the dependencies and transforms every source file.
const PAGE_TIMEOUT_MS = 240_000;

/** Blank values override a developer's .env, so that the sample town is used. */
const SAMPLE_TOWN_ENV = {
  CITY_HALL: '',
  FIELD_DATA_DIR: '',
  OPEN_DATA_KEY: '',
  OPEN_DATA_PROVIDER: '',
  OPEN_DATA_URL: '',
  TILES_PATH: '',
};

/** Runs the script of `npm run dev` against a database that does not exist yet. Returns the printed URL. */
async function spawnDevServer(context: TestContext) {
  const databaseName = `evenway_test_${randomBytes(6).toString('hex')}`;
  const child = spawn(process.execPath, ['--import=tsx', 'dev/start.ts'], {
    cwd: PROJECT_DIR,
    env: {
      ...process.env,
      ...SAMPLE_TOWN_ENV,
      PORT: '0',
      DEV_DATABASE: databaseName,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  context.after(async () => {
    child.kill();
    await exit;
    await dropDatabase(databaseName);
    await rm(join(PROJECT_DIR, '.data', databaseName), {
      recursive: true,
      force: true,
    });
  });
  return new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const url = /Evenway is running at (\S+)/.exec(String(chunk))?.[1];
      if (url) {
        resolve(url);
      }
    });
    child.on('exit', code =>
      reject(new Error(`dev/start.ts exited with code ${code}`)),
    );
  });
}

test('the steps listed on the preview page lead to the end of a guided walk', async context => {
  const browser = await launchChromium();
  context.after(() => browser.close());
  const url = await spawnDevServer(context);
  const { page, errors } = await createPage(
    browser,
    url,
    buildPageOptions({
      viewport: { width: 1280, height: 900 },
      walker: { setsOffByItself: true },
    }),
  );
  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  await page.goto(url);
  const phone = page.frameLocator('iframe');

  await phone.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByRole('button', { name: 'first@example.com' }).click();
  await phone.getByLabel('Six-digit code').waitFor();
  await page.getByRole('button', { name: 'Fill in code' }).click();
  await phone.getByLabel('Nickname').fill('Newcomer');
  await phone.getByRole('radio', { name: 'Wheelchair' }).click();
  await phone.getByRole('button', { name: 'Continue' }).click();
  await phone.getByTestId('trail-card').first().click();
  await phone.getByRole('button', { name: 'Start walk' }).click();

  await page.getByRole('log').getByText('reached the end').first().waitFor();
  assert.deepEqual(errors, []);
});
