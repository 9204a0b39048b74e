import type { Page } from 'playwright-core';
import type { Profile } from '../../../dev/apiUser.ts';
import type { Inbox } from '../../../dev/inbox.ts';
import { en } from '../../../mobile/src/i18n/en/index.ts';
import { ko } from '../../../mobile/src/i18n/ko/index.ts';

/** Completes sign-in and the profile form for a new user, in the locale of `page`. */
export async function signInOnScreen(
  page: Page,
  inbox: Inbox,
  profile: Profile,
) {
  const locale = await page.evaluate(() => navigator.language);
  const { signIn, terms } = locale.startsWith('ko') ? ko : en;
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const getField = (name: string) => page.getByRole('textbox', { name });

  await pressButton(signIn.start);
  await getField(signIn.email.label).fill(profile.email);
  await pressButton(signIn.email.send);
  await getField(signIn.code.label).fill(await inbox.nextCode(profile.email));
  await page.keyboard.press('Enter');
  await getField(signIn.welcome.nickname).fill(profile.nickname);
  await page
    .getByRole('radio', { name: terms.profile[profile.mobilityProfile] })
    .click();
  await pressButton(signIn.welcome.submit);
  await getField(signIn.welcome.nickname).waitFor({ state: 'detached' });
  return profile;
}
