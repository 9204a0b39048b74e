import type { RefusalTable } from './refusalTable.ts';

export const authRefusals = {
  signedOut: {
    status: 401,
    en: 'Sign in to continue.',
    ko: '계속하려면 로그인해 주세요.',
  },
  wrongCode: {
    status: 400,
    en: 'That code is wrong or no longer works. Check the newest e-mail, or ask for a new code.',
    ko: '코드가 틀렸거나 만료되었어요. 가장 최근 이메일을 확인하거나 새 코드를 받아 주세요.',
  },
  mailRefused: {
    status: 400,
    en: 'Mail cannot be delivered to that address. Check its spelling.',
    ko: '이 주소로는 메일을 보낼 수 없어요. 주소를 다시 확인해 주세요.',
  },
  mailUnavailable: {
    status: 503,
    en: 'We could not send the e-mail. Try again in a few minutes.',
    ko: '이메일을 보내지 못했어요. 몇 분 뒤에 다시 시도해 주세요.',
  },
  nicknameTaken: {
    status: 409,
    en: 'Someone already has that nickname. Choose another.',
    ko: '이미 사용 중인 닉네임이에요. 다른 닉네임을 골라 주세요.',
  },
} satisfies RefusalTable;

export const codeMailTexts = {
  en: {
    subject: '{{code}} is your Evenway code',
    body: 'Your Evenway sign-in code is:\n\n{{code}}\n\nType it into the app within {{minutes}} minutes. It works once.\n\nIf you did not ask for it, ignore this e-mail and give the code to nobody.\n',
  },
  ko: {
    subject: 'Evenway 로그인 코드 {{code}}',
    body: 'Evenway 로그인 코드예요.\n\n{{code}}\n\n{{minutes}}분 안에 앱에 입력해 주세요. 한 번만 쓸 수 있어요.\n\n요청한 적이 없다면 이 메일을 무시하고, 코드를 누구에게도 알려 주지 마세요.\n',
  },
};
