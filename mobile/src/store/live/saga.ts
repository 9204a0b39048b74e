import {
  LIVE_SIGNED_OUT,
  REQUEST_TIMEOUT_MS,
  type ServerMessage,
} from '@evenway/core';
import { buffers, channel, type Channel } from 'redux-saga';
import { call, fork, put, race, select, take } from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import type { LiveConnection } from '../../ports/backend.ts';
import {
  backoffMs,
  getServices,
  runWhile,
  waitUntil,
  waitForDuration,
  type Saga,
} from '../effects.ts';
import { noticeReceived } from '../notices/saga.ts';
import { selectOnline } from '../phone/slice.ts';
import { tokenRenewed } from '../session/slice.ts';
import { selectInUse } from '../walk/selectors.ts';
import { changeHeard, refreshOnChanges } from './refreshes.ts';
import { selectWatchedBbox } from './slice.ts';

const CHECK_TOKEN_MS = 20_000;
const BETWEEN_WATCHES_MS = 250;
// A walker is waiting for hazards, so the pause between tries stays short.
const MAX_DOUBLINGS = 4;

type SocketEvent =
  ServerMessage | { type: 'open' } | { type: 'close'; code: number };

/** What one try leaves for the next. */
interface Link {
  token: string;
  tokenRefused: boolean;
  failureCount: number;
}

function* sendTokens(
  { client }: Account,
  socket: LiveConnection,
  link: Link,
): Saga {
  socket.send({ type: 'auth', token: link.token });
  while (true) {
    const token = yield* call(() => client.accessToken());
    if (token.ok && token.reply !== link.token) {
      link.token = token.reply;
      socket.send({ type: 'auth', token: link.token });
    }
    yield* race([call(waitForDuration, CHECK_TOKEN_MS), take(tokenRenewed)]);
  }
}

function* sendAreas(socket: LiveConnection): Saga {
  while (true) {
    const bbox = yield* select(selectWatchedBbox);
    if (bbox) {
      socket.send({ type: 'watch', bbox });
      yield* waitForDuration(BETWEEN_WATCHES_MS);
    }
    yield* waitUntil(state => selectWatchedBbox(state) !== bbox);
  }
}

function* receive(events: Channel<SocketEvent>, link: Link): Saga {
  let caughtUp = false;
  while (true) {
    const event = yield* take(events);
    if (event.type === 'close') {
      link.tokenRefused = event.code === LIVE_SIGNED_OUT;
      return;
    }
    if (event.type === 'notice') {
      yield* put(noticeReceived(event.notice));
    } else if (event.type !== 'ready' && event.type !== 'open') {
      yield* put(changeHeard(event));
    } else if (!caughtUp) {
      // Whatever changed before now was not heard.
      caughtUp = true;
      link.failureCount = 0;
      yield* put(changeHeard({ type: 'resync' }));
    }
  }
}

/** Returns when the socket closes. */
function* connect(account: Account, link: Link): Saga {
  const { backend } = (yield* getServices()).device;
  const events = channel<SocketEvent>(buffers.expanding());
  const socket = backend.openLive({
    onOpen: () => events.put({ type: 'open' }),
    onMessage: events.put,
    onClose: code => events.put({ type: 'close', code }),
  });
  try {
    const { first } = yield* race({
      first: take(events),
      timeout: call(waitForDuration, REQUEST_TIMEOUT_MS),
    });
    if (first?.type === 'open') {
      yield* race([
        call(sendTokens, account, socket, link),
        call(sendAreas, socket),
        call(receive, events, link),
      ]);
    }
  } finally {
    events.close();
    socket.close();
  }
}

function* stayConnected(account: Account): Saga {
  const link: Link = { token: '', tokenRefused: false, failureCount: 0 };
  while (true) {
    const refused = link.tokenRefused ? link.token : undefined;
    const token = yield* call(() => account.client.accessToken(refused));
    if (token.ok) {
      link.token = token.reply;
      link.tokenRefused = false;
      yield* call(connect, account, link);
    }
    yield* waitForDuration(
      backoffMs(Math.min(link.failureCount++, MAX_DOUBLINGS)),
    );
  }
}

export function* liveSaga(account: Account): Saga {
  yield* fork(refreshOnChanges);
  yield* runWhile(
    state => selectOnline(state) && selectInUse(state),
    () => stayConnected(account),
  );
}
