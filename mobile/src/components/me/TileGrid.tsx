import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../common/Layout.tsx';

interface Props {
  /** At the default text size. */
  minTileWidth: number;
  children: ReactNode;
}

/** Three equal tiles to a row, and fewer as the text grows. */
export function TileGrid({ minTileWidth, children }: Props): ReactNode {
  const flexBasis = minTileWidth * useWindowDimensions().fontScale;
  return (
    <Row wrap style={styles.grid}>
      {Children.map(children, tile => (
        <View style={[styles.cell, { flexBasis }]}>{tile}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
