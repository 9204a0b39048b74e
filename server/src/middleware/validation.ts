import { fieldProblemsEn, type FieldProblem } from '@evenway/core';
import type { z } from 'zod';
import { FieldRefusal } from '../lib/refusal.ts';

/** A schema's own message describes its range, which misleads when the value is of another JSON type or not a choice. */
function hasWrongTypeOrChoice(issue: z.core.$ZodIssue): boolean {
  if (issue.input === undefined) {
    return false;
  }
  return issue.code === 'invalid_type'
    ? ['string', 'number', 'int'].includes(issue.expected) &&
        typeof issue.input !== issue.expected
    : issue.code === 'invalid_value';
}

function toRefusal(issue: z.core.$ZodIssue): FieldRefusal {
  const field = issue.path.join('.');
  if (
    Object.hasOwn(fieldProblemsEn, issue.message) &&
    !hasWrongTypeOrChoice(issue)
  ) {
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

/**
 * Throws a `FieldRefusal` for the first invalid field. Many JSON serializers write
 * null for an unset field, so a null that `schema` rejects counts as omitted.
 */
export function checkInput<Input>(
  schema: z.ZodType<Input>,
  fields: Record<string, unknown>,
): Input {
  const result = schema.safeParse(fields, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const { issues } = result.error;
  const invalidNames = new Set(issues.map(({ path }) => path[0]));
  const remainingEntries = Object.entries(fields).filter(
    ([name, value]) => value !== null || !invalidNames.has(name),
  );
  if (remainingEntries.length < Object.keys(fields).length) {
    return checkInput(schema, Object.fromEntries(remainingEntries));
  }
  throw toRefusal(issues[0]);
}
