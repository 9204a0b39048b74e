import { z } from 'zod';
import { idField, timeField } from './fields.ts';
import { PIN_CATEGORIES, VERDICTS } from './vocabulary.ts';

export const fitReasonSchema = z.object({
  kind: z.enum([
    'pin',
    'mappedSteps',
    'cityWarning',
    'cityGood',
    'cityFair',
    'steepSlope',
    'uncheckedGap',
    'makerStepFree',
    'importedStepFree',
    'completed',
    'noEvidence',
  ]),
  effect: z.enum(VERDICTS).describe('The verdict that this reason speaks for'),
  source: z.enum(['city', 'maker', 'pin', 'map', 'walkers']).nullable(),
  at: timeField
    .nullable()
    .describe('For `completed`, the middle of the month, to hide the day'),
  count: z.int().optional(),
  pinId: idField.optional(),
  category: z.enum(PIN_CATEGORIES).optional(),
});
export type FitReason = z.infer<typeof fitReasonSchema>;

export const fitSchema = z.object({
  verdict: z.enum(VERDICTS),
  reasons: z.array(fitReasonSchema),
});
export type Fit = z.infer<typeof fitSchema>;
