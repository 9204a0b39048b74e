export const me = {
  editProfile: '프로필 수정',
  stats: {
    week: '이번 주',
    lifetime: '전체 기록',
    distance: '거리',
    walks: '산책 횟수',
    minutes: '시간(분)',
    since: '{{month}}부터 Evenway와 함께하고 있어요',
    streak_one: '1일 연속',
    streak_other: '{{count}}일 연속',
  },
  chart: {
    title: '최근 7일',
    caption: { km: '최근 7일(km)', mi: '최근 7일(마일)' },
    today: '오늘',
    noWalk: '산책 없음',
    empty: '최근 7일 동안 산책 기록이 없어요.\n산책을 마치면 여기에 표시돼요.',
  },
  badgeGrid: {
    title: '배지 · {{total}}개 중 {{earned}}개',
    locked: '미획득',
    earned: '획득',
    earnedOn: '{{date}} 획득',
    distanceLeft: '{{distance}} 남음',
    progress: {
      walks: '{{threshold}}회 중 {{progress}}회',
      streakDays: '{{threshold}}일 중 {{progress}}일',
      publishedTrails: '{{threshold}}개 중 {{progress}}개',
      pins: '핀 {{threshold}}개 중 {{progress}}개',
      confirmedPins: '{{threshold}}곳 중 {{progress}}곳',
    },
  },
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
  pending: '전송 대기: 아직 보내지 않았어요',
  refused: '전송 실패: 눌러서 이유를 확인하세요',
  openMap: '지도 열기',
  trails: {
    title: '내 산책로',
    importGpx: 'GPX 가져오기',
    recorded: '{{date}} 기록',
    imported: '{{date}} 가져옴',
    empty: '아직 만든 산책로가 없어요',
    emptyHint:
      '지도에서 산책을 기록해 산책로로 저장하거나, 파일에서 가져와 보세요.',
  },
  walks: {
    title: '산책 기록',
    untitled: { follow: '산책로 따라가기', record: '직접 기록한 산책' },
    empty: '아직 산책 기록이 없어요',
    emptyHint:
      '산책로를 따라가거나 직접 기록해 보세요. 이 목록은 나만 볼 수 있어요.',
  },
  pastWalk: {
    title: '산책 기록',
    noTrack: '움직임이 기록되지 않아 보여 드릴 경로가 없어요.',
    openTrail: '산책로 보기',
    privacy: '이 경로는 나만 볼 수 있어요.',
    deletion: {
      title: '이 산책 기록을 삭제할까요?',
      message:
        '누적 거리와 주간 순위에서 빠져요. 배지와 이 산책으로 만든 산책로는 남아요.',
    },
  },
  pins: {
    title: '내 핀',
    empty: '아직 남긴 핀이 없어요',
    emptyHint:
      '지나가기 불편한 곳을 만나면 핀을 남겨 다음 사람에게 알려 주세요.',
  },
  saved: {
    title: '저장한 산책로',
    summary_one: '산책로 1개, 저장 공간 {{megabytes}} MB 사용 중',
    summary_other: '산책로 {{count}}개, 저장 공간 {{megabytes}} MB 사용 중',
    pinsAge: '핀 확인: {{age}}',
    remove: '저장 해제',
    removeNamed: '{{name}} 저장 해제',
    removal: {
      title: '‘{{name}}’ 저장을 해제할까요?',
      message:
        '별표와 오프라인 지도가 지워져요. 인터넷에 연결돼 있으면 언제든 다시 저장할 수 있어요.',
    },
    empty: '아직 저장한 산책로가 없어요',
    emptyHint:
      '산책로의 별표를 누르면 지도와 핀까지 휴대폰에 저장돼, 인터넷 없이도 쓸 수 있어요.',
  },
  uploads: {
    title: '보낼 기록',
    refusedBanner_one: '보내지 못한 기록이 1건 있어요.',
    refusedBanner_other: '보내지 못한 기록이 {{count}}건 있어요.',
    review: '이유 보기',
    refusedHeading: '전송 실패',
    waitingHeading: '전송 대기',
    offline:
      '오프라인 상태예요. 기록은 휴대폰에 안전하게 보관했다가 인터넷에 연결되면 보낼게요.',
    kind: {
      walk: '산책',
      trail: '산책로',
      pin: '핀',
      pinRemoval: '핀 삭제 요청',
      photo: '핀 사진',
    },
    status: {
      offline: '인터넷 연결을 기다리는 중',
      sending: '보내는 중…',
      queued: '차례를 기다리는 중',
      afterWalk: '산책 기록을 보낸 뒤에 보낼게요',
      afterPin: '핀을 보낸 뒤에 보낼게요',
      retrying: '아직 보내지 못했어요. 계속 시도할게요.',
    },
    retryNamed: '{{name}} 다시 시도',
    discardNamed: '{{name}} 버리기',
    discardTitle: '‘{{name}}’ 항목을 버릴까요?',
    discardMessage: {
      walk: '이 휴대폰에만 있는 산책 기록이에요. 이 산책으로 만든 산책로와 함께 사라져요.',
      trail: '이 휴대폰에만 있는 산책로라 버리면 사라져요. 산책 기록은 남아요.',
      pin: '이 휴대폰에만 있는 핀이에요. 사진과 함께 사라져요.',
      pinRemoval:
        '핀이 지도에 남을 수 있어요. ‘내 핀’에서 다시 삭제할 수 있어요.',
      photo: '핀은 남고 이 사진만 빠져요.',
    },
    empty: '모두 보냈어요',
    emptyHint:
      '인터넷이 안 될 때 남긴 산책, 산책로, 핀은 다시 연결될 때까지 여기에 보관돼요.',
  },
};
