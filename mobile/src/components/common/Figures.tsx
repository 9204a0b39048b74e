import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Column, Row } from './Layout.tsx';

interface Props {
  figures: { label: string; value: string; testID?: string }[];
  /** How many share a row, while the text is small enough. */
  columns: 2 | 3;
}

export function Figures({ figures, columns }: Props): ReactNode {
  return (
    <Row wrap style={styles.grid}>
      {figures.map(({ label, value, testID }) => (
        <Column
          key={label}
          accessible
          style={[styles.cell, { minWidth: `${90 / columns}%` }]}
        >
          <AppText variant="small" centred>
            {label}
          </AppText>
          <AppText variant="figure" centred testID={testID}>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-end' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
