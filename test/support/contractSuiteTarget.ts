import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, on } from 'node:events';
import {
  calls,
  type CallInput,
  type CallName,
  type CallReply,
} from '@evenway/core';
import type { Backend } from '../../mobile/src/ports/backend.ts';
import type { LocalFile } from '../../mobile/src/ports/files.ts';
import { formatRefusal } from './builders.ts';

export interface ContractTarget {
  backend: Backend;
  getSignInCode(email: string): Promise<string>;
}

export function createClient(
  { backend }: ContractTarget,
  accessToken?: string,
) {
  const options = { language: 'en', accessToken } as const;
  return {
    /** Asserts success, and that the reply has exactly its schema's fields. */
    async call<Name extends CallName>(
      name: Name,
      input: CallInput<Name>,
      file?: LocalFile,
    ): Promise<CallReply<Name>> {
      const result = await backend.call(name, input, { ...options, file });
      assert.ok(result.ok, `${name} returned ${JSON.stringify(result)}`);
      assert.deepEqual(result.reply, calls[name].reply.parse(result.reply));
      return result.reply;
    },

    /** Asserts an HTTP error with a message, and returns "<status> <code>". */
    async getError<Name extends CallName>(
      name: Name,
      input: CallInput<Name>,
      file?: LocalFile,
    ): Promise<string> {
      const result = await backend.call(name, input, { ...options, file });
      assert.ok(
        !result.ok && result.failure.kind === 'refused',
        `${name} returned ${JSON.stringify(result)}`,
      );
      assert.notEqual(result.failure.message, '');
      return formatRefusal(result.failure);
    },

    async openSocket() {
      const emitter = new EventEmitter();
      const events = on(emitter, 'event');
      const socket = backend.openLive({
        onOpen: () => emitter.emit('event', { type: 'open' }),
        onMessage: message => emitter.emit('event', message),
        onClose: code => emitter.emit('event', { type: 'close', code }),
      });
      async function waitForEvent(type: string) {
        const [event] = (await events.next()).value;
        return event.type === type ? event : waitForEvent(type);
      }
      await waitForEvent('open');
      socket.send({ type: 'auth', token: accessToken ?? '' });
      return { ...socket, waitForEvent };
    },
  };
}

export async function signUp(target: ContractTarget) {
  const nickname = randomUUID().slice(0, 8);
  const email = `${nickname}@example.com`;
  await createClient(target).call('requestCode', { email });
  const code = await target.getSignInCode(email);
  const { user, ...tokens } = await createClient(target).call('signIn', {
    email,
    code,
  });
  const client = createClient(target, tokens.accessToken);
  await client.call('updateMe', { nickname, mobilityProfile: 'wheelchair' });
  return { ...client, ...tokens, id: user.id, nickname, email, code };
}
export type ContractUser = Awaited<ReturnType<typeof signUp>>;
