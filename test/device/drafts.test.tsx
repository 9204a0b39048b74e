import { distanceM } from '@evenway/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhotoFile } from '../support/samples.ts';
import { toPoint } from '../support/testApp.ts';
import {
  emitFix,
  openTrailLink,
  pressButton,
  pressChoice,
  renderApp,
  runAndFlush,
  signInUser,
  typeText,
  walkEast,
} from './renderApp.tsx';

const NOTE = 'Three steps, no rail';

let app;

const findDraftKeys = () => app.findStorageKeys('/drafts/');

beforeEach(async () => {
  app = await signInUser('mina');
});

describe('a trail name typed before the app was killed', () => {
  beforeEach(async () => {
    await renderApp(app);
    await emitFix(app, 0);
    await pressButton('Record');
    await walkEast(app, 0, 110);
    await pressButton('Stop');
    await pressButton('Stop and save');
    await typeText('Trail name', 'To the pond');
    await renderApp(app);
  });

  test('is saved with the trail, which clears the draft', async () => {
    await pressButton('Stop and save');
    await pressButton('Save');
    expect(app.backend.db.trails[0].name).toBe('To the pond');
    expect(findDraftKeys()).toEqual([]);
  });

  test('is cleared when the recording is discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard');
    expect(findDraftKeys()).toEqual([]);
  });
});

describe('an unsaved new pin', () => {
  beforeEach(async () => {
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
    await emitFix(app, 0);
    await pressButton('Drop pin');
    await pressChoice('radio', 'Step');
    await typeText('Note', NOTE);
    await pressButton('Take photo');
  });

  async function relaunchElsewhereAndDropPin() {
    await renderApp(app);
    await emitFix(app, 500);
    await pressButton('Drop pin');
  }

  test('is saved after a relaunch with its note, photo and original position', async () => {
    await relaunchElsewhereAndDropPin();
    await pressButton('Finish this pin');
    await pressButton('Save pin');
    const [pin] = app.backend.db.pins;
    expect(pin).toMatchObject({ category: 'step', note: NOTE });
    expect(pin.photoUrls).toHaveLength(1);
    expect(distanceM(pin, toPoint(0))).toBeLessThan(1);
  });

  test('passes nothing on to a new pin that replaces it', async () => {
    await relaunchElsewhereAndDropPin();
    await pressButton('Discard and start a new pin');
    await pressChoice('radio', 'Obstacle');
    await pressButton('Save pin');
    const [pin] = app.backend.db.pins;
    expect(pin).toMatchObject({ note: '', photoUrls: [] });
    expect(distanceM(pin, toPoint(500))).toBeLessThan(1);
  });

  test('is cleared with its photo file on Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expect(findDraftKeys()).toEqual([]);
    expect(app.phone.discardedPhotoNames).toEqual(['kerb.jpg']);
  });

  test('survives with its photo file when Android unmounts the screens', async () => {
    await runAndFlush(() => screen.unmount());
    expect(findDraftKeys()).toHaveLength(1);
    expect(app.phone.discardedPhotoNames).toEqual([]);
  });

  test('is cleared with its photo file on sign-out', async () => {
    await app.launch();
    await app.signOut();
    expect(findDraftKeys()).toEqual([]);
    expect(app.phone.discardedPhotoNames).toEqual(['kerb.jpg']);
  });
});

describe('a comment typed before the app was killed', () => {
  beforeEach(async () => {
    const trailId = await app.publishTrail();
    await app.dropPin(toPoint(80), { note: NOTE });
    async function relaunchAndOpenPin() {
      await renderApp(app);
      await openTrailLink(app, trailId);
      await pressButton(new RegExp(NOTE));
    }
    await relaunchAndOpenPin();
    await typeText('Add a comment', 'Gone now');
    await relaunchAndOpenPin();
  });

  test('is restored and marked as unsaved', () => {
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(
      'Gone now',
    );
    expect(screen.getByText(/It isn’t saved yet/)).toBeOnTheScreen();
  });

  test('is protected by the leave guard', async () => {
    await pressButton('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('is cleared once sent', async () => {
    await pressButton('Send comment');
    expect(findDraftKeys()).toEqual([]);
    expect(screen.queryByText(/It isn’t saved yet/)).toBeNull();
  });
});

test('an edited review is restored over the stored one', async () => {
  const trailId = await app.publishTrail();
  const reviewerApp = await signInUser('joon', app.backend);
  await reviewerApp.callServer('reviewTrail', {
    trailId,
    rating: 4,
    body: 'Smooth',
  });
  async function relaunchAndEditReview() {
    await renderApp(reviewerApp);
    await openTrailLink(reviewerApp, trailId);
    await pressButton(/^Edit.*review/);
  }
  await relaunchAndEditReview();
  await runAndFlush(() =>
    fireEvent.changeText(screen.getByDisplayValue('Smooth'), 'Bumpy now'),
  );
  await relaunchAndEditReview();
  expect(screen.getByDisplayValue('Bumpy now')).toBeOnTheScreen();
});

test('a restored caption is posted, which clears the draft', async () => {
  const trailId = await app.publishTrail();
  async function relaunchAndShare() {
    await renderApp(app);
    await openTrailLink(app, trailId);
    await pressButton('Share to feed');
  }
  await relaunchAndShare();
  await typeText(app.i18n.t('feed.share.caption'), 'An easy morning');
  await relaunchAndShare();
  await pressButton(app.i18n.t('feed.share.submit'));
  expect(app.backend.db.posts[0].caption).toBe('An easy morning');
  expect(findDraftKeys()).toEqual([]);
});
