export const friends = {
  refresh: '친구와 순위 새로고침',
  search: {
    label: '친구 찾기',
    resultCount_one: '1명을 찾았어요',
    resultCount_other: '{{count}}명을 찾았어요',
    empty: '‘{{query}}’ 검색 결과가 없어요',
    emptyHint: '철자를 확인해 주세요. 닉네임은 친구의 ‘나’ 탭에 있어요.',
  },
  sections: {
    incoming: '받은 요청',
    outgoing: '보낸 요청',
    friends: '내 친구',
    blocked: '차단한 사람',
  },
  empty: {
    title: '함께하면 더 즐거워요',
    hint: '닉네임으로 친구를 찾아 산책로를 공유하고 한 주 기록도 겨뤄 보세요.',
  },
  status: {
    incoming: '{{age}} 받음',
    outgoing: '{{age}} 보냄',
    friend: '내 친구',
  },
  request: {
    label: '추가',
    spokenLabel: '{{nickname}} 님을 친구로 추가',
    success: '{{nickname}} 님에게 친구 요청을 보냈어요.',
  },
  accept: {
    label: '수락',
    spokenLabel: '{{nickname}} 님의 요청 수락',
    success: '{{nickname}} 님과 친구가 됐어요.',
  },
  decline: {
    label: '거절',
    spokenLabel: '{{nickname}} 님의 요청 거절',
    success: '{{nickname}} 님의 요청을 거절했어요.',
  },
  cancel: {
    label: '요청 취소',
    spokenLabel: '{{nickname}} 님에게 보낸 요청 취소',
    success: '{{nickname}} 님에게 보낸 요청을 취소했어요.',
  },
  unblock: {
    label: '차단 해제',
    spokenLabel: '{{nickname}} 님 차단 해제',
    success: '{{nickname}} 님의 차단을 해제했어요.',
  },
  unfriend: {
    label: '친구 끊기',
    title: '{{nickname}} 님과 친구를 끊을까요?',
    message:
      '서로의 순위에서 빠지고, 친구 공개 산책로와 게시물도 볼 수 없게 돼요. 상대에게 알림은 가지 않아요.',
  },
  block: {
    label: '{{nickname}} 님 차단',
    title: '{{nickname}} 님을 차단할까요?',
    message:
      '친구 관계가 끊기고 친구 요청도 받지 않아요. 서로의 게시물과 후기, 댓글도 보이지 않아요. 차단은 친구 탭에서 해제할 수 있어요.',
  },
  ranking: {
    title: '이번 주 순위',
    since: '{{date}}부터 산책한 거리',
    ownName: '{{nickname}} (나)',
    row: '{{rank}}위, {{name}}, {{distance}}',
    noWalks: '이번 주에는 아직 기록이 없어요. 먼저 나서 볼까요?',
    alone: '친구를 추가하고 한 주 기록을 겨뤄 보세요.',
    leading: '이번 주 1위예요.',
    behind: '{{distance}}만 더 가면 {{nickname}} 님을 따라잡아요.',
    tied: '{{nickname}} 님과 거리가 같아요. 조금만 산책해도 순위가 올라가요.',
  },
};
