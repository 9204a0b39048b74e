import { distanceM, offsetBy } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSpot } from '../../dev/sampleTown/spots.ts';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import {
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
} from '../support/builders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone, PhoneOptions } from './support/phone.ts';
import {
  getCard,
  getCardNames,
  getCards,
  waitForCards,
} from './support/trailCards.ts';
import { waitUntil } from './support/waitUntil.ts';

const evenway = await setUpEvenway();
const { cityHall } = evenway;
const neighbour = await evenway.signUp({ mobilityProfile: 'wheelchair' });
const { farLoop, farStreet, ...nearbyNames } = SAMPLE_TRAILS;
const nearbyTrails = await Promise.all(
  Object.values(nearbyNames).map(name => evenway.findTrail(neighbour, name)),
);

async function openMap(options: PhoneOptions = {}) {
  const user = await evenway.signUp({ mobilityProfile: 'wheelchair' });
  const phone = await evenway.openPhone({
    user,
    walker: { noise: 'none' },
    ...options,
  });
  await phone.getText(/^(Marked step-free|Nearest) first/).waitFor();
  await phone.map.waitForIdle();
  return phone;
}

const typeQuery = (phone: Phone, query: string) =>
  phone.page.getByRole('searchbox').fill(query);
const toggleChip = (phone: Phone, name: string) =>
  phone.page.getByRole('checkbox', { name, exact: true }).click();
const chooseOption = (phone: Phone, name: string) =>
  phone.page.getByRole('radio', { name }).click();

async function openMapAtEastfield(options?: PhoneOptions) {
  const phone = await openMap(options);
  await typeQuery(phone, 'eastfield green');
  await phone.pressButton(/^Eastfield Green, Park/);
  await phone.getText('Near Eastfield Green').waitFor();
  return phone;
}

function waitForFilteredCards(
  phone: Phone,
  predicate: (trail: (typeof nearbyTrails)[number]) => boolean,
) {
  const expectedNames = nearbyTrails.filter(predicate).map(({ name }) => name);
  assert.ok(expectedNames.length < 10, 'The predicate must exclude some cards');
  return waitForCards(phone, expectedNames);
}

test('choosing a search result moves the map there', async () => {
  const phone = await openMap();
  await typeQuery(phone, '  CENTRAL  sta');
  await phone.pressButton(/^Central Station, Station/);
  await waitUntil(async () => {
    const { center } = await phone.map.getRegion();
    assert.ok(distanceM(center, sampleSpot(cityHall, 'centralStation')) < 100);
  });
});

test('choosing a trail in the search results opens Trail Detail', async () => {
  const phone = await openMap();
  await typeQuery(phone, 'windmill w');
  await phone.pressButton(new RegExp(`^${farStreet}, Trail`));
  await phone.page.getByRole('heading', { name: farStreet }).waitFor();
});

test('choosing a place replaces the cards with the trails around it', async () => {
  const phone = await openMapAtEastfield();
  await getCard(phone, farLoop).waitFor();
  assert.equal(await getCard(phone, SAMPLE_TRAILS.fromHall).count(), 0);
});

test('after a place search, a card names the place that its distance is from', async () => {
  const phone = await openMapAtEastfield();
  assert.match(
    await getCard(phone, farLoop).innerText(),
    /\d\sm from Eastfield Green/,
  );
});

test('"Near me" returns from a place search to the recommendations', async () => {
  const phone = await openMapAtEastfield();
  await phone.pressButton('Near me');
  assert.match(
    await getCard(phone, SAMPLE_TRAILS.fromHall).innerText(),
    /\d\sm away/,
  );
});

test('at 200% text, "Near me" shares a row with the title', async () => {
  const phone = await openMapAtEastfield({
    textScale: 2,
    viewport: { width: 320, height: 568 },
  });
  const titleBox = await phone.getText('Near Eastfield Green').boundingBox();
  const buttonBox = await phone.getButton('Near me').boundingBox();
  assert.ok(titleBox && buttonBox);
  assert.ok(buttonBox.y < titleBox.y + titleBox.height);
});

test('a search with no match says so', async () => {
  const phone = await openMap();
  await typeQuery(phone, 'zzzz');
  await phone.getText('No place by that name').waitFor();
});

test('the "Suits me" chip keeps only trails with that verdict', async () => {
  const phone = await openMap();
  await toggleChip(phone, 'Suits me');
  await waitForFilteredCards(phone, ({ fit }) => fit.verdict === 'suits');
});

test('two tag chips keep only trails with both tags', async () => {
  const phone = await openMap();
  await toggleChip(phone, 'Step-free');
  await toggleChip(phone, 'Toilet');
  await waitForFilteredCards(
    phone,
    ({ tags }) => tags.includes('stepFree') && tags.includes('toilet'),
  );
});

test('the length chip keeps only trails up to the chosen length', async () => {
  const phone = await openMap();
  await toggleChip(phone, 'Length');
  await chooseOption(phone, 'Up to 1 km');
  await waitForFilteredCards(phone, ({ lengthM }) => lengthM <= 1000);
});

test('the list shows the same trails as the card strip', async () => {
  const phone = await openMap();
  const stripNames = await getCardNames(phone);
  await phone.pressButton('List');
  await phone.page.getByRole('heading', { name: 'On the map' }).waitFor();
  assert.deepEqual(await getCardNames(phone), stripNames);
});

test('the list shows the pins in view, nearest first', async () => {
  const position = offsetBy(cityHall, 0, -20_000);
  for (const eastM of [150, 50, 250]) {
    await neighbour.call(
      'createPin',
      buildPinInput(offsetBy(position, eastM + 0.5, 0)),
    );
  }
  const phone = await openMap({ position });
  await phone.pressButton('List');
  await chooseOption(phone, 'Obstacles');
  await waitUntil(async () => {
    const texts = await phone.getButton(/^Step/).allInnerTexts();
    assert.deepEqual(
      texts.map(text => Number(/(\d+)\sm away/.exec(text)?.[1])),
      [50, 150, 250],
    );
  });
});

test('the list shows the mapped features in view', async () => {
  const phone = await openMap();
  await phone.pressButton('List');
  await chooseOption(phone, 'Features');
  for (const kind of ['Toilet', 'Bench', 'Mapped steps']) {
    await phone.getText(kind).first().waitFor();
  }
});

test('more than 100 trails in view shows 100 and "Zoom in to see more"', async () => {
  const position = offsetBy(cityHall, 0, 20_000);
  for (let index = 0; index < 101; index++) {
    const line = buildEastwardLine(offsetBy(position, 0, index * 2), 120);
    await neighbour.call('createTrail', buildTrailInput(line));
  }
  const phone = await openMap({ position });
  await getCards(phone).first().waitFor();
  await phone.pressButton('Zoom out');
  await phone.pressButton('Search this area');
  await phone.getText('Zoom in to see more').waitFor();
  assert.equal((await phone.map.getOverlays()).trails.length, 100);
});
