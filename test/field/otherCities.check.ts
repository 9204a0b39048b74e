import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromPosition, lineLengthM, MIN_TRAIL_LENGTH_M } from '@evenway/core';
import { asArcGis } from '../support/cityService.ts';
import { readFieldJson, startFieldCity } from '../support/fieldCity.ts';

const kingstonLayer = readFieldJson('other-cities', 'kingston-trails.geojson');
const austinLayer = readFieldJson('other-cities', 'austin-park-trails.geojson');

const buildKingstonEnv = ({ origin }) => ({
  OPEN_DATA_PROVIDER: 'geojson',
  OPEN_DATA_URL: `${origin}/trails.geojson`,
  OPEN_DATA_NAME_FIELD: 'trailname',
  OPEN_DATA_SURFACE_FIELD: 'trail_class',
  OPEN_DATA_ACCESS_FIELD: 'accessible',
  OPEN_DATA_ACCESS_YES: 'Yes',
  OPEN_DATA_ACCESS_NO: 'No',
  CITY_HALL: '44.2299,-76.4806',
  CITY_TIME_ZONE: 'America/Toronto',
});

const buildAustinEnv = ({ origin }) => ({
  OPEN_DATA_PROVIDER: 'geojson',
  OPEN_DATA_URL: `${origin}/rest/services/Trails/FeatureServer/0`,
  OPEN_DATA_NAME_FIELD: 'TRAIL_NAME',
  OPEN_DATA_ID_FIELD: 'OBJECTID',
  OPEN_DATA_SURFACE_FIELD: 'TRAIL_SURFACE',
  OPEN_DATA_ACCESS_FIELD: 'ACCESSIBLITY_STATUS',
  OPEN_DATA_ACCESS_YES: 'Accessible',
  OPEN_DATA_ACCESS_NO: 'Not Accessible',
  CITY_HALL: '30.2650,-97.7470',
  CITY_TIME_ZONE: 'America/Chicago',
});

const kingston = await startFieldCity(
  () => ({ json: kingstonLayer }),
  buildKingstonEnv,
);
const austin = await startFieldCity(
  asArcGis(austinLayer.features, 300),
  buildAustinEnv,
);

const isStepFree = trail => trail.tags.includes('stepFree');
const sumLengths = edges => edges.reduce((sum, edge) => sum + edge.lengthM, 0);

/** Returns the edges of a line, each with a key that does not depend on direction. */
function listEdges(positions) {
  return positions
    .slice(1)
    .map((position, index) => [positions[index], position].map(fromPosition))
    .map(points => ({
      key: points
        .map(({ lat, lng }) => `${lat.toFixed(7)},${lng.toFixed(7)}`)
        .sort()
        .join(' '),
      lengthM: lineLengthM(points),
    }))
    .filter(edge => edge.lengthM > 0);
}

function listLayerEdges({ features }, accessField) {
  return features.flatMap(({ geometry, properties }) => {
    const lines =
      geometry.type === 'LineString'
        ? [geometry.coordinates]
        : geometry.coordinates;
    return lines
      .flatMap(listEdges)
      .map(edge => ({ ...edge, access: properties[accessField] }));
  });
}

for (const [name, city, layer] of [
  ['Kingston', kingston, kingstonLayer],
  ['Austin', austin, austinLayer],
]) {
  test(name, async t => {
    const { env } = city.server;
    const trails = (await city.listTrailDetails()).map(({ trail }) => trail);
    const layerEdges = listLayerEdges(layer, env.OPEN_DATA_ACCESS_FIELD);
    const filterEdges = access =>
      layerEdges.filter(edge => edge.access === access);
    const listTrailEdges = trail => listEdges(trail.path.coordinates);
    const toKeySet = edges => new Set(edges.map(({ key }) => key));
    const accessibleEdges = filterEdges(env.OPEN_DATA_ACCESS_YES);
    const stepFreeEdges = trails.filter(isStepFree).flatMap(listTrailEdges);

    await t.test('recommends a step-free trail at the city hall', () => {
      assert.equal(city.nearbyReply.cityTrails, 'ready');
      assert.ok(isStepFree(city.nearbyReply.trails[0]));
    });

    await t.test('has no trail under 100 m', () => {
      assert.ok(trails.every(trail => trail.lengthM >= MIN_TRAIL_LENGTH_M));
    });

    await t.test(
      'builds step-free trails only from accessible segments and joins of up to 5 m',
      () => {
        const accessibleKeys = toKeySet(accessibleEdges);
        const layerKeys = toKeySet(layerEdges);
        const isJoin = ({ key, lengthM }) =>
          !layerKeys.has(key) && lengthM <= 5.02;
        assert.deepEqual(
          stepFreeEdges.filter(
            edge => !accessibleKeys.has(edge.key) && !isJoin(edge),
          ),
          [],
        );
      },
    );

    await t.test('has no segment marked not accessible in any trail', () => {
      const inaccessibleKeys = toKeySet(filterEdges(env.OPEN_DATA_ACCESS_NO));
      assert.deepEqual(
        trails
          .flatMap(listTrailEdges)
          .filter(({ key }) => inaccessibleKeys.has(key)),
        [],
      );
    });

    await t.test(
      'joins at least 80% of the accessible length into trails',
      () => {
        const share = sumLengths(stepFreeEdges) / sumLengths(accessibleEdges);
        t.diagnostic(
          `${layer.features.length} segments, ${trails.length} trails, ${trails.filter(isStepFree).length} step-free, ${Math.round(share * 100)}% of the accessible length`,
        );
        assert.ok(share >= 0.8);
      },
    );
  });
}

test("Austin's layer is read page by page", () => {
  assert.deepEqual(
    austin.service.requests.map(url => url.searchParams.get('resultOffset')),
    [null, '300', '600', '900'],
  );
});

test('a service that ignores the offset fails after two requests', async () => {
  const city = await startFieldCity(
    () => ({ json: austinLayer }),
    buildAustinEnv,
  );
  assert.deepEqual(city.nearbyReply, { trails: [], cityTrails: 'unavailable' });
  assert.equal(city.service.requests.length, 2);
  assert.match(city.server.logs.join(), /resultOffset/);
});
