import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTransport } from 'nodemailer';
import { startInbox } from '../../dev/inbox.ts';

const inbox = await startInbox();
after(inbox.close);

const sendMail = (to: string, subject: string) =>
  createTransport(inbox.url).sendMail({
    from: 'hello@example.com',
    to,
    subject,
  });

test('nextCode waits for a mail to the given address', async () => {
  const code = inbox.nextCode(' Waiting@example.com');
  await sendMail('other@example.com', '111111 is your code');
  await sendMail('waiting@example.com', '로그인 코드 042042입니다');
  assert.equal(await code, '042042');
});

test('nextCode returns the newest unread code', async () => {
  await sendMail('twice@example.com', '222222 is your code');
  await sendMail('twice@example.com', '333333 is your code');
  assert.equal(await inbox.nextCode('twice@example.com'), '333333');
  const pendingCode = inbox.nextCode('twice@example.com');
  await sendMail('twice@example.com', '444444 is your code');
  assert.equal(await pendingCode, '444444');
});
