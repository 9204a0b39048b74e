import { PIN_CATEGORIES, pinFormSchema } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { CallFailure } from '../../ports/backend.ts';
import type { Draft } from '../../utils/draft.ts';
import { AppText } from '../common/AppText.tsx';
import { ChoiceGroup } from '../common/ChoiceGroup.tsx';
import { FooterFieldError } from '../common/FooterFieldError.tsx';
import { FormField } from '../common/FormField.tsx';
import { CATEGORY_ICONS } from '../common/icons.ts';
import { Page } from '../common/Page.tsx';
import { SubmitFooter } from '../common/SubmitFooter.tsx';
import { useFormDraft } from '../common/useFormDraft.tsx';
import { useLeaveGuard } from '../common/useLeaveGuard.tsx';
import { PhotoField, type PhotoFieldProps } from './PhotoField.tsx';

export type PinForm = z.infer<typeof pinFormSchema>;

interface Props {
  title: string;
  initialValues?: PinForm;
  draft: Draft;
  photoField: PhotoFieldProps;
  hasPhotoChanges: boolean;
  /** Rendered above the save button, since a missing position blocks the save. */
  positionStatus?: ReactNode;
  failure?: CallFailure;
  /** Calls `allowLeaving` once the pin is saved, before it navigates. */
  onSubmit(form: PinForm, allowLeaving: () => void): Promise<void>;
}

export function PinFormPage({
  title,
  initialValues,
  draft,
  photoField,
  hasPhotoChanges,
  positionStatus,
  failure,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(pinFormSchema),
    defaultValues: initialValues ?? { category: undefined, note: '' },
  });
  const { control, handleSubmit, formState } = form;
  const category = useController({ control, name: 'category' });
  const draftBanner = useFormDraft(form, draft);
  const { question, allowLeaving } = useLeaveGuard(
    formState.isDirty || hasPhotoChanges,
  );
  return (
    <Page
      title={title}
      footer={
        <>
          {positionStatus}
          <FooterFieldError message={category.fieldState.error?.message} />
          <SubmitFooter
            work={{ busy: formState.isSubmitting, failure }}
            label={t('pins.form.save')}
            disabled={photoField.picker.pendingSource !== undefined}
            onPress={handleSubmit(values => onSubmit(values, allowLeaving))}
          />
        </>
      }
    >
      {draftBanner}
      <ChoiceGroup
        layout="tiles"
        label={t('pins.form.category')}
        choices={PIN_CATEGORIES.map(value => ({
          value,
          label: t(`terms.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <AppText variant="small">{t('pins.form.audience')}</AppText>
      <PhotoField {...photoField} />
      <FormField
        multiline
        control={control}
        name="note"
        limit="pinNote"
        label={t('pins.form.note')}
        hint={t('pins.form.noteHint')}
      />
      {question}
    </Page>
  );
}
