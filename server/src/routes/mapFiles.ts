import { LANGUAGES, THEMES } from '@evenway/core';
import { Router, type RequestHandler } from 'express';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import type { AppContext } from '../context.ts';
import { found, Refusal } from '../lib/refusal.ts';
import type { StreetMap } from '../map/streetMap.ts';
import { drawSprite, type Sprite } from '../map/style/sprite.ts';
import { mapStyle } from '../map/style/style.ts';

// No address carries a version, or a new archive would orphan the maps saved on
// phones. Copies are checked again by their ETag.
const KEEP_AN_HOUR = 'public, max-age=3600';
const KEEP_A_MINUTE = 'public, max-age=60';

const DEEPEST_ZOOM = 24;
const GLYPH_RANGES = Array.from(
  { length: 256 },
  (_, index) => `${index * 256}-${index * 256 + 255}`,
);

function oneOf<Value>(values: readonly Value[], given: unknown): Value {
  return found(values.find(value => value === given));
}

function wholeBelow(limit: number, given: unknown): number {
  const value = Number(given);
  if (!Number.isInteger(value) || value < 0 || value >= limit) {
    throw new Refusal('notFound');
  }
  return value;
}

function serveTiles(streetMap: StreetMap): RequestHandler {
  return async (request, response) => {
    const archive = found(streetMap.archive);
    const z = wholeBelow(DEEPEST_ZOOM + 1, request.params.z);
    const x = wholeBelow(2 ** z, request.params.x);
    const y = wholeBelow(2 ** z, request.params.y);
    const staysZipped = archive.isGzipped && request.acceptsEncodings('gzip');
    const read = staysZipped ? archive.storedTile : archive.plainTile;
    const bytes = await read({ z, x, y });

    response
      .setHeader('Cache-Control', KEEP_AN_HOUR)
      .setHeader('ETag', `W/"${archive.version}"`)
      .setHeader('Vary', 'Accept-Encoding');
    if (staysZipped && bytes.length > 0) {
      response.setHeader('Content-Encoding', 'gzip');
    }
    response
      .status(bytes.length > 0 ? 200 : 204)
      .setHeader('Content-Type', 'application/x-protobuf')
      .send(bytes);
  };
}

function serveSprites(): RequestHandler {
  const drawn: Record<string, Promise<Sprite>> = {};
  return async ({ params }, response) => {
    const theme = oneOf(THEMES, params.theme);
    const ratio = Number(oneOf(['1', '2'], params.ratio ?? '1'));
    const format = oneOf(['json', 'png'] as const, params.format);
    const sprite = await (drawn[theme + ratio] ??= drawSprite(theme, ratio));
    response
      .set('Cache-Control', KEEP_AN_HOUR)
      .type(format)
      .send(sprite[format]);
  };
}

/** What MapLibre fetches. It is public data, and needs no sign-in. */
export function mapFilesRouter({ settings, streetMap }: AppContext): Router {
  return Router()
    .use((_request, response, next) => {
      response.setHeader('Access-Control-Allow-Origin', '*');
      next();
    })
    .get('/tiles/:z/:x/:y.pbf', serveTiles(streetMap))
    .get(
      ['/sprites/:theme@:"ratio"x.:format', '/sprites/:theme.:format'],
      serveSprites(),
    )
    .get('/styles/:theme/:language.json', ({ params }, response) => {
      const theme = oneOf(THEMES, params.theme);
      const language = oneOf(LANGUAGES, params.language);
      response
        .set('Cache-Control', KEEP_A_MINUTE)
        .json(mapStyle(settings.publicUrl, streetMap.archive, theme, language));
    })
    .get('/glyphs/:font/:range.pbf', async ({ params }, response) => {
      // Ranges with no glyphs come back empty; phones draw Hangul with their own fonts.
      const glyphs = notoGlyphFallback(
        params.font,
        oneOf(GLYPH_RANGES, params.range),
      );
      response
        .setHeaders(glyphs.headers)
        .end(Buffer.from(await glyphs.arrayBuffer()));
    });
}
