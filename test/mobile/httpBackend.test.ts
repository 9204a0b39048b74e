import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';
import { createHttpBackend } from '../../mobile/src/lib/httpBackend.ts';
import { UNREACHABLE } from '../../mobile/src/offline/failures.ts';

async function searchPlaces(t: TestContext, handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const backend = createHttpBackend(`http://127.0.0.1:${port}/api/`);
  return backend.call('places', { q: '광화문 & 1+1' }, { language: 'ko' });
}

test('an anonymous request encodes its query and language, and has no Authorization header', async t => {
  const result = await searchPlaces(t, ({ url, headers }, response) => {
    const { pathname, searchParams } = new URL(url!, 'http://localhost');
    response.end(
      JSON.stringify({
        pathname,
        query: searchParams.get('q'),
        language: headers['accept-language'],
        authorization: headers.authorization,
      }),
    );
  });
  assert.deepEqual(result, {
    ok: true,
    reply: { pathname: '/api/places', query: '광화문 & 1+1', language: 'ko' },
  });
});

test("a captive portal's 200 counts as unreachable", async t => {
  const result = await searchPlaces(t, (_, response) => response.end('<html>'));
  assert.deepEqual(result, UNREACHABLE);
});

test('a connection reset counts as unreachable', async t => {
  const result = await searchPlaces(t, request => request.destroy());
  assert.deepEqual(result, UNREACHABLE);
});

for (const [elapsedMs, expected] of [
  [14_999, { ok: true, reply: {} }],
  [15_000, UNREACHABLE],
] as const) {
  test(`a response after ${elapsedMs} ms gives ok=${expected.ok}`, async t => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const result = await searchPlaces(t, (_, response) => {
      t.mock.timers.tick(elapsedMs);
      response.end('{}');
    });
    assert.deepEqual(result, expected);
  });
}

test("a proxy's error page gives its status and an empty message", async t => {
  const result = await searchPlaces(t, (_, response) =>
    response.writeHead(502).end('<html>'),
  );
  assert.deepEqual(result, {
    ok: false,
    failure: { kind: 'refused', status: 502, code: '', message: '' },
  });
});
