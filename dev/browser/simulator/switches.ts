import { createStore } from './store.ts';

/** The simulated phone's own settings. */
export interface Switches {
  offline: boolean;
  locationDenied: boolean;
  locationApproximate: boolean;
  backgroundDenied: boolean;
  screenReader: boolean;
  textScale: number;
}

export const switches = createStore<Switches>('switches', {
  offline: false,
  locationDenied: false,
  locationApproximate: false,
  backgroundDenied: false,
  screenReader: false,
  textScale: 1,
});
