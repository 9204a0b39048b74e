import { PAGE_SIZE } from '@evenway/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FlatList, RefreshControl, ScrollView } from 'react-native';
import { buildHttpFailure } from '../support/testApp.ts';
import {
  pressButton,
  renderApp,
  resolveAfterMs,
  runAndFlush,
  signInUser,
} from './renderApp.tsx';

const VIEWPORT = { x: 0, y: 0, width: 390, height: 700 };
const CONTENT_SIZE = { width: 390, height: 8000 };
const REPLY_DELAY_S = 10;

const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;
const getPosts = () => getList().props.data;
const getRefreshControl = () => getList().findByType(RefreshControl);
const pullToRefresh = () =>
  runAndFlush(() => fireEvent(getRefreshControl(), 'refresh'));
const waitForDelayedReply = () => runAndFlush(() => {}, REPLY_DELAY_S);

/** Sends the native events from which VirtualizedList decides to call onEndReached. */
async function scrollToEnd(remainingPx = 0) {
  const { props } = getList().findByType(ScrollView);
  const y = CONTENT_SIZE.height - VIEWPORT.height - remainingPx;
  await runAndFlush(() => {
    props.onLayout({ nativeEvent: { layout: VIEWPORT } });
    props.onContentSizeChange(CONTENT_SIZE.width, CONTENT_SIZE.height);
  });
  await runAndFlush(() =>
    props.onScroll({
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: CONTENT_SIZE,
        layoutMeasurement: VIEWPORT,
      },
    }),
  );
}

/** Opens the first of three pages. */
async function openFeed() {
  const app = await signInUser('mina');
  const author = await signInUser('joon', app.backend);
  const trailId = await author.publishTrail();
  const createPost = (caption = '') =>
    author.callServer('createPost', {
      id: randomUUID(),
      trailId,
      caption,
      audience: 'public',
    });
  for (let index = 0; index < 2 * PAGE_SIZE + 1; index++) {
    await createPost();
  }
  await renderApp(app);
  await pressButton('Feed');
  const delayReply = () =>
    app.setFaults({ feed: resolveAfterMs(REPLY_DELAY_S * 1000) });
  return { app, createPost, delayReply };
}

test('the next page loads one screen before the end of the list', async () => {
  await openFeed();
  await scrollToEnd(VIEWPORT.height);
  expect(getPosts()).toHaveLength(2 * PAGE_SIZE);
});

test('reaching the end during a refetch loads the next page after it', async () => {
  const { delayReply } = await openFeed();
  delayReply();
  await pullToRefresh();
  await scrollToEnd();
  await waitForDelayedReply();
  expect(getPosts()).toHaveLength(2 * PAGE_SIZE);
});

test('reaching the end twice during one fetch loads one page', async () => {
  const { delayReply } = await openFeed();
  delayReply();
  await scrollToEnd();
  await scrollToEnd(3 * VIEWPORT.height);
  await scrollToEnd();
  await waitForDelayedReply();
  expect(getPosts()).toHaveLength(2 * PAGE_SIZE);
});

test('a failed next page is requested again only by "Try again"', async () => {
  const { app } = await openFeed();
  app.setFaults({ feed: buildHttpFailure(500) });
  await scrollToEnd();
  expect(app.countCalls('feed')).toBe(2);
  app.setFaults({});
  await pressButton('Try again');
  expect(getPosts()).toHaveLength(2 * PAGE_SIZE);
});

test('pull to refresh shows a new post', async () => {
  const { createPost } = await openFeed();
  await createPost('Newest');
  await pullToRefresh();
  expect(screen.getByText('Newest')).toBeOnTheScreen();
});

test('pull to refresh keeps the loaded pages', async () => {
  await openFeed();
  await scrollToEnd();
  await pullToRefresh();
  expect(getPosts()).toHaveLength(2 * PAGE_SIZE);
});

test('pull to refresh during a next-page fetch refetches after it', async () => {
  const { createPost, delayReply } = await openFeed();
  delayReply();
  await scrollToEnd();
  await createPost('Newest');
  await pullToRefresh();
  await waitForDelayedReply();
  expect(getPosts()[0].caption).toBe('Newest');
});

test('a failed pull to refresh stops the spinner and keeps the posts', async () => {
  const { app } = await openFeed();
  app.setFaults({ feed: buildHttpFailure(500) });
  await pullToRefresh();
  expect(getRefreshControl().props.refreshing).toBe(false);
  expect(getPosts()).toHaveLength(PAGE_SIZE);
});
