import type { Language } from '@evenway/core';
import { createTransport } from 'nodemailer';
import { translate } from './messages/index.ts';
import { Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';

/** Short enough for the refusal to reach the app before its own request times out. */
const STEP_TIMEOUT_MS = 6000;
/** SMTP's enhanced status codes for a bad mailbox, domain or address. */
const BAD_ADDRESS = /^5\d\d[ -]5\.1\.[1-3]\b/;

export interface Mailer {
  sendCode(
    to: string,
    language: Language,
    values: { code: string; minutes: number },
  ): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  // Given an address, nodemailer reads its options from that address alone.
  const url = new URL(smtpUrl);
  for (const step of ['dns', 'connection', 'greeting', 'socket']) {
    if (!url.searchParams.has(`${step}Timeout`)) {
      url.searchParams.set(`${step}Timeout`, String(STEP_TIMEOUT_MS));
    }
  }
  const transport = createTransport(url.href);

  return {
    async sendCode(to, language, values) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to,
          subject: translate(language, 'codeMail:subject', values),
          text: translate(language, 'codeMail:body', values),
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (cause) {
        const { response = '' } = cause as { response?: string };
        throw new Refusal(
          BAD_ADDRESS.test(response) ? 'mailRefused' : 'mailUnavailable',
          {},
          { cause },
        );
      }
    },
  };
}
