export const feed = {
  refresh: '피드 새로고침',
  empty: {
    title: '아직 게시물이 없어요. 첫 산책을 공유해 보세요.',
    hint: '산책로를 열거나 산책을 마친 뒤 ‘피드에 공유’를 누르면 돼요.',
    action: '산책로 찾기',
  },
  yourPost: '내 게시물',
  postBy: '{{nickname}} 님의 게시물',
  walked: '{{duration}} 동안 {{distance}} 산책',
  like: '좋아요',
  likeCount_one: '좋아요 1개',
  likeCount_other: '좋아요 {{count}}개',
  likeLabel: '{{nickname}} 님의 게시물에 좋아요 표시, {{likes}}',
  deletion: {
    title: '게시물을 삭제할까요?',
    message: '받은 좋아요도 함께 사라져요. 산책로와 내 산책 기록은 남아요.',
  },
  share: {
    title: '피드에 공유',
    caption: '한마디(선택)',
    placeholder: '어떤 길이었나요?',
    walkHint: '이번 산책의 거리와 시간도 게시물에 함께 보여요.',
    rating: '별점(선택)',
    audience: '게시물 공개 범위',
    audienceHint: {
      friends: '내 친구만 볼 수 있어요',
      public: 'Evenway 이용자 누구나 볼 수 있어요',
    },
    submit: '게시하기',
    submitting: '게시 중…',
    privateTrail:
      '나만 보는 산책로예요. 공유하려면 먼저 친구 공개나 전체 공개로 바꿔 주세요. 여기에 쓴 내용은 그대로 남아요.',
    friendsTrail: '친구 공개 산책로라서 게시물도 내 친구에게만 보여요.',
    changeVisibility: '산책로 공개 범위 바꾸기',
    ownerOnly: {
      title: '만든 사람만 공유할 수 있는 산책로예요',
      hint: '친구에게만 공개된 길이에요. 산책하고 후기를 남길 수는 있어요.',
    },
    success: {
      title: '피드에 올렸어요',
      friends: '이제 친구들이 볼 수 있어요.',
      public: '이 산책로를 볼 수 있는 사람이면 누구나 볼 수 있어요.',
      openFeed: '피드에서 보기',
    },
  },
};
