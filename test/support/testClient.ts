import assert from 'node:assert/strict';
import {
  calls,
  type CallInput,
  type CallName,
  type CallReply,
  type CallSpec,
} from '@evenway/core';
import { toRequest } from './toRequest.ts';

export interface SendOptions {
  /** For calls with a `fileField`. */
  file?: Uint8Array | string;
  language?: string;
  headers?: Record<string, string>;
}

export interface Refused {
  status: number;
  code: string;
  message: string;
  field?: string;
}

export interface TestClient {
  /** Expects 2xx, and a reply with exactly the contract's fields. */
  call<Name extends CallName>(
    name: Name,
    input?: CallInput<Name>,
    options?: SendOptions,
  ): Promise<CallReply<Name>>;
  /** Expects a refusal. The input may be anything. */
  refusal(
    name: CallName,
    input?: object,
    options?: SendOptions,
  ): Promise<Refused>;
  /** Expects nothing. */
  send(
    name: CallName,
    input?: object,
    options?: SendOptions,
  ): Promise<Response>;
}

export function createTestClient(
  url: string,
  accessToken: () => string | undefined | Promise<string> = () => undefined,
  /** Added to the message when a call fails unexpectedly. */
  diagnose: () => string = () => '',
): TestClient {
  const send: TestClient['send'] = async (name, input = {}, options = {}) => {
    const { path, body } = toRequest(calls[name], input, options.file);
    const token = await accessToken();
    return fetch(url + path, {
      method: calls[name].method,
      body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(options.language && { 'Accept-Language': options.language }),
        ...options.headers,
      },
    });
  };

  async function answerTo(...request: Parameters<typeof send>) {
    const response = await send(...request);
    const { ok, status } = response;
    const text = await response.text();
    const cause = status >= 500 ? diagnose() : '';
    const summary = `${request[0]} gave ${status} ${text.slice(0, 500)} ${cause}`;
    return { ok, status, text, summary };
  }

  return {
    send,

    async call(name, input, options) {
      const { ok, text, summary } = await answerTo(name, input, options);
      assert.ok(ok, summary);
      const schema: CallSpec['reply'] = calls[name].reply;
      const reply = schema.def.type === 'string' ? text : JSON.parse(text);
      assert.deepEqual(reply, schema.parse(reply));
      return reply;
    },

    async refusal(...request) {
      const { ok, status, text, summary } = await answerTo(...request);
      assert.ok(!ok && status !== 500, summary);
      const { error } = JSON.parse(text);
      assert.ok(error.code && error.message, summary);
      return { status, ...error };
    },
  };
}
