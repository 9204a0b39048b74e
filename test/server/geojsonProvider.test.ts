import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTrails } from '../../server/src/openData/buildTrails.ts';
import { createGeojsonProvider } from '../../server/src/openData/geojson/provider.ts';
import {
  eastward,
  LAYER_FIELDS,
  positions,
  trailFeature,
} from '../support/cityData.ts';
import { asArcGis, startCityService } from '../support/cityService.ts';

const apart = (...propertySets) =>
  propertySets.map((properties, id) =>
    trailFeature(id, eastward(0, 200, id * 50), properties),
  );
const five = apart({}, {}, {}, {}, { Access: 'No' });
const plain = features => () => ({
  json: { type: 'FeatureCollection', features },
});

async function load(answer, { fields = {}, path = '/trails.geojson' } = {}) {
  const service = await startCityService(answer);
  const logged = [];
  try {
    const pieces = await createGeojsonProvider(
      service.origin + path,
      { ...LAYER_FIELDS, ...fields },
      message => logged.push(message),
    ).download(new AbortController().signal);
    return { ...buildTrails(pieces), logged, requests: service.requests };
  } finally {
    await service.close();
  }
}

test('only a segment marked accessible is step-free, and one marked otherwise is a warning', async () => {
  const { trails, warnings } = await load(
    plain(
      apart(
        { Access: ' YES ' },
        { Access: 'Not Evaluated', Surface: 'Un-paved' },
        { Access: null, Surface: '<Null>', Title: '<Null>' },
        { Access: 'no' },
        { Surface: 'Water' },
      ),
    ),
  );
  assert.deepEqual(
    trails.map(({ grade, tags, surface }) => [grade, tags, surface]),
    [
      ['good', ['stepFree', 'paved'], 'Asphalt'],
      [null, [], 'Un-paved'],
      [null, [], null],
    ],
  );
  assert.equal(trails[2].name, 'City trail');
  assert.deepEqual(
    warnings.map(({ id, kind }) => [id, kind]),
    [
      ['3', 'poorPath'],
      ['4', 'poorPath'],
    ],
  );
});

test('access may be a number or a boolean, or have no field at all', async () => {
  for (const [yes, no] of [
    [1, 0],
    [true, false],
  ]) {
    const { trails, warnings } = await load(
      plain(apart({ Access: yes }, { Access: no })),
      {
        fields: { access: { field: 'access', yes: `${yes}`, no: `${no}` } },
      },
    );
    assert.deepEqual([trails[0].grade, warnings[0].id], ['good', '1']);
  }
  const { trails } = await load(plain(apart({})), {
    fields: { access: undefined },
  });
  assert.equal(trails[0].grade, null);
});

test('a plain address is fetched once and as given', async () => {
  const { requests, logged } = await load(plain(five), {
    path: '/t.geojson?$limit=9',
  });
  assert.deepEqual(
    requests.map(url => url.search),
    ['?$limit=9'],
  );
  assert.deepEqual(logged, []);
});

test('an ArcGIS layer is queried in order and in degrees, page by page', async () => {
  const { trails, requests } = await load(asArcGis(five, 2), {
    path: '/rest/services/Trails/FeatureServer/0?where=HIKE%3D1',
  });
  assert.deepEqual(trails, (await load(plain(five))).trails);
  assert.equal(requests.length, 3);
  assert.match(requests[2].pathname, /FeatureServer\/0\/query$/);
  assert.deepEqual(Object.fromEntries(requests[2].searchParams), {
    where: 'HIKE=1',
    outFields: '*',
    orderByFields: 'FID',
    f: 'geojson',
    outSR: '4326',
    resultOffset: '4',
  });
});

test('a service that ignores the offset or sends empty pages cannot loop us', async () => {
  for (const features of [five, []]) {
    const answer = () => ({ json: { features, exceededTransferLimit: true } });
    await assert.rejects(load(answer), /Page 2 repeats/);
  }
});

test('multi-lines are read, and features with no line are counted in the log', async () => {
  const coordinates = [
    eastward(0, 60),
    eastward(60, 120),
    eastward(300, 500),
  ].map(positions);
  const { trails, logged } = await load(
    plain([
      { ...five[0], geometry: { type: 'MultiLineString', coordinates } },
      { ...five[1], geometry: { type: 'Polygon', coordinates } },
      { type: 'Feature', geometry: null, properties: null },
      five[4],
    ]),
  );
  assert.deepEqual(trails.map(trail => trail.points.length).sort(), [2, 3]);
  assert.match(logged.join(), /2 of 4 features/);
});

test('projected coordinates are named as the fault', () => {
  const coordinates = [
    [3115000, 10070000],
    [3115500, 10070000],
  ];
  const projected = {
    ...five[0],
    geometry: { type: 'LineString', coordinates },
  };
  return assert.rejects(load(plain([projected])), /degrees.*outSR=4326/);
});

test("an error body is reported in the service's words, less any token", async () => {
  const path = '/query?token=s3cret';
  await assert.rejects(
    load(
      () => ({ json: { error: { code: 498, message: 'Bad token s3cret' } } }),
      { path },
    ),
    /HTTP 200.*Bad token …$/,
  );
  await assert.rejects(
    load(() => ({ status: 429, json: { error: true, message: 'Throttled' } })),
    /HTTP 429.*Throttled/,
  );
});

test('a mistyped setting is named, with what the layer has', async () => {
  const access = changes => ({
    fields: { access: { ...LAYER_FIELDS.access, ...changes } },
  });
  await assert.rejects(
    load(plain(five), { fields: { name: 'Titel' } }),
    /OPEN_DATA_NAME_FIELD is "Titel".*FID, Title/,
  );
  await assert.rejects(
    load(plain(five), access({ field: 'Acess' })),
    /OPEN_DATA_ACCESS_FIELD/,
  );
  const { logged } = await load(plain(five), access({ no: 'N' }));
  assert.match(logged.join(), /OPEN_DATA_ACCESS_NO is "N".*Yes, No/);
});

test('a byte-order mark changes nothing', async () => {
  const text = `\uFEFF${JSON.stringify({ features: five })}`;
  const { trails } = await load((_, response) => void response.end(text));
  assert.equal(trails.length, 4);
});

test('a geometry type is matched in any case', async () => {
  const feature = trailFeature(1, eastward(0, 200));
  feature.geometry.type = 'LINESTRING';
  const { trails } = await load(plain([feature]));
  assert.equal(trails.length, 1);
});
