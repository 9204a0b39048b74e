import { z } from 'zod';
import type { CallTable } from './call.ts';
import {
  idField,
  mediaUrlField,
  noFields,
  problem,
  textField,
  timeField,
} from './fields.ts';
import { BADGE_CODES, BADGE_METRICS, MOBILITY_PROFILES } from './vocabulary.ts';

// Characters that draw nothing would let one nickname pass for another.
const INVISIBLE =
  /[\p{Cc}\xAD\u115F\u1160\u200B\u200C\u200E\u200F\u2028-\u202E\u2060-\u2069\u3164\uFEFF\uFFA0]/u;

export const profileFormSchema = z.object({
  nickname: textField('nickname').refine(
    nickname => !INVISIBLE.test(nickname),
    problem('characters'),
  ),
  mobilityProfile: z.enum(MOBILITY_PROFILES, problem('mobilityProfile')),
});

/** Only ever sent to its owner. The nickname is null until first chosen. */
export const userSchema = z.object({
  id: idField,
  email: z.string(),
  nickname: z.string().nullable(),
  mobilityProfile: z.enum(MOBILITY_PROFILES),
  avatarUrl: z.string().nullable(),
  notifications: z.boolean(),
  createdAt: timeField,
});
export type User = z.infer<typeof userSchema>;

const totalsSchema = z.object({
  distanceM: z.int(),
  walks: z.int(),
  minutes: z.int(),
});
export type WalkTotals = z.infer<typeof totalsSchema>;

const daySchema = z.object({ date: z.iso.date(), distanceM: z.int() });
export type WalkDay = z.infer<typeof daySchema>;

const badgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  metric: z.enum(BADGE_METRICS),
  threshold: z.int(),
  progress: z.int(),
  earnedAt: timeField.nullable(),
});
export type Badge = z.infer<typeof badgeSchema>;

export const meCalls = {
  me: {
    method: 'GET',
    path: '/me',
    summary:
      "The account, its totals, its last seven days (oldest first, in the city's zone) and every badge.",
    input: noFields,
    reply: z.object({
      user: userSchema,
      lifetime: totalsSchema,
      week: totalsSchema,
      days: z.array(daySchema),
      streakDays: z
        .int()
        .describe('Consecutive days with a walk, ending today or yesterday'),
      badges: z.array(badgeSchema),
    }),
  },
  updateMe: {
    method: 'PUT',
    path: '/me',
    summary: 'Changes the fields given and leaves the rest.',
    input: profileFormSchema
      .extend({
        notifications: z.boolean(),
        avatarUrl: mediaUrlField.nullable(),
      })
      .partial(),
    reply: z.object({ user: userSchema }),
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary:
      'Erases the account. Its pins stay, without author, note or photos.',
    input: noFields,
    reply: noFields,
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'Everything stored about the account, as a JSON file.',
    input: noFields,
    reply: z.string(),
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Stores this device's push token.",
    input: z.object({
      token: z.string().regex(/^[!-~]{1,1024}$/),
      platform: z.string().regex(/^[a-z]{1,20}$/),
    }),
    reply: noFields,
  },
} as const satisfies CallTable;
