import {
  useEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { Simulator } from '../simulator/simulator.ts';

const SCREEN = { width: 390, height: 844 };
const BEZEL = 10;
const PAGE_MARGIN = 16;

export interface LaunchedPhone {
  simulator: Simulator;
  page: Window;
}

function watchWindowSize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** The app has a page of its own, since its dialogs and its window size would escape a div. */
export function PhoneFrame({
  onLaunch,
}: {
  onLaunch(phone: LaunchedPhone): void;
}): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const roomPx =
    useSyncExternalStore(watchWindowSize, () => innerHeight) - 2 * PAGE_MARGIN;
  const width = SCREEN.width + 2 * BEZEL;
  const height = SCREEN.height + 2 * BEZEL;
  const scale = Math.min(1, roomPx / height);

  useEffect(() => {
    const iframe = frame.current!;
    const report = (): void => {
      const page = iframe.contentWindow!;
      onLaunch({ page, simulator: page.simulator });
    };
    iframe.addEventListener('launched', report);
    return () => iframe.removeEventListener('launched', report);
  }, [onLaunch]);

  return (
    <div
      className="stand"
      style={{ width: width * scale, height: height * scale }}
    >
      <div
        className="phone"
        style={{ width, height, padding: BEZEL, transform: `scale(${scale})` }}
      >
        <iframe
          ref={frame}
          title="Evenway"
          src="/phone.html?notched"
          {...SCREEN}
        />
      </div>
    </div>
  );
}
