import type { PayloadAction } from '@reduxjs/toolkit';
import { call, put, select, takeEvery } from 'typed-redux-saga';
import type { Vibration } from '../../ports/cues.ts';
import { describeAlert } from '../../utils/describeAlert.ts';
import type { WalkAlert } from '../../utils/walkTypes.ts';
import { getServices, waitForDuration, type Saga } from '../effects.ts';
import { selectInForeground } from '../phone/slice.ts';
import {
  preferencesChanged,
  selectLanguage,
  selectPreferences,
} from '../preferences/slice.ts';
import { selectAlerts } from './selectors.ts';
import { alertDismissed, alertsRaised, questionPutOff } from './slice.ts';

// Long enough to stop, free a hand and find the phone.
const ALERT_SHOWN_MS = 20_000;
const QUESTION_SHOWN_MS = 60_000;

type Raised = PayloadAction<WalkAlert[]>;

/** Alerts that come together share one buzz, as a second would cut the first short. */
function getVibrationPattern(
  alerts: WalkAlert[],
): Parameters<Vibration['buzz']>[0] {
  const has = (...kinds: WalkAlert['kind'][]): boolean =>
    alerts.some(({ kind }) => kinds.includes(kind));
  if (has('hazard', 'nearbyPin', 'trailBlocked', 'offRoute', 'signalLost')) {
    return 'warning';
  }
  return has('arrived') ? 'arrival' : 'notice';
}

function* deliverAlerts({ payload: alerts }: Raised): Saga {
  const { device, i18n } = yield* getServices();
  const { screenReader, speech, vibration } = device;
  vibration.buzz(getVibrationPattern(alerts));
  // Screen readers ignore announcements from a background app.
  const toScreenReader =
    (yield* select(selectInForeground)) &&
    (yield* call(() => screenReader.isOn().catch(() => false)));
  const { voice, units } = yield* select(selectPreferences);
  const text = alerts
    .map(alert => describeAlert(i18n.t, alert, units))
    .join(' ');
  if (toScreenReader) {
    screenReader.announce(text);
  } else if (voice) {
    speech.speak(text, yield* select(selectLanguage));
  }
}

function* expireAlerts(): Saga {
  const shown = yield* select(selectAlerts);
  yield* waitForDuration(ALERT_SHOWN_MS);
  for (const { id } of shown) {
    yield* put(alertDismissed(id));
  }
}

function* expireQuestions({ payload: alerts }: Raised): Saga {
  const asked = alerts.filter(alert => alert.kind === 'pinPassed').at(-1);
  if (asked) {
    yield* waitForDuration(QUESTION_SHOWN_MS);
    yield* put(questionPutOff(asked.pin.id));
  }
}

/** Needs no screen, so it goes on while the phone is locked. */
export function* deliverCues(): Saga {
  const { speech } = (yield* getServices()).device;
  yield* takeEvery(alertsRaised, deliverAlerts);
  yield* takeEvery(alertsRaised, expireAlerts);
  yield* takeEvery(alertsRaised, expireQuestions);
  yield* takeEvery(preferencesChanged, ({ payload }) => {
    if (payload.voice === false) {
      speech.stop();
    }
  });
}
