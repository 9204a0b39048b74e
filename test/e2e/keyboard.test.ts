import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator } from 'playwright-core';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { setUpEvenway } from './support/evenway.ts';
import { waitUntil } from './support/waitUntil.ts';
import {
  openTrail,
  waitForTracking,
  walkTrailSection,
} from './support/walkActions.ts';

const MAX_TAB_PRESSES = 80;

const evenway = await setUpEvenway();
const user = await evenway.signUp();
const trail = await evenway.findTrail(user, SAMPLE_TRAILS.fromHall);

const hasFocus = (control: Locator) =>
  control.evaluate(element => element.contains(document.activeElement));

async function tabTo(control: Locator) {
  for (let pressCount = 0; !(await hasFocus(control)); pressCount++) {
    assert.ok(pressCount < MAX_TAB_PRESSES, `Tab does not reach ${control}`);
    await control.page().keyboard.press('Tab');
  }
}

async function activateControl(control: Locator) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

async function typeIntoField(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

test('sign-in through to a finished walk works by keyboard alone', async () => {
  const email = 'keyboard@example.com';
  const phone = await evenway.openPhone();
  const { page, getButton } = phone;
  const getField = (name: string) => page.getByRole('textbox', { name });

  await activateControl(getButton('Sign in with e-mail'));
  await typeIntoField(getField('E-mail address'), `${email}\n`);
  const code = await evenway.inbox.nextCode(email);
  await typeIntoField(getField('Six-digit code'), `${code}\n`);
  await typeIntoField(getField('Nickname'), 'Switch user');
  await activateControl(page.getByRole('radio', { name: 'Wheelchair' }));
  await activateControl(getButton('Continue'));
  await activateControl(getButton(new RegExp(`^${trail.name}`)));
  await activateControl(getButton('Start walk'));
  await waitForTracking(phone);
  await walkTrailSection(phone, trail, 0, 120);
  await activateControl(getButton('Finish'));
  await activateControl(getButton('Finish walk'));

  assert.match(await page.getByTestId('new-badge').innerText(), /First walk/);
});

test('opening a screen moves the focus to its heading', async () => {
  const phone = await evenway.openPhone({ user });
  await openTrail(phone, trail);
  await phone.getButton('Start walk').waitFor();
  assert.equal(await phone.page.locator(':focus').innerText(), 'Trail');
});

test('closing a dialog returns the focus to the control that opened it', async () => {
  const phone = await evenway.openPhone({ user });
  await openTrail(phone, trail);
  const menuButton = phone.getButton(`More for ${trail.name}`);

  await activateControl(menuButton);
  await activateControl(phone.getButton('Cancel'));

  await waitUntil(async () => assert.equal(await hasFocus(menuButton), true));
});
