import {
  call,
  cancel,
  fork,
  put,
  race,
  take,
  takeEvery,
} from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import { answerTo } from '../calls/actions.ts';
import { reads } from '../calls/reads.ts';
import { getServices, runWhile, waitUntil, type Saga } from '../effects.ts';
import { selectInForeground, selectOnline } from '../phone/slice.ts';
import {
  selectHasProfile,
  signedIn,
  signedOut,
  signInExpired,
  signOutRequested,
} from './slice.ts';

type UserSaga = (account: Account) => Saga;

/** The server computes verdicts for its own copy of the profile, which another phone may have changed. */
export function* refreshProfileOnReturn({ client }: Account): Saga {
  yield* runWhile(
    state => selectOnline(state) && selectInForeground(state),
    function* () {
      yield* call(() => client.call('me', {}));
    },
  );
}

function* serveUser(account: Account, userSagas: UserSaga[]): Saga {
  yield* takeEvery(answerTo('me', 'updateMe'), ({ payload }) =>
    account.profile.write({ user: payload.reply.user }),
  );
  yield* waitUntil(selectHasProfile);
  for (const saga of userSagas) {
    yield* fork(saga, account);
  }
}

/** Runs the given sagas for each user who signs in, and ends them at sign-out. */
export function* sessionSaga(userSagas: UserSaga[]): Saga {
  const { accounts } = yield* getServices();
  const user = yield* call(accounts.restore);
  yield* put(user ? signedIn(user) : signedOut({ expired: false }));
  while (true) {
    const account = yield* waitUntil(() => accounts.current);
    const work = yield* fork(serveUser, account, userSagas);
    const { deleted, expired } = yield* race({
      deleted: take(answerTo('deleteMe')),
      expired: take(signInExpired),
      left: take(signOutRequested),
    });
    yield* cancel(work);
    yield* call(() =>
      Promise.all([deleted && account.erase(), accounts.signOut()]),
    );
    yield* put(signedOut({ expired: expired !== undefined }));
    yield* put(reads.util.resetApiState());
  }
}
