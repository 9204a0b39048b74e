import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../mobile/src/createApp.tsx';
import type { Device } from '../../mobile/src/ports/device.ts';
import { createFakeDevice } from '../fake/fakeDevice.ts';
import {
  createTestApp,
  flushPromises,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 6),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => jest.clearAllTimers());

/** Runs `action`, then advances `seconds` and flushes React's updates. */
export async function runAndFlush(action: () => unknown, seconds = 1) {
  await act(async () => void action());
  for (let step = 0; step < 2; step++) {
    await act(async () => {
      await flushPromises();
      await jest.advanceTimersByTimeAsync(seconds * 500);
    });
  }
}

export async function signInUser(
  nickname: string,
  backend?: TestApp['backend'],
) {
  const app = createTestApp(backend);
  await app.launch();
  await app.signIn(nickname);
  return app;
}

/** Relaunches `app` with its screens, on React Native's own components. */
export async function renderApp(app: TestApp, overrides: Partial<Device> = {}) {
  app.kill();
  app.killController = new AbortController();
  const device = createFakeDevice(app.phone, app.killController.signal);
  const App = createApp({ ...device, ...overrides });
  // A browser draws a string outside Text; a phone throws.
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
  await runAndFlush(() => {});
}

export const getButton = (name: string | RegExp) =>
  screen.getAllByRole('button', { name }).at(-1)!;

export const pressButton = (name: string | RegExp) =>
  runAndFlush(() => fireEvent.press(getButton(name)));

export const pressChoice = (role: 'radio' | 'checkbox', name: string) =>
  runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));

export const typeText = (label: string, text: string) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const emitFix = ({ phone }: TestApp, eastM: number) =>
  runAndFlush(() =>
    phone.emitFix({
      ...toPoint(eastM),
      accuracyM: 5,
      timeMs: phone.getTimeMs(),
    }),
  );

/** Emits a fix every 2 m, one second apart. */
export async function walkEast(app: TestApp, fromM: number, toM: number) {
  for (let eastM = fromM; eastM < toM; eastM += 2) {
    await emitFix(app, eastM);
  }
}

export const openTrailLink = ({ phone }: TestApp, trailId: string) =>
  runAndFlush(() => phone.events.emit('link', `evenway://trails/${trailId}`));

export const resolveAfterMs = <Value,>(durationMs: number, value?: Value) =>
  new Promise<Value>(resolve => setTimeout(() => resolve(value), durationMs));
