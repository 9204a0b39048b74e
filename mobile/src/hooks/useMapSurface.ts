import { mapStylePath } from '@evenway/core';
import { useMemo } from 'react';
import type { MapSurface } from '../components/map/MapCanvas.tsx';
import { selectLanguage } from '../store/preferences/slice.ts';
import { useLook } from '../styles/theme.ts';
import { useDevice } from './useDevice.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

export function useMapSurface(): MapSurface {
  const { MapView, backend } = useDevice();
  const styleUrl =
    backend.url + mapStylePath(useLook().theme, useAppSelector(selectLanguage));
  const credit = useRead('city', {}).data?.mapCredit ?? '';
  return useMemo(
    () => ({ MapView, styleUrl, credit }),
    [MapView, styleUrl, credit],
  );
}
