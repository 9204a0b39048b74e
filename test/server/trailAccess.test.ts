import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { calls, type CallName } from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildPinInput,
  buildWalkInput,
  createPin,
  importTrail,
} from '../support/builders.ts';
import {
  buildReportInput,
  createPost,
  makeFriends,
  signUpUsers,
} from '../support/socialBuilders.ts';
import type { TestClient } from '../support/testClient.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const EXPECTED_VIEWERS = {
  private: ['owner'],
  friends: ['owner', 'friend'],
  public: ['owner', 'friend', 'exFriend', 'stranger'],
  deleted: [],
  hidden: [],
};
type TrailState = keyof typeof EXPECTED_VIEWERS;
type AccessTable = Record<TrailState, string[]>;

const OWNER_ONLY: AccessTable = {
  ...EXPECTED_VIEWERS,
  friends: ['owner'],
  public: ['owner'],
};

const server = await startTestServer();
after(server.close);
const [owner, friend, exFriend, blocked, stranger] = await signUpUsers(
  server,
  5,
);
const users = { owner, friend, exFriend, blocked, stranger };
const viewers = { ...users, signedOut: server.anonymous };

/** Starts public and is used by everyone, so that a stale link or cache entry would leak it. */
async function createFixture(state: TrailState) {
  const position = allocatePosition();
  const line = buildEastwardLine(position);
  const name = `Access ${state} trail`;
  const { id: trailId } = await importTrail(owner, line, {
    name,
    trim: { startM: 0, endM: 0 },
  });
  const pin = await createPin(owner, position, { trailId });
  const post = await createPost(owner, trailId);
  const { review } = await owner.call('reviewTrail', { trailId, rating: 5 });
  for (const user of Object.values(users)) {
    await user.call('saveTrail', { trailId });
    await user.call('trailThumbnail', { trailId });
    await user.call('uploadWalk', buildWalkInput(line, { trailId }));
    await createPin(user, position, { trailId });
  }
  const ids = { trailId, pinId: pin.id, postId: post.id, reviewId: review.id };
  return { ...ids, state, name, position, line, bbox: buildBbox(position) };
}
type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function applyState({ state, trailId }: Fixture) {
  if (state === 'deleted') {
    await owner.call('deleteTrail', { trailId });
  } else if (state === 'hidden') {
    await server.sql('UPDATE trail SET hidden = true WHERE id = $1', [trailId]);
  } else {
    await owner.call('updateTrail', { trailId, visibility: state });
  }
}

await Promise.all(
  [friend, exFriend, blocked].map(user => makeFriends(owner, user)),
);
const fixtures = await Promise.all(
  (Object.keys(EXPECTED_VIEWERS) as TrailState[]).map(createFixture),
);
await Promise.all(fixtures.map(applyState));
await owner.call('unfriend', { userId: exFriend.id });
await owner.call('block', { userId: blocked.id });

type AccessCheck = (
  viewer: TestClient | TestUser,
  fixture: Fixture,
) => Promise<boolean>;
type InputBuilder = (fixture: Fixture) => object;

const checkedCalls = new Set<string>();

const mentionsTrail = (text: string, { trailId, name }: Fixture) =>
  text.includes(trailId) || text.includes(name);

/** Access means a 2xx status. */
function checkStatus(
  call: CallName,
  buildInput: InputBuilder = ({ trailId }) => ({ trailId }),
): AccessCheck {
  checkedCalls.add(call);
  return async (viewer, fixture) => {
    const response = await viewer.send(call, buildInput(fixture));
    const text = await response.text();
    const detail = await viewer.send('trail', { trailId: fixture.trailId });
    if (!response.ok && !detail.ok) {
      // Any other refusal would confirm that the trail exists.
      assert.equal(
        response.status,
        viewer === server.anonymous ? 401 : 404,
        text,
      );
      assert.equal(text, await detail.text());
    }
    return response.ok;
  };
}

/** Access means that the reply contains the trail's id or name. */
function checkReply(
  call: CallName,
  buildInput: InputBuilder = () => ({}),
): AccessCheck {
  checkedCalls.add(call);
  return async (viewer, fixture) => {
    const response = await viewer.send(call, buildInput(fixture));
    const text = await response.text();
    assert.equal(
      response.status,
      viewer === server.anonymous ? 401 : 200,
      text,
    );
    return mentionsTrail(text, fixture);
  };
}

const checkSocket: AccessCheck = async (viewer, fixture) => {
  const { bbox, position, trailId } = fixture;
  const isSignedIn = 'openSocket' in viewer;
  const socket = await (isSignedIn
    ? viewer.openSocket()
    : openTestSocket(server.url));
  socket.send({ type: 'watch', bbox });
  const controlSocket = await owner.openSocket(bbox);
  if (isSignedIn) {
    await socket.watch(bbox);
  }
  const { id } = await createPin(owner, position, { trailId });
  await (isSignedIn ? socket : controlSocket).next(
    'pin',
    ({ pin }) => pin.id === id,
  );
  socket.close();
  controlSocket.close();
  await socket.closed;
  return mentionsTrail(JSON.stringify(socket.messages), fixture);
};

// The checks that write come last, so that their rows cannot push a fixture off a list's first page.
const CHECKS: [name: string, check: AccessCheck, expected?: AccessTable][] = [
  ['nearby trails', checkReply('nearbyTrails', ({ position }) => position)],
  ['trails in view', checkReply('trailsInView', ({ bbox }) => ({ bbox }))],
  ['name search', checkReply('places', ({ name }) => ({ q: name }))],
  ['detail', checkStatus('trail')],
  ['thumbnail', checkStatus('trailThumbnail')],
  ['GPX export', checkStatus('trailGpx')],
  ['review list', checkStatus('reviews')],
  ['feed', checkReply('feed')],
  ['saved trails', checkReply('savedTrails')],
  ['past walks', checkReply('myWalks')],
  ['own pins', checkReply('myPins')],
  ['pins in view', checkReply('pinsInView', ({ bbox }) => ({ bbox }))],
  ['pin detail', checkReply('pin', ({ pinId }) => ({ pinId }))],
  ['own trails', checkReply('myTrails'), OWNER_ONLY],
  ['untrimmed original', checkStatus('trailOriginal'), OWNER_ONLY],
  ['socket', checkSocket],
  ['save', checkStatus('saveTrail')],
  [
    'review',
    checkStatus('reviewTrail', ({ trailId }) => ({ trailId, rating: 3 })),
  ],
  ['like', checkStatus('likePost', ({ postId }) => ({ postId }))],
  ['unlike', checkStatus('unlikePost', ({ postId }) => ({ postId }))],
  [
    'new pin',
    checkReply('createPin', ({ position, trailId }) =>
      buildPinInput(position, { trailId }),
    ),
  ],
  [
    'pin comment',
    checkReply('commentOnPin', ({ pinId }) => ({
      id: randomUUID(),
      pinId,
      body: 'Seen',
    })),
  ],
  [
    'new walk',
    checkReply('uploadWalk', ({ line, trailId }) =>
      buildWalkInput(line, { trailId }),
    ),
  ],
  [
    'trail report',
    checkStatus('report', ({ trailId }) => buildReportInput('trail', trailId)),
  ],
  [
    'post report',
    checkStatus('report', ({ postId }) => buildReportInput('post', postId)),
  ],
  [
    'review report',
    checkStatus('report', ({ reviewId }) =>
      buildReportInput('review', reviewId),
    ),
  ],
  [
    'new post',
    checkStatus('createPost', ({ trailId }) => ({ id: randomUUID(), trailId })),
    { ...EXPECTED_VIEWERS, private: [], friends: ['owner'] },
  ],
  [
    'edit',
    checkStatus('updateTrail', ({ trailId }) => ({
      trailId,
      description: 'Edited',
    })),
    OWNER_ONLY,
  ],
];

for (const [name, hasAccess, expected = EXPECTED_VIEWERS] of CHECKS) {
  test(`trail access: ${name}`, async () => {
    const actual: Record<string, string[]> = {};
    for (const fixture of fixtures) {
      actual[fixture.state] = [];
      for (const [role, viewer] of Object.entries(viewers)) {
        if (await hasAccess(viewer, fixture)) {
          actual[fixture.state].push(role);
        }
      }
    }
    assert.deepEqual(actual, expected);
  });
}

test("the share page describes public trails only, even with the owner's token", async () => {
  for (const { state, trailId, name } of fixtures) {
    const headers = { Authorization: `Bearer ${owner.accessToken}` };
    const response = await fetch(`${server.url}/share/${trailId}`, { headers });
    assert.equal(response.status, state === 'public' ? 200 : 404, state);
    assert.equal(
      (await response.text()).includes(name),
      state === 'public',
      state,
    );
  }
});

const canDelete = checkStatus('deleteTrail');

test('nobody but the owner can delete a trail', async () => {
  for (const fixture of fixtures) {
    for (const viewer of Object.values(viewers).filter(
      viewer => viewer !== owner,
    )) {
      assert.equal(await canDelete(viewer, fixture), false, fixture.state);
    }
  }
});

for (const call of ['unsaveTrail', 'deleteReview'] as const) {
  checkedCalls.add(call);
  test(`${call} replies the same for every trail and for an unknown id`, async () => {
    for (const { trailId } of [...fixtures, { trailId: randomUUID() }]) {
      assert.deepEqual(await stranger.call(call, { trailId }), {});
    }
  });
}

test('every call with a trail id in its path is checked above', () => {
  const uncheckedCalls = Object.entries(calls)
    .filter(
      ([name, { path }]) =>
        path.includes(':trailId') && !checkedCalls.has(name),
    )
    .map(([name]) => name);
  assert.deepEqual(uncheckedCalls, []);
});
