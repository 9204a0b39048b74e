import { populate } from 'dotenv';
import { readEnvFile } from './lib/envFile.ts';
import { readSettings } from './lib/settings.ts';
import { StartProblem } from './lib/startProblem.ts';
import { startServer } from './server.ts';

populate(process.env, readEnvFile('.env'));

try {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void server.close());
  }
} catch (error) {
  if (!(error instanceof StartProblem)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
