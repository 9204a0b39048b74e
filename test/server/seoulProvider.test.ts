import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { startSeoulService } from '../../dev/seoulService.ts';
import { createSeoulProvider } from '../../server/src/openData/seoul/provider.ts';
import { eastward, seoulRow } from '../support/cityData.ts';
import {
  asSeoul,
  SEOUL_KEY,
  startCityService,
} from '../support/cityService.ts';

const { signal: never } = new AbortController();
const rows = Array.from({ length: 2084 }, (_, id) =>
  seoulRow(String(id), eastward(0, 200, id * 10), {
    COT_VALUE_02: `${id + 1}m|`,
    COT_VALUE_05: '블록|',
  }),
);
const body = rows.slice(0, 3);

async function download(answer, signal = never) {
  const service = await startCityService(answer);
  try {
    return await createSeoulProvider(
      service.seoulEnv.OPEN_DATA_URL,
      SEOUL_KEY,
    ).download(signal);
  } finally {
    await service.close();
  }
}

test('the list is read page by page, and details row by row', async t => {
  const service = await startSeoulService(rows);
  t.after(service.close);
  const provider = createSeoulProvider(`${service.url}/`, service.key);
  const ids = rows.map(row => row.COT_CONTS_ID);
  assert.deepEqual(
    (await provider.download(never)).map(piece => piece.rowId),
    ids,
  );
  assert.deepEqual(
    await provider.fetchDetails(ids.slice(2, 22).reverse(), never),
    { width: '3m', surface: '블록' },
  );
  assert.deepEqual(await provider.fetchDetails(['1', 'gone'], never), {
    width: null,
    surface: null,
  });
  await assert.rejects(
    createSeoulProvider(service.url, 'expired').download(never),
    /HTTP 400.*APIKEY/,
  );
});

test('every form of a good reply is understood', async () => {
  for (const form of [
    { header: { resultCode: 200, TOTAL_COUNT: 3, PAGE_COUNT: 1 } },
    { head: { RETCODE: '0', TOTAL_COUNT: '3' } },
    { head: { RETCODE: 0 } },
    { head: { RETCODE: '0' }, header: { TOTAL_COUNT: '3', PAGE_COUNT: '1' } },
  ]) {
    assert.equal(
      (await download(() => ({ json: { ...form, body } }))).length,
      3,
    );
  }
  assert.deepEqual(await download(asSeoul([])), []);
});

function* endlessSpaces() {
  const chunk = Buffer.alloc(1024 * 1024, ' ');
  while (true) {
    yield chunk;
  }
}

const claiming = header => () => ({
  json: { header: { resultCode: '200', ...header }, body },
});

for (const [fault, answer, reason] of [
  ['too few rows', claiming({ TOTAL_COUNT: 4, PAGE_COUNT: 1 }), /3 of 4 rows/],
  [
    'the same page twice',
    claiming({ TOTAL_COUNT: 6, PAGE_COUNT: 2 }),
    /Page 2 repeats/,
  ],
  [
    'a failure on the second page',
    url =>
      url.searchParams.get('page_no') === '2'
        ? { status: 503, json: {} }
        : asSeoul(rows)(url),
    /HTTP 503/,
  ],
  [
    'an error code with HTTP 200',
    () => ({ json: { head: { RETCODE: '-1' }, body } }),
    /refused.*-1/,
  ],
  [
    'an error that quotes the key',
    url =>
      claiming({
        resultCode: '400',
        resultMessage: `No ${url.pathname} for ${SEOUL_KEY}`,
      })(),
    /refused/,
  ],
  ['a reply of null', () => ({ json: null }), /refused/],
  [
    'a web page',
    (url, response) => void response.end(`<html>${url}`),
    /not complete JSON/,
  ],
  [
    'a dropped connection',
    (_, response) => void response.write('{"body":[', () => response.destroy()),
    /did not answer in full/,
  ],
  [
    'a reply without end',
    (_, response) => void Readable.from(endlessSpaces()).pipe(response),
    /over 128 MB/,
  ],
]) {
  test(`${fault} fails the download, and the error holds no key`, () =>
    assert.rejects(download(answer), error => {
      assert.match(error.message, reason);
      assert.doesNotMatch(inspect(error), /7f3a9c/);
      return true;
    }));
}

test('a hanging download ends when it is called off', () => {
  const caller = new AbortController();
  return assert.rejects(
    download(
      (_, response) => void response.write('{', () => caller.abort()),
      caller.signal,
    ),
    /did not answer/,
  );
});

test('a request without a response times out after one minute', t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  return assert.rejects(
    download(() => void t.mock.timers.tick(60_000)),
    /timed out/,
  );
});
