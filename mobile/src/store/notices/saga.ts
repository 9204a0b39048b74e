import type { Notice } from '@evenway/core';
import { createAction, type PayloadAction } from '@reduxjs/toolkit';
import { call, delay, fork, put, select, takeEvery } from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import { isPassing } from '../../offline/failures.ts';
import type { PushGateway } from '../../ports/pushGateway.ts';
import { answerTo, type AnswerTo } from '../calls/actions.ts';
import { FRIENDSHIP_READS, refreshReads } from '../calls/refresh.ts';
import {
  backoffMs,
  dispatchFrom,
  getServices,
  runThunk,
  runWhile,
  waitUntil,
  type Saga,
} from '../effects.ts';
import { selectOnline } from '../phone/slice.ts';
import type { RootState } from '../rootReducer.ts';
import { selectUser } from '../session/slice.ts';
import { noticeRaised } from './slice.ts';

export const noticeReceived = createAction<Notice>('notices/received');

const EARNS_BADGES = [
  'uploadWalk',
  'createPin',
  'commentOnPin',
  'createTrail',
  'updateTrail',
] as const;

function selectWantsNotices(state: RootState): boolean {
  return selectUser(state)?.notifications ?? false;
}

function* showNotice({ payload: notice }: PayloadAction<Notice>): Saga {
  const outdated = {
    friendRequest: ['friends' as const],
    friendAccepted: FRIENDSHIP_READS,
    pinComment: [{ type: 'pin' as const, id: notice.pinId }],
  }[notice.kind];
  yield* runThunk(refreshReads(outdated));
  if (yield* select(selectWantsNotices)) {
    yield* put(noticeRaised(notice));
  }
}

function* showBadges({
  payload,
}: AnswerTo<(typeof EARNS_BADGES)[number]>): Saga {
  const { finished, summaryOpen } = yield* select(
    ({ walk }: RootState) => walk,
  );
  const id = 'id' in payload.input && payload.input.id;
  if (summaryOpen && (id === finished?.walkId || id === finished?.trailId)) {
    // The Summary celebrates these itself.
    return;
  }
  for (const code of payload.reply.newBadges) {
    yield* put(noticeRaised({ kind: 'badge', code }));
  }
}

function* receivePushes({ client }: Account, gateway: PushGateway): Saga {
  yield* fork(() =>
    dispatchFrom(emit =>
      gateway.receive(notice => emit(noticeReceived(notice))),
    ),
  );
  const token = yield* call(() => gateway.registerToken().catch(() => null));
  for (let failureCount = 1; token; failureCount++) {
    yield* waitUntil(selectOnline);
    const result = yield* call(() => client.call('registerPushToken', token));
    if (result.ok || !isPassing(result.failure)) {
      return;
    }
    yield* delay(backoffMs(failureCount));
  }
}

export function* noticesSaga(account: Account): Saga {
  const { pushGateway } = (yield* getServices()).device;
  yield* takeEvery(noticeReceived, showNotice);
  yield* takeEvery(answerTo(...EARNS_BADGES), showBadges);
  if (pushGateway) {
    yield* runWhile(selectWantsNotices, () =>
      receivePushes(account, pushGateway),
    );
  }
}
