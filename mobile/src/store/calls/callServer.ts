import {
  calls,
  type CallInput,
  type CallName,
  type CallReply,
} from '@evenway/core';
import { SIGNED_OUT } from '../../offline/failures.ts';
import type { CallResult } from '../../ports/backend.ts';
import type { LocalFile } from '../../ports/files.ts';
import { selectLanguage } from '../preferences/slice.ts';
import type { AppThunk } from '../services.ts';
import { signedIn } from '../session/slice.ts';

/** Makes any call of the contract, as the signed-in user where it needs one. */
export function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  file?: LocalFile,
): AppThunk<Promise<CallResult<CallReply<Name>>>> {
  return async (dispatch, getState, { accounts, device }) => {
    if (!('anonymous' in calls[name])) {
      return accounts.current?.client.call(name, input, file) ?? SIGNED_OUT;
    }
    const language = selectLanguage(getState());
    const result = await device.backend.call(name, input, { language });
    if (result.ok && name === 'signIn' && !accounts.current) {
      // Done here and not in a saga, so that no action carries the tokens.
      const reply = result.reply as CallReply<'signIn'>;
      await accounts.signIn(reply);
      dispatch(signedIn(reply.user));
    }
    return result;
  };
}
