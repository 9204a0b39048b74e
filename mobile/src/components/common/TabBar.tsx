import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import type { TabParams } from '../../utils/routes.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

const TAB_ICONS: Record<
  keyof TabParams,
  { idle: IconName; selected: IconName }
> = {
  Map: { idle: 'map-outline', selected: 'map' },
  Feed: { idle: 'newspaper-variant-outline', selected: 'newspaper-variant' },
  Friends: { idle: 'account-group-outline', selected: 'account-group' },
  Me: { idle: 'account-circle-outline', selected: 'account-circle' },
};

// iOS has no trait for 'tab', so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Grows with the text size, which the navigator's own bar of fixed height does not. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const title = t(`common.tabs.${name}`);
          const selected = index === state.index;
          const waiting = descriptors[route.key].options.tabBarBadge;
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={
                waiting ? t('common.tabWaiting', { title, waiting }) : title
              }
              selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon
                  name={TAB_ICONS[name][selected ? 'selected' : 'idle']}
                  size={28}
                  colour={selected ? 'brandDeep' : 'inkSoft'}
                />
                {Boolean(waiting) && <View style={styles.dot} />}
              </View>
              <AppText
                variant="tab"
                colour={selected ? 'ink' : 'inkSoft'}
                maxFontSizeMultiplier={2}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  icon: {
    paddingHorizontal: space.l,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: palette.brandWash },
  dot: {
    position: 'absolute',
    top: 0,
    right: space.s,
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: palette.alert,
  },
}));
