import express, { type Express } from 'express';
import type { DevBackend } from '../backend.ts';
import type { Mail } from '../inbox.ts';
import { createNeighbourhood } from '../neighbours/neighbourhood.ts';
import { NEIGHBOURS } from '../neighbours/samples.ts';

/** What the panel and its stand-ins ask of the dev server. */
export function panelRoutes(backend: DevBackend): Express {
  const neighbourhood = createNeighbourhood(backend);
  const routes = express();

  routes.get('/city-hall', (_request, response) => {
    response.json(backend.cityHall);
  });

  routes.get('/mails', (_request, response) => {
    const send = (mail: Mail): void => {
      if (!NEIGHBOURS.some(({ profile }) => profile.email === mail.to)) {
        response.write(`data: ${JSON.stringify(mail)}\n\n`);
      }
    };
    response.type('text/event-stream').flushHeaders();
    backend.inbox.mails.forEach(send);
    response.on('close', backend.inbox.onMail(send));
  });

  routes.put('/neighbours/:userId', async (request, response) => {
    await neighbourhood.welcome(request.params.userId).then(
      () => response.sendStatus(204),
      (error: Error) => response.status(500).type('text').send(error.message),
    );
  });

  return routes;
}
