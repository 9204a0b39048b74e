import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The core package is TypeScript source, so it goes into the bundle.
  external: Object.keys(dependencies).filter(name => name !== '@evenway/core'),
  logLevel: 'info',
});
