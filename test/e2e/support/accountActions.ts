import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import type { Phone } from './phone.ts';
import { waitUntil } from './waitUntil.ts';

export async function openFromMe(phone: Phone, buttonName: string | RegExp) {
  await phone.openTab('Me');
  await phone.pressButton(buttonName);
}

/** Treats a no-break space as a space. */
export const assertFigure = (phone: Phone, testId: string, expected: string) =>
  waitUntil(async () => {
    const text = await phone.page.getByTestId(testId).innerText();
    assert.equal(text.replace(/\s/g, ' '), expected);
  });

export async function downloadFile(phone: Phone, buttonName: string) {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.pressButton(buttonName);
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Starts and ends on the Map tab. `editForm` runs before the pin is saved. */
export async function dropStepPin(
  phone: Phone,
  editForm?: () => Promise<void>,
) {
  await phone.pressButton('Drop pin');
  await phone.getText('The pin goes where you are').waitFor();
  await phone.page.getByRole('radio', { name: 'Step', exact: true }).click();
  await editForm?.();
  await phone.pressButton('Save pin');
  await phone.page.getByRole('heading', { name: 'Pin', exact: true }).waitFor();
  await phone.pressButton('Back');
}
