import type { BrowserContext } from 'playwright-core';

// redux-saga logs an uncaught error instead of throwing it.
const SAGA_ERROR_PREFIX = 'The above error occurred in task';

/**
 * Returns a live array of the uncaught errors in `context`. A request to any
 * host but that of `serverUrl` counts as an error.
 */
export function collectPageErrors(context: BrowserContext, serverUrl: string) {
  const errors: string[] = [];
  const isExternal = (url: URL) =>
    /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(serverUrl).host;

  context.on('weberror', webError => {
    const error = webError.error();
    errors.push(error.stack || error.message);
  });
  context.on('console', message => {
    if (message.text().startsWith(SAGA_ERROR_PREFIX)) {
      errors.push(message.text());
    }
  });
  context.on('request', request => {
    if (isExternal(new URL(request.url()))) {
      errors.push(`Request to an external host: ${request.url()}`);
    }
  });
  context.on('page', page =>
    page.on('websocket', socket => {
      if (isExternal(new URL(socket.url()))) {
        errors.push(`WebSocket to an external host: ${socket.url()}`);
      }
    }),
  );
  return errors;
}
