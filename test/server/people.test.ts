import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTrail } from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const searcher = await server.signUp({ nickname: 'Searcher' });

const signUpNamed = (...nicknames: string[]) =>
  Promise.all(nicknames.map(nickname => server.signUp({ nickname })));

async function searchNicknames(q: string, user: TestUser = searcher) {
  return (await user.call('people', { q })).people.map(
    person => person.nickname,
  );
}

test('exact matches come first, then prefixes, then substrings, each user once', async () => {
  await signUpNamed('Banana', 'Anabel', 'Ana');
  assert.deepEqual(await searchNicknames('ana'), ['Ana', 'Anabel', 'Banana']);
});

test('case, spacing and Unicode normalisation do not affect a search', async () => {
  await signUpNamed('Min Jun', '산책왕');
  assert.deepEqual(await searchNicknames(' MINJUN '), ['Min Jun']);
  assert.deepEqual(await searchNicknames('책왕'.normalize('NFD')), ['산책왕']);
});

test('%, _ and \\ are literal characters in a nickname search', async () => {
  await signUpNamed('100% go', 'x_y', 'xzy', 'up\\down');
  assert.deepEqual(await searchNicknames('%'), ['100% go']);
  assert.deepEqual(await searchNicknames('x_y'), ['x_y']);
  assert.deepEqual(await searchNicknames('\\'), ['up\\down']);
});

test('% and _ are literal characters in a trail search', async () => {
  for (const name of ['5% slope', 'gate_2 loop', 'gate12 loop']) {
    await createTrail(searcher, { name });
  }
  const searchTrails = async (q: string) =>
    (await searcher.call('places', { q })).places.map(place => place.name);
  assert.deepEqual(await searchTrails('%'), ['5% slope']);
  assert.deepEqual(await searchTrails('gate_2'), ['gate_2 loop']);
});

test('a search omits the caller', async () => {
  assert.deepEqual(await searchNicknames('Searcher'), []);
});

test('a block hides each user from the search of the other', async () => {
  const [blocker, blocked] = await signUpNamed('Quiet', 'Loud');
  await blocker.call('block', { userId: blocked.id });
  assert.deepEqual(await searchNicknames('Quiet', blocked), []);
  assert.deepEqual(await searchNicknames('Loud', blocker), []);
});

test('a renamed user is found by the new nickname only', async () => {
  const [user] = await signUpNamed('Spring');
  await user.call('updateMe', { nickname: 'Autumn' });
  assert.deepEqual(await searchNicknames('ring'), []);
  assert.deepEqual(await searchNicknames('tumn'), ['Autumn']);
});

test('a result has no e-mail address or mobility profile', async () => {
  const user = await server.signUp({
    nickname: 'Roller',
    mobilityProfile: 'wheelchair',
  });
  assert.deepEqual(await searcher.call('people', { q: 'Roller' }), {
    people: [{ userId: user.id, nickname: 'Roller', avatarUrl: null }],
  });
});

test('a nickname is taken whatever its case, spacing or character width', async () => {
  await signUpNamed('Straße');
  for (const nickname of ['STRASSE', ' stra ße ', 'Ｓｔｒａßｅ']) {
    assert.equal(
      (await searcher.refusal('updateMe', { nickname })).code,
      'nicknameTaken',
      nickname,
    );
  }
});

test('a nickname of invisible characters is refused', async () => {
  const refusal = await searcher.refusal('updateMe', {
    nickname: '\u200D\uFE0F',
  });
  assert.equal(refusal.field, 'nickname');
});
