import type { CallReply, LatLng, Notice } from '@evenway/core';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import type { ApiUser } from '../../../dev/apiUser.ts';
import type { Cue } from '../../../dev/browser/simulator/output.ts';
import type { Switches } from '../../../dev/browser/simulator/switches.ts';
import type { WalkerSettings } from '../../../dev/browser/simulator/walking.ts';
import { PROJECT_DIR } from '../../../dev/environment.ts';
import type { PageOptions } from './chromium.ts';
import { createMapControls, IDLE_POLLING } from './mapControls.ts';
import { createWalkerControls } from './walkerControls.ts';

export interface PhoneOptions extends Partial<Switches> {
  /** Starts signed in as this user. */
  user?: ApiUser;
  /** Defaults to the city hall. */
  position?: LatLng;
  walker?: Partial<WalkerSettings>;
  colorScheme?: 'light' | 'dark';
  /** Defaults to 'reduce', because animation frames are rendered on the CPU. */
  reducedMotion?: 'reduce' | 'no-preference';
  locale?: string;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  /** Adds safe-area insets for a status bar and a home indicator. */
  notched?: boolean;
}

export type Phone = ReturnType<typeof createPhone>;

const DEFAULT_WALKER_SETTINGS = {
  speedUp: 100,
  noise: 'street',
  setsOffByItself: false,
};

export function buildPageOptions(
  options: Omit<PhoneOptions, 'user' | 'notched'>,
  signIn?: CallReply<'signIn'>,
): PageOptions {
  const {
    position,
    walker,
    colorScheme = 'light',
    reducedMotion = 'reduce',
    locale = 'en-GB',
    viewport = { width: 390, height: 844 },
    deviceScaleFactor,
    ...switches
  } = options;
  const simulatorState = {
    mapRasterizer: { enabled: false },
    signIn,
    switches,
    walker: position && { at: position },
    walkerSettings: { ...DEFAULT_WALKER_SETTINGS, ...walker },
  };
  const initialStorage = Object.fromEntries(
    Object.entries(simulatorState)
      .filter(([, value]) => value)
      .map(([name, value]) => [`simulator.${name}`, JSON.stringify(value)]),
  );
  return {
    colorScheme,
    reducedMotion,
    locale,
    viewport,
    deviceScaleFactor,
    initialStorage,
  };
}

/** Waits for the visible map, if any, writes test-results/`name`.png and returns its path. */
export async function saveScreenshot(page: Page, name: string) {
  const path = join(PROJECT_DIR, 'test-results', `${name}.png`);
  const setRasterizer = (enabled: boolean) =>
    page.evaluate(state => window.simulator?.mapRasterizer.set(state), {
      enabled,
    });
  await setRasterizer(true);
  await page.waitForFunction(
    () => window.simulator?.mapOnScreen()?.isIdle() ?? true,
    null,
    IDLE_POLLING,
  );
  await page.screenshot({ path });
  await setRasterizer(false);
  return path;
}

export function createPhone(page: Page) {
  const getOutput = () => page.evaluate(() => window.simulator.output.get());
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });

  return {
    page,
    walker: createWalkerControls(page),
    map: createMapControls(page),

    /** A string `name` must equal the whole accessible name. */
    getButton,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    /** Ignores text in the hidden screens lower in the navigation stack. */
    getText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),

    setSwitches: (switches: Partial<Switches>) =>
      page.evaluate(
        changes => window.simulator.switches.set(changes),
        switches,
      ),

    /** Restarts the app with its storage intact, optionally through the deep link `link`. */
    async relaunchApp(link?: string) {
      if (link) {
        await page.evaluate(
          url => window.simulator.links.openAtNextLaunch(url),
          link,
        );
      }
      // Storage runs in real time, so it lags behind the accelerated walker.
      await page.waitForFunction(
        () => window.simulator.storageActivity.isIdle(),
        null,
        IDLE_POLLING,
      );
      await page.reload();
      await page.waitForFunction(() => 'simulator' in window);
    },

    openLink: (link: string) =>
      page.evaluate(url => window.simulator.links.open(url), link),

    emitNotice: (notice?: Notice) =>
      page.evaluate(value => window.simulator.pushGateway.emit(value), notice),

    /** Returns the texts of all cues of `kind`, oldest first, across relaunches. */
    async getCues(kind: Cue['kind']) {
      const { cues } = await getOutput();
      return cues.filter(cue => cue.kind === kind).map(cue => cue.text);
    },

    isKeptAwake: async () => (await getOutput()).keptAwake,
    isTrackingInBackground: async () =>
      (await getOutput()).trackingInBackground,

    takeScreenshot: (name: string) => saveScreenshot(page, name),
  };
}
