import { fixSchema, pinSchema } from '@evenway/core';
import { z } from 'zod';

const directionSchema = z.literal([1, -1]);

/** Stored as a tuple, because up to 32 guesses are written with every chunk of fixes. */
const guessSchema = z
  .tuple([z.int(), directionSchema, z.number(), z.number(), z.number()])
  .transform(([station, direction, cost, since, walked]) => ({
    station,
    direction,
    cost,
    since,
    walked,
  }));

/** The part of the guidance state that still holds after a pause or a relaunch. */
export const guidanceProgressSchema = z.object({
  guesses: z.array(guessSchema),
  matchedFix: fixSchema.nullable(),
  joinedAtM: z.number().nullable(),
  arrived: z.boolean(),
  returned: z.boolean(),
  turnedBack: z.boolean(),
  announced: z.array(
    z.object({
      key: z.string(),
      fromM: z.number(),
      toM: z.number(),
      direction: directionSchema,
    }),
  ),
  passedPinIds: z.array(z.string()),
  ownPins: z.array(pinSchema.pick({ id: true, lat: true, lng: true })),
});
export type GuidanceProgress = z.output<typeof guidanceProgressSchema>;

/** Omits the fields of a full guidance state that the schema lacks. */
export function pickProgress(state: GuidanceProgress): GuidanceProgress {
  return Object.fromEntries(
    Object.entries(state).filter(
      ([key]) => key in guidanceProgressSchema.shape,
    ),
  ) as GuidanceProgress;
}

export function encodeProgress(
  state: GuidanceProgress,
): z.input<typeof guidanceProgressSchema> {
  return {
    ...pickProgress(state),
    guesses: state.guesses.map(
      ({ station, direction, cost, since, walked }) => [
        station,
        direction,
        Math.round(cost * 100) / 100,
        since,
        walked,
      ],
    ),
  };
}
