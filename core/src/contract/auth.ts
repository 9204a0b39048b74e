import { z } from 'zod';
import type { CallTable } from './call.ts';
import { noFields, problem } from './fields.ts';
import { userSchema } from './me.ts';

const emailField = z
  .string(problem('email'))
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.email);

const codeField = z
  .string(problem('code'))
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const refreshInput = z.object({
  refreshToken: z.string().trim().min(1).max(500),
});

export const authCalls = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary:
      'Mails a six-digit sign-in code. The reply is the same for known and unknown addresses.',
    anonymous: true,
    input: z.object({ email: emailField }),
    reply: noFields,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Trades a code for tokens, and makes the account on first use.',
    anonymous: true,
    input: z.object({ email: emailField, code: codeField }),
    reply: tokensSchema.extend({ user: userSchema }),
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trades a refresh token for a new pair.',
    anonymous: true,
    input: refreshInput,
    reply: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revokes both tokens of this sign-in, and its push token.',
    anonymous: true,
    input: refreshInput,
    reply: noFields,
  },
} as const satisfies CallTable;
