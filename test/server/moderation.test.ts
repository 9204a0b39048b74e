import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import type { CallName } from '@evenway/core';
import { removeReleasedPhotos } from '../../server/src/services/photos.ts';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  formatRefusal,
  recordTrail,
  uploadPhoto,
} from '../support/builders.ts';
import {
  buildReportInput,
  createAuthorWithContent,
  type AuthorWithContent,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const reader = await server.signUp();

const manual = readFileSync(
  new URL('../../docs/moderation.md', import.meta.url),
  'utf8',
);
const executedHeadings = new Set<string>();

/** Runs the SQL block under `heading` in docs/moderation.md, substituting `id` as psql does. */
function runDocumentedSql(heading: string, id = '', hidden = true) {
  const [, sql] = manual.match(
    new RegExp(`# ${heading}\n.*?\`\`\`sql(.*?)\`\`\``, 's'),
  )!;
  executedHeadings.add(heading);
  return server.sql(
    sql
      .replaceAll(":'id'", `'${id}'`)
      .replaceAll('hidden = true', `hidden = ${hidden}`),
  );
}

/** Returns the names of the reads whose reply to `viewer` contains `text`. */
async function findReadsContaining(
  viewer: TestUser,
  { ids, texts, position }: AuthorWithContent,
  text: string,
) {
  const bbox = buildBbox(position);
  const inputs = {
    nearbyTrails: position,
    trailsInView: { bbox },
    places: { q: texts.trail },
    trail: { trailId: ids.trail },
    reviews: { trailId: ids.trail },
    pinsInView: { bbox },
    pin: { pinId: ids.pin },
    feed: {},
    myTrails: {},
    myPins: {},
    myWalks: {},
  };
  const names = [];
  for (const [name, input] of Object.entries(inputs)) {
    const response = await viewer.send(name as CallName, input);
    if ((await response.text()).includes(text)) {
      names.push(name);
    }
  }
  return names;
}

for (const target of ['trail', 'pin', 'comment', 'post', 'review'] as const) {
  test(`a hidden ${target} is absent from every read until it is unhidden`, async () => {
    const content = await createAuthorWithContent(server);
    const findReads = () =>
      Promise.all(
        [reader, content.author].map(viewer =>
          findReadsContaining(viewer, content, content.texts[target]),
        ),
      );
    const readsBefore = await findReads();
    assert.ok(readsBefore.every(names => names.length > 0));

    await runDocumentedSql(`Hide a ${target}`, content.ids[target]);
    assert.deepEqual(await findReads(), [[], []]);
    await runDocumentedSql(`Hide a ${target}`, content.ids[target], false);
    assert.deepEqual(await findReads(), readsBefore);
  });

  test(`a hidden ${target} cannot be reported`, async () => {
    const { ids } = await createAuthorWithContent(server);
    await runDocumentedSql(`Hide a ${target}`, ids[target]);
    assert.equal(
      (await reader.refusal('report', buildReportInput(target, ids[target])))
        .status,
      404,
    );
  });
}

test("hidden pins and reviews leave the trail's counts", async () => {
  const { ids } = await createAuthorWithContent(server);
  await runDocumentedSql('Hide a pin', ids.pin);
  await runDocumentedSql('Hide a review', ids.review);
  const { trail } = await reader.call('trail', { trailId: ids.trail });
  assert.deepEqual([trail.openPinCount, trail.ratingCount], [0, 0]);
});

test('hiding a comment and a pin reaches open sockets', async () => {
  const { ids, position } = await createAuthorWithContent(server);
  const socket = await reader.openSocket(buildBbox(position));
  await runDocumentedSql('Hide a comment', ids.comment);
  await runDocumentedSql('Hide a pin', ids.pin);
  const { comment } = await socket.next(
    'comment',
    message => message.comment.body === '',
  );
  assert.deepEqual([comment.id, comment.nickname], [ids.comment, null]);
  assert.equal((await socket.next('pinRemoved')).pinId, ids.pin);
  socket.close();
});

test('a hidden review cannot be edited', async () => {
  const { author, ids } = await createAuthorWithContent(server);
  await runDocumentedSql('Hide a review', ids.review);
  const refusal = await author.refusal('reviewTrail', {
    trailId: ids.trail,
    rating: 1,
  });
  assert.equal(formatRefusal(refusal), '403 reviewHidden');
});

test('reports are listed by target until they are closed', async () => {
  const { author, ids, texts } = await createAuthorWithContent(server);
  await reader.call('report', buildReportInput('post', ids.post));
  await reader.call('report', {
    ...buildReportInput('post', ids.post),
    reason: 'spam',
    note: 'An advert',
  });
  assert.deepEqual(await runDocumentedSql('List reports'), [
    {
      target: 'post',
      target_id: ids.post,
      author_id: author.id,
      reporter_count: 1,
      reasons: ['abusive', 'spam'],
      texts: [texts.post],
      notes: ['An advert'],
    },
  ]);
  await runDocumentedSql('Close reports', ids.post);
  assert.deepEqual(await runDocumentedSql('List reports'), []);
});

for (const target of ['pin', 'user'] as const) {
  test(`the photos of a restricted author's ${target} record can be listed and deleted`, async () => {
    const { ids } = await createAuthorWithContent(server);
    await runDocumentedSql('Restrict an account', ids.user);
    const [{ path }] = await runDocumentedSql('List photos', ids[target]);
    assert.equal((await fetch(server.url + path)).status, 200);
    await runDocumentedSql('Delete photos', ids[target]);
    await removeReleasedPhotos(server.context);
    assert.equal((await fetch(server.url + path)).status, 404);
  });
}

test('a replaced nickname is searchable by its new value only', async () => {
  const user = await server.signUp();
  await runDocumentedSql('Replace a nickname', user.id);
  const { nickname } = (await user.call('me')).user;
  assert.deepEqual(
    (await reader.call('people', { q: user.nickname })).people,
    [],
  );
  assert.equal(
    (await reader.call('people', { q: nickname! })).people[0].userId,
    user.id,
  );
});

test('a restricted account cannot publish anything', async () => {
  const { author, ids, position } = await createAuthorWithContent(server);
  const photoUrl = await uploadPhoto(author);
  await runDocumentedSql('Restrict an account', author.id);
  const writes: [CallName, object][] = [
    ['createTrail', buildTrailInput(buildEastwardLine(position))],
    ['updateTrail', { trailId: ids.trail, name: 'Renamed' }],
    ['createPin', buildPinInput(position)],
    ['updatePin', { pinId: ids.pin, note: 'Edited' }],
    ['attachPinPhoto', { pinId: ids.pin, url: photoUrl }],
    ['commentOnPin', { id: randomUUID(), pinId: ids.pin, action: 'resolve' }],
    [
      'updateComment',
      { pinId: ids.pin, commentId: ids.comment, body: 'Edited' },
    ],
    ['createPost', { id: randomUUID(), trailId: ids.trail }],
    ['reviewTrail', { trailId: ids.trail, rating: 1 }],
    ['requestFriend', { userId: reader.id }],
    ['updateMe', { nickname: 'Renamed' }],
    ['updateMe', { avatarUrl: photoUrl }],
  ];
  for (const [name, input] of writes) {
    assert.equal(
      formatRefusal(await author.refusal(name, input)),
      '403 accountHidden',
      name,
    );
  }
});

test('a restricted account cannot be found', async () => {
  const user = await server.signUp();
  await runDocumentedSql('Restrict an account', user.id);
  assert.deepEqual(
    (await reader.call('people', { q: user.nickname })).people,
    [],
  );
});

test('a restricted account can still record a private trail and delete itself', async () => {
  const { author } = await createAuthorWithContent(server);
  await runDocumentedSql('Restrict an account', author.id);
  await recordTrail(author, buildEastwardLine(allocatePosition()), {
    visibility: 'private',
  });
  await author.call('deleteMe');
  assert.equal((await author.refusal('me')).status, 401);
});

test("hiding everything by an account removes its text and nickname from others' reads", async () => {
  const content = await createAuthorWithContent(server);
  await runDocumentedSql('Restrict an account', content.author.id);
  await runDocumentedSql('Hide everything by an account', content.author.id);
  for (const text of Object.values(content.texts)) {
    assert.deepEqual(
      await findReadsContaining(reader, content, text),
      [],
      text,
    );
  }
});

test('the tests above run every SQL block of docs/moderation.md', () => {
  assert.equal(executedHeadings.size, manual.match(/```sql/g)!.length);
});
