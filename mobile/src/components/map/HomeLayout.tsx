import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { Column, Row } from '../common/Layout.tsx';
import { useHomeLayout, useHomeSheetWidth } from './useHomeLayout.ts';

interface Props {
  /** While true, the results of `placeSearch` cover everything else. */
  isSearching: boolean;
  /** The panel scrolls back to its top when this changes. */
  searchKey: string;
  /** True if `title` only states the sort order. */
  isTitleSecondary: boolean;
  map: ReactNode;
  placeSearch: ReactNode;
  filters: ReactNode;
  banners: ReactNode;
  searchAreaButton: ReactNode;
  mapFooter: ReactNode;
  title: ReactNode;
  listButton: ReactNode;
  cards: ReactNode;
}

function CardSheet(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.bottomSheet}>
      <Row style={styles.header}>
        <Column fill>{props.title}</Column>
        {props.listButton}
      </Row>
      {props.cards}
    </SafeAreaView>
  );
}

/** Its size is fixed, so its content never pushes the map's buttons off the screen. */
function ScrollingPanel(props: Props): ReactNode {
  const styles = useStyles();
  const isBeside = useHomeLayout() === 'sidePanel';
  const width = useHomeSheetWidth();
  // With large text, a title above the cards would push their verdicts out of view.
  const isTitleLast = useIsLargeText() && props.isTitleSecondary;
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [props.searchKey]);

  return (
    <SafeAreaView
      testID="map-panel"
      edges={isBeside ? ['top', 'right'] : ['left', 'right']}
      style={
        isBeside ? styles.sidePanel : [styles.bottomSheet, styles.bottomPanel]
      }
    >
      <Column fill style={{ width }}>
        <Row gap="xs" style={styles.toolbar}>
          <Column fill style={styles.toolbarFilters}>
            {props.filters}
          </Column>
          {props.listButton}
        </Row>
        <ScrollView ref={scrollView} persistentScrollbar tabIndex={0}>
          <View style={[styles.banners, styles.panelBanners]}>
            {props.banners}
          </View>
          <View style={isTitleLast && styles.reversed}>
            <View style={styles.header}>{props.title}</View>
            {props.cards}
          </View>
        </ScrollView>
        {props.searchAreaButton && (
          <View style={styles.panelFooter}>{props.searchAreaButton}</View>
        )}
      </Column>
    </SafeAreaView>
  );
}

/** Arranges the Map screen. `map` stays mounted when the layout changes, so it keeps its camera. */
export function HomeLayout(props: Props): ReactNode {
  const styles = useStyles();
  const layout = useHomeLayout();
  const isBeside = layout === 'sidePanel';
  const { isSearching } = props;
  const Sheet = layout === 'overlay' ? CardSheet : ScrollingPanel;
  return (
    <Column
      fill
      style={[isBeside && styles.columns, isSearching && styles.covering]}
    >
      <Column fill>
        <View style={[styles.map, !isBeside && styles.underSheet]}>
          {props.map}
        </View>
        <SafeAreaView
          edges={
            isBeside && !isSearching
              ? ['top', 'left']
              : ['top', 'left', 'right']
          }
          style={[styles.overMap, isSearching && styles.covering]}
        >
          {props.placeSearch}
          {!isSearching && layout === 'overlay' && (
            <>
              {props.filters}
              <ScrollView
                style={styles.bannerScroll}
                contentContainerStyle={styles.banners}
              >
                {props.banners}
              </ScrollView>
              <View style={styles.searchArea}>{props.searchAreaButton}</View>
            </>
          )}
          {!isSearching && (
            <Column gap="xs" style={styles.mapFooter}>
              {props.mapFooter}
            </Column>
          )}
        </SafeAreaView>
      </Column>
      {!isSearching && <Sheet {...props} />}
    </Column>
  );
}

const useStyles = createStyles(palette => ({
  columns: { flexDirection: 'row' },
  map: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  underSheet: { bottom: -radius.sheet },
  overMap: { flex: 1, pointerEvents: 'box-none' },
  covering: { backgroundColor: palette.page, pointerEvents: 'auto' },
  bannerScroll: { flexGrow: 0 },
  banners: { gap: space.xs, paddingHorizontal: space.m },
  searchArea: {
    alignItems: 'center',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
  mapFooter: {
    flexShrink: 1,
    marginTop: 'auto',
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  bottomSheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.page,
    boxShadow: `0 -2px 8px ${palette.shadow}`,
  },
  bottomPanel: { height: '46%' },
  sidePanel: {
    backgroundColor: palette.page,
    boxShadow: `-2px 0 8px ${palette.shadow}`,
  },
  header: { paddingLeft: space.l, paddingRight: space.s },
  toolbar: { paddingTop: space.xs, paddingRight: space.xs },
  toolbarFilters: { borderRightWidth: 1, borderRightColor: palette.divider },
  panelBanners: { paddingBottom: space.xs },
  reversed: { flexDirection: 'column-reverse' },
  panelFooter: { paddingHorizontal: space.m, paddingVertical: space.xs },
}));
