import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  buildReportInput,
  createAuthorWithContent,
  makeFriends,
  uploadWalkEndingAt,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const SECTIONS_BY_TABLE = {
  block: 'blocked',
  friendship: 'friendships',
  photo: 'photos',
  pin: 'pins',
  pin_comment: 'comments',
  post: 'posts',
  post_like: 'likes',
  push_token: 'pushTokens',
  report: 'reports',
  review: 'reviews',
  saved_trail: 'savedTrails',
  session: 'sessions',
  trail: 'trails',
  user_badge: 'badges',
  walk: 'walks',
};

const server = await startTestServer();
after(server.close);
const { author: user, ids, texts } = await createAuthorWithContent(server);
const other = await createAuthorWithContent(server);
const blocker = await server.signUp();
await makeFriends(user, other.author);
await blocker.call('block', { userId: user.id });
await blocker.call('report', buildReportInput('user', user.id));
await user.call('block', { userId: (await server.signUp()).id });
await user.call('likePost', { postId: other.ids.post });
await user.call('saveTrail', { trailId: other.ids.trail });
await user.call('report', buildReportInput('pin', other.ids.pin));
await user.call('registerPushToken', { token: 'push-token', platform: 'ios' });

const getExport = async (owner: TestUser) =>
  JSON.parse(await owner.call('exportMe'));

test('the export is a dated JSON attachment', async () => {
  const { headers } = await user.send('exportMe');
  assert.match(headers.get('content-type')!, /^application\/json/);
  assert.match(
    headers.get('content-disposition')!,
    /^attachment; filename="?evenway-\d{4}-\d\d-\d\d\.json/,
  );
});

test('every table that references an account has a non-empty section', async () => {
  const exported = await getExport(user);
  const tables = await server.sql<{ name: keyof typeof SECTIONS_BY_TABLE }>(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'account'::regclass`,
  );
  for (const { name } of tables) {
    assert.ok(
      exported[SECTIONS_BY_TABLE[name]]?.length > 0,
      `No rows of ${name} were exported`,
    );
  }
});

test('the export has the profile and every text that the user wrote', async () => {
  const exported = await getExport(user);
  assert.deepEqual(exported.user, (await user.call('me')).user);
  assert.deepEqual(
    {
      trail: exported.trails[0].name,
      pin: exported.pins[0].note,
      comment: exported.comments[0].body,
      post: exported.posts[0].caption,
      review: exported.reviews[0].body,
      user: exported.user.nickname,
    },
    texts,
  );
});

test('trails and walks include their full geometry', async () => {
  const { trails, walks } = await getExport(user);
  assert.deepEqual(
    trails[0].path,
    (await user.call('trail', { trailId: ids.trail })).trail.path,
  );
  assert.deepEqual(
    walks[0].lines,
    (await user.call('walk', { walkId: walks[0].id })).lines,
  );
});

test("the export omits other users' addresses, texts, blocks and reports", async () => {
  const json = await user.call('exportMe');
  for (const value of [
    other.author.email,
    other.texts.trail,
    other.texts.pin,
    other.texts.post,
    blocker.id,
  ]) {
    assert.ok(!json.includes(value), value);
  }
});

test("an exported pin report does not identify the pin's author", async () => {
  const { reports } = await getExport(user);
  assert.ok(!JSON.stringify(reports).includes(other.author.id));
});

test('walks spanning several batches are exported oldest first', async () => {
  const walker = await server.signUp();
  const replies = await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      uploadWalkEndingAt(walker, `2026-03-${10 + index}T12:00Z`),
    ),
  );
  const { walks } = await getExport(walker);
  assert.deepEqual(
    walks.map((walk: { id: string }) => walk.id),
    replies.map(({ walk }) => walk.id),
  );
});
