import { DAY_MS, PAGE_SIZE } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import {
  buildEastwardLine,
  buildTrailInput,
  buildWalkInput,
} from '../support/builders.ts';
import {
  assertFigure,
  downloadFile,
  openFromMe,
} from './support/accountActions.ts';
import { pressDialogButton } from './support/dialogs.ts';
import { setUpEvenway } from './support/evenway.ts';
import { waitUntil } from './support/waitUntil.ts';

const evenway = await setUpEvenway();

/** The walk moves at 1 m/s and ends a minute before this time of day, `daysAgo` days ago. */
async function uploadWalk(user: ApiUser, lengthM: number, daysAgo = 0) {
  const startMs = Date.now() - daysAgo * DAY_MS - (lengthM + 60) * 1000;
  const points = buildEastwardLine(evenway.cityHall, lengthM);
  await user.call('uploadWalk', buildWalkInput(points, {}, startMs));
}

async function openMe(user: ApiUser) {
  const phone = await evenway.openPhone({ user });
  await phone.openTab('Me');
  return phone;
}

async function openPastWalk() {
  const user = await evenway.signUp();
  await uploadWalk(user, 1200);
  const phone = await openMe(user);
  await assertFigure(phone, 'me-lifetime-walks', '1');
  await phone.pressButton('My walks');
  await phone.pressButton(/^Recorded walk/);
  return phone;
}

async function openTrailMenu() {
  const user = await evenway.signUp();
  const input = buildTrailInput(buildEastwardLine(evenway.cityHall), {
    name: 'Pharmacy run',
    visibility: 'private',
  });
  await user.call('createTrail', input);
  const phone = await evenway.openPhone({ user });
  await openFromMe(phone, 'My trails');
  await phone.pressButton('More for Pharmacy run');
  return { user, phone };
}

test('weekly totals leave out a walk that lifetime totals include', async () => {
  const user = await evenway.signUp();
  await uploadWalk(user, 1200);
  await uploadWalk(user, 3000, 30);

  const phone = await openMe(user);

  await assertFigure(phone, 'me-week-distance', '1.2 km');
  await assertFigure(phone, 'me-week-walks', '1');
  await assertFigure(phone, 'me-week-minutes', '20');
  await assertFigure(phone, 'me-lifetime-distance', '4.2 km');
  await assertFigure(phone, 'me-lifetime-walks', '2');
  await assertFigure(phone, 'me-lifetime-minutes', '70');
});

test('the chart gives a screen reader the distance of each of seven days', async () => {
  const user = await evenway.signUp();
  await uploadWalk(user, 1200);
  await uploadWalk(user, 600, 2);

  const { page } = await openMe(user);

  const chart = page.getByRole('img', { name: 'Last 7 days' });
  assert.match(
    (await chart.getAttribute('aria-label'))!,
    /^Last 7 days\. (\w+day, no walk\. ){4}\w+day, 600 metres\. \w+day, no walk\. Today, 1\.2 kilometres$/,
  );
});

test('the streak counts consecutive days up to today', async () => {
  const user = await evenway.signUp();
  for (const daysAgo of [0, 1, 2, 4]) {
    await uploadWalk(user, 200, daysAgo);
  }

  const phone = await openMe(user);

  await phone.getText('3-day streak').waitFor();
});

test('badges show as earned, or as locked with their progress', async () => {
  const user = await evenway.signUp();
  await uploadWalk(user, 6000);

  const phone = await openMe(user);

  await phone.getButton(/^First walk, Earned on/).waitFor();
  await phone.getButton(/^Out and about, Earned on/).waitFor();
  await phone.getButton(/^Going places, Locked, 14\skm to go$/).waitFor();
  assert.equal(await phone.getButton(/, Locked, /).count(), 6);
});

test('Me shows its last totals after an offline cold start', async () => {
  const user = await evenway.signUp();
  await uploadWalk(user, 1200);
  const phone = await openMe(user);
  await assertFigure(phone, 'me-week-distance', '1.2 km');
  await phone.setSwitches({ offline: true });
  // The cache is written asynchronously. Reading it back proves that the write has completed.
  await phone.openTab('Feed');
  await phone.openTab('Me');
  await phone.getText('This was last updated').waitFor();

  await phone.relaunchApp();
  await phone.openTab('Me');

  await assertFigure(phone, 'me-week-distance', '1.2 km');
});

test('a trail renamed from My trails is listed under its new name', async () => {
  const { phone } = await openTrailMenu();

  await pressDialogButton(phone, 'Edit');
  await phone.page
    .getByRole('textbox', { name: 'Trail name' })
    .fill('Bakery run');
  await phone.pressButton('Save');

  await phone.getButton(/^Bakery run, Private/).waitFor();
});

test('a trail is deleted only after the confirmation', async () => {
  const { user, phone } = await openTrailMenu();

  await pressDialogButton(phone, 'Delete');
  await phone.getText('Delete “Pharmacy run”?').waitFor();
  assert.equal((await user.call('myTrails', {})).trails.length, 1);
  await pressDialogButton(phone, 'Delete');

  await phone.getText('No trails of your own yet').waitFor();
  assert.deepEqual((await user.call('myTrails', {})).trails, []);
});

test('My walks loads its next page on scrolling', async () => {
  const user = await evenway.signUp();
  await uploadWalk(user, 1200, 100);
  for (let daysAgo = 0; daysAgo < PAGE_SIZE; daysAgo++) {
    await uploadWalk(user, 200, daysAgo);
  }
  const phone = await openMe(user);
  await phone.pressButton('My walks');

  const lastRow = phone.getButton(/^Recorded walk/).last();
  await waitUntil(async () => {
    await lastRow.scrollIntoViewIfNeeded();
    assert.match(await lastRow.innerText(), /1\.2\skm/);
  });
});

test('a past walk draws its line on a map', async () => {
  const phone = await openPastWalk();

  await waitUntil(async () =>
    assert.equal((await phone.map.getOverlays()).walk?.length, 1),
  );
});

test('a past walk exports as a GPX track', async () => {
  const phone = await openPastWalk();

  const { fileName, text } = await downloadFile(phone, 'Export as GPX');

  assert.match(fileName, /^Recorded walk .+\.gpx$/);
  const firstLatitude = Number(/<trkpt lat="([\d.]+)"/.exec(text)?.[1]);
  assert.equal(firstLatitude.toFixed(4), evenway.cityHall.lat.toFixed(4));
});

test('a deleted walk leaves the list and the totals', async () => {
  const phone = await openPastWalk();

  await phone.pressButton('More for Recorded walk');
  await pressDialogButton(phone, 'Delete');
  await phone.getText('Delete this walk?').waitFor();
  await pressDialogButton(phone, 'Delete');

  await phone.getText('No walks yet').waitFor();
  await phone.pressButton('Back');
  await assertFigure(phone, 'me-lifetime-walks', '0');
});
