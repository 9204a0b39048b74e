import { ProviderError } from './provider.ts';
import { readText } from './values.ts';

export const MAX_PAGES = 500;
const MAX_DOWNLOAD_MB = 128;
const REPLY_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

interface JsonReply {
  status: number;
  json: unknown;
}

export type JsonReader = (url: URL) => Promise<JsonReply>;

/** What a service said, fit for the log. A service may quote the request back. */
export function quote(said: unknown, secrets: readonly string[]): string {
  const hidden = secrets
    .flatMap(secret => [secret, encodeURIComponent(secret)])
    .reduce((text, secret) => text.replaceAll(secret, '…'), String(said ?? ''));
  return readText(hidden) ?? 'no reason given';
}

// Fetch's own errors may quote the address, and the key is part of it.
function unreachable(error: unknown): ProviderError {
  const { name, cause } = error as { name: string; cause?: { code?: string } };
  return new ProviderError(
    `The service did not answer in full (${cause?.code ?? name}).`,
  );
}

/** Creates the reader for one download. Its requests share one size limit and one deadline. */
export function createJsonReader(signal: AbortSignal): JsonReader {
  let bytesLeft = MAX_DOWNLOAD_MB * 1024 * 1024;
  const deadline = performance.now() + DOWNLOAD_TIMEOUT_MS;

  async function fetchBody(
    url: URL,
  ): Promise<{ status: number; body: Buffer }> {
    const timeout = new AbortController();
    const timer = setTimeout(
      () => timeout.abort(new ProviderError('The request timed out.')),
      Math.min(REPLY_TIMEOUT_MS, deadline - performance.now()),
    );
    try {
      const response = await fetch(url, {
        signal: AbortSignal.any([signal, timeout.signal]),
      });
      const chunks: Uint8Array[] = [];
      for await (const chunk of response.body ?? []) {
        bytesLeft -= chunk.length;
        if (bytesLeft < 0) {
          throw new ProviderError(`The data is over ${MAX_DOWNLOAD_MB} MB.`);
        }
        chunks.push(chunk);
      }
      return { status: response.status, body: Buffer.concat(chunks) };
    } catch (error) {
      throw error instanceof ProviderError ? error : unreachable(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return async url => {
    const { status, body } = await fetchBody(url);
    try {
      const text = new TextDecoder('utf-8', { fatal: true }).decode(body);
      return { status, json: JSON.parse(text) };
    } catch {
      throw new ProviderError(
        `The reply (HTTP ${status}) is not complete JSON in UTF-8.`,
      );
    }
  };
}
