import { startDevBackend } from './backend.ts';
import { readDeveloperSettings } from './environment.ts';
import { pageConfig } from './preview/pageConfig.ts';
import { startPreview } from './preview/startPreview.ts';
import { exitOnSetupProblem } from './setupProblem.ts';

const DEFAULT_PORT = 3000;

const preview = await startPreview({
  port: Number(readDeveloperSettings().PORT ?? DEFAULT_PORT),
  page: pageConfig,
  startBackend: env => startDevBackend({ env }),
}).catch(exitOnSetupProblem);

console.log(`Evenway is running at ${preview.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => preview.close().finally(() => process.exit()));
}
