import type { RequestHandler } from 'express';
import type { Log } from '../lib/log.ts';

/** Logs the route's pattern and never the address, whose ids, tiles and query tell where someone is. */
export function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startMs),
      });
    });
    next();
  };
}
