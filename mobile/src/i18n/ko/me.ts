export const me = {
  badges: {
    firstWalk: { title: '첫 산책', description: '첫 산책 마치기' },
    distance5km: { title: '동네 한 바퀴', description: '누적 5 km 산책하기' },
    distance20km: {
      title: '이웃 동네까지',
      description: '누적 20 km 산책하기',
    },
    distance50km: { title: '도시 탐험가', description: '누적 50 km 산책하기' },
    streak7days: {
      title: '7일 연속',
      description: '7일 동안 하루도 빠짐없이 산책하기',
    },
    firstTrail: {
      title: '길잡이',
      description: '내 산책로를 친구나 모두에게 공개하기',
    },
    pins10: {
      title: '길 지킴이',
      description: '다음 사람을 위해 핀 10개 남기기',
    },
    confirmations10: {
      title: '꼼꼼한 이웃',
      description: '핀 10곳의 장애물이 아직 있는지 확인하기',
    },
  },
};
