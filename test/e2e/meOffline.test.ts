import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { buildEastwardLine } from '../support/builders.ts';
import { dropStepPin, openFromMe } from './support/accountActions.ts';
import { pressDialogButton } from './support/dialogs.ts';
import { setUpEvenway } from './support/evenway.ts';
import {
  chooseFile,
  fillField,
  startRecording,
} from './support/walkActions.ts';
import { waitUntil } from './support/waitUntil.ts';

const evenway = await setUpEvenway();

async function openMap() {
  const user = await evenway.signUp();
  const phone = await evenway.openPhone({ user });
  await phone.getButton('Drop pin').waitFor();
  return { user, phone };
}

async function openSavedTrails() {
  const user = await evenway.signUp();
  const trail = await evenway.findTrail(user, SAMPLE_TRAILS.loop);
  await user.call('saveTrail', { trailId: trail.id });
  const phone = await evenway.openPhone({ user });
  await openFromMe(phone, 'Saved trails');
  await phone.getText('Saved for offline use').waitFor();
  return { user, phone, trail };
}

test('Saved trails gives size and age of pins after an offline cold start', async () => {
  const { phone, trail } = await openSavedTrails();

  await phone.setSwitches({ offline: true });
  await phone.relaunchApp();
  await openFromMe(phone, 'Saved trails');

  await phone.getButton(new RegExp(`^${trail.name}.*Pins checked`)).waitFor();
  await phone.getText(/^Saved for offline use, \d+\.\d\sMB$/).waitFor();
});

test('a saved trail removed offline loses its star on the server after reconnecting', async () => {
  const { user, phone, trail } = await openSavedTrails();

  await phone.setSwitches({ offline: true });
  await phone.pressButton(`Remove ${trail.name}`);
  await pressDialogButton(phone, 'Remove');

  await phone.getText('Saved for offline use').waitFor({ state: 'hidden' });
  await phone.setSwitches({ offline: false });
  await waitUntil(async () =>
    assert.deepEqual((await user.call('savedTrails', {})).trails, []),
  );
});

test('My trails labels a trail recorded offline as pending until it is sent', async () => {
  const { phone } = await openMap();
  await phone.setSwitches({ offline: true });
  await startRecording(phone);
  await phone.walker.walkAlong(buildEastwardLine(evenway.cityHall, 200));
  await phone.pressButton('Stop');
  await phone.pressButton('Stop and save');
  await fillField(phone, 'Trail name', 'Pharmacy run');
  await phone.pressButton('Save');
  await phone.pressButton('Back to the map');

  await openFromMe(phone, 'My trails');
  await phone.getButton(/^Pharmacy run, .*Pending/).waitFor();
  await phone.setSwitches({ offline: false });

  await phone.getButton(/^Pharmacy run, Private/).waitFor();
  assert.equal(await phone.getButton(/^Pharmacy run/).count(), 1);
});

test('My pins labels a pin dropped offline as pending until it is sent', async () => {
  const { phone } = await openMap();
  await phone.setSwitches({ offline: true });
  await dropStepPin(phone);

  await openFromMe(phone, 'My pins');
  await phone.getButton(/^Step, Pending/).waitFor();
  await phone.setSwitches({ offline: false });

  await phone.getButton(/^Step, Reported/).waitFor();
  assert.equal(await phone.getButton(/^Step/).count(), 1);
});

test('Uploads lists a waiting pin, and empties after reconnecting', async () => {
  const { phone } = await openMap();
  await phone.setSwitches({ offline: true });
  await dropStepPin(phone);

  await openFromMe(phone, 'Uploads, 1 waiting');
  await phone.getText('Pin: Step').waitFor();
  await phone.setSwitches({ offline: false });

  await phone.getText('Everything has been sent').waitFor();
});

test('a refused upload is sent on retry', async () => {
  const { user, phone } = await openMap();
  const setAccountHidden = (hidden: boolean) =>
    evenway.runSql('UPDATE account SET hidden = $2 WHERE id = $1', [
      user.id,
      hidden,
    ]);
  await setAccountHidden(true);
  await dropStepPin(phone);
  await openFromMe(phone, 'See why');

  await setAccountHidden(false);
  await phone.pressButton('Try again: Pin: Step');

  await phone.getText('Everything has been sent').waitFor();
  assert.equal((await user.call('myPins', {})).pins.length, 1);
});

test('a refused photo shows the server’s message until it is discarded', async () => {
  const { phone } = await openMap();
  await dropStepPin(phone, async () => {
    await chooseFile(phone, 'Choose photo', {
      name: 'kerb.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not an image'),
    });
    await phone.getButton('Remove photo 1').waitFor();
  });
  await openFromMe(phone, 'See why');
  await phone.getText('This file is not a photo that we can read').waitFor();

  await phone.pressButton('Discard Photo for a pin');
  await pressDialogButton(phone, 'Discard');

  await phone.getText('Everything has been sent').waitFor();
});

test('the sign-out confirmation counts unsent uploads', async () => {
  const { phone } = await openMap();
  await phone.setSwitches({ offline: true });
  await dropStepPin(phone);

  await openFromMe(phone, 'Settings');
  await phone.pressButton('Sign out');

  await phone.getText('1 upload hasn’t been sent').waitFor();
});
