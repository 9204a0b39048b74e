import { distanceM, fromLineString } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEvenway } from '../e2e/support/evenway.ts';
import type { PhoneOptions } from '../e2e/support/phone.ts';
import { getCardNames, getCards } from '../e2e/support/trailCards.ts';
import { waitUntil } from '../e2e/support/waitUntil.ts';
import { resolveFieldPath } from '../support/fieldCity.ts';

const GWANGHWAMUN_GATE = { lat: 37.576, lng: 126.9769 };

const evenway = await setUpEvenway({
  env: { FIELD_DATA_DIR: resolveFieldPath() },
});
const user = await evenway.signUp({ mobilityProfile: 'wheelchair' });
const nearbyReply = await user.call('nearbyTrails', evenway.cityHall);
const trails = await Promise.all(
  nearbyReply.trails.map(
    async ({ id }) => (await user.call('trail', { trailId: id })).trail,
  ),
);

const openPhone = (options?: PhoneOptions) =>
  evenway.openPhone({ user, notched: true, ...options });

test('a wheelchair user at City Hall sees ten named city trails, step-free first', async () => {
  const phone = await openPhone();
  const names = await getCardNames(phone);
  await phone.takeScreenshot('seoul-map');

  assert.equal(names.length, 10);
  assert.deepEqual(
    names,
    trails.map(({ name }) => name),
  );
  assert.deepEqual(
    names.filter(name => /^\d*$/.test(name)),
    [],
  );
  assert.ok(trails.every(({ source }) => source === 'public'));
  const stepFreeFlags = trails.map(({ tags }) => tags.includes('stepFree'));
  assert.ok(stepFreeFlags[0]);
  assert.deepEqual(stepFreeFlags, stepFreeFlags.toSorted().reverse());
});

test('the first trail’s city warning is both described and drawn', async () => {
  const phone = await openPhone();
  await getCards(phone).first().click();
  await phone.getText('The city warns of a difficult spot').waitFor();
  assert.ok(
    (await phone.map.getRenderedLayers()).includes('landmarks-warning-marker'),
  );
  await phone.takeScreenshot('seoul-trail');
});

test('searching for 광화문 moves the map there', async () => {
  const phone = await openPhone({ locale: 'ko-KR' });
  await getCards(phone).first().waitFor();
  await phone.page.getByRole('searchbox').fill('광화문');
  const topResult = phone.getButton(/^광화문,/).first();
  await topResult.waitFor();
  await phone.takeScreenshot('seoul-search');
  await topResult.click();

  await waitUntil(async () => {
    const { center } = await phone.map.getRegion();
    assert.ok(distanceM(center, GWANGHWAMUN_GATE) < 100);
  });
  await getCards(phone).first().waitFor();
  await phone.takeScreenshot('seoul-gwanghwamun');
});

test('the first recommended trail can be followed to its end', async () => {
  const [trail] = trails;
  const points = fromLineString(trail.path);
  const phone = await openPhone();
  await getCards(phone).first().click();
  await phone.walker.setPosition(points[0]);
  await phone.pressButton('Start walk');
  await phone.page.getByTestId('walk-to-end').waitFor();

  const middleIndex = Math.ceil(points.length / 2);
  await phone.walker.walkAlong(points.slice(0, middleIndex));
  await phone.takeScreenshot('seoul-walk');
  await phone.walker.walkAlong(points.slice(middleIndex));
  await waitUntil(async () =>
    assert.match((await phone.getCues('spoken')).join(), /reached the end/),
  );
  await phone.pressButton('Finish');
  await phone.page.getByRole('heading', { name: 'Walk complete' }).waitFor();
  await phone.takeScreenshot('seoul-summary');
});
