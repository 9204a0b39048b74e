import type { ReactNode } from 'react';
import type { EdgePadding } from '../../ports/mapView.ts';

export interface WalkLayoutProps {
  title: string;
  headerButtons: ReactNode;
  messages: ReactNode;
  /** Changes with each new alert, which scrolls the messages back into view. */
  lastAlertId: number;
  /** `padding` is the edges of the map that other views cover. */
  renderMap(padding: EdgePadding): ReactNode;
  mapCredit: ReactNode;
  mapControls: ReactNode;
  /** False while the user has panned away from their position. */
  isTracking: boolean;
  question: ReactNode;
  figures: ReactNode;
  pinButton: ReactNode;
  toggleButton: ReactNode;
  /** Lets a compact layout move `toggleButton` into its scrolling area. */
  isToggleSecondary: boolean;
  endButton: ReactNode;
}
