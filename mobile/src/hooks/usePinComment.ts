import type { CallInput, PinAction } from '@evenway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../ports/backend.ts';
import { useDevice } from './useDevice.ts';
import { useWrite } from './useWrite.ts';

interface PinCommentSender {
  /** Resolves with whether the server stored the comment. */
  sendComment(action: PinAction, body?: string): Promise<boolean>;
  sendingAction: PinAction | null;
  failure: CallFailure | undefined;
}

export function usePinComment(pinId: string): PinCommentSender {
  const { t } = useTranslation();
  const { system, screenReader } = useDevice();
  const { send, busy, failure } = useWrite('commentOnPin');
  const [lastInput, setLastInput] = useState<CallInput<'commentOnPin'>>();

  async function sendComment(action: PinAction, body = ''): Promise<boolean> {
    if (busy) {
      return false;
    }
    // A retry reuses the id, so a lost response does not duplicate the comment.
    const isRetry = lastInput?.action === action && lastInput.body === body;
    const id = isRetry ? lastInput.id : system.newUuid();
    const input = { id, pinId, action, body };
    setLastInput(input);
    const { ok } = await send(input);
    if (ok) {
      setLastInput(undefined);
      screenReader.announce(t('pins.vote.saved'));
    }
    return ok;
  }

  return {
    sendComment,
    sendingAction: busy ? (lastInput?.action ?? null) : null,
    failure,
  };
}
