import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { REPORT_TARGETS } from '@evenway/core';
import { createPin, formatRefusal } from '../support/builders.ts';
import {
  buildReportInput,
  createAuthorWithContent,
} from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const reporter = await server.signUp();
const { author, ids, texts, position } = await createAuthorWithContent(server);

const findReports = (id: string) =>
  server.sql('SELECT author_id, reported_text FROM report WHERE id = $1', [id]);

for (const target of REPORT_TARGETS) {
  test(`a ${target} report stores the author and text, and can be retried`, async () => {
    const input = buildReportInput(target, ids[target]);
    await reporter.call('report', input);
    await reporter.call('report', input);
    const [report] = await findReports(input.id);
    assert.equal(report.author_id, author.id);
    assert.ok(report.reported_text.startsWith(texts[target]));
  });

  test(`a report on an unknown ${target} gets 404`, async () => {
    assert.equal(
      (await reporter.refusal('report', buildReportInput(target, randomUUID())))
        .status,
      404,
    );
  });
}

test('the reported text survives the deletion of its target', async () => {
  const pin = await createPin(author, position, { note: 'An insult' });
  const input = buildReportInput('pin', pin.id);
  await reporter.call('report', input);
  await author.call('deletePin', { pinId: pin.id });
  assert.equal((await findReports(input.id))[0].reported_text, 'An insult');
});

test('a user can be reported after being blocked', async () => {
  const blocker = await server.signUp();
  await blocker.call('block', { userId: author.id });
  const input = buildReportInput('user', author.id);
  await blocker.call('report', input);
  assert.equal((await findReports(input.id)).length, 1);
});

test("another user's report id is refused", async () => {
  const input = buildReportInput('post', ids.post);
  await reporter.call('report', input);
  assert.equal(
    formatRefusal(await author.refusal('report', input)),
    '409 idTaken',
  );
});
