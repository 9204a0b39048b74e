import { call, put, select, takeEvery } from 'typed-redux-saga';
import { getServices, type Saga } from '../effects.ts';
import { phoneChanged } from '../phone/slice.ts';
import {
  preferencesChanged,
  preferencesSchema,
  selectLanguage,
  selectPreferences,
} from './slice.ts';

function* applyLanguage(): Saga {
  const { i18n } = yield* getServices();
  const language = yield* select(selectLanguage);
  if (i18n.language !== language) {
    yield* call(() => i18n.changeLanguage(language));
  }
}

function* keepPreferences(): Saga {
  const { settings } = yield* getServices();
  const preferences = yield* select(selectPreferences);
  yield* call(settings.write, { preferences });
}

/** Returns once the stored preferences apply, and keeps later changes from then on. */
export function* startPreferences(): Saga {
  const { settings } = yield* getServices();
  const stored = yield* call(() =>
    settings.read('preferences', preferencesSchema),
  );
  if (stored) {
    yield* put(preferencesChanged(stored));
  }
  yield* applyLanguage();
  yield* takeEvery([preferencesChanged, phoneChanged], applyLanguage);
  yield* takeEvery(preferencesChanged, keepPreferences);
}
