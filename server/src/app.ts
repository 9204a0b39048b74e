import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { MEDIA_PATH } from './lib/media.ts';
import { Refusal } from './lib/refusal.ts';
import { answerErrors } from './middleware/errors.ts';
import { PRIVATE_HEADERS } from './middleware/replies.ts';
import { logRequests } from './middleware/requestLog.ts';
import { authHandlers } from './routes/auth.ts';
import { feedHandlers } from './routes/feed.ts';
import { friendHandlers } from './routes/friends.ts';
import { gpxHandlers } from './routes/gpx.ts';
import { mapHandlers } from './routes/map.ts';
import { mapFilesRouter } from './routes/mapFiles.ts';
import { meHandlers } from './routes/me.ts';
import { mediaFilesRouter } from './routes/mediaFiles.ts';
import { pinHandlers } from './routes/pins.ts';
import { reportHandlers } from './routes/reports.ts';
import { reviewHandlers } from './routes/reviews.ts';
import { serveCalls } from './routes/serveCalls.ts';
import { sharePageRouter } from './routes/sharePage.ts';
import { trailHandlers } from './routes/trails.ts';
import { walkHandlers } from './routes/walks.ts';

export function createApp(context: AppContext): Express {
  const { settings, log } = context;
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', settings.trustProxy);

  app.get('/health', (_request, response) => {
    response.writeHead(204, PRIVATE_HEADERS).end();
  });
  app.use(logRequests(log));
  serveCalls(app, context, {
    ...authHandlers(context),
    ...meHandlers(context),
    ...trailHandlers(context),
    ...reviewHandlers(context),
    ...mapHandlers(context),
    ...walkHandlers(context),
    ...gpxHandlers(context),
    ...pinHandlers(context),
    ...feedHandlers(context),
    ...friendHandlers(context),
    ...reportHandlers(context),
  });

  // What follows is opened by browsers and image views, wherever the app itself is served from.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use('/map', mapFilesRouter(context));
  app.use(MEDIA_PATH, mediaFilesRouter(context));
  app.use('/share', sharePageRouter(context));

  app.use(() => {
    throw new Refusal('noSuchCall');
  });
  app.use(answerErrors(log));
  return app;
}
