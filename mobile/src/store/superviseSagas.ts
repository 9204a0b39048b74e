import type { Store } from '@reduxjs/toolkit';
import type { Task } from 'redux-saga';
import { selectLanguage } from './preferences/slice.ts';
import { sagasCrashed, type RootState } from './rootReducer.ts';
import type { Services } from './services.ts';
import { selectIsWalking } from './walk/selectors.ts';

/** A restarted root saga that throws within this time is not restarted again, which would loop. */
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

  function startTask(): Task {
    const newTask = runRootSaga();
    // redux-saga has already logged the error.
    newTask.toPromise().catch(handleCrash);
    return newTask;
  }

  function handleCrash(): void {
    const state = store.getState();
    const nowMs = device.system.nowMs();
    const wasWalking = selectIsWalking(state);
    // A restart interrupts the walk, and only the user resumes it, so that case cannot loop.
    if (wasWalking || nowMs - restartedAtMs >= CRASH_LOOP_MS) {
      restartedAtMs = nowMs;
      store.dispatch(sagasCrashed());
      task = startTask();
    }
    if (wasWalking) {
      device.vibration.buzz('warning');
      device.speech.speak(i18n.t('notices.walkStopped'), selectLanguage(state));
    }
  }

  let task = startTask();
  return () => task.cancel();
}
