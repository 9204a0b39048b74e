import type { User } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { Avatar } from '../common/Avatar.tsx';
import { Icon } from '../common/Icon.tsx';
import { PROFILE_ICONS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { useCompactLayout } from './useCompactLayout.ts';

interface Props {
  user: User;
  onEdit(): void;
}

export function IdentityCard({ user, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const compact = useCompactLayout();
  const nickname = user.nickname ?? '';
  const profile = t(`terms.profile.${user.mobilityProfile}`);
  const text = (
    <Column gap="xs">
      <AppText variant="lead">{nickname}</AppText>
      <Row gap="xs">
        <Icon
          name={PROFILE_ICONS[user.mobilityProfile]}
          size={20}
          colour="brandDeep"
        />
        <AppText variant="small">{profile}</AppText>
      </Row>
    </Column>
  );
  return (
    <Touchable
      label={`${nickname}, ${profile}, ${t('me.editProfile')}`}
      onPress={onEdit}
      style={styles.card}
    >
      <Row gap="m">
        <Avatar nickname={nickname} avatarUrl={user.avatarUrl} size={64} />
        <Column fill>{!compact && text}</Column>
        <Icon name="pencil-outline" colour="brandDeep" />
      </Row>
      {compact && text}
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
