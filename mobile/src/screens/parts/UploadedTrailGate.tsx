import type { TrailDetail } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../../components/common/EmptyNotice.tsx';
import { Page } from '../../components/common/Page.tsx';
import { ReadPlaceholder } from '../../components/common/ReadPlaceholder.tsx';
import { useRead } from '../../hooks/useRead.ts';
import { useAppSelector } from '../../hooks/useStore.ts';
import { useSurroundings } from '../../utils/surroundings.ts';

interface Props {
  /** The page title until `children` renders its own page. */
  title: string;
  trailId: string;
  walkId?: string;
  children(detail: TrailDetail): ReactNode;
}

/** Loads a trail once `trailId` and `walkId` have left the outbox; until then the server answers 404. */
export function UploadedTrailGate({
  title,
  trailId,
  walkId,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  const isUploadPending = useAppSelector(state =>
    state.outbox.entries.some(
      ({ id, refusal }) => !refusal && (id === trailId || id === walkId),
    ),
  );
  const read = useRead('trail', isUploadPending ? null : { trailId });
  if (read.data) {
    return children(read.data);
  }
  return (
    <Page title={title}>
      {isUploadPending ? (
        <EmptyNotice
          icon="cloud-upload-outline"
          tone="caution"
          title={t('feed.pendingUpload.title')}
          hint={t(`feed.pendingUpload.${online ? 'online' : 'offline'}`)}
        />
      ) : (
        <ReadPlaceholder read={read} />
      )}
    </Page>
  );
}
