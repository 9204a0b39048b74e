import type { Store } from '@reduxjs/toolkit';
import type { Task } from 'redux-saga';
import { selectLanguage } from './preferences/slice.ts';
import { sagasCrashed, type RootState } from './rootReducer.ts';
import type { Services } from './services.ts';
import { selectIsWalking } from './walk/selectors.ts';

/** A restarted root saga that throws within this time waits as long for its next restart. */
const CRASH_LOOP_MS = 10_000;

/**
 * An uncaught error aborts every saga while the screens keep rendering, so a
 * walk would lose its alerts unnoticed. This restarts them from storage, as a
 * relaunch does. Returns a function that cancels the running task.
 */
export function superviseSagas(
  runRootSaga: () => Task,
  store: Store<RootState>,
  { device, i18n }: Services,
): () => void {
  let restartedAtMs = -Infinity;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startTask(): Task {
    const newTask = runRootSaga();
    // redux-saga has already logged the error.
    newTask.toPromise().catch(handleCrash);
    return newTask;
  }

  function restartTask(): void {
    const state = store.getState();
    restartedAtMs = device.system.nowMs();
    store.dispatch(sagasCrashed());
    task = startTask();
    if (selectIsWalking(state)) {
      device.vibration.buzz('warning');
      device.speech.speak(i18n.t('notices.walkStopped'), selectLanguage(state));
    }
  }

  function handleCrash(): void {
    const isRepeated = device.system.nowMs() - restartedAtMs < CRASH_LOOP_MS;
    // A restart interrupts the walk, and only the user resumes it, so that case cannot loop.
    if (isRepeated && !selectIsWalking(store.getState())) {
      restartTimer = setTimeout(restartTask, CRASH_LOOP_MS);
    } else {
      restartTask();
    }
  }

  let task = startTask();
  return () => {
    clearTimeout(restartTimer);
    task.cancel();
  };
}
