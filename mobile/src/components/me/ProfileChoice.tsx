import { MOBILITY_PROFILES, type MobilityProfile } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText.tsx';
import { ChoiceGroup } from '../common/ChoiceGroup.tsx';
import { PROFILE_ICONS } from '../common/icons.ts';
import { Column } from '../common/Layout.tsx';

interface Props {
  value: MobilityProfile | undefined;
  onChange(profile: MobilityProfile): void;
  error?: string;
}

export function ProfileChoice(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="s">
      <ChoiceGroup
        layout="tiles"
        label={t('signIn.welcome.profile')}
        choices={MOBILITY_PROFILES.map(value => ({
          value,
          label: t(`terms.profile.${value}`),
          icon: PROFILE_ICONS[value],
        }))}
        {...props}
      />
      <AppText variant="small">{t('signIn.welcome.profileHint')}</AppText>
    </Column>
  );
}
