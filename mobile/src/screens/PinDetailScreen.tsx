import {
  boundsOf,
  commentFormSchema,
  padBounds,
  RESOLVES_TO_CLOSE,
  type Pin,
  type PinAction,
} from '@evenway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { Button } from '../components/common/Button.tsx';
import { FormField } from '../components/common/FormField.tsx';
import { OfflineBanner } from '../components/common/OfflineBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { useFormDraft } from '../components/common/useFormDraft.tsx';
import { useLeaveGuard } from '../components/common/useLeaveGuard.tsx';
import { PhotoGallery } from '../components/pins/PhotoGallery.tsx';
import { PinHeading } from '../components/pins/PinHeading.tsx';
import { PinMap } from '../components/pins/PinMap.tsx';
import { VoteButtons } from '../components/pins/VoteButtons.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { useLiveArea } from '../hooks/useLiveArea.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { usePin } from '../hooks/usePin.ts';
import { usePinComment } from '../hooks/usePinComment.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';
import { PinMenu } from './parts/pins/PinMenu.tsx';
import { PinThread } from './parts/pins/PinThread.tsx';
import { PinUploadBanners } from './parts/pins/PinUploadBanners.tsx';

const LIVE_AREA_RADIUS_M = 10;

function ResolveProgress({
  pin,
  resolvedByMe,
}: {
  pin: Pin;
  resolvedByMe: boolean | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { status, resolveCount } = pin;
  if (status !== 'open' || resolveCount === 0) {
    return null;
  }
  const progress = t('pins.vote.progress', {
    resolveCount,
    required: RESOLVES_TO_CLOSE,
  });
  return (
    <Banner
      tone="brand"
      icon="account-check-outline"
      text={resolvedByMe ? `${progress} ${t('pins.vote.mine')}` : progress}
    />
  );
}

export function PinDetailScreen({
  route,
}: ScreenProps<'PinDetail'>): ReactNode {
  const { t } = useTranslation();
  const { pinId } = route.params;
  const surface = useMapSurface();
  const { pin, read, photoUris, unsentPhotos } = usePin(pinId);
  const { sendComment, sendingAction, failure } = usePinComment(pinId);
  const form = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: '' },
  });
  const { control, handleSubmit, getValues, reset, formState } = form;
  const draftBanner = useFormDraft(form, useDraft(`newComment/${pinId}`));
  const [editedCommentIds, setEditedCommentIds] = useState<string[]>([]);
  const reply = read.data;
  const { question, allowLeaving } = useLeaveGuard(
    (formState.isDirty || editedCommentIds.length > 0) && reply !== undefined,
  );
  const closeScreen = useCloseScreen();
  useLiveArea(pin ? padBounds(boundsOf([pin]), LIVE_AREA_RADIUS_M) : null);

  /** A vote carries the text typed so far, if there is any. */
  async function submitAction(action: PinAction): Promise<void> {
    const typedText = getValues('body');
    if (action !== 'none' && typedText.trim() === '') {
      await sendComment(action);
      return;
    }
    await handleSubmit(async ({ body }) => {
      const isSent = await sendComment(action, body);
      // Text typed while the call was in flight stays in the field.
      if (isSent && getValues('body') === typedText) {
        reset();
      }
    })();
  }

  if (!pin) {
    return (
      <Page title={t('pins.title')}>
        <ReadPlaceholder read={read} />
      </Page>
    );
  }
  const waitingPhotoCount = unsentPhotos.filter(photo => !photo.failure).length;
  return (
    <Page
      title={t('pins.title')}
      refresh={read}
      actions={
        (reply || pin.pending) && (
          <PinMenu
            pin={pin}
            isAuthor={reply?.mine ?? true}
            onDeleted={() => {
              allowLeaving();
              closeScreen();
            }}
          />
        )
      }
      footer={
        reply && (
          <VoteButtons
            sendingAction={sendingAction}
            failure={failure}
            currentVote={
              pin.status === 'resolved' || reply.resolvedByMe
                ? 'resolve'
                : undefined
            }
            onVote={submitAction}
          />
        )
      }
    >
      <OfflineBanner read={read} />
      <PinHeading pin={pin} />
      <ResolveProgress pin={pin} resolvedByMe={reply?.resolvedByMe} />
      <PhotoGallery uris={photoUris} />
      {waitingPhotoCount > 0 && (
        <AppText variant="small">
          {t('pins.photos.waiting', { count: waitingPhotoCount })}
        </AppText>
      )}
      <PinUploadBanners pinId={pinId} />
      <PinMap surface={surface} pin={pin} />
      {reply && (
        <>
          <AppText variant="heading">{t('pins.thread.title')}</AppText>
          {draftBanner}
          <FormField
            multiline
            control={control}
            name="body"
            limit="comment"
            label={t('pins.thread.add')}
            hint={t('pins.thread.addHint')}
          />
          <Button
            kind="outline"
            icon="send"
            label={t('pins.thread.send')}
            busyLabel={sendingAction === 'none' && t('common.saving')}
            onPress={() => submitAction('none')}
          />
          <PinThread
            comments={reply.comments}
            editedIds={editedCommentIds}
            setEditedIds={setEditedCommentIds}
          />
        </>
      )}
      {!reply && read.failure && (
        <AppText colour="inkSoft">{t('pins.thread.unavailable')}</AppText>
      )}
      {question}
    </Page>
  );
}
