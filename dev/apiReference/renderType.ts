import {
  fitSchema,
  fixSchema,
  landmarkSchema,
  lineStringField,
  personSchema,
  pinCommentSchema,
  pinSchema,
  reviewSchema,
  trailSchema,
  trailSummarySchema,
  userSchema,
  calls,
} from '@evenway/core';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const NAMED_SCHEMAS: Record<string, z.ZodType> = {
  Fit: fitSchema,
  Fix: fixSchema,
  Landmark: landmarkSchema,
  LineString: lineStringField,
  Person: personSchema,
  Pin: pinSchema,
  PinComment: pinCommentSchema,
  Post: calls.createPost.reply.shape.post,
  Review: reviewSchema,
  Trail: trailSchema,
  TrailSummary: trailSummarySchema,
  User: userSchema,
  Walk: calls.walk.reply.shape.walk,
};

const TYPES_BY_FORMAT: Record<string, string> = {
  uuid: 'Uuid',
  date: 'IsoDate',
  'date-time': 'IsoTime',
};

export function toJsonSchema(schema: z.ZodType): JsonSchema {
  return z.toJSONSchema(schema, { io: 'input' });
}

const namesByProperties = new Map(
  Object.entries(NAMED_SCHEMAS).map(([name, schema]) => [
    JSON.stringify(toJsonSchema(schema).properties),
    name,
  ]),
);

function renderComment(field: JsonSchema): string {
  const { description, minimum, maximum = Infinity } = field;
  const notes = [
    description,
    maximum < Number.MAX_SAFE_INTEGER && `${minimum} to ${maximum}`,
    'default' in field && `Default: ${JSON.stringify(field.default)}`,
  ].filter(Boolean);
  return notes.length > 0 ? ` // ${notes.join('. ')}` : '';
}

function renderObject({ properties = {}, required = [] }: JsonSchema): string {
  const fields = Object.entries(properties as Record<string, JsonSchema>).map(
    ([name, field]) =>
      `${name}${required.includes(name) ? '' : '?'}: ${renderType(field)};${renderComment(field)}\n`,
  );
  return `{\n${fields.join('')}}`;
}

/** Renders `schema` as an unformatted TypeScript type. */
export function renderType(schema: JsonSchema): string {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return alternatives.map(renderType).join(' | ');
  }
  const literals = 'const' in schema ? [schema.const] : schema.enum;
  if (literals) {
    return literals.map(value => JSON.stringify(value)).join(' | ');
  }
  if (schema.prefixItems) {
    const { minItems = 0 } = schema;
    const items = (schema.prefixItems as JsonSchema[]).map(
      (item, index) => renderType(item) + (index < minItems ? '' : '?'),
    );
    return `[${items.join(', ')}]`;
  }
  if (schema.type === 'array') {
    return `(${renderType(schema.items as JsonSchema)})[]`;
  }
  if (schema.type === 'object') {
    return (
      namesByProperties.get(JSON.stringify(schema.properties)) ??
      renderObject(schema)
    );
  }
  return (
    TYPES_BY_FORMAT[schema.format ?? ''] ?? [schema.type].flat().join(' | ')
  );
}

export function renderNamedTypes(): string[] {
  return Object.entries(NAMED_SCHEMAS).map(
    ([name, schema]) => `type ${name} = ${renderObject(toJsonSchema(schema))};`,
  );
}
