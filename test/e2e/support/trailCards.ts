import assert from 'node:assert/strict';
import type { Phone } from './phone.ts';
import { waitUntil } from './waitUntil.ts';

export const getCards = (phone: Phone) =>
  phone.page.getByTestId('trail-card').filter({ visible: true });

export const getCard = (phone: Phone, trailName: string) =>
  getCards(phone).filter({ hasText: trailName });

/** Waits for the first card, then returns the trail names in display order. */
export async function getCardNames(phone: Phone) {
  await getCards(phone).first().waitFor();
  const texts = await getCards(phone).allInnerTexts();
  return texts.map(text => text.split('\n')[0]);
}

/** Ignores the order of the cards. */
export const waitForCards = (phone: Phone, expectedNames: string[]) =>
  waitUntil(async () =>
    assert.deepEqual(
      (await getCardNames(phone)).sort(),
      expectedNames.toSorted(),
    ),
  );
