import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startDevBackend } from '../backend.ts';
import { exitOnSetupProblem } from '../setupProblem.ts';

const resolvePath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url));

function formatInstructions(serverUrl: string): string {
  const { port } = new URL(serverUrl);
  return `
Evenway's server is at ${serverUrl}. Sign-in codes will appear here.
In another terminal, install the app (docs/phones.md has the details):

  Android, by USB   adb reverse tcp:${port} tcp:${port} && npm run android -w mobile
  iOS simulator     npm run ios -w mobile
  iPhone, by Wi-Fi  run this again with HOST=<this computer's address>,
                    then npm run ios -w mobile -- --device
`;
}

async function runBackendAndMetro(): Promise<void> {
  // PORT has a fixed default because the bundle and `adb reverse` both store it.
  const { HOST = '127.0.0.1', PORT = '4000' } = process.env;
  const serverUrl = `http://${HOST}:${PORT}`;
  const backend = await startDevBackend({
    env: { HOST, PORT, PUBLIC_URL: serverUrl },
  });
  backend.inbox.onMail(({ to, subject }) =>
    console.log(`\nMail to ${to}: ${subject}\n`),
  );
  console.log(formatInstructions(serverUrl));

  const metro = spawn(
    process.execPath,
    [
      resolvePath('../../node_modules/react-native/cli.js'),
      'start',
      `--config=${resolvePath('metro.config.cjs')}`,
      `--host=${HOST}`,
      ...process.argv.slice(2),
    ],
    {
      cwd: resolvePath('../../mobile'),
      env: { ...process.env, EVENWAY_SERVER_URL: serverUrl },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => metro.kill(signal));
  }
  await once(metro, 'exit');
  await backend.close();
  process.exitCode = metro.exitCode ?? 0;
}

await runBackendAndMetro().catch(exitOnSetupProblem);
