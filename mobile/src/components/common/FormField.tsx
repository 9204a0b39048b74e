import { countCharacters, TEXT_LIMITS, type TextKind } from '@evenway/core';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createStyles,
  radius,
  space,
  TARGET_SIZE,
  useLook,
  usePalette,
} from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { FieldError } from './FieldError.tsx';
import { Column, Row } from './Layout.tsx';

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shows a counter. Text past the limit is refused on save, never cut off. */
  limit?: TextKind;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  limit,
  style,
  ...input
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  const counter = limit && {
    used: countCharacters(value),
    max: TEXT_LIMITS[limit].max,
  };
  return (
    <Column gap="xs">
      <Row wrap style={styles.caption}>
        <AppText variant="strong">{label}</AppText>
        {counter && (
          <AppText
            variant="small"
            colour={counter.used > counter.max ? 'alert' : 'inkSoft'}
          >
            {t('common.counter', counter)}
          </AppText>
        )}
      </Row>
      <TextInput
        ref={field.ref}
        aria-label={label}
        accessibilityHint={hint}
        value={value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        placeholderTextColor={palette.inkHint}
        keyboardAppearance={useLook().theme}
        // iOS moves a multiline field above the keyboard only if the field itself does not scroll.
        scrollEnabled={!input.multiline}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          fieldState.error && styles.invalid,
          style,
        ]}
        {...input}
      />
      <FieldError message={fieldState.error?.message} />
      {hint !== undefined && <AppText variant="small">{hint}</AppText>}
    </Column>
  );
}

const useStyles = createStyles(palette => ({
  caption: { justifyContent: 'space-between', rowGap: 0 },
  input: {
    minHeight: TARGET_SIZE,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.brandDeep,
    backgroundColor: palette.surface,
    color: palette.ink,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: palette.alert, borderWidth: 2 },
}));
