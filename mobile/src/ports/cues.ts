import type { Language } from '@evenway/core';

export interface Speech {
  /** Waits its turn behind whatever is being said. */
  speak(text: string, language: Language): void;
  stop(): void;
}

export interface Vibration {
  /** The three differ enough to be told apart through a pocket. */
  buzz(pattern: 'notice' | 'warning' | 'arrival'): void;
}

export interface ScreenReader {
  isOn(): Promise<boolean>;
  announce(text: string): void;
}
