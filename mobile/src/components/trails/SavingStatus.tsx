import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMegabytes } from '../../utils/format.ts';
import type { SavedTrail } from '../../utils/savedTrail.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { Banner } from '../common/Banner.tsx';
import { Column } from '../common/Layout.tsx';
import { ProgressBar } from '../common/ProgressBar.tsx';
import { Tag } from '../common/Tag.tsx';

interface Props {
  saved: SavedTrail;
  onRetry(): void;
}

export function SavingStatus({
  saved: { status, share, bytes },
  onRetry,
}: Props): ReactNode {
  const { t } = useTranslation();
  const text = t(`trail.saving.${status}`, {
    megabytes: formatMegabytes(bytes),
  });
  useAnnouncement(status === 'saving' ? text : undefined);
  switch (status) {
    case 'failed':
      return (
        <Banner
          tone="caution"
          icon="download-off-outline"
          text={text}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      );
    case 'saved':
      return <Tag tone="brand" icon="cellphone-check" label={text} />;
    default:
      return (
        <Column gap="xs">
          <Tag icon="download-outline" label={text} />
          {status === 'saving' && <ProgressBar share={share} label={text} />}
        </Column>
      );
  }
}
