import { stepGuidance, viewGuidance, type Fix } from '@evenway/core';
import {
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import {
  getServices,
  waitUntil,
  waitForDuration,
  type Saga,
} from '../effects.ts';
import { phoneChanged } from '../phone/slice.ts';
import { fixReceived } from '../position/slice.ts';
import type { RootState } from '../rootReducer.ts';
import { resumeGuidance, type Guide } from './guide.ts';
import { CHUNK_MS, type Recorder } from './recorder.ts';
import { elapsedMsAt, selectSignal } from './selectors.ts';
import { alertsRaised, progressed } from './slice.ts';

const LOST_AFTER_MS = 15_000;
const POOR_SIGNAL_TIMEOUT_MS = 20_000;
/** One stray fix among good ones is not worth a word. */
const DROPPED_FIXES_TO_TELL = 3;

interface OpenWalk {
  account: Account;
  recorder: Recorder;
  guide: Guide | null;
}

export function* writeJournal({ account, recorder, guide }: OpenWalk): Saga {
  const nowMs = (yield* getServices()).device.system.nowMs();
  const { current, questionPinIds, droppedPins } = yield* select(
    (state: RootState) => state.walk,
  );
  if (!current) {
    return;
  }
  const { id, trailId, startedAtMs, status, changedAtMs } = current;
  // Not awaited: the next fix must not wait for the disk.
  void account.journal.write(
    {
      id,
      trailId,
      startedAtMs,
      lastActiveAtMs: status === 'walking' ? nowMs : changedAtMs,
      elapsedMs: elapsedMsAt(current, nowMs),
      stopped: status === 'stopped',
      guidance: guide?.state ?? null,
      questionPinIds,
      droppedPins,
    },
    recorder.takeChunk(),
  );
}

function* takeFixes(walk: OpenWalk): Saga {
  const { recorder, guide } = walk;
  let droppedCount = 0;

  function* takeFix(fix: Fix): Saga {
    const outcome = recorder.add(fix);
    if (outcome === 'stale') {
      return;
    }
    droppedCount = outcome === 'counted' ? 0 : droppedCount + 1;
    const isBlip =
      droppedCount < DROPPED_FIXES_TO_TELL &&
      (yield* select(selectSignal)) === 'good';
    const signal = outcome === 'counted' || isBlip ? 'good' : outcome;
    const step = guide && stepGuidance(guide.course, guide.state, fix);
    if (guide && step) {
      guide.state = step.state;
    }
    // An alert is journalled at once, so that a relaunch does not repeat it.
    if (recorder.unsavedMs() >= CHUNK_MS || step?.alerts.length) {
      yield* writeJournal(walk);
    }
    const guidance = guide && viewGuidance(guide.course, guide.state);
    yield* put(progressed({ ...recorder.view(), signal, guidance }));
    if (step?.alerts.length) {
      yield* put(alertsRaised(step.alerts));
    }
  }

  yield* takeEvery(fixReceived, ({ payload }) => takeFix(payload));
}

/** Also covers a segment that never receives its first fix. */
function* detectSignalLoss(): Saga {
  while (true) {
    const { timedOut } = yield* race({
      timedOut: delay(LOST_AFTER_MS),
      fix: take(fixReceived),
    });
    if (timedOut) {
      yield* put(progressed({ signal: 'lost' }));
      yield* take(fixReceived);
    }
  }
}

/** Hazard alerts stop without accurate fixes, so the user is alerted to that. */
function* warnOfPoorSignal(): Saga {
  const isGood = (state: RootState): boolean => selectSignal(state) === 'good';
  const isPoor = (state: RootState): boolean =>
    ['weak', 'lost'].includes(selectSignal(state));
  while (true) {
    yield* waitUntil(isPoor);
    const { timedOut } = yield* race({
      timedOut: call(waitForDuration, POOR_SIGNAL_TIMEOUT_MS),
      recovered: call(() => waitUntil(state => !isPoor(state))),
    });
    if (timedOut) {
      yield* put(alertsRaised([{ kind: 'signalLost' }]));
      yield* waitUntil(isGood);
      yield* put(alertsRaised([{ kind: 'signalBack' }]));
    }
  }
}

/** Runs from a start or a resume until cancelled by a pause, a stop or a sign-out. */
export function* trackSegment(walk: OpenWalk): Saga {
  const { recorder, guide } = walk;
  if (guide) {
    guide.state = resumeGuidance(guide.state);
  }
  yield* writeJournal(walk);
  yield* takeFixes(walk);
  yield* fork(detectSignalLoss);
  yield* fork(warnOfPoorSignal);
  try {
    while (true) {
      // Fixes may stop at any moment, and a phone may freeze an app that has left the screen.
      yield* waitUntil(() => recorder.unsavedMs() >= 0);
      yield* race([delay(CHUNK_MS), take(phoneChanged)]);
      if (recorder.unsavedMs() >= 0) {
        yield* writeJournal(walk);
      }
    }
  } finally {
    yield* writeJournal(walk);
    recorder.endSegment();
    yield* put(progressed({ ...recorder.view(), lines: recorder.lines() }));
  }
}
