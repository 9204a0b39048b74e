import { pipeline } from 'node:stream/promises';
import {
  calls,
  type CallName,
  type CallSpec,
  type Language,
} from '@evenway/core';
import type { IRouter, Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { languageOf } from '../lib/language.ts';
import { bodyReader } from '../middleware/body.ts';
import { PRIVATE_HEADERS, sendJson } from '../middleware/replies.ts';
import { checkInput } from '../middleware/validation.ts';
import type { Caller, Download, Handlers } from './handlers.ts';

type AnyHandler = (input: object, caller: Caller) => unknown;

const BEARER = /^Bearer +/i;

/** Few calls need the language or the address, so both are worked out on demand. */
class RequestCaller implements Caller {
  userId!: string;
  sessionId!: string;
  file!: Buffer;

  constructor(private readonly request: Request) {}

  get language(): Language {
    return languageOf(this.request);
  }

  get ip(): string {
    return this.request.ip ?? '';
  }
}

async function sendDownload(
  response: Response,
  { fileName, contentType, text }: Download,
): Promise<void> {
  response.attachment(fileName).type(contentType).set(PRIVATE_HEADERS);
  if (typeof text === 'string') {
    response.send(text);
  } else {
    await pipeline(text, response);
  }
}

function serveCall(
  { gatekeeper, limits }: AppContext,
  spec: CallSpec,
  handler: AnyHandler,
): RequestHandler {
  const hasBody = spec.method !== 'GET' && spec.method !== 'DELETE';
  const readBody = hasBody ? bodyReader(spec) : null;
  const inputSchema = z.compile(spec.input);
  const isDownload = spec.reply instanceof z.ZodString;
  const usualLimit =
    spec.method === 'GET' ? 'requestsPerUser' : 'writesPerUser';
  const limit = isDownload || spec.maxBytes ? 'filesPerUser' : usualLimit;

  return async (request, response) => {
    const caller = new RequestCaller(request);
    if (spec.anonymous) {
      await limits.spend('anonymousPerIp', caller.ip);
    } else {
      const { authorization = '' } = request.headers;
      const identity = await gatekeeper.identify(
        authorization.replace(BEARER, ''),
      );
      caller.userId = identity.userId;
      caller.sessionId = identity.sessionId;
      await limits.spend(limit, caller.userId);
    }

    const fields = readBody ? await readBody(request, response) : request.query;
    if (request.file) {
      caller.file = request.file.buffer;
    }
    const input = checkInput(inputSchema, { ...fields, ...request.params });
    const reply = await handler(input, caller);
    if (isDownload) {
      await sendDownload(response, reply as Download);
    } else {
      sendJson(response, 200, reply);
    }
  };
}

/** Serves the contract: for each call, sign-in, rate limit, body, validation, then its handler. */
export function serveCalls(
  router: IRouter,
  context: AppContext,
  handlers: Handlers,
): void {
  for (const [name, spec] of Object.entries<CallSpec>(calls)) {
    const method = spec.method.toLowerCase() as Lowercase<CallSpec['method']>;
    const handler = handlers[name as CallName] as AnyHandler;
    router[method](spec.path, serveCall(context, spec, handler));
  }
}
