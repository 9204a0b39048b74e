import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, mock } from 'node:test';
import {
  offsetBy,
  toLineString,
  type CallInput,
  type CallName,
  type CallReply,
  type LatLng,
  type ReadName,
} from '@evenway/core';
import type { Action } from '@reduxjs/toolkit';
import {
  seededRandom,
  simulateWalk,
  type WalkPlan,
} from '../../dev/walker/index.ts';
import { createI18n } from '../../mobile/src/i18n/createI18n.ts';
import type { ReadRequest } from '../../mobile/src/offline/replyCache.ts';
import type { CallFailure } from '../../mobile/src/ports/backend.ts';
import { callServer } from '../../mobile/src/store/calls/callServer.ts';
import { reads } from '../../mobile/src/store/calls/reads.ts';
import {
  createAppStore,
  type AppDispatch,
  type AppStore,
} from '../../mobile/src/store/createStore.ts';
import { dropPin } from '../../mobile/src/store/outbox/pins.ts';
import type { RootState } from '../../mobile/src/store/rootReducer.ts';
import { signOutRequested } from '../../mobile/src/store/session/slice.ts';
import { startWalk } from '../../mobile/src/store/walk/commands.ts';
import { createFakeBackend, type FakeBackend } from '../fake/fakeBackend.ts';
import {
  createFakeDevice,
  createFakePhone,
  type Fault,
} from '../fake/fakeDevice.ts';
import { CITY_HALL } from '../fake/records.ts';
import { buildStraightLine } from './samples.ts';

const runningApps = new Set<{ kill(): void }>();

/** Mocks timers and Math.random before each test in the file, and kills its apps afterwards. */
export function installTestHooks(): void {
  beforeEach(() => {
    // Makes the backoff jitter deterministic.
    Math.random = seededRandom(1);
    mock.timers.enable({
      apis: ['setTimeout', 'Date'],
      now: Date.UTC(2027, 0, 6),
    });
  });
  afterEach(() => {
    runningApps.forEach(app => app.kill());
    mock.timers.reset();
  });
}

/** The fakes use only microtasks, so one event loop iteration completes all pending I/O. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

export async function advanceSeconds(seconds: number): Promise<void> {
  await flushPromises();
  for (let elapsed = 0; elapsed < seconds; elapsed++) {
    mock.timers.tick(1000);
    await flushPromises();
  }
}

export function resolveAfterSeconds(seconds: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, seconds * 1000));
}

/** The point at the given offset from CITY_HALL. */
export function toPoint(eastM: number, northM = 0): LatLng {
  return offsetBy(CITY_HALL, eastM, northM);
}

/** An empty `message` represents a proxy's response instead of the server's. */
export function buildHttpFailure(
  status: number,
  message = 'Rejected.',
): CallFailure {
  return { kind: 'refused', status, code: 'rejected', message };
}

/** The store and sagas, without screens, on a fake device. */
export function createTestApp(backend: FakeBackend = createFakeBackend()) {
  const phone = createFakePhone(backend);
  const i18n = createI18n();
  let timersSuspended = false;

  const app = {
    backend,
    phone,
    i18n,
    killController: new AbortController(),
    store: undefined as unknown as AppStore,
    dispatch: ((action: Action) => app.store.dispatch(action)) as AppDispatch,
    select: <Value, Args extends unknown[]>(
      selector: (state: RootState, ...args: Args) => Value,
      ...args: Args
    ) => selector(app.store.getState(), ...args),

    kill() {
      app.killController.abort();
      if (runningApps.delete(app)) {
        app.store.stop();
      }
    },

    /** Cold start. Kills the previous process first. */
    async launch() {
      app.kill();
      app.killController = new AbortController();
      app.store = createAppStore(
        createFakeDevice(phone, app.killController.signal),
        i18n,
      );
      runningApps.add(app);
      await flushPromises();
    },

    /** Android's background state: in `walkAlong`, the clock advances but no timer fires. */
    lockScreen() {
      phone.setForeground(false);
      timersSuspended = true;
    },

    setFaults(faults: Partial<Record<CallName, Fault>>) {
      phone.getFault = name => faults[name];
    },

    countCalls: (name: CallName) =>
      phone.callLog.filter(loggedName => loggedName === name).length,

    findStorageKeys: (substring: string) =>
      [...phone.storage.keys()].filter(key => key.includes(substring)),

    /** Asserts that the call succeeds, and returns its reply. */
    async callServer<Name extends CallName>(
      name: Name,
      input: CallInput<Name>,
    ) {
      const result = await app.dispatch(callServer(name, input));
      assert.ok(result.ok, `${name} returned ${JSON.stringify(result)}`);
      await flushPromises();
      return result.reply;
    },

    /** Subscribes like `useRead`, and returns a getter for the read's current state. */
    async subscribeToRead<Name extends ReadName>(
      name: Name,
      input: CallInput<Name>,
    ) {
      const request = { name, input } as ReadRequest;
      const { initiate, select } = reads.endpoints.single;
      void app.dispatch(initiate(request, { forceRefetch: true }));
      await flushPromises();
      return () => {
        const { data, error } = app.select(select(request));
        const reply = data?.reply as CallReply<Name>;
        return { reply, keptAtMs: data?.keptAtMs, failure: error };
      };
    },

    async fetchRead<Name extends ReadName>(name: Name, input: CallInput<Name>) {
      const getRead = await app.subscribeToRead(name, input);
      return getRead();
    },

    async signIn(nickname: string) {
      const email = `${nickname}@example.com`;
      await app.callServer('requestCode', { email });
      await app.callServer('signIn', {
        email,
        code: backend.db.codes.get(email)!,
      });
      await app.callServer('updateMe', {
        nickname,
        mobilityProfile: 'wheelchair',
      });
    },

    async signOut() {
      app.dispatch(signOutRequested());
      await flushPromises();
    },

    async publishTrail(points = buildStraightLine(CITY_HALL)) {
      const { trail } = await app.callServer('createTrail', {
        id: randomUUID(),
        name: 'Riverside',
        visibility: 'public',
        trim: { startM: 0, endM: 0 },
        path: toLineString(points),
      });
      return trail.id;
    },

    async dropPin(
      point: LatLng,
      overrides: Partial<Parameters<typeof dropPin>[0]> = {},
    ) {
      const pinId = await app.dispatch(
        dropPin({
          fix: { ...point, accuracyM: 5 },
          trailId: null,
          category: 'step',
          note: '',
          photos: [],
          ...overrides,
        }),
      );
      await flushPromises();
      return pinId;
    },

    /** Advances one second, then emits a fix at `point`. */
    async emitNextFix(point: LatLng, accuracyM = 5) {
      if (timersSuspended) {
        phone.clockOffsetMs += 1000;
      } else {
        mock.timers.tick(1000);
      }
      phone.emitFix({ ...point, accuracyM, timeMs: phone.getTimeMs() });
      await flushPromises();
    },

    /** Emits noisy fixes at 1 Hz, by default at 1 m/s. */
    async walkAlong(points: LatLng[], plan: Partial<WalkPlan> = {}) {
      const { fixes } = simulateWalk(points, {
        seed: 1,
        noise: 'open',
        startMs: 0,
        speedMps: 1,
        ...plan,
      });
      for (const fix of fixes) {
        await app.emitNextFix(fix, fix.accuracyM);
      }
    },

    walkEast: (fromM: number, toM: number, plan?: Partial<WalkPlan>) =>
      app.walkAlong([toPoint(fromM), toPoint(toM)], plan),
  };
  return app;
}
export type TestApp = ReturnType<typeof createTestApp>;

export async function startSignedInApp(
  nickname = 'mina',
  backend?: FakeBackend,
) {
  const app = createTestApp(backend);
  await app.launch();
  await app.signIn(nickname);
  // Lets the socket connect and finish its first resync.
  await advanceSeconds(2);
  return app;
}

export async function startRecordingApp() {
  const app = await startSignedInApp();
  app.dispatch(startWalk(null));
  await flushPromises();
  return app;
}

/** `app` follows a trail that `otherApp` published and pinned with steps at `pinOffsetsM` east. */
export async function startFollowingApp(
  pinOffsetsM: number[] = [],
  points?: LatLng[],
) {
  const app = await startSignedInApp('mina');
  const otherApp = await startSignedInApp('joon', app.backend);
  const trailId = await otherApp.publishTrail(points);
  for (const eastM of pinOffsetsM) {
    await otherApp.dropPin(toPoint(eastM));
  }
  app.dispatch(startWalk(await app.callServer('trail', { trailId })));
  await flushPromises();
  return { app, otherApp, trailId, phone: app.phone };
}
