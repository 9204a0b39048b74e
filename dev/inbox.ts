import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const CODE_TIMEOUT_MS = 30_000;

export interface Mail {
  /** In lower case. */
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The six digits in the subject of a sign-in mail. */
  code: string | null;
  receivedAtMs: number;
}

export interface Inbox {
  /** The value for SMTP_URL. */
  url: string;
  /** Oldest first. */
  mails: readonly Mail[];
  onMail(listener: (mail: Mail) => void): () => void;
  /**
   * The newest code mailed to this address since the last call for it, or
   * else the next one to arrive.
   */
  nextCode(address: string): Promise<string>;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent and passes nothing on. */
export async function startInbox(): Promise<Inbox> {
  const mails: Mail[] = [];
  const listeners = new Set<(mail: Mail) => void>();
  const unreadCodes = new Map<string, string>();

  async function receive(source: Buffer, recipients: string[]): Promise<void> {
    const { from, subject = '', text, html } = await PostalMime.parse(source);
    for (const recipient of recipients) {
      const mail: Mail = {
        to: recipient.toLowerCase(),
        from: from?.address ?? '',
        subject,
        text: text ?? '',
        html: html ?? '',
        code: /\b\d{6}\b/.exec(subject)?.[0] ?? null,
        receivedAtMs: Date.now(),
      };
      mails.push(mail);
      if (mail.code) {
        unreadCodes.set(mail.to, mail.code);
      }
      listeners.forEach(listener => listener(mail));
    }
  }

  function onMail(listener: (mail: Mail) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function nextCode(address: string): Promise<string> {
    const to = address.trim().toLowerCase();
    return new Promise((resolve, reject) => {
      const stopListening = onMail(takeCode);
      const timeout = setTimeout(() => {
        stopListening();
        reject(new Error(`No code was mailed to ${to}`));
      }, CODE_TIMEOUT_MS);
      function takeCode(): void {
        const code = unreadCodes.get(to);
        if (code) {
          unreadCodes.delete(to);
          stopListening();
          clearTimeout(timeout);
          resolve(code);
        }
      }
      takeCode();
    });
  }

  const smtp = new SMTPServer({
    authOptional: true,
    // Its built-in certificate has expired.
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(to => to.address);
      buffer(stream)
        .then(source => receive(source, recipients))
        .then(() => done(), done);
    },
  });
  // A sender that is stopped mid-mail resets its connection.
  smtp.on('error', () => {});
  smtp.listen(0, '127.0.0.1');
  await once(smtp.server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    onMail,
    nextCode,
    close: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}
