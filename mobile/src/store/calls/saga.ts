import type { CallName } from '@evenway/core';
import { all, call, select, takeEvery } from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import { runThunk, waitUntil, type Saga } from '../effects.ts';
import { selectInForeground, selectOnline } from '../phone/slice.ts';
import type { RootState } from '../rootReducer.ts';
import { selectMobilityProfile } from '../session/slice.ts';
import { callAnswered, type AnswerTo } from './actions.ts';
import { patchLikes, patchNewPin } from './patches.ts';
import { ALL_READS } from './reads.ts';
import { refreshAfter, refreshReads, TRAIL_READS } from './refresh.ts';

function* showChange({ payload }: AnswerTo<CallName>): Saga {
  if (payload.name === 'likePost' || payload.name === 'unlikePost') {
    yield* runThunk(patchLikes(payload.input.postId, payload.reply));
  }
  if (payload.name === 'createPin') {
    yield* runThunk(patchNewPin(payload.reply.pin));
  }
  yield* runThunk(refreshAfter(payload.name));
}

function* refreshOnReturn(isPresent: (state: RootState) => boolean): Saga {
  while (true) {
    yield* waitUntil(state => !isPresent(state));
    yield* waitUntil(isPresent);
    yield* runThunk(refreshReads(ALL_READS));
  }
}

/** A cached verdict holds only for the mobility profile that it was fetched with. */
export function* evictVerdictsOnProfileChange({ cache }: Account): Saga {
  while (true) {
    const profile = yield* select(selectMobilityProfile);
    yield* waitUntil(state => selectMobilityProfile(state) !== profile);
    void cache.evictCalls(TRAIL_READS);
  }
}

export function* callsSaga(): Saga {
  yield* takeEvery(callAnswered, showChange);
  yield* all([
    call(refreshOnReturn, selectOnline),
    call(refreshOnReturn, selectInForeground),
  ]);
}
