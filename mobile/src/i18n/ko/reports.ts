export const reports = {
  title: {
    trail: '산책로 신고',
    pin: '핀 신고',
    comment: '댓글 신고',
    post: '게시물 신고',
    review: '후기 신고',
    user: '이용자 신고',
  },
  intro: '신고 내용은 Evenway 운영진만 볼 수 있어요.',
  pinAdvice:
    '장애물이 없어진 것뿐이라면, 신고 대신 이전 화면에서 해결됐다고 알려 주세요.',
  reasonLabel: '어떤 문제가 있나요?',
  reason: {
    misleading: '거짓이거나 잘못된 정보',
    abusive: '욕설·혐오 표현',
    personal: '개인정보 노출',
    spam: '스팸',
  },
  reasonHint: {
    misleading: '다른 사람을 속이거나 위험하게 할 수 있어요',
    abusive: '모욕하거나 위협하거나 괴롭혀요',
    personal: '얼굴이나 집, 연락처가 드러나요',
    spam: '광고이거나 산책과 관계없는 내용이에요',
  },
  note: '자세한 내용(선택)',
  submit: '신고하기',
  submitting: '보내는 중…',
  success: {
    title: '알려 주셔서 고마워요',
    hint: '내용을 확인하고 문제가 있으면 숨길게요.',
  },
};
