import {
  MAX_PIN_ACCURACY_M,
  MAX_PIN_PHOTOS,
  MAX_TRAIL_POINTS,
  MAX_WALK_FIXES,
  TEXT_LIMITS as LIMITS,
} from '../rules/limits.ts';
import type { FieldProblem } from './messages.en.ts';

export const fieldProblemsKo: Record<FieldProblem, string> = {
  nickname: `닉네임은 ${LIMITS.nickname.min}~${LIMITS.nickname.max}자로 입력해 주세요.`,
  trailName: `이름은 ${LIMITS.trailName.min}~${LIMITS.trailName.max}자로 입력해 주세요.`,
  description: `설명은 ${LIMITS.description.max}자까지 쓸 수 있어요.`,
  pinNote: `메모는 ${LIMITS.pinNote.max}자까지 쓸 수 있어요.`,
  comment: `댓글은 ${LIMITS.comment.max}자까지 쓸 수 있어요.`,
  review: `후기는 ${LIMITS.review.max}자까지 쓸 수 있어요.`,
  caption: `한마디는 ${LIMITS.caption.max}자까지 쓸 수 있어요.`,
  reportNote: `자세한 내용은 ${LIMITS.reportNote.max}자까지 쓸 수 있어요.`,
  search: `검색어를 ${LIMITS.search.min}~${LIMITS.search.max}자로 입력해 주세요.`,
  characters:
    '보이지 않거나 깨진 글자가 있어요. 붙여 넣지 말고 직접 입력해 주세요.',
  email: 'name@example.com 형식의 이메일 주소를 입력해 주세요.',
  code: '이메일로 받은 숫자 여섯 자리를 입력해 주세요.',
  mobilityProfile:
    '휠체어, 보행기·지팡이, 유아차, 일반 중에서 이동 방식을 골라 주세요.',
  category: '어떤 장애물인지 골라 주세요.',
  rating: '별점을 1~5개 중에서 골라 주세요.',
  reportReason: '신고 사유를 골라 주세요.',
  emptyComment: '내용을 먼저 입력해 주세요.',
  photoCount: `핀 하나에 사진은 ${MAX_PIN_PHOTOS}장까지 올릴 수 있어요.`,
  photoUrl: '사진을 올린 뒤 받은 주소를 보내 주세요.',
  accuracy: `위치 오차가 ${MAX_PIN_ACCURACY_M} m 이하여야 해요. GPS 신호가 좋아질 때까지 기다려 주세요.`,
  id: 'ID는 UUID 형식으로 보내 주세요.',
  lat: '위도는 -90에서 90 사이로 보내 주세요.',
  lng: '경도는 -180에서 180 사이로 보내 주세요.',
  bbox: '범위는 서,남,동,북 순서의 도 단위로 보내 주세요.',
  time: '시각은 2027-01-07T09:30:00+09:00처럼 초와 UTC 시차가 있는 ISO 8601 형식으로 보내 주세요.',
  endedAt: '끝난 산책에는 시작 시각보다 이르지 않은 종료 시각이 필요해요.',
  path: `경도가 먼저 오는 점 2~${MAX_TRAIL_POINTS}개의 GeoJSON LineString을 보내 주세요.`,
  fixCount: `산책 하나에는 GPS 지점을 ${MAX_WALK_FIXES}개까지 담을 수 있어요.`,
  trailSource: 'walkId와 path 중 하나만 보내 주세요.',
  cursor: '이전 페이지의 nextCursor를 보내거나 비워 두세요.',
};
