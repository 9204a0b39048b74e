import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, floating, radius, space } from '../../styles/theme.ts';
import { Column, Row } from '../common/Layout.tsx';
import { PageHeader } from '../common/PageHeader.tsx';
import type { WalkLayoutProps } from './walkLayoutProps.ts';

/** The map extends this far above the screen, which moves its centre clear of the dashboard. */
const MAP_OVERHANG = 100;
const MAP_PADDING = {
  top: 220 + MAP_OVERHANG,
  right: 48,
  bottom: 340,
  left: 48,
};

/** Panels float over a full-screen map. */
export function OverlayWalkLayout(props: WalkLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <Column fill style={styles.screen}>
      <View style={styles.fullScreenMap}>{props.renderMap(MAP_PADDING)}</View>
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
          {props.question || (
            <Row style={styles.mapControls}>
              <Column fill style={styles.credit}>
                {props.mapCredit}
              </Column>
              {props.mapControls}
            </Row>
          )}
          <Column gap="s" style={[styles.panel, styles.dashboard]}>
            {props.figures}
            <Row>{props.pinButton}</Row>
            {/* Lowest, so that a double tap on Stop hits the dialog's continue button. */}
            <Row wrap>
              {props.toggleButton}
              {props.endButton}
            </Row>
          </Column>
        </Column>
      </SafeAreaView>
    </Column>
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
  mapControls: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  credit: { pointerEvents: 'none' },
}));
