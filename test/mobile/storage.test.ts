import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { selectNotice } from '../../mobile/src/store/notices/slice.ts';
import { selectRefused } from '../../mobile/src/store/outbox/selectors.ts';
import { selectPreferences } from '../../mobile/src/store/preferences/slice.ts';
import { selectSavedTrails } from '../../mobile/src/store/savedTrails/slice.ts';
import { selectUser } from '../../mobile/src/store/session/slice.ts';
import { resumeWalk } from '../../mobile/src/store/walk/commands.ts';
import {
  selectGuidance,
  selectQuestions,
  selectTotals,
  selectWalk,
} from '../../mobile/src/store/walk/selectors.ts';
import { assertNear } from '../support/assertNear.ts';
import {
  createTestApp,
  flushPromises,
  installTestHooks,
  startSignedInApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

// Represents data on installed phones. Once released, migrate it instead of editing it.
const VERSION_1 = JSON.parse(
  readFileSync(new URL('fixtures/storage-v1.json', import.meta.url), 'utf8'),
);

const getServerNotes = (app: TestApp) =>
  app.backend.db.pins.map(({ note }) => note);

async function launchOfflineWithVersion1() {
  const app = createTestApp();
  const { phone } = app;
  for (const [key, value] of Object.entries(VERSION_1.storage)) {
    phone.storage.set(key, JSON.stringify(value));
  }
  phone.keychainSecret = JSON.stringify(VERSION_1.keychain);
  phone.clockOffsetMs = 3_600_000;
  phone.online = false;
  await app.launch();
  return app;
}

test('version 1 restores the session and preferences', async () => {
  const app = await launchOfflineWithVersion1();
  assert.equal(app.select(selectUser)?.nickname, 'mina');
  assert.equal(app.select(selectPreferences).units, 'mi');
});

test('version 1 restores cached replies', async () => {
  const app = await launchOfflineWithVersion1();
  assert.equal(
    (await app.fetchRead('ranking', {})).reply.ranking[0].nickname,
    'mina',
  );
});

test('version 1 restores a saved trail', async () => {
  const app = await launchOfflineWithVersion1();
  app
    .findStorageKeys('/followed/')
    .forEach(key => app.phone.storage.delete(key));
  const [{ summary, status }] = app.select(selectSavedTrails);
  assert.equal(status, 'saved');
  assert.equal(
    (await app.fetchRead('trail', { trailId: summary.id })).reply.pins.length,
    2,
  );
});

test('version 1 restores an interrupted walk', async () => {
  const app = await launchOfflineWithVersion1();
  assert.equal(app.select(selectWalk)?.status, 'interrupted');
  assert.equal(app.select(selectTotals).distanceM, 60);
  assert.equal(app.select(selectQuestions).length, 1);
});

test('version 1 restores the guidance progress and announced hazards', async () => {
  const app = await launchOfflineWithVersion1();
  assertNear(app.select(selectGuidance)!.toEndM, 240, 10);
  app.dispatch(resumeWalk());
  await app.walkEast(60, 80);
  assert.deepEqual(app.phone.spokenTexts, []);
});

test('version 1 restores and sends every kind of outbox entry', async () => {
  const app = await launchOfflineWithVersion1();
  const { db } = app.backend;
  const { userId, refreshToken } = VERSION_1.keychain;
  db.users.push(app.select(selectUser)!);
  db.sessions.push({ userId, accessTokens: [], refreshTokens: [refreshToken] });
  app.phone.setOnline(true);
  await flushPromises();
  assert.equal(db.walks[0].distanceM, 120);
  assert.equal(db.trails[0].name, 'To the park');
  assert.deepEqual(getServerNotes(app), ['queued']);
  assert.equal(db.pins[0].photoUrls.length, 1);
  assert.equal(app.countCalls('deletePin'), 1);
  assert.equal(app.select(selectRefused)[0].refusal.message, 'Too vague.');
});

test('a corrupt entry is quarantined and reported, and the others are sent', async () => {
  const app = await startSignedInApp();
  app.phone.setOnline(false);
  const [corruptKey] = app.findStorageKeys(await app.dropPin(toPoint(0)));
  await app.dropPin(toPoint(0), { note: 'valid' });
  app.phone.storage.set(corruptKey, '{"ki');
  app.phone.online = true;
  await app.launch();
  const [quarantineKey] = app.findStorageKeys('/unreadable/');
  assert.equal(app.phone.storage.get(quarantineKey), '{"ki');
  assert.equal(app.select(selectNotice)?.problem, 'unreadable');
  assert.deepEqual(getServerNotes(app), ['valid']);
});

test('a write that fails on a full disk is reported and retried with the next write', async () => {
  const app = await startSignedInApp();
  app.phone.setOnline(false);
  app.phone.diskFull = true;
  await app.dropPin(toPoint(0), { note: 'first' });
  assert.equal(app.select(selectNotice)?.problem, 'unwritable');
  app.phone.diskFull = false;
  await app.dropPin(toPoint(0), { note: 'second' });
  app.phone.online = true;
  await app.launch();
  assert.deepEqual(getServerNotes(app), ['first', 'second']);
});
