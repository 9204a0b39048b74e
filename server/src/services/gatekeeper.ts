import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database.ts';
import type { Listener } from '../db/listener.ts';
import {
  listRevokedSessionIds,
  recordFirstTokenUse,
  REVOCATION_LIFETIME_MS,
  sessionExists,
} from '../db/sessions.ts';
import { Refusal } from '../lib/refusal.ts';
import type { Identity, TokenKeys } from '../lib/tokens.ts';

export interface Gatekeeper {
  /** Refuses a token that is forged, lapsed or revoked. */
  identify(accessToken: string): Promise<Identity>;
  /** Await it after ending sessions, so that the very next request to this process is refused. */
  catchUp(): Promise<void>;
}

/**
 * Checks access tokens against a list in memory of the sessions that ended
 * lately. While that list may be behind, it asks the database each time.
 */
export async function startGatekeeper(
  db: Queryable,
  keys: TokenKeys,
  listener: Listener,
  now: () => number,
): Promise<Gatekeeper> {
  // It has no size limit, since an entry pushed out would be a token let back in.
  const revoked = new LRUCache<string, true>({
    ttl: REVOCATION_LIFETIME_MS,
    ttlAutopurge: true,
  });
  /** One unbroken spell of listening. */
  let spell: { caughtUp: boolean } | null = { caughtUp: false };
  let catchingUp: Promise<void> | null = null;
  // `keys` caches one `Identity` per token, so each token costs one write.
  const usedTokens = new WeakSet<Identity>();

  async function catchUp(): Promise<void> {
    const spellAtStart = spell;
    for (const sessionId of await listRevokedSessionIds(db)) {
      revoked.set(sessionId, true);
    }
    if (spellAtStart) {
      spellAtStart.caughtUp = true;
    }
  }

  async function isRevoked(sessionId: string): Promise<boolean> {
    if (spell && !spell.caughtUp) {
      await (catchingUp ??= catchUp().finally(() => (catchingUp = null)));
    }
    return spell?.caughtUp
      ? revoked.has(sessionId)
      : !(await sessionExists(db, sessionId));
  }

  listener.on('lost', () => (spell = null));
  listener.on('restored', () => (spell = { caughtUp: false }));
  listener.on('event', event => {
    if (event.type === 'signedOut') {
      revoked.set(event.sessionId, true);
    }
  });
  await catchUp();

  return {
    catchUp,
    async identify(accessToken) {
      const identity = keys.readAccessToken(accessToken);
      if (!identity || (await isRevoked(identity.sessionId))) {
        throw new Refusal('signedOut');
      }
      if (identity.generation > 0 && !usedTokens.has(identity)) {
        // Invalidates the previous refresh token.
        await recordFirstTokenUse(db, identity, new Date(now()));
        usedTokens.add(identity);
      }
      return identity;
    },
  };
}
