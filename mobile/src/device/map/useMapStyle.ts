import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useEffect, useState } from 'react';
import { buildFallbackStyle } from '../../ports/mapView.ts';
import { watchOnline } from '../connectivity.ts';
import { watchForeground } from '../foreground.ts';

interface MapStyle {
  /** Changes whenever `style` does. */
  key: string;
  style: string | StyleSpecification;
  fallBack(): void;
}

/**
 * MapLibre draws no overlay without a style, so plain land is the fallback.
 * `styleUrl` is retried on reconnection and on each return to the foreground.
 */
export function useMapStyle(styleUrl: string, landColor: string): MapStyle {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const failed = failedUrl === styleUrl;

  useEffect(() => {
    if (!failed) {
      return;
    }
    let wasOffline = false;
    const stopWatchingOnline = watchOnline(online => {
      if (online && wasOffline) {
        setFailedUrl(null);
      }
      wasOffline = !online;
    });
    // Android reports no change of connectivity when only the server was down.
    const stopWatchingForeground = watchForeground(inForeground => {
      if (inForeground && !wasOffline) {
        setFailedUrl(null);
      }
    });
    return () => {
      stopWatchingOnline();
      stopWatchingForeground();
    };
  }, [failed]);

  return {
    key: failed ? landColor : styleUrl,
    style: failed ? buildFallbackStyle(landColor) : styleUrl,
    fallBack: () => setFailedUrl(styleUrl),
  };
}
