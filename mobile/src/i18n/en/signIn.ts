export const signIn = {
  tagline: 'Know the way before you go.',
  promise: {
    suits: {
      title: 'Trails that suit you',
      text: 'Judged for your wheelchair, cane or pram, with the reasons.',
    },
    warns: {
      title: 'Warnings you can hear',
      text: 'Known steps and obstacles are called out before you reach them.',
    },
    together: {
      title: 'Kept fresh by neighbours',
      text: 'Pin what’s in the way, and walk with friends.',
    },
  },
  start: 'Sign in with e-mail',
  lapsed:
    'You were signed out. Sign in again, and anything still waiting on this phone will be sent.',
  email: {
    title: 'Sign in',
    intro:
      'We’ll e-mail you a six-digit code. There’s no password, and if you’re new this makes your account.',
    label: 'E-mail address',
    send: 'Send code',
    sending: 'Sending…',
  },
  code: {
    title: 'Check your e-mail',
    intro: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    submit: 'Sign in',
    checking: 'Checking…',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Use the newest one.',
  },
  welcome: {
    title: 'Welcome',
    intro: 'Two things, and you’re ready to go.',
    nickname: 'Nickname',
    nicknameHint: 'Others see it on your posts, and friends find you by it.',
    profile: 'How do you get around?',
    profileHint: 'Trails are judged and timed for this. Nobody else sees it.',
    submit: 'Continue',
    otherAccount: 'Use another account',
  },
};
