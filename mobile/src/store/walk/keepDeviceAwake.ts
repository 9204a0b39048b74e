import { call, put, take } from 'typed-redux-saga';
import { getServices, waitUntil, type Saga } from '../effects.ts';
import { selectInForeground } from '../phone/slice.ts';
import { accessAnswered, selectLocationAccess } from '../position/slice.ts';
import type { RootState } from '../rootReducer.ts';
import { progressed } from './slice.ts';

// A try may show a prompt, and the return from a prompt leads to the next try.
const MAX_BACKGROUND_TRIES = 3;

/** Android starts a location service only for a visible app that has the permission. */
function selectMayStartBackground(state: RootState): boolean {
  return (
    selectInForeground(state) &&
    ['precise', 'approximate'].includes(selectLocationAccess(state))
  );
}

/** Keeps the screen on and background location active, until cancelled. */
export function* keepDeviceAwake(): Saga {
  const { device, i18n } = yield* getServices();
  const { keepAwake, location, speech } = device;
  let started = false;
  keepAwake.activate();
  try {
    for (let attempt = 0; ; attempt++) {
      if (!started && attempt < MAX_BACKGROUND_TRIES) {
        yield* waitUntil(selectMayStartBackground);
        const notification = {
          title: i18n.t('cues.background.title'),
          text: i18n.t('cues.background.text'),
        };
        started = yield* call(() =>
          location.startBackground(notification).catch(() => false),
        );
        yield* put(progressed({ onlyWhileOpen: !started }));
      }
      yield* take(accessAnswered);
    }
  } finally {
    keepAwake.deactivate();
    speech.stop();
    location.stopBackground().catch(() => {});
  }
}
