import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const inMobile = folders => folders.map(folder => `./mobile/src/${folder}`);
const inServer = folders => folders.map(folder => `./server/src/${folder}`);

/** No layer may import one that comes before it. */
const layered = layers =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
  }));

const appFolders = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'offline',
  'ports',
  'components',
  'styles',
  'i18n',
  'utils',
];

const zones = [
  ...layered([
    ['./test', './bench'],
    ['./dev'],
    ['./mobile', './server'],
    ['./core'],
  ]),
  { target: './mobile', from: './server' },
  { target: './server', from: './mobile' },
  ...layered(
    [
      ['navigation'],
      ['screens'],
      ['hooks'],
      ['store'],
      ['offline'],
      ['components'],
      ['styles', 'i18n', 'utils'],
      ['ports'],
    ].map(inMobile),
  ),
  { target: inMobile(['store', 'offline']), from: inMobile(['components']) },
  { target: inMobile(appFolders), from: inMobile(['device', 'lib']) },
  ...layered(
    [
      ['routes', 'live'],
      ['middleware'],
      ['services', 'openData', 'map', 'gpx'],
      ['db'],
      ['lib'],
    ].map(inServer),
  ),
];

const noColourLiterals = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Take colours from the palette.',
};

// Hermes has none of these, though a browser has them all.
const missingGlobals = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'Buffer',
  'process',
];
const missingIntl = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'DurationFormat',
  'Locale',
];

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '.data/',
      'test-results/',
      'mobile/android/',
      'mobile/ios/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-unresolved': 'error',
    },
  },
  {
    files: ['**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,server,mobile}/src/**', '{dev,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['{core,server,mobile}/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take the time as an argument.',
        },
        { object: 'Math', property: 'random' },
        ...missingIntl.map(property => ({ object: 'Intl', property })),
      ],
    },
  },
  {
    files: ['mobile/src/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/src/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(aria-)?label',
              'title',
              'hint',
              'placeholder',
              'text',
              'message',
            ],
          },
        },
      ],
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-properties': [
        'error',
        ...missingIntl.map(property => ({ object: 'Intl', property })),
        {
          object: 'navigation',
          property: 'goBack',
          message:
            'It pops the top screen, which may be another. Use useCloseScreen.',
        },
      ],
      'no-restricted-syntax': ['error', noColourLiterals],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/components/common/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Alert',
            'Button',
            'Modal',
            'Pressable',
            'Switch',
            'Text',
            'TextInput',
            'TouchableHighlight',
            'TouchableOpacity',
            'TouchableWithoutFeedback',
          ],
          message:
            'Use components/common, where a role, a label and a 48 dp target are built in.',
        },
      ],
    },
  },
);
