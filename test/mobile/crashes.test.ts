import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../dev/walker/index.ts';
import { selectPendingPins } from '../../mobile/src/store/outbox/selectors.ts';
import {
  finishWalk,
  resumeWalk,
  startWalk,
} from '../../mobile/src/store/walk/commands.ts';
import { selectWalk } from '../../mobile/src/store/walk/selectors.ts';
import { buildPhotoFile, PRIVATE_TRAIL_FORM } from '../support/samples.ts';
import {
  advanceSeconds,
  flushPromises,
  installTestHooks,
  startSignedInApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

const RUN_COUNT = 500;
const FIX_COUNT = 46;
const METRES_PER_FIX = 2.8;
const MAX_LOST_SECONDS = 5;
const RESPONSE_LOSS_RATE = 0.3;
const DRAIN_TIMEOUT_S = 600;
const PHOTO_NAMES = ['a.jpg', 'b.jpg'];

async function relaunchIfKilled(app: TestApp) {
  await flushPromises();
  if (app.killController.signal.aborted) {
    await app.launch();
    if (app.select(selectWalk)?.status === 'interrupted') {
      app.dispatch(resumeWalk());
    }
  }
}

/** Like a user, repeats `action` only if it was not confirmed and has no visible result. */
async function performAction(
  app: TestApp,
  action: () => Promise<unknown>,
  hasVisibleResult: () => boolean,
) {
  let confirmed = false;
  void action().then(() => (confirmed = true));
  await flushPromises();
  await relaunchIfKilled(app);
  if (!confirmed && !hasVisibleResult()) {
    await action();
  }
}

/** Records a walk, drops a pin with two photos halfway, and saves the trail. */
async function runScenario(app: TestApp) {
  while (!app.select(selectWalk)) {
    app.dispatch(startWalk(null));
    await relaunchIfKilled(app);
  }
  for (let index = 0; index < FIX_COUNT; index++) {
    const point = toPoint(index * METRES_PER_FIX);
    await app.emitNextFix(point);
    // A process can also be killed between I/O operations.
    app.phone.onIoBoundary();
    await relaunchIfKilled(app);
    if (index === FIX_COUNT / 2) {
      await performAction(
        app,
        () =>
          app.dropPin(point, {
            photos: PHOTO_NAMES.map(name => buildPhotoFile(name)),
          }),
        () =>
          app.select(selectPendingPins).length + app.backend.db.pins.length > 0,
      );
    }
  }
  await performAction(
    app,
    () => app.dispatch(finishWalk(PRIVATE_TRAIL_FORM)),
    () => !app.select(selectWalk),
  );
}

async function countIoBoundaries() {
  const app = await startSignedInApp();
  let boundaryCount = 0;
  app.phone.onIoBoundary = () => void boundaryCount++;
  await runScenario(app);
  app.kill();
  return boundaryCount;
}

/** Each parameter is the index of an I/O boundary. */
function scheduleFaults(
  app: TestApp,
  { killIndex, offlineIndex, onlineIndex },
) {
  let nextIndex = 0;
  app.phone.onIoBoundary = () => {
    const index = nextIndex++;
    if (index === killIndex) {
      app.killController.abort();
    }
    if (index === offlineIndex || index === onlineIndex) {
      // Native events never arrive in the middle of synchronous JavaScript.
      queueMicrotask(() => app.phone.setOnline(index === onlineIndex));
    }
  };
}

async function drainOutbox(app: TestApp) {
  const hasEntries = () => app.store.getState().outbox.entries.length > 0;
  for (let second = 0; second < DRAIN_TIMEOUT_S && hasEntries(); second++) {
    app.phone.setOnline(true);
    await advanceSeconds(1);
    await relaunchIfKilled(app);
  }
}

test(`each item is stored exactly once in ${RUN_COUNT} runs with a random kill, outage and lost responses`, async t => {
  const boundaryCount = await countIoBoundaries();
  const random = seededRandom(3);
  const pickIndex = () => Math.floor(random() * boundaryCount);
  let maxLostSeconds = 0;
  let killCount = 0;

  // An outage skips some I/O, so a run can end before `killIndex`. It is checked but not counted.
  for (let run = 0; killCount < RUN_COUNT; run++) {
    assert.ok(
      run < 2 * RUN_COUNT,
      `Only ${killCount} of ${run} runs were killed.`,
    );
    const app = await startSignedInApp();
    const { db } = app.backend;
    const killSignal = app.killController.signal;
    const schedule = {
      run,
      killIndex: pickIndex(),
      offlineIndex: pickIndex(),
      onlineIndex: pickIndex(),
    };
    scheduleFaults(app, schedule);
    app.phone.getFault = () =>
      random() < RESPONSE_LOSS_RATE ? 'responseLost' : undefined;

    await runScenario(app);
    await drainOutbox(app);

    const fixTimes = db.walks
      .flatMap(({ segments }) => segments.flat())
      .map(({ timeMs }) => timeMs);
    // `schedule` is on both sides so that a failure prints it.
    assert.deepEqual(
      {
        schedule,
        rowCounts: [db.walks.length, db.trails.length, db.pins.length],
        photoNames: db.photos.map(({ name }) => name).sort(),
        attachedPhotoCount: db.pins[0]?.photoUrls.length,
        duplicateFixCount: fixTimes.length - new Set(fixTimes).size,
        remainingKeys: [
          ...app.findStorageKeys('/walks/'),
          ...app.findStorageKeys('/outbox/'),
        ],
      },
      {
        schedule,
        rowCounts: [1, 1, 1],
        photoNames: PHOTO_NAMES,
        attachedPhotoCount: 2,
        duplicateFixCount: 0,
        remainingKeys: [],
      },
    );
    const lostSeconds = FIX_COUNT - fixTimes.length;
    assert.ok(
      lostSeconds <= MAX_LOST_SECONDS,
      `Run ${run} lost ${lostSeconds} s of track.`,
    );
    maxLostSeconds = Math.max(maxLostSeconds, lostSeconds);
    if (killSignal.aborted) {
      killCount++;
    }
    app.kill();
  }
  t.diagnostic(
    `${boundaryCount} I/O boundaries; at most ${maxLostSeconds} s of track lost`,
  );
});
