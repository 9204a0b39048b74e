import { call, put, take } from 'typed-redux-saga';
import { getServices, until, type Saga } from '../effects.ts';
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

/** Keeps the screen on, and the position coming if it is locked, until cancelled. */
export function* stayAwake(): Saga {
  const { device, i18n } = yield* getServices();
  const { keepAwake, location, speech } = device;
  let starting = Promise.resolve(false);
  let started = false;
  keepAwake.activate();
  try {
    for (let tries = 0; ; tries++) {
      if (!started && tries < MAX_BACKGROUND_TRIES) {
        yield* until(selectMayStartBackground);
        starting = location
          .startBackground({
            title: i18n.t('cues.background.title'),
            text: i18n.t('cues.background.text'),
          })
          .catch(() => false);
        started = yield* call(() => starting);
        yield* put(progressed({ onlyWhileOpen: !started }));
      }
      yield* take(accessAnswered);
    }
  } finally {
    keepAwake.deactivate();
    speech.stop();
    starting.then(() => location.stopBackground()).catch(() => {});
  }
}
