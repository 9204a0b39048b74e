import type { ReactNode } from 'react';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon } from '../common/Icon.tsx';
import { Spinner } from '../common/Spinner.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  label: string;
  hint: string;
  busy: boolean;
  onPress(): void;
}

export function FileButton({ label, hint, busy, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={`${label}, ${hint}`}
      busy={busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy ? (
        <Spinner />
      ) : (
        <Icon name="file-upload-outline" size={32} colour="brandDeep" />
      )}
      <AppText variant="button" centred>
        {label}
      </AppText>
      <AppText variant="small" centred>
        {hint}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  button: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.brandDeep,
    backgroundColor: palette.surface,
  },
}));
