import { CITY_HALL } from './cityData.ts';
import { startCityService } from './cityService.ts';
import { pollUntil } from './pollUntil.ts';
import { startTestServer } from './testServer.ts';

/** Wraps `handler` so that it does not respond until `release` is called. */
export function deferHandler(handler) {
  let release;
  let onRequest;
  const released = new Promise(resolve => (release = resolve));
  return {
    release,
    requested: new Promise(resolve => (onRequest = resolve)),
    async handler(url) {
      onRequest();
      await released;
      return handler(url);
    },
  };
}

/** Starts the real server with a manual clock, a wheelchair user and a mock provider that runs `handler`. */
export async function startCity(t, handler, env = {}) {
  let nowMs = Date.now();
  const service = await startCityService(handler);
  t.after(service.close);
  const server = await startTestServer({
    env: { ...service.seoulEnv, ...env },
    now: () => nowMs,
  });
  t.after(server.close);
  const user = await server.signUp({ mobilityProfile: 'wheelchair' });

  const getNearby = (target = server) =>
    target.as(user).call('nearbyTrails', CITY_HALL);
  const getRefreshLogs = () =>
    server.logs.filter(line => line.includes('City trails refresh'));
  const advanceClock = durationMs => void (nowMs += durationMs);

  return {
    service,
    server,
    user,
    getNearby,
    advanceClock,

    /** Like `getNearby`, but retries while the first import is in progress. */
    waitForNearby: (target = server) =>
      pollUntil(
        () => getNearby(target),
        reply => reply.cityTrails !== 'loading',
      ),

    /** Advances the clock by `durationMs`, triggers a refresh and returns its log entry. */
    async refreshAfter(durationMs) {
      const logIndex = getRefreshLogs().length;
      advanceClock(durationMs);
      await pollUntil(getNearby, () => getRefreshLogs().length > logIndex);
      return JSON.parse(getRefreshLogs()[logIndex]);
    },
  };
}
