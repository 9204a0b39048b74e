import { z } from 'zod';
import {
  createJsonReader,
  MAX_PAGES,
  quote,
  type JsonReader,
} from '../jsonReader.ts';
import { ProviderError, type Provider } from '../provider.ts';
import { readText } from '../values.ts';
import { readSeoulDetails } from './details.ts';
import { readSeoulRows, type SeoulRow } from './rows.ts';

const WALKWAY_THEME = '11102801';
const PAGE_SIZE = 1000;
const DETAIL_CALLS_AT_ONCE = 8;
// Success in the current form and in the older one, and "no rows".
const ANSWERED_CODES = ['200', '0', '100'];

// A search for the empty name returns the whole theme, whatever the radius.
const WHOLE_THEME = {
  page_size: String(PAGE_SIZE),
  coord_x: '126.978462',
  coord_y: '37.566501',
  distance: '50000',
  search_type: '1',
  search_name: '',
  content_id: '',
  subcate_id: '',
};

const fields = z.custom<SeoulRow>(value => value instanceof Object);
const replySchema = z.object({
  header: fields.nullish(),
  head: fields.nullish(),
  body: z.array(fields).catch([]),
});

interface Page {
  rows: SeoulRow[];
  totalCount: number | null;
  pageCount: number | null;
}

function readCount(value: unknown): number | null {
  const count = Number(readText(value) ?? NaN);
  return Number.isInteger(count) ? count : null;
}

function isLast(page: Page, pageNo: number, rowCount: number): boolean {
  if (page.rows.length === 0) {
    return true;
  }
  if (page.pageCount !== null) {
    return pageNo >= page.pageCount;
  }
  return page.totalCount === null
    ? page.rows.length < PAGE_SIZE
    : rowCount >= page.totalCount;
}

/** Smart Seoul Map's walkway theme. `url` is the address up to the key. */
export function createSeoulProvider(url: string, key: string): Provider {
  const contentsUrl = `${url.replace(/\/$/, '')}/${encodeURIComponent(key)}/public/themes/contents`;

  async function ask(
    read: JsonReader,
    call: 'ko' | 'detail',
    query: Record<string, string>,
  ): Promise<Page> {
    const search = new URLSearchParams({ theme_id: WALKWAY_THEME, ...query });
    const { status, json } = await read(
      new URL(`${contentsUrl}/${call}?${search}`),
    );
    const reply = replySchema.safeParse(json).data;
    const header = { ...reply?.head, ...reply?.header };
    const code = readText(header.resultCode ?? header.RETCODE) ?? '';
    if (!reply || status !== 200 || !ANSWERED_CODES.includes(code)) {
      const reason = quote(header.resultMessage ?? code, [key]);
      throw new ProviderError(
        `The service refused (HTTP ${status}): ${reason}`,
      );
    }
    return {
      rows: reply.body,
      totalCount: readCount(header.TOTAL_COUNT),
      pageCount: readCount(header.PAGE_COUNT),
    };
  }

  async function listRows(read: JsonReader): Promise<SeoulRow[]> {
    const pages: Page[] = [];
    const earlierIds = new Set<string>();
    let rowCount = 0;
    for (let pageNo = 1; pageNo <= MAX_PAGES; pageNo++) {
      const query = { ...WHOLE_THEME, page_no: String(pageNo) };
      const page = await ask(read, 'ko', query);
      const ids = page.rows.flatMap(row => readText(row.COT_CONTS_ID) ?? []);
      // The count would still add up, with another row missing in its place.
      if (ids.some(id => earlierIds.has(id))) {
        throw new ProviderError(`Page ${pageNo} repeats an earlier row.`);
      }
      ids.forEach(id => earlierIds.add(id));
      pages.push(page);
      rowCount += page.rows.length;
      if (isLast(page, pageNo, rowCount)) {
        const promised = pages
          .map(({ totalCount }) => totalCount ?? rowCount)
          .find(count => count !== rowCount);
        if (promised !== undefined) {
          throw new ProviderError(`${rowCount} of ${promised} rows arrived.`);
        }
        return pages.flatMap(({ rows }) => rows);
      }
    }
    throw new ProviderError(`The data has over ${MAX_PAGES} pages.`);
  }

  return {
    async download(signal) {
      return readSeoulRows(await listRows(createJsonReader(signal)));
    },

    async fetchDetails(rowIds, signal) {
      const read = createJsonReader(signal);
      const pages: Page[] = [];
      while (pages.length < rowIds.length) {
        const calls = rowIds
          .slice(pages.length, pages.length + DETAIL_CALLS_AT_ONCE)
          .map(id => ask(read, 'detail', { conts_id: id }));
        pages.push(...(await Promise.all(calls)));
      }
      return readSeoulDetails(pages.map(({ rows }) => rows[0] ?? {}));
    },
  };
}
