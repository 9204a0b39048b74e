import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
} from 'playwright-core';
import { readDeveloperSettings } from '../../../dev/environment.ts';
import { SetupProblem } from '../../../dev/setupProblem.ts';
import { collectPageErrors } from './pageErrors.ts';
import { DEFAULT_TIMEOUT_MS } from './waitUntil.ts';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = readDeveloperSettings();
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(delimiter).map(directory => join(directory, name)),
      );
  const executablePath = candidatePaths.find(path => existsSync(path));
  if (!executablePath) {
    throw new SetupProblem(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  });
}

/** Creates a blank page with its own storage, restricted to the host of `serverUrl`. */
export async function createPage(
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext(options);
  context.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  // tsx wraps named functions in __name(), including those passed to page.evaluate().
  await context.addInitScript('globalThis.__name = target => target');
  const errors = await collectPageErrors(context, serverUrl);
  return { page: await context.newPage(), errors };
}
