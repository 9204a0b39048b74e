import { once } from 'node:events';
import { createServer } from 'node:http';
import { answerAsSeoul } from '../../dev/seoulService.ts';

// It needs percent-encoding, as real keys may.
export const SEOUL_KEY = 'theme/key+7f3a9c==';

/**
 * A city's service on loopback, whose `answer` a test may replace at any time.
 * An answer is `{status?, json}`, or nothing if it wrote the response itself.
 */
export async function startCityService(answer) {
  const server = createServer(async (request, response) => {
    const url = new URL(`${service.origin}${request.url}`);
    service.requests.push(url);
    const reply = await service.answer(url, response);
    if (reply) {
      response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.json));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const service = {
    origin,
    seoulEnv: {
      OPEN_DATA_URL: `${origin}/openapi/v5`,
      OPEN_DATA_KEY: SEOUL_KEY,
    },
    answer,
    requests: [],
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return service;
}

export const asSeoul = rows => url => answerAsSeoul(rows, SEOUL_KEY, url);

export const asArcGis = (features, pageSize) => url => {
  const offset = Number(url.searchParams.get('resultOffset'));
  const hasMore = offset + pageSize < features.length;
  return {
    json: {
      type: 'FeatureCollection',
      features: features.slice(offset, offset + pageSize),
      ...(hasMore && { properties: { exceededTransferLimit: true } }),
    },
  };
};
