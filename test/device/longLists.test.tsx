import { boundsOf, encodeLine } from '@evenway/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ScrollView, VirtualizedList } from 'react-native';
import { toPoint } from '../support/testApp.ts';
import {
  emitFix,
  openTrailLink,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
  typeText,
} from './renderApp.tsx';

const ROW_COUNT = 100;
const MAX_MOUNTED_ROW_COUNT = 20;
/** Every row displays this text once. */
const ROW_TEXT = 'Sample row';

const buildRows = (row: object) =>
  Array.from({ length: ROW_COUNT }, (_, index) => ({
    ...row,
    ...toPoint(index),
    id: randomUUID(),
  }));

/** Returns a reply of ROW_COUNT rows for each call that returns a long list. */
async function buildLongReplies(app, trailId: string) {
  const pinId = await app.dropPin(toPoint(0, 2000));
  const { pin } = await app.callServer('pin', { pinId });
  const { trail } = await app.callServer('trail', { trailId });
  const { review } = await app.callServer('reviewTrail', {
    trailId,
    rating: 4,
  });
  const { post } = await app.callServer('createPost', {
    id: randomUUID(),
    trailId,
  });
  const trails = buildRows({ ...trail, name: ROW_TEXT });
  const pins = buildRows({ ...pin, note: ROW_TEXT });
  const walk = {
    kind: 'follow',
    status: 'finished',
    trailName: ROW_TEXT,
    startedAt: pin.createdAt,
    distanceM: 300,
    durationS: 300,
  };
  const landmark = {
    kind: 'bench',
    name: ROW_TEXT,
    outline: encodeLine([toPoint(0)]),
  };
  return {
    feed: { posts: buildRows({ ...post, caption: ROW_TEXT }) },
    landmarksInView: { landmarks: buildRows(landmark) },
    myPins: { pins },
    myTrails: { trails },
    myWalks: { walks: buildRows(walk) },
    nearbyTrails: { trails, cityTrails: 'ready' },
    pinsInView: { pins },
    places: { places: buildRows({ kind: 'park', name: ROW_TEXT }) },
    reviews: { reviews: buildRows({ ...review, body: ROW_TEXT }) },
    savedTrails: { trails },
  };
}

async function openMap(app) {
  const MapView = jest.fn(() => null);
  await renderApp(app, { MapView });
  await emitFix(app, 0);
  const [{ onRegionChange }] = MapView.mock.lastCall;
  const bounds = boundsOf([toPoint(-500, -500), toPoint(500, 500)]);
  await runAndFlush(() =>
    onRegionChange({ bounds, center: toPoint(0), zoom: 16, byGesture: false }),
  );
}

async function openFromMe(buttonName: RegExp) {
  await pressButton(/^Me\b/);
  await pressButton(buttonName);
}

async function openMapList(topic: string) {
  await pressButton('List');
  await runAndFlush(() =>
    fireEvent.press(screen.getByRole('radio', { name: topic })),
  );
}

async function openReviews(app, trailId: string) {
  for (const nickname of ['ara', 'bomi', 'joon', 'sora']) {
    const reviewer = await signInUser(nickname, app.backend);
    await reviewer.callServer('reviewTrail', { trailId, rating: 3 });
  }
  await openTrailLink(app, trailId);
  await pressButton('See all reviews');
}

function expectVirtualisedList(rowText: string) {
  const list = screen.UNSAFE_getAllByType(VirtualizedList).at(-1)!;
  const mountedRows = screen.getAllByText(new RegExp(rowText));
  expect(list.props.getItemCount(list.props.data)).toBeGreaterThanOrEqual(
    ROW_COUNT,
  );
  expect(mountedRows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  // Inside a ScrollView, a list is as tall as its content and mounts every row.
  for (let ancestor = list.parent; ancestor; ancestor = ancestor.parent) {
    expect(ancestor.type).not.toBe(ScrollView);
  }
}

test.each([
  ['the card strip', 'nearbyTrails', () => {}],
  ['the map’s trail list', 'nearbyTrails', () => pressButton('List')],
  ['the map’s pin list', 'pinsInView', () => openMapList('Obstacles')],
  ['the map’s landmark list', 'landmarksInView', () => openMapList('Features')],
  ['the place search', 'places', () => typeText('Search places', 'park')],
  ['Feed', 'feed', () => pressButton('Feed')],
  ['Reviews', 'reviews', openReviews],
  ['My trails', 'myTrails', () => openFromMe(/^My trails/)],
  ['My walks', 'myWalks', () => openFromMe(/^My walks/)],
  ['My pins', 'myPins', () => openFromMe(/^My pins/)],
  ['Saved trails', 'savedTrails', () => openFromMe(/^Saved trails/)],
])('%s is virtualised', async (_listName, callName, openList) => {
  const app = await signInUser('mina');
  const trailId = await app.publishTrail();
  const reply = (await buildLongReplies(app, trailId))[callName];
  const callBackend = app.backend.call;
  app.backend.call = async (name, ...args) =>
    name === callName ? { ok: true, reply } : callBackend(name, ...args);
  await openMap(app);
  await openList(app, trailId);
  expectVirtualisedList(ROW_TEXT);
});

test('Uploads is virtualised', async () => {
  const app = await signInUser('mina');
  app.phone.setOnline(false);
  for (let index = 0; index < ROW_COUNT; index++) {
    await app.dropPin(toPoint(index));
  }
  await renderApp(app);
  await openFromMe(/^Uploads/);
  expectVirtualisedList('Pin: Step');
});
