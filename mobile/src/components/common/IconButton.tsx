import type { ReactNode } from 'react';
import {
  createStyles,
  floating,
  radius,
  TARGET_SIZE,
} from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  /** `map` and `mapBrand` are the squares that float over a map. */
  kind?: 'plain' | 'map' | 'mapBrand';
  colour?: Colour;
  /** Makes it a toggle. */
  checked?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  kind = 'plain',
  colour,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const onBrand = kind === 'mapBrand';
  return (
    <Touchable
      role={rest.checked === undefined ? 'button' : 'switch'}
      pressedFill={onBrand ? 'brandPressed' : 'brandWash'}
      style={[
        styles.plain,
        kind !== 'plain' && styles.map,
        onBrand && styles.brand,
      ]}
      {...rest}
    >
      <Icon name={icon} colour={onBrand ? 'onBrand' : colour} />
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET_SIZE / 2,
  },
  map: {
    ...floating(palette),
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  brand: { borderColor: palette.brandDeep, backgroundColor: palette.brand },
}));
