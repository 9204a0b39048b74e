import type { TrailDetail, TrailSummary } from '@evenway/core';
import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  fork,
  put,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import { answerTo, trailLost } from '../calls/actions.ts';
import { reads } from '../calls/reads.ts';
import { getServices, runThunk, type Saga } from '../effects.ts';
import {
  phoneChanged,
  selectInForeground,
  selectOnline,
} from '../phone/slice.ts';
import { preferencesChanged } from '../preferences/slice.ts';
import { keepDetail, keepMap, removeCopy } from './copies.ts';
import {
  copiesLoaded,
  copyChanged,
  removalQueued,
  savingRetried,
  selectIsSaved,
  selectSavedTrail,
  selectSavedTrails,
  starsListed,
} from './slice.ts';

const FRESH_FOR_MS = 10 * 60_000;
const COMPARED_FIELDS = [
  'name',
  'verdict',
  'openPinCount',
  'lengthM',
  'estMinutes',
] as const;

/** Matches when a screen loads, refreshes or retries the `savedTrails` read. */
function isSavedTrailsRequest(action: Action): boolean {
  return (
    reads.endpoints.single.matchPending(action) &&
    action.meta.arg.originalArgs.name === 'savedTrails'
  );
}

const MAY_CHANGE_STARS = [
  isSavedTrailsRequest,
  copiesLoaded.match,
  removalQueued.match,
  phoneChanged.match,
  answerTo('saveTrail', 'unsaveTrail', 'updateTrail', 'deleteTrail'),
  answerTo('unfriend', 'block', 'updateMe'),
];

function* setStars(account: Account, starred: TrailSummary[]): Saga {
  const before = yield* select(selectSavedTrails);
  yield* put(starsListed(starred));
  const gone = before
    .map(({ summary }) => summary.id)
    .filter(trailId => !starred.some(({ id }) => id === trailId));
  yield* runThunk(dispatch =>
    Promise.all(gone.map(trailId => dispatch(removeCopy(account, trailId)))),
  );
}

function* dropStar(account: Account, trailId: string): Saga {
  const saved = yield* select(selectSavedTrails);
  const others = saved.filter(({ summary }) => summary.id !== trailId);
  if (others.length < saved.length) {
    yield* setStars(
      account,
      others.map(({ summary }) => summary),
    );
  }
}

/** Sends the queued removals, then fetches the server's list. */
function* syncSavedTrails(account: Account): Saga {
  const { client, trails } = account;
  if (!(yield* select(selectOnline)) || !(yield* select(selectInForeground))) {
    return;
  }
  for (const trailId of yield* call(trails.listQueuedRemovals)) {
    yield* call(() => client.call('unsaveTrail', { trailId }));
  }
  const result = yield* call(() => client.call('savedTrails', {}));
  if (result.ok) {
    // A removal that failed stays queued, and its trail must not download again.
    const removedIds = yield* call(trails.listQueuedRemovals);
    yield* setStars(
      account,
      result.reply.trails.filter(({ id }) => !removedIds.includes(id)),
    );
  }
}

/** Fetches the trail unless its copy is recent and agrees with the server's summary. */
function* freshenDetail(
  account: Account,
  summary: TrailSummary,
): Saga<TrailDetail | undefined> {
  const trailId = summary.id;
  const { system } = (yield* getServices()).device;
  const copy = yield* call(account.trails.readSaved, trailId);
  if (
    copy &&
    Math.abs(system.nowMs() - copy.keptAtMs) < FRESH_FOR_MS &&
    COMPARED_FIELDS.every(field => copy.reply.trail[field] === summary[field])
  ) {
    return copy.reply;
  }
  const result = yield* call(() => account.client.call('trail', { trailId }));
  if (!result.ok) {
    return copy?.reply;
  }
  yield* runThunk(keepDetail(account, result.reply));
  return result.reply;
}

function* completeCopy(account: Account, trailId: string): Saga {
  const saved = yield* select(selectSavedTrail, trailId);
  if (!saved || !(yield* select(selectOnline))) {
    return;
  }
  if (saved.status !== 'saved') {
    yield* put(copyChanged({ trailId, status: 'saving', share: 0 }));
  }
  try {
    const detail = yield* freshenDetail(account, saved.summary);
    if (detail) {
      yield* runThunk(keepMap(account, detail));
    }
    yield* put(copyChanged({ trailId, status: detail ? 'saved' : 'failed' }));
  } catch {
    yield* put(copyChanged({ trailId, status: 'failed' }));
  }
}

function* completeCopies(account: Account): Saga {
  const nudges = yield* actionChannel<Action>(
    [starsListed, savingRetried, preferencesChanged],
    buffers.sliding(1),
  );
  try {
    while (true) {
      yield* take(nudges);
      for (const { summary } of yield* select(selectSavedTrails)) {
        yield* completeCopy(account, summary.id);
      }
    }
  } finally {
    nudges.close();
  }
}

/** The server's stars say which trails are saved; the copies on the phone follow them. */
export function* savedTrailsSaga(account: Account): Saga {
  const records = yield* call(account.trails.listSaved);
  yield* fork(completeCopies, account);
  // Registered before the sync, which must not send a removal that a save has overruled.
  yield* takeEvery(answerTo('saveTrail', 'unsaveTrail'), ({ payload }) =>
    account.trails.dequeueRemoval(payload.input.trailId),
  );
  yield* takeLatest(MAY_CHANGE_STARS, () => syncSavedTrails(account));
  yield* takeEvery(removalQueued, ({ payload }) => dropStar(account, payload));
  yield* takeEvery(trailLost, ({ payload }) => dropStar(account, payload));
  yield* takeEvery(answerTo('unsaveTrail'), ({ payload }) =>
    dropStar(account, payload.input.trailId),
  );
  yield* takeEvery(answerTo('trail'), function* ({ payload: { reply } }) {
    if (yield* select(selectIsSaved, reply.trail.id)) {
      yield* runThunk(keepDetail(account, reply));
    }
  });
  yield* put(copiesLoaded(records));
}
