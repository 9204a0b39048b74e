import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editPin, removePin } from '../../mobile/src/store/outbox/pins.ts';
import {
  discardUnsent,
  retryUnsent,
} from '../../mobile/src/store/outbox/queue.ts';
import {
  selectPendingPins,
  selectRefused,
  selectUnsentPhotosOf,
  selectWithPendingPins,
} from '../../mobile/src/store/outbox/selectors.ts';
import { selectUser } from '../../mobile/src/store/session/slice.ts';
import { finishWalk } from '../../mobile/src/store/walk/commands.ts';
import { buildPhotoFile } from '../support/samples.ts';
import {
  advanceSeconds,
  buildHttpFailure,
  flushPromises,
  installTestHooks,
  resolveAfterSeconds,
  startRecordingApp,
  startSignedInApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

const POINT = toPoint(0);
const PHOTOS = [buildPhotoFile('kerb.jpg')];

const getServerNotes = (app: TestApp) =>
  app.backend.db.pins.map(({ note }) => note);
const getEntries = (app: TestApp) => app.store.getState().outbox.entries;

test('a pin dropped offline is pending, also after a relaunch', async () => {
  const app = await startSignedInApp();
  app.phone.setOnline(false);
  const pinId = await app.dropPin(POINT);
  await app.launch();
  const [pin] = app.select(selectPendingPins);
  assert.deepEqual([pin.id, pin.pending], [pinId, true]);
});

test('entries are sent in creation order, even if the clock moves backwards', async () => {
  const app = await startSignedInApp();
  app.phone.setOnline(false);
  for (const note of ['first', 'second', 'third']) {
    await app.dropPin(POINT, { note });
    app.phone.clockOffsetMs -= 60_000;
    await app.launch();
  }
  app.phone.setOnline(true);
  await flushPromises();
  assert.deepEqual(getServerNotes(app), ['first', 'second', 'third']);
});

test('a retry does not resend acknowledged entries', async () => {
  const app = await startSignedInApp();
  app.phone.setOnline(false);
  await app.dropPin(POINT, { note: 'first' });
  await app.dropPin(POINT, { note: 'second' });
  app.phone.getFault = () =>
    app.countCalls('createPin') === 2 ? 'responseLost' : undefined;
  app.phone.setOnline(true);
  await advanceSeconds(5);
  assert.equal(app.countCalls('createPin'), 3);
  assert.deepEqual(getServerNotes(app), ['first', 'second']);
});

test('the map lists a pin exactly once in every state during its upload', async () => {
  const app = await startSignedInApp();
  const getRead = await app.subscribeToRead('pinsInView', {
    bbox: [126, 37, 128, 38],
  });
  app.phone.setOnline(false);
  await app.dropPin(POINT);
  const pinCounts = new Set();
  app.store.subscribe(() =>
    pinCounts.add(
      app.select(selectWithPendingPins, getRead().reply?.pins).length,
    ),
  );
  app.setFaults({ pinsInView: resolveAfterSeconds(2) });
  app.phone.setOnline(true);
  await flushPromises();
  app.setFaults({ pinsInView: resolveAfterSeconds(5) });
  await advanceSeconds(6);
  assert.deepEqual([...pinCounts], [1]);
});

async function queuePinWithRevokedSession() {
  const app = await startSignedInApp('mina');
  app.backend.db.sessions = [];
  await app.dropPin(POINT, { photos: PHOTOS });
  assert.equal(app.select(selectUser), null);
  return app;
}

test('a 401 pauses the queue until its user signs in again', async () => {
  const app = await queuePinWithRevokedSession();
  await app.signIn('mina');
  assert.equal(app.backend.db.pins[0].photoUrls.length, 1);
});

test("one user's queue is neither sent nor shown in another user's session", async () => {
  const app = await queuePinWithRevokedSession();
  await app.signIn('joon');
  await advanceSeconds(120);
  assert.deepEqual(app.backend.db.pins, []);
  assert.deepEqual(app.select(selectPendingPins), []);
});

const RETRYABLE_FAILURES = {
  'a network error': { kind: 'unreachable' } as const,
  'a 408': buildHttpFailure(408),
  'a 429': buildHttpFailure(429),
  'a 503': buildHttpFailure(503),
  "a proxy's 403": buildHttpFailure(403, ''),
};

for (const [description, failure] of Object.entries(RETRYABLE_FAILURES)) {
  test(`${description} is retried with exponential backoff`, async () => {
    const app = await startSignedInApp();
    app.setFaults({ createPin: failure });
    await app.dropPin(POINT);
    await advanceSeconds(120);
    const attemptCount = app.countCalls('createPin');
    assert.ok(
      attemptCount >= 6 && attemptCount <= 9,
      `attemptCount is ${attemptCount}`,
    );
    app.setFaults({});
    await advanceSeconds(60);
    assert.equal(app.backend.db.pins.length, 1);
  });
}

async function queueRejectedPin() {
  const app = await startSignedInApp();
  app.setFaults({ createPin: buildHttpFailure(400, 'Too vague.') });
  const pinId = await app.dropPin(POINT, { note: 'rejected', photos: PHOTOS });
  app.setFaults({});
  return { app, pinId };
}

test("a rejected entry keeps the server's message across a relaunch", async () => {
  const { app } = await queueRejectedPin();
  await app.launch();
  assert.equal(app.select(selectRefused)[0].refusal.message, 'Too vague.');
});

test('a rejected entry does not block later entries', async () => {
  const { app } = await queueRejectedPin();
  await app.dropPin(POINT, { note: 'later' });
  assert.deepEqual(getServerNotes(app), ['later']);
});

test('retryUnsent resends a rejected entry', async () => {
  const { app, pinId } = await queueRejectedPin();
  await app.dispatch(retryUnsent(pinId));
  await flushPromises();
  assert.deepEqual(getServerNotes(app), ['rejected']);
});

test('discardUnsent removes a pin with its photo entries and files', async () => {
  const { app, pinId } = await queueRejectedPin();
  await app.dispatch(discardUnsent(pinId));
  assert.deepEqual(app.findStorageKeys('/outbox/'), []);
  assert.deepEqual(app.phone.discardedPhotoNames, ['kerb.jpg']);
});

for (const status of [415, 507]) {
  async function failPhotoUpload() {
    const app = await startSignedInApp();
    app.setFaults({ uploadPhoto: buildHttpFailure(status) });
    const pinId = await app.dropPin(POINT, { note: 'first', photos: PHOTOS });
    return { app, pinId };
  }

  test(`a photo that fails with ${status} blocks neither its pin nor later pins`, async () => {
    const { app } = await failPhotoUpload();
    await app.dropPin(POINT, { note: 'second' });
    assert.deepEqual(getServerNotes(app), ['first', 'second']);
  });

  test(`a photo that fails with ${status} keeps its file until a retry succeeds`, async () => {
    const { app, pinId } = await failPhotoUpload();
    const [photo] = app.select(selectUnsentPhotosOf, pinId);
    assert.equal(photo.failure.status, status);
    assert.deepEqual(app.phone.discardedPhotoNames, []);

    app.setFaults({});
    await app.dispatch(retryUnsent(photo.id));
    await flushPromises();
    assert.equal(app.backend.db.pins[0].photoUrls.length, 1);
    assert.deepEqual(app.phone.discardedPhotoNames, ['kerb.jpg']);
  });
}

const FAULT_BY_REQUEST_STATE = {
  'never reached the server': () => buildHttpFailure(503),
  'lost its response': () => 'responseLost' as const,
  'is in flight': () => resolveAfterSeconds(2),
};

for (const [requestState, createFault] of Object.entries(
  FAULT_BY_REQUEST_STATE,
)) {
  async function queuePendingPin() {
    const app = await startSignedInApp();
    app.setFaults({ createPin: createFault() });
    const pinId = await app.dropPin(POINT, {
      note: 'original',
      photos: PHOTOS,
    });
    app.setFaults({});
    return { app, pinId };
  }

  test(`a pin whose request ${requestState} can be edited`, async () => {
    const { app, pinId } = await queuePendingPin();
    await app.dispatch(
      editPin({ pinId, category: 'step', note: 'edited', photos: [] }),
    );
    await advanceSeconds(10);
    assert.deepEqual(getServerNotes(app), ['edited']);
  });

  test(`a pin whose request ${requestState} can be deleted, and uploads no photo`, async () => {
    const { app, pinId } = await queuePendingPin();
    await app.dispatch(removePin(pinId));
    await advanceSeconds(10);
    assert.deepEqual(app.backend.db.pins, []);
    assert.deepEqual(app.backend.db.photos, []);
    assert.deepEqual(getEntries(app), []);
  });
}

test('a queued pin is stored without its trailId if the trail was deleted', async () => {
  const app = await startSignedInApp();
  const ownerApp = await startSignedInApp('joon', app.backend);
  const trailId = await ownerApp.publishTrail();
  app.phone.setOnline(false);
  await app.dropPin(toPoint(100), { trailId });
  await ownerApp.callServer('deleteTrail', { trailId });
  app.phone.setOnline(true);
  await flushPromises();
  assert.equal(app.backend.db.pins[0].trailId, null);
});

test('a photo discarded during its upload is not attached to the pin', async () => {
  const app = await startSignedInApp();
  app.setFaults({ uploadPhoto: resolveAfterSeconds(5) });
  const pinId = await app.dropPin(POINT, { photos: PHOTOS });
  const [photo] = app.select(selectUnsentPhotosOf, pinId);
  await app.dispatch(discardUnsent(photo.id));
  await advanceSeconds(6);
  assert.deepEqual(app.backend.db.pins[0].photoUrls, []);
});

test('a walk whose upload keeps timing out delays no later pin', async () => {
  const app = await startRecordingApp();
  await app.walkEast(0, 20);
  app.setFaults({ uploadWalk: { kind: 'unreachable' } });
  await app.dispatch(finishWalk());
  await app.dropPin(POINT, { note: 'first' });
  assert.deepEqual(getServerNotes(app), ['first']);
});
