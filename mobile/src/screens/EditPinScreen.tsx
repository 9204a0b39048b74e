import type { Pin } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { PinFormPage, type PinForm } from '../components/pins/PinFormPage.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { useEditedValues } from '../hooks/useEditedValues.ts';
import { usePin } from '../hooks/usePin.ts';
import { usePinPhotos } from '../hooks/usePinPhotos.ts';
import { useAppDispatch } from '../hooks/useStore.ts';
import type { CallFailure } from '../ports/backend.ts';
import { editPin } from '../store/outbox/pins.ts';
import { discardUnsent } from '../store/outbox/queue.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';

interface EditorProps extends Pick<
  ReturnType<typeof usePin>,
  'unsentPhotos' | 'photoUris'
> {
  pin: Pin;
}

function PinEditor({ pin, unsentPhotos, photoUris }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const { id: pinId, category, note } = pin;
  const pickEditedValues = useEditedValues({ category, note });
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
        ? pin.photoUrls.filter(url => !removedUris.includes(url))
        : undefined;
    for (const { id, file } of unsentPhotos) {
      if (removedUris.includes(file.uri)) {
        await dispatch(discardUnsent(id));
      }
    }
    photos.retainFiles();
    const result = await dispatch(
      editPin({
        pinId,
        ...pickEditedValues(form),
        photoUrls,
        photos: addedFiles,
      }),
    );
    if (!result.ok) {
      photos.releaseFiles();
      setFailure(result.failure);
      return;
    }
    allowLeaving();
    closeScreen();
  }

  return (
    <PinFormPage
      title={t('pins.form.editTitle')}
      initialValues={{ category, note }}
      draft={draft}
      photoField={photos.field}
      hasPhotoChanges={photos.hasChanges}
      failure={failure}
      onSubmit={savePin}
    />
  );
}

export function EditPinScreen({ route }: ScreenProps<'EditPin'>): ReactNode {
  const { t } = useTranslation();
  const { pin, read, unsentPhotos, photoUris } = usePin(route.params.pinId);
  return pin ? (
    <PinEditor pin={pin} unsentPhotos={unsentPhotos} photoUris={photoUris} />
  ) : (
    <Page title={t('pins.form.editTitle')}>
      <ReadPlaceholder read={read} />
    </Page>
  );
}
