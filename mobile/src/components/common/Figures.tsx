import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Column, Row } from './Layout.tsx';

interface Props {
  figures: { label: string; value: string; testID?: string }[];
  /** How many share a row, while the text is small enough. */
  columns: 2 | 3;
}

/** Below this screen width, three full-size figures do not fit in a panel. */
const MIN_FULL_SIZE_WIDTH = 360;

export function Figures({ figures, columns }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_FULL_SIZE_WIDTH;
  const minWidth = `${(isNarrow ? 66 : 84) / columns}%` as const;
  return (
    <Row wrap style={[styles.grid, { columnGap: space.s * fontScale ** 2 }]}>
      {figures.map(({ label, value, testID }) => (
        <Column key={label} accessible style={[styles.cell, { minWidth }]}>
          <AppText variant="small" centred>
            {label}
          </AppText>
          <AppText
            variant="figure"
            centred
            testID={testID}
            style={isNarrow && styles.narrowValue}
          >
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-end' },
  narrowValue: { fontSize: 20, lineHeight: 26 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
