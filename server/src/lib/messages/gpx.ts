import type { RefusalTable } from './refusalTable.ts';

export const gpxRefusals = {
  gpxWrongFormat: {
    status: 400,
    en: 'This is not a GPX file. In the app that made it, export the route as GPX, without zipping it.',
    ko: 'GPX 파일이 아니에요. 경로를 만든 앱에서 압축하지 않은 GPX로 내보내 주세요.',
  },
  gpxEmpty: {
    status: 400,
    en: 'This file is empty. Download or export the GPX file again.',
    ko: '빈 파일이에요. GPX 파일을 다시 내려받거나 내보내 주세요.',
  },
  gpxTruncated: {
    status: 400,
    en: 'This GPX file is cut short, so the route is incomplete. Download or export it again.',
    ko: 'GPX 파일이 중간에 끊겨 있어요. 다시 내려받거나 내보내 주세요.',
  },
  gpxMalformed: {
    status: 400,
    en: 'This GPX file is damaged: its XML is not valid near line {{line}}. Export it again.',
    ko: 'GPX 파일이 손상됐어요. {{line}}번째 줄 근처의 XML이 올바르지 않아요. 다시 내보내 주세요.',
  },
  gpxInvalidPoint: {
    status: 400,
    en: 'The point on line {{line}} of this GPX file has no valid latitude and longitude.',
    ko: 'GPX 파일의 {{line}}번째 줄에 있는 지점의 위도와 경도가 올바르지 않아요.',
  },
  gpxEntities: {
    status: 400,
    en: 'This file declares XML entities, which are not accepted. Export it again as plain GPX.',
    ko: 'XML 엔티티를 선언한 파일은 읽을 수 없어요. 일반 GPX로 다시 내보내 주세요.',
  },
  gpxTooDeep: {
    status: 400,
    en: 'This GPX file is nested more than {{max}} levels deep. Export it again as plain GPX.',
    ko: 'GPX 파일이 {{max}}단계보다 깊게 중첩되어 있어요. 일반 GPX로 다시 내보내 주세요.',
  },
  gpxTooManyLines: {
    status: 413,
    en: 'This GPX file holds more than {{max}} separate lines. Export only the route that you need.',
    ko: 'GPX 파일에 경로가 {{max}}개보다 많아요. 필요한 경로만 내보내 주세요.',
  },
} satisfies RefusalTable;
