import express, { Router } from 'express';
import type { AppContext } from '../context.ts';

/** Needs no sign-in: a photo's address cannot be guessed, and image views send no token. */
export function mediaFilesRouter({ settings }: AppContext): Router {
  return Router().get(
    '/:photo',
    express.static(settings.mediaDir, {
      fallthrough: false,
      index: false,
      redirect: false,
      // No shared cache may keep a photo that its owner takes down.
      setHeaders: response =>
        response.setHeader(
          'Cache-Control',
          'private, max-age=2592000, immutable',
        ),
    }),
  );
}
