import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface SeoulService {
  /** For `OPEN_DATA_URL`. */
  url: string;
  /** For `OPEN_DATA_KEY`. */
  key: string;
  close(): Promise<void>;
}

interface SeoulReply {
  status: number;
  json: { header: Record<string, string>; body: object[] };
}

const THEME_ID = '11102801';
const CALL_PATH =
  /^\/openapi\/v5\/([^/]+)\/public\/themes\/contents\/(ko|detail)$/;
const DETAIL_ONLY_FIELD = /^COT_(VALUE_0[245]|CONTS_GEOM)$/;

function refusal(status: number, resultMessage: string): SeoulReply {
  const header = { resultCode: String(status), resultMessage };
  return { status, json: { header, body: [] } };
}

function page(rows: readonly object[], no: number, size: number): SeoulReply {
  const header = {
    resultCode: rows.length > 0 ? '200' : '100',
    TOTAL_COUNT: String(rows.length),
    PAGE_COUNT: String(Math.ceil(rows.length / size)),
    PAGE_NO: String(no),
    PAGE_SIZE: String(size),
  };
  const body = rows.slice((no - 1) * size, no * size);
  return { status: 200, json: { header, body } };
}

function withoutDetails(row: object): object {
  return Object.fromEntries(
    Object.entries(row).filter(([field]) => !DETAIL_ONLY_FIELD.test(field)),
  );
}

/** What Smart Seoul Map would answer if its walkway theme held these rows. */
export function answerAsSeoul(
  rows: readonly object[],
  key: string,
  { pathname, searchParams }: URL,
): SeoulReply {
  const [, givenKey, call] = CALL_PATH.exec(pathname) ?? [];
  if (!call) {
    return refusal(404, 'Not Found');
  }
  if (givenKey !== encodeURIComponent(key)) {
    return refusal(
      400,
      '요청하신 APIKEY를 확인해 주세요(미발급, 미승인, 종료등)',
    );
  }
  if (searchParams.get('theme_id') !== THEME_ID) {
    return refusal(400, '요청하신 테마는 허용하지 않습니다.');
  }
  if (call === 'detail') {
    const id = searchParams.get('conts_id');
    const found = rows.filter(
      row => 'COT_CONTS_ID' in row && row.COT_CONTS_ID === id,
    );
    return page(found, 1, 1);
  }
  const { status, json } = page(
    rows,
    Number(searchParams.get('page_no') ?? 1),
    Number(searchParams.get('page_size') ?? 10),
  );
  return { status, json: { ...json, body: json.body.map(withoutDetails) } };
}

/** A stand-in for Smart Seoul Map on a free loopback port. */
export async function startSeoulService(
  rows: readonly object[],
): Promise<SeoulService> {
  const key = randomBytes(16).toString('hex');
  const server = createServer((request, response) => {
    const url = new URL(`http://127.0.0.1${request.url}`);
    const { status, json } = answerAsSeoul(rows, key, url);
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/openapi/v5`,
    key,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
