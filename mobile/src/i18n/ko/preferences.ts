export const preferences = {
  title: '설정',
  offline:
    '오프라인 상태예요. 이동 방식, 알림, 계정은 인터넷에 연결되면 바꿀 수 있어요.',
  notifications: {
    label: '알림',
    on: '친구 요청과 수락, 내 핀에 달린 댓글을 알려 드려요.',
    off: '알림을 보내지 않아요. 친구 요청은 친구 탭에서 볼 수 있어요.',
  },
  voice: {
    label: '음성 안내',
    on: '산책 중에 방향과 경고를 음성으로 알려 드려요.',
    off: '방향과 경고를 음성 없이 화면과 진동으로만 알려 드려요.',
  },
  system: '자동',
  systemHint: '자동을 고르면 휴대폰 설정을 따라요.',
  theme: { label: '화면 테마', light: '밝게', dark: '어둡게' },
  language: { label: '언어', en: 'English', ko: '한국어' },
  units: { label: '거리 단위', km: '킬로미터', mi: '마일' },
  account: {
    title: '계정',
    email: '로그인한 이메일',
    export: '내 데이터 모두 내보내기',
    exporting: '파일 만드는 중…',
    exportHint:
      '산책한 경로를 포함해 Evenway에 저장된 내 정보를 파일 하나로 받아요.',
    exportFileName: 'Evenway 내 데이터',
  },
  credits: {
    title: '출처',
    map: '지도, 계단, 화장실, 벤치',
    cityTrails: '시 제공 산책로와 주의 구간',
    cityFallback: '시 공공데이터 서비스',
    community: '커뮤니티 산책로, 핀, 후기',
    communitySource: 'Evenway 이용자 여러분',
    design: '글꼴과 아이콘',
    designSource:
      'Comfortaa (SIL Open Font License 1.1), Material Design Icons (Apache License 2.0)',
  },
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    message: '다시 로그인하려면 {{email}} 주소로 인증 코드를 받아야 해요.',
    uploads_one:
      '아직 보내지 못한 기록이 1건 있어요. 이 휴대폰에서 다시 로그인할 때까지 보관돼요.',
    uploads_other:
      '아직 보내지 못한 기록이 {{count}}건 있어요. 이 휴대폰에서 다시 로그인할 때까지 보관돼요.',
    walk: '진행 중인 산책이 멈춰요. 이 휴대폰에서 다시 로그인하면 이어서 할 수 있어요.',
  },
  deletion: {
    label: '계정 삭제',
    title: '계정을 삭제할까요?',
    warning: '삭제하면 되돌릴 수 없어요.',
    removedTitle: '삭제되는 것',
    removed:
      '프로필, 산책 기록, 산책로, 게시물, 후기, 좋아요, 배지, 친구, 사진과 이 휴대폰에서 아직 보내지 못한 기록',
    retainedTitle: '남는 것',
    retained:
      '다른 사람이 계속 안내받을 수 있도록 핀의 위치와 종류는 남아요. 내 이름, 메모, 사진은 핀에서 지워져요.',
    confirm: '내 계정 삭제',
  },
  removePhoto: '사진 지우기',
};
