import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import type { Locator } from 'playwright-core';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone, PhoneOptions } from './support/phone.ts';
import { getCard } from './support/trailCards.ts';
import { waitUntil } from './support/waitUntil.ts';
import {
  assertWithin,
  createPinAt,
  getTrailPoint,
  openTrail,
  openTrailLink,
  readMetres,
  startFollowing,
  waitForTracking,
  walkTrailSection,
} from './support/walkActions.ts';

const evenway = await setUpEvenway();
const neighbour = await evenway.signUp();
const trail = await evenway.findTrail(neighbour, SAMPLE_TRAILS.fromHall);
const SMALL_PHONE = { textScale: 2, viewport: { width: 320, height: 568 } };

afterEach(async () => {
  for (const { id } of (await neighbour.call('myPins', {})).pins) {
    await neighbour.call('deletePin', { pinId: id });
  }
});

async function openPhoneAtTrailStart(options: PhoneOptions = {}) {
  const user = await evenway.signUp({ mobilityProfile: 'wheelchair' });
  const position = getTrailPoint(trail, 0);
  const phone = await evenway.openPhone({ user, position, ...options });
  return { user, phone };
}

async function countSpokenCues(phone: Phone, pattern: RegExp) {
  const cues = await phone.getCues('spoken');
  return cues.filter(text => pattern.test(text)).length;
}

test('a trail is followed to its end and the walk is stored', async () => {
  const { user, phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  assert.equal(await phone.isKeptAwake(), true);

  await walkTrailSection(phone, trail, 0, 250);
  assertWithin(await readMetres(phone, 'walk-distance'), 250, 0.1);
  assertWithin(
    await readMetres(phone, 'walk-to-end'),
    trail.lengthM - 250,
    0.2,
  );
  assert.equal((await phone.map.getOverlays())['covered-end'].length, 1);

  await walkTrailSection(phone, trail, 250, trail.lengthM);
  await phone.getText('You’ve reached the end of the route.').waitFor();
  await phone.pressButton('Finish');
  assertWithin(await readMetres(phone, 'summary-distance'), trail.lengthM, 0.1);
  assert.equal(await phone.isKeptAwake(), false);
  await waitUntil(async () => {
    const { walks } = await user.call('myWalks', {});
    assert.deepEqual(
      walks.map(walk => walk.trailId),
      [trail.id],
    );
  });
});

test('check 11: a first walk shows its badge in the summary and unlocks it on Me', async () => {
  const { phone } = await openPhoneAtTrailStart();
  await phone.openTab('Me');
  await phone.getButton(/^First walk.*Locked/).waitFor();
  await phone.openTab('Map');
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 120);
  await phone.pressButton('Finish');
  await phone.pressButton('Finish walk');

  await phone.page
    .getByTestId('new-badge')
    .getByText('First walk', { exact: true })
    .waitFor();
  await phone.pressButton('Back to the map');
  await phone.openTab('Me');
  await phone.getButton(/^First walk.*Earned/).waitFor();
});

test('leaving the route raises one warning, which ends on return', async () => {
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 60);
  const onTrail = getTrailPoint(trail, 60);
  const offTrail = { ...onTrail, lat: onTrail.lat - 0.0009 };

  await phone.walker.walkAlong([onTrail, offTrail]);
  await phone.getText(/You’re off the route/).waitFor();
  await phone.walker.walkAlong([offTrail, onTrail]);

  await phone.getText(/You’re off the route/).waitFor({ state: 'hidden' });
  assert.equal(await countSpokenCues(phone, /off the route/), 1);
  assert.equal(await countSpokenCues(phone, /back on the route/), 1);
});

test('a step pin blocks a card live, and two resolves restore it', async () => {
  const { phone } = await openPhoneAtTrailStart();
  const card = getCard(phone, trail.name);
  await card.getByText('Suits you').waitFor();

  const pin = await createPinAt(neighbour, getTrailPoint(trail, 200), 'step');
  await card.getByText('Reported blocked').waitFor();
  await card.getByText('Pinned').waitFor();

  for (const voter of [neighbour, await evenway.signUp()]) {
    await voter.call('commentOnPin', {
      id: randomUUID(),
      pinId: pin.id,
      action: 'resolve',
    });
  }
  await card.getByText('Suits you').waitFor();
});

test('a step pinned ahead during a walk is shown, spoken and felt before it is reached', async () => {
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 60);
  await createPinAt(neighbour, getTrailPoint(trail, 200), 'step');
  await phone.page.getByTestId('hazard-card').getByText(/Step/).waitFor();

  await walkTrailSection(phone, trail, 60, 180);

  await waitUntil(async () =>
    assert.equal(await countSpokenCues(phone, /^Step reported/), 1),
  );
  assert.equal(await countSpokenCues(phone, /now reported blocked/), 1);
  assert.ok((await phone.getCues('felt')).includes('warning'));
});

test('a passed pin asks "Still there?" and stores the answer', async () => {
  const pin = await createPinAt(neighbour, getTrailPoint(trail, 70), 'other');
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 110);

  await phone.pressButton('Resolved');

  await waitUntil(async () => {
    const reply = await neighbour.call('pin', { pinId: pin.id });
    assert.equal(reply.pin.resolveCount, 1);
  });
  await phone.getText('Still there?').waitFor({ state: 'hidden' });
});

test('"Still there?" has no answer buttons while offline', async () => {
  await createPinAt(neighbour, getTrailPoint(trail, 70), 'other');
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 110);
  await phone.getButton('Resolved').waitFor();

  await phone.setSwitches({ offline: true });

  await phone.getText('Answering needs a connection').waitFor();
  assert.equal(await phone.getButton('Resolved').count(), 0);
});

test('an unanswered question is asked again on the summary', async () => {
  const pin = await createPinAt(neighbour, getTrailPoint(trail, 70), 'other');
  const { phone } = await openPhoneAtTrailStart({ colorScheme: 'dark' });
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 110);
  await phone.pressButton('Finish');
  await phone.pressButton('Finish walk');
  await phone.getText('Help the next person').waitFor();

  await phone.pressButton('Still there');

  await phone.getText('You said: still there').waitFor();
  const { comments } = await neighbour.call('pin', { pinId: pin.id });
  assert.deepEqual(
    comments.map(({ action }) => action),
    ['confirm'],
  );
});

test('a second tap on a summary question does not vote on another pin', async () => {
  await createPinAt(neighbour, getTrailPoint(trail, 60), 'other');
  await createPinAt(neighbour, getTrailPoint(trail, 90), 'other');
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 125);
  await phone.pressButton('Finish');
  await phone.pressButton('Finish walk');
  await phone.page.getByTestId('new-badge').waitFor();
  const resolveButtons = phone.getButton('Resolved');

  await resolveButtons.first().click();
  await phone.getText('You said: resolved').waitFor();

  assert.equal(await resolveButtons.count(), 2);
  assert.equal(await resolveButtons.first().isDisabled(), true);
});

test('Turn back makes the start the destination', async () => {
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 100);

  await phone.pressButton('Turn back');

  await waitUntil(async () =>
    assertWithin(await readMetres(phone, 'walk-to-end'), 100, 0.2),
  );
});

test('a muted walk vibrates for a hazard and does not speak', async () => {
  await createPinAt(neighbour, getTrailPoint(trail, 120), 'obstacle');
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await phone.page.getByRole('switch', { name: 'Voice guidance' }).click();

  await walkTrailSection(phone, trail, 0, 100);

  assert.ok((await phone.getCues('felt')).includes('warning'));
  assert.deepEqual(await phone.getCues('spoken'), []);
});

test('GPS fixes do not resend the trail line to the map', async () => {
  const { phone } = await openPhoneAtTrailStart();
  await startFollowing(phone, trail);
  await phone.map.waitForIdle();
  const countsBefore = await phone.map.getSendCounts();

  await walkTrailSection(phone, trail, 0, 80);

  const countsAfter = await phone.map.getSendCounts();
  assert.ok(countsAfter.position > countsBefore.position);
  assert.equal(countsAfter.trail, countsBefore.trail);
});

test('a saved trail is followed with its map and alerts after an offline restart', async () => {
  await createPinAt(neighbour, getTrailPoint(trail, 120), 'obstacle');
  const { phone } = await openPhoneAtTrailStart();
  await openTrail(phone, trail);
  await phone.getButton('Start walk').waitFor();
  await phone.page.getByRole('switch', { name: /offline use/ }).click();
  await phone.getText(/^Saved for offline use/).waitFor();
  await phone.setSwitches({ offline: true });
  await phone.map.clearTileCache();
  await phone.relaunchApp();

  await phone.openTab('Me');
  await phone.pressButton(/^Saved trails/);
  await openTrail(phone, trail);
  await phone.getText(/Pins were last checked/).waitFor();
  await phone.pressButton('Start walk');
  await waitForTracking(phone);
  await walkTrailSection(phone, trail, 0, 100);

  const layerIds = await phone.map.getRenderedLayers();
  assert.ok(
    layerIds.some(id => /road|street/.test(id)),
    `No street layer among ${layerIds}`,
  );
  assert.equal(await countSpokenCues(phone, /Obstacle reported/), 1);
});

test('at 200% text, the main actions and the question need no scrolling', async () => {
  await createPinAt(neighbour, getTrailPoint(trail, 70), 'other');
  const { phone } = await openPhoneAtTrailStart(SMALL_PHONE);
  const assertOnScreen = async (locator: Locator) => {
    const { y, height } = (await locator.boundingBox())!;
    assert.ok(
      y >= 0 && y + height <= SMALL_PHONE.viewport.height,
      `${locator} is at y=${y}`,
    );
  };
  await openTrailLink(phone, trail.id);
  await phone.pressButton('Start walk');
  await waitForTracking(phone);
  await assertOnScreen(
    phone.page.getByRole('img', { name: /^Map of your walk/ }),
  );

  await walkTrailSection(phone, trail, 0, 110);

  for (const name of ['Still there', 'Resolved', 'Finish', 'Drop pin']) {
    await assertOnScreen(phone.getButton(name));
  }
});

test('at 200% text, a lost signal is shown above the outdated hazard', async () => {
  await createPinAt(neighbour, getTrailPoint(trail, 200), 'other');
  const { phone } = await openPhoneAtTrailStart(SMALL_PHONE);
  await openTrailLink(phone, trail.id);
  await phone.pressButton('Start walk');
  await waitForTracking(phone);

  await phone.walker.updateSettings({ signal: 'lost' });
  await phone.walker.advanceSeconds(60);

  const bannerBox = await phone.getText('No GPS signal').first().boundingBox();
  const hazardBox = await phone.page.getByTestId('hazard-card').boundingBox();
  assert.ok(bannerBox!.y < hazardBox!.y);
});
