import type { ErrorRequestHandler } from 'express';
import { codeOf } from '../lib/errorCode.ts';
import { languageOf } from '../lib/language.ts';
import type { Log } from '../lib/log.ts';
import { FieldRefusal, RateRefusal, Refusal } from '../lib/refusal.ts';
import { sendJson } from './replies.ts';

const FOREIGN_KEY_VIOLATION = '23503';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  // What the write points to was deleted while the request ran.
  if (codeOf(error) === FOREIGN_KEY_VIOLATION) {
    return new Refusal('notFound');
  }
  // Express marks the faults that it finds in a request, such as a bad escape in the path.
  const { status = 500 } = (error ?? {}) as { status?: number };
  if (status >= 400 && status < 500) {
    return new Refusal(status === 404 ? 'notFound' : 'badRequest');
  }
  return new Refusal('internal');
}

export function answerErrors(log: Log): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const refusal = toRefusal(err);
    if (refusal.status >= 500) {
      log.error({ err, route: request.route?.path }, 'A request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal instanceof RateRefusal) {
      response.setHeader('Retry-After', refusal.retryAfterS);
    }
    if (refusal.status === 401) {
      response.setHeader('WWW-Authenticate', 'Bearer');
    }
    sendJson(response, refusal.status, {
      error: {
        code: refusal.code,
        message: refusal.textIn(languageOf(request)),
        field: (refusal instanceof FieldRefusal && refusal.field) || undefined,
      },
    });
  };
}
