import { useMemo } from 'react';
import type { AppThunk } from '../store/services.ts';
import type { Draft } from '../utils/draft.ts';
import { useOnScreenClosed } from './useOnScreenClosed.ts';
import { useAppDispatch } from './useStore.ts';

/** For a form that mounts while a sign-out is in progress. */
const UNSTORED_DRAFT: Draft = { restored: undefined, update() {}, clear() {} };

function openDraft(key: string): AppThunk<Draft> {
  return (_dispatch, _getState, { accounts }) =>
    accounts.current?.drafts.open(key) ?? UNSTORED_DRAFT;
}

/** Opens the user's draft under `key`. Closing the screen, after a save or a discard, clears it. */
export function useDraft(key: string): Draft {
  const dispatch = useAppDispatch();
  const draft = useMemo(() => dispatch(openDraft(key)), [dispatch, key]);
  useOnScreenClosed(draft.clear);
  return draft;
}
