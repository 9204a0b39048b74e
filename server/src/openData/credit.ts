import type { Settings } from '../lib/settings.ts';

const DEFAULT_CREDITS = {
  seoul: 'Seoul Metropolitan Government, Smart Seoul Map',
  geojson: '',
};

/** Returns the attribution of the city's trail data, or an empty string if there is none. */
export function getTrailCredit({ openData, openDataCredit }: Settings): string {
  return openDataCredit ?? DEFAULT_CREDITS[openData.provider];
}
