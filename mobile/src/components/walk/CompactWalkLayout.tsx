import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, space } from '../../styles/theme.ts';
import { IconButton } from '../common/IconButton.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { PageHeader } from '../common/PageHeader.tsx';
import type { WalkLayoutProps } from './walkLayoutProps.ts';

const MAP_PADDING = { top: 20, right: 64, bottom: 28, left: 32 };
/** The map's minimum height in portrait, as a fraction of the screen's. */
const MAP_HEIGHT_RATIOS = { normal: 0.23, enlarged: 0.5 };

/**
 * For large text, small screens and landscape, where panels would hide the map.
 * Only the messages and figures scroll. The question covers the map.
 */
export function CompactWalkLayout(props: WalkLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [isMapEnlarged, setMapEnlarged] = useState(false);
  const isLandscape = width > height;
  const minHeight =
    height * MAP_HEIGHT_RATIOS[isMapEnlarged ? 'enlarged' : 'normal'];
  const detailsView = useRef<ScrollView>(null);
  useEffect(() => {
    detailsView.current?.scrollTo({ y: 0, animated: false });
  }, [props.lastAlertId]);

  const mapPane = (
    <View
      style={[
        styles.mapPane,
        isLandscape
          ? styles.sidePane
          : !props.question && { flexGrow: 1, minHeight },
      ]}
    >
      {props.renderMap(MAP_PADDING)}
      {props.question ? (
        <ScrollView
          style={styles.question}
          contentContainerStyle={styles.questionContent}
        >
          {props.question}
        </ScrollView>
      ) : (
        <View style={styles.mapOverlay}>
          <View style={styles.credit}>{props.mapCredit}</View>
          <Row style={styles.mapButtons}>
            {(isLandscape || isMapEnlarged || !props.isTracking) &&
              props.mapControls}
            {!isLandscape && (
              <IconButton
                kind="map"
                icon={isMapEnlarged ? 'arrow-collapse' : 'arrow-expand'}
                label={t('walk.largeMap')}
                checked={isMapEnlarged}
                onPress={() => setMapEnlarged(!isMapEnlarged)}
              />
            )}
          </Row>
        </View>
      )}
    </View>
  );

  return (
    <SafeAreaView style={styles.screen}>
      <Column fill>
        <PageHeader
          title={t('walk.title.short')}
          actions={props.headerButtons}
        />
        <ScrollView
          ref={detailsView}
          tabIndex={0}
          style={props.question ? styles.detailsBesideQuestion : styles.details}
          contentContainerStyle={styles.detailList}
        >
          {props.messages}
          {props.figures}
          {props.isToggleSecondary && <Row>{props.toggleButton}</Row>}
        </ScrollView>
        {!isLandscape && mapPane}
        <Row wrap style={styles.footer}>
          {!props.isToggleSecondary && props.toggleButton}
          {props.endButton}
          {props.pinButton}
        </Row>
      </Column>
      {isLandscape && mapPane}
    </SafeAreaView>
  );
}

const useStyles = createStyles(palette => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  details: { flexGrow: 0 },
  detailsBesideQuestion: { flexBasis: 0, minHeight: '20%' },
  detailList: {
    gap: space.s,
    paddingHorizontal: space.s,
    paddingBottom: space.s,
  },
  mapPane: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
  sidePane: { width: '40%', borderTopWidth: 0 },
  mapOverlay: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: space.s,
    pointerEvents: 'box-none',
  },
  credit: { pointerEvents: 'none' },
  mapButtons: { alignSelf: 'flex-end' },
  question: { flexGrow: 0, marginTop: 'auto' },
  questionContent: { padding: space.xs },
  footer: {
    marginTop: 'auto',
    padding: space.s,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
}));
