import { z } from 'zod';
import {
  MAX_PHOTO_BYTES,
  MAX_PIN_ACCURACY_M,
  MAX_PIN_PHOTOS,
} from '../rules/limits.ts';
import type { CallTable } from './call.ts';
import {
  idField,
  latField,
  lngField,
  mediaUrlField,
  newBadges,
  nextCursor,
  noFields,
  pageInput,
  problem,
  queryBbox,
  textField,
  timeField,
} from './fields.ts';
import { PIN_ACTIONS, PIN_CATEGORIES } from './vocabulary.ts';

/** Names no author or voter, as that would trace a person's movements. */
export const pinSchema = z.object({
  id: idField,
  trailId: idField.nullable(),
  lat: latField,
  lng: lngField,
  accuracyM: z.number().nullable(),
  category: z.enum(PIN_CATEGORIES),
  note: z.string(),
  photoUrls: z.array(z.string()),
  status: z.enum(['open', 'resolved']),
  resolveCount: z
    .int()
    .describe('People who said resolved since the last confirm'),
  lastConfirmedAt: timeField,
  createdAt: timeField,
});
export type Pin = z.infer<typeof pinSchema>;

export const pinCommentSchema = z.object({
  id: idField,
  pinId: idField,
  nickname: z.string().nullable().describe('Null unless the comment has text'),
  body: z.string(),
  action: z.enum(PIN_ACTIONS),
  mine: z.boolean().describe('Always false on the socket'),
  createdAt: timeField,
});
export type PinComment = z.infer<typeof pinCommentSchema>;

export const pinFormSchema = z.object({
  category: z.enum(PIN_CATEGORIES, problem('category')),
  note: textField('pinNote'),
});

export const commentFormSchema = z.object({
  body: textField('comment').min(1, problem('emptyComment')),
});

const photoUrls = z
  .array(mediaUrlField)
  .max(MAX_PIN_PHOTOS, problem('photoCount'));
const onePin = z.object({ pinId: idField });
const oneComment = onePin.extend({ commentId: idField });
const pinReply = z.object({ pin: pinSchema });

export const pinCalls = {
  pinsInView: {
    method: 'GET',
    path: '/pins',
    summary: 'Open pins in a view, from its centre outwards.',
    input: z.object({ bbox: queryBbox }),
    reply: z.object({ pins: z.array(pinSchema), truncated: z.boolean() }),
  },
  myPins: {
    method: 'GET',
    path: '/me/pins',
    summary: "The caller's pins, newest first.",
    input: pageInput,
    reply: z.object({ pins: z.array(pinSchema), nextCursor }),
  },
  pin: {
    method: 'GET',
    path: '/pins/:pinId',
    summary: 'A pin and its thread, newest first.',
    input: onePin,
    reply: pinReply.extend({
      comments: z.array(pinCommentSchema),
      mine: z.boolean(),
      resolvedByMe: z.boolean().describe('The caller is among `resolveCount`'),
    }),
  },
  createPin: {
    method: 'POST',
    path: '/pins',
    summary: 'Drops a pin.',
    input: pinFormSchema.extend({
      id: idField,
      lat: latField,
      lng: lngField,
      accuracyM: z
        .number(problem('accuracy'))
        .min(0)
        .max(MAX_PIN_ACCURACY_M)
        .nullish(),
      note: pinFormSchema.shape.note.default(''),
      trailId: idField.nullish().describe('The trail being followed'),
      photoUrls: photoUrls.default([]),
      createdAt: timeField
        .optional()
        .describe('When it was dropped, if it waited offline'),
    }),
    reply: pinReply.extend({ newBadges }),
  },
  updatePin: {
    method: 'PATCH',
    path: '/pins/:pinId',
    summary: 'Lets the author change category, note or photos.',
    input: pinFormSchema.extend({ photoUrls }).partial().extend(onePin.shape),
    reply: pinReply,
  },
  deletePin: {
    method: 'DELETE',
    path: '/pins/:pinId',
    summary: 'Lets the author delete a pin, with its thread and photos.',
    input: onePin,
    reply: noFields,
  },
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: 'Stores a photo upright, scaled down and without metadata.',
    fileField: 'photo',
    maxBytes: MAX_PHOTO_BYTES,
    input: z.object({ id: idField.optional() }),
    reply: z.object({ url: z.string() }),
  },
  attachPinPhoto: {
    method: 'POST',
    path: '/pins/:pinId/photos',
    summary:
      "Adds an uploaded photo to the author's pin. A repeat changes nothing.",
    input: onePin.extend({ url: mediaUrlField }),
    reply: pinReply,
  },
  commentOnPin: {
    method: 'POST',
    path: '/pins/:pinId/comments',
    summary:
      'Comments, confirms or resolves. Resolves by two people since the last confirm close the pin.',
    input: onePin
      .extend({
        id: idField,
        body: textField('comment').default(''),
        action: z.enum(PIN_ACTIONS).default('none'),
      })
      .refine(({ body, action }) => body !== '' || action !== 'none', {
        ...problem('emptyComment'),
        path: ['body'],
      }),
    reply: pinReply.extend({ comment: pinCommentSchema, newBadges }),
  },
  updateComment: {
    method: 'PATCH',
    path: '/pins/:pinId/comments/:commentId',
    summary: "Changes the text of the caller's comment.",
    input: oneComment.extend(commentFormSchema.shape),
    reply: z.object({ comment: pinCommentSchema }),
  },
  deleteComment: {
    method: 'DELETE',
    path: '/pins/:pinId/comments/:commentId',
    summary: "Removes the text of the caller's comment. Its vote stays.",
    input: oneComment,
    reply: noFields,
  },
} as const satisfies CallTable;
