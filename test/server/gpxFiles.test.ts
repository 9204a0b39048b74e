import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromLineString, MAX_TRAIL_POINTS } from '@evenway/core';
import fc from 'fast-check';
import { readGpxLines } from '../../server/src/gpx/readGpxLines.ts';
import { writeGpx } from '../../server/src/gpx/writeGpx.ts';
import { Refusal } from '../../server/src/lib/refusal.ts';
import { eastward, positions } from '../support/cityData.ts';

const buildPoints = (line, tag = 'trkpt') =>
  positions(line)
    .map(([lng, lat]) => `<${tag} lat="${lat}" lon="${lng}"/>\n`)
    .join('');
const buildTrack = (...segments) =>
  `<trk>${segments.map(segment => `<trkseg>${buildPoints(segment)}</trkseg>`).join('')}</trk>`;
const buildGpx = (body, encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>\n<gpx xmlns="http://www.topografix.com/GPX/1/1">\n${body}</gpx>`;
const buildNamedGpx = (name, encoding?) =>
  buildGpx(
    buildTrack(eastward(0, 200)).replace('<trk>', `<trk><name>${name}</name>`),
    encoding,
  );
const readLines = file => readGpxLines(Buffer.from(file));
const readLengths = async body =>
  (await readLines(buildGpx(body))).map(line => Math.round(line.lengthM));

test('segments up to 40 m apart are joined', async () => {
  const body = buildTrack(eastward(0, 100), [], eastward(139, 200));
  assert.deepEqual(await readLengths(body), [200]);
});

test('segments more than 40 m apart are separate lines', async () => {
  const body = buildTrack(eastward(0, 100), eastward(141, 200));
  assert.deepEqual(await readLengths(body), [100, 59]);
});

test('tracks are never joined', async () => {
  const body = buildTrack(eastward(0, 100)) + buildTrack(eastward(100, 150));
  assert.deepEqual(await readLengths(body), [100, 50]);
});

test('a route is a line, however far apart its points are', async () => {
  const body = `<rte>${buildPoints(eastward(0, 5000), 'rtept')}</rte>`;
  assert.deepEqual(await readLengths(body), [5000]);
});

test('waypoints and single points make no line', async () => {
  const body = buildPoints(eastward(0, 200), 'wpt') + buildTrack([[0, 0]], []);
  assert.deepEqual(await readLengths(body), []);
});

const KOREAN_FILE = buildNamedGpx('가');
const encodeUtf16 = () =>
  Buffer.from(`\uFEFF${buildNamedGpx('가', 'UTF-16')}`, 'utf16le');
const EQUIVALENT_FILES = {
  'a byte-order mark': `\uFEFF${KOREAN_FILE}`,
  'CRLF line endings': KOREAN_FILE.replaceAll('\n', '\r\n'),
  'leading blank lines': `\n\n${KOREAN_FILE}`,
  'a missing declaration': KOREAN_FILE.replace(/<\?.*\?>/, ''),
  'a doctype without entities': KOREAN_FILE.replace(
    '<gpx',
    '<!DOCTYPE gpx><gpx',
  ),
  'a namespace prefix': KOREAN_FILE.replace(/<(\/?)(?=\w)/g, '<$1g:').replace(
    'xmlns',
    'xmlns:g',
  ),
  'decomposed Hangul': KOREAN_FILE.normalize('NFD'),
  CDATA: buildNamedGpx('\n  <![CDATA[가]]>\n'),
  'UTF-16LE': encodeUtf16(),
  'UTF-16BE': encodeUtf16().swap16(),
  'EUC-KR': Buffer.from(buildNamedGpx('\xB0\xA1', 'EUC-KR'), 'latin1'),
};

for (const [variant, file] of Object.entries(EQUIVALENT_FILES)) {
  test(`the result is the same with ${variant}`, async () => {
    const [expected] = await readLines(KOREAN_FILE);
    assert.deepEqual(await readLines(file), [{ ...expected, name: '가' }]);
  });
}

test("an unnamed line takes the file's name, not an author's or a point's", async () => {
  const [line] = await readLines(
    buildGpx(`<metadata><author><name>Author</name></author><name>Outing</name></metadata>
      <rte><rtept lat="1" lon="1"><name>Gate</name></rtept><rtept lat="1" lon="2"/></rte>`),
  );
  assert.equal(line.name, 'Outing');
});

test('a no-break space in a name becomes a plain space', async () => {
  const [line] = await readLines(buildNamedGpx('Mill\u00A0Walk'));
  assert.equal(line.name, 'Mill Walk');
});

test('elements inside extensions are ignored', async () => {
  const extensions = '<extensions><x:rtept lat="5" lon="5"/></extensions>';
  const body = `<rte>${extensions}${buildPoints(eastward(0, 200), 'rtept')}</rte>`;
  assert.deepEqual(await readLengths(body), [200]);
});

const INVALID_FILES = {
  'an empty file': ['', 'gpxEmpty', /empty/],
  GeoJSON: ['{"type":"FeatureCollection"}', 'gpxWrongFormat', /not a GPX/],
  KML: ['<kml><Document/></kml>', 'gpxWrongFormat', /not a GPX/],
  'a ZIP archive': [`PK\x03\x04${KOREAN_FILE}`, 'gpxWrongFormat', /zipping/],
  'an unescaped ampersand': [
    buildNamedGpx('Fish & chips'),
    'gpxMalformed',
    /line 3/,
  ],
  'a mismatched tag': [buildGpx('<trk>\n</rte>'), 'gpxMalformed', /line 3/],
  'a latitude over 90': [
    KOREAN_FILE.replace('lat="37', 'lat="137'),
    'gpxInvalidPoint',
    /line 3/,
  ],
  'an empty longitude': [
    KOREAN_FILE.replace(/lon="[^"]*"/, 'lon=""'),
    'gpxInvalidPoint',
    /line 3/,
  ],
  'an entity declaration': [
    '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>',
    'gpxEntities',
    /entities/,
  ],
  'deep nesting': [buildGpx('<a>'.repeat(100_000)), 'gpxTooDeep', /32 levels/],
  'a file of 5,001 tracks': [
    buildGpx(buildTrack(eastward(0, 1)).repeat(5001)),
    'gpxTooManyLines',
    /5000/,
  ],
};

for (const [description, [file, code, expectedMessage]] of Object.entries(
  INVALID_FILES,
)) {
  test(`${description} is refused as ${code}, in both languages`, () =>
    assert.rejects(readLines(file), refusal => {
      assert.equal(refusal.code, code);
      assert.match(refusal.textIn('en'), expectedMessage);
      assert.match(refusal.textIn('ko'), /^[^{]*요\.$/);
      return true;
    }));
}

test('a file truncated at any offset after its root tag is refused as truncated', async () => {
  const file = Buffer.from(buildNamedGpx('안산 &amp; 자락길'));
  for (let end = file.indexOf('<gpx') + 4; end < file.length; end++) {
    await assert.rejects(readLines(file.subarray(0, end)), {
      code: 'gpxTruncated',
    });
  }
});

test('a file with mutated bytes throws nothing but a Refusal', () => {
  const validFile = Buffer.from(KOREAN_FILE);
  const mutationsArbitrary = fc.array(
    fc.tuple(fc.nat(validFile.length - 1), fc.nat(255)),
    { maxLength: 3 },
  );
  return fc.assert(
    fc.asyncProperty(mutationsArbitrary, async mutations => {
      const file = Buffer.from(validFile);
      mutations.forEach(([offset, byte]) => (file[offset] = byte));
      await readLines(file).catch(error =>
        assert.ok(error instanceof Refusal, error),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a line over the point limit is split into parts that share an endpoint', async () => {
  const line = Array.from({ length: MAX_TRAIL_POINTS + 1 }, (_, eastM) => [
    eastM,
    0,
  ]);
  const lines = await readLines(buildGpx(buildTrack(line)));
  const [first, second] = lines.map(({ path }) => path.coordinates);
  assert.deepEqual([first.length, second.length], [MAX_TRAIL_POINTS, 2]);
  assert.deepEqual(first.at(-1), second[0]);
});

test('any name and line survive a round trip', () => {
  const createDegreesArbitrary = max =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map(units => units / 1e7);
  const trackArbitrary = fc.record({
    name: fc.string({
      unit: fc.constantFrom(...'<>&"\'a길🌳', ']]>', '&amp;', 'b  c'),
    }),
    description: fc.string({ unit: 'binary-ascii' }),
    points: fc.array(
      fc
        .tuple(createDegreesArbitrary(90), createDegreesArbitrary(180))
        .map(([lat, lng]) => ({ lat, lng })),
      { minLength: 2 },
    ),
  });
  return fc.assert(
    fc.asyncProperty(trackArbitrary, async ({ name, description, points }) => {
      const [line] = await readLines(
        writeGpx({ name, description, segments: [points] }),
      );
      assert.deepEqual([line.name, fromLineString(line.path)], [name, points]);
    }),
    { seed: 2 },
  );
});

test('small coordinates are written without an exponent', () => {
  const file = writeGpx({ name: '', segments: [[{ lat: 51.5, lng: 1e-7 }]] });
  assert.match(file, /lon="0\.0000001/);
});
