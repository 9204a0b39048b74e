import { pino, type DestinationStream, type Logger } from 'pino';
import { codeOf } from './errorCode.ts';

export type Log = Logger;

/** A write for every line would cost a tenth of a request's CPU time. pino flushes the rest at exit. */
const BUFFERED_OUTPUT = { sync: false, minLength: 4096, periodicFlush: 200 };

/** PostgreSQL's class for faults in a statement's own text, which holds no values. */
const BAD_STATEMENT = /^42[0-9A-Z]{3}$/;

/**
 * Errors from PostgreSQL, SMTP and fetch quote addresses, positions and keys in
 * their messages and details, so only the kind of error and its place are kept.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { message, stack = '', cause } = error;
  const code = codeOf(error);
  return {
    type: error.constructor.name,
    code: code || undefined,
    constraint: (error as { constraint?: string }).constraint,
    message: BAD_STATEMENT.test(code) ? message : undefined,
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

/** Log an error under `err`, with a message of your own. */
export function createLog(destination?: DestinationStream): Log {
  return pino(
    { base: undefined, serializers: { err: describeError } },
    destination ?? pino.destination(BUFFERED_OUTPUT),
  );
}
