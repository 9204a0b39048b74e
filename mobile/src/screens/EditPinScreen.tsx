import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { PinFormPage, type PinForm } from '../components/pins/PinFormPage.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { usePin } from '../hooks/usePin.ts';
import { usePinPhotos } from '../hooks/usePinPhotos.ts';
import { useAppDispatch } from '../hooks/useStore.ts';
import type { CallFailure } from '../ports/backend.ts';
import { editPin } from '../store/outbox/pins.ts';
import { discardUnsent } from '../store/outbox/queue.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';

export function EditPinScreen({ route }: ScreenProps<'EditPin'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const { pinId } = route.params;
  const { pin, read, unsentPhotos, photoUris } = usePin(pinId);
  const draft = useDraft(`pin/${pinId}`);
  const photos = usePinPhotos(draft, photoUris);
  const [failure, setFailure] = useState<CallFailure>();

  async function savePin(
    form: PinForm,
    allowLeaving: () => void,
  ): Promise<void> {
    const { addedFiles, removedUris } = photos;
    // Left undefined unless a photo was removed, so that an upload finishing meanwhile is not dropped.
    const photoUrls =
      removedUris.length > 0
        ? pin?.photoUrls.filter(url => !removedUris.includes(url))
        : undefined;
    for (const { id, file } of unsentPhotos) {
      if (removedUris.includes(file.uri)) {
        await dispatch(discardUnsent(id));
      }
    }
    photos.retainFiles();
    const result = await dispatch(
      editPin({ pinId, ...form, photoUrls, photos: addedFiles }),
    );
    if (!result.ok) {
      photos.releaseFiles();
      setFailure(result.failure);
      return;
    }
    allowLeaving();
    closeScreen();
  }

  if (!pin) {
    return (
      <Page title={t('pins.form.editTitle')}>
        <ReadPlaceholder read={read} />
      </Page>
    );
  }
  return (
    <PinFormPage
      title={t('pins.form.editTitle')}
      initialValues={{ category: pin.category, note: pin.note }}
      draft={draft}
      photoField={photos.field}
      hasPhotoChanges={photos.hasChanges}
      failure={failure}
      onSubmit={savePin}
    />
  );
}
