import { toBbox } from '@evenway/core';
import {
  OfflineManager,
  type OfflinePack,
} from '@maplibre/maplibre-react-native';
import { MAP_ZOOM, type MapPacks } from '../../ports/mapView.ts';
import { createSerialQueue } from '../../utils/serialQueue.ts';

const POLL_EVERY_MS = 500;
const GIVE_UP_AFTER_MS = 30_000;

/**
 * Resolves with the pack's size. It polls because the library's events settle
 * nothing: progress is throttled, and after an error MapLibre retries for ever.
 */
async function untilComplete(
  pack: OfflinePack,
  onProgress: (share: number) => void,
): Promise<number> {
  let completedCount = 0;
  let stalledMs = 0;
  while (stalledMs < GIVE_UP_AFTER_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_EVERY_MS));
    const status = await pack.status();
    if (status.state === 'complete') {
      onProgress(1);
      return status.completedResourceSize;
    }
    if (status.completedResourceCount > completedCount) {
      completedCount = status.completedResourceCount;
      stalledMs = 0;
      onProgress(status.percentage / 100);
    } else {
      stalledMs += POLL_EVERY_MS;
    }
  }
  throw new Error('The map download has stalled.');
}

async function packsNamed(name: string): Promise<OfflinePack[]> {
  const packs = await OfflineManager.getPacks();
  return packs.filter(({ metadata }) => metadata.name === name);
}

async function deletePacks(packs: OfflinePack[]): Promise<void> {
  for (const { id } of packs) {
    await OfflineManager.deletePack(id);
  }
}

const ignoreEvent = (): void => {};

/** The old packs go only once the new ones are whole, so a failed refresh loses nothing. */
const replacePacks: MapPacks['download'] = async (
  { name, styleUrls, bounds },
  onProgress,
) => {
  const oldPacks = await packsNamed(name);
  const newPacks: OfflinePack[] = [];
  let bytes = 0;
  try {
    for (const [index, mapStyle] of styleUrls.entries()) {
      const pack = await OfflineManager.createPack(
        {
          mapStyle,
          bounds: toBbox(bounds),
          minZoom: MAP_ZOOM.min,
          maxZoom: MAP_ZOOM.max,
          metadata: { name },
        },
        ignoreEvent,
        ignoreEvent,
      );
      OfflineManager.removeListener(pack.id);
      newPacks.push(pack);
      const packBytes = await untilComplete(pack, share =>
        onProgress((index + share) / styleUrls.length),
      );
      // The styles share their tiles and glyphs, which are stored once.
      bytes = Math.max(bytes, packBytes);
    }
  } catch (error) {
    await deletePacks(newPacks);
    throw error;
  }
  await deletePacks(oldPacks);
  return { bytes };
};

export function createMapPacks(): MapPacks {
  // Serialized: a `remove` during a `download` would miss the packs not created yet.
  const enqueue = createSerialQueue();

  return {
    download: (pack, onProgress) =>
      enqueue(() => replacePacks(pack, onProgress)),
    remove: name => enqueue(async () => deletePacks(await packsNamed(name))),
  };
}
