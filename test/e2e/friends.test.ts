import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import {
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  buildWalkInput,
} from '../support/builders.ts';
import { makeFriends } from '../support/socialBuilders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { confirmMenuItem, selectMenuItem } from './support/dialogs.ts';
import { openTrailLink } from './support/walkActions.ts';
import { waitUntil } from './support/waitUntil.ts';

const evenway = await setUpEvenway();
const EMPTY_LISTS = { friends: [], incoming: [], outgoing: [], blocked: [] };
const EMPTY_MESSAGE = 'Better with company';

const signUpPair = () => Promise.all([evenway.signUp(), evenway.signUp()]);

async function openFriendsTab(user: ApiUser) {
  const phone = await evenway.openPhone({ user });
  await phone.openTab('Friends');
  return phone;
}

/** Relaunches the app to observe its socket, because a notice sent before `ready` is not delivered. */
async function openConnectedPhone(user: ApiUser) {
  const phone = await evenway.openPhone({ user });
  await phone.page.getByRole('tablist').waitFor();
  let isReady = false;
  phone.page.once('framenavigated', () =>
    phone.page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => {
        isReady ||= payload.includes('"ready"');
      }),
    ),
  );
  await phone.relaunchApp();
  await waitUntil(() =>
    assert.ok(isReady, 'The socket received no ready message'),
  );
  return phone;
}

/** Returns the distance that the server measured. */
async function uploadWalk(user: ApiUser, lengthM: number) {
  const input = buildWalkInput(buildEastwardLine(evenway.cityHall, lengthM));
  return (await user.call('uploadWalk', input)).walk.distanceM;
}

function getRankingLabels({ page }: Phone) {
  return page
    .getByRole('list', { name: 'This week’s ranking' })
    .getByRole('listitem')
    .evaluateAll(rows => rows.map(row => row.ariaLabel?.replace(/\s/g, ' ')));
}

const waitForRanking = (phone: Phone, expected: string[]) =>
  waitUntil(async () =>
    assert.deepEqual(await getRankingLabels(phone), expected),
  );

const searchPeople = ({ page }: Phone, query: string) =>
  page.getByRole('searchbox', { name: 'Find a friend' }).fill(query);

async function openNotification({ page }: Phone, text: string) {
  await page
    .getByRole('region', { name: 'Notification' })
    .filter({ hasText: text })
    .getByRole('button', { name: 'View' })
    .click();
}

test('check 10: after B accepts A’s request, both see each other in the ranking with this week’s distances', async () => {
  const userA = await evenway.signUp({ nickname: 'Ara' });
  const userB = await evenway.signUp({ nickname: 'Bomi' });
  const distanceA = await uploadWalk(userA, 300);
  const distanceB = await uploadWalk(userB, 700);
  const phoneA = await openConnectedPhone(userA);
  await phoneA.openTab('Friends');
  await searchPeople(phoneA, 'bom');
  await phoneA.pressButton('Add Bomi as a friend');
  await phoneA.getButton('Cancel your request to Bomi').waitFor();
  await phoneA.pressButton('Clear search');

  const phoneB = await openFriendsTab(userB);
  await phoneB.pressButton('Accept Ara’s request');

  await waitForRanking(phoneB, [
    `Number 1, Bomi (you), ${distanceB} m`,
    `Number 2, Ara, ${distanceA} m`,
  ]);
  await waitForRanking(phoneA, [
    `Number 1, Bomi, ${distanceB} m`,
    `Number 2, Ara (you), ${distanceA} m`,
  ]);
});

test('the ranking states the gap to the next rank', async () => {
  const [user, friend] = await signUpPair();
  await makeFriends(user, friend);
  const gapM = (await uploadWalk(friend, 500)) - (await uploadWalk(user, 200));
  const phone = await openFriendsTab(user);
  await phone
    .getText(`${gapM} m more to catch up with ${friend.nickname}.`)
    .waitFor();
});

test('a collapsed ranking includes the user’s own row', async () => {
  const user = await evenway.signUp();
  for (let index = 0; index < 7; index++) {
    const friend = await evenway.signUp();
    await makeFriends(user, friend);
    await uploadWalk(friend, 200);
  }
  const phone = await openFriendsTab(user);
  await phone.getButton('Show more: This week’s ranking').waitFor();
  assert.deepEqual((await getRankingLabels(phone)).slice(5), [
    `Number 8, ${user.nickname} (you), 0 m`,
  ]);
});

test('returning to the tab refetches the ranking', async () => {
  const [user, friend] = await signUpPair();
  await makeFriends(user, friend);
  const phone = await openFriendsTab(user);
  await phone.getText('No walks yet this week').waitFor();
  await phone.openTab('Feed');
  const distanceM = await uploadWalk(friend, 200);
  await phone.openTab('Friends');
  await phone.getText(`${distanceM} m more to catch up`).waitFor();
});

test('a search without matches says so', async () => {
  const phone = await openFriendsTab(await evenway.signUp());
  await searchPeople(phone, '%_');
  await phone.page
    .getByRole('main')
    .getByText('Nobody found for “%_”')
    .waitFor();
});

test('declining removes the request', async () => {
  const [user, requester] = await signUpPair();
  await requester.call('requestFriend', { userId: user.id });
  const phone = await openFriendsTab(user);
  await phone.pressButton(`Decline ${requester.nickname}’s request`);
  await phone.getText(EMPTY_MESSAGE).waitFor();
  assert.deepEqual(await user.call('friends', {}), EMPTY_LISTS);
});

test('cancelling removes the request for the addressee', async () => {
  const [user, addressee] = await signUpPair();
  await user.call('requestFriend', { userId: addressee.id });
  const phone = await openFriendsTab(user);
  await phone.pressButton(`Cancel your request to ${addressee.nickname}`);
  await phone.getText(EMPTY_MESSAGE).waitFor();
  assert.deepEqual(await addressee.call('friends', {}), EMPTY_LISTS);
});

test('unfriending removes the friend from the ranking', async () => {
  const [user, friend] = await signUpPair();
  await makeFriends(user, friend);
  const phone = await openFriendsTab(user);
  await confirmMenuItem(phone, friend.nickname, 'Unfriend');
  await waitForRanking(phone, [`Number 1, ${user.nickname} (you), 0 m`]);
});

test('blocking a friend ends the friendship', async () => {
  const [user, friend] = await signUpPair();
  await makeFriends(user, friend);
  const phone = await openFriendsTab(user);
  await confirmMenuItem(phone, friend.nickname, `Block ${friend.nickname}`);
  await phone.getButton('Blocked people').waitFor();
  assert.deepEqual(await friend.call('friends', {}), EMPTY_LISTS);
});

test('unblocking empties the blocked list', async () => {
  const [user, blocked] = await signUpPair();
  await user.call('block', { userId: blocked.id });
  const phone = await openFriendsTab(user);
  await phone.pressButton('Blocked people');
  await phone.pressButton(`Unblock ${blocked.nickname}`);
  await phone.getButton('Blocked people').waitFor({ state: 'detached' });
  assert.deepEqual(await user.call('friends', {}), EMPTY_LISTS);
});

test('a new request puts a badge on the Friends tab', async () => {
  const [user, requester] = await signUpPair();
  const phone = await openConnectedPhone(user);
  await requester.call('requestFriend', { userId: user.id });
  await phone.page.getByRole('tab', { name: 'Friends, 1 waiting' }).waitFor();
});

test('a friend request notification opens the request', async () => {
  const [user, requester] = await signUpPair();
  const phone = await openConnectedPhone(user);
  await requester.call('requestFriend', { userId: user.id });
  await openNotification(
    phone,
    `${requester.nickname} sent you a friend request.`,
  );
  await phone.getButton(`Accept ${requester.nickname}’s request`).waitFor();
});

test('a friend request notification replaces open search results', async () => {
  const [user, requester] = await signUpPair();
  const phone = await openConnectedPhone(user);
  await phone.openTab('Friends');
  await searchPeople(phone, 'no match');
  await requester.call('requestFriend', { userId: user.id });
  await openNotification(phone, 'sent you a friend request');
  await phone.getButton(`Accept ${requester.nickname}’s request`).waitFor();
});

test('an acceptance notification opens the friend list', async () => {
  const [user, friend] = await signUpPair();
  const phone = await openConnectedPhone(user);
  await makeFriends(user, friend);
  await openNotification(
    phone,
    `${friend.nickname} accepted your friend request.`,
  );
  await phone.page
    .getByRole('group', { name: 'Your friends' })
    .getByText(friend.nickname)
    .waitFor();
});

test('a comment notification opens the pin', async () => {
  const [user, commenter] = await signUpPair();
  const { pin } = await user.call('createPin', buildPinInput(evenway.cityHall));
  const phone = await openConnectedPhone(user);
  const body = 'There is a ramp on the left';
  await commenter.call('commentOnPin', {
    id: randomUUID(),
    pinId: pin.id,
    action: 'none',
    body,
  });
  await openNotification(phone, `${commenter.nickname} commented on your pin.`);
  await phone.getText(body).waitFor();
});

test('a badge notification opens the Me tab', async () => {
  const user = await evenway.signUp();
  const { trail } = await user.call(
    'createTrail',
    buildTrailInput(buildEastwardLine(evenway.cityHall), {
      visibility: 'private',
    }),
  );
  const phone = await evenway.openPhone({ user });
  await openTrailLink(phone, trail.id);
  await selectMenuItem(phone, trail.name, 'Edit');
  await phone.page.getByRole('radio', { name: /^Public/ }).click();
  await phone.page.getByRole('radio', { name: 'Keep the whole line' }).click();
  await phone.pressButton('Save');
  await openNotification(phone, 'New badge');
  await phone.page.getByRole('tab', { name: 'Me', selected: true }).waitFor();
});

for (const [action, expectedText] of [
  ['Accept', /are now friends/],
  ['Decline', /You declined/],
] as const) {
  test(`${action} moves the focus to its result`, async () => {
    const [user, requester] = await signUpPair();
    await requester.call('requestFriend', { userId: user.id });
    const phone = await openFriendsTab(user);
    await phone.pressButton(new RegExp(`^${action}`));
    await phone.page.locator(':focus', { hasText: expectedText }).waitFor();
  });
}
