import { randomUUID } from 'node:crypto';
import { offsetBy, type CallInput, type ReportTarget } from '@evenway/core';
import {
  allocatePosition,
  buildEastwardLine,
  buildWalkInput,
  createPin,
  importTrail,
  postComment,
  recordTrail,
  runConcurrently,
  uploadPhoto,
} from './builders.ts';
import { CITY_HALL } from './cityData.ts';
import type { TestClient } from './testClient.ts';
import type { TestServer, TestUser } from './testServer.ts';

export const signUpUsers = (server: TestServer, count: number) =>
  runConcurrently(count, () => server.signUp());

/** Returns the request id. */
export async function sendRequest(requester: TestUser, addressee: TestUser) {
  const reply = await requester.call('requestFriend', { userId: addressee.id });
  return reply.request.id;
}

export async function makeFriends(requester: TestUser, addressee: TestUser) {
  const requestId = await sendRequest(requester, addressee);
  await addressee.call('acceptFriend', { requestId });
}

/** Creates a 300 m trail at an unused position; public unless `fields` says otherwise. */
export const createTrail = (
  owner: TestClient,
  fields: Partial<CallInput<'createTrail'>> = {},
) => importTrail(owner, buildEastwardLine(allocatePosition()), fields);

/** Creates a post; public unless `fields` says otherwise. */
export async function createPost(
  author: TestClient,
  trailId: string,
  fields: Partial<CallInput<'createPost'>> = {},
) {
  const input = {
    id: randomUUID(),
    trailId,
    audience: 'public' as const,
    ...fields,
  };
  return (await author.call('createPost', input)).post;
}

export async function findInFeed(viewer: TestClient, postId: string) {
  return (await viewer.call('feed')).posts.find(post => post.id === postId);
}

export const buildReportInput = (target: ReportTarget, targetId: string) =>
  ({ id: randomUUID(), target, targetId, reason: 'abusive' }) as const;

/** A finished walk of `distanceM` at 1 m/s. */
export const buildWalkEndingAt = (endedAt: string, distanceM = 120) =>
  buildWalkInput(
    [CITY_HALL, offsetBy(CITY_HALL, 0, distanceM)],
    { endedAt: new Date(endedAt).toISOString() },
    Date.parse(endedAt) - distanceM * 1000,
  );

export const uploadWalkEndingAt = (
  user: TestClient,
  ...input: Parameters<typeof buildWalkEndingAt>
) => user.call('uploadWalk', buildWalkEndingAt(...input));

/** Signs up a user with an avatar and one public record of each report target. `texts` are unique. */
export async function createAuthorWithContent(server: TestServer) {
  const author = await server.signUp();
  const position = allocatePosition();
  const suffix = randomUUID().slice(0, 8);
  const texts = {
    trail: `Trail ${suffix}`,
    pin: `Pin ${suffix}`,
    comment: `Comment ${suffix}`,
    post: `Post ${suffix}`,
    review: `Review ${suffix}`,
    user: author.nickname,
  };

  await author.call('updateMe', { avatarUrl: await uploadPhoto(author) });
  const { id: trailId } = await recordTrail(
    author,
    buildEastwardLine(position),
    { name: texts.trail, description: texts.trail },
  );
  const pin = await createPin(author, offsetBy(position, 55, 5), {
    trailId,
    note: texts.pin,
    photoUrls: [await uploadPhoto(author)],
  });
  const { comment } = await postComment(
    author,
    pin.id,
    'confirm',
    texts.comment,
  );
  const post = await createPost(author, trailId, { caption: texts.post });
  const { review } = await author.call('reviewTrail', {
    trailId,
    rating: 4,
    body: texts.review,
  });

  const ids = {
    trail: trailId,
    pin: pin.id,
    comment: comment.id,
    post: post.id,
    review: review.id,
    user: author.id,
  };
  return { author, position, ids, texts };
}

export type AuthorWithContent = Awaited<
  ReturnType<typeof createAuthorWithContent>
>;
