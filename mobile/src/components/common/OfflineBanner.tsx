import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../utils/read.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { Banner } from './Banner.tsx';

interface Props {
  read: Read<unknown>;
  /** In place of the usual sentence. */
  describeAge?(age: string): string;
}

/** Says that what is on the screen may be out of date, and how old it is. */
export function OfflineBanner({ read, describeAge }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { online } = useSurroundings();
  const { keptAtMs, refetch } = read;
  if (online && keptAtMs === undefined) {
    return null;
  }
  const cause = online ? t('common.serverAway') : t('common.offline');
  const age = keptAtMs !== undefined && format.age(keptAtMs);
  return (
    <Banner
      tone="caution"
      icon="cloud-off-outline"
      text={
        age
          ? `${cause} ${describeAge?.(age) ?? t('common.keptCopy', { age })}`
          : cause
      }
      action={
        online ? { label: t('common.tryAgain'), onPress: refetch } : undefined
      }
    />
  );
}
