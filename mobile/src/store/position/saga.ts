import { fixSchema } from '@evenway/core';
import type { Task } from 'redux-saga';
import { call, cancel, fork, put } from 'typed-redux-saga';
import type { LocationAccess } from '../../ports/location.ts';
import {
  dispatchFrom,
  getServices,
  runWhile,
  waitUntil,
  type Saga,
} from '../effects.ts';
import { selectInForeground } from '../phone/slice.ts';
import { selectInUse } from '../walk/selectors.ts';
import { accessAnswered, fixReceived } from './slice.ts';

function* watchPosition(grantedAccess: LocationAccess): Saga {
  const { location } = (yield* getServices()).device;
  let isDenied = false;
  yield* dispatchFrom(emit =>
    location.watch({
      onFix(fix) {
        if (isDenied) {
          // A fix after onDenied means that system location was enabled again.
          isDenied = false;
          emit(accessAnswered(grantedAccess));
        }
        // One invalid fix would make the server reject the whole walk.
        if (fixSchema.safeParse(fix).success) {
          emit(fixReceived(fix));
        }
      },
      onDenied() {
        isDenied = true;
        emit(accessAnswered('denied'));
      },
    }),
  );
}

/**
 * Each return to the app asks again and restarts the watch: access may have
 * changed in Settings, and iOS may have paused updates during a long rest.
 */
export function* positionSaga(): Saga {
  const { location } = (yield* getServices()).device;
  let watch: Task | undefined;
  while (true) {
    yield* waitUntil(selectInForeground);
    const access = yield* call(() =>
      location.requestAccess().catch(() => 'denied' as const),
    );
    if (watch) {
      yield* cancel(watch);
    }
    yield* put(accessAnswered(access));
    if (access !== 'denied') {
      watch = yield* fork(runWhile, selectInUse, () => watchPosition(access));
    }
    // Android's prompt itself sends the app to the background. Asking again
    // on the return from that would never end.
    yield* waitUntil(selectInForeground);
    yield* waitUntil(state => !selectInForeground(state));
  }
}
