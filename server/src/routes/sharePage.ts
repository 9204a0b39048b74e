import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { idField } from '@evenway/core';
import { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { AppContext } from '../context.ts';
import { findPublicTrail } from '../db/publicTrails.ts';
import { languageOf } from '../lib/language.ts';
import { getTrailCredit } from '../openData/credit.ts';
import { renderTrailPage, renderNotFoundPage } from '../share/pages.ts';
import { HEADING_FONT_FILE, shareStyles } from '../share/styles.ts';

const headingFont = readFileSync(
  new URL(
    import.meta
      .resolve('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf'),
  ),
);

const stylesHash = createHash('sha256').update(shareStyles).digest('base64');
const securityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: `'sha256-${stylesHash}'`,
    fontSrc: "'self'",
    imgSrc: 'data:',
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

export function sharePageRouter({
  db,
  limits,
  settings,
  streetMap,
}: AppContext): Router {
  return Router()
    .get(`/${HEADING_FONT_FILE}`, (_request, response) => {
      response
        .type('ttf')
        .set('Cache-Control', 'public, max-age=2592000')
        .end(headingFont);
    })
    .get('/:trailId', securityPolicy, async (request, response) => {
      await limits.spend('anonymousPerIp', request.ip ?? '');
      const language = languageOf(request);
      const trailId = idField.safeParse(request.params.trailId).data;
      const trail = trailId && (await findPublicTrail(db, trailId));
      const map = trail && (await streetMap.thumbnail(null, trail.id));

      // A cached page would stay readable after the trail becomes private.
      response.set('Cache-Control', 'no-store').vary('Accept-Language');
      if (!trail || !map) {
        response.status(404).send(renderNotFoundPage(language, trailId));
        return;
      }
      response.send(
        renderTrailPage(language, trail, {
          map,
          mapCredit: streetMap.archive?.credit,
          trailCredit: getTrailCredit(settings),
          url: `${settings.publicUrl}${request.baseUrl}/${trail.id}`,
        }),
      );
    });
}
