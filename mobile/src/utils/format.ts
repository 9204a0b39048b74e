import { DAY_MS } from '@evenway/core';
import type { TFunction } from 'i18next';

export type Units = 'km' | 'mi';

const METRES_PER_FOOT = 0.3048;
export const METRES_PER_UNIT: Record<Units, number> = {
  km: 1000,
  mi: 1609.344,
};

/** Shorter distances are given in feet. */
const MIN_MILES = 0.1;

interface Quantity {
  unit: 'm' | 'ft' | Units;
  count: number;
}

function roundToMultiple(value: number, multiple: number): number {
  return Math.round(value / multiple) * multiple;
}

/** Metres round down, so that 99.6 m never reads as the 100 m that a trail needs. */
function toSmallUnit(metres: number, units: Units): Quantity {
  if (units === 'km') {
    return { unit: 'm', count: Math.floor(metres) };
  }
  const feet = metres / METRES_PER_FOOT;
  return { unit: 'ft', count: roundToMultiple(feet, feet < 50 ? 5 : 10) };
}

function toQuantity(metres: number, units: Units): Quantity {
  const count = metres / METRES_PER_UNIT[units];
  if (count < (units === 'km' ? 1 : MIN_MILES)) {
    return toSmallUnit(metres, units);
  }
  const decimalCount = units === 'km' && count < 10 ? 2 : 1;
  return { unit: units, count: Number(count.toFixed(decimalCount)) };
}

export function formatDistance(
  t: TFunction,
  metres: number,
  units: Units,
): string {
  const { unit, count } = toQuantity(metres, units);
  return t(`units.short.${unit}`, { value: count });
}

/** Always in metres or feet, for a value that changes in steps under a tenth of a mile. */
export function formatShortDistance(
  t: TFunction,
  metres: number,
  units: Units,
): string {
  const { unit, count } = toSmallUnit(metres, units);
  return t(`units.short.${unit}`, { value: count });
}

/** In whole words and round numbers, for speech and for alerts. */
export function speakDistance(
  t: TFunction,
  metres: number,
  units: Units,
): string {
  const { unit, count } = toQuantity(metres, units);
  const multiple = unit === 'ft' && count > 100 ? 50 : 10;
  const rounded =
    unit === units
      ? Number(count.toFixed(1))
      : Math.max(5, roundToMultiple(count, multiple));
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
  if (hours === 0) {
    return t('units.minutes', { minutes });
  }
  return minutes === 0
    ? t('units.hours', { hours })
    : t('units.hoursAndMinutes', { hours, minutes });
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
