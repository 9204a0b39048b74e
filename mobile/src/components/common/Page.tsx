import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, space } from '../../styles/theme.ts';
import { PageHeader, type PageHeaderProps } from './PageHeader.tsx';
import { usePullToRefresh, type Refreshable } from './usePullToRefresh.tsx';

interface Props extends PageHeaderProps {
  /** The main action, held under the thumb and above the keyboard. */
  footer?: ReactNode;
  refresh?: Refreshable;
  /** The child is a list that scrolls by itself. */
  ownScroll?: boolean;
  children: ReactNode;
}

/** With large text, a footer taller than this share of the screen scrolls with the page. */
const MAX_FOOTER_SHARE = 0.3;

export function Page({
  footer,
  refresh,
  ownScroll,
  children,
  ...header
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(refresh);
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerScrolls = !ownScroll && footerHeight > height * MAX_FOOTER_SHARE;

  const foot = Boolean(footer) && (
    <View
      style={styles.footer}
      // Only its first height counts, or a failure shown in it would carry the button out of sight.
      onLayout={({ nativeEvent }) =>
        setFooterHeight(first => first || nativeEvent.layout.height)
      }
    >
      {footer}
    </View>
  );

  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingBottom: aboveTabBar ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <PageHeader {...header} />
        {ownScroll ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            refreshControl={refreshControl}
          >
            <View style={styles.content}>{children}</View>
            {footerScrolls && foot}
          </ScrollView>
        )}
        {!footerScrolls && foot}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    gap: space.l,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
