import { createContext, useContext, useEffect } from 'react';
import type { ScreenReader } from '../ports/cues.ts';
import type { Units } from './format.ts';

/** The few facts about the device that any component may need. */
export interface Surroundings {
  online: boolean;
  units: Units;
  dateLocale: string;
  nowMs(): number;
  announce: ScreenReader['announce'];
  focusView: ScreenReader['focusView'];
}

export const SurroundingsContext = createContext<Surroundings | null>(null);

export function useSurroundings(): Surroundings {
  const surroundings = useContext(SurroundingsContext);
  if (!surroundings) {
    throw new Error('A component was rendered outside the app.');
  }
  return surroundings;
}

/** False inside a screen that is mounted but covered by another. */
export const InViewContext = createContext(true);

export function useInView(): boolean {
  return useContext(InViewContext);
}

/** Tells a screen reader the text when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  const { announce } = useSurroundings();
  const inView = useInView();
  useEffect(() => {
    if (text && inView) {
      announce(text);
    }
  }, [announce, inView, text]);
}
