import {
  boundsOf,
  fromLineString,
  HAZARD_WARNING_M,
  MAX_PIN_ACCURACY_M,
  noteOwnPin,
  padBounds,
  startGuidance,
  turnBack,
  viewGuidance,
  type Course,
  type TrailDetail,
} from '@evenway/core';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { put, select, takeEvery } from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import type { OutboxEntry } from '../../offline/outboxEntry.ts';
import type { WalkAlert } from '../../utils/walkTypes.ts';
import { answerTo } from '../calls/actions.ts';
import { refreshReads, subscribeToRead } from '../calls/refresh.ts';
import {
  getServices,
  runThunk,
  waitForDuration,
  type Saga,
} from '../effects.ts';
import { areaLeft, areaWatched } from '../live/slice.ts';
import { entriesKept } from '../outbox/slice.ts';
import { buildTrailCourse, type Guide } from './guide.ts';
import { selectFollowed } from './selectors.ts';
import {
  alertsRaised,
  followedChanged,
  progressed,
  turnedBack,
} from './slice.ts';

const WATCHER = 'walk';
/** A socket can die unnoticed, and a missed hazard costs more than a request. */
const RECHECK_TRAIL_MS = 60_000;
const TURN_AROUND_ALERT: WalkAlert = {
  kind: 'turn',
  turn: { side: 'left', sharpness: 'round' },
  distanceM: 0,
};

function* showGuidance({ course, state }: Guide): Saga {
  yield* put(progressed({ guidance: viewGuidance(course, state) }));
}

/** Warns at once rather than at 50 m, so that the user does not continue into a dead end. */
function* warnOfNewBlockage(
  { course, state }: Guide,
  previousCourse: Course,
): Saga {
  const newBlockages = course.blockages.filter(
    hazard =>
      hazard.kind === 'pin' &&
      !state.passedPinIds.includes(hazard.pin.id) &&
      !previousCourse.blockages.some(({ key }) => key === hazard.key),
  );
  const { phase, nextBlockage: blockage } = viewGuidance(course, state);
  const isNewAndDistant =
    blockage !== null &&
    newBlockages.includes(blockage.hazard) &&
    blockage.distanceM > HAZARD_WARNING_M;
  if (isNewAndDistant || (phase === 'approaching' && newBlockages.length > 0)) {
    yield* put(alertsRaised([{ kind: 'trailBlocked', blockage }]));
  }
}

function* applyTrailUpdate(
  account: Account,
  guide: Guide,
  fetched: TrailDetail,
): Saga {
  const before = yield* select(selectFollowed);
  if (before?.trail.id !== fetched.trail.id) {
    return;
  }
  const keptAtMs = (yield* getServices()).device.system.nowMs();
  const detail = copyWithStructuralSharing(before, fetched);
  if (detail === before) {
    void account.trails.touchFollowed(fetched.trail.id, keptAtMs);
    return;
  }
  void account.trails.keepFollowed({ reply: fetched, keptAtMs });
  if (detail.trail.path !== before.trail.path) {
    // The owner trimmed the line, so distances along the old one mean nothing.
    const { passedPinIds, ownPins } = guide.state;
    guide.state = { ...startGuidance(), passedPinIds, ownPins };
  }
  const previousCourse = guide.course;
  guide.course = buildTrailCourse(detail);
  yield* put(followedChanged(detail));
  yield* showGuidance(guide);
  yield* warnOfNewBlockage(guide, previousCourse);
}

function* reverseGuidance(guide: Guide): Saga {
  // There is no direction to reverse until the user has reached the trail.
  if (!guide.state.matchedFix) {
    return;
  }
  guide.state = turnBack(guide.course, guide.state);
  yield* showGuidance(guide);
  yield* put(alertsRaised([TURN_AROUND_ALERT]));
}

function noteOwnPins(guide: Guide, entries: OutboxEntry[]): void {
  for (const entry of entries) {
    if (entry.kind === 'pin' && !guide.state.passedPinIds.includes(entry.id)) {
      guide.state = noteOwnPin(guide.state, { ...entry.pin, id: entry.id });
    }
  }
}

/** Keeps the followed trail and its hazards current, with or without a screen. */
export function* followTrail(
  account: Account,
  guide: Guide,
  { trail }: TrailDetail,
): Saga {
  yield* showGuidance(guide);
  yield* takeEvery(answerTo('trail'), ({ payload }) =>
    applyTrailUpdate(account, guide, payload.reply),
  );
  yield* takeEvery(entriesKept, ({ payload }) => noteOwnPins(guide, payload));
  yield* takeEvery(turnedBack, () => reverseGuidance(guide));

  const line = boundsOf(fromLineString(trail.path));
  const bounds = padBounds(line, MAX_PIN_ACCURACY_M);
  yield* put(areaWatched({ watcher: WATCHER, bounds }));
  const request = { name: 'trail', input: { trailId: trail.id } } as const;
  const unsubscribe = yield* runThunk(subscribeToRead(request));
  try {
    while (true) {
      yield* waitForDuration(RECHECK_TRAIL_MS);
      yield* runThunk(refreshReads([{ type: 'trail', id: trail.id }]));
    }
  } finally {
    unsubscribe();
    yield* put(areaLeft(WATCHER));
  }
}
