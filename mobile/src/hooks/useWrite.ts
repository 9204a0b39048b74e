import type { CallInput, CallName, CallReply } from '@evenway/core';
import { useCallback, useMemo, useState } from 'react';
import { serverSaid } from '../offline/failures.ts';
import type { CallFailure, CallResult } from '../ports/backend.ts';
import type { LocalFile } from '../ports/files.ts';
import { callServer } from '../store/calls/callServer.ts';
import { refreshAfter } from '../store/calls/refresh.ts';
import { useAppDispatch } from './useStore.ts';

export interface Write<Name extends CallName> {
  /** Never rejects. */
  send(
    input: CallInput<Name>,
    file?: LocalFile,
  ): Promise<CallResult<CallReply<Name>>>;
  busy: boolean;
  failure: CallFailure | undefined;
  reset(): void;
}

/** Makes a call on demand. The reads that it changes refresh by themselves. */
export function useWrite<Name extends CallName>(name: Name): Write<Name> {
  const dispatch = useAppDispatch();
  const [runningCount, setRunningCount] = useState(0);
  const [failure, setFailure] = useState<CallFailure>();
  const reset = useCallback(() => setFailure(undefined), []);
  const send = useCallback<Write<Name>['send']>(
    async (input, file) => {
      setFailure(undefined);
      setRunningCount(count => count + 1);
      const result = await dispatch(callServer(name, input, file));
      setRunningCount(count => count - 1);
      if (!result.ok) {
        setFailure(result.failure);
        // These mean that the screen showed something that has changed since.
        if ([404, 409].some(status => serverSaid(result.failure, status))) {
          dispatch(refreshAfter(name));
        }
      }
      return result;
    },
    [dispatch, name],
  );
  const busy = runningCount > 0;
  return useMemo(
    () => ({ send, busy, failure, reset }),
    [send, busy, failure, reset],
  );
}
