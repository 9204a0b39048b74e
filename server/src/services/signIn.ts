import { randomInt } from 'node:crypto';
import type { CallReply, Language } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { findOrCreateAccount, toUser } from '../db/accounts.ts';
import { createSession } from '../db/sessions.ts';
import { storeCode, tryCode } from '../db/signInCodes.ts';
import { Refusal } from '../lib/refusal.ts';
import type { TokenKeys } from '../lib/tokens.ts';

const CODE_LIFETIME_MINUTES = 10;

function hashCode(keys: TokenKeys, email: string, code: string) {
  return {
    emailHash: keys.hash('email', email),
    codeHash: keys.hash('code', `${email} ${code}`),
  };
}

export async function mailCode(
  { db, keys, limits, mailer, now }: AppContext,
  email: string,
  language: Language,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hashed = hashCode(keys, email, code);
  const minutes = CODE_LIFETIME_MINUTES;
  await limits.spend('codesPerEmail', hashed.emailHash);
  await limits.spend('dailyCodesPerEmail', hashed.emailHash);
  try {
    await mailer.sendCode(email, language, { code, minutes });
  } catch (error) {
    // Trying again through an outage must not lock anyone out.
    await limits.refund('codesPerEmail', hashed.emailHash);
    await limits.refund('dailyCodesPerEmail', hashed.emailHash);
    throw error;
  }
  await storeCode(db, hashed, new Date(now() + minutes * 60_000));
}

export async function signInWithCode(
  { db, keys, media, now }: AppContext,
  email: string,
  code: string,
): Promise<CallReply<'signIn'>> {
  const at = new Date(now());
  const reply = await db.transaction(async tx => {
    if (!(await tryCode(tx, hashCode(keys, email, code), at))) {
      // Throwing here would roll the spent try back.
      return null;
    }
    const user = await findOrCreateAccount(tx, email, at);
    const session = await createSession(tx, user.id, at);
    return { ...keys.issue(session), user: toUser(user, media) };
  });
  if (!reply) {
    throw new Refusal('wrongCode');
  }
  return reply;
}
