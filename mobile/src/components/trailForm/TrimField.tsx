import { MIN_TRAIL_LENGTH_M, NO_TRIM, type Trim } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { ChoiceGroup } from '../common/ChoiceGroup.tsx';
import { Column } from '../common/Layout.tsx';
import { Stepper } from '../common/Stepper.tsx';

interface Props {
  untrimmedLengthM: number;
  /** Null until the owner has chosen. */
  value: Trim | null;

  onChange(trim: Trim): void;
}

const DEFAULT_TRIM_M = 200;
const TRIM_STEP_M = 50;
/** A smaller trim is within GPS error, and would only appear to hide an address. */
const MIN_TRIM_M = 25;
const TRIM_ENDS = ['startM', 'endM'] as const;

export function isTrimmed(trim: Trim | null): boolean {
  return trim !== null && trim.startM + trim.endM > 0;
}

export function TrimField({
  untrimmedLengthM,
  value,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const maxTotalTrimM = untrimmedLengthM - MIN_TRAIL_LENGTH_M;
  const defaultTrimM = Math.floor(
    Math.min(DEFAULT_TRIM_M, untrimmedLengthM / 4, maxTotalTrimM / 2),
  );
  const canTrim = defaultTrimM >= MIN_TRIM_M || isTrimmed(value);
  const options = canTrim ? (['hide', 'keep'] as const) : (['keep'] as const);

  function stepTrim(trim: Trim, end: keyof Trim, direction: number): void {
    const availableM = maxTotalTrimM - trim.startM - trim.endM;
    const changeM = Math.min(direction * TRIM_STEP_M, availableM);
    onChange({ ...trim, [end]: Math.max(0, trim[end] + changeM) });
  }

  return (
    <Column gap="s">
      <ChoiceGroup
        layout="rows"
        label={t('trailForm.trim.question')}

        choices={options.map(option => ({
          value: option,
          label: t(`trailForm.trim.${option}`),
          hint: t(`trailForm.trim.${option}Hint`),
        }))}
        value={value && (isTrimmed(value) ? 'hide' : 'keep')}
        onChange={option =>
          onChange(
            option === 'hide'
              ? { startM: defaultTrimM, endM: defaultTrimM }
              : NO_TRIM,
          )
        }
      />
      {!canTrim && (
        <AppText variant="small">{t('trailForm.trim.unavailable')}</AppText>
      )}
      {value &&
        isTrimmed(value) &&
        TRIM_ENDS.map(end => (
          <Stepper
            key={end}
            label={t(`trailForm.trim.${end}`)}
            valueText={format.shortDistance(value[end])}
            onStep={direction => stepTrim(value, end, direction)}
          />
        ))}
    </Column>
  );
}
