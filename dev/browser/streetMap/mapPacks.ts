import type { MapPacks } from '../../../mobile/src/ports/mapView.ts';
import { downloadMapFile } from './mapFiles.ts';
import { packFiles } from './packFiles.ts';

const cacheName = (pack: string): string => `map-pack-${pack}`;

export const mapPacks: MapPacks = {
  async download({ name, styleUrls, bounds }, onProgress) {
    const files = new Map<string, ArrayBuffer>();
    const wanted = new Set(styleUrls);
    for (const url of wanted) {
      const file = await downloadMapFile(url);
      files.set(url, file);
      if (styleUrls.includes(url)) {
        const style = await new Response(file).json();
        packFiles(style, bounds).forEach(part => wanted.add(part));
      } else {
        onProgress(files.size / wanted.size);
      }
    }

    // Only a complete download replaces the pack that is there.
    await caches.delete(cacheName(name));
    const cache = await caches.open(cacheName(name));
    let bytes = 0;
    for (const [url, file] of files) {
      await cache.put(url, new Response(file));
      bytes += file.byteLength;
    }
    return { bytes };
  },

  async remove(name) {
    await caches.delete(cacheName(name));
  },
};
