import { z } from 'zod';
import { bboxField, idField } from './fields.ts';
import { pinCommentSchema, pinSchema } from './pins.ts';

export const LIVE_PATH = '/live';

/** The close code for a missing, lapsed or revoked token. */
export const LIVE_SIGNED_OUT = 4401;

const noticeSchema = z.object({
  kind: z.enum(['friendRequest', 'friendAccepted', 'pinComment']),
  nickname: z.string(),
  pinId: idField.optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z
    .object({ type: z.literal('auth'), token: z.string() })
    .describe('First, and again with each new access token'),
  z
    .object({ type: z.literal('watch'), bbox: bboxField })
    .describe('Replaces the area being watched'),
]);
export type ClientMessage = z.input<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }).describe('The token was accepted'),
  z
    .object({ type: z.literal('pin'), pin: pinSchema })
    .describe('A pin was dropped or changed'),
  z
    .object({ type: z.literal('pinRemoved'), pinId: idField })
    .describe('A pin was deleted or hidden'),
  z
    .object({ type: z.literal('comment'), comment: pinCommentSchema })
    .describe('A comment was added or changed; a deleted one has no body'),
  z
    .object({ type: z.literal('notice'), notice: noticeSchema })
    .describe('For this user, wherever they watch'),
  z
    .object({ type: z.literal('resync') })
    .describe('Messages may have been missed: fetch again'),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
