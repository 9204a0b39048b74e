import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { EdgePadding } from '../../ports/mapView.ts';
import { createStyles, floating, radius, space } from '../../styles/theme.ts';
import { Column } from '../common/Layout.tsx';
import { Page } from '../common/Page.tsx';
import { PageHeader } from '../common/PageHeader.tsx';
import { useMapRoom } from '../map/useMapRoom.ts';

export interface MapPlacement {
  /** The edges of the map that other views cover. */
  padding: EdgePadding;
  interactive: boolean;
}

interface Props {
  title: string;
  headerButtons: ReactNode;
  messages: ReactNode;
  renderMap(placement: MapPlacement): ReactNode;
  mapControls: ReactNode;
  question: ReactNode;
  figures: ReactNode;
  walkButtons: ReactNode;
  mainButton: ReactNode;
}

/** The map extends this far above the screen, which moves its centre clear of the dashboard. */
const MAP_OVERHANG = 100;
const OVERLAY_PADDING = {
  top: 220 + MAP_OVERHANG,
  right: 48,
  bottom: 340,
  left: 48,
};
const INSET_PADDING = { top: 32, right: 32, bottom: 88, left: 32 };

function OverlayLayout(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column fill style={styles.screen}>
      <View style={styles.fullScreenMap}>
        {props.renderMap({ padding: OVERLAY_PADDING, interactive: true })}
      </View>
      <SafeAreaView style={styles.safeArea}>
        <Column fill gap="s" style={styles.overlay}>
          <View style={styles.panel}>
            <PageHeader title={props.title} actions={props.headerButtons} />
          </View>
          <ScrollView
            style={styles.messages}
            contentContainerStyle={styles.messageList}
          >
            {props.messages}
          </ScrollView>
          <View style={styles.spacer} />
          {props.question || props.mapControls}
          <Column gap="s" style={[styles.panel, styles.dashboard]}>
            {props.figures}
            {props.mainButton}
            {/* Lowest, so that a double tap on Stop hits the dialog's continue button. */}
            {props.walkButtons}
          </Column>
        </Column>
      </SafeAreaView>
    </Column>
  );
}

function ScrollingLayout(props: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={styles.columns}>
      <Page
        title={t('walk.title.short')}
        actions={props.headerButtons}
        footer={props.mainButton}
      >
        <Column gap="s">{props.messages}</Column>
        {props.question}
        {props.figures}
        {props.walkButtons}
        {!isLandscape && (
          <View style={styles.mapInset}>
            {/* An interactive map would take the drags that scroll the page. */}
            {props.renderMap({ padding: INSET_PADDING, interactive: false })}
            {props.mapControls}
          </View>
        )}
      </Page>
      {isLandscape && (
        <SafeAreaView edges={['right', 'bottom']} style={styles.mapColumn}>
          {props.renderMap({ padding: INSET_PADDING, interactive: true })}
          {props.mapControls}
        </SafeAreaView>
      )}
    </View>
  );
}

/** Panels float over a full-screen map. With large text or in landscape they would hide it, so the page scrolls. */
export function WalkLayout(props: Props): ReactNode {
  return useMapRoom() === 'roomy' ? (
    <OverlayLayout {...props} />
  ) : (
    <ScrollingLayout {...props} />
  );
}

const useStyles = createStyles(palette => ({
  screen: { overflow: 'hidden' },
  fullScreenMap: {
    position: 'absolute',
    top: -MAP_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
  },
  safeArea: { flex: 1, pointerEvents: 'box-none' },
  overlay: { padding: space.s, pointerEvents: 'box-none' },
  panel: {
    ...floating(palette),
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  dashboard: { padding: space.m },
  messages: { flexGrow: 0 },
  messageList: { gap: space.xs },
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  columns: { flex: 1, flexDirection: 'row' },
  mapColumn: { width: '40%', justifyContent: 'flex-end', padding: space.s },
  mapInset: {
    height: 280,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: space.s,
    borderRadius: radius.card,
  },
}));
