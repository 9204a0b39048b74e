import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Column } from './Layout.tsx';

interface Props {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ title, style, children }: Props): ReactNode {
  return (
    <Column gap="m" style={[useStyles().panel, style]}>
      {title !== undefined && <AppText variant="heading">{title}</AppText>}
      {children}
    </Column>
  );
}

const useStyles = createStyles(palette => ({
  panel: {
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
