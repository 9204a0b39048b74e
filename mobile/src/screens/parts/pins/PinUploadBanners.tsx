import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DismissibleBanner } from '../../../components/common/DismissibleBanner.tsx';
import type { KeyedBanner } from '../../../components/walk/BannerQueue.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { retryUnsent } from '../../../store/outbox/queue.ts';
import {
  selectPinEntries,
  selectUnsentPhotos,
} from '../../../store/outbox/selectors.ts';
import { describeFailure } from '../../../utils/describeFailure.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';

/** Reports pins and photos that have not reached the server: those of `pinId`, or all. */
export function usePinUploadBanners(pinId?: string): KeyedBanner[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { online } = useSurroundings();
  const isInScope = (id: string): boolean => !pinId || id === pinId;
  const pins = useAppSelector(selectPinEntries).filter(({ id }) =>
    isInScope(id),
  );
  const failedPhotos = useAppSelector(selectUnsentPhotos).filter(
    photo => isInScope(photo.pinId) && photo.failure,
  );
  const pendingCount = pins.filter(({ refusal }) => !refusal).length;
  const rejectedPin = pins.find(({ refusal }) => refusal);
  const photoFailure = failedPhotos[0]?.failure;

  const banners: KeyedBanner[] = [];
  if (rejectedPin?.refusal) {
    banners.push({
      key: `rejected-${rejectedPin.id}`,
      tone: 'alert',
      icon: 'map-marker-alert-outline',
      text: `${t('pins.rejected')} ${describeFailure(t, rejectedPin.refusal)}`,
      action: {
        label: t('common.tryAgain'),
        onPress: () => dispatch(retryUnsent(rejectedPin.id)),
      },
    });
  }
  if (photoFailure) {
    banners.push({
      key: 'photoFailure',
      tone: 'alert',
      icon: 'image-off-outline',
      text: `${t('pins.photos.uploadFailed', { count: failedPhotos.length })} ${describeFailure(t, photoFailure)}`,
      action: {
        label: t('pins.photos.retry'),
        onPress: () =>
          failedPhotos.forEach(({ id }) => dispatch(retryUnsent(id))),
      },
    });
  }
  if (!online && !pinId && pendingCount > 0) {
    banners.push({
      key: `pending-${pendingCount}`,
      tone: 'caution',
      icon: 'cloud-upload-outline',
      text: t('pins.pending', { count: pendingCount }),
    });
  }
  return banners;
}

export function PinUploadBanners({ pinId }: { pinId?: string }): ReactNode {
  return usePinUploadBanners(pinId).map(({ key, ...props }) => (
    <DismissibleBanner key={key} {...props} />
  ));
}
