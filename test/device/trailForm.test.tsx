import { screen } from '@testing-library/react-native';
import {
  emitFix,
  pressButton,
  pressChoice,
  renderApp,
  runAndFlush,
  signInUser,
  typeText,
  walkEast,
} from './renderApp.tsx';

const WARNING = /^A step or a missing ramp is pinned/;

let app;

async function recordWithPin(category: string) {
  app = await signInUser('mina');
  await renderApp(app);
  await emitFix(app, 0);
  await pressButton('Record');
  await walkEast(app, 0, 110);
  await pressButton('Pause');
  await pressButton('Drop pin');
  await pressChoice('radio', category);
  await pressButton('Save pin');
  await pressButton('Stop');
}

async function fillStepFreeForm() {
  await pressButton('Stop and save');
  await typeText('Trail name', 'To the pond');
  await pressChoice('checkbox', 'Step-free');
}

test.each([
  ['Save without Step-free', []],
  ['Save as Step-free', ['stepFree']],
])(
  'after a step was pinned, the trail waits for "%s"',
  async (answer, expectedTags) => {
    await recordWithPin('Step');
    await fillStepFreeForm();
    await pressButton('Save');
    expect(app.backend.db.trails).toEqual([]);
    await pressButton(answer);
    expect(app.backend.db.trails[0].tags).toEqual(expectedTags);
  },
);

test('an uploaded step pin raises the warning offline after a relaunch', async () => {
  await recordWithPin('Step');
  await runAndFlush(() => app.phone.setOnline(false));
  app.findStorageKeys('/cache/').forEach(key => app.phone.storage.delete(key));
  await renderApp(app);
  await fillStepFreeForm();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('a deleted step pin raises no warning', async () => {
  await recordWithPin('Step');
  await pressButton('Keep recording');
  await pressButton('Resume');
  await emitFix(app, 110);
  for (const name of ['View pin', /^More for/, 'Delete', 'Delete', 'Stop']) {
    await pressButton(name);
  }
  await fillStepFreeForm();
  expect(screen.queryByText(WARNING)).toBeNull();
});
