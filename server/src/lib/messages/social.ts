import type { RefusalTable } from './refusalTable.ts';

export const socialRefusals = {
  nicknameNeeded: {
    status: 403,
    en: 'Choose a nickname first.',
    ko: '먼저 닉네임을 정해 주세요.',
  },
  friendNicknameNeeded: {
    status: 409,
    en: 'This person has not chosen a nickname yet, so they cannot be added.',
    ko: '아직 닉네임을 정하지 않은 사용자라 친구로 추가할 수 없어요.',
  },
  accountHidden: {
    status: 403,
    en: 'This account was restricted after a report, so it cannot do this.',
    ko: '신고로 이용이 제한된 계정이라 이 기능을 쓸 수 없어요.',
  },
  reviewHidden: {
    status: 403,
    en: 'Your review of this trail was hidden after a report, so it cannot be changed.',
    ko: '이 산책로에 쓴 후기는 신고로 숨김 처리되어 고칠 수 없어요.',
  },
  trailPrivate: {
    status: 409,
    en: 'This trail is private. Open it to friends or to everyone, then share it.',
    ko: '나만 보는 산책로예요. 친구 공개나 전체 공개로 바꾼 뒤 공유해 주세요.',
  },
  trailNotYours: {
    status: 403,
    en: 'This trail is for friends only, so only its maker can share it.',
    ko: '친구 공개 산책로는 만든 사람만 공유할 수 있어요.',
  },
  friendSelf: {
    status: 400,
    en: 'You cannot add yourself as a friend.',
    ko: '자신을 친구로 추가할 수는 없어요.',
  },
  blockSelf: {
    status: 400,
    en: 'You cannot block yourself.',
    ko: '자신을 차단할 수는 없어요.',
  },
  alreadyFriends: {
    status: 409,
    en: 'You and {{nickname}} are already friends.',
    ko: '{{nickname}} 님과는 이미 친구예요.',
  },
  requestSent: {
    status: 409,
    en: 'Your request to {{nickname}} is already waiting for an answer.',
    ko: '{{nickname}} 님에게 이미 요청을 보냈어요. 답을 기다려 주세요.',
  },
  requestWaiting: {
    status: 409,
    en: '{{nickname}} has already asked you. Accept their request on the Friends tab.',
    ko: '{{nickname}} 님이 먼저 요청을 보냈어요. 친구 탭에서 수락해 주세요.',
  },
  tooManyFriends: {
    status: 409,
    en: 'You can have up to {{limit}} friends and sent requests. Remove one first.',
    ko: '친구와 보낸 요청은 합쳐서 {{limit}}명까지예요. 먼저 한 명을 정리해 주세요.',
  },
} satisfies RefusalTable;
