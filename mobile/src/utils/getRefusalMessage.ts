import type { CallResult } from '../ports/backend.ts';

/** Returns the server's message if `result` is a refusal with the error code `code`. */
export function getRefusalMessage(
  result: CallResult<unknown>,
  code: string,
): string | undefined {
  return !result.ok &&
    result.failure.kind === 'refused' &&
    result.failure.code === code
    ? result.failure.message
    : undefined;
}
