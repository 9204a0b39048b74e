import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../common/IconDisc.tsx';
import { ListCard } from './ListCard.tsx';

interface Props {
  title: string;
  detail: string;
  refused: boolean;
  onOpen(): void;
}

/** A walk or trail that is still in the outbox. */
export function PendingRow({
  title,
  detail,
  refused,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard
      title={title}
      details={[detail, refused ? t('me.refused') : t('me.pending')]}
      leading={
        refused ? (
          <IconDisc icon="cloud-alert-outline" tone="alert" />
        ) : (
          <IconDisc icon="cloud-upload-outline" tone="caution" />
        )
      }
      onPress={onOpen}
    />
  );
}
