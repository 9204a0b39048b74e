import type { CallName } from '@evenway/core';
import {
  createAction,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AnsweredCall } from '../../offline/signedInClient.ts';

/** Every signed-in call that succeeds, whether a screen, the outbox or a saga made it. */
export const callAnswered = createAction<AnsweredCall>('calls/answered');

/** The server says that this trail is gone, or no longer the user's to see. */
export const trailLost = createAction<string>('calls/trailLost');

export type AnswerTo<Name extends CallName> = PayloadAction<AnsweredCall<Name>>;

export function answerTo<Name extends CallName>(
  ...names: Name[]
): (action: Action) => action is AnswerTo<Name> {
  return (action): action is AnswerTo<Name> =>
    callAnswered.match(action) && names.includes(action.payload.name as Name);
}
