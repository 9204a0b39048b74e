import type { Phone } from './phone.ts';

export function pressDialogButton(phone: Phone, name: string) {
  return phone.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function selectMenuItem(
  phone: Phone,
  subject: string,
  label: string,
) {
  await phone.pressButton(`More for ${subject}`);
  await pressDialogButton(phone, label);
}

/** Selects a destructive item, then confirms it. */
export async function confirmMenuItem(
  phone: Phone,
  subject: string,
  label: string,
) {
  await selectMenuItem(phone, subject, label);
  await pressDialogButton(phone, label);
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}
