import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet.tsx';
import { CATEGORY_ICONS } from '../../../components/common/icons.ts';
import {
  formatWalkTotals,
  getWalkTitle,
} from '../../../components/me/describeWalk.ts';
import {
  UploadCard,
  type UploadDescription,
  type UploadStatus,
} from '../../../components/me/UploadCard.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import {
  LANE_BY_KIND,
  parentIdOf,
  type OutboxEntry,
} from '../../../offline/outboxEntry.ts';
import { discardUnsent, retryUnsent } from '../../../store/outbox/queue.ts';
import { selectOnline } from '../../../store/phone/slice.ts';
import { describeFailure } from '../../../utils/describeFailure.ts';
import { useFormat } from '../../../utils/useFormat.ts';

function useUploadDescription(entry: OutboxEntry): UploadDescription {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = t(`me.uploads.kind.${entry.kind}`);
  switch (entry.kind) {
    case 'walk':
      return {
        icon: 'history',
        name: entry.walk.trailName
          ? `${kind}: ${entry.walk.trailName}`
          : getWalkTitle(t, entry.walk),
        detail: formatWalkTotals(format, entry.walk),
      };
    case 'trail':
      return {
        icon: 'map-marker-path',
        name: `${kind}: ${entry.form.name}`,
        detail: format.distance(entry.lengthM),
      };
    case 'pin':
      return {
        icon: CATEGORY_ICONS[entry.pin.category],
        name: `${kind}: ${t(`terms.category.${entry.pin.category}`)}`,
        detail: entry.pin.note,
      };
    case 'pinRemoval':
      return { icon: 'map-marker-remove-outline', name: kind };
    case 'photo':
      return { icon: 'image-outline', name: kind };
  }
}

function useUploadStatus(entry: OutboxEntry): UploadStatus {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const { entries, setbacks } = useAppSelector(state => state.outbox);
  const hasUnsentParent = entries.some(({ id }) => id === parentIdOf(entry));
  const isLaneRetrying = entries.some(
    ({ id, kind }) =>
      setbacks[id] && LANE_BY_KIND[kind] === LANE_BY_KIND[entry.kind],
  );
  if (entry.refusal) {
    return { kind: 'refused', message: describeFailure(t, entry.refusal) };
  }
  if (hasUnsentParent) {
    return { kind: entry.kind === 'photo' ? 'afterPin' : 'afterWalk' };
  }
  if (!online) {
    return { kind: 'offline' };
  }
  const lastFailure = setbacks[entry.id];
  if (lastFailure) {
    return { kind: 'retrying', message: describeFailure(t, lastFailure) };
  }
  return { kind: isLaneRetrying ? 'queued' : 'sending' };
}

export function UploadItem({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const description = useUploadDescription(entry);
  const status = useUploadStatus(entry);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <UploadCard
        {...description}
        status={status}
        onRetry={() => dispatch(retryUnsent(entry.id))}
        onDiscard={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('me.uploads.discardTitle', { name: description.name })}
          message={t(`me.uploads.discardMessage.${entry.kind}`)}
          confirmLabel={t('common.discard')}
          onConfirm={() => dispatch(discardUnsent(entry.id))}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
