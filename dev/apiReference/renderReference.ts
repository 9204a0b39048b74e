import { join } from 'node:path';
import {
  callsByTopic,
  clientMessageSchema,
  LIVE_PATH,
  LIVE_SIGNED_OUT,
  serverMessageSchema,
  type CallSpec,
} from '@evenway/core';
import { format, resolveConfig } from 'prettier';
import type { z } from 'zod';
import { refusals } from '../../server/src/lib/messages/index.ts';
import { PROJECT_DIR } from '../environment.ts';
import { renderNamedTypes, renderType, toJsonSchema } from './renderType.ts';

export const API_REFERENCE_PATH = join(PROJECT_DIR, 'docs/api.md');

const INTRODUCTION = `# API reference

\`npm run docs:api\` generates this page from \`core/src/contract\`. Change the contract, not the page.

## Conventions

- Bodies are JSON in UTF-8. Unknown fields are ignored, and null counts as omitted unless the field's type includes it. [Limits](limits.md) gives sizes, text lengths and rates.
- A call needs \`Authorization: Bearer <accessToken>\` unless it says otherwise.
- A \`:name\` in a path is the input field of that name. The other fields go in the query string for GET and DELETE, with commas between list items, and otherwise in the body.
- The client chooses the \`id\` of what it creates. A retry returns the stored result; another user's \`id\` gets 409, and a deleted one 410.
- What the caller may not see gets 404, like what does not exist.
- For the next page of a list, send its \`nextCursor\` as \`cursor\`. It is null on the last page.
- \`IsoTime\` is ISO 8601 with an offset, and \`IsoDate\` is \`YYYY-MM-DD\`. A \`bbox\` is west, south, east, north in degrees. The suffixes \`M\`, \`S\` and \`Ms\` mean metres, seconds and milliseconds.`;

const OTHER_PATHS = `## Other paths

These need no sign-in.

| Path | Returns |
| --- | --- |
| \`GET /health\` | 204 once the server can serve. It does not query the database. |
| \`GET /media/:name\` | A photo, at the unguessable address that its upload returned. |
| \`GET /map/styles/:theme/:language.json\` | A MapLibre style, \`light\` or \`dark\`, in \`en\` or \`ko\`. It links to the tiles, glyphs and sprites. |
| \`GET /share/:trailId\` | The web page for a shared link. |`;

function renderCodeBlock(declarations: string[]): string {
  return declarations.length > 0
    ? `\`\`\`ts\n${declarations.join('\n\n')}\n\`\`\``
    : '';
}

function renderCall(spec: CallSpec): string {
  const sentences = [
    spec.summary,
    spec.anonymous && 'Needs no sign-in.',
    spec.fileField &&
      `Send \`multipart/form-data\` with the file in \`${spec.fileField}\`.`,
  ].filter(Boolean);
  const declarations = Object.entries({
    Input: toJsonSchema(spec.input),
    Reply: toJsonSchema(spec.reply),
  })
    .filter(([, { properties = {} }]) => Object.keys(properties).length > 0)
    .map(([name, schema]) => `type ${name} = ${renderType(schema)};`);
  return [
    `### \`${spec.method} ${spec.path}\``,
    sentences.join(' '),
    renderCodeBlock(declarations),
  ].join('\n\n');
}

function renderMessages(typeName: string, schema: z.ZodType): string {
  const { oneOf: messages = [] } = toJsonSchema(schema);
  const alternatives = messages.map(
    message => `// ${message.description}\n| ${renderType(message)}`,
  );
  return `type ${typeName} =\n${alternatives.join('\n')};`;
}

function renderLiveUpdates(): string {
  return [
    '## Live updates',
    `The WebSocket at \`${LIVE_PATH}\` carries JSON text messages. Send \`auth\` and then \`watch\`, without waiting between them. The server closes with ${LIVE_SIGNED_OUT} for a missing, expired or revoked token, 1008 for an invalid message or too many, 1009 for an oversized one, and 1001 or 1013 when the client should reconnect.`,
    renderCodeBlock([
      renderMessages('ClientMessage', clientMessageSchema),
      renderMessages('ServerMessage', serverMessageSchema),
    ]),
  ].join('\n\n');
}

function renderErrors(): string {
  const rows = Object.entries(refusals)
    .sort(([, first], [, second]) => first.status - second.status)
    .map(([code, { status, en }]) => `| ${status} | \`${code}\` | ${en} |`);
  return `## Errors

An error's body is \`{error: {code, message, field?}}\`. The message is written for the user, in English or Korean according to \`Accept-Language\`. Retry a 429 after its \`Retry-After\` seconds, and a 5xx with backoff.

| Status | Code | Message |
| --- | --- | --- |
${rows.join('\n')}`;
}

export async function renderApiReference(): Promise<string> {
  const sections = [
    INTRODUCTION,
    ...Object.entries(callsByTopic).flatMap(([topic, topicCalls]) => [
      `## Calls: ${topic}`,
      ...Object.values<CallSpec>(topicCalls).map(renderCall),
    ]),
    OTHER_PATHS,
    renderLiveUpdates(),
    '## Types',
    renderCodeBlock(renderNamedTypes()),
    renderErrors(),
  ];
  const options = await resolveConfig(API_REFERENCE_PATH);
  return format(sections.join('\n\n'), {
    ...options,
    filepath: API_REFERENCE_PATH,
  });
}
