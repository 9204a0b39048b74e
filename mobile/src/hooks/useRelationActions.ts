import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RelationAction } from '../components/friends/PersonRow.tsx';
import type { Relation } from '../components/friends/relations.ts';
import type { CallFailure, CallResult } from '../ports/backend.ts';
import { useWrite } from './useWrite.ts';

interface RelationActions {
  actions: RelationAction[];
  /** Of the latest action, whichever call it made. */
  failure: CallFailure | undefined;
  clearFailure(): void;
}

type ActionName = RelationAction['name'];

export type ActionSuccessHandler = (name: ActionName, message: string) => void;

/** The actions that `relation` allows without a confirmation. */
export function useRelationActions(
  relation: Relation,
  onSuccess: ActionSuccessHandler,
): RelationActions {
  const { t } = useTranslation();
  const request = useWrite('requestFriend');
  const accept = useWrite('acceptFriend');
  const decline = useWrite('declineFriend');
  const cancel = useWrite('cancelFriendRequest');
  const unblock = useWrite('unblock');
  const writes = { request, accept, decline, cancel, unblock };
  const [latestName, setLatestName] = useState<ActionName>();
  const latestWrite = latestName && writes[latestName];
  const { userId, nickname } = relation.person;

  function createAction(
    name: ActionName,
    send: () => Promise<CallResult<unknown>>,
  ): RelationAction {
    return {
      name,
      busy: writes[name].busy,
      async onPress() {
        setLatestName(name);
        if ((await send()).ok) {
          onSuccess(name, t(`friends.${name}.success`, { nickname }));
        }
      },
    };
  }

  function listActions(): RelationAction[] {
    switch (relation.kind) {
      case 'stranger':
        return [createAction('request', () => request.send({ userId }))];
      case 'incoming': {
        const requestId = relation.person.id;
        return [
          createAction('decline', () => decline.send({ requestId })),
          createAction('accept', () => accept.send({ requestId })),
        ];
      }
      case 'outgoing': {
        const requestId = relation.person.id;
        return [createAction('cancel', () => cancel.send({ requestId }))];
      }
      case 'blocked':
        return [createAction('unblock', () => unblock.send({ userId }))];
      case 'friend':
        return [];
    }
  }

  return {
    actions: listActions(),
    failure: latestWrite?.failure,
    clearFailure: () => setLatestName(undefined),
  };
}
