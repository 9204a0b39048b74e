import type { AppContext } from '../context.ts';
import { endSession, renewTokens } from '../services/sessions.ts';
import { mailCode, signInWithCode } from '../services/signIn.ts';
import type { TopicHandlers } from './handlers.ts';

export function authHandlers(context: AppContext): TopicHandlers<'auth'> {
  const { keys, limits } = context;
  return {
    async requestCode({ email }, { ip, language }) {
      await limits.spend('codesPerIp', keys.hash('ip', ip));
      await mailCode(context, email, language);
      return {};
    },

    async signIn({ email, code }, { ip }) {
      await limits.spend('signInsPerIp', keys.hash('ip', ip));
      return signInWithCode(context, email, code);
    },

    refreshTokens: ({ refreshToken }) => renewTokens(context, refreshToken),

    async signOut({ refreshToken }) {
      await endSession(context, refreshToken);
      return {};
    },
  };
}
