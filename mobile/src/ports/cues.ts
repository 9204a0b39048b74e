import type { Language } from '@evenway/core';
import type { HostInstance } from 'react-native';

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
  /** Moves the focus to `view`. Returns a function that cancels a pending move. */
  focusView(view: HostInstance): () => void;
}
