import { randomInt, randomUUID } from 'node:crypto';
import {
  addUpWalks,
  badgeWithProgress,
  recentWalking,
  type User,
} from '@evenway/core';
import { jwtDecode } from 'jwt-decode';
import {
  BADGE_RULES,
  CITY_HALL,
  getBadgeMeasures,
  filterByOwner,
  HttpError,
  TIME_ZONE,
  type Handlers,
  type Records,
} from './records.ts';

export const TOKEN_TTL_MS = 15 * 60_000;

function issueTokens(session: Records['sessions'][number]) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { jti: randomUUID(), iat, exp: iat + TOKEN_TTL_MS / 1000 };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  const accessToken = `unsigned.${payload}.`;
  const refreshToken = randomUUID();
  session.accessTokens.push(accessToken);
  session.refreshTokens.push(refreshToken);
  return { accessToken, refreshToken };
}

export function findUserByToken(db: Records, token = ''): User | undefined {
  const session = db.sessions.find(row => row.accessTokens.includes(token));
  return session && Date.now() < jwtDecode(token).exp! * 1000
    ? db.users.find(({ id }) => id === session.userId)
    : undefined;
}

export function listFinishedWalks(db: Records, user: User) {
  return filterByOwner(db.walks, user).map(walk => ({
    ...walk,
    endedAtMs: Date.parse(walk.endedAt ?? ''),
  }));
}

export const accountHandlers: Handlers = {
  city: () => ({
    cityHall: CITY_HALL,
    timeZone: TIME_ZONE,
    hasMap: false,
    mapCredit: '',
    trailCredit: '',
  }),

  requestCode({ email }, { db }) {
    db.codes.set(email, String(randomInt(1e6)).padStart(6, '0'));
    return {};
  },

  signIn({ email, code }, { db, now }) {
    if (db.codes.get(email) !== code) {
      throw new HttpError(400, 'wrongCode');
    }
    db.codes.delete(email);
    let user = db.users.find(row => row.email === email);
    if (!user) {
      user = {
        id: randomUUID(),
        email,
        nickname: null,
        mobilityProfile: 'general',
        avatarUrl: null,
        notifications: true,
        createdAt: now,
      };
      db.users.push(user);
    }
    const session = { userId: user.id, accessTokens: [], refreshTokens: [] };
    db.sessions.push(session);
    return { ...issueTokens(session), user };
  },

  refreshTokens({ refreshToken }, { db }) {
    const session = db.sessions.find(row =>
      row.refreshTokens.includes(refreshToken),
    );
    if (!session) {
      throw new HttpError(401, 'signedOut');
    }
    // refreshToken stays valid until its successor is used, because the response may be lost.
    session.refreshTokens = [refreshToken];
    return issueTokens(session);
  },

  signOut({ refreshToken }, { db }) {
    db.sessions = db.sessions.filter(
      row => !row.refreshTokens.includes(refreshToken),
    );
    return {};
  },

  me(_, context) {
    const { db, user } = context;
    const walks = listFinishedWalks(db, user);
    const earned = filterByOwner(db.badges, user);
    return {
      user,
      lifetime: addUpWalks(walks),
      ...recentWalking(walks, Date.now(), TIME_ZONE),
      badges: BADGE_RULES.map(rule =>
        badgeWithProgress(
          rule,
          getBadgeMeasures(context),
          earned.find(({ code }) => code === rule.code)?.earnedAt ?? null,
        ),
      ),
    };
  },

  updateMe(changes, { db, user }) {
    const lowercaseNickname = changes.nickname?.toLowerCase();
    const owner = db.users.find(
      row => row.nickname?.toLowerCase() === lowercaseNickname,
    );
    if (lowercaseNickname && owner && owner !== user) {
      throw new HttpError(409, 'nicknameTaken');
    }
    return { user: Object.assign(user, changes) };
  },

  deleteMe(_, { db, user }) {
    db.users = db.users.filter(row => row !== user);
    db.sessions = db.sessions.filter(row => row.userId !== user.id);
    return {};
  },

  exportMe: (_, { db, user }) =>
    JSON.stringify({ user, walks: filterByOwner(db.walks, user) }),

  registerPushToken({ token }, { db, user }) {
    db.pushTokens = db.pushTokens.filter(row => row.token !== token);
    db.pushTokens.push({ userId: user.id, token });
    return {};
  },
};
