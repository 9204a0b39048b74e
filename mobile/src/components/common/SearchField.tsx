import { TEXT_LIMITS } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  createStyles,
  floating,
  radius,
  space,
  TARGET_SIZE,
  useLook,
  usePalette,
} from '../../styles/theme.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Row } from './Layout.tsx';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  floats?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  floats,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={[styles.pill, floats && styles.floats]}>
      <Icon name="magnify" colour="inkSoft" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().inkHint}
        keyboardAppearance={useLook().theme}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={TEXT_LIMITS.search.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(palette => ({
  pill: {
    paddingLeft: space.l,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  floats: floating(palette),
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    color: palette.ink,
    fontSize: 16,
  },
}));
