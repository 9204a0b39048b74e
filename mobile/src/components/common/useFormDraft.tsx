import { useEffect, useState, type ReactNode } from 'react';
import type {
  FieldPath,
  FieldPathValue,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../utils/draft.ts';
import { pickChangedValues } from '../../utils/pickChangedValues.ts';
import { DismissibleBanner } from './DismissibleBanner.tsx';

/**
 * Fills `form` from `draft`, and stores each later change in it. Returns a
 * banner to render in the form, which says that input was restored.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  { setValue, subscribe }: UseFormReturn<Values, unknown, Output>,
  { restored, update }: Draft,
): ReactNode {
  const { t } = useTranslation();
  const [hasRestoredInput, setHasRestoredInput] = useState(Boolean(restored));
  useEffect(() => {
    for (const [name, value] of Object.entries(restored?.values ?? {})) {
      setValue(
        name as FieldPath<Values>,
        value as FieldPathValue<Values, FieldPath<Values>>,
        { shouldDirty: true },
      );
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        const changedValues = pickChangedValues(values, defaultValues);
        update({ values: changedValues });
        if (Object.keys(changedValues).length === 0) {
          setHasRestoredInput(false);
        }
      },
    });
  }, [restored, update, setValue, subscribe]);

  return (
    hasRestoredInput && (
      <DismissibleBanner
        tone="brand"
        icon="history"
        text={t('common.draftRestored')}
      />
    )
  );
}
