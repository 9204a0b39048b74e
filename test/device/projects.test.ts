import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  existsSync,
  rmSync,
  copyFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { palettes } from '@evenway/core';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

const inMobile = (...parts) => path.join(__dirname, '../../mobile', ...parts);
const read = file => readFileSync(inMobile(file), 'utf8');
const matchesOf = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found);
const appName = JSON.parse(read('app.json')).name;
const { version } = JSON.parse(read('package.json'));

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const xml = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const { manifest } = xml.parse(read(`${MAIN}/AndroidManifest.xml`), true);
  const { application } = manifest;
  const gradle = read('android/app/build.gradle');

  test('carries the app’s name, id and version', () => {
    expect(gradle).toContain('applicationId "app.evenway"');
    expect(gradle).toContain(`versionName "${version}"`);
    expect(read(`${MAIN}/java/app/evenway/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test('asks for what a walk needs, and not for the camera or background location', () => {
    expect(
      manifest['uses-permission']
        .map(({ name }) => name.split('.').at(-1))
        .sort(),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(application.service).toMatchObject({
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      foregroundServiceType: 'location',
    });
    expect(manifest.queries.intent.action.name).toBe(
      'android.intent.action.TTS_SERVICE',
    );
  });

  test('opens trail links in the running app', () => {
    expect(application.activity.launchMode).toBe('singleTask');
    expect(application.activity['intent-filter'][1].data).toEqual({
      scheme: 'evenway',
      host: 'trails',
    });
  });

  test('opts out of predictive back, as React Navigation requires', () => {
    expect(application.enableOnBackInvokedCallback).toBe('false');
  });

  test('depends on androidx.activity 1.9, as the image picker requires', () => {
    expect(gradle).toContain('androidx.activity:activity:1.9');
  });

  test('keeps private data out of backups and transfers', () => {
    const rules = xml.parse(read(`${MAIN}/res/xml/data_extraction_rules.xml`))[
      'data-extraction-rules'
    ];
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(
      rules['device-transfer'].exclude.map(({ domain }) => domain),
    ).toEqual(expect.arrayContaining(['file', 'database']));
  });

  test('has well-formed resources, and every one that it names', () => {
    const files = readdirSync(inMobile(MAIN, 'res'), {
      recursive: true,
    }).filter(file => path.extname(file));
    const texts = files
      .filter(file => file.endsWith('.xml'))
      .map(file => read(`${MAIN}/res/${file}`));
    texts.forEach(text => xml.parse(text, true));
    const all = [read(`${MAIN}/AndroidManifest.xml`), ...texts].join('');
    const defined = [
      ...files.map(
        file => `${path.dirname(file).split('-')[0]}/${path.parse(file).name}`,
      ),
      ...[...all.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, type, name]) => `${type}/${name}`,
      ),
    ];
    // Names that begin with abc_ are AppCompat's.
    const used = [
      'drawable/ic_notification',
      ...matchesOf(all, /[">]@(\w+\/(?!abc_)\w+)/g),
    ];
    expect(used.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('finds its packages and fonts from inside the workspace', () => {
    const paths = [
      ...matchesOf(read('android/settings.gradle'), /["'](\.\.\/[^"']+)/g),
      ...matchesOf(gradle, /"\$rootDir\/([^"%]+)/g),
      ...matchesOf(gradle, /"(\.\.\/[^"]+)/g).map(found => `app/${found}`),
    ];
    expect(paths.length).toBeGreaterThan(5);
    expect(
      paths.filter(found => !existsSync(inMobile('android', found))),
    ).toEqual([]);
  });

  test('never signs a release with a debug key', () => {
    expect(matchesOf(gradle, /signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('launches on the page colour of each theme', () => {
    expect(read(`${MAIN}/res/values/colors.xml`)).toContain(
      `"page">${palettes.light.page}`,
    );
    expect(read(`${MAIN}/res/values-night/colors.xml`)).toContain(
      `"page">${palettes.dark.page}`,
    );
  });
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/Evenway/Info.plist'));
  const { objects } = parseXcodeProject(
    read('ios/Evenway.xcodeproj/project.pbxproj'),
  );
  const allOf = isa =>
    Object.values(objects).filter(object => object.isa === isa);

  test('carries the app’s name, id and version', () => {
    const settings = allOf('XCBuildConfiguration')
      .map(({ buildSettings }) => buildSettings)
      .filter(({ PRODUCT_NAME }) => PRODUCT_NAME);
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.evenway',
      MARKETING_VERSION: version,
    };
    expect(settings).toMatchObject([expected, expected]);
    expect(read('ios/Evenway/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('tracks and speaks while locked, opens links, and refuses plain HTTP', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['audio', 'location'],
      CFBundleURLTypes: [{ CFBundleURLSchemes: ['evenway'] }],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });

  test('words every permission prompt in English and Korean', () => {
    const promptsIn = language =>
      Object.fromEntries(
        [
          ...read(`ios/Evenway/${language}.lproj/InfoPlist.strings`).matchAll(
            /^"(\w+)" = "([^"]+)";$/gm,
          ),
        ].map(match => match.slice(1)),
      );
    const keys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(info.CFBundleLocalizations).toEqual(['en', 'ko']);
    expect(keys).toHaveLength(5);
    for (const key of keys) {
      expect(promptsIn('en')[key]).toBe(info[key]);
      expect(promptsIn('ko')[key]).toMatch(/[가-힣]/);
    }
  });

  test('copies its fonts, prompts and privacy manifest into the app', () => {
    const paths = allOf('PBXResourcesBuildPhase')[0]
      .files.flatMap(
        id => objects[objects[id].fileRef].children ?? objects[id].fileRef,
      )
      .map(id => objects[id].path);
    expect(paths.filter(file => !existsSync(inMobile('ios', file)))).toEqual(
      [],
    );
    expect(paths.map(file => path.basename(file))).toEqual(
      expect.arrayContaining([
        'Comfortaa-Bold.ttf',
        'Comfortaa-OFL.txt',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
    expect(info.UIAppFonts).toEqual([
      'Comfortaa-Bold.ttf',
      'MaterialDesignIcons.ttf',
    ]);
  });

  test('declares location and the mobility profile, and no tracking', () => {
    const privacy = plist.parse(read('ios/Evenway/PrivacyInfo.xcprivacy'));
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(
      privacy.NSPrivacyCollectedDataTypes.map(
        entry => entry.NSPrivacyCollectedDataType,
      ),
    ).toEqual(
      expect.arrayContaining([
        'NSPrivacyCollectedDataTypePreciseLocation',
        'NSPrivacyCollectedDataTypeSensitiveInfo',
      ]),
    );
  });

  describe('a release', () => {
    const GEOLOCATION =
      'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm';
    let checkout;

    const check = settings =>
      spawnSync(inMobile('ios/check-release.sh'), {
        encoding: 'utf8',
        env: {
          PATH: process.env.PATH,
          SRCROOT: path.join(checkout, 'mobile/ios'),
          CONFIGURATION: 'Release',
          DEVELOPMENT_TEAM: 'TEAM',
          EVENWAY_SERVER_URL: 'https://evenway.example',
          ...settings,
        },
      });

    beforeAll(() => {
      checkout = mkdtempSync(path.join(tmpdir(), 'evenway-ios-'));
      for (const folder of ['mobile/ios', path.dirname(GEOLOCATION)]) {
        mkdirSync(path.join(checkout, folder), { recursive: true });
      }
      copyFileSync(
        inMobile('..', GEOLOCATION),
        path.join(checkout, GEOLOCATION),
      );
      spawnSync(
        'git',
        ['apply', inMobile('ios/patches/geolocation-never-pause.patch')],
        { cwd: checkout },
      );
    });

    afterAll(() => rmSync(checkout, { recursive: true }));

    test('goes ahead with its settings and the location patch applied', () => {
      expect(check({})).toMatchObject({ status: 0, stderr: '' });
    });

    test.each([
      [{ EVENWAY_SERVER_URL: '' }, 'EVENWAY_SERVER_URL'],
      [{ EVENWAY_SERVER_URL: 'http://evenway.example' }, 'EVENWAY_SERVER_URL'],
      [{ DEVELOPMENT_TEAM: '' }, 'EVENWAY_APPLE_TEAM'],
    ])('stops on %j, where a debug build goes on', (settings, named) => {
      expect(check(settings)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(named),
      });
      expect(check({ ...settings, CONFIGURATION: 'Debug' }).status).toBe(0);
    });
  });
});
