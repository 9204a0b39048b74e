import type { Log } from '../lib/log.ts';
import type { OpenDataSettings } from '../lib/settings.ts';
import { createGeojsonProvider } from './geojson/provider.ts';
import type { Provider } from './provider.ts';
import { createSeoulProvider } from './seoul/provider.ts';

/** Returns null if `settings` select Seoul without a key. */
export function createProvider(
  settings: OpenDataSettings,
  log: Log,
): Provider | null {
  const { provider, url, key } = settings;
  if (provider === 'geojson') {
    const { accessField: field, accessYes: yes, accessNo: no } = settings;
    const fields = {
      name: settings.nameField!,
      id: settings.idField,
      surface: settings.surfaceField,
      access: field && yes && no ? { field, yes, no } : undefined,
    };
    return createGeojsonProvider(url, fields, message => log.warn(message));
  }
  if (!key) {
    log.warn('OPEN_DATA_KEY is not set, so city trails will not be fetched');
    return null;
  }
  return createSeoulProvider(url, key);
}
