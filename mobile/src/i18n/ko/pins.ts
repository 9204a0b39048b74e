export const pins = {
  standing: {
    pending: '전송 대기',
    open: '미해결',
    faded: '미해결, 오래됨',
    resolved: '해결됨',
  },
  freshness: {
    pending: '전송 대기: 인터넷에 연결되면 보낼게요',
    reported: '{{age}} 제보',
    open: '{{age}} 확인',
    faded: '마지막 확인이 {{age}}이라 지금은 없을 수도 있어요',
    resolved: '해결됨, 마지막 확인 {{age}}',
  },
};
