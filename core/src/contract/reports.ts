import { z } from 'zod';
import type { CallTable } from './call.ts';
import { idField, noFields, problem, textField } from './fields.ts';
import { REPORT_REASONS, REPORT_TARGETS } from './vocabulary.ts';

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, problem('reportReason')),
  note: textField('reportNote').default(''),
});

export const reportCalls = {
  report: {
    method: 'POST',
    path: '/reports',
    summary:
      'Reports something that a user wrote, for review in the database console.',
    input: reportFormSchema.extend({
      id: idField,
      target: z.enum(REPORT_TARGETS),
      targetId: idField,
    }),
    reply: noFields,
  },
} as const satisfies CallTable;
