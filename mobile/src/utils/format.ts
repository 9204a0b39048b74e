import { DAY_MS } from '@evenway/core';
import type { TFunction } from 'i18next';

export type Units = 'km' | 'mi';

const METRES_PER_FOOT = 0.3048;
export const METRES_PER_UNIT: Record<Units, number> = {
  km: 1000,
  mi: 1609.344,
};

/** Rounds down, so that 99.6 m never reads as the 100 m that a trail needs. */
function measure(
  metres: number,
  units: Units,
): { unit: 'm' | 'ft' | Units; count: number } {
  const small = Math.floor(units === 'km' ? metres : metres / METRES_PER_FOOT);
  if (small < 1000) {
    return { unit: units === 'km' ? 'm' : 'ft', count: small };
  }
  const large = metres / METRES_PER_UNIT[units];
  return { unit: units, count: Number(large.toFixed(large < 10 ? 2 : 1)) };
}

export function formatDistance(
  t: TFunction,
  metres: number,
  units: Units,
): string {
  const { unit, count } = measure(metres, units);
  return t(`units.short.${unit}`, { value: count });
}

/** In whole words and round numbers, for speech and for alerts. */
export function speakDistance(
  t: TFunction,
  metres: number,
  units: Units,
): string {
  const { unit, count } = measure(metres, units);
  const rounded =
    unit === units
      ? Number(count.toFixed(1))
      : Math.max(5, Math.round(count / 10) * 10);
  return t(`units.spoken.${unit}`, { count: rounded });
}

export function formatSpeed(
  t: TFunction,
  metres: number,
  seconds: number,
  units: Units,
): string {
  const perHour =
    seconds > 0 ? (metres / METRES_PER_UNIT[units] / seconds) * 3600 : 0;
  return t(`units.speed.${units}`, { value: perHour.toFixed(1) });
}

export function formatMinutes(t: TFunction, total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return hours > 0
    ? t('units.hoursAndMinutes', { hours, minutes })
    : t('units.minutes', { minutes });
}

/** As a stopwatch shows it: 4:05, or 1:04:05. */
export function formatClock(totalSeconds: number): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = pad(Math.floor(totalSeconds) % 60);
  return hours > 0
    ? `${hours}:${pad(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

const AGE_STEPS = [
  { unit: 'years', ms: 365 * DAY_MS },
  { unit: 'months', ms: 30 * DAY_MS },
  { unit: 'days', ms: DAY_MS },
  { unit: 'hours', ms: 3_600_000 },
  { unit: 'minutes', ms: 60_000 },
] as const;

export function formatAge(t: TFunction, ageMs: number): string {
  const step = AGE_STEPS.find(({ ms }) => ageMs >= ms);
  return step
    ? t(`units.ago.${step.unit}`, { count: Math.floor(ageMs / step.ms) })
    : t('units.ago.now');
}

const BYTES_PER_MEGABYTE = 1e6;

/** The number without its unit, and never 0.0. */
export function formatMegabytes(bytes: number): string {
  return Math.max(0.1, bytes / BYTES_PER_MEGABYTE).toFixed(1);
}
