import { distanceM, fromLineString } from '@evenway/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import { buildEastwardLine, importTrail } from '../support/builders.ts';
import { makeFriends } from '../support/socialBuilders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone, PhoneOptions } from './support/phone.ts';
import { getCard } from './support/trailCards.ts';
import { waitUntil } from './support/waitUntil.ts';
import {
  assertWithin,
  chooseFile,
  fillField,
  openTrailLink,
  readMetres,
  selectRadio,
  startRecording,
  waitForTracking,
} from './support/walkActions.ts';

const evenway = await setUpEvenway();

async function openRecordScreen(options: PhoneOptions = {}) {
  const user = await evenway.signUp();
  const phone = await evenway.openPhone({ user, ...options });
  await startRecording(phone);
  return { user, phone };
}

async function walkEast(phone: Phone, lengthM: number) {
  const start = await phone.walker.getPosition();
  await phone.walker.walkAlong(buildEastwardLine(start, lengthM));
}

async function stopAndEnterName(phone: Phone, name: string) {
  await phone.pressButton('Stop');
  await phone.pressButton('Stop and save');
  await fillField(phone, 'Trail name', name);
}

const waitForOnlyTrail = (user: ApiUser) =>
  waitUntil(async () => {
    const { trails } = await user.call('myTrails', {});
    assert.equal(trails.length, 1);
    return trails[0];
  });

async function importGpx(phone: Phone, text: string) {
  await phone.openTab('Me');
  await phone.pressButton(/^My trails/);
  await phone.pressButton(/^Import a GPX file/);
  await chooseFile(phone, /^Choose a GPX file/, {
    name: 'route.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  });
}

function buildGpxTrack(name: string, lengthM: number) {
  const points = buildEastwardLine(evenway.cityHall, lengthM).map(
    ({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

test('check 6: a 50 m recording is refused with the "at least 100 m" message', async () => {
  const { phone } = await openRecordScreen();
  await walkEast(phone, 50);
  await phone.walker.advanceSeconds(120);

  await phone.pressButton('Stop');

  await phone.getText(/at least 100\sm/).waitFor();
  assert.equal(await phone.getButton('Stop and save').count(), 0);
});

test('check 7: a public 300 m recording appears in My trails and on a friend’s map', async () => {
  const { user, phone } = await openRecordScreen();
  const friend = await evenway.signUp();
  await makeFriends(user, friend);

  await walkEast(phone, 300);
  await stopAndEnterName(phone, 'Level way east');
  await selectRadio(phone, 'Public');
  await selectRadio(phone, /^Keep the whole line/);
  await phone.pressButton('Save');

  const trail = await waitForOnlyTrail(user);
  assertWithin(trail.lengthM, 300, 0.1);
  await phone.pressButton('Back to the map');
  await phone.openTab('Me');
  await phone.pressButton(/^My trails/);
  await phone.getText('Level way east').waitFor();
  const friendPhone = await evenway.openPhone({ user: friend });
  await getCard(friendPhone, trail.name).waitFor();
  const { trails: features } = await friendPhone.map.getOverlays();
  assert.ok(features.some(feature => feature.properties?.trailId === trail.id));
});

test('a trail is published only after a choice about its ends, and hidden ends are not served', async () => {
  const { user, phone } = await openRecordScreen();
  await walkEast(phone, 300);
  await stopAndEnterName(phone, 'From my door');
  await selectRadio(phone, 'Public');
  await phone.pressButton('Save');
  await phone.getText(/Choose whether to hide or keep the ends/).waitFor();

  await selectRadio(phone, /^Hide the ends/);
  await phone.pressButton('Save');

  const { id: trailId } = await waitForOnlyTrail(user);
  const stranger = await evenway.signUp();
  const { trail } = await stranger.call('trail', { trailId });
  // The default trim is a quarter of the length, 75 m, and GPS noise shortens it.
  assert.ok(distanceM(fromLineString(trail.path)[0], evenway.cityHall) > 60);
});

test('"Share link" on a private trail explains instead of sharing', async () => {
  const user = await evenway.signUp();
  const trail = await importTrail(user, buildEastwardLine(evenway.cityHall), {
    visibility: 'private',
  });
  const phone = await evenway.openPhone({ user });
  await openTrailLink(phone, trail.id);

  await phone.pressButton('Share link');

  await phone.getText('This trail is private').waitFor();
  assert.deepEqual(await phone.getCues('shared'), []);
});

test('movement during a pause adds no distance', async () => {
  const { phone } = await openRecordScreen();
  await walkEast(phone, 80);
  await phone.pressButton('Pause');
  await walkEast(phone, 100);
  await phone.pressButton('Resume');
  await waitForTracking(phone);
  await walkEast(phone, 80);

  assertWithin(await readMetres(phone, 'walk-distance'), 160, 0.15);
  await stopAndEnterName(phone, 'With a gap');
  await phone.getText(/One stretch wasn’t recorded/).waitFor();
});

test('check 12: a walk that continues offline syncs with its full path', async () => {
  const { user, phone } = await openRecordScreen();
  await walkEast(phone, 80);
  await phone.setSwitches({ offline: true });
  await phone.getText(/You’re offline/).waitFor();
  await walkEast(phone, 200);
  await phone.setSwitches({ offline: false });
  await walkEast(phone, 40);

  await stopAndEnterName(phone, 'Through the tunnel');
  await phone.pressButton('Save');

  await waitForOnlyTrail(user);
  const [{ id: walkId }] = (await user.call('myWalks', {})).walks;
  const { walk, lines } = await user.call('walk', { walkId });
  assertWithin(walk.distanceM, 320, 0.1);
  assert.equal(lines.length, 1);
  const points = fromLineString(lines[0]);
  const spacingsM = points
    .slice(1)
    .map((point, index) => distanceM(points[index], point));
  assert.ok(Math.max(...spacingsM) < 100);
});

test('a relaunch mid-walk offers Resume and keeps the distance', async () => {
  const { phone } = await openRecordScreen();
  await walkEast(phone, 150);

  await phone.relaunchApp();
  await phone.pressButton('Resume');
  await waitForTracking(phone);
  await walkEast(phone, 100);

  assertWithin(await readMetres(phone, 'walk-distance'), 250, 0.1);
});

test('a walk discarded after a relaunch is not offered again', async () => {
  const { user, phone } = await openRecordScreen();
  await walkEast(phone, 40);
  await phone.relaunchApp();

  await phone.pressButton('Discard');
  await phone.getButton('Record').waitFor();
  await phone.relaunchApp();

  await startRecording(phone);
  assert.ok((await readMetres(phone, 'walk-distance')) < 20);
  assert.deepEqual((await user.call('myWalks', {})).walks, []);
});

test('denied background location shows a note and still records', async () => {
  const { phone } = await openRecordScreen({ backgroundDenied: true });
  await phone.getText(/records only while it’s open/).waitFor();
  await walkEast(phone, 100);
  assertWithin(await readMetres(phone, 'walk-distance'), 100, 0.2);
});

test('a line chosen from a GPX file is saved as an imported trail', async () => {
  const user = await evenway.signUp();
  const phone = await evenway.openPhone({ user });
  const tracks = buildGpxTrack('Stub', 60) + buildGpxTrack('한강 산책', 400);
  await importGpx(phone, `<gpx version="1.1">${tracks}</gpx>`);
  await selectRadio(phone, /^Stub.*too short/);
  assert.equal(await phone.getButton('Continue').isDisabled(), true);

  await selectRadio(phone, /^한강 산책/);
  await phone.pressButton('Continue');
  await phone.pressButton('Save');

  const { name, origin, lengthM } = await waitForOnlyTrail(user);
  assert.deepEqual(
    { name, origin, lengthM },
    { name: '한강 산책', origin: 'imported', lengthM: 400 },
  );
  await phone.getText(/^Imported /).waitFor();
});

test('a file that is not GPX is refused with the cause', async () => {
  const phone = await evenway.openPhone({ user: await evenway.signUp() });
  await importGpx(phone, '<kml></kml>');
  await phone.getText(/(isn’t|is not) a GPX file/).waitFor();
  assert.equal(await phone.getButton('Continue').count(), 0);
});
