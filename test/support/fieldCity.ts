import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { asSeoul, startCityService } from './cityService.ts';
import { pollUntil } from './pollUntil.ts';
import { startTestServer } from './testServer.ts';

export function resolveFieldPath(...segments) {
  assert.ok(process.env.FIELD_DATA_DIR, 'FIELD_DATA_DIR is not set');
  return join(process.env.FIELD_DATA_DIR, ...segments);
}

export const readFieldJson = (...segments) =>
  JSON.parse(readFileSync(resolveFieldPath(...segments), 'utf8'));

/**
 * Starts the real server against a mock provider that runs `handler`, with the
 * settings from `buildEnv(service)`. Resolves once the map and trail imports end.
 */
export async function startFieldCity(handler, buildEnv) {
  const service = await startCityService(handler);
  const server = await startTestServer({ env: buildEnv(service) });
  after(() => server.close().finally(service.close));
  await server.context.streetMap.imported();
  const user = await server.signUp({ mobilityProfile: 'wheelchair' });
  const { cityHall } = await user.call('city');
  const nearbyReply = await pollUntil(
    () => user.call('nearbyTrails', cityHall),
    reply => reply.cityTrails !== 'loading',
  );

  return {
    service,
    server,
    /** Has the wheelchair profile. */
    user,
    /** The recommendations at the city hall. */
    nearbyReply,

    /** Returns the `trail` call's reply, `{trail, landmarks, ...}`, for every imported trail. */
    async listTrailDetails() {
      const rows = await server.sql(
        `SELECT id FROM trail WHERE origin = 'city' ORDER BY external_id`,
      );
      return Promise.all(
        rows.map(({ id }) => user.call('trail', { trailId: id })),
      );
    },
  };
}

/** The saved sample of Seoul's walkways, on Seoul's map. */
export const startFieldSeoul = () =>
  startFieldCity(
    asSeoul(readFieldJson('seoul', 'walkways.json').body),
    service => ({
      ...service.seoulEnv,
      TILES_PATH: resolveFieldPath('seoul', 'map.pmtiles'),
    }),
  );
