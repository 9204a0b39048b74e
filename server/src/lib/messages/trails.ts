import {
  MAX_TRAIL_LENGTH_M,
  MAX_TRAIL_POINTS,
  MIN_RECORDING_POINTS,
  MIN_TRAIL_LENGTH_M,
} from '@evenway/core';
import type { RefusalTable } from './refusalTable.ts';

const MAX_KM = MAX_TRAIL_LENGTH_M / 1000;

export const trailRefusals = {
  recordingTooShort: {
    status: 400,
    en: `A recording must be at least ${MIN_TRAIL_LENGTH_M} m long, with ${MIN_RECORDING_POINTS} GPS points or more.`,
    ko: `기록은 ${MIN_TRAIL_LENGTH_M} m 이상이고 GPS 지점이 ${MIN_RECORDING_POINTS}개 이상이어야 저장할 수 있어요.`,
  },
  trailTooShort: {
    status: 400,
    en: `A trail must be at least ${MIN_TRAIL_LENGTH_M} m long, not counting hidden ends.`,
    ko: `산책로는 양 끝을 숨긴 뒤에도 ${MIN_TRAIL_LENGTH_M} m 이상이어야 해요.`,
  },
  trailTooLong: {
    status: 400,
    en: `A trail can be up to ${MAX_KM} km long, with up to ${MAX_TRAIL_POINTS} points.`,
    ko: `산책로는 길이 ${MAX_KM} km, 지점 ${MAX_TRAIL_POINTS}개까지 저장할 수 있어요.`,
  },
  trailOffMap: {
    status: 400,
    en: 'The map cannot show a trail that lies near a pole or crosses the 180th meridian.',
    ko: '극지방에 있거나 경도 180도선을 지나는 산책로는 지도에 표시할 수 없어요.',
  },
  trimNeeded: {
    status: 400,
    en: "Choose whether to hide or keep the trail's ends before sharing it.",
    ko: '공유하기 전에 산책로의 양 끝을 숨길지 그대로 둘지 골라 주세요.',
  },
  cityTrailReadOnly: {
    status: 403,
    en: "The city's trails cannot be changed or deleted.",
    ko: '시에서 제공한 산책로는 바꾸거나 삭제할 수 없어요.',
  },
  walkNotFinished: {
    status: 409,
    en: 'Finish the walk before making a trail of it.',
    ko: '산책을 마친 뒤에 산책로로 만들 수 있어요.',
  },
  walkTooLong: {
    status: 400,
    en: `A walk can be up to ${MAX_KM} km long.`,
    ko: `산책은 ${MAX_KM} km까지 저장할 수 있어요.`,
  },
  tooManySaved: {
    status: 409,
    en: 'You can save up to {{limit}} trails. Remove one first.',
    ko: '산책로는 {{limit}}개까지 저장할 수 있어요. 먼저 하나를 빼 주세요.',
  },
} satisfies RefusalTable;
