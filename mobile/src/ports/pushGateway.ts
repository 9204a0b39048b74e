import type { Notice } from '@evenway/core';

export interface PushGateway {
  /** Null if the user declines notifications. */
  registerToken(): Promise<{ token: string; platform: string } | null>;
  receive(listener: (notice: Notice) => void): () => void;
}
