import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PAGE_SIZE } from '@evenway/core';
import { uploadPhoto } from '../support/builders.ts';
import {
  createPost,
  createTrail,
  signUpUsers,
} from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const owner = await server.signUp();
const reviewers = await signUpUsers(server, PAGE_SIZE + 5);
const [reviewer, otherReviewer] = reviewers;

async function getRating(trailId: string) {
  const { trail } = await owner.call('trail', { trailId });
  return { average: trail.ratingAvg, count: trail.ratingCount };
}

test('a second submission edits the first review', async () => {
  const { id: trailId } = await createTrail(owner);
  const { review } = await reviewer.call('reviewTrail', {
    trailId,
    rating: 2,
    body: 'Bumpy',
  });
  await reviewer.call('reviewTrail', { trailId, rating: 5, body: 'Repaved' });
  const { reviews } = await owner.call('reviews', { trailId });
  assert.deepEqual(reviews, [{ ...review, rating: 5, body: 'Repaved' }]);
  assert.deepEqual(await getRating(trailId), { average: 5, count: 1 });
});

test("a review carries its author's avatar", async () => {
  const { id: trailId } = await createTrail(owner);
  const avatarUrl = await uploadPhoto(reviewer);
  await reviewer.call('updateMe', { avatarUrl });
  await reviewer.call('reviewTrail', { trailId, rating: 5 });
  const { reviews } = await owner.call('trail', { trailId });
  assert.equal(reviews[0].avatarUrl, avatarUrl);
});

test('deleting a review recomputes the average', async () => {
  const { id: trailId } = await createTrail(owner);
  await reviewer.call('reviewTrail', { trailId, rating: 1 });
  await otherReviewer.call('reviewTrail', { trailId, rating: 4 });
  assert.deepEqual(await getRating(trailId), { average: 2.5, count: 2 });
  await reviewer.call('deleteReview', { trailId });
  assert.deepEqual(await getRating(trailId), { average: 4, count: 1 });
});

test('a review can be deleted after its trail becomes private', async () => {
  const { id: trailId } = await createTrail(owner);
  await reviewer.call('reviewTrail', { trailId, rating: 1 });
  await owner.call('updateTrail', { trailId, visibility: 'private' });
  await reviewer.call('deleteReview', { trailId });
  assert.deepEqual(await getRating(trailId), { average: 0, count: 0 });
});

test("a post's rating does not affect the average", async () => {
  const { id: trailId } = await createTrail(owner);
  await createPost(reviewer, trailId, { rating: 5 });
  assert.deepEqual(await getRating(trailId), { average: 0, count: 0 });
});

test('concurrent conflicting reviews leave one row per user and a matching average', async () => {
  const { id: trailId } = await createTrail(owner);
  await Promise.all(
    reviewers.flatMap(user =>
      [1, 5].map(rating => user.call('reviewTrail', { trailId, rating })),
    ),
  );
  const [stored] = await server.sql(
    'SELECT round(avg(rating), 2) AS average, count(*) FROM review WHERE trail_id = $1',
    [trailId],
  );
  assert.equal(stored.count, reviewers.length);
  assert.deepEqual(await getRating(trailId), stored);
});

test('paging returns every review once', async () => {
  const { id: trailId } = await createTrail(owner);
  await Promise.all(
    reviewers.map(user => user.call('reviewTrail', { trailId, rating: 3 })),
  );
  const firstPage = await owner.call('reviews', { trailId });
  const lastPage = await owner.call('reviews', {
    trailId,
    cursor: firstPage.nextCursor!,
  });
  assert.equal(lastPage.nextCursor, null);
  assert.deepEqual(
    [...firstPage.reviews, ...lastPage.reviews]
      .map(review => review.userId)
      .sort(),
    reviewers.map(user => user.id).sort(),
  );
});

test("a blocked user's review is omitted from the list and the detail", async () => {
  const { id: trailId } = await createTrail(owner);
  const blocker = await server.signUp();
  await reviewer.call('reviewTrail', { trailId, rating: 1 });
  await blocker.call('block', { userId: reviewer.id });
  assert.deepEqual((await blocker.call('reviews', { trailId })).reviews, []);
  assert.deepEqual((await blocker.call('trail', { trailId })).reviews, []);
});

test('a rating that is not an integer from 1 to 5 is refused', async () => {
  const { id: trailId } = await createTrail(owner);
  for (const rating of [0, 6, 3.5, 'five', null]) {
    const { status, field } = await reviewer.refusal('reviewTrail', {
      trailId,
      rating,
    });
    assert.deepEqual([status, field], [400, 'rating']);
  }
});
