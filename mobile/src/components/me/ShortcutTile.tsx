import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon, type IconName } from '../common/Icon.tsx';
import { Row } from '../common/Layout.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  title: string;
  icon: IconName;
  waitingCount?: number;
  onPress(): void;
}

export function ShortcutTile({
  title,
  icon,
  waitingCount = 0,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={
        waitingCount > 0
          ? t('common.tabWaiting', { title, waiting: waitingCount })
          : title
      }
      pressedFill="divider"
      onPress={onPress}
      style={styles.tile}
    >
      <Row gap="xs">
        <Icon name={icon} size={28} colour="brandDeep" />
        {waitingCount > 0 && (
          <View style={styles.count}>
            <AppText variant="label" colour="onStatus" centred>
              {waitingCount}
            </AppText>
          </View>
        )}
      </Row>
      <AppText variant="label" centred>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: palette.brandWash,
  },
  count: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.caution,
  },
}));
