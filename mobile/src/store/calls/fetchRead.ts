import type { Account } from '../../offline/account.ts';
import { isDenied, isPassing, serverSaid } from '../../offline/failures.ts';
import type { Kept, ReadRequest } from '../../offline/replyCache.ts';
import type { CallFailure } from '../../ports/backend.ts';
import { selectOnline } from '../phone/slice.ts';
import type { AppThunk } from '../services.ts';
import { trailLost } from './actions.ts';
import { callServer } from './callServer.ts';

export interface Fetched {
  reply: unknown;
  /** Set only on a copy from the phone. */
  keptAtMs?: number;
}

export type FetchOutcome = { data: Fetched } | { error: CallFailure };

async function findKept(
  { cache, trails }: Account,
  request: ReadRequest,
): Promise<Kept | undefined> {
  const copies = [await cache.find(request)];
  if (request.name === 'trail') {
    copies.push(
      await trails.readSaved(request.input.trailId),
      await trails.readFollowed(request.input.trailId),
    );
  }
  return copies
    .filter(copy => copy !== null)
    .sort((first, second) => second.keptAtMs - first.keptAtMs)[0];
}

/** Asks the server, and falls back to the phone's newest copy if it cannot answer. */
export function fetchRead(
  request: ReadRequest,
): AppThunk<Promise<FetchOutcome>> {
  return async (dispatch, getState, { accounts, device }) => {
    const account = accounts.current;
    if (account && !selectOnline(getState())) {
      const kept = await findKept(account, request);
      if (kept) {
        return { data: kept };
      }
    }
    const result = await dispatch(callServer(request.name, request.input));
    if (result.ok) {
      const { reply } = result;
      const keptAtMs = device.system.nowMs();
      void account?.cache.keep(request, { reply, keptAtMs });
      return { data: { reply } };
    }
    const { failure } = result;
    if (isDenied(failure)) {
      await account?.cache.evict(request);
    }
    if (request.name === 'trail' && serverSaid(failure, 404)) {
      dispatch(trailLost(request.input.trailId));
    }
    const kept =
      account && isPassing(failure) && (await findKept(account, request));
    return kept ? { data: kept } : { error: failure };
  };
}
