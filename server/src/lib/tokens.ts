import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Tokens } from '@evenway/core';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const REMEMBERED_TOKENS = 20_000;

interface RefreshClaim {
  sessionId: string;
  generation: number;
}

export interface TokenClaims extends RefreshClaim {
  userId: string;
}

export interface Identity extends TokenClaims {
  expiresAtMs: number;
}

export interface TokenKeys {
  /** A keyed hash. Without the secret, nobody can test guesses against it. */
  hash(purpose: string, text: string): string;
  issue(session: TokenClaims): Tokens;
  /** Undefined for a forged or lapsed token. It may still have been revoked. */
  readAccessToken(token: string): Identity | undefined;
  readRefreshToken(token: string): RefreshClaim | undefined;
}

export function createTokenKeys(key: string, now: () => number): TokenKeys {
  const sign = createSigner({
    key,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  // Expiry is checked on every use, by the server's own clock.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    requiredClaims: ['sub', 'sid', 'exp'],
  });
  const verified = new LRUCache<string, Identity>({
    max: REMEMBERED_TOKENS,
    memoMethod: token => {
      const { sub, sid, gen, exp } = verify(token);
      return {
        userId: sub,
        sessionId: sid,
        generation: gen,
        expiresAtMs: exp * 1000,
      };
    },
  });

  const hash = (purpose: string, text: string): string =>
    createHmac('sha256', key).update(`${purpose}\n${text}`).digest('base64url');

  // Derived and not stored, so a repeat after a lost reply gets the same token.
  const refreshTokenOf = ({ sessionId, generation }: RefreshClaim): string => {
    const claim = `${sessionId}.${generation}`;
    return `${claim}.${hash('refresh', claim)}`;
  };

  return {
    hash,

    issue: session => ({
      accessToken: sign({
        sub: session.userId,
        sid: session.sessionId,
        gen: session.generation,
        iat: Math.floor(now() / 1000),
      }),
      refreshToken: refreshTokenOf(session),
    }),

    readAccessToken(token) {
      try {
        const identity = verified.memo(token);
        return identity.expiresAtMs > now() ? identity : undefined;
      } catch {
        return undefined;
      }
    },

    readRefreshToken(token) {
      const [sessionId, generation] = token.split('.');
      const claim = { sessionId, generation: Number(generation) };
      const given = Buffer.from(token);
      const genuine = Buffer.from(refreshTokenOf(claim));
      return given.length === genuine.length && timingSafeEqual(given, genuine)
        ? claim
        : undefined;
    },
  };
}
