import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../../mobile/src/ports/mapView.ts';
import { openMap, type OpenMap } from './openMap.ts';

export function BrowserMapView({ ref, ...props }: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<OpenMap>(null);

  useLayoutEffect(() => {
    map.current ??= openMap(container.current!, props);
    map.current.update(props);
  });
  useLayoutEffect(
    () => () => {
      map.current?.close();
      map.current = null;
    },
    [],
  );
  useImperativeHandle(
    ref,
    () => ({
      moveTo: (target, durationMs) => map.current?.moveTo(target, durationMs),
    }),
    [],
  );

  return (
    <div
      ref={container}
      aria-hidden
      data-testid="street-map"
      style={{ position: 'absolute', inset: 0, background: props.landColor }}
    />
  );
}
