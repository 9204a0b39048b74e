import { fieldProblemsEn, fieldProblemsKo } from '@evenway/core';

const en = {
  ...fieldProblemsEn,
  wrongType: 'Give a value of type {{expected}}.',
  notAChoice: 'Give one of: {{choices}}.',
  tooSmall: 'This is too small or too short. The least allowed is {{limit}}.',
  tooBig: 'This is too large or too long. The most allowed is {{limit}}.',
  badValue: 'This is not in the expected form.',
  future: "This time is in the future. Check the phone's date and time.",
  staleFixes:
    'The GPS points must be in time order and no older than startedAt. Give timeMs in milliseconds since 1970, and check the UTC offset of startedAt.',
};

export type FieldText = keyof typeof en;

const ko: Record<FieldText, string> = {
  ...fieldProblemsKo,
  wrongType: '{{expected}} 형식의 값을 보내 주세요.',
  notAChoice: '다음 중 하나를 보내 주세요: {{choices}}.',
  tooSmall: '너무 작거나 짧아요. 최솟값: {{limit}}.',
  tooBig: '너무 크거나 길어요. 최댓값: {{limit}}.',
  badValue: '형식이 올바르지 않아요.',
  future: '미래의 시각이에요. 휴대폰의 날짜와 시간을 확인해 주세요.',
  staleFixes:
    'GPS 지점은 시간순이어야 하고 startedAt보다 이를 수 없어요. timeMs는 1970년 기준 밀리초로 보내고, startedAt의 UTC 시차를 확인해 주세요.',
};

export const fieldTexts = { en, ko };
