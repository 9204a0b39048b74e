export const notices = {
  label: '알림',
  open: '보기',
  friendRequest: '{{nickname}} 님이 친구 요청을 보냈어요.',
  friendAccepted: '{{nickname}} 님이 친구 요청을 수락했어요.',
  pinComment: '{{nickname}} 님이 내 핀에 댓글을 남겼어요.',
  badge: '새 배지: {{name}}',
  walkStopped:
    '앱에 문제가 생겨 경고가 멈췄어요. 앱을 열어 산책을 이어 가세요.',
  unwritable:
    '휴대폰 저장 공간이 가득 찼어요. 공간을 비우고, 모두 전송될 때까지 앱을 열어 두세요.',
  unreadable: '휴대폰에 저장된 일부 내용을 읽을 수 없어 따로 보관했어요.',
};
