import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  distanceM,
  landmarkTest,
  measureLine,
  NEARBY_RADIUS_M,
  nearestOnLine,
} from '@evenway/core';
import { writeSampleArchive } from '../../dev/sampleTown/archive.ts';
import {
  SAMPLE_TRAILS,
  sampleWalkways,
} from '../../dev/sampleTown/walkways.ts';
import { openArchive } from '../../server/src/map/archive.ts';
import { readFeatures } from '../../server/src/map/import/readFeatures.ts';
import { buildTrails } from '../../server/src/openData/buildTrails.ts';
import { readSeoulRows } from '../../server/src/openData/seoul/rows.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { createArchiveDirectory } from '../support/mapArchive.ts';

const CITY_HALLS = {
  Seoul: CITY_HALL,
  Montevideo: { lat: -34.906, lng: -56.186 },
};
const getArchivePath = await createArchiveDirectory();

/** Runs the sample town through the real importers. Returns its trails, nearest to `cityHall` first. */
async function importSampleTown(cityHall, archivePath) {
  await writeSampleArchive(archivePath, cityHall);
  const archive = await openArchive(archivePath);
  const { landmarks } = await readFeatures(archive, cityHall);
  await archive.close();
  const { trails, warnings } = buildTrails(
    readSeoulRows(sampleWalkways(cityHall)),
  );
  return trails
    .map(trail => {
      const findPart = landmarkTest([trail.points], 'city');
      return {
        ...trail,
        awayM: nearestOnLine(measureLine(trail.points), cityHall).awayM,
        landmarkKinds: [...landmarks, ...warnings]
          .filter(({ kind, points }) => findPart(kind, points))
          .map(({ kind }) => kind)
          .sort(),
      };
    })
    .sort((first, second) => first.awayM - second.awayM);
}

for (const [city, cityHall] of Object.entries(CITY_HALLS)) {
  test(`the sample town in ${city}`, async t => {
    const trails = await importSampleTown(cityHall, getArchivePath(city));
    const findNames = predicate =>
      trails
        .filter(predicate)
        .map(({ name }) => name)
        .sort();
    const findNamesWith = kind =>
      findNames(({ landmarkKinds }) => landmarkKinds.includes(kind));

    await t.test('has exactly the listed trails', () => {
      assert.deepEqual(findNames(Boolean), Object.values(SAMPLE_TRAILS).sort());
    });

    await t.test('has two trails outside the nearby radius', () => {
      assert.deepEqual(
        findNames(({ awayM }) => awayM > NEARBY_RADIUS_M),
        [SAMPLE_TRAILS.farLoop, SAMPLE_TRAILS.farStreet],
      );
    });

    await t.test('has one trail for each kind of hazard', () => {
      assert.deepEqual(findNamesWith('steps'), [SAMPLE_TRAILS.alongSteps]);
      assert.deepEqual(findNamesWith('cityObstacle'), [
        SAMPLE_TRAILS.withObstacle,
      ]);
      assert.deepEqual(findNamesWith('poorPath'), [
        SAMPLE_TRAILS.endsAtPoorPath,
      ]);
      assert.deepEqual(
        findNames(({ slope }) => slope === 'steep'),
        [SAMPLE_TRAILS.steep],
      );
    });

    await t.test('has a trail without hazards from the city hall', () => {
      const [nearest] = trails;
      assert.equal(nearest.name, SAMPLE_TRAILS.fromHall);
      assert.ok(distanceM(nearest.points[0], cityHall) < 1);
      assert.deepEqual(nearest.landmarkKinds, [
        'bench',
        'bench',
        'bench',
        'toilet',
      ]);
    });

    await t.test(
      'has a fair trail second, so the wheelchair order differs',
      () => {
        assert.equal(trails[1].grade, 'fair');
      },
    );
  });
}

test('the archive is deterministic, so a restart imports nothing', async () => {
  const [firstPath, secondPath] = ['first', 'second'].map(getArchivePath);
  await writeSampleArchive(firstPath, CITY_HALL);
  await writeSampleArchive(secondPath, CITY_HALL);
  assert.ok((await readFile(firstPath)).equals(await readFile(secondPath)));
});
