import type { ServerResponse } from 'node:http';
import { SerializedJson } from '../lib/serializedJson.ts';

/** For replies that are data for one person, and never a page. */
export const PRIVATE_HEADERS = {
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

/** Skips the content negotiation and cache checks of Express's `json`, which no call needs. */
export function sendJson(
  response: ServerResponse,
  status: number,
  reply: unknown,
): void {
  const body = Buffer.from(
    reply instanceof SerializedJson ? reply.text : JSON.stringify(reply),
  );
  response
    .writeHead(status, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': body.length,
      ...PRIVATE_HEADERS,
    })
    .end(body);
}
