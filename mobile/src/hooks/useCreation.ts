import type { CallInput, CallReply } from '@evenway/core';
import { useRef } from 'react';
import { serverSaid } from '../offline/failures.ts';
import type { CallFailure, CallResult } from '../ports/backend.ts';
import { useDevice } from './useDevice.ts';
import { useWrite } from './useWrite.ts';

type CreateName = 'createPost' | 'createTrail';

interface Creation<Name extends CreateName> {
  send(
    fields: Omit<CallInput<Name>, 'id'>,
  ): Promise<CallResult<CallReply<Name>>>;
  busy: boolean;
  failure: CallFailure | undefined;
}

/**
 * Creates one post or trail, however many attempts it takes. An unchanged retry
 * reuses its id. A changed one first deletes the earlier attempt, which the
 * server may have stored with a wider audience before the response was lost.
 */
export function useCreation<Name extends CreateName>(
  name: Name,
): Creation<Name> {
  const { system } = useDevice();
  const isPost = name === 'createPost';
  const creation = useWrite(name);
  const deletion = useWrite(isPost ? 'deletePost' : 'deleteTrail');
  const lastAttempt = useRef<{ id: string; fieldsJson: string }>(null);

  const sendAttempt: Creation<Name>['send'] = async fields => {
    const fieldsJson = JSON.stringify(fields);
    if (lastAttempt.current && lastAttempt.current.fieldsJson !== fieldsJson) {
      const { id } = lastAttempt.current;
      const result = await deletion.send(
        isPost ? { postId: id } : { trailId: id },
      );
      if (!result.ok && !serverSaid(result.failure, 404)) {
        return result;
      }
      lastAttempt.current = null;
    }
    deletion.reset();
    lastAttempt.current ??= { id: system.newUuid(), fieldsJson };
    return creation.send({
      ...fields,
      id: lastAttempt.current.id,
    } as CallInput<Name>);
  };

  return {
    send: sendAttempt,
    busy: creation.busy || deletion.busy,
    failure: deletion.failure ?? creation.failure,
  };
}
