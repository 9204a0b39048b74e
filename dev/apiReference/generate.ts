import { writeFile } from 'node:fs/promises';
import { API_REFERENCE_PATH, renderApiReference } from './renderReference.ts';

await writeFile(API_REFERENCE_PATH, await renderApiReference());
