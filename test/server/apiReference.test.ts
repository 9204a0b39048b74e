import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  API_REFERENCE_PATH,
  renderApiReference,
} from '../../dev/apiReference/renderReference.ts';

test('docs/api.md matches the contract', async () => {
  const committed = await readFile(API_REFERENCE_PATH, 'utf8');
  assert.ok(
    committed === (await renderApiReference()),
    'docs/api.md is out of date. Run `npm run docs:api`.',
  );
});
