import {
  idField,
  tokensSchema,
  type CallInput,
  type CallName,
  type CallReply,
  type Language,
  type Tokens,
} from '@evenway/core';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import type { CallResult } from '../ports/backend.ts';
import type { Device } from '../ports/device.ts';
import type { LocalFile } from '../ports/files.ts';
import { parseJson } from '../utils/parseJson.ts';
import { serverSaid, SIGNED_OUT } from './failures.ts';

const RENEW_BEFORE_EXPIRY_MS = 60_000;

const credentialsSchema = tokensSchema.extend({
  userId: idField,
  renewAtMs: z.number(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export type AnsweredCall<Name extends CallName = CallName> = {
  [Each in Name]: {
    name: Each;
    input: CallInput<Each>;
    reply: CallReply<Each>;
  };
}[Name];

export interface ClientListener {
  language(): Language;
  onAnswer(answered: AnsweredCall): void;
  onRenewed(): void;
  onExpired(): void;
}

/** Speaks for one sign-in, so nothing it sends can go under a later user's token. */
export interface SignedInClient {
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    file?: LocalFile,
  ): Promise<CallResult<CallReply<Name>>>;
  /** Renews the token first if it is about to lapse, or is the one that was refused. */
  accessToken(refused?: string): Promise<CallResult<string>>;
  signOut(): Promise<void>;
}

export async function loadCredentials({
  keychain,
}: Device): Promise<Credentials | undefined> {
  const secret = await keychain.read().catch(() => null);
  return credentialsSchema.safeParse(parseJson(secret ?? '')).data;
}

export async function keepCredentials(
  { keychain, system }: Device,
  userId: string,
  { accessToken, refreshToken }: Tokens,
): Promise<Credentials> {
  // The token's life is counted from now, as the phone's clock may be wrong.
  const nowMs = system.nowMs();
  const { exp = 0, iat = nowMs / 1000 } = jwtDecode(accessToken);
  const lifeMs = (exp - iat) * 1000;
  const renewAtMs =
    nowMs + Math.max(lifeMs / 2, lifeMs - RENEW_BEFORE_EXPIRY_MS);
  const credentials = { userId, accessToken, refreshToken, renewAtMs };
  // If the keychain fails, the sign-in still lasts until the app is closed.
  await keychain.write(JSON.stringify(credentials)).catch(() => {});
  return credentials;
}

export function createSignedInClient(
  device: Device,
  firstCredentials: Credentials,
  listener: ClientListener,
): SignedInClient {
  const { backend, keychain, system } = device;
  let credentials = firstCredentials;
  let renewal: Promise<CallResult<string>> | undefined;
  let signedOut = false;

  async function renew(): Promise<CallResult<string>> {
    const { userId, refreshToken } = credentials;
    const result = await backend.call(
      'refreshTokens',
      { refreshToken },
      { language: listener.language() },
    );
    if (signedOut) {
      return SIGNED_OUT;
    }
    if (!result.ok) {
      if (serverSaid(result.failure, 401)) {
        listener.onExpired();
      }
      return result;
    }
    credentials = await keepCredentials(device, userId, result.reply);
    listener.onRenewed();
    return { ok: true, reply: credentials.accessToken };
  }

  async function accessToken(refused?: string): Promise<CallResult<string>> {
    if (signedOut) {
      return SIGNED_OUT;
    }
    const isDue = system.nowMs() >= credentials.renewAtMs;
    if (!isDue && refused !== credentials.accessToken) {
      return { ok: true, reply: credentials.accessToken };
    }
    renewal ??= renew().finally(() => {
      renewal = undefined;
    });
    return renewal;
  }

  async function call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    file?: LocalFile,
    refusedToken?: string,
  ): Promise<CallResult<CallReply<Name>>> {
    const token = await accessToken(refusedToken);
    if (!token.ok) {
      return token;
    }
    const result = await backend.call(name, input, {
      language: listener.language(),
      accessToken: token.reply,
      file,
    });
    if (signedOut) {
      return SIGNED_OUT;
    }
    if (result.ok) {
      listener.onAnswer({ name, input, reply: result.reply } as AnsweredCall);
    } else if (serverSaid(result.failure, 401)) {
      if (!refusedToken) {
        return call(name, input, file, token.reply);
      }
      listener.onExpired();
    }
    return result;
  }

  return {
    call,
    accessToken,
    async signOut() {
      signedOut = true;
      // Not awaited: signing out works with no network too.
      void backend.call(
        'signOut',
        { refreshToken: credentials.refreshToken },
        { language: listener.language() },
      );
      await keychain.clear().catch(() => {});
    },
  };
}
