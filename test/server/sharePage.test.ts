import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  allocatePosition,
  buildEastwardLine,
  insertCityTrail,
} from '../support/builders.ts';
import {
  createAuthorWithContent,
  createTrail,
} from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const owner = await server.signUp();

const fetchPage = (trailId: string, language = 'en') =>
  fetch(`${server.url}/share/${trailId}`, {
    headers: { 'Accept-Language': language },
  });

const getHtml = async (trailId: string, language?: string) =>
  (await fetchPage(trailId, language)).text();

test('the page describes the trail and links to it in the app', async () => {
  const trail = await createTrail(owner, {
    name: 'Stream path',
    tags: ['paved'],
  });
  const html = await getHtml(trail.id);
  for (const expected of [
    '>Stream path</h1>',
    '300 m',
    '5 to 8 min',
    'Paved',
    `href="evenway://trails/${trail.id}"`,
  ]) {
    assert.ok(html.includes(expected), expected);
  }
});

test("only a city trail's page credits the city's data", async () => {
  const cityTrailId = await insertCityTrail(
    server,
    buildEastwardLine(allocatePosition()),
  );
  const userTrail = await createTrail(owner);
  assert.match(await getHtml(cityTrailId), /Smart Seoul Map/);
  assert.doesNotMatch(await getHtml(userTrail.id), /Smart Seoul Map/);
});

test('HTML in the name and description is escaped everywhere', async () => {
  const trail = await createTrail(owner, {
    name: '"></title><script>alert(1)</script>',
    description: '<img src=x onerror=alert(1)> & {{value}}',
  });
  const html = await getHtml(trail.id);
  assert.doesNotMatch(html, /<script|<img/);
  assert.ok(
    html.includes(
      'content="&quot;&gt;&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt;"',
    ),
  );
  assert.ok(
    html.includes('&lt;img src=x onerror=alert(1)&gt; &amp; {{value}}'),
  );
});

test('the page shows no nickname, pin note, comment, caption or review text', async () => {
  const { ids, texts } = await createAuthorWithContent(server);
  const html = await getHtml(ids.trail);
  assert.deepEqual(
    Object.values(texts).filter(text => html.includes(text)),
    [texts.trail],
  );
});

test('an open step pin outweighs the step-free tag', async () => {
  const { author, ids } = await createAuthorWithContent(server);
  await author.call('updateTrail', { trailId: ids.trail, tags: ['stepFree'] });
  assert.match(
    await getHtml(ids.trail),
    /Wheelchair<\/dt>\s*<dd class="chip blocked">/,
  );
});

test('the page follows Accept-Language and defaults to English', async () => {
  const { id } = await createTrail(owner);
  assert.match(
    await getHtml(id, 'ko-KR,ko;q=0.9,en;q=0.8'),
    /<html lang="ko">.*Evenway에서 열기/s,
  );
  assert.match(await getHtml(id, 'fr'), /<html lang="en">.*Open in Evenway/s);
});

test('a private trail gets the same page as an unknown id', async () => {
  const { id } = await createTrail(owner, { visibility: 'private' });
  const unknownId = randomUUID();
  assert.equal(
    (await getHtml(id)).replaceAll(id, unknownId),
    await getHtml(unknownId),
  );
});

test('a malformed id gets 404 and is not echoed', async () => {
  const response = await fetchPage(encodeURIComponent('"><b>bold'));
  assert.equal(response.status, 404);
  assert.doesNotMatch(await response.text(), /b(>|&gt;)bold/);
});

test('the page is not cacheable and may load no scripts', async () => {
  const { headers } = await fetchPage((await createTrail(owner)).id);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(headers.get('content-security-policy')!, /default-src 'none'/);
});
