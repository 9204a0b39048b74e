import {
  AUDIENCES,
  postFormSchema,
  type Post,
  type TrailDetail,
} from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.tsx';
import { Banner, type Action } from '../../../components/common/Banner.tsx';
import { Button } from '../../../components/common/Button.tsx';
import { ChoiceGroup } from '../../../components/common/ChoiceGroup.tsx';
import { FormField } from '../../../components/common/FormField.tsx';
import { VISIBILITY_ICONS } from '../../../components/common/icons.ts';
import { OfflineFormBanner } from '../../../components/common/OfflineFormBanner.tsx';
import { Page } from '../../../components/common/Page.tsx';
import { SubmitFooter } from '../../../components/common/SubmitFooter.tsx';
import { useFormDraft } from '../../../components/common/useFormDraft.tsx';
import { useLeaveGuard } from '../../../components/common/useLeaveGuard.tsx';
import { TrailSubject } from '../../../components/feed/TrailSubject.tsx';
import { StarInput } from '../../../components/reviews/StarInput.tsx';
import { useCreation } from '../../../hooks/useCreation.ts';
import { useDraft } from '../../../hooks/useDraft.ts';
import { useOwnReview } from '../../../hooks/useOwnReview.ts';

interface Props {
  detail: TrailDetail;
  walkId: string | undefined;
  onPosted(post: Post): void;
}

export function PostForm({ detail, walkId, onPosted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreation('createPost');
  const ownReview = useOwnReview(detail.reviews);
  const form = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: {
      caption: '',
      rating: ownReview?.rating ?? null,
      audience: 'friends',
    },
  });
  const { control, handleSubmit, formState } = form;
  const { field: rating } = useController({ control, name: 'rating' });
  const { field: audience } = useController({ control, name: 'audience' });
  const leaveGuard = useLeaveGuard(formState.isDirty);
  const { id: trailId, visibility } = detail.trail;
  const draft = useDraft(`post/${trailId}`);
  const draftBanner = useFormDraft(form, draft);

  const submitPost = handleSubmit(async values => {
    const result = await creation.send({
      ...values,
      trailId,
      walkId,
    });
    if (result.ok) {
      draft.clear();
      onPosted(result.reply.post);
    }
  });
  const editTrailAction: Action = {
    label: t('feed.share.changeVisibility'),
    onPress: () => navigation.navigate('EditTrail', { trailId }),
  };

  return (
    <Page
      title={t('feed.share.title')}
      footer={
        visibility === 'private' ? (
          <Button large {...editTrailAction} />
        ) : (
          <SubmitFooter
            work={creation}
            label={t('feed.share.submit')}
            busyLabel={t('feed.share.submitting')}
            onPress={submitPost}
          />
        )
      }
    >
      <OfflineFormBanner />
      {draftBanner}
      <TrailSubject trail={detail.trail} />
      {visibility === 'private' && (
        <Banner
          tone="caution"
          icon={VISIBILITY_ICONS.private}
          text={t('feed.share.privateTrail')}
        />
      )}
      <FormField
        multiline
        control={control}
        name="caption"
        limit="caption"
        label={t('feed.share.caption')}
        placeholder={t('feed.share.placeholder')}
      />
      <StarInput
        label={t('feed.share.rating')}
        value={rating.value}
        onChange={rating.onChange}
        onClear={() => rating.onChange(null)}
      />
      <ChoiceGroup
        layout="rows"
        label={t('feed.share.audience')}
        value={audience.value}
        onChange={audience.onChange}
        choices={AUDIENCES.map(value => ({
          value,
          label: t(`terms.visibility.${value}`),
          hint: t(`feed.share.audienceHint.${value}`),
          icon: VISIBILITY_ICONS[value],
        }))}
      />
      {visibility === 'friends' && audience.value === 'public' && (
        <Banner
          tone="brand"
          icon={VISIBILITY_ICONS.friends}
          text={t('feed.share.friendsTrail')}
          action={editTrailAction}
        />
      )}
      {walkId !== undefined && (
        <AppText variant="small">{t('feed.share.walkHint')}</AppText>
      )}
      {leaveGuard.question}
    </Page>
  );
}
