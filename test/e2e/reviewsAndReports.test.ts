import { TEXT_LIMITS } from '@evenway/core';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import {
  allocatePosition,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
} from '../support/builders.ts';
import { createPost, makeFriends } from '../support/socialBuilders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { confirmMenuItem, selectMenuItem } from './support/dialogs.ts';
import { openTrailLink } from './support/walkActions.ts';

const evenway = await setUpEvenway();
const REPORT_FIELDS = { reason: 'spam', note: 'An advertisement' };

/** Opens a phone for `user`, and creates a public trail owned by `author`. */
async function setUpTrail() {
  const user = await evenway.signUp();
  const author = await evenway.signUp();
  const points = buildEastwardLine(allocatePosition());
  const { trail } = await author.call('createTrail', buildTrailInput(points));
  const phone = await evenway.openPhone({ user });
  return { user, author, points, trail, trailId: trail.id, phone };
}

async function setUpPinDetail() {
  const { phone, user, author, points, trailId } = await setUpTrail();
  const { pin } = await author.call('createPin', buildPinInput(points[5]));
  const commentId = randomUUID();
  await author.call('commentOnPin', {
    id: commentId,
    pinId: pin.id,
    action: 'none',
    body: 'Buy now',
  });
  await openTrailLink(phone, trailId);
  await phone
    .getButton(/^Step\b/)
    .first()
    .click();
  return { phone, user, author, pinId: pin.id, commentId };
}

const getReviewField = ({ page }: Phone) =>
  page.getByRole('textbox', { name: 'Your review' });
const getStar = ({ page }: Phone, rating: number) =>
  page.getByRole('radio', { name: `${rating} star` });

async function listReviews(user: ApiUser, trailId: string) {
  const { reviews } = await user.call('reviews', { trailId });
  return reviews.map(({ rating, body }) => ({ rating, body }));
}

async function submitReport(phone: Phone, subject: string) {
  await selectMenuItem(phone, subject, 'Report');
  await phone.page.getByRole('radio', { name: 'Spam' }).click();
  await phone.page
    .getByRole('textbox', { name: 'Details' })
    .fill(REPORT_FIELDS.note);
  await phone.pressButton('Send report');
  await phone.pressButton('Done');
  await phone.getButton(`More for ${subject}`).waitFor();
}

async function assertReported(
  reporter: ApiUser,
  target: string,
  targetId: string,
) {
  const rows = await evenway.runSql(
    'SELECT target, target_id AS "targetId", reason, note FROM report WHERE reporter_id = $1',
    [reporter.id],
  );
  assert.deepEqual(rows, [{ target, targetId, ...REPORT_FIELDS }]);
}

test('a new review appears on Trail Detail with the new average', async () => {
  const { phone, author, trailId } = await setUpTrail();
  await author.call('reviewTrail', { trailId, rating: 5 });
  await openTrailLink(phone, trailId);
  await phone.pressButton('Write review');
  await getStar(phone, 4).click();
  await getReviewField(phone).fill('Wide and level');
  await phone.pressButton('Save review');
  await phone.page
    .getByTestId('review-row')
    .getByText('Wide and level')
    .waitFor();
  await phone.page.getByRole('img', { name: 'Rated 4.5 out of 5' }).waitFor();
});

test('a second submission edits the first review', async () => {
  const { phone, user, trailId } = await setUpTrail();
  await user.call('reviewTrail', { trailId, rating: 5, body: 'Level' });
  await openTrailLink(phone, trailId);
  await phone.pressButton('Edit review');
  await getStar(phone, 2).click();
  await phone.pressButton('Save review');
  await phone.getButton('Start walk').waitFor();
  assert.deepEqual(await listReviews(user, trailId), [
    { rating: 2, body: 'Level' },
  ]);
});

test('a review without a rating is refused', async () => {
  const { phone, trailId } = await setUpTrail();
  await openTrailLink(phone, trailId);
  await phone.pressButton('Write review');
  await phone.pressButton('Save review');
  await phone.page
    .getByRole('main')
    .getByText('Choose from 1 to 5 stars.')
    .waitFor();
});

test('a review over the length limit is refused without truncation', async () => {
  const { phone, trailId } = await setUpTrail();
  const body = '가'.repeat(TEXT_LIMITS.review.max + 1);
  await openTrailLink(phone, trailId);
  await phone.pressButton('Write review');
  await getStar(phone, 3).click();
  await getReviewField(phone).fill(body);
  await phone.pressButton('Save review');
  await phone.page.getByRole('main').getByText('Keep the review to').waitFor();
  assert.equal(await getReviewField(phone).inputValue(), body);
});

test('the rating can be set with the keyboard', async () => {
  const { phone, trailId } = await setUpTrail();
  await openTrailLink(phone, trailId);
  await phone.pressButton('Write review');
  await getStar(phone, 1).press('Tab');
  await phone.page.keyboard.press('Space');
  await phone.page
    .getByRole('radio', { name: '2 stars', checked: true })
    .waitFor();
});

test('leaving an edited review asks for confirmation', async () => {
  const { phone, trailId } = await setUpTrail();
  await openTrailLink(phone, trailId);
  await phone.pressButton('Write review');
  await getReviewField(phone).fill('Draft');
  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');
  assert.equal(await getReviewField(phone).inputValue(), 'Draft');
});

test('leaving an unchanged review needs no confirmation', async () => {
  const { phone, user, trailId } = await setUpTrail();
  await user.call('reviewTrail', { trailId, rating: 5, body: 'Level' });
  await openTrailLink(phone, trailId);
  await phone.pressButton('Edit review');
  await getReviewField(phone).click();
  await phone.pressButton('Back');
  await phone.getButton('Start walk').waitFor();
});

test('the author can delete a review', async () => {
  const { phone, user, trailId } = await setUpTrail();
  await user.call('reviewTrail', { trailId, rating: 5 });
  await openTrailLink(phone, trailId);
  await confirmMenuItem(phone, 'Your review', 'Delete');
  await phone.getText('No reviews yet').waitFor();
});

test('the Reviews screen lists reviews that Trail Detail omits', async () => {
  const { phone, trailId } = await setUpTrail();
  for (let index = 0; index < 4; index++) {
    const reviewer = await evenway.signUp();
    await reviewer.call('reviewTrail', {
      trailId,
      rating: 3,
      body: `Review ${index}`,
    });
  }
  await openTrailLink(phone, trailId);
  await phone.pressButton('See all reviews');
  await phone.getText('Review 0').waitFor();
});

test('a report without a reason is refused', async () => {
  const { phone, trail } = await setUpTrail();
  await openTrailLink(phone, trail.id);
  await selectMenuItem(phone, trail.name, 'Report');
  await phone.pressButton('Send report');
  await phone.page
    .getByRole('main')
    .getByText('Choose what is wrong with it.')
    .waitFor();
});

test('a trail can be reported', async () => {
  const { phone, user, trail } = await setUpTrail();
  await openTrailLink(phone, trail.id);
  await submitReport(phone, trail.name);
  await assertReported(user, 'trail', trail.id);
});

test('a review can be reported', async () => {
  const { phone, user, author, trailId } = await setUpTrail();
  const { review } = await author.call('reviewTrail', { trailId, rating: 1 });
  await openTrailLink(phone, trailId);
  await submitReport(phone, `${author.nickname}’s review`);
  await assertReported(user, 'review', review.id);
});

test('a post can be reported', async () => {
  const { phone, user, author, trailId } = await setUpTrail();
  const post = await createPost(author, trailId);
  await phone.openTab('Feed');
  await submitReport(phone, `${author.nickname}’s post`);
  await assertReported(user, 'post', post.id);
});

test('a user can be reported', async () => {
  const { phone, user, author } = await setUpTrail();
  await makeFriends(author, user);
  await phone.openTab('Friends');
  await submitReport(phone, author.nickname);
  await assertReported(user, 'user', author.id);
});

test('a pin can be reported', async () => {
  const { phone, user, pinId } = await setUpPinDetail();
  await submitReport(phone, 'Step');
  await assertReported(user, 'pin', pinId);
});

test('a comment can be reported', async () => {
  const { phone, user, author, commentId } = await setUpPinDetail();
  await submitReport(phone, `Comment by ${author.nickname}`);
  await assertReported(user, 'comment', commentId);
});
