import { MAX_PHOTO_PIXELS } from '@evenway/core';
import type { RefusalTable } from './refusalTable.ts';

const MEGAPIXELS = MAX_PHOTO_PIXELS / 1e6;

export const photoRefusals = {
  notAPhoto: {
    status: 415,
    en: 'This file is not a photo that we can read. Use a whole JPEG, PNG or WebP image.',
    ko: '읽을 수 있는 사진이 아니에요. 손상되지 않은 JPEG, PNG 또는 WebP 이미지를 사용해 주세요.',
  },
  heicPhoto: {
    status: 415,
    en: 'HEIC photos cannot be read. Save it as a JPEG and try again.',
    ko: 'HEIC 사진은 읽을 수 없어요. JPEG로 저장한 뒤 다시 시도해 주세요.',
  },
  tooManyPixels: {
    status: 413,
    en: `This photo is too large. The limit is ${MEGAPIXELS} megapixels.`,
    ko: `사진이 너무 커요. ${MEGAPIXELS}메가픽셀까지 올릴 수 있어요.`,
  },
  photoUnknown: {
    status: 400,
    en: 'That photo is not an unused upload of yours. Upload it again.',
    ko: '직접 올린 뒤 아직 쓰지 않은 사진만 붙일 수 있어요. 사진을 다시 올려 주세요.',
  },
  storageFull: {
    status: 507,
    en: 'The server cannot store photos just now. Try again later.',
    ko: '지금은 서버에 사진을 저장할 수 없어요. 나중에 다시 시도해 주세요.',
  },
} satisfies RefusalTable;
