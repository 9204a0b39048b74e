import { ProviderError } from '../provider.ts';
import { readText } from '../values.ts';

/** Which properties of a city's layer say what. */
export interface LayerFields {
  name: string;
  id?: string;
  surface?: string;
  access?: { field: string; yes: string; no: string };
}

export type Properties = Record<string, unknown>;

const MAX_NAMES_IN_A_MESSAGE = 60;

export function sameText(first: string | null, second: string): boolean {
  return first?.toLowerCase() === readText(second)?.toLowerCase();
}

export function listForLog(names: Iterable<string>): string {
  return [...new Set(names)].slice(0, MAX_NAMES_IN_A_MESSAGE).join(', ');
}

/**
 * The settings, spelled as the layer spells them. A field that no feature has
 * stops the import: without its access field, a flight of steps would be offered.
 */
export function matchFields(
  wanted: LayerFields,
  features: readonly Properties[],
): LayerFields {
  const present = new Set<string>();
  for (const properties of features) {
    Object.keys(properties).forEach(name => present.add(name));
  }
  const match = (setting: string, field: string): string => {
    const found = present.has(field)
      ? field
      : [...present].find(name => sameText(readText(name), field));
    if (found === undefined) {
      throw new ProviderError(
        `${setting} is "${field}", which no feature has. The layer has: ${listForLog(present)}.`,
      );
    }
    return found;
  };
  const { name, id, surface, access } = wanted;
  return {
    name: match('OPEN_DATA_NAME_FIELD', name),
    id: id && match('OPEN_DATA_ID_FIELD', id),
    surface: surface && match('OPEN_DATA_SURFACE_FIELD', surface),
    access: access && {
      ...access,
      field: match('OPEN_DATA_ACCESS_FIELD', access.field),
    },
  };
}
