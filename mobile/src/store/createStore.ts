import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import createSagaMiddleware from 'redux-saga';
import { createAccounts } from '../offline/account.ts';
import { createShelves, type StorageProblem } from '../offline/shelf.ts';
import type { Device } from '../ports/device.ts';
import { callAnswered } from './calls/actions.ts';
import { reads } from './calls/reads.ts';
import { noticeRaised } from './notices/slice.ts';
import { selectLanguage } from './preferences/slice.ts';
import { rootReducer, type RootState } from './rootReducer.ts';
import { rootSaga } from './rootSaga.ts';
import type { Services } from './services.ts';
import { signInExpired, tokenRenewed } from './session/slice.ts';
import { superviseSagas } from './superviseSagas.ts';

// A full phone fails every write, and one reminder in a while is enough.
const REPEAT_STORAGE_NOTICE_MS = 10 * 60_000;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Ends every saga, watch and timer. */
  stop(): void;
}

export function createAppStore(device: Device, i18n: I18n): AppStore {
  const quietUntilMs = { unreadable: 0, unwritable: 0 };

  function onStorageProblem(problem: StorageProblem): void {
    const nowMs = device.system.nowMs();
    if (nowMs >= quietUntilMs[problem]) {
      quietUntilMs[problem] = nowMs + REPEAT_STORAGE_NOTICE_MS;
      store.dispatch(noticeRaised({ kind: 'storage', problem }));
    }
  }

  const services: Services = {
    device,
    i18n,
    settings: createShelves(device, 'phone', onStorageProblem).open('settings'),
    accounts: createAccounts(device, {
      language: () => selectLanguage(store.getState()),
      onAnswer: answered => store.dispatch(callAnswered(answered)),
      onRenewed: () => store.dispatch(tokenRenewed()),
      onExpired: () => store.dispatch(signInExpired()),
      onStorageProblem,
    }),
  };
  const getState = (): RootState => store.getState();
  const sagas = createSagaMiddleware({ context: { services, getState } });
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both would walk every trail line in the state at each GPS fix.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(reads.middleware, sagas),
  });
  const cancelSagas = superviseSagas(
    () => sagas.run(rootSaga),
    store,
    services,
  );
  return {
    ...store,
    stop() {
      cancelSagas();
      store.dispatch(reads.util.resetApiState());
    },
  };
}
