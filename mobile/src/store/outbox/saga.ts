import { all, call, getContext, put, race, take } from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import { isPassing } from '../../offline/failures.ts';
import {
  LANE_BY_KIND,
  LANES,
  outboxEntrySchema,
  parentIdOf,
  type Lane,
  type OutboxEntry,
} from '../../offline/outboxEntry.ts';
import { sendEntry } from '../../offline/sendEntry.ts';
import type { CallFailure } from '../../ports/backend.ts';
import {
  backoffMs,
  runThunk,
  waitUntil,
  waitForDuration,
  type Saga,
} from '../effects.ts';
import { phoneChanged, selectOnline } from '../phone/slice.ts';
import type { RootState } from '../rootReducer.ts';
import { keepEntries, removeEntries } from './queue.ts';
import { entriesKept, outboxLoaded, sendFailed } from './slice.ts';

function selectNext(state: RootState, lane: Lane): OutboxEntry | undefined {
  const { entries, setbacks } = state.outbox;
  const ready = entries.filter(
    entry =>
      LANE_BY_KIND[entry.kind] === lane &&
      !entry.refusal &&
      !entries.some(({ id }) => id === parentIdOf(entry)),
  );
  const untried = ready.find(({ id }) => !setbacks[id]);
  return (lane === 'photos' && untried) || ready[0];
}

/** A 401 ends the sign-in and leaves the entry for the next. A proxy's word settles nothing. */
function refusalIn(failure: CallFailure): OutboxEntry['refusal'] {
  return failure.kind === 'refused' &&
    failure.status !== 401 &&
    (failure.message !== '' || failure.status === 413) &&
    !isPassing(failure)
    ? failure
    : null;
}

function* drainLane(account: Account, lane: Lane): Saga {
  const getState = yield* getContext<() => RootState>('getState');
  let failureCount = 0;
  while (true) {
    const entry = yield* waitUntil(
      state => selectOnline(state) && selectNext(state, lane),
    );
    const isQueued = (): boolean =>
      getState().outbox.entries.some(({ id }) => id === entry.id);
    const result = yield* call(sendEntry, account, entry, isQueued);
    const isUnchanged = getState().outbox.entries.includes(entry);
    if (!isUnchanged) {
      continue;
    }
    if (result.ok) {
      failureCount = 0;
      yield* runThunk(removeEntries([entry]));
      continue;
    }
    const refusal = refusalIn(result.failure);
    if (refusal) {
      yield* runThunk(keepEntries([{ ...entry, refusal }]));
      continue;
    }
    yield* put(sendFailed({ id: entry.id, failure: result.failure }));
    yield* race([
      call(waitForDuration, backoffMs(failureCount++)),
      take([entriesKept, phoneChanged]),
    ]);
  }
}

export function* outboxSaga(account: Account): Saga {
  const entries = yield* call(() =>
    account.outbox.readAll('', outboxEntrySchema),
  );
  yield* put(outboxLoaded(entries ?? []));
  yield* all(LANES.map(lane => call(drainLane, account, lane)));
}
