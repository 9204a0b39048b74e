import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import type { IconName } from '../common/Icon.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  uri: string;
  label: string;
  /** Indicates what `onPress` does. */
  icon: IconName;
  onPress(): void;
}

const THUMBNAIL_SIZE = 88;

export function PhotoThumbnail({
  uri,
  label,
  icon,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      pressedFill="brand"
      style={styles.frame}
    >
      <Image aria-hidden source={{ uri }} style={styles.image} />
      <View style={styles.icon}>
        <IconDisc icon={icon} tone="neutral" size={28} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: palette.divider,
  },
  image: { flex: 1, borderRadius: radius.bubble },
  icon: { position: 'absolute', top: space.xs, right: space.xs },
}));
