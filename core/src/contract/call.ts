import type { z } from 'zod';

/** One HTTP call. The server, the phone and the API reference all read this. */
export interface CallSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A `:name` part is filled from the input field of that name. */
  path: string;
  summary: string;
  /** Fields not in the path go in the query (GET, DELETE) or in the body. */
  input: z.ZodType<object, object>;
  /** JSON, except that a string schema means the text of a file. */
  reply: z.ZodType;
  /** Needs no access token. */
  anonymous?: true;
  /** Makes the call multipart, with a file in the field of this name. */
  fileField?: string;
  /** For calls that take more than `MAX_BODY_BYTES`. */
  maxBytes?: number;
}

export type CallTable = Record<string, CallSpec>;
