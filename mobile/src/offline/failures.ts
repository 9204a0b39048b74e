import type { CallFailure } from '../ports/backend.ts';

export const UNREACHABLE = {
  ok: false,
  failure: { kind: 'unreachable' },
} as const;

export const SIGNED_OUT = {
  ok: false,
  failure: { kind: 'refused', status: 401, code: 'signedOut', message: '' },
} as const;

/** The same call may well succeed later. */
export function isPassing(failure: CallFailure): boolean {
  return (
    failure.kind === 'unreachable' ||
    failure.status >= 500 ||
    failure.status === 408 ||
    failure.status === 429
  );
}

/** The thing is gone, or no longer this user's to see. */
export function isDenied(failure: CallFailure): boolean {
  return failure.kind === 'refused' && [403, 404].includes(failure.status);
}

/** Our server gave this status, and not a proxy or a Wi-Fi sign-in page. */
export function serverSaid(failure: CallFailure, status: number): boolean {
  return (
    failure.kind === 'refused' &&
    failure.status === status &&
    failure.message !== ''
  );
}
