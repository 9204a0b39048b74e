import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fromLineString, type Fix } from '@evenway/core';

export function readTable(path: string, separator: string) {
  const [names, ...rows] = readFileSync(path, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(row => row.split(separator));
  return rows.map(row =>
    Object.fromEntries(names.map((name, column) => [name, row[column]])),
  );
}

/** Real phones' GPS traces. A reference of 0 m is someone standing still. */
export function readTraces(dataDir: string) {
  const folder = join(dataDir, 'traces');
  return readTable(join(folder, 'index.tsv'), '\t').map(entry => {
    const name = entry.file.replace('.csv', '');
    const fixes = readTable(join(folder, entry.file), ',').map((row): Fix => ({
      lat: Number(row.lat),
      lng: Number(row.lon),
      accuracyM: Number(row.accuracy_m),
      timeMs: Math.round(Number(row.unix_s) * 1000),
    }));
    const mappedLine = () =>
      fromLineString(
        JSON.parse(readFileSync(join(folder, `${name}.line.geojson`), 'utf8')),
      );
    return { name, fixes, referenceM: Number(entry.reference_m), mappedLine };
  });
}
