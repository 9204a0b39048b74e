import { fieldProblemsEn, fieldProblemsKo } from '@evenway/core';

const en = {
  ...fieldProblemsEn,
  wrongType: 'Give a value of type {{expected}}.',
  notAChoice: 'Give one of: {{choices}}.',
  tooSmall: 'This is too small or too short. The least allowed is {{limit}}.',
  tooBig: 'This is too large or too long. The most allowed is {{limit}}.',
  badValue: 'This is not in the expected form.',
  future: "This time is in the future. Check the phone's date and time.",
};

export type FieldText = keyof typeof en;

const ko: Record<FieldText, string> = {
  ...fieldProblemsKo,
  wrongType: '{{expected}} 형식의 값을 보내 주세요.',
  notAChoice: '다음 중 하나를 보내 주세요: {{choices}}.',
  tooSmall: '너무 작거나 짧아요. 최솟값: {{limit}}.',
  tooBig: '너무 크거나 길어요. 최댓값: {{limit}}.',
  badValue: '형식이 올바르지 않아요.',
  future: '미래의 시각이에요. 휴대전화의 날짜와 시간을 확인해 주세요.',
};

export const fieldTexts = { en, ko };
