import { fork } from 'typed-redux-saga';
import { callsSaga, evictVerdictsOnProfileChange } from './calls/saga.ts';
import type { Saga } from './effects.ts';
import { liveSaga } from './live/saga.ts';
import { noticesSaga } from './notices/saga.ts';
import { outboxSaga } from './outbox/saga.ts';
import { phoneSaga } from './phone/saga.ts';
import { positionSaga } from './position/saga.ts';
import { startPreferences } from './preferences/saga.ts';
import { savedTrailsSaga } from './savedTrails/saga.ts';
import { refreshProfileOnReturn, sessionSaga } from './session/saga.ts';
import { walkSaga } from './walk/saga.ts';

export function* rootSaga(): Saga {
  yield* fork(phoneSaga);
  yield* fork(callsSaga);
  yield* startPreferences();
  yield* sessionSaga([
    evictVerdictsOnProfileChange,
    refreshProfileOnReturn,
    positionSaga,
    outboxSaga,
    noticesSaga,
    liveSaga,
    savedTrailsSaga,
    walkSaga,
  ]);
}
