import { dateInZone, fromLineString, splitAtGaps } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { readTrailToExport, readWalkToExport } from '../db/gpxExports.ts';
import { readGpxLines } from '../gpx/readGpxLines.ts';
import { writeGpx, type GpxExport } from '../gpx/writeGpx.ts';
import { found } from '../lib/refusal.ts';
import type { Download, TopicHandlers } from './handlers.ts';

const UNSAFE_FILE_NAME_CHARACTERS = /[\s\p{C}\\/:*?"<>|%.]+/gu;

function toDownload(track: GpxExport): Download {
  const stem = track.name.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim();
  return {
    fileName: `${stem || 'Evenway'}.gpx`,
    contentType: 'application/gpx+xml; charset=utf-8',
    text: writeGpx(track),
  };
}

export function gpxHandlers({
  db,
  settings,
}: AppContext): TopicHandlers<'gpx'> {
  return {
    async readGpx(_input, { file }) {
      return { lines: await readGpxLines(file) };
    },

    async trailGpx({ trailId }, { userId }) {
      const { name, description, origin, path, gaps } = found(
        await readTrailToExport(db, userId, trailId),
      );
      const points = fromLineString(path);
      // An imported trail's gaps are long edges, not breaks: splitting would change the line on reimport.
      const segments =
        origin === 'imported' ? [points] : splitAtGaps(points, gaps);
      return toDownload({ name, description, segments });
    },

    async walkGpx({ walkId }, { userId }) {
      const { startedAt, lines } = found(
        await readWalkToExport(db, userId, walkId),
      );
      const date = dateInZone(Date.parse(startedAt), settings.cityTimeZone);
      return toDownload({
        name: `Evenway ${date}`,
        startedAt,
        segments: lines.map(fromLineString),
      });
    },
  };
}
