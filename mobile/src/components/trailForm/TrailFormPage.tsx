import {
  hasStepPin,
  MIN_TRAIL_LENGTH_M,
  shapeTrail,
  trailFormSchema,
  VISIBILITIES,
  type LatLng,
  type PinMarker,
  type TrailForm,
} from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import type { Draft } from '../../utils/draft.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Banner } from '../common/Banner.tsx';
import { ChoiceGroup } from '../common/ChoiceGroup.tsx';
import { FieldError } from '../common/FieldError.tsx';
import { FormField } from '../common/FormField.tsx';
import { Column } from '../common/Layout.tsx';
import { Page } from '../common/Page.tsx';
import { SubmitFooter } from '../common/SubmitFooter.tsx';
import { useFormDraft } from '../common/useFormDraft.tsx';
import { useLeaveGuard } from '../common/useLeaveGuard.tsx';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { StepFreeSheet } from './StepFreeSheet.tsx';
import { TagsField } from './TagsField.tsx';
import { TrailPreview } from './TrailPreview.tsx';
import { isTrimmed, TrimField } from './TrimField.tsx';

interface Props {
  title: string;
  surface: MapSurface;
  untrimmedLines: LatLng[][];
  /** Open pins, which may contradict the step-free tag. */
  pins: PinMarker[];
  initialValues?: Partial<TrailForm>;
  draft: Draft;
  failure?: CallFailure;
  /** Both callbacks call `allowLeaving` before they navigate away from the form. */
  onSubmit(form: TrailForm, allowLeaving: () => void): Promise<void> | void;
  renderActions?(allowLeaving: () => void): ReactNode;
}

const EMPTY_FORM: TrailForm = {
  name: '',
  description: '',
  tags: [],
  visibility: 'private',
  trim: null,
};

export function TrailFormPage({
  title,
  surface,
  untrimmedLines,
  pins,
  initialValues,
  draft,
  failure,
  onSubmit,
  renderActions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(trailFormSchema),
    defaultValues: { ...EMPTY_FORM, ...initialValues },
  });
  const { control, handleSubmit, formState } = form;
  const tags = useController({ control, name: 'tags' }).field;
  const visibility = useController({ control, name: 'visibility' }).field;
  const trim = useController({ control, name: 'trim' }).field;
  const draftBanner = useFormDraft(form, draft);
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);

  const untrimmedLengthM = useMemo(
    () => shapeTrail(untrimmedLines, null).lengthM,
    [untrimmedLines],
  );
  const shape = useMemo(
    () => shapeTrail(untrimmedLines, trim.value),
    [untrimmedLines, trim.value],
  );
  const isTaggedStepFree = tags.value.includes('stepFree');
  const hasTagConflict = useMemo(
    () => isTaggedStepFree && hasStepPin(shape.points, pins),
    [isTaggedStepFree, shape, pins],
  );
  const [isConfirmingTag, setConfirmingTag] = useState(false);
  const isShared = visibility.value !== 'private';

  function getShapeError(): string | undefined {
    if (shape.lengthM < MIN_TRAIL_LENGTH_M) {
      return t('trailForm.tooShort', {
        minLength: format.distance(MIN_TRAIL_LENGTH_M),
      });
    }
    return isShared && !trim.value ? t('trailForm.trim.required') : undefined;
  }
  const shownShapeError = formState.isSubmitted ? getShapeError() : undefined;

  async function submitForm(values: TrailForm): Promise<void> {
    if (getShapeError()) {
      return;
    }
    if (hasTagConflict) {
      setConfirmingTag(true);
    } else {
      await onSubmit(values, allowLeaving);
    }
  }

  function submitConfirmedForm(): void {
    setConfirmingTag(false);
    void handleSubmit(values => onSubmit(values, allowLeaving))();
  }

  return (
    <Page
      title={title}
      actions={renderActions?.(allowLeaving)}
      footer={
        <>
          <FieldError message={shownShapeError} />
          <SubmitFooter
            work={{ busy: formState.isSubmitting, failure }}
            label={t('common.save')}
            onPress={handleSubmit(submitForm)}
          />
        </>
      }
    >
      {draftBanner}
      <FormField
        control={control}
        name="name"
        limit="trailName"
        label={t('trailForm.name')}
        enterKeyHint="done"
      />
      <Column gap="xs">
        <ChoiceGroup
          layout="pills"
          label={t('trailForm.visibility')}
          choices={VISIBILITIES.map(value => ({
            value,
            label: t(`terms.visibility.${value}`),
          }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
        <AppText variant="small">
          {t(`trailForm.visibilityHint.${visibility.value}`)}
        </AppText>
      </Column>
      <TrailPreview
        surface={surface}
        untrimmedLines={untrimmedLines}
        shape={shape}
        isTrimmed={isTrimmed(trim.value)}
      />
      {(isShared || trim.value) && (
        <TrimField
          untrimmedLengthM={untrimmedLengthM}
          value={trim.value}
          onChange={trim.onChange}
        />
      )}
      <TagsField value={tags.value} onChange={tags.onChange} />
      {hasTagConflict && (
        <Banner
          tone="alert"
          icon="stairs"
          text={t('trailForm.stepPin.warning')}
        />
      )}
      <FormField
        multiline
        control={control}
        name="description"
        limit="description"
        label={t('trailForm.description')}
        hint={t('trailForm.descriptionHint')}
      />
      {question}
      {isConfirmingTag && (
        <StepFreeSheet
          onKeepTag={submitConfirmedForm}
          onRemoveTag={() => {
            tags.onChange(tags.value.filter(tag => tag !== 'stepFree'));
            submitConfirmedForm();
          }}
          onCancel={() => setConfirmingTag(false)}
        />
      )}
    </Page>
  );
}
