import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { formatRefusal, runConcurrently } from '../support/builders.ts';
import {
  createPost,
  createTrail,
  findInFeed,
  makeFriends,
  signUpUsers,
  uploadWalkEndingAt,
} from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const [author, friend, stranger] = await signUpUsers(server, 3);
await makeFriends(author, friend);
const { id: trailId } = await createTrail(stranger);

test('the feed is empty before anyone posts', async () => {
  assert.deepEqual(await author.call('feed'), { posts: [], nextCursor: null });
});

test('a post is for friends by default', async () => {
  const { post } = await author.call('createPost', {
    id: randomUUID(),
    trailId,
  });
  assert.deepEqual(await findInFeed(author, post.id), post);
  assert.deepEqual(await findInFeed(friend, post.id), post);
  assert.equal(await findInFeed(stranger, post.id), undefined);
});

test('a public post reaches strangers', async () => {
  const post = await createPost(author, trailId, {
    caption: '<b>좋아요</b> & more',
  });
  assert.equal(
    (await findInFeed(stranger, post.id))?.caption,
    '<b>좋아요</b> & more',
  );
});

test('unfriending removes friends-only posts from the feed', async () => {
  const exFriend = await server.signUp();
  await makeFriends(author, exFriend);
  const post = await createPost(author, trailId, { audience: 'friends' });
  await author.call('unfriend', { userId: exFriend.id });
  assert.equal(await findInFeed(exFriend, post.id), undefined);
});

test('a block hides public posts in both directions', async () => {
  const [blocker, blocked] = await signUpUsers(server, 2);
  const blockerPost = await createPost(blocker, trailId);
  const blockedPost = await createPost(blocked, trailId);
  await blocker.call('block', { userId: blocked.id });
  assert.equal(await findInFeed(blocked, blockerPost.id), undefined);
  assert.equal(await findInFeed(blocker, blockedPost.id), undefined);
});

test('sharing a private trail asks its owner to widen it', async () => {
  const trail = await createTrail(author, { visibility: 'private' });
  const refusal = await author.refusal('createPost', {
    id: randomUUID(),
    trailId: trail.id,
  });
  assert.equal(formatRefusal(refusal), '409 trailPrivate');
});

test("a friend cannot share the owner's friends-only trail", async () => {
  const trail = await createTrail(author, { visibility: 'friends' });
  const refusal = await friend.refusal('createPost', {
    id: randomUUID(),
    trailId: trail.id,
  });
  assert.equal(formatRefusal(refusal), '403 trailNotYours');
});

test("a post exposes only its walk's distance and duration", async () => {
  const { walk } = await uploadWalkEndingAt(author, '2026-03-10T10:00Z', 240);
  const post = await createPost(author, trailId, { walkId: walk.id });
  assert.deepEqual(post.walk, { distanceM: 240, durationS: walk.durationS });
});

test("a post cannot refer to another user's walk", async () => {
  const { walk } = await uploadWalkEndingAt(friend, '2026-03-10T10:00Z');
  const refusal = await author.refusal('createPost', {
    id: randomUUID(),
    trailId,
    walkId: walk.id,
  });
  assert.equal(refusal.status, 404);
});

test("a post takes the author's review rating only if `rating` is omitted", async () => {
  await friend.call('reviewTrail', { trailId, rating: 4 });
  const posts = await Promise.all(
    [undefined, 2, null].map(rating => createPost(friend, trailId, { rating })),
  );
  assert.deepEqual(
    posts.map(post => post.rating),
    [4, 2, null],
  );
});

test('concurrent retries of a post return the same stored post', async () => {
  const id = randomUUID();
  const posts = await runConcurrently(8, () =>
    createPost(author, trailId, { id }),
  );
  assert.deepEqual(posts, Array(8).fill(posts[0]));
});

test("another user's post id is refused", async () => {
  const { id } = await createPost(author, trailId);
  assert.equal(
    formatRefusal(await friend.refusal('createPost', { id, trailId })),
    '409 idTaken',
  );
});

test('deleting a post removes it from the feed, and can be retried', async () => {
  const { id: postId } = await createPost(author, trailId);
  await friend.call('likePost', { postId });
  await author.call('deletePost', { postId });
  await author.call('deletePost', { postId });
  assert.equal(await findInFeed(friend, postId), undefined);
});

test('a late retry does not restore a deleted post', async () => {
  const { id } = await createPost(author, trailId);
  await author.call('deletePost', { postId: id });
  assert.equal(
    (await author.refusal('createPost', { id, trailId })).code,
    'deleted',
  );
});

test('only the author can delete a post', async () => {
  const { id: postId } = await createPost(author, trailId, {
    audience: 'friends',
  });
  assert.equal((await friend.refusal('deletePost', { postId })).status, 403);
  assert.equal((await stranger.refusal('deletePost', { postId })).status, 404);
});

test('a stranger cannot like a friends-only post', async () => {
  const { id: postId } = await createPost(author, trailId, {
    audience: 'friends',
  });
  assert.equal((await stranger.refusal('likePost', { postId })).status, 404);
  assert.equal((await findInFeed(author, postId))?.likeCount, 0);
});

test('`liked` is true only for the user who liked', async () => {
  const { id: postId } = await createPost(author, trailId);
  assert.deepEqual(await friend.call('likePost', { postId }), {
    likeCount: 1,
    liked: true,
  });
  assert.equal((await findInFeed(friend, postId))?.liked, true);
  assert.equal((await findInFeed(author, postId))?.liked, false);
});

test('concurrent duplicate likes and unlikes count each user once', async () => {
  const { id: postId } = await createPost(author, trailId);
  const likers = await signUpUsers(server, 12);
  await Promise.all(
    [...likers, ...likers].map(user => user.call('likePost', { postId })),
  );
  assert.equal((await findInFeed(author, postId))?.likeCount, 12);
  const unlikers = likers.slice(0, 5);
  await Promise.all(
    [...unlikers, ...unlikers].map(user => user.call('unlikePost', { postId })),
  );
  assert.equal((await findInFeed(author, postId))?.likeCount, 7);
});
