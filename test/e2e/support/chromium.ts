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

const DISABLED_FEATURES = [
  // Each starts a renderer process for every browser context, even when headless.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

export interface PageOptions extends BrowserContextOptions {
  /** The entries of localStorage at the first load. */
  initialStorage?: Record<string, string>;
}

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
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** Runs in the page. Playwright's `storageState` would open a second page to do this. */
function initializeStorage(entries: Record<string, string>) {
  if (location.protocol === 'http:' && localStorage.length === 0) {
    Object.assign(localStorage, entries);
  }
}

/** Creates a blank page with its own storage, for the app at `serverUrl`. */
export async function createPage(
  browser: Browser,
  serverUrl: string,
  { initialStorage = {}, ...options }: PageOptions = {},
) {
  const context = await browser.newContext(options);
  context.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  // tsx wraps named functions in __name(), including those passed to page.evaluate().
  await context.addInitScript('globalThis.__name = target => target');
  await context.addInitScript(initializeStorage, initialStorage);
  const errors = collectPageErrors(context, serverUrl);
  return { page: await context.newPage(), errors };
}
