import { z } from 'zod';
import { MAX_GPX_BYTES } from '../rules/limits.ts';
import type { CallTable } from './call.ts';
import { idField, lineStringField, noFields } from './fields.ts';

const gpxLineSchema = z.object({
  name: z.string().describe('Empty where the file gives none'),
  lengthM: z.number(),
  path: lineStringField,
});
export type GpxLine = z.infer<typeof gpxLineSchema>;

export const gpxCalls = {
  readGpx: {
    method: 'POST',
    path: '/gpx',
    summary:
      'Returns every line of two points or more in a GPX file. Stores nothing.',
    fileField: 'file',
    maxBytes: MAX_GPX_BYTES,
    input: noFields,
    reply: z.object({ lines: z.array(gpxLineSchema) }),
  },
  trailGpx: {
    method: 'GET',
    path: '/trails/:trailId/gpx',
    summary: 'A trail as a GPX file.',
    input: z.object({ trailId: idField }),
    reply: z.string(),
  },
  walkGpx: {
    method: 'GET',
    path: '/walks/:walkId/gpx',
    summary: "One of the caller's walks as a GPX file.",
    input: z.object({ walkId: idField }),
    reply: z.string(),
  },
} as const satisfies CallTable;
