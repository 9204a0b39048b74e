import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatAge,
  formatDistance,
  formatMinutes,
  formatShortDistance,
  formatSpeed,
} from './format.ts';
import { useSurroundings } from './surroundings.ts';

export interface Format {
  distance(metres: number): string;
  shortDistance(metres: number): string;
  speed(metres: number, seconds: number): string;
  minutes(total: number): string;
  age(time: string | number): string;
  date(time: string | number, options: Intl.DateTimeFormatOptions): string;
}

export function useFormat(): Format {
  const { t } = useTranslation();
  const { units, dateLocale, nowMs } = useSurroundings();
  return useMemo(
    () => ({
      distance: metres => formatDistance(t, metres, units),
      shortDistance: metres => formatShortDistance(t, metres, units),
      speed: (metres, seconds) => formatSpeed(t, metres, seconds, units),
      minutes: total => formatMinutes(t, total),
      age: time => formatAge(t, nowMs() - new Date(time).getTime()),
      date: (time, options) =>
        new Intl.DateTimeFormat(dateLocale, options).format(new Date(time)),
    }),
    [t, dateLocale, units, nowMs],
  );
}
