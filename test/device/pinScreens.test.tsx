import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhotoFile } from '../support/samples.ts';
import { buildHttpFailure, toPoint } from '../support/testApp.ts';
import {
  emitFix,
  getButton,
  openTrailLink,
  pressButton,
  renderApp,
  resolveAfterMs,
  runAndFlush,
  signInUser,
  typeText,
} from './renderApp.tsx';

const NOTE = 'Three steps, no rail';

async function createTrailWithPin() {
  const app = await signInUser('mina');
  const trailId = await app.publishTrail();
  const pinId = await app.dropPin(toPoint(80), { note: NOTE });
  return { app, trailId, pinId };
}

async function openPin(app, trailId: string) {
  await renderApp(app);
  await openTrailLink(app, trailId);
  await pressButton(new RegExp(NOTE));
}

describe('a pin opened offline from a saved trail', () => {
  beforeEach(async () => {
    const { app, trailId } = await createTrailWithPin();
    const viewerApp = await signInUser('joon', app.backend);
    await viewerApp.callServer('saveTrail', { trailId });
    viewerApp.phone.setOnline(false);
    viewerApp.phone.clockOffsetMs = 3 * 24 * 3_600_000;
    await openPin(viewerApp, trailId);
  });

  test('shows the copy stored with the trail', () => {
    expect(screen.getByTestId('pin-heading')).toHaveTextContent(/Step/);
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('shows the age of that copy', () => {
    expect(
      screen.getByText(/This was last updated 3 days ago/),
    ).toBeOnTheScreen();
  });

  test('offers no author actions', () => {
    expect(screen.queryByRole('button', { name: /^More for/ })).toBeNull();
  });
});

test('deleting a pin with a typed comment opens no second dialog', async () => {
  const { app, trailId } = await createTrailWithPin();
  await openPin(app, trailId);
  await typeText('Add a comment', 'Gone now');
  app.setFaults({ pin: resolveAfterMs(10_000) });
  await pressButton(/^More for/);
  await pressButton('Delete');
  await pressButton('Delete');
  expect(getButton('Start walk')).toBeOnTheScreen();
});

test('a confirmation puts Cancel where the destructive menu item was', async () => {
  const { app, trailId } = await createTrailWithPin();
  const getSecondLowestLabel = () =>
    screen.getAllByRole('button', { name: /^(Delete|Cancel)$/ }).at(-2).props
      .accessibilityLabel;
  await openPin(app, trailId);
  await pressButton(/^More for/);
  expect(getSecondLowestLabel()).toBe('Delete');
  await pressButton('Delete');
  expect(getSecondLowestLabel()).toBe('Cancel');
});

test('text typed while a comment is being sent stays in the field', async () => {
  const { app, trailId } = await createTrailWithPin();
  await openPin(app, trailId);
  await typeText('Add a comment', 'First');
  app.setFaults({ commentOnPin: resolveAfterMs(5000) });
  await pressButton('Send comment');
  await typeText('Add a comment', 'Second');
  await runAndFlush(() => {}, 5);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Second');
});

test('going back while editing a comment asks first', async () => {
  const { app, trailId } = await createTrailWithPin();
  await openPin(app, trailId);
  await typeText('Add a comment', 'First');
  await pressButton('Send comment');
  await pressButton('More for Comment by You');
  await pressButton('Edit');
  await pressButton('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a note edited on a cached pin does not overwrite a newer category', async () => {
  const { app, trailId } = await createTrailWithPin();
  const [storedPin] = app.backend.db.pins;
  await openPin(app, trailId);
  storedPin.category = 'noRamp';
  app.setFaults({ pin: buildHttpFailure(503) });
  await openPin(app, trailId);
  await pressButton(/^More for/);
  await pressButton('Edit');
  await typeText('Note', 'By the gate');
  await pressButton('Save pin');
  expect(storedPin).toMatchObject({ category: 'noRamp', note: 'By the gate' });
});

describe('a pin edit that is saved after its form was closed', () => {
  let app;

  beforeEach(async () => {
    const created = await createTrailWithPin();
    app = created.app;
    await renderApp(app, {
      photos: {
        pick: async () => ({
          kind: 'picked',
          photos: [buildPhotoFile('kerb.jpg')],
        }),
        discard: async ({ name }) =>
          void app.phone.discardedPhotoNames.push(name),
      },
    });
    await openTrailLink(app, created.trailId);
    await pressButton(new RegExp(NOTE));
    await pressButton(/^More for/);
    await pressButton('Edit');
    await pressButton('Take photo');
    app.setFaults({
      updatePin: resolveAfterMs(5000),
      uploadPhoto: new Promise(() => {}),
    });
    await pressButton('Save pin');
    await pressButton('Back');
    await pressButton('Discard');
    await runAndFlush(() => {}, 5);
  });

  test('closes no other screen', () => {
    expect(screen.getByTestId('pin-heading')).toBeOnTheScreen();
  });

  test('keeps the file of its queued photo', () => {
    expect(app.phone.discardedPhotoNames).toEqual([]);
  });
});

describe('while a picked photo is being copied', () => {
  const pick = jest.fn(() =>
    resolveAfterMs(5000, {
      kind: 'picked',
      photos: [buildPhotoFile('kerb.jpg')],
    }),
  );

  beforeEach(async () => {
    const app = await signInUser('mina');
    await renderApp(app, { photos: { pick, discard: async () => {} } });
    await emitFix(app, 0);
    await pressButton('Drop pin');
    await runAndFlush(() =>
      fireEvent.press(screen.getByRole('radio', { name: 'Step' })),
    );
    await pressButton('Take photo');
  });

  test('the pin cannot be saved without it', async () => {
    expect(getButton('Save pin')).toBeDisabled();
    await runAndFlush(() => {}, 5);
    expect(getButton('Save pin')).toBeEnabled();
  });

  test('a second press opens no second picker', async () => {
    await pressButton('Choose photo');
    expect(pick).toHaveBeenCalledTimes(1);
  });
});

test('a refused pin is not described as pending', async () => {
  const app = await signInUser('mina');
  app.setFaults({ createPin: buildHttpFailure(400) });
  await app.dropPin(toPoint(0), { note: NOTE });
  await renderApp(app);
  for (const name of ['Me', 'My pins', new RegExp(NOTE)]) {
    await pressButton(name);
  }
  expect(screen.getByTestId('pin-heading')).toHaveTextContent(/Not accepted/);
  expect(screen.queryByText(/Pending/)).toBeNull();
});
