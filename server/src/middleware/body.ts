import { promisify } from 'node:util';
import { MAX_BODY_BYTES, MAX_WALK_FIXES, type CallSpec } from '@evenway/core';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { codeOf } from '../lib/errorCode.ts';
import { Refusal } from '../lib/refusal.ts';

type BodyReader = (request: Request, response: Response) => Promise<object>;

const MAX_JSON_DEPTH = 16;
/** Room for the longest walk, even if each fix comes with fields that we do not read. */
const MAX_JSON_VALUES = 10 * MAX_WALK_FIXES;
const KB = 1024;
const [
  QUOTE,
  BACKSLASH,
  COMMA,
  OPEN_LIST,
  CLOSE_LIST,
  OPEN_OBJECT,
  CLOSE_OBJECT,
] = Buffer.from('"\\,[]{}');

function tooLarge(limitBytes: number): Refusal {
  const kilobytes = limitBytes / KB;
  return new Refusal('tooLarge', {
    limit: kilobytes < KB ? `${kilobytes} kB` : `${kilobytes / KB} MB`,
  });
}

/** `JSON.parse` has no limits of its own, and megabytes of brackets would hold it up for seconds. */
function checkJsonShape(json: Buffer): void {
  let depth = 0;
  let values = 0;
  let inText = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === QUOTE) {
      inText = !inText;
    } else if (inText) {
      index += byte === BACKSLASH ? 1 : 0;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values++;
      if (++depth > MAX_JSON_DEPTH) {
        throw new Refusal('tooDeep', { levels: MAX_JSON_DEPTH });
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    } else if (byte === COMMA && ++values > MAX_JSON_VALUES) {
      throw new Refusal('tooManyValues', { limit: MAX_JSON_VALUES });
    }
  }
}

function getContentLength(request: Request): number {
  return Number(request.headers['content-length'] ?? 0);
}

function createJsonReader(limit: number): BodyReader {
  const parse = promisify(
    express.json({
      limit,
      verify: (_request, _response, json) => checkJsonShape(json),
    }),
  );
  return async (request, response) => {
    // `express.json` reads the whole body before it reports an excessive length.
    if (getContentLength(request) > limit) {
      throw tooLarge(limit);
    }
    try {
      await parse(request, response);
    } catch (error) {
      if (error instanceof Refusal) {
        throw error;
      }
      const { status } = error as { status?: number };
      throw status === 413 ? tooLarge(limit) : new Refusal('badJson');
    }
    const { body } = request;
    const isOtherType = !body && getContentLength(request) > 0;
    if (isOtherType || Array.isArray(body)) {
      throw new Refusal('badJson');
    }
    return body ?? {};
  };
}

function createMultipartReader(field: string, limit: number): BodyReader {
  const parse = promisify(
    multer({
      limits: { fileSize: limit, files: 1, fields: 10, fieldSize: KB },
    }).single(field),
  );
  return async (request, response) => {
    if (getContentLength(request) > limit + MAX_BODY_BYTES) {
      throw tooLarge(limit);
    }
    try {
      await parse(request, response);
    } catch (error) {
      throw codeOf(error) === 'LIMIT_FILE_SIZE'
        ? tooLarge(limit)
        : new Refusal('fileNeeded', { field });
    }
    if (!request.file) {
      throw new Refusal('fileNeeded', { field });
    }
    return request.body;
  };
}

/** Reads a call's fields within its size limit. A file lands on `request.file`. */
export function bodyReader({
  fileField,
  maxBytes = MAX_BODY_BYTES,
}: CallSpec): BodyReader {
  return fileField
    ? createMultipartReader(fileField, maxBytes)
    : createJsonReader(maxBytes);
}
