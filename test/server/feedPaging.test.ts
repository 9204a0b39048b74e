import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { AUDIENCES, PAGE_SIZE } from '@evenway/core';
import fc from 'fast-check';
import {
  createPost,
  createTrail,
  makeFriends,
  signUpUsers,
} from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const [viewer, friend, stranger, blocked] = await signUpUsers(server, 4);
await makeFriends(viewer, friend);
await viewer.call('block', { userId: blocked.id });
const visibleTrail = await createTrail(stranger);
const invisibleTrail = await createTrail(stranger, { visibility: 'friends' });

interface PostFields {
  userId: string;
  trailId: string;
  audience: string;
  timeS: number;
}

async function replacePosts(fields: PostFields[]) {
  const posts = fields.map(post => ({ ...post, id: randomUUID() }));
  await server.sql('DELETE FROM post');
  await server.sql(
    `INSERT INTO post (id, user_id, trail_id, audience, caption, created_at)
     SELECT id, "userId", "trailId", audience, '', to_timestamp(1700000000 + "timeS")
     FROM json_to_recordset($1) AS given (id uuid, "userId" uuid, "trailId" uuid, audience text, "timeS" int)`,
    [JSON.stringify(posts)],
  );
  return posts;
}

async function readPages(cursor?: string): Promise<string[][]> {
  const { posts, nextCursor } = await viewer.call('feed', { cursor });
  return [
    posts.map(post => post.id),
    ...(nextCursor ? await readPages(nextCursor) : []),
  ];
}

const isVisible = ({ userId, trailId, audience }: PostFields) =>
  trailId === visibleTrail.id &&
  userId !== blocked.id &&
  (audience === 'public' || userId !== stranger.id);

// The share of public posts varies per run, and few distinct times produce many ties.
const postsArbitrary = fc.integer({ min: 0, max: 10 }).chain(publicWeight =>
  fc.array(
    fc.record({
      userId: fc.constantFrom(viewer.id, friend.id, stranger.id, blocked.id),
      trailId: fc.constantFrom(
        visibleTrail.id,
        visibleTrail.id,
        invisibleTrail.id,
      ),
      audience: fc.oneof(
        ...AUDIENCES.map(audience => ({
          arbitrary: fc.constant(audience),
          weight: audience === 'public' ? publicWeight : 10 - publicWeight,
        })),
      ),
      timeS: fc.nat(15),
    }),
    { maxLength: 250, size: 'max' },
  ),
);

test('paging returns every visible post once, newest first, in full pages', async () => {
  await fc.assert(
    fc.asyncProperty(postsArbitrary, async fields => {
      const expectedIds = (await replacePosts(fields))
        .filter(isVisible)
        .sort(
          (first, second) =>
            second.timeS - first.timeS || (first.id < second.id ? 1 : -1),
        )
        .map(post => post.id);
      const pages = await readPages();
      assert.deepEqual(pages.flat(), expectedIds);
      assert.equal(
        pages.length,
        Math.max(1, Math.ceil(expectedIds.length / PAGE_SIZE)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a friend's post is found behind 1,000 newer invisible posts", async () => {
  const [friendPost] = await replacePosts(
    Array.from({ length: 1001 }, (_, timeS) => ({
      userId: timeS === 0 ? friend.id : stranger.id,
      trailId: visibleTrail.id,
      audience: 'friends',
      timeS,
    })),
  );
  assert.deepEqual(await readPages(), [[friendPost.id]]);
});

test('posts added or deleted between pages do not shift the next page', async () => {
  const [oldestPost] = await replacePosts(
    Array.from({ length: PAGE_SIZE + 1 }, (_, timeS) => ({
      userId: viewer.id,
      trailId: visibleTrail.id,
      audience: 'public',
      timeS,
    })),
  );
  const { posts, nextCursor } = await viewer.call('feed');
  await createPost(friend, visibleTrail.id);
  await createPost(friend, visibleTrail.id);
  await viewer.call('deletePost', { postId: posts.at(-1)!.id });
  assert.deepEqual(await readPages(nextCursor!), [[oldestPost.id]]);
});

test('a malformed cursor is refused', async () => {
  const { status, field } = await viewer.refusal('feed', { cursor: 'page-2' });
  assert.deepEqual([status, field], [400, 'cursor']);
});
