import type { ReactNode } from 'react';
import { createStyles, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';

export function MapCredit({ credit }: { credit: string }): ReactNode {
  const styles = useStyles();
  return (
    credit !== '' && (
      // Part of the map, whose own labels do not grow either.
      <AppText variant="small" allowFontScaling={false} style={styles.credit}>
        {credit}
      </AppText>
    )
  );
}

const useStyles = createStyles(palette => ({
  credit: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: palette.surface,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));
