import { fixSchema, pinSchema } from '@evenway/core';
import { z } from 'zod';

const direction = z.literal([1, -1]);

/** The part of the guidance state that still holds after a pause or a relaunch. */
export const guidanceProgressSchema = z.object({
  guesses: z.array(
    z.object({
      station: z.int(),
      direction,
      cost: z.number(),
      since: z.number(),
      walked: z.number(),
    }),
  ),
  matchedFix: fixSchema.nullable(),
  arrived: z.boolean(),
  turnedBack: z.boolean(),
  announced: z.array(
    z.object({
      key: z.string(),
      fromM: z.number(),
      toM: z.number(),
      direction,
    }),
  ),
  passedPinIds: z.array(z.string()),
  ownPins: z.array(pinSchema.pick({ id: true, lat: true, lng: true })),
});
export type GuidanceProgress = z.infer<typeof guidanceProgressSchema>;
