import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton.tsx';

interface Props {
  name: string;
  saved: boolean;
  onChange(saved: boolean): void;
}

export function SaveStar({ name, saved, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={saved ? 'star' : 'star-outline'}
      colour={saved ? 'caution' : 'inkSoft'}
      label={t('trail.saveOffline', { name })}
      checked={saved}
      onPress={() => onChange(!saved)}
    />
  );
}
