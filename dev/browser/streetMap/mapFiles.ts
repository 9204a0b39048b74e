import type { AddProtocolAction, RequestParameters } from 'maplibre-gl';
import { switches } from '../simulator/switches.ts';

const BROWSED_CACHE = 'browsed-map';
const BROWSED_FILES_KEPT = 2000;
const UNREACHABLE = 'The map server cannot be reached';

export const CACHED_PROTOCOL = 'cached';

/** By message, as an error loses its class on the way through MapLibre's worker. */
export function isUnreachable(error: { message: string }): boolean {
  return error.message.includes(UNREACHABLE);
}

export async function downloadMapFile(
  url: string,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  try {
    const response = switches.get().offline
      ? Response.error()
      : await fetch(url, { signal });
    if (response.ok) {
      return await response.arrayBuffer();
    }
  } catch {
    signal?.throwIfAborted();
  }
  throw new Error(`${UNREACHABLE} for ${url}`);
}

/** From the server, or else from a pack or from what was seen before. */
async function loadMapFile(
  url: string,
  signal?: AbortSignal,
): Promise<Response> {
  try {
    const file = new Response(await downloadMapFile(url, signal));
    const copy = file.clone();
    // A full disk should not stop the map from drawing.
    caches
      .open(BROWSED_CACHE)
      .then(cache => cache.put(url, copy))
      .catch(() => {});
    return file;
  } catch (error) {
    return (await caches.match(url)) ?? Promise.reject(error);
  }
}

export async function loadMapJson<Json>(url: string): Promise<Json> {
  return (await loadMapFile(url)).json();
}

export function throughCache(url: string): RequestParameters {
  return { url: `${CACHED_PROTOCOL}://${url}` };
}

export const answerFromCache: AddProtocolAction = async (
  { url, type },
  { signal },
) => {
  const file = await loadMapFile(
    url.slice(`${CACHED_PROTOCOL}://`.length),
    signal,
  );
  return { data: await (type === 'json' ? file.json() : file.arrayBuffer()) };
};

/** Leaves only the packs of saved trails. */
export async function forgetBrowsedMap(): Promise<void> {
  await caches.delete(BROWSED_CACHE);
}

export async function trimBrowsedMap(): Promise<void> {
  const cache = await caches.open(BROWSED_CACHE);
  const oldest = (await cache.keys()).slice(0, -BROWSED_FILES_KEPT);
  await Promise.all(oldest.map(request => cache.delete(request)));
}
