import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { boundsOf, padBounds, PAGE_SIZE, toBbox } from '@evenway/core';
import { createElement } from 'react';
import { Provider } from 'react-redux';
import renderer from 'react-test-renderer';
import { usePagedRead, useRead } from '../../mobile/src/hooks/useRead.ts';
import { useAppSelector } from '../../mobile/src/hooks/useStore.ts';
import { useWrite } from '../../mobile/src/hooks/useWrite.ts';
import { selectWithPendingPins } from '../../mobile/src/store/outbox/selectors.ts';
import { selectNearbyOrigin } from '../../mobile/src/store/position/slice.ts';
import { selectSavedTrails } from '../../mobile/src/store/savedTrails/slice.ts';
import {
  selectFollowed,
  selectWalk,
} from '../../mobile/src/store/walk/selectors.ts';
import {
  advanceSeconds,
  buildHttpFailure,
  installTestHooks,
  resolveAfterSeconds,
  startFollowingApp,
  startSignedInApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

const mountedRoots = [];
afterEach(() =>
  renderer.act(() => mountedRoots.splice(0).forEach(root => root.unmount())),
);
installTestHooks();
Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

const NO_RESPONSE = new Promise(() => {});

/** Runs `action`, then advances one second and flushes React's updates. */
async function runAndFlush(action: () => unknown) {
  await renderer.act(async () => void action());
  await renderer.act(() => advanceSeconds(1));
}

async function renderHook<Value, Input>(
  app: TestApp,
  useValue: (input: Input) => Value,
  initialInput?: Input,
) {
  function HookHost({ input }: { input: Input }) {
    hook.value = useValue(input);
    hook.renderCount += 1;
    return null;
  }
  const createTree = (input?: Input) =>
    createElement(
      Provider,
      { store: app.store },
      createElement(HookHost, { input }),
    );
  let root;
  const hook = {
    value: undefined as Value,
    renderCount: 0,
    setInput: (input: Input) =>
      runAndFlush(() => root.update(createTree(input))),
  };
  await runAndFlush(() => (root = renderer.create(createTree(initialInput))));
  mountedRoots.push(root);
  return hook;
}

async function renderTrailRead() {
  const app = await startSignedInApp();
  const trailId = await app.publishTrail();
  const read = await renderHook(app, () => useRead('trail', { trailId }));
  assert.equal(read.value.data?.trail.id, trailId);
  return { app, trailId, read };
}

test('GPS fixes do not re-render what selects the cards, trail lines and pins', async () => {
  const { app } = await startFollowingApp([250]);
  await app.emitNextFix(toPoint(0));
  const bbox = toBbox(padBounds(boundsOf([toPoint(0)]), 400));
  const hook = await renderHook(app, () => {
    const fetchedPins = useRead('pinsInView', { bbox }).data?.pins;
    return {
      cards: useRead('nearbyTrails', useAppSelector(selectNearbyOrigin)).data,
      lines: useRead('trailsInView', { bbox }).data,
      pins: useAppSelector(state => selectWithPendingPins(state, fetchedPins)),
      savedTrails: useAppSelector(selectSavedTrails),
      followed: useAppSelector(selectFollowed),
      walk: useAppSelector(selectWalk),
    };
  });
  assert.equal(hook.value.cards?.trails.length, 1);
  const { renderCount } = hook;
  await renderer.act(() => app.walkEast(0, 40));
  assert.equal(hook.renderCount, renderCount);
});

test('useRead keeps the data reference across a refetch of equal data', async () => {
  const { app, read } = await renderTrailRead();
  const { data } = read.value;
  await runAndFlush(read.value.refetch);
  assert.equal(app.countCalls('trail'), 2);
  assert.equal(read.value.data, data);
});

test('useRead drops its data after a 404, also during the next refetch', async () => {
  const { app, trailId, read } = await renderTrailRead();
  await runAndFlush(() => app.callServer('deleteTrail', { trailId }));
  assert.equal(read.value.failure?.status, 404);
  assert.equal(read.value.data, undefined);
  app.setFaults({ trail: NO_RESPONSE });
  await runAndFlush(read.value.refetch);
  assert.equal(read.value.data, undefined);
});

test('useRead makes no request for a null input', async () => {
  const app = await startSignedInApp();
  const read = await renderHook(app, () => useRead('nearbyTrails', null));
  await runAndFlush(read.value.refetch);
  assert.equal(app.countCalls('nearbyTrails'), 0);
});

for (const keepPrevious of [true, false]) {
  test(`with keepPrevious=${keepPrevious}, useRead ${keepPrevious ? 'keeps' : 'drops'} its data while a new input loads`, async () => {
    const app = await startSignedInApp();
    const read = await renderHook(
      app,
      input => useRead('nearbyTrails', input, { keepPrevious }),
      toPoint(0),
    );
    app.setFaults({ nearbyTrails: NO_RESPONSE });
    await read.setInput(toPoint(200));
    assert.equal(read.value.data !== undefined, keepPrevious);
  });
}

async function renderTwoPageFeed() {
  const app = await startSignedInApp();
  const trailId = await app.publishTrail();
  const createPost = () =>
    app.callServer('createPost', { id: randomUUID(), trailId });
  for (let index = 0; index < PAGE_SIZE + 2; index++) {
    await createPost();
  }
  const feed = await renderHook(app, () => usePagedRead('feed', {}));
  const getPosts = () => feed.value.data!.flatMap(page => page.posts);
  return { app, feed, createPost, getPosts };
}

test('a failed next page sets only moreFailure, and can be retried', async () => {
  const { app, feed, getPosts } = await renderTwoPageFeed();
  app.setFaults({ feed: buildHttpFailure(500) });
  await runAndFlush(feed.value.fetchMore);
  assert.deepEqual(feed.value.moreFailure, buildHttpFailure(500));
  assert.deepEqual(
    [feed.value.failure, feed.value.keptAtMs],
    [undefined, undefined],
  );
  app.setFaults({});
  await runAndFlush(feed.value.fetchMore);
  assert.equal(getPosts().length, PAGE_SIZE + 2);
  assert.deepEqual(
    [feed.value.hasMore, feed.value.moreFailure],
    [false, undefined],
  );
});

test('the feed loads from the cache after an offline cold start', async () => {
  const { app, feed } = await renderTwoPageFeed();
  const expectedPages = feed.value.data;
  app.phone.online = false;
  await runAndFlush(app.launch);
  const cachedFeed = await renderHook(app, () => usePagedRead('feed', {}));
  assert.deepEqual(cachedFeed.value.data, expectedPages);
  assert.ok(cachedFeed.value.keptAtMs);
});

test('a like updates the feed without a refetch', async () => {
  const { app, getPosts } = await renderTwoPageFeed();
  await runAndFlush(() =>
    app.callServer('likePost', { postId: getPosts()[0].id }),
  );
  assert.equal(getPosts()[0].likeCount, 1);
  assert.equal(app.countCalls('feed'), 1);
});

test('a new post refetches every loaded page', async () => {
  const { feed, createPost, getPosts } = await renderTwoPageFeed();
  await runAndFlush(feed.value.fetchMore);
  await runAndFlush(createPost);
  assert.equal(getPosts().length, PAGE_SIZE + 3);
});

test('useWrite is busy while its request is in flight', async () => {
  const app = await startSignedInApp();
  const write = await renderHook(app, () => useWrite('updateMe'));
  app.setFaults({ updateMe: resolveAfterSeconds(1.5) });
  await runAndFlush(() => write.value.send({ nickname: 'mina2' }));
  assert.equal(write.value.busy, true);
  await renderer.act(() => advanceSeconds(1));
  assert.equal(write.value.busy, false);
});

test("useWrite exposes the server's error until reset", async () => {
  const app = await startSignedInApp('mina');
  await startSignedInApp('joon', app.backend);
  const write = await renderHook(app, () => useWrite('updateMe'));
  await runAndFlush(() => write.value.send({ nickname: 'JOON' }));
  assert.equal(write.value.failure?.code, 'nicknameTaken');
  await runAndFlush(write.value.reset);
  assert.equal(write.value.failure, undefined);
});
