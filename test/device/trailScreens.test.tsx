import { shapeTrail, type TrailTag } from '@evenway/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { toPoint, type TestApp } from '../support/testApp.ts';
import {
  emitFix,
  openTrailLink,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
} from './renderApp.tsx';

const POINT_SPACING_M = 50;

const setFontScale = (fontScale: number) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

// React Native's Jest preset has a font scale of 2.
beforeEach(() => setFontScale(1));

const buildSegment = (fromM: number, toM: number) =>
  Array.from({ length: (toM - fromM) / POINT_SPACING_M + 1 }, (_, index) =>
    toPoint(fromM + index * POINT_SPACING_M),
  );

/** The user has the wheelchair profile. */
async function setUpTrail({
  tags = [] as TrailTag[],
  segments = [buildSegment(0, 400)],
} = {}) {
  const app = await signInUser('mina');
  const trailId = await app.publishTrail();
  const row = [...app.backend.db.trails.values()][0];
  Object.assign(row, { tags, shape: shapeTrail(segments, null) });
  return { app, trailId };
}

async function openMap(app: TestApp) {
  await renderApp(app);
  await emitFix(app, 0);
}

async function openTrailDetail({ app, trailId }) {
  await renderApp(app);
  await openTrailLink(app, trailId);
  expect(screen.getByText('Start walk')).toBeOnTheScreen();
}

const getHeading = (name: string) => screen.getByRole('heading', { name });

/** Returns the accessible element that groups the figure's label and value. */
function getFigure(label: string) {
  let element = screen.getByText(label).parent!;
  while (element.type !== 'View') {
    element = element.parent!;
  }
  return element;
}

async function pressStarOffline() {
  const { app, trailId } = await setUpTrail();
  await app.callServer('saveTrail', { trailId });
  await openMap(app);
  await runAndFlush(() => app.phone.setOnline(false));
  await runAndFlush(() =>
    fireEvent.press(screen.getByRole('switch', { checked: true })),
  );
  return app;
}

test('the title attributes the order to the step-free tag', async () => {
  const { app } = await setUpTrail({ tags: ['stepFree'] });
  await openMap(app);
  expect(getHeading('Marked step-free first, then nearest')).toBeOnTheScreen();
});

test('the title says that a trail tagged step-free is reported blocked', async () => {
  const { app } = await setUpTrail({ tags: ['stepFree'] });
  await app.dropPin(toPoint(100), { category: 'step' });
  await openMap(app);
  expect(
    getHeading('Marked step-free first, but 1 is reported blocked'),
  ).toBeOnTheScreen();
});

test('the title omits step-free when no trail has the tag', async () => {
  const { app } = await setUpTrail();
  await openMap(app);
  expect(screen.getByTestId('trail-card')).toBeOnTheScreen();
  expect(getHeading('Nearest first')).toBeOnTheScreen();
});

test('offline, pressing the star removes nothing before confirmation', async () => {
  const app = await pressStarOffline();
  await pressButton('Cancel');
  expect(app.phone.mapPacks.size).toBe(1);
});

test('offline, confirming after the star removes the saved trail', async () => {
  const app = await pressStarOffline();
  await pressButton('Remove');
  expect(app.phone.mapPacks.size).toBe(0);
});

test('a trail without gaps has no Unchecked figure', async () => {
  await openTrailDetail(await setUpTrail());
  expect(screen.queryByText('Unchecked')).toBeNull();
});

test('the Unchecked figure sums a 150 m hop and a 100 m break', async () => {
  const segments = [
    [...buildSegment(0, 100), ...buildSegment(250, 300)],
    buildSegment(400, 500),
  ];
  await openTrailDetail(await setUpTrail({ segments }));
  expect(getFigure('Unchecked')).toHaveTextContent(/250\sm/);
});

test('a break, which the length excludes, adds a total', async () => {
  const segments = [buildSegment(0, 200), buildSegment(300, 500)];
  await openTrailDetail(await setUpTrail({ segments }));
  expect(getFigure('Total with gaps')).toHaveTextContent(/500\sm/);
});

test('a hop, which the length includes, adds no total', async () => {
  const segments = [[...buildSegment(0, 100), ...buildSegment(250, 300)]];
  await openTrailDetail(await setUpTrail({ segments }));
  expect(screen.queryByText('Total with gaps')).toBeNull();
});

test('a review shows its author’s initials, also at 200% text', async () => {
  setFontScale(2);
  const { app, trailId } = await setUpTrail();
  const reviewer = await signInUser('joon', app.backend);
  await reviewer.callServer('reviewTrail', { trailId, rating: 4 });
  await openTrailDetail({ app, trailId });
  expect(
    within(screen.getByTestId('review-row')).getByText('J', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
