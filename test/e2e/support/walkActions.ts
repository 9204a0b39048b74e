import {
  fromLineString,
  measureLine,
  pointAlong,
  sliceLine,
  type LatLng,
  type PinCategory,
  type Trail,
} from '@evenway/core';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../../dev/apiUser.ts';
import type { Phone } from './phone.ts';

const measureTrail = (trail: Trail) => measureLine(fromLineString(trail.path));

export const getTrailPoint = (trail: Trail, offsetM: number) =>
  pointAlong(measureTrail(trail), offsetM);

export const walkTrailSection = (
  phone: Phone,
  trail: Trail,
  fromM: number,
  toM: number,
) => phone.walker.walkAlong(sliceLine(measureTrail(trail), fromM, toM));

export const openTrail = (phone: Phone, { name }: { name: string }) =>
  phone.pressButton(new RegExp(`^${name}`));

export async function openTrailLink(phone: Phone, trailId: string) {
  await phone.page.getByRole('tablist').waitFor();
  await phone.openLink(`evenway://trails/${trailId}`);
}

export const selectRadio = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('radio', { name, exact: true }).click();

export const fillField = (phone: Phone, name: string, text: string) =>
  phone.page.getByRole('textbox', { name, exact: true }).fill(text);

export async function chooseFile(
  phone: Phone,
  buttonName: string | RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooser).setFiles(file);
}

/** Waits for the first counted fix, so that the test's movement is recorded from its start. */
export async function waitForTracking(
  phone: Phone,
  searchingText = 'Looking for GPS',
) {
  await phone.page.getByTestId('walk-distance').waitFor();
  await phone.getText(searchingText).waitFor({ state: 'hidden' });
}

export async function startFollowing(phone: Phone, trail: Trail) {
  await openTrail(phone, trail);
  await phone.pressButton('Start walk');
  await waitForTracking(phone);
}

export async function startRecording(phone: Phone) {
  await phone.pressButton('Record');
  await waitForTracking(phone);
}

/** Reads a distance under 1 km from the element with `testId`. */
export async function readMetres(phone: Phone, testId: string) {
  const text = await phone.page.getByTestId(testId).innerText();
  assert.match(text, /^\d+\sm$/);
  return parseInt(text, 10);
}

export function assertWithin(actual: number, expected: number, ratio: number) {
  assert.ok(
    Math.abs(actual - expected) <= expected * ratio,
    `${actual} is not within ${ratio * 100}% of ${expected}`,
  );
}

export async function createPinAt(
  user: ApiUser,
  position: LatLng,
  category: PinCategory,
) {
  const input = { id: randomUUID(), ...position, accuracyM: 5, category };
  return (await user.call('createPin', input)).pin;
}
