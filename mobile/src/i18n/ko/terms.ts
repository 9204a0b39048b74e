export const terms = {
  profile: {
    wheelchair: '휠체어',
    walker: '보행기·지팡이',
    pram: '유아차',
    general: '일반',
  },
  tag: {
    stepFree: '계단 없음',
    gentleSlope: '완만한 경사',
    toilet: '화장실',
    bench: '벤치',
    paved: '포장길',
  },
  source: { public: '시 제공', user: '커뮤니티' },
  visibility: {
    private: '나만 보기',
    friends: '친구 공개',
    public: '전체 공개',
  },
  verdict: {
    suits: '다니기 좋아요',
    caution: '주의 필요',
    blocked: '통행 불가 제보',
    unknown: '확인 안 됨',
  },
  category: {
    step: '계단·턱',
    brokenPavement: '노면 파손',
    obstacle: '장애물',
    construction: '공사',
    noRamp: '경사로 없음',
    other: '기타',
  },
  landmark: {
    steps: '지도상 계단',
    toilet: '화장실',
    bench: '벤치',
    poorPath: '시 조사 불량 구간',
    fairPath: '도움이 필요할 수 있는 구간',
    cityObstacle: '시 조사 장애물',
  },
  uncheckedGap: '미확인 구간',
};
