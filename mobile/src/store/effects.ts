import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import type { Effect } from 'redux-saga/effects';
import {
  call,
  cancel,
  fork,
  getContext,
  put,
  select,
  take,
} from 'typed-redux-saga';
import type { RootState } from './rootReducer.ts';
import type { AppThunk, Services } from './services.ts';

export type Saga<Result = void> = Generator<Effect, Result, unknown>;

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export function* getServices(): Saga<Services> {
  return yield* getContext<Services>('services');
}

export function* runThunk<Result>(
  thunk: AppThunk<Result>,
): Saga<Awaited<Result>> {
  const result: unknown = yield* put(thunk as unknown as UnknownAction);
  return (yield* call(() => result)) as Awaited<Result>;
}

/** Waits until the selector gives something, and returns it. */
export function* until<Value>(
  selector: (state: RootState) => Value | false | null | undefined,
): Saga<Value> {
  while (true) {
    const value = selector(yield* select((state: RootState) => state));
    if (value) {
      return value;
    }
    yield* take('*');
  }
}

/** Starts the saga each time the condition comes true, and cancels it when it stops being so. */
export function* runWhile(
  condition: (state: RootState) => boolean,
  saga: () => Saga,
): Saga {
  while (true) {
    yield* until(condition);
    const task = yield* fork(saga);
    yield* until(state => !condition(state));
    yield* cancel(task);
  }
}

/** Dispatches what a subscription emits, until cancelled. */
export function* dispatchFrom(
  subscribe: (emit: (action: UnknownAction) => void) => () => void,
): Saga {
  const actions = eventChannel(subscribe, buffers.expanding<UnknownAction>());
  try {
    while (true) {
      yield* put(yield* take(actions));
    }
  } finally {
    actions.close();
  }
}

/** Spread at random, so that phones do not all return at once after an outage. */
export function backoffMs(failureCount: number): number {
  const doubled = FIRST_RETRY_MS * 2 ** failureCount;
  return Math.min(doubled, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
}
