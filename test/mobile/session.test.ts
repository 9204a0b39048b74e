import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callServer } from '../../mobile/src/store/calls/callServer.ts';
import { preferencesChanged } from '../../mobile/src/store/preferences/slice.ts';
import { selectUser } from '../../mobile/src/store/session/slice.ts';
import { TOKEN_TTL_MS } from '../fake/accountHandlers.ts';
import { buildPhotoFile } from '../support/samples.ts';
import {
  advanceSeconds,
  buildHttpFailure,
  createTestApp,
  flushPromises,
  installTestHooks,
  resolveAfterSeconds,
  startRecordingApp,
  startSignedInApp,
  toPoint,
} from '../support/testApp.ts';

installTestHooks();

test('tokens are stored only in the keychain', async () => {
  const app = await startSignedInApp();
  await app.fetchRead('me', {});
  const [{ accessTokens, refreshTokens }] = app.backend.db.sessions;
  const stateAndStorage = JSON.stringify([
    app.store.getState(),
    [...app.phone.storage],
  ]);
  for (const token of [...accessTokens, ...refreshTokens]) {
    assert.ok(app.phone.keychainSecret?.includes(token));
    assert.ok(!stateAndStorage.includes(token));
  }
});

test('an offline launch restores the session after the access token expired', async () => {
  const app = await startSignedInApp();
  app.phone.setOnline(false);
  await advanceSeconds(TOKEN_TTL_MS / 1000 + 60);
  await app.launch();
  assert.equal(app.select(selectUser)?.nickname, 'mina');
  app.phone.setOnline(true);
  assert.equal((await app.callServer('me', {})).user.nickname, 'mina');
});

test('keychain tokens from before a reinstall restore no session', async () => {
  const app = await startSignedInApp();
  app.phone.storage.clear();
  await app.launch();
  assert.equal(app.store.getState().session.status, 'signedOut');
});

for (const clockOffsetMs of [0, 86_400_000, -86_400_000]) {
  test(`the token is refreshed once before expiry with clockOffsetMs=${clockOffsetMs}`, async () => {
    const app = createTestApp();
    app.phone.clockOffsetMs = clockOffsetMs;
    await app.launch();
    await app.signIn('mina');
    await advanceSeconds(TOKEN_TTL_MS / 1000 - 5);
    await app.callServer('ranking', {});
    assert.equal(app.countCalls('refreshTokens'), 1);
    assert.equal(app.countCalls('ranking'), 1);
  });
}

test('concurrent 401s share one refresh', async () => {
  const app = await startSignedInApp();
  app.backend.db.sessions[0].accessTokens = [];
  await Promise.all([1, 2, 3, 4].map(() => app.callServer('ranking', {})));
  assert.equal(app.countCalls('refreshTokens'), 1);
});

const TRANSIENT_FAULTS = {
  'a lost response': 'responseLost' as const,
  'a 503': buildHttpFailure(503),
  'a 429': buildHttpFailure(429),
  "a proxy's 401": buildHttpFailure(401, ''),
};

for (const [description, fault] of Object.entries(TRANSIENT_FAULTS)) {
  test(`the session survives ${description} on refresh`, async () => {
    const app = await startSignedInApp();
    app.backend.db.sessions[0].accessTokens = [];
    app.setFaults({ refreshTokens: fault });
    assert.equal((await app.dispatch(callServer('me', {}))).ok, false);
    await flushPromises();
    app.setFaults({});
    assert.equal((await app.callServer('me', {})).user.nickname, 'mina');
  });
}

test("the server's 401 on refresh ends the session and clears the keychain", async () => {
  const app = await startSignedInApp();
  app.backend.db.sessions = [];
  await app.fetchRead('me', {});
  assert.deepEqual(app.store.getState().session, {
    status: 'signedOut',
    expired: true,
  });
  assert.equal(app.phone.keychainSecret, null);
});

test('a second 401 after one refresh ends the session', async () => {
  const app = await startSignedInApp();
  app.setFaults({ me: buildHttpFailure(401) });
  await app.fetchRead('me', {});
  assert.equal(app.countCalls('refreshTokens'), 1);
  assert.equal(app.select(selectUser), null);
});

test('sign-out revokes the session, on the server and across a relaunch', async () => {
  const app = await startSignedInApp();
  await app.signOut();
  assert.deepEqual(app.backend.db.sessions, []);
  await app.launch();
  assert.equal(app.select(selectUser), null);
});

test('sign-out closes the socket and stops location updates', async () => {
  const app = await startRecordingApp();
  await app.signOut();
  assert.equal(app.backend.sockets.size, 0);
  assert.equal(app.phone.events.listenerCount('fix'), 0);
  assert.equal(app.phone.backgroundLocationActive, false);
});

test('a response that arrives after sign-out is discarded', async () => {
  const app = await startSignedInApp();
  app.setFaults({ me: resolveAfterSeconds(5) });
  const getRead = await app.subscribeToRead('me', {});
  await app.signOut();
  await app.signIn('joon');
  await advanceSeconds(5);
  assert.equal(app.select(selectUser)?.nickname, 'joon');
  assert.equal(getRead().reply, undefined);
  assert.ok(!JSON.stringify([...app.phone.storage]).includes('mina'));
});

test('account deletion erases everything on the phone except preferences', async () => {
  const app = await startSignedInApp();
  app.dispatch(preferencesChanged({ units: 'mi' }));
  await app.callServer('saveTrail', { trailId: await app.publishTrail() });
  await app.fetchRead('me', {});
  app.setFaults({ createPin: buildHttpFailure(503) });
  await app.dropPin(toPoint(0), { photos: [buildPhotoFile('kerb.jpg')] });
  assert.equal(app.phone.mapPacks.size, 1);

  await app.callServer('deleteMe', {});
  assert.deepEqual(
    [...app.phone.storage.keys()],
    ['v1/phone/settings/preferences'],
  );
  assert.equal(app.phone.keychainSecret, null);
  assert.equal(app.phone.mapPacks.size, 0);
  assert.deepEqual(app.phone.discardedPhotoNames, ['kerb.jpg']);
});

test('the language defaults to the device locale', async () => {
  const app = createTestApp();
  app.phone.locale = 'ko-KR';
  await app.launch();
  assert.equal(app.i18n.language, 'ko');
});

test('a selected language overrides the locale across a relaunch', async () => {
  const app = createTestApp();
  app.phone.locale = 'ko-KR';
  await app.launch();
  app.dispatch(preferencesChanged({ language: 'en' }));
  await flushPromises();
  await app.launch();
  assert.equal(app.i18n.language, 'en');
});
