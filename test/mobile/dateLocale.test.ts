import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectDateLocale } from '../../mobile/src/store/preferences/slice.ts';
import { createTestApp, installTestHooks } from '../support/testApp.ts';

installTestHooks();

for (const [phoneLocale, expected] of [
  ['en-GB', 'en-GB'],
  ['ko_KR', 'ko-KR'],
  ['zh-Hant-HK', 'en-HK'],
  ['en', 'en'],
]) {
  test(`the phone locale ${phoneLocale} formats dates as ${expected}`, async () => {
    const app = createTestApp();
    app.phone.locale = phoneLocale;
    await app.launch();
    assert.equal(app.select(selectDateLocale), expected);
  });
}
