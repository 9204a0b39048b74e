import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { MIN_TRAIL_LENGTH_M } from '@evenway/core';
import { resolveFieldPath } from '../support/fieldCity.ts';
import { startTestServer } from '../support/testServer.ts';
import { readTable } from '../support/traces.ts';

const index = readTable(resolveFieldPath('gpx', 'index.tsv'), '\t');
const fileNames = readdirSync(resolveFieldPath('gpx')).filter(name =>
  name.endsWith('.gpx'),
);
const server = await startTestServer();
after(server.close);
const user = await server.signUp();

const uploadGpx = async file =>
  (await user.call('readGpx', {}, { file })).lines;
const readLines = fileName =>
  uploadGpx(readFileSync(resolveFieldPath('gpx', fileName)));
const toTrailInput = ({ path }) => ({
  id: randomUUID(),
  name: `<안산> & "Tom's"`,
  path,
});

for (const fileName of fileNames) {
  test(`${fileName} is within 1% of its indexed length`, async t => {
    const expectedM = Number(
      index.find(({ file }) => file === fileName).length_m,
    );
    const lines = await readLines(fileName);
    const totalM = lines.reduce((sum, line) => sum + line.lengthM, 0);
    t.diagnostic(
      `${lines.length} lines, ${totalM.toFixed(1)} m of ${expectedM} m`,
    );
    assert.ok(Math.abs(totalM - expectedM) <= expectedM / 100);
  });
}

test('a file with only a waypoint or one track point has no line', async () => {
  assert.deepEqual(await readLines('bom-waypoint-only.gpx'), []);
  assert.deepEqual(await readLines('osmand-one-point.gpx'), []);
});

test('encoding, line endings and a namespace prefix change nothing', async () => {
  const [original] = await readLines('alltrails-loop.gpx');
  for (const variant of ['utf16', 'bom-crlf', 'prefixed-namespace']) {
    const [line] = await readLines(`derived-${variant}.gpx`);
    assert.deepEqual(line.path, original.path, variant);
    assert.match(line.name, /^[가-힣]/, variant);
  }
});

test('a line under 100 m is listed but cannot be saved', async () => {
  const [line] = await readLines('apple-health.gpx');
  const { message } = await user.refusal('createTrail', toTrailInput(line));
  assert.match(message, /100 m/);
});

test('every longer line survives saving, export and import', async () => {
  const allLines = (await Promise.all(fileNames.map(readLines))).flat();
  const lines = allLines.filter(line => line.lengthM >= MIN_TRAIL_LENGTH_M);
  assert.ok(lines.length > 0);
  for (const line of lines) {
    const input = toTrailInput(line);
    const { trail } = await user.call('createTrail', input);
    const file = await user.call('trailGpx', { trailId: input.id });
    // Saving removes repeated points, which changes the path but not its length.
    assert.deepEqual(await uploadGpx(file), [
      { name: input.name, lengthM: line.lengthM, path: trail.path },
    ]);
  }
});
