import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import {
  BELOW_LABELS,
  boundsOf,
  LANDMARK_KINDS,
  LANGUAGES,
  mapStylePath,
  palettes,
  PIN_CATEGORIES,
  THEMES,
} from '@evenway/core';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { tileKey, tilesCovering } from '../../server/src/map/tileGrid.ts';
import { CITY_HALL } from '../support/cityData.ts';
import {
  createArchiveDirectory,
  mapped,
  writeTestArchive,
} from '../support/mapArchive.ts';
import { startTestServer } from '../support/testServer.ts';

const PUBLIC_URL = 'https://walks.example.com';
const HALL_TILE = `/map/tiles/${tileKey(tilesCovering(boundsOf([CITY_HALL]), 14)[0])}.pbf`;

const getArchivePath = await createArchiveDirectory();
await writeTestArchive(getArchivePath('good'), [
  mapped('poi', { class: 'town_hall', name: 'Hall' }, CITY_HALL),
]);
const server = await startTestServer({
  env: { TILES_PATH: getArchivePath('good'), PUBLIC_URL },
});
after(() => server.close());

const get = (path, headers = {}) => fetch(server.url + path, { headers });
const bytesOf = async path =>
  Buffer.from(await (await get(path)).arrayBuffer());

test('a tile goes out zipped or plain, as the caller accepts', async () => {
  for (const [accepted, sent] of [
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const response = await get(HALL_TILE, { 'Accept-Encoding': accepted });
    assert.equal(response.headers.get('content-encoding'), sent);
    const tile = new VectorTile(new PbfReader(await response.arrayBuffer()));
    assert.equal(tile.layers.poi.feature(0).properties.name, 'Hall');
  }
});

test('a tile that the caller already has is not sent again', async () => {
  const { headers } = await get(HALL_TILE);
  assert.doesNotMatch(
    headers.get('cache-control'),
    /immutable|must-revalidate/,
  );
  const again = await get(HALL_TILE, {
    'If-None-Match': headers.get('etag'),
    'Cache-Control': 'max-age=0',
  });
  assert.equal(again.status, 304);
});

test('an empty tile is 204, and an impossible address 404', async () => {
  for (const path of ['14/0/0', '20/1/1', '0/0/0']) {
    assert.equal((await get(`/map/tiles/${path}.pbf`)).status, 204, path);
  }
  for (const path of [
    'tiles/99/0/0.pbf',
    'tiles/2/4/0.pbf',
    'tiles/2/0/-1.pbf',
    'tiles/2/1.5/1.pbf',
    'tiles/a/b/c.pbf',
    'styles/sepia/en.json',
    'styles/dark/fr.json',
    'sprites/dark@9x.png',
    'sprites/dark.gif',
    'glyphs/Noto/1-2.pbf',
  ]) {
    assert.equal((await get(`/map/${path}`)).status, 404, path);
  }
});

test('every style is valid, in its theme and language, and names no other host', async () => {
  for (const theme of THEMES) {
    for (const language of LANGUAGES) {
      const text = await (await get(mapStylePath(theme, language))).text();
      const style = JSON.parse(text);
      assert.deepEqual(validateStyleMin(style), []);
      assert.equal(
        style.layers[0].paint['background-color'],
        palettes[theme].mapLand,
      );
      assert.deepEqual(style.layers.at(-1).layout['text-field'][1], [
        'get',
        `name:${language}`,
      ]);
      assert.deepEqual(
        [...new Set(text.match(/https?:\/\/[^/"]+/g))],
        [PUBLIC_URL],
      );
      assert.equal(style.sources.streets.attribution, '© Test mappers');
    }
  }
});

test('glyphs cover digits, and a range with none is still answered', async () => {
  const font = '/map/glyphs/Noto%20Sans%20Regular';
  assert.ok((await bytesOf(`${font}/0-255.pbf`)).length > 10_000);
  assert.equal((await bytesOf(`${font}/44032-44287.pbf`)).length, 0);
});

test('each sprite holds a different picture for every marker', async () => {
  const names = [
    ...PIN_CATEGORIES.flatMap(category =>
      ['', '-faded', '-pending'].map(state => `pin-${category}${state}`),
    ),
    ...LANDMARK_KINDS.map(kind => `landmark-${kind}`),
  ];
  for (const sprite of ['light', 'light@2x', 'dark', 'dark@2x']) {
    const index = await (await get(`/map/sprites/${sprite}.json`)).json();
    const png = await bytesOf(`/map/sprites/${sprite}.png`);
    const pictures = new Set();
    for (const name of names) {
      const { x: left, y: top, width, height, pixelRatio } = index[name];
      assert.equal(pixelRatio, sprite.endsWith('2x') ? 2 : 1);
      const pixels = await sharp(png)
        .extract({ left, top, width, height })
        .raw()
        .toBuffer();
      pictures.add(pixels.toString('base64'));
    }
    assert.equal(pictures.size, names.length);
  }
});

test('without a usable archive the server runs, says so, and serves a plain style', async () => {
  await writeFile(getArchivePath('text'), 'Not a map');
  await writeFile(getArchivePath('empty'), '');
  await writeFile(
    getArchivePath('cut'),
    (await readFile(getArchivePath('good'))).subarray(0, -10),
  );
  for (const TILES_PATH of [
    undefined,
    ...['absent', 'text', 'empty', 'cut'].map(getArchivePath),
  ]) {
    const peer = await server.startPeer({ env: { TILES_PATH } });
    assert.equal((await peer.anonymous.call('city')).hasMap, false);
    assert.equal(
      peer.logs.filter(line => line.includes('TILES_PATH')).length,
      1,
    );
    const style = await (
      await fetch(peer.url + mapStylePath('dark', 'ko'))
    ).json();
    assert.deepEqual(validateStyleMin(style), []);
    assert.deepEqual(
      style.layers.map(({ id }) => id),
      ['land', BELOW_LABELS],
    );
    assert.ok(style.glyphs && style.sprite);
    assert.equal((await fetch(peer.url + HALL_TILE)).status, 404);
    await peer.close();
  }
});
