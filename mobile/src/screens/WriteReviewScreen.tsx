import { reviewFormSchema, type TrailDetail } from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { FooterFieldError } from '../components/common/FooterFieldError.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { OfflineFormBanner } from '../components/common/OfflineFormBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { SubmitFooter } from '../components/common/SubmitFooter.tsx';
import { useFormDraft } from '../components/common/useFormDraft.tsx';
import { useLeaveGuard } from '../components/common/useLeaveGuard.tsx';
import { TrailSubject } from '../components/feed/TrailSubject.tsx';
import { StarInput } from '../components/reviews/StarInput.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { useOwnReview } from '../hooks/useOwnReview.ts';
import { useRead } from '../hooks/useRead.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useSurroundings } from '../utils/surroundings.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';

function ReviewForm({ detail }: { detail: TrailDetail }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { announce } = useSurroundings();
  const submission = useWrite('reviewTrail');
  const ownReview = useOwnReview(detail.reviews);
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { body: '' },
    // `detail` may be a stale cache entry; a fresher review fills only unedited fields.
    values: ownReview && { rating: ownReview.rating, body: ownReview.body },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, handleSubmit, formState } = form;
  const rating = useController({ control, name: 'rating' });
  const draftBanner = useFormDraft(form, useDraft(`review/${detail.trail.id}`));
  const leaveGuard = useLeaveGuard(
    Object.keys(formState.dirtyFields).length > 0,
  );

  const submitReview = handleSubmit(async values => {
    const result = await submission.send({
      ...values,
      trailId: detail.trail.id,
    });
    if (result.ok) {
      announce(t('reviews.form.saved'));
      leaveGuard.allowLeaving();
      closeScreen();
    }
  });

  return (
    <Page
      title={t(ownReview ? 'reviews.edit' : 'reviews.write')}
      footer={
        <>
          <FooterFieldError message={rating.fieldState.error?.message} />
          <SubmitFooter
            work={submission}
            label={t('reviews.form.submit')}
            onPress={submitReview}
          />
        </>
      }
    >
      <OfflineFormBanner />
      {draftBanner}
      <TrailSubject trail={detail.trail} />
      <StarInput
        label={t('reviews.stars.label')}
        value={rating.field.value}
        onChange={rating.field.onChange}
        error={rating.fieldState.error?.message}
      />
      <FormField
        multiline
        control={control}
        name="body"
        limit="review"
        label={t('reviews.form.body')}

        hint={t('reviews.form.hint')}
      />
      <AppText variant="small">{t('reviews.form.audience')}</AppText>
      {leaveGuard.question}
    </Page>
  );
}

export function WriteReviewScreen({
  route,
}: ScreenProps<'WriteReview'>): ReactNode {
  const { t } = useTranslation();
  const read = useRead('trail', route.params);
  return read.data ? (
    <ReviewForm detail={read.data} />
  ) : (
    <Page title={t('reviews.write')}>
      <ReadPlaceholder read={read} />
    </Page>
  );
}
