import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useEffect, useState } from 'react';
import { watchOnline } from '../connectivity.ts';

interface MapStyle {
  /** Changes whenever `style` does. */
  key: string;
  style: string | StyleSpecification;
  fallBack(): void;
}

/** MapLibre draws no overlay without a style, so plain land stands in until the network is back. */
export function useMapStyle(styleUrl: string, landColor: string): MapStyle {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const failed = failedUrl === styleUrl;

  useEffect(() => {
    if (!failed) {
      return;
    }
    let wasOffline = false;
    return watchOnline(online => {
      if (online && wasOffline) {
        setFailedUrl(null);
      }
      wasOffline = !online;
    });
  }, [failed]);

  const plainLand: StyleSpecification = {
    version: 8,
    sources: {},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': landColor },
      },
    ],
  };
  return {
    key: failed ? landColor : styleUrl,
    style: failed ? plainLand : styleUrl,
    fallBack: () => setFailedUrl(styleUrl),
  };
}
