export const walk = {
  title: { follow: '산책 중', record: '기록 중', short: '산책' },
  pausedNote: '일시 정지 중이에요. 거리와 시간을 재지 않아요.',
  mapLabel: '산책 지도. 목록 버튼으로 지도의 내용을 모두 볼 수 있어요.',
  listHazards: '가는 길의 정보 목록',
  voice: '음성 안내',
  distance: '거리',
  time: '시간',
  toEnd: '남은 거리',
  timeToGo: '약 {{time}} 남았어요',
  trailTime: '경로에 들어선 뒤 약 {{time}} 걸려요',
  arrivedHint: '준비되면 마치거나 되돌아가세요.',
  progress: '산책로 진행률',
  pause: '일시 정지',
  resume: '이어 하기',
  stop: '종료',
  finish: '마치기',
  turnBack: '되돌아가기',
  followLine: '끝까지 길을 따라가세요.',
  noHazards: '앞쪽에 알려진 장애물이 없어요',
  pinsAge: '핀 업데이트: {{age}}',
  pinsNotUpdating: '핀이 업데이트되지 않고 있어요',
  mayBeBlocked: '지나가지 못할 수 있어요.',
  pinSaved: '핀을 저장했어요. 고마워요.',
  viewPin: '핀 보기',
  locationDenied: '위치가 꺼져 있어 거리를 잴 수 없고 경고도 받을 수 없어요.',
  onlyWhileOpen:
    '백그라운드 위치가 꺼져 있어 앱이 화면에 열려 있을 때만 기록해요.',
  offline:
    '오프라인 상태예요. 산책은 휴대폰에 저장되지만 다른 사람의 새 핀은 받을 수 없어요.',
  signal: {
    searching: 'GPS를 찾는 중…',
    weak: 'GPS 신호가 약해요. 거리 측정과 경고가 멈췄어요.',
    lost: 'GPS 신호가 없어요. 거리 측정과 경고가 멈췄어요.',
    tooFast: '속도가 너무 빨라 산책 거리로 세지 않아요.',
  },
  end: {
    follow: {
      title: '산책을 마칠까요?',
      message: '지금까지 {{distance}} 이동했어요.',
      save: '산책 마치기',
      continue: '산책 계속',
    },
    record: {
      title: '기록을 종료할까요?',
      message: '{{distance}} 기록했어요. 이어서 산책로 이름을 정해 주세요.',
      save: '종료하고 저장',
      continue: '계속 기록',
    },
    tooShort: {
      title: '저장하기에는 너무 짧아요',
      message:
        '산책로는 {{minLength}} 이상이고 GPS 지점이 {{minPoints}}개 이상이어야 해요. 지금까지 {{distance}} 기록했어요.',
    },
    interrupted: {
      title: '산책을 이어 할까요?',
      message:
        '{{age}} 산책이 중단됐어요. 그때까지의 기록({{distance}})은 남아 있어요.',
    },
    discardTitle: '이 산책을 버릴까요?',
    discardMessage:
      '지금까지의 기록({{distance}})이 사라져요. 남긴 핀은 그대로 있어요.',
  },
  summary: {
    title: '산책 완료',
    duration: '걸린 시간',
    averageSpeed: '평균 속도',
    mapLabel: '지나온 길 지도',
    newBadge: '새 배지',
    uploading: '산책 기록을 보내는 중…',
    notSynced:
      '산책 기록은 휴대폰에 저장되어 있고 인터넷에 연결되면 보낼게요. 배지, 공유, 후기는 그다음에 가능해요.',
    questions: '다음 사람을 도와주세요',
    questionsHint: '지나온 핀이에요. 답해 주시면 최신 상태로 유지돼요.',
    backToMap: '지도로 돌아가기',
  },
};
