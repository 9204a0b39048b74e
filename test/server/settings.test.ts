import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { readEnvFile } from '../../server/src/lib/envFile.ts';
import { readSettings, SETTING_NAMES } from '../../server/src/lib/settings.ts';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const REQUIRED_ENV = {
  DATABASE_URL: 'postgresql://evenway@localhost/evenway',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Evenway <hello@example.com>',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  const { host, trustProxy } = readSettings(REQUIRED_ENV);
  assert.deepEqual([host, trustProxy], ['127.0.0.1', 0]);
});

test('a blank variable takes its default', () => {
  assert.deepEqual(
    readSettings({ ...REQUIRED_ENV, PORT: ' ' }),
    readSettings(REQUIRED_ENV),
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  const { publicUrl } = readSettings({
    ...REQUIRED_ENV,
    PUBLIC_URL: 'https://walk.example.com/',
  });
  assert.equal(publicUrl, 'https://walk.example.com');
});

for (const name of Object.keys(REQUIRED_ENV)) {
  test(`${name} is required`, () => {
    assert.throws(() => readSettings({ ...REQUIRED_ENV, [name]: undefined }), {
      message: new RegExp(`^${name} is missing\\. Set it to .+`),
    });
  });
}

for (const [name, value] of Object.entries({
  DATABASE_URL: 'mysql://root:hunter2@localhost',
  JWT_SECRET: 'hunter2',
  SMTP_URL: 'localhost:25',
  MAIL_FROM: 'nobody',
  HOST: 'http://localhost',
  PORT: '70000',
  PUBLIC_URL: 'localhost',
  OPEN_DATA_PROVIDER: 'busan',
  CITY_HALL: '126.9,37.5',
  CITY_TIME_ZONE: '+09:00',
  TRUST_PROXY: 'true',
  RATE_LIMIT_FACTOR: '2,5',
})) {
  test(`the error for an invalid ${name} names it without quoting its value`, () => {
    assert.throws(
      () => readSettings({ ...REQUIRED_ENV, [name]: value }),
      ({ message }: Error) =>
        message.startsWith(`${name} is not valid.`) && !message.includes(value),
    );
  });
}

test('the geojson provider requires OPEN_DATA_URL', () => {
  assert.throws(
    () => readSettings({ ...REQUIRED_ENV, OPEN_DATA_PROVIDER: 'geojson' }),
    /OPEN_DATA_URL is missing/,
  );
});

const directory = mkdtempSync(join(tmpdir(), 'evenway-env-'));
after(() => rmSync(directory, { recursive: true }));

for (const encoding of ['utf8', 'utf16le'] as const) {
  test(`a .env file in ${encoding} with a BOM and CRLF is read`, () => {
    const path = join(directory, encoding);
    writeFileSync(path, '\uFEFFPORT = 80\r\nMEDIA_DIR="사진"\r\n', encoding);
    assert.deepEqual(
      { ...readEnvFile(path) },
      { PORT: '80', MEDIA_DIR: '사진' },
    );
  });
}

for (const file of ['.env.example', 'docs/settings.md']) {
  test(`${file} lists every setting`, () => {
    const words = readFileSync(join(PROJECT_DIRECTORY, file), 'utf8').split(
      /\W+/,
    );
    assert.deepEqual(
      SETTING_NAMES.filter(name => !words.includes(name)),
      [],
    );
  });
}

test('an unedited copy of .env.example sets nothing', () => {
  assert.deepEqual(
    Object.keys(readEnvFile(join(PROJECT_DIRECTORY, '.env.example'))),
    [],
  );
});
