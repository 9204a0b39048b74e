import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { after, test } from 'node:test';
import { MAX_BODY_BYTES } from '@evenway/core';
import { buildPinInput, formatRefusal } from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const user = await server.signUp();

const JSON_HEADERS = {
  Authorization: `Bearer ${user.accessToken}`,
  'Content-Type': 'application/json',
};

async function postBody(path: string, body: string, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { ...JSON_HEADERS, ...headers },
    body,
  });
  const { error } = await response.json();
  return formatRefusal({ status: response.status, code: error.code });
}

for (const [description, path, body, expected] of [
  ['truncated JSON', '/pins', '{"id":', '400 badJson'],
  ['a JSON array', '/pins', '[]', '400 badJson'],
  ['JSON null', '/pins', 'null', '400 badJson'],
  ['an empty body', '/pins', '', '400 invalid'],
  [
    'a body over 32 kB',
    '/pins',
    ' '.repeat(MAX_BODY_BYTES + 1),
    '413 tooLarge',
  ],
  ['deeply nested JSON', '/walks', '['.repeat(1e6), '400 tooDeep'],
  [
    'JSON with too many values',
    '/walks',
    `[${'1,'.repeat(1e6)}1]`,
    '413 tooManyValues',
  ],
  [
    'a malformed escape in the path',
    '/pins/%E0%A4/comments',
    '{}',
    '400 badRequest',
  ],
  ['an unknown path', '/routes', '{}', '404 noSuchCall'],
]) {
  test(`${description} gets ${expected}`, async () => {
    assert.equal(await postBody(path, body), expected);
  });
}

test('a body of another content type gets 400 badJson', async () => {
  const headers = { 'Content-Type': 'text/plain' };
  assert.equal(
    await postBody('/pins', JSON.stringify(buildPinInput(CITY_HALL)), headers),
    '400 badJson',
  );
});

for (const path of ['/pins', '/walks', '/media', '/gpx']) {
  test(`${path} rejects an excessive Content-Length without waiting for the body`, async t => {
    const upload = request(server.url + path, {
      method: 'POST',
      headers: { ...JSON_HEADERS, 'Content-Length': 1e9 },
    });
    t.after(() => upload.on('error', () => {}).destroy());
    upload.write('{');
    const [response] = await once(upload, 'response', {
      signal: AbortSignal.timeout(30_000),
    });
    assert.equal((response as IncomingMessage).statusCode, 413);
  });
}
