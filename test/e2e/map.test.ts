import {
  boundsContain,
  distanceM,
  fromLineString,
  measureLine,
  nearestOnLine,
  offsetBy,
  pointAlong,
  type Bounds,
  type LatLng,
  type Trail,
} from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSpot } from '../../dev/sampleTown/spots.ts';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { buildPinInput } from '../support/builders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone, PhoneOptions } from './support/phone.ts';
import { findOverlaps } from './support/findOverlaps.ts';
import { getCardNames, getCards, waitForCards } from './support/trailCards.ts';
import { waitUntil } from './support/waitUntil.ts';

const evenway = await setUpEvenway();
const { cityHall } = evenway;
const neighbour = await evenway.signUp();
const allTrails = await Promise.all(
  Object.values(SAMPLE_TRAILS).map(name => evenway.findTrail(neighbour, name)),
);

const getNames = (trails: Trail[]) => trails.map(({ name }) => name);
const getLine = (trail: Trail) => measureLine(fromLineString(trail.path));
const isStepFree = (trail: Trail) => trail.tags.includes('stepFree');

function listNearbyTrails(origin: LatLng) {
  const getDistanceM = (trail: Trail) =>
    nearestOnLine(getLine(trail), origin).awayM;
  return allTrails
    .filter(trail => getDistanceM(trail) <= 3000)
    .sort((first, second) => getDistanceM(first) - getDistanceM(second));
}

function intersectsBounds(trail: Trail, bounds: Bounds) {
  const line = getLine(trail);
  return Array.from({ length: line.lengthM }, (_, alongM) =>
    pointAlong(line, alongM),
  ).some(point => boundsContain(bounds, point));
}

async function openMap(options: PhoneOptions = {}) {
  const user = options.user ?? (await evenway.signUp());
  return evenway.openPhone({ user, walker: { noise: 'none' }, ...options });
}

async function openLoadedMap(options?: PhoneOptions) {
  const phone = await openMap(options);
  await getCards(phone).first().waitFor();
  await phone.map.waitForIdle();
  return phone;
}

const waitForCenter = (phone: Phone, expected: LatLng) =>
  waitUntil(async () => {
    const offsetM = distanceM((await phone.map.getRegion()).center, expected);
    assert.ok(offsetM < 5, `The map centre is off by ${offsetM} m`);
  });

const waitForLayer = (phone: Phone, layerId: string) =>
  waitUntil(async () =>
    assert.ok((await phone.map.getRenderedLayers()).includes(layerId)),
  );

test('check 2: the cards are the 10 nearest trails, nearest first', async () => {
  const nearbyTrails = listNearbyTrails(cityHall);
  assert.ok(nearbyTrails.length > 10);
  const phone = await openMap();
  assert.deepEqual(
    await getCardNames(phone),
    getNames(nearbyTrails).slice(0, 10),
  );
});

test('check 2, wheelchair: step-free trails come first, each group nearest first', async () => {
  const nearbyTrails = listNearbyTrails(cityHall);
  const expectedTrails = [
    ...nearbyTrails.filter(isStepFree),
    ...nearbyTrails.filter(trail => !isStepFree(trail)),
  ];
  assert.notDeepEqual(expectedTrails, nearbyTrails);
  const user = await evenway.signUp({ mobilityProfile: 'wheelchair' });
  const phone = await openMap({ user });
  assert.deepEqual(
    await getCardNames(phone),
    getNames(expectedTrails).slice(0, 10),
  );
  await phone.getText('Marked step-free first, then nearest').waitFor();
});

test('check 3: with location denied, the map shows the city hall, a banner and no cards', async () => {
  const position = sampleSpot(cityHall, 'oldTown');
  const phone = await openMap({ locationDenied: true, position });
  await phone.getText('Location is off').waitFor();
  await waitForCenter(phone, cityHall);
  assert.equal(await getCards(phone).count(), 0);

  await phone.pressButton('Open settings');
  assert.match((await phone.getCues('system')).join(), /settings/);
});

test('check 4: "Search this area" shows only the trails that intersect the view', async () => {
  const phone = await openLoadedMap();
  assert.equal(await phone.getButton('Search this area').count(), 0);
  await phone.map.panTo(sampleSpot(cityHall, 'farDistrict'));
  const { bounds } = await phone.map.getRegion();
  const expectedTrails = allTrails.filter(trail =>
    intersectsBounds(trail, bounds),
  );
  assert.equal(expectedTrails.length, 2);

  await phone.pressButton('Search this area');
  await waitForCards(phone, getNames(expectedTrails));
  const { trails } = await phone.map.getOverlays();
  assert.deepEqual(
    new Set(trails.map(({ properties }) => properties?.trailId)),
    new Set(expectedTrails.map(({ id }) => id)),
  );
});

test('check 5: the location button recentres the map on the user', async () => {
  const position = sampleSpot(cityHall, 'oldTown');
  const phone = await openLoadedMap({
    position,
    reducedMotion: 'no-preference',
  });
  await waitForCenter(phone, position);
  await phone.map.dragBy(-150, 100);
  assert.ok(distanceM((await phone.map.getRegion()).center, position) > 200);

  await phone.pressButton('Go to my location');
  await waitForCenter(phone, position);
});

test('with location denied, trails in the view can still be listed', async () => {
  const phone = await openMap({ locationDenied: true });
  await phone.map.waitForIdle();
  await phone.pressButton('Show trails on this map');
  assert.ok((await getCardNames(phone)).includes(SAMPLE_TRAILS.fromHall));
});

test('granting location later brings the recommendations', async () => {
  const phone = await openMap({ locationDenied: true });
  await phone.getText('Location is off').waitFor();
  await phone.setSwitches({ locationDenied: false });
  assert.equal((await getCardNames(phone)).length, 10);
});

test('the zoom button changes the zoom by one level', async () => {
  const phone = await openLoadedMap();
  const { zoom } = await phone.map.getRegion();
  await phone.pressButton('Zoom in');
  assert.equal((await phone.map.getRegion()).zoom, zoom + 1);
});

test('scrolling to another card fits the map to its trail', async () => {
  const phone = await openLoadedMap();
  const lastTrail = listNearbyTrails(cityHall)[9];
  await getCards(phone).last().scrollIntoViewIfNeeded();
  await waitUntil(async () => {
    const { bounds } = await phone.map.getRegion();
    assert.ok(
      fromLineString(lastTrail.path).every(point =>
        boundsContain(bounds, point),
      ),
    );
  });
});

test('a GPS fix resends only the position overlay', async () => {
  const phone = await openLoadedMap();
  await waitForLayer(phone, 'landmarks-toilet-marker');
  await phone.walker.advanceSeconds(100);
  const countsBefore = await phone.map.getSendCounts();

  await phone.walker.walkAlong([offsetBy(cityHall, 40, 0)]);
  const countsAfter = await phone.map.getSendCounts();
  assert.deepEqual(
    Object.keys(countsAfter).filter(id => countsAfter[id] > countsBefore[id]),
    ['position'],
  );
});

test('pressing a trail line opens Trail Detail', async () => {
  const phone = await openLoadedMap();
  await waitForLayer(phone, 'trails-public');
  const trail = allTrails.find(
    ({ name }) => name === SAMPLE_TRAILS.fairNearHall,
  )!;
  await phone.map.pressAt(pointAlong(getLine(trail), 120));
  await phone.page.getByRole('heading', { name: trail.name }).waitFor();
});

test('street names are drawn above trail lines', async () => {
  const phone = await openLoadedMap();
  await waitForLayer(phone, 'trails-public');
  await waitForLayer(phone, 'road-names');
  const layerIdsFromTop = await phone.map.getRenderedLayers();
  assert.ok(
    layerIdsFromTop.indexOf('road-names') <
      layerIdsFromTop.indexOf('trails-public'),
  );
});

for (const [screenName, options] of Object.entries({
  'at 200% text on a small phone': {
    textScale: 2,
    viewport: { width: 320, height: 568 },
  },
  'in landscape': { viewport: { width: 915, height: 412 } },
})) {
  test(`${screenName}, a card, the word Record, the zoom and the attribution are uncovered`, async () => {
    const phone = await openLoadedMap(options);
    const card = getCards(phone).first();
    const locators = [
      phone.page.getByRole('searchbox'),
      phone.getButton('Zoom in'),
      phone.getButton('Record').getByText('Record'),
      phone.getText('an invented place'),
      phone.page.getByTestId('map-panel'),
      phone.page.getByRole('tablist'),
    ];
    assert.deepEqual(await findOverlaps(locators), []);
    assert.deepEqual(
      await findOverlaps([
        card.getByText('Suits you'),
        phone.page.getByRole('tablist'),
      ]),
      [],
    );
  });
}

test('pressing a toilet marker shows its wheelchair access', async () => {
  const phone = await openLoadedMap();
  await waitForLayer(phone, 'landmarks-toilet-marker');
  await phone.map.pressAt(sampleSpot(cityHall, 'gardenToilet'));
  await phone.getText('Wheelchair accessible').waitFor();
});

test('pressing a pin marker shows its note', async () => {
  const position = offsetBy(cityHall, -200, -100);
  await neighbour.call(
    'createPin',
    buildPinInput(position, { note: 'High kerb' }),
  );
  const phone = await openLoadedMap();
  await waitForLayer(phone, 'pins-marker');
  await phone.map.pressAt(position);
  await phone.getText('High kerb').waitFor();
});

test('offline, the map shows the cached cards under a banner', async () => {
  const phone = await openLoadedMap();
  const onlineNames = await getCardNames(phone);
  await phone.setSwitches({ offline: true });
  await phone.relaunchApp();
  await phone.getText(/You’re offline.*last updated/).waitFor();
  assert.deepEqual(await getCardNames(phone), onlineNames);
});

test('a server error shows a retry button that repeats the request', async () => {
  const phone = await openMap({ locationDenied: true });
  await phone.page.route('**/trails/nearby*', route =>
    route.fulfill({ status: 500 }),
  );
  await phone.setSwitches({ locationDenied: false });
  await phone.getText('Something went wrong on our side').waitFor();

  await Promise.all([
    phone.page.waitForRequest('**/trails/nearby*'),
    phone.pressButton('Try again'),
  ]);
});

test('while city trails are unavailable, the map does not claim that there are no trails', async () => {
  const phone = await openMap({ locationDenied: true });
  await phone.page.route('**/trails/nearby*', route =>
    route.fulfill({ json: { trails: [], cityTrails: 'unavailable' } }),
  );
  await phone.setSwitches({ locationDenied: false });
  await phone.getText('City trails are unavailable').waitFor();
  await phone.getText('There may be city trails').waitFor();
});

test('far from every trail, the map says that none is within 3 km', async () => {
  const phone = await openMap({ position: offsetBy(cityHall, 0, 20_000) });
  await phone.getText('No trails within 3 km').waitFor();
});
