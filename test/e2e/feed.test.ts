import { PAGE_SIZE, type Visibility } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { buildEastwardLine, buildTrailInput } from '../support/builders.ts';
import { createPost, makeFriends } from '../support/socialBuilders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { confirmMenuItem } from './support/dialogs.ts';
import { openTrailLink, waitForTracking } from './support/walkActions.ts';
import { waitUntil } from './support/waitUntil.ts';

const evenway = await setUpEvenway();
const trail = await evenway.findTrail(
  await evenway.signUp(),
  SAMPLE_TRAILS.fromHall,
);
const trailId = trail.id;
const caption = 'Smooth all the way';
const EMPTY_MESSAGE = 'No posts yet — share your first walk.';

const getCaptionField = ({ page }: Phone) =>
  page.getByRole('textbox', { name: 'Caption' });
const listPosts = async (user: ApiUser) => (await user.call('feed', {})).posts;

/** A public post would appear in the feeds of the other tests. */
const postToFriends = (author: ApiUser, fields = {}) =>
  createPost(author, trailId, { audience: 'friends', ...fields });

/** Opens a phone whose user has one friend, who has one post. */
async function setUpFriendPost() {
  const user = await evenway.signUp();
  const author = await evenway.signUp();
  await makeFriends(author, user);
  const post = await postToFriends(author, { caption, rating: 4 });
  return { user, author, post, phone: await evenway.openPhone({ user }) };
}

async function openShareForm(user: ApiUser, sharedTrailId = trailId) {
  const phone = await evenway.openPhone({ user });
  await openTrailLink(phone, sharedTrailId);
  await phone.pressButton('Share to feed');
  return phone;
}

async function createTrail(owner: ApiUser, visibility: Visibility) {
  const input = buildTrailInput(buildEastwardLine(evenway.cityHall), {
    visibility,
  });
  return (await owner.call('createTrail', input)).trail;
}

test('a post shows its author, audience, trail, verdict, map, caption and rating', async () => {
  const { phone, author } = await setUpFriendPost();
  await phone.openTab('Feed');
  const card = phone.page.getByRole('article');
  await card.getByTestId('thumbnail-map').waitFor();
  await card.getByRole('img', { name: 'Rated 4 out of 5' }).waitFor();
  const text = await card.innerText();
  for (const expected of [
    author.nickname,
    'Friends',
    trail.name,
    'Suits you',
    caption,
  ]) {
    assert.ok(
      text.includes(expected),
      `"${expected}" is missing from "${text}"`,
    );
  }
});

test('pressing a post opens Trail Detail', async () => {
  const { phone } = await setUpFriendPost();
  await phone.openTab('Feed');
  await phone.getText(caption).click();
  await phone.page.getByRole('heading', { name: trail.name }).waitFor();
});

test('a failed thumbnail request falls back to the outline', async () => {
  const { phone } = await setUpFriendPost();
  await phone.page.route('**/thumbnail', route =>
    route.fulfill({ status: 500 }),
  );
  const response = phone.page.waitForResponse('**/thumbnail');
  await phone.openTab('Feed');
  await response;
  await phone.page.getByTestId('thumbnail-outline').locator('path').waitFor();
});

test('a like is stored', async () => {
  const { phone, author } = await setUpFriendPost();
  await phone.openTab('Feed');
  await phone.page.getByRole('switch', { name: '0 likes' }).click();
  await waitUntil(async () =>
    assert.equal((await listPosts(author))[0].likeCount, 1),
  );
  await phone.page
    .getByRole('switch', { name: '1 like', checked: true })
    .waitFor();
});

test('pressing a set like removes it', async () => {
  const { phone, user, post } = await setUpFriendPost();
  await user.call('likePost', { postId: post.id });
  await phone.openTab('Feed');
  await phone.page
    .getByRole('switch', { name: '1 like', checked: true })
    .click();
  await waitUntil(async () =>
    assert.equal((await listPosts(user))[0].likeCount, 0),
  );
  await phone.page
    .getByRole('switch', { name: '0 likes', checked: false })
    .waitFor();
});

test('a failed like is reverted with an error', async () => {
  const { phone } = await setUpFriendPost();
  await phone.page.route('**/like', route => route.abort());
  await phone.openTab('Feed');
  await phone.page.getByRole('switch', { name: '0 likes' }).click();
  await phone.page.getByRole('main').getByText('Can’t reach Evenway').waitFor();
  await phone.page
    .getByRole('switch', { name: '0 likes', checked: false })
    .waitFor();
});

test('the author can delete a post', async () => {
  const user = await evenway.signUp();
  await postToFriends(user);
  const phone = await evenway.openPhone({ user });
  await phone.openTab('Feed');
  await confirmMenuItem(phone, 'Your post', 'Delete');
  await phone.getText(EMPTY_MESSAGE).waitFor();
});

test('blocking an author removes their posts', async () => {
  const { phone, author } = await setUpFriendPost();
  await phone.openTab('Feed');
  await confirmMenuItem(
    phone,
    `${author.nickname}’s post`,
    `Block ${author.nickname}`,
  );
  await phone.getText(EMPTY_MESSAGE).waitFor();
});

test('the refresh button loads a new post', async () => {
  const { phone, author } = await setUpFriendPost();
  await phone.openTab('Feed');
  await phone.getText(caption).waitFor();
  await postToFriends(author, { caption: 'Newer post' });
  await phone.pressButton('Refresh the feed');
  await phone.getText('Newer post').waitFor();
});

test('scrolling loads every page while mounting only a window of posts', async () => {
  const { phone, author } = await setUpFriendPost();
  const newerPostCount = 2 * PAGE_SIZE;
  for (let index = 0; index < newerPostCount; index++) {
    await postToFriends(author, { caption: `Post ${index}` });
  }
  await phone.openTab('Feed');
  const cards = phone.page.getByRole('article');
  await cards.first().hover();
  await waitUntil(async () => {
    await phone.page.mouse.wheel(0, 2000);
    assert.equal(await phone.getText(caption).count(), 1);
    assert.ok((await cards.count()) < newerPostCount);
  });
});

test('scrolling mounts more posts in a browser that is never idle', async () => {
  const { phone, author } = await setUpFriendPost();
  for (let index = 1; index < PAGE_SIZE; index++) {
    await postToFriends(author);
  }
  await phone.page.addInitScript(() => {
    window.requestIdleCallback = (callback, options) =>
      options?.timeout ? window.setTimeout(callback, options.timeout) : 1;
  });
  await phone.relaunchApp();
  await phone.openTab('Feed');
  await phone.page.getByRole('article').first().hover();
  await waitUntil(async () => {
    await phone.page.mouse.wheel(0, 2000);
    assert.equal(await phone.getText(caption).count(), 1);
  });
});

test('an offline launch shows the cached feed with a banner', async () => {
  const { phone } = await setUpFriendPost();
  await phone.openTab('Feed');
  // The cache write is asynchronous, and a relaunch would abort it.
  await waitUntil(async () => {
    const storage = await phone.page
      .context()
      .storageState({ indexedDB: true });
    assert.ok(JSON.stringify(storage).includes(caption));
  });
  await phone.setSwitches({ offline: true });
  await phone.relaunchApp();
  await phone.openTab('Feed');
  await phone.getText(caption).waitFor();
  await phone.page
    .getByRole('main')
    .getByText('You’re offline. This was last updated')
    .waitFor();
});

test('sharing a trail posts the caption and rating to friends by default', async () => {
  const user = await evenway.signUp();
  const phone = await openShareForm(user);
  await getCaptionField(phone).fill(caption);
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await phone.pressButton('Post');
  await phone.pressButton('See it in the feed');
  await phone.page.getByRole('article').getByText(caption).waitFor();
  const [post] = await listPosts(user);
  assert.deepEqual([post.rating, post.audience], [4, 'friends']);
});

test('the rating prefilled from a review can be removed', async () => {
  const user = await evenway.signUp();
  await user.call('reviewTrail', { trailId, rating: 2 });
  const phone = await openShareForm(user);
  await phone.pressButton('Remove rating');
  await phone.pressButton('Post');
  await phone.getButton('Done').waitFor();
  assert.equal((await listPosts(user))[0].rating, null);
});

test('a post shared from the walk summary shows the walk distance', async () => {
  const phone = await evenway.openPhone({ user: await evenway.signUp() });
  await openTrailLink(phone, trailId);
  await phone.pressButton('Start walk');
  await waitForTracking(phone);
  await phone.walker.walkTrail(trail);
  await phone.pressButton('Finish');
  await phone.pressButton('Share to feed');
  await phone.pressButton('Post');
  await phone.pressButton('See it in the feed');
  await phone.page
    .getByRole('article')
    .getByText(/^Went [\d.]+\sk?m in/)
    .waitFor();
});

for (const [description, retryCaption] of [
  ['the same', caption],
  ['an edited', 'One kerb after all'],
]) {
  test(`a retry with ${description} caption after a lost reply leaves one post`, async () => {
    const user = await evenway.signUp();
    const phone = await openShareForm(user);
    await phone.page.route(
      '**/posts',
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await getCaptionField(phone).fill(caption);
    await phone.pressButton('Post');
    await phone.page
      .getByRole('main')
      .getByText('Can’t reach Evenway')
      .waitFor();
    await getCaptionField(phone).fill(retryCaption);
    await phone.pressButton('Post');
    await phone.getButton('Done').waitFor();
    assert.deepEqual(
      (await listPosts(user)).map(post => post.caption),
      [retryCaption],
    );
  });
}

test('leaving with a typed caption asks for confirmation', async () => {
  const phone = await openShareForm(await evenway.signUp());
  await getCaptionField(phone).fill(caption);
  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');
  assert.equal(await getCaptionField(phone).inputValue(), caption);
});

test('the caption survives widening a private trail', async () => {
  const user = await evenway.signUp();
  const phone = await openShareForm(
    user,
    (await createTrail(user, 'private')).id,
  );
  await getCaptionField(phone).fill(caption);
  await phone.pressButton('Change who sees the trail');
  await phone.page.getByRole('radio', { name: 'Friends', exact: true }).click();
  await phone.page.getByRole('radio', { name: 'Keep the whole line' }).click();
  await phone.pressButton('Save');
  await phone.pressButton('Post');
  await phone.getButton('Done').waitFor();
  assert.equal((await listPosts(user))[0].caption, caption);
});

test('a friends trail cannot be shared by a friend of its owner', async () => {
  const owner = await evenway.signUp();
  const user = await evenway.signUp();
  await makeFriends(owner, user);
  const phone = await openShareForm(
    user,
    (await createTrail(owner, 'friends')).id,
  );
  await phone.getText('Only its maker can share this trail').waitFor();
  assert.equal(await phone.getButton('Post').count(), 0);
});
