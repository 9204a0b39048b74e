import { fieldProblemsEn, type FieldProblem } from '@evenway/core';
import type { z } from 'zod';
import { FieldRefusal } from '../lib/refusal.ts';

function toRefusal(issue: z.core.$ZodIssue): FieldRefusal {
  const field = issue.path.join('.');
  if (Object.hasOwn(fieldProblemsEn, issue.message)) {
    return new FieldRefusal(field, issue.message as FieldProblem);
  }
  switch (issue.code) {
    case 'invalid_type':
      return new FieldRefusal(field, 'wrongType', { expected: issue.expected });
    case 'invalid_value':
      return new FieldRefusal(field, 'notAChoice', {
        choices: issue.values.join(', '),
      });
    case 'too_small':
      return new FieldRefusal(field, 'tooSmall', { limit: `${issue.minimum}` });
    case 'too_big':
      return new FieldRefusal(field, 'tooBig', { limit: `${issue.maximum}` });
    default:
      return new FieldRefusal(field, 'badValue');
  }
}

/** Refuses with the first field that is wrong. */
export function checkInput<Input>(
  schema: z.ZodType<Input>,
  fields: unknown,
): Input {
  const result = schema.safeParse(fields);
  if (!result.success) {
    throw toRefusal(result.error.issues[0]);
  }
  return result.data;
}
