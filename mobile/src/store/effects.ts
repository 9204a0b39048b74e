import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import type { Effect } from 'redux-saga/effects';
import {
  call,
  cancel,
  delay,
  fork,
  getContext,
  put,
  race,
  take,
} from 'typed-redux-saga';
import { selectInForeground } from './phone/slice.ts';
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

/** Blocks until `selector` returns a truthy value, and returns that value. */
export function* waitUntil<Value>(
  selector: (state: RootState) => Value | false | null | undefined,
): Saga<Value> {
  const getState = yield* getContext<() => RootState>('getState');
  while (true) {
    const value = selector(getState());
    if (value) {
      return value;
    }
    // A predicate, unlike '*', does not resume every waiting saga on each GPS fix.
    yield* take(() => Boolean(selector(getState())));
  }
}

/**
 * A `delay` that also works while Android suspends JavaScript timers: in the
 * background, the first action after the deadline ends it, usually a GPS fix.
 */
export function* waitForDuration(durationMs: number): Saga<true> {
  const { system } = (yield* getServices()).device;
  const deadlineMs = system.nowMs() + durationMs;
  const isOverdue = (state: RootState): boolean =>
    !selectInForeground(state) && system.nowMs() >= deadlineMs;
  yield* race([delay(durationMs), call(() => waitUntil(isOverdue))]);
  return true;
}

/** Starts the saga each time the condition comes true, and cancels it when it stops being so. */
export function* runWhile(
  condition: (state: RootState) => boolean,
  saga: () => Saga,
): Saga {
  while (true) {
    yield* waitUntil(condition);
    const task = yield* fork(saga);
    yield* waitUntil(state => !condition(state));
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
