import type { Language } from '@evenway/core';

/** Each refusal's code, with its HTTP status and its i18next text in every language. */
export type RefusalTable = Record<
  string,
  { status: number } & Record<Language, string>
>;
