import assert from 'node:assert/strict';
import { test } from 'node:test';
import { preferencesChanged } from '../../mobile/src/store/preferences/slice.ts';
import {
  selectAlerts,
  selectAskedPin,
} from '../../mobile/src/store/walk/selectors.ts';
import {
  advanceSeconds,
  installTestHooks,
  startFollowingApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

const STEP_AHEAD = 'Step reported 50 metres ahead.';

const ALERT_CASES = [
  {
    kinds: ['hazard', 'pinPassed'],
    pinOffsetsM: [80],
    trigger: (app: TestApp) => app.walkEast(0, 120),
    vibrations: ['warning', 'notice'],
    en: [STEP_AHEAD, 'Was the step still there?'],
    ko: [
      '50미터 앞에 계단이나 턱이 있다는 제보가 있어요.',
      '계단이나 턱이 아직 있었나요?',
    ],
  },
  {
    kinds: ['turn', 'arrived'],
    trailPoints: [toPoint(0), toPoint(70), toPoint(70, 70)],
    trigger: (app: TestApp) =>
      app.walkAlong([toPoint(0), toPoint(70), toPoint(70, 75)]),
    vibrations: ['notice', 'arrival'],
    en: ['In 20 metres, turn left.', 'You’ve reached the end of the route.'],
    ko: ['20미터 앞에서 왼쪽으로 도세요.', '경로 끝에 도착했어요.'],
  },
  {
    kinds: ['offRoute', 'backOnRoute'],
    trigger: (app: TestApp) =>
      app.walkAlong(
        [toPoint(0), toPoint(20), toPoint(20, 75), toPoint(30, 10)],
        { noise: 'none' },
      ),
    vibrations: ['warning', 'notice'],
    en: [
      'You’re off the route. The route is 60 metres behind you.',
      'You’re back on the route.',
    ],
    ko: [
      '경로를 벗어났어요. 경로는 뒤쪽으로 60미터 떨어져 있어요.',
      '경로로 돌아왔어요.',
    ],
  },
  {
    kinds: ['signalLost', 'signalBack'],
    async trigger(app: TestApp) {
      for (let second = 0; second < 60; second++) {
        await app.emitNextFix(toPoint(0), 80);
      }
      await app.walkEast(0, 5);
    },
    vibrations: ['warning', 'notice'],
    en: [
      'GPS can’t place you. Distance and warnings are on hold until it can.',
      'GPS has found you again.',
    ],
    ko: [
      'GPS로 위치를 찾을 수 없어요. 다시 찾을 때까지 거리 측정과 경고가 멈춰요.',
      'GPS로 위치를 다시 찾았어요.',
    ],
  },
];

/** Returns a getter for the kind of every alert and question displayed from now on. */
function trackDisplayedKinds(app: TestApp) {
  const kindById = new Map();
  app.store.subscribe(() => {
    app.select(selectAlerts).forEach(({ id, kind }) => kindById.set(id, kind));
    const askedPin = app.select(selectAskedPin);
    if (askedPin) {
      kindById.set(askedPin.id, 'pinPassed');
    }
  });
  return () => [...kindById.values()];
}

for (const alertCase of ALERT_CASES) {
  for (const language of ['en', 'ko'] as const) {
    test(`${alertCase.kinds.join(' and ')} are displayed, spoken in ${language} and vibrated once, offline with timers suspended`, async () => {
      const { app, phone } = await startFollowingApp(
        alertCase.pinOffsetsM,
        alertCase.trailPoints,
      );
      app.dispatch(preferencesChanged({ language }));
      const getDisplayedKinds = trackDisplayedKinds(app);
      phone.setOnline(false);
      app.lockScreen();
      await alertCase.trigger(app);
      assert.deepEqual(getDisplayedKinds(), alertCase.kinds);
      assert.deepEqual(phone.spokenTexts, alertCase[language]);
      assert.equal(phone.speechLanguage, language);
      assert.deepEqual(phone.vibrations, alertCase.vibrations);
    });
  }
}

test('a long period without fixes raises one alert', async () => {
  const { app, phone } = await startFollowingApp();
  await app.walkEast(0, 5);
  await advanceSeconds(120);
  assert.deepEqual(phone.vibrations, ['warning']);
});

test('a walk that never receives a fix raises one alert', async () => {
  const { phone } = await startFollowingApp();
  await advanceSeconds(120);
  assert.deepEqual(phone.vibrations, ['warning']);
});

test('a displayed alert expires while timers are suspended', async () => {
  const { app } = await startFollowingApp([80]);
  app.lockScreen();
  await app.walkEast(0, 40);
  assert.equal(app.select(selectAlerts).length, 1);
  await app.walkEast(40, 65);
  assert.deepEqual(app.select(selectAlerts), []);
});

test('spoken distances use the selected units', async () => {
  const { app, phone } = await startFollowingApp([80]);
  app.dispatch(preferencesChanged({ units: 'mi' }));
  await app.walkEast(0, 40);
  assert.match(phone.spokenTexts.join(), /^Step reported 150 feet ahead\.$/);
});

test('muting the voice keeps the vibration', async () => {
  const { app, phone } = await startFollowingApp([80]);
  app.dispatch(preferencesChanged({ voice: false }));
  await app.walkEast(0, 40);
  assert.deepEqual(phone.spokenTexts, []);
  assert.deepEqual(phone.vibrations, ['warning']);
});

for (const voice of [true, false]) {
  test(`in the foreground with voice=${voice}, only the screen reader announces an alert`, async () => {
    const { app, phone } = await startFollowingApp([80]);
    phone.screenReaderEnabled = true;
    app.dispatch(preferencesChanged({ voice }));
    await app.walkEast(0, 40);
    assert.deepEqual(phone.screenReaderTexts, [STEP_AHEAD]);
    assert.deepEqual(phone.spokenTexts, []);
  });
}

test('in the background, a screen reader user gets the alert by voice', async () => {
  const { app, phone } = await startFollowingApp([80]);
  phone.screenReaderEnabled = true;
  app.lockScreen();
  await app.walkEast(0, 40);
  assert.deepEqual(phone.screenReaderTexts, []);
  assert.deepEqual(phone.spokenTexts, [STEP_AHEAD]);
});
