import { LANGUAGES, type Language } from '@evenway/core';
import { createInstance, type ResourceLanguage } from 'i18next';
import { authRefusals, codeMailTexts } from './auth.ts';
import { fieldTexts, type FieldText } from './fields.ts';
import { generalRefusals } from './general.ts';
import { gpxRefusals } from './gpx.ts';
import { photoRefusals } from './photos.ts';
import { socialRefusals } from './social.ts';
import { trailRefusals } from './trails.ts';

export const refusals = {
  ...generalRefusals,
  ...authRefusals,
  ...trailRefusals,
  ...photoRefusals,
  ...gpxRefusals,
  ...socialRefusals,
};

export type RefusalCode = keyof typeof refusals;
export type TextValues = Record<string, string | number>;

type TextKey =
  | `refusal:${RefusalCode}`
  | `field:${FieldText}`
  | `codeMail:${keyof typeof codeMailTexts.en}`;

function textsIn(language: Language): ResourceLanguage {
  return {
    refusal: Object.fromEntries(
      Object.entries(refusals).map(([code, texts]) => [code, texts[language]]),
    ),
    field: fieldTexts[language],
    codeMail: codeMailTexts[language],
  };
}

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, textsIn(language)]),
  ),
  initAsync: false,
  // These texts go into JSON and plain-text mail, never into HTML.
  interpolation: { escapeValue: false },
});

export function translate(
  language: Language,
  key: TextKey,
  values: TextValues,
): string {
  return i18n.t(key, { lng: language, replace: values });
}
