import { fromLineString } from '@evenway/core';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { buildPinInput } from '../support/builders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { getCard } from './support/trailCards.ts';

const evenway = await setUpEvenway();
const neighbour = await evenway.signUp();
const gardenWalk = await evenway.findTrail(neighbour, SAMPLE_TRAILS.fromHall);

const buildLink = (trailId: string) => `evenway://trails/${trailId}`;

const waitForHeading = (phone: Phone, name: string) =>
  phone.page.getByRole('heading', { name, exact: true }).waitFor();

async function openWheelchairPhone() {
  const user = await evenway.signUp({ mobilityProfile: 'wheelchair' });
  const phone = await evenway.openPhone({ user });
  await getCard(phone, gardenWalk.name).waitFor();
  return phone;
}

async function openTrail(name: string) {
  const phone = await openWheelchairPhone();
  await phone.openLink(
    buildLink((await evenway.findTrail(neighbour, name)).id),
  );
  await waitForHeading(phone, name);
  return phone;
}

/** Returns the screen's text on one line, without icon glyphs. */
async function getScreenText(phone: Phone) {
  const text = await phone.page.getByRole('main').innerText();
  return text.replace(/[\s\p{Private_Use}]+/gu, ' ');
}

/** The pin is deleted after the test. */
async function createStepPin(context: TestContext) {
  const [, position] = fromLineString(gardenWalk.path);
  const { pin } = await neighbour.call('createPin', buildPinInput(position));
  context.after(() => neighbour.call('deletePin', { pinId: pin.id }));
  return pin;
}

test('a walk starts two taps from the map', async () => {
  const phone = await openWheelchairPhone();
  await getCard(phone, gardenWalk.name).click();
  await phone.pressButton('Start walk');
  await phone.page.getByTestId('walk-to-end').waitFor();
});

test('the verdict names its source and date', async () => {
  const phone = await openTrail(gardenWalk.name);
  assert.match(
    await getScreenText(phone),
    /Suits you For a wheelchair .* City survey, February 2021/,
  );
});

test('the estimated time uses the wheelchair speed of 40 m a minute', async () => {
  const phone = await openTrail(gardenWalk.name);
  await phone.getText(`${Math.ceil(gardenWalk.lengthM / 40)} min`).waitFor();
});

test('"Along the way" lists toilets and benches by distance from the start', async () => {
  const phone = await openTrail(gardenWalk.name);
  const rows = [
    ...(await getScreenText(phone)).matchAll(/(Toilet|Bench) · at (\d+)\sm/g),
  ];
  const distancesM = rows.map(([, , metres]) => Number(metres));
  assert.deepEqual(
    new Set(rows.map(([, kind]) => kind)),
    new Set(['Toilet', 'Bench']),
  );
  assert.deepEqual(
    distancesM,
    distancesM.toSorted((first, second) => first - second),
  );
});

test('a fact that the city does not give reads "Not known"', async () => {
  const phone = await openTrail(SAMPLE_TRAILS.endsAtPoorPath);
  assert.match(
    await getScreenText(phone),
    /Slope Not known Surface Not known Width Not known/,
  );
});

test('the trail’s map draws the poor path at its end', async () => {
  const phone = await openTrail(SAMPLE_TRAILS.endsAtPoorPath);
  assert.ok(
    (await phone.map.getRenderedLayers()).includes('landmarks-warning-line'),
  );
});

test('a trail along mapped steps is blocked for a wheelchair', async () => {
  const phone = await openTrail(SAMPLE_TRAILS.alongSteps);
  assert.match(
    await getScreenText(phone),
    /Reported blocked .* runs along .* steps/,
  );
});

test('starting a blocked trail asks for confirmation', async () => {
  const phone = await openTrail(SAMPLE_TRAILS.alongSteps);
  await phone.pressButton('Start walk');
  await phone.pressButton('Start anyway');
  await phone.page.getByTestId('walk-distance').waitFor();
});

test('another user’s step pin changes the verdict without a refresh', async context => {
  const phone = await openTrail(gardenWalk.name);
  await waitForHeading(phone, 'Suits you');
  await createStepPin(context);
  await waitForHeading(phone, 'Reported blocked');
});

test('two resolves turn a blocked card back to "Suits you" without a refresh', async context => {
  const pin = await createStepPin(context);
  const card = getCard(await openWheelchairPhone(), gardenWalk.name);
  await card.getByText('Reported blocked').waitFor();
  for (const voter of [await evenway.signUp(), await evenway.signUp()]) {
    await voter.call('commentOnPin', {
      id: randomUUID(),
      pinId: pin.id,
      action: 'resolve',
      body: '',
    });
  }
  await card.getByText('Suits you').waitFor();
});

test('three open pins put a warning badge on the card', async context => {
  const card = getCard(await openWheelchairPhone(), gardenWalk.name);
  for (let index = 0; index < 3; index++) {
    await createStepPin(context);
  }
  await card.getByText('3 open pins').waitFor();
});

test('"Share link" shares a page that holds the deep link', async () => {
  const phone = await openTrail(gardenWalk.name);
  await phone.pressButton('Share link');
  const [sharedUrl] = await phone.getCues('shared');
  assert.equal(new URL(sharedUrl).origin, evenway.url);
  const html = await (await fetch(sharedUrl)).text();
  assert.ok(html.includes(buildLink(gardenWalk.id)));
});

test('a deep link at launch opens the trail on top of the map', async () => {
  const phone = await openWheelchairPhone();
  await phone.relaunchApp(buildLink(gardenWalk.id));
  await waitForHeading(phone, gardenWalk.name);
  await phone.pressButton('Back');
  await getCard(phone, gardenWalk.name).waitFor();
});

test('a deep link received while signed out opens after sign-in', async () => {
  const phone = await evenway.openPhone();
  await phone.relaunchApp(buildLink(gardenWalk.id));
  await evenway.signIn(phone);
  await waitForHeading(phone, gardenWalk.name);
});

test('a deep link to an unknown trail shows "Not available"', async () => {
  const phone = await openWheelchairPhone();
  await phone.openLink(buildLink(randomUUID()));
  await phone.getText(/^Not available$/).waitFor();
});
