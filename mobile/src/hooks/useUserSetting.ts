import type { User } from '@evenway/core';
import { useState } from 'react';
import type { CallFailure } from '../ports/backend.ts';
import { useWrite } from './useWrite.ts';

interface UserSetting<Value> {
  /** The requested value while the call runs, and the stored one otherwise. */
  value: Value;
  failure: CallFailure | undefined;
  saveValue(value: Value): Promise<void>;
}

/** A setting that the server stores, saved as soon as it changes. */
export function useUserSetting<
  Name extends 'mobilityProfile' | 'notifications',
>(user: User, name: Name): UserSetting<User[Name]> {
  const { send, busy, failure } = useWrite('updateMe');
  const [requested, setRequested] = useState<User[Name]>();
  return {
    value: requested ?? user[name],
    failure,
    async saveValue(value) {
      // Concurrent calls could reach the server out of order.
      if (busy) {
        return;
      }
      setRequested(value);
      await send({ [name]: value });
      setRequested(undefined);
    },
  };
}
