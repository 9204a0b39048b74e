import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createStyles } from '../../styles/theme.ts';
import { getInitials } from '../../utils/getInitials.ts';
import { AppText } from './AppText.tsx';

interface Props {
  nickname: string;
  avatarUrl?: string | null;
  size?: number;
}

/**
 * Decorative: screen readers skip it, so render the nickname beside it.
 * The photo covers the initials, which show while it loads or if it fails.
 */
export function Avatar({ nickname, avatarUrl, size = 40 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <AppText
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(nickname)}
      </AppText>
      {avatarUrl ? (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: avatarUrl }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.brandDeep,
    backgroundColor: palette.brandWash,
  },
}));
