import { MAX_FIX_ACCURACY_M } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.tsx';
import { PinFormPage, type PinForm } from '../components/pins/PinFormPage.tsx';
import { UnfinishedPinPage } from '../components/pins/UnfinishedPinPage.tsx';
import { useDevice } from '../hooks/useDevice.ts';
import { useDraft } from '../hooks/useDraft.ts';
import { usePinPhotos } from '../hooks/usePinPhotos.ts';
import { usePinPosition, type PinPosition } from '../hooks/usePinPosition.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { discardPhotos } from '../offline/discardPhotos.ts';
import { dropPin } from '../store/outbox/pins.ts';
import { selectLocationAccess } from '../store/position/slice.ts';
import type { Draft } from '../utils/draft.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { LocationBanner } from './parts/map/LocationBanner.tsx';

interface PositionStatusProps {
  position: PinPosition;
  wasSaveAttempted: boolean;
}

function PositionStatus({
  position: { fix, isRestored, updatePosition },
  wasSaveAttempted,
}: PositionStatusProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const access = useAppSelector(selectLocationAccess);
  if (!fix && (access === 'denied' || access === 'approximate')) {
    return <LocationBanner deniedText={t('pins.form.locationDenied')} />;
  }
  if (!fix) {
    return (
      <Banner
        tone={wasSaveAttempted ? 'alert' : 'neutral'}
        icon="crosshairs-question"
        text={t(
          wasSaveAttempted ? 'pins.form.noPosition' : 'pins.form.locating',
        )}
      />
    );
  }
  if (isRestored) {
    return (
      <AppText variant="small" centred>
        {t('pins.unfinished.position', { age: format.age(fix.timeMs) })}
      </AppText>
    );
  }
  const distance = format.distance(Math.ceil(fix.accuracyM));
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) {
    return (
      <Banner
        tone="caution"
        icon="crosshairs"
        text={t('pins.form.inaccurate', { distance })}
        action={{
          label: t('pins.form.updatePosition'),
          onPress: updatePosition,
        }}
      />
    );
  }
  return (
    <AppText variant="small" centred>
      {t('pins.form.located', { distance })}
    </AppText>
  );
}

function NewPinForm({
  route,
  navigation,
  draft,
}: ScreenProps<'DropPin'> & { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const position = usePinPosition(draft);
  const { fix, trailId } = position;
  const photos = usePinPhotos(draft);
  const [wasSaveAttempted, setSaveAttempted] = useState(false);

  async function savePin(
    form: PinForm,
    allowLeaving: () => void,
  ): Promise<void> {
    setSaveAttempted(true);
    if (!fix) {
      return;
    }
    photos.retainFiles();
    const pinId = await dispatch(
      dropPin({ ...form, fix, trailId, photos: photos.addedFiles }),
    );
    allowLeaving();
    if (route.params.fromWalk) {
      navigation.popTo('Walk', { savedPinId: pinId });
    } else {
      navigation.replace('PinDetail', { pinId });
    }
  }

  return (
    <PinFormPage
      title={t('pins.form.dropTitle')}
      draft={draft}
      photoField={photos.field}
      hasPhotoChanges={photos.hasChanges}
      positionStatus={
        <PositionStatus
          position={position}
          wasSaveAttempted={wasSaveAttempted}
        />
      }
      onSubmit={savePin}
    />
  );
}

/** Asks before restoring a draft, because the user may now be at a different obstacle. */
export function DropPinScreen(props: ScreenProps<'DropPin'>): ReactNode {
  const { photos } = useDevice();
  const storedDraft = useDraft('pin/new');
  const { restored } = storedDraft;
  const [chosenDraft, setChosenDraft] = useState<Draft>();

  if (!restored) {
    return <NewPinForm {...props} draft={storedDraft} />;
  }
  if (chosenDraft) {
    return (
      <DoubleTapGuard key="form" fill>
        <NewPinForm {...props} draft={chosenDraft} />
      </DoubleTapGuard>
    );
  }
  return (
    <DoubleTapGuard fill>
      <UnfinishedPinPage
        content={restored}
        onContinue={() => setChosenDraft(storedDraft)}
        onDiscard={() => {
          storedDraft.clear();
          void discardPhotos(photos, restored.photos);
          setChosenDraft({ ...storedDraft, restored: undefined });
        }}
      />
    </DoubleTapGuard>
  );
}
