import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ApiUser } from '../../dev/apiUser.ts';
import {
  buildEastwardLine,
  buildWalkInput,
  createImage,
} from '../support/builders.ts';
import {
  assertFigure,
  downloadFile,
  openFromMe,
} from './support/accountActions.ts';
import { pressDialogButton } from './support/dialogs.ts';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { waitUntil } from './support/waitUntil.ts';
import { chooseFile, fillField, selectRadio } from './support/walkActions.ts';

const DARK_THEME_TEXT_COLOUR = 'rgb(249, 250, 251)';
const IDENTITY_CARD = /, Edit profile$/;

const evenway = await setUpEvenway();

/** The user has one 1,610 m walk. */
async function openScreen(buttonName: string | RegExp) {
  const user = await evenway.signUp();
  const points = buildEastwardLine(evenway.cityHall, 1610);
  await user.call('uploadWalk', buildWalkInput(points));
  const phone = await evenway.openPhone({ user });
  await openFromMe(phone, buttonName);
  return { user, phone };
}

const fetchProfile = async (user: ApiUser) => (await user.call('me', {})).user;

async function savePhoto(phone: Phone, buffer: Buffer) {
  const file = { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer };
  await chooseFile(phone, 'Choose photo', file);
  await phone.getButton('Remove photo').waitFor();
  await phone.pressButton('Save');
}

test('a changed mobility profile is stored and shown on Me', async () => {
  const { user, phone } = await openScreen('Settings');

  await selectRadio(phone, 'Pram');
  await phone.pressButton('Back');

  await phone.getButton(`${user.nickname}, Pram, Edit profile`).waitFor();
  assert.equal((await fetchProfile(user)).mobilityProfile, 'pram');
});

test('a mobility profile that cannot be saved reverts, with the reason', async () => {
  const { phone } = await openScreen('Settings');
  await phone.setSwitches({ offline: true });

  await selectRadio(phone, 'Pram');

  await phone.getText('Can’t reach Evenway').waitFor();
  await phone.page
    .getByRole('radio', { name: 'General', checked: true })
    .waitFor();
});

test('turning notifications off is stored on the server', async () => {
  const { user, phone } = await openScreen('Settings');

  await phone.page.getByRole('switch', { name: 'Notifications' }).click();

  await waitUntil(async () =>
    assert.equal((await fetchProfile(user)).notifications, false),
  );
});

test('turning voice guidance off says how warnings arrive instead', async () => {
  const { phone } = await openScreen('Settings');

  await phone.page.getByRole('switch', { name: 'Voice guidance' }).click();

  await phone.getText('the phone vibrates, but nothing is spoken').waitFor();
});

test('the dark theme overrides the phone’s light setting', async () => {
  const { phone } = await openScreen('Settings');

  await selectRadio(phone, 'Dark');

  const title = phone.page.getByRole('heading').getByText('Settings');
  await waitUntil(async () =>
    assert.equal(
      await title.evaluate(element => getComputedStyle(element).color),
      DARK_THEME_TEXT_COLOUR,
    ),
  );
});

test('choosing Korean translates the screens that are already open', async () => {
  const { phone } = await openScreen('Settings');

  await selectRadio(phone, '한국어');
  await phone.pressButton('뒤로');

  await phone.page.getByRole('heading', { name: '이번 주' }).waitFor();
});

test('choosing miles converts the totals and the spoken chart', async () => {
  const { phone } = await openScreen('Settings');

  await selectRadio(phone, 'Miles');
  await phone.pressButton('Back');

  await assertFigure(phone, 'me-lifetime-distance', '1 mi');
  await phone.page.getByRole('img', { name: ', 1 mile' }).waitFor();
});

test('the credits name the sources that the server gives', async () => {
  const { user, phone } = await openScreen('Settings');
  const { mapCredit, trailCredit } = await user.call('city', {});

  await phone.pressButton('Credits');

  for (const credit of [mapCredit, trailCredit]) {
    assert.notEqual(credit, '');
    await phone.getText(credit).first().waitFor();
  }
});

test('the data export holds the user’s profile and walks', async () => {
  const { user, phone } = await openScreen('Settings');

  const { fileName, text } = await downloadFile(phone, 'Export all my data');

  const exported = JSON.parse(text);
  assert.equal(fileName, 'Evenway data.json');
  assert.equal(exported.user.email, user.email);
  assert.equal(exported.walks.length, 1);
});

test('a signed-out user stays signed out after a relaunch', async () => {
  const { phone } = await openScreen('Settings');

  await phone.pressButton('Sign out');
  await pressDialogButton(phone, 'Sign out');
  await phone.getButton('Sign in with e-mail').waitFor();
  await phone.relaunchApp();

  await phone.getButton('Sign in with e-mail').waitFor();
});

test('deleting the account erases it and returns to sign-in', async () => {
  const { user, phone } = await openScreen('Settings');

  await phone.pressButton('Delete account');
  await pressDialogButton(phone, 'Delete my account');

  await phone.getButton('Sign in with e-mail').waitFor();
  const rows = await evenway.runSql('SELECT FROM account WHERE id = $1', [
    user.id,
  ]);
  assert.equal(rows.length, 0);
});

test('a new nickname is shown on Me', async () => {
  const { phone } = await openScreen(IDENTITY_CARD);

  await fillField(phone, 'Nickname', '산책하는 민아');
  await phone.pressButton('Save');

  await phone.getButton('산책하는 민아, General, Edit profile').waitFor();
});

test('a nickname that is taken is refused and stays in the field', async () => {
  const otherUser = await evenway.signUp();
  const { phone } = await openScreen(IDENTITY_CARD);

  await fillField(phone, 'Nickname', otherUser.nickname);
  await phone.pressButton('Save');

  await phone.getText('Someone already has that nickname').waitFor();
  const field = phone.page.getByRole('textbox', { name: 'Nickname' });
  assert.equal(await field.inputValue(), otherUser.nickname);
});

test('a chosen photo becomes the avatar', async () => {
  const { user, phone } = await openScreen(IDENTITY_CARD);

  await savePhoto(phone, await createImage().jpeg().toBuffer());

  const avatar = phone.getButton(IDENTITY_CARD).locator('img');
  assert.equal(
    await avatar.getAttribute('src'),
    (await fetchProfile(user)).avatarUrl,
  );
});

test('removing the photo clears the avatar', async () => {
  const { user, phone } = await openScreen(IDENTITY_CARD);
  await savePhoto(phone, await createImage().jpeg().toBuffer());
  await phone.pressButton(IDENTITY_CARD);

  await phone.pressButton('Remove photo');
  await phone.pressButton('Save');

  await phone.getButton(IDENTITY_CARD).waitFor();
  assert.equal((await fetchProfile(user)).avatarUrl, null);
});

test('a photo chosen with a refused nickname is saved on the next attempt', async () => {
  const otherUser = await evenway.signUp();
  const { user, phone } = await openScreen(IDENTITY_CARD);
  await fillField(phone, 'Nickname', otherUser.nickname);
  await savePhoto(phone, await createImage().jpeg().toBuffer());
  await phone.getText('Someone already has that nickname').waitFor();

  await fillField(phone, 'Nickname', 'Second attempt');
  await phone.pressButton('Save');

  await phone.getButton(IDENTITY_CARD).waitFor();
  assert.notEqual((await fetchProfile(user)).avatarUrl, null);
});

test('a file that is not a photo is refused with the server’s message', async () => {
  const { phone } = await openScreen(IDENTITY_CARD);

  await savePhoto(phone, Buffer.from('not an image'));

  await phone.getText('This file is not a photo that we can read').waitFor();
});
