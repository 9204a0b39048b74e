import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

const MAX_BUNDLE_BYTES = 3_600_000;
const HERMESC_FOLDERS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const root = path.join(import.meta.dirname, '../..');
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_FOLDERS[process.platform],
  'hermesc',
);
const noHermesc =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  'hermesc for Linux is built for x64 only';

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    const bundle = path.join(root, `mobile/dist/${platform}.bundle`);
    assert.ok(existsSync(bundle), 'Run `npm run bundle` first.');
    const sourceMap = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const sources: string[] = sourceMap.sources.map(source =>
      path.relative(root, path.resolve(root, 'mobile', source)),
    );
    const packages = new Set(
      sources.flatMap(
        source =>
          /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
      ),
    );

    test('holds the app and its native adapters', () => {
      assert.ok(sources.includes('mobile/src/createApp.tsx'));
      assert.ok(sources.includes('mobile/src/device/createNativeDevice.ts'));
      assert.ok(packages.has('@maplibre/maplibre-react-native'));
    });

    test('holds nothing from dev/, test/, bench/ or server/', () => {
      assert.deepEqual(
        sources.filter(source => !/^(core|mobile|node_modules)\//.test(source)),
        [],
      );
    });

    test('holds no browser library and no XML parser', () => {
      const unwanted =
        /^(react-native-web|react-dom|maplibre-gl|sax(es)?)$|xml|gpx/;
      assert.deepEqual(
        [...packages].filter(name => unwanted.test(name)),
        [],
      );
    });

    test('calls none of the newest built-ins, which Hermes may lack', () => {
      const tooNew =
        /\.toSorted\(|(Object|Map)\.groupBy|Promise\.withResolvers|Array\.fromAsync/;
      assert.deepEqual(
        sources.filter(
          (source, index) =>
            /^(core|mobile)\/src/.test(source) &&
            tooNew.test(sourceMap.sourcesContent[index]),
        ),
        [],
      );
    });

    test('is under 3.6 MB', t => {
      const { size } = statSync(bundle);
      t.diagnostic(`${size} bytes`);
      assert.ok(size < MAX_BUNDLE_BYTES, `It is ${size} bytes.`);
    });

    test('compiles for Hermes', { skip: noHermesc }, () => {
      execFileSync(hermesc, [
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        `${bundle}.hbc`,
        bundle,
      ]);
      assert.ok(statSync(`${bundle}.hbc`).size > 0);
    });
  });
}
