import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEvenway } from './support/evenway.ts';
import type { Phone } from './support/phone.ts';
import { getCards } from './support/trailCards.ts';

const evenway = await setUpEvenway();

async function submitEmail(phone: Phone, email: string) {
  await phone.pressButton('Sign in with e-mail');
  await phone.page.getByLabel('E-mail address').fill(email);
  await phone.pressButton('Send code');
}

async function submitCode(phone: Phone, code: string) {
  await phone.page.getByLabel('Six-digit code').fill(code);
  await phone.pressButton('Sign in');
}

async function openCodeScreen(email: string) {
  const phone = await evenway.openPhone();
  await submitEmail(phone, email);
  return { phone, code: await evenway.inbox.nextCode(email) };
}

const waitForHeading = (phone: Phone, name: string) =>
  phone.page.getByRole('heading', { name }).waitFor();

test('check 1: the first sign-in opens Map with no user trails, and the feed is empty', async () => {
  const phone = await evenway.openPhone();
  await evenway.signIn(phone);

  await getCards(phone).first().waitFor();
  const { trails } = await phone.map.getOverlays();
  assert.deepEqual(
    new Set(trails.map(({ properties }) => properties?.kind)),
    new Set(['public']),
  );
  await phone.openTab('Feed');
  await phone.getText('No posts yet — share your first walk.').waitFor();
});

test('a Korean phone signs in with Korean screens and a Korean mail', async () => {
  const phone = await evenway.openPhone({ locale: 'ko-KR' });
  const { email } = await evenway.signIn(phone, { nickname: '민지' });
  await waitForHeading(phone, '가까운 순');
  assert.match(
    evenway.inbox.mails.find(mail => mail.to === email)!.subject,
    /[가-힣]/,
  );
});

test('a malformed e-mail address shows a field error', async () => {
  const phone = await evenway.openPhone();
  await submitEmail(phone, 'mina.example.com');
  await phone.getText('Enter an e-mail address').waitFor();
});

test('a code request that fails offline can be retried', async () => {
  const phone = await evenway.openPhone({ offline: true });
  await submitEmail(phone, 'offline@example.com');
  await phone.getText('Can’t reach Evenway').waitFor();

  await phone.setSwitches({ offline: false });
  await phone.pressButton('Send code');
  await phone.getText('We sent a code to offline@example.com').waitFor();
});

test('a wrong code shows a field error, and the correct code still works', async () => {
  const { phone, code } = await openCodeScreen('typo@example.com');
  await submitCode(phone, code === '000000' ? '111111' : '000000');
  await phone.getText('That code is wrong').waitFor();

  await submitCode(phone, code);
  await waitForHeading(phone, 'Welcome');
});

test('a resent code signs in', async () => {
  const { phone } = await openCodeScreen('resend@example.com');
  await phone.pressButton('Send a new code');
  await phone.getText('A new code is on its way').waitFor();
  await submitCode(phone, await evenway.inbox.nextCode('resend@example.com'));
  await waitForHeading(phone, 'Welcome');
});

test('a nickname that differs from another only in case is refused', async () => {
  await evenway.signUp({ nickname: 'Robin' });
  const { phone, code } = await openCodeScreen('second-robin@example.com');
  await submitCode(phone, code);
  await phone.page.getByLabel('Nickname').fill('ROBIN');
  await phone.page.getByRole('radio', { name: 'Pram' }).click();
  await phone.pressButton('Continue');
  await phone.getText('Someone already has that nickname').waitFor();
});

test('a returning user skips the profile form', async () => {
  const { email } = await evenway.signUp();
  const { phone, code } = await openCodeScreen(` ${email.toUpperCase()} `);
  await submitCode(phone, code);
  await waitForHeading(phone, 'Nearest first');
});

test('the session persists across a relaunch', async () => {
  const phone = await evenway.openPhone();
  await evenway.signIn(phone);
  await phone.relaunchApp();
  await waitForHeading(phone, 'Nearest first');
});
