import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../components/common/Logo.tsx';
import { createStyles } from '../styles/theme.ts';

/** Carries on from the system's launch screen while the keychain is read. */
export function LaunchScreen(): ReactNode {
  return (
    <View style={useStyles().page}>
      <Logo size={104} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
}));
