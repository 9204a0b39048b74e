import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { PAGE_SIZE } from '@evenway/core';
import {
  allocatePosition,
  buildEastwardLine,
  buildTrailInput,
  buildWalkInput,
} from './builders.ts';
import {
  signUp,
  type ContractTarget,
  type ContractUser,
} from './contractSuiteTarget.ts';

async function createPosts(author: ContractUser, postCount: number) {
  const { trail } = await author.call(
    'createTrail',
    buildTrailInput(buildEastwardLine(allocatePosition())),
  );
  const postIds = Array.from({ length: postCount }, () => randomUUID());
  for (const id of postIds) {
    await author.call('createPost', { id, trailId: trail.id });
  }
  return postIds;
}

export function defineSocialTests(target: ContractTarget): void {
  it('sends a friend request notice over the socket', async t => {
    const requester = await signUp(target);
    const addressee = await signUp(target);
    const socket = await addressee.openSocket();
    t.after(socket.close);
    await socket.waitForEvent('ready');
    await requester.call('requestFriend', { userId: addressee.id });
    const { notice } = await socket.waitForEvent('notice');
    assert.deepEqual(notice, {
      kind: 'friendRequest',
      nickname: requester.nickname,
    });
  });

  it('rejects a friend request while the reverse one is pending', async () => {
    const requester = await signUp(target);
    const addressee = await signUp(target);
    await requester.call('requestFriend', { userId: addressee.id });
    assert.equal(
      await addressee.getError('requestFriend', { userId: requester.id }),
      '409 requestWaiting',
    );
  });

  it('ranks the user and accepted friends by distance', async () => {
    const requester = await signUp(target);
    const addressee = await signUp(target);
    const { request } = await requester.call('requestFriend', {
      userId: addressee.id,
    });
    await addressee.call('acceptFriend', { requestId: request.id });
    // At 1 m/s the walk ends now, so it is in this week even in the week's first minute.
    const startMs = Date.now() - 200_000;
    await addressee.call(
      'uploadWalk',
      buildWalkInput(buildEastwardLine(allocatePosition(), 200), {}, startMs),
    );
    const { ranking } = await requester.call('ranking', {});
    assert.deepEqual(
      ranking.map(row => [row.userId, row.distanceM]),
      [
        [addressee.id, 200],
        [requester.id, 0],
      ],
    );
  });

  it('paginates the feed, newest first', async () => {
    const author = await signUp(target);
    const postIds = await createPosts(author, PAGE_SIZE + 1);
    const firstPage = await author.call('feed', {});
    const lastPage = await author.call('feed', {
      cursor: firstPage.nextCursor!,
    });
    assert.deepEqual(
      [...firstPage.posts, ...lastPage.posts].map(({ id }) => id),
      postIds.toReversed(),
    );
    assert.equal(lastPage.nextCursor, null);
  });

  it('hides a post from non-friends by default', async () => {
    await createPosts(await signUp(target), 1);
    const otherUser = await signUp(target);
    assert.deepEqual((await otherUser.call('feed', {})).posts, []);
  });

  it('sets and unsets a like idempotently', async () => {
    const author = await signUp(target);
    const [postId] = await createPosts(author, 1);
    await author.call('likePost', { postId });
    assert.equal((await author.call('likePost', { postId })).likeCount, 1);
    await author.call('unlikePost', { postId });
    assert.equal((await author.call('unlikePost', { postId })).likeCount, 0);
  });

  it('stores one review per user and trail', async () => {
    const firstUser = await signUp(target);
    const secondUser = await signUp(target);
    const input = buildTrailInput(buildEastwardLine(allocatePosition()));
    const trailId = input.id;
    await firstUser.call('createTrail', input);
    await firstUser.call('reviewTrail', { trailId, rating: 1 });
    await firstUser.call('reviewTrail', { trailId, rating: 5 });
    await secondUser.call('reviewTrail', { trailId, rating: 4 });
    const { trail, reviews } = await firstUser.call('trail', { trailId });
    assert.equal(trail.ratingAvg, 4.5);
    assert.equal(reviews.length, 2);
  });
}
