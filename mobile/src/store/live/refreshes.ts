import type { ReadName, ServerMessage } from '@evenway/core';
import { createAction } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, flush, take } from 'typed-redux-saga';
import type { ReadTag } from '../calls/reads.ts';
import { PIN_LIST_READS, refreshReads } from '../calls/refresh.ts';
import { runThunk, waitForDuration, type Saga } from '../effects.ts';

// A vote comes as two messages, and a busy district as a stream of them.
const BATCH_WINDOW_MS = 100;
const THROTTLE_MS = 900;

export const changeHeard = createAction<ServerMessage>('live/changeHeard');
type ChangeHeard = ReturnType<typeof changeHeard>;

// The feed is left out: strangers' pins are not worth fetching all its pages again.
const LIVE_READS = PIN_LIST_READS.filter(name => name !== 'feed');

function outdatedBy({ payload: message }: ChangeHeard): (ReadName | ReadTag)[] {
  switch (message.type) {
    case 'pin':
      return [...LIVE_READS, { type: 'pin', id: message.pin.id }];
    case 'pinRemoved':
      return [...LIVE_READS, { type: 'pin', id: message.pinId }];
    case 'comment':
      return [{ type: 'pin', id: message.comment.pinId }];
    default:
      return [...LIVE_READS, 'pin', 'friends'];
  }
}

/** Refetches rather than patches, because verdicts and counts are the server's to work out. */
export function* refreshOnChanges(): Saga {
  const changes = yield* actionChannel<ChangeHeard>(
    changeHeard,
    buffers.expanding(),
  );
  try {
    while (true) {
      const first = yield* take(changes);
      yield* waitForDuration(BATCH_WINDOW_MS);
      const others = yield* flush(changes);
      yield* runThunk(refreshReads([first, ...others].flatMap(outdatedBy)));
      yield* waitForDuration(THROTTLE_MS);
    }
  } finally {
    changes.close();
  }
}
