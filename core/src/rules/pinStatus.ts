import type { Pin } from '../contract/pins.ts';
import type { PinAction } from '../contract/vocabulary.ts';
import { DAY_MS, PIN_FADES_AFTER_DAYS, RESOLVES_TO_CLOSE } from './limits.ts';

export interface PinTally {
  /** The people who said resolved since the last confirm. */
  resolverIds: string[];
  status: Pin['status'];
}

export function tallyVote(
  resolverIds: string[],
  voterId: string,
  action: PinAction,
): PinTally {
  const after = {
    none: resolverIds,
    confirm: [],
    resolve: [...new Set([...resolverIds, voterId])],
  }[action];
  return {
    resolverIds: after,
    status: after.length >= RESOLVES_TO_CLOSE ? 'resolved' : 'open',
  };
}

export function isFaded(
  pin: Pick<Pin, 'status' | 'lastConfirmedAt'>,
  nowMs: number,
): boolean {
  return (
    pin.status === 'open' &&
    nowMs - Date.parse(pin.lastConfirmedAt) >= PIN_FADES_AFTER_DAYS * DAY_MS
  );
}
