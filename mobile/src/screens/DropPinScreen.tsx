import { MAX_FIX_ACCURACY_M, type Fix } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { PinFormPage, type PinForm } from '../components/pins/PinFormPage.tsx';
import { usePinPhotos } from '../hooks/usePinPhotos.ts';
import { usePinPosition } from '../hooks/usePinPosition.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { dropPin } from '../store/outbox/pins.ts';
import { selectLocationAccess } from '../store/position/slice.ts';
import type { RootState } from '../store/rootReducer.ts';
import { selectGuidance, selectWalk } from '../store/walk/selectors.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { LocationBanner } from './parts/map/LocationBanner.tsx';

interface PositionStatusProps {
  fix: Fix | null;
  wasSaveAttempted: boolean;
  onUpdate(): void;
}

function PositionStatus({
  fix,
  wasSaveAttempted,
  onUpdate,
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
  const distance = format.distance(Math.ceil(fix.accuracyM));
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) {
    return (
      <Banner
        tone="caution"
        icon="crosshairs"
        text={t('pins.form.inaccurate', { distance })}
        action={{ label: t('pins.form.updatePosition'), onPress: onUpdate }}
      />
    );
  }
  return (
    <AppText variant="small" centred>
      {t('pins.form.located', { distance })}
    </AppText>
  );
}

/** A pin dropped on the way to a trail, before its line is reached, does not belong to it. */
function selectPinTrailId(state: RootState): string | null {
  const hasReachedTrail = selectGuidance(state)?.phase !== 'approaching';
  return hasReachedTrail ? (selectWalk(state)?.trailId ?? null) : null;
}

export function DropPinScreen({
  route,
  navigation,
}: ScreenProps<'DropPin'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trailId = useAppSelector(selectPinTrailId);
  const { fix, updatePosition } = usePinPosition();
  const photos = usePinPhotos();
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
      photoField={photos.field}
      hasPhotoChanges={photos.hasChanges}
      positionStatus={
        <PositionStatus
          fix={fix}
          wasSaveAttempted={wasSaveAttempted}
          onUpdate={updatePosition}
        />
      }
      onSubmit={savePin}
    />
  );
}
