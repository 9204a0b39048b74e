import { LANGUAGES, THEMES, type Language } from '@evenway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '../rootReducer.ts';

export const preferencesSchema = z.object({
  theme: z.enum(['system', ...THEMES]).default('system'),
  language: z.enum(['system', ...LANGUAGES]).default('system'),
  units: z.enum(['km', 'mi']).default('km'),
  voice: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}

export function selectLanguage({ preferences, phone }: RootState): Language {
  if (preferences.language !== 'system') {
    return preferences.language;
  }
  const [phoneLanguage] = phone.locale.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === phoneLanguage) ?? 'en';
}

/** The app's language with the phone's region, which sets the order of day and month. */
export function selectDateLocale(state: RootState): string {
  const region = /[-_]([A-Z]{2})\b/.exec(state.phone.locale)?.[1];
  const language = selectLanguage(state);
  return region ? `${language}-${region}` : language;
}
