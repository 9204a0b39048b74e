import type { RefusalTable } from './refusalTable.ts';

export const generalRefusals = {
  invalid: {
    status: 400,
    en: '{{field}}: {{problem}}',
    ko: '{{field}}: {{problem}}',
  },
  badJson: {
    status: 400,
    en: 'Send a JSON object in UTF-8, with Content-Type: application/json.',
    ko: 'UTF-8 JSON 객체를 Content-Type: application/json으로 보내 주세요.',
  },
  tooDeep: {
    status: 400,
    en: 'The JSON is nested more than {{levels}} levels deep.',
    ko: 'JSON이 {{levels}}단계보다 깊게 중첩되어 있어요.',
  },
  badRequest: {
    status: 400,
    en: 'The request could not be read. Check its address and headers, then try again.',
    ko: '요청을 읽을 수 없어요. 주소와 헤더를 확인한 뒤 다시 시도해 주세요.',
  },
  fileNeeded: {
    status: 400,
    en: 'Send one whole file as multipart/form-data, in the field "{{field}}".',
    ko: '파일 하나를 multipart/form-data의 "{{field}}" 필드에 담아 보내 주세요.',
  },
  notFound: {
    status: 404,
    en: 'This is not available. It may have been deleted, or not shared with you.',
    ko: '찾을 수 없어요. 삭제되었거나 공개되지 않았을 수 있어요.',
  },
  noSuchCall: {
    status: 404,
    en: 'There is nothing at this address. Check its method and path.',
    ko: '이 주소에는 아무것도 없어요. 메서드와 경로를 확인해 주세요.',
  },
  notYours: {
    status: 403,
    en: 'Only the person who made this can change it.',
    ko: '만든 사람만 바꿀 수 있어요.',
  },
  idTaken: {
    status: 409,
    en: 'This id is already in use. Send it again with a new one.',
    ko: '이미 사용 중인 ID예요. 새 ID로 다시 보내 주세요.',
  },
  deleted: {
    status: 410,
    en: 'This was deleted, so it was not saved again.',
    ko: '이미 삭제된 항목이라 다시 저장하지 않았어요.',
  },
  tooLarge: {
    status: 413,
    en: 'This is too large. The limit is {{limit}}.',
    ko: '용량이 너무 커요. {{limit}}까지 보낼 수 있어요.',
  },
  tooManyValues: {
    status: 413,
    en: 'The JSON holds more than {{limit}} values. Send fewer points.',
    ko: 'JSON에 값이 {{limit}}개보다 많아요. 지점 수를 줄여서 보내 주세요.',
  },
  tooManyRequests: {
    status: 429,
    en: 'Too many tries. Wait {{minutes}} min, then try again.',
    ko: '요청이 너무 많아요. {{minutes}}분 뒤에 다시 시도해 주세요.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on our side. Try again in a moment.',
    ko: '서버에 문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요.',
  },
  unavailable: {
    status: 503,
    en: 'The service is not available just now. Try again in a moment.',
    ko: '지금은 서비스를 이용할 수 없어요. 잠시 뒤에 다시 시도해 주세요.',
  },
} satisfies RefusalTable;
