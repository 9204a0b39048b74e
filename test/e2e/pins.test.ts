import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { createImage } from '../support/builders.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone, PhoneOptions } from './support/phone.ts';
import { waitUntil } from './support/waitUntil.ts';
import {
  chooseFile,
  createPinAt,
  fillField,
  openTrail,
  selectRadio,
  startFollowing,
  walkTrailSection,
} from './support/walkActions.ts';

const evenway = await setUpEvenway();
const POSITION_SPACING_DEGREES = 0.004;
let positionCount = 0;

/** Returns a position far enough from earlier ones that their pins do not cluster. */
function allocateTownPosition() {
  positionCount++;
  const { lat, lng } = evenway.cityHall;
  return { lat, lng: lng - positionCount * POSITION_SPACING_DEGREES };
}

async function openPinForm(options: PhoneOptions = {}) {
  const user = await evenway.signUp();
  const position = allocateTownPosition();
  const phone = await evenway.openPhone({ user, position, ...options });
  await phone.pressButton('Drop pin');
  return { user, phone };
}

async function openPinFromMap(
  user: ApiUser,
  pin: { lat: number; lng: number },
) {
  const position = { lat: pin.lat, lng: pin.lng };
  const phone = await evenway.openPhone({ user, position });
  const preview = phone.getButton(/^Obstacle, Open/);
  await waitUntil(async () => {
    await phone.map.pressAt(position);
    await preview.waitFor({ timeout: 2000 });
  });
  await preview.click();
  await phone.getButton('Still there').waitFor();
  return phone;
}

async function openOwnPin() {
  const user = await evenway.signUp();
  const pin = await createPinAt(user, allocateTownPosition(), 'obstacle');
  return { user, pin, phone: await openPinFromMap(user, pin) };
}

async function attachPhoto(phone: Phone) {
  await chooseFile(phone, 'Choose photo', {
    name: 'kerb.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().jpeg().toBuffer(),
  });
  await phone.getButton('Remove photo 1').waitFor();
}

const waitForOnlyPin = (user: ApiUser, expectedPhotoCount: number) =>
  waitUntil(async () => {
    const { pins } = await user.call('myPins', {});
    assert.deepEqual(
      pins.map(({ photoUrls }) => photoUrls.length),
      [expectedPhotoCount],
    );
    return pins[0];
  });

const getStatusTag = (phone: Phone, status: string) =>
  phone.page.getByTestId('pin-heading').getByText(status, { exact: true });

const getComment = (phone: Phone, text: string) =>
  phone.page.getByTestId('pin-comment').filter({ hasText: text });

async function sendComment(phone: Phone, text: string) {
  await fillField(phone, 'Add a comment', text);
  await phone.pressButton('Send comment');
  await getComment(phone, text).waitFor();
}

test('check 8: a step pin with a photo, dropped on a walk, reaches a second device live', async () => {
  const author = await evenway.signUp();
  const trail = await evenway.findTrail(author, SAMPLE_TRAILS.fromHall);
  const secondPhone = await evenway.openPhone({ user: await evenway.signUp() });
  await openTrail(secondPhone, trail);
  const phone = await evenway.openPhone({ user: author });
  await startFollowing(phone, trail);
  await walkTrailSection(phone, trail, 0, 60);

  await phone.pressButton('Drop pin');
  await selectRadio(phone, 'Step');
  await attachPhoto(phone);
  await phone.pressButton('Save pin');

  await secondPhone.pressButton(/^Step · at/);
  await secondPhone.getButton('Enlarge photo 1').waitFor();
  assert.equal((await waitForOnlyPin(author, 1)).trailId, trail.id);
});

test('check 9: a pin is resolved once two users mark it resolved', async () => {
  const { user, pin, phone } = await openOwnPin();
  const secondPhone = await openPinFromMap(await evenway.signUp(), pin);

  await phone.pressButton('Resolved');
  await secondPhone.getText(/1 of 2/).waitFor();
  assert.equal(await getStatusTag(secondPhone, 'Open').count(), 1);
  await secondPhone.pressButton('Resolved');

  await getStatusTag(phone, 'Resolved').waitFor();
  const reply = await user.call('pin', { pinId: pin.id });
  assert.equal(reply.pin.status, 'resolved');
});

test('a pin dropped offline is pending until the connection returns', async () => {
  const { user, phone } = await openPinForm();
  await phone.setSwitches({ offline: true });
  await selectRadio(phone, 'No ramp');
  await phone.getText(/The pin goes where you are/).waitFor();
  await phone.pressButton('Save pin');
  await getStatusTag(phone, 'Pending').waitFor();

  await phone.setSwitches({ offline: false });

  await getStatusTag(phone, 'Open').waitFor();
  assert.equal((await waitForOnlyPin(user, 0)).category, 'noRamp');
});

test('a failed photo upload keeps the pin and offers a retry', async () => {
  const { user, phone } = await openPinForm();
  await phone.page.route('**/media', route => route.fulfill({ status: 413 }));
  await selectRadio(phone, 'Construction');
  await attachPhoto(phone);
  await phone.getText(/The pin goes where you are/).waitFor();
  await phone.pressButton('Save pin');
  await phone.getText(/its photo didn’t upload/).waitFor();
  await waitForOnlyPin(user, 0);

  await phone.page.unroute('**/media');
  await phone.pressButton('Retry upload');

  await waitForOnlyPin(user, 1);
});

test('a pin cannot be saved while location is denied', async () => {
  const { user, phone } = await openPinForm({ locationDenied: true });
  await selectRadio(phone, 'Step');
  await phone.pressButton('Save pin');
  await phone.getText(/A pin needs it/).waitFor();
  assert.deepEqual((await user.call('myPins', {})).pins, []);
});

test('the author edits the category and note of a pin', async () => {
  const { user, phone } = await openOwnPin();
  await phone.pressButton('More for Obstacle');
  await phone.pressButton('Edit');
  await selectRadio(phone, 'Step');
  await fillField(phone, 'Note', 'About 8 cm high');
  await phone.pressButton('Save pin');

  await phone.getButton('More for Step').waitFor();
  assert.equal((await waitForOnlyPin(user, 0)).note, 'About 8 cm high');
});

test('the author deletes a pin after a confirmation', async () => {
  const { user, phone } = await openOwnPin();
  await phone.pressButton('More for Obstacle');
  await phone.pressButton('Delete');
  await phone.getText('Delete this pin?').waitFor();
  await phone.pressButton('Delete');

  await phone.getButton('Record').waitFor();
  assert.deepEqual((await user.call('myPins', {})).pins, []);
});

test('another user’s comment arrives live', async () => {
  const { pin, phone } = await openOwnPin();
  const neighbour = await evenway.signUp();
  await neighbour.call('commentOnPin', {
    id: randomUUID(),
    pinId: pin.id,
    body: 'Passable on the left',
  });
  const text = await getComment(phone, 'Passable on the left').innerText();
  assert.ok(text.includes(neighbour.nickname));
});

test('a user edits their own comment', async () => {
  const { phone } = await openOwnPin();
  await sendComment(phone, 'Bins in the way');
  await phone.pressButton('More for Comment by You');
  await phone.pressButton('Edit');
  await fillField(phone, 'Edit your comment', 'Scooters in the way');
  await phone.pressButton('Save');

  await getComment(phone, 'Scooters in the way').waitFor();
  assert.equal(await getComment(phone, 'Bins in the way').count(), 0);
});

test('a user deletes their own comment', async () => {
  const { user, pin, phone } = await openOwnPin();
  await sendComment(phone, 'Bins in the way');
  await phone.pressButton('More for Comment by You');
  await phone.pressButton('Delete');
  await phone.getText('Delete your comment?').waitFor();
  await phone.pressButton('Delete');

  await phone.getText(/No comments yet/).waitFor();
  assert.deepEqual((await user.call('pin', { pinId: pin.id })).comments, []);
});

test('leaving a changed pin form asks first and keeps the text', async () => {
  const { phone } = await openPinForm();
  await fillField(phone, 'Note', 'Half a sentence');
  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');
  const note = phone.page.getByRole('textbox', { name: 'Note' });
  assert.equal(await note.inputValue(), 'Half a sentence');
});
