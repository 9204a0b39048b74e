import type { Language } from '@evenway/core';
import { createInstance, type TFunction } from 'i18next';

const en = {
  open: 'Open in Evenway',
  mapOfTrail: 'Map of the trail',
  source: { public: 'City trail', user: 'Community trail' },
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  minutes: '{{fast}} to {{slow}} min',
  rating_one: '{{average}} ({{count}} review)',
  rating_other: '{{average}} ({{count}} reviews)',
  pins_one: '{{count}} obstacle reported',
  pins_other: '{{count}} obstacles reported',
  mappedSteps: 'The map shows steps',
  tag: {
    stepFree_public: 'Step-free, says the city',
    stepFree_user: 'Step-free, says its maker',
    gentleSlope: 'Gentle slope',
    toilet: 'Toilet',
    bench: 'Bench',
    paved: 'Paved',
  },
  fitTitle: 'Will it suit you?',
  fitHint: 'The app gives the reasons and shows what lies along the way.',
  profile: { wheelchair: 'Wheelchair', walker: 'Walker or cane', pram: 'Pram' },
  verdict: {
    suits: 'Suits you',
    caution: 'Take care',
    blocked: 'Reported blocked',
    unknown: 'Not known',
  },
  notFoundTitle: 'Look for this trail in the app',
  notFoundText:
    'Only public trails are shown here. If a friend shared this one with you and it still exists, it will open in Evenway.',
};

const ko: typeof en = {
  open: 'Evenway에서 열기',
  mapOfTrail: '산책로 지도',
  source: { public: '시 제공 산책로', user: '커뮤니티 산책로' },
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  minutes: '{{fast}}~{{slow}}분',
  rating_one: '{{average}} (후기 {{count}}개)',
  rating_other: '{{average}} (후기 {{count}}개)',
  pins_one: '장애물 제보 {{count}}건',
  pins_other: '장애물 제보 {{count}}건',
  mappedSteps: '지도에 계단 있음',
  tag: {
    stepFree_public: '계단 없음 (시 조사)',
    stepFree_user: '계단 없음 (만든 사람 의견)',
    gentleSlope: '완만한 경사',
    toilet: '화장실',
    bench: '벤치',
    paved: '포장길',
  },
  fitTitle: '나에게 맞는 길일까요?',
  fitHint: '판단 근거와 가는 길에 있는 것들은 앱에서 볼 수 있어요.',
  profile: { wheelchair: '휠체어', walker: '보행기·지팡이', pram: '유아차' },
  verdict: {
    suits: '다니기 좋아요',
    caution: '주의 필요',
    blocked: '통행 불가 제보',
    unknown: '확인 안 됨',
  },
  notFoundTitle: '앱에서 이 산책로를 확인해 보세요',
  notFoundText:
    '여기에는 전체 공개 산책로만 나와요. 친구가 공유했고 삭제되지 않은 산책로라면 Evenway에서 열 수 있어요.',
};

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
