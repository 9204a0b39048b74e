import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

const root = path.join(import.meta.dirname, '../..');
const inPackage = (...parts) => path.join(root, 'node_modules', ...parts);
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

const nativeLibraries = Object.keys(
  readJson(path.join(root, 'mobile/package.json')).dependencies,
).filter(
  name => name !== 'react-native' && existsSync(inPackage(name, 'android')),
);

function reactNative(...args) {
  return execFileSync(
    process.execPath,
    [inPackage('react-native/cli.js'), ...args],
    { cwd: path.join(root, 'mobile'), encoding: 'utf8' },
  );
}

test('autolinking finds both projects, and every native library on both', () => {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  assert.equal(project.android.applicationId, 'app.evenway');
  assert.match(project.ios.xcodeProject.name, /^Evenway\./);
  const linked = Object.keys(dependencies).filter(
    name =>
      dependencies[name].platforms.android && dependencies[name].platforms.ios,
  );
  assert.deepEqual(linked.sort(), nativeLibraries.sort());
});

for (const platform of ['android', 'ios']) {
  test(`codegen writes the ${platform} bindings`, t => {
    const output = mkdtempSync(path.join(tmpdir(), 'evenway-codegen-'));
    t.after(() => rmSync(output, { recursive: true }));
    reactNative('codegen', '--platform', platform, '--outputPath', output);
    const written = readdirSync(output, { recursive: true }).join('\n');
    for (const library of [
      /geolocation/i,
      /maplibre/i,
      /rnscreens/i,
      /speech/i,
    ]) {
      assert.match(written, library);
    }
  });
}
