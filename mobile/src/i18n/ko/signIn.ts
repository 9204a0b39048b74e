export const signIn = {
  tagline: '나서기 전에, 갈 수 있는 길인지 먼저 확인하세요.',
  promise: {
    suits: {
      title: '나에게 맞는 산책로',
      text: '휠체어, 지팡이, 유아차로 다닐 만한지 근거와 함께 알려 드려요.',
    },
    warns: {
      title: '소리로 듣는 경고',
      text: '알려진 계단과 장애물을 미리 음성으로 알려 드려요.',
    },
    together: {
      title: '이웃과 함께 만드는 지도',
      text: '불편한 곳에 핀을 남기고 친구와 함께 산책해요.',
    },
  },
  start: '이메일로 로그인',
  lapsed:
    '로그아웃되었어요. 다시 로그인하면 휴대폰에 남아 있는 기록을 이어서 보낼게요.',
  email: {
    title: '로그인',
    intro:
      '이메일로 여섯 자리 인증 코드를 보내 드려요. 비밀번호는 필요 없고, 처음이라면 계정이 만들어져요.',
    label: '이메일 주소',
    send: '코드 받기',
    sending: '보내는 중…',
  },
  code: {
    title: '이메일을 확인하세요',
    intro: '{{email}} 주소로 코드를 보냈어요. 10분 동안 쓸 수 있어요.',
    label: '여섯 자리 코드',
    submit: '로그인',
    checking: '확인 중…',
    resend: '코드 다시 받기',
    resent: '새 코드를 보냈어요. 가장 최근 코드를 입력해 주세요.',
  },
  welcome: {
    title: '반가워요',
    intro: '두 가지만 알려 주시면 바로 시작할 수 있어요.',
    nickname: '닉네임',
    nicknameHint: '내 글에 표시되고, 친구가 나를 찾을 때 쓰여요.',
    profile: '어떻게 이동하시나요?',
    profileHint:
      '산책로 적합도와 예상 시간을 계산하는 데 써요. 다른 사람에게는 보이지 않아요.',
    submit: '시작하기',
    otherAccount: '다른 계정으로 로그인',
  },
};
