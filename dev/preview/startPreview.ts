import { calls, LIVE_PATH } from '@evenway/core';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  createServer as createVite,
  mergeConfig,
  type InlineConfig,
} from 'vite';
import type { DevBackend } from '../backend.ts';
import type { Environment } from '../environment.ts';
import { SetupProblem } from '../setupProblem.ts';
import { panelRoutes } from './panelRoutes.ts';

const LOOPBACK = '127.0.0.1';

const SERVER_PATHS = [
  ...Object.values(calls).map(call => call.path),
  ...[LIVE_PATH, '/health', '/map', '/share'],
];
const SERVER_FOLDERS = new Set(SERVER_PATHS.map(path => path.split('/')[1]));
const SERVER_PATTERN = `^/(${[...SERVER_FOLDERS].join('|')})([/?]|$)`;

interface PreviewOptions {
  port: number;
  /** How Vite serves the page: from its source, or built. */
  page: InlineConfig;
  startBackend(env: Environment): Promise<DevBackend>;
}

async function listen(port: number): Promise<Server> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK), 'listening');
    return server;
  } catch (error) {
    throw new SetupProblem(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or choose another: PORT=${port + 1} npm run dev`
        : 'PORT cannot be used. Set it to a number from 1024 to 65535.',
    );
  }
}

/** The page, the API and the socket under one address on loopback. */
export async function startPreview({
  port,
  page,
  startBackend,
}: PreviewOptions): Promise<DevBackend> {
  // The port comes first, because the backend puts this address in its links.
  const server = await listen(port);
  const url = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  server.on('request', (_request, response) =>
    response.writeHead(503, { Refresh: '1' }).end('Evenway is starting.'),
  );
  const backend = await startBackend({
    HOST: LOOPBACK,
    PORT: '0',
    PUBLIC_URL: url,
  }).catch((error: unknown) => {
    server.close();
    throw error;
  });

  const vite = await createVite(
    mergeConfig(page, {
      configFile: false,
      clearScreen: false,
      plugins: [
        {
          name: 'panel-routes',
          configureServer({ middlewares }) {
            middlewares.use('/dev', panelRoutes(backend));
          },
        },
      ],
      server: {
        middlewareMode: { server },
        ws: { server },
        proxy: { [SERVER_PATTERN]: { target: backend.url, ws: true } },
      },
    } satisfies InlineConfig),
  );
  server.removeAllListeners('request').on('request', vite.middlewares);

  return {
    ...backend,
    url,
    async close() {
      server.close().closeAllConnections();
      await vite.close();
      await backend.close();
    },
  };
}
