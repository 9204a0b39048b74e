import type { Language } from '@evenway/core';
import type { FieldText } from './messages/fields.ts';
import {
  refusals,
  translate,
  type RefusalCode,
  type TextValues,
} from './messages/index.ts';

/** Throw one anywhere in a request. The caller gets it in their own language. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly values: TextValues = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.status = refusals[code].status;
  }

  textIn(language: Language): string {
    return translate(language, `refusal:${this.code}`, this.values);
  }
}

/** Names the field and says what it should hold. */
export class FieldRefusal extends Refusal {
  constructor(
    readonly field: string,
    readonly problem: FieldText,
    values?: TextValues,
  ) {
    super('invalid', values);
  }

  override textIn(language: Language): string {
    const { field } = this;
    const problem = translate(language, `field:${this.problem}`, this.values);
    return field
      ? translate(language, 'refusal:invalid', { field, problem })
      : problem;
  }
}

export class RateRefusal extends Refusal {
  readonly retryAfterS: number;

  constructor(waitMs: number) {
    const retryAfterS = Math.max(1, Math.ceil(waitMs / 1000));
    super('tooManyRequests', { minutes: Math.ceil(retryAfterS / 60) });
    this.retryAfterS = retryAfterS;
  }
}

/** What is missing and what the caller may not see get the same answer. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) {
    throw new Refusal('notFound');
  }
  return value;
}
