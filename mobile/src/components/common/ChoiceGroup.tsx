import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from './AppText.tsx';
import { FieldError } from './FieldError.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Column } from './Layout.tsx';
import { Touchable } from './Touchable.tsx';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

/** `rows` have room for a hint, `tiles` are large with an icon, and `pills` share a line. */
type ChoiceLayout = 'rows' | 'tiles' | 'pills';

interface Props<Value> {
  label: string;
  /** For when a heading above already says it. */
  labelHidden?: boolean;
  layout: ChoiceLayout;
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  error?: string;
}

function ChoiceFace({
  choice,
  layout,
  checked,
}: {
  choice: Choice<string>;
  layout: ChoiceLayout;
  checked: boolean;
}): ReactNode {
  const styles = useStyles();
  const { label, hint, icon } = choice;
  const colour = checked ? 'brandDeep' : 'inkSoft';
  switch (layout) {
    case 'rows':
      return (
        <>
          <Icon
            name={checked ? 'radiobox-marked' : 'radiobox-blank'}
            colour={colour}
          />
          <Column fill>
            <AppText variant="strong">{label}</AppText>
            {hint !== undefined && <AppText variant="small">{hint}</AppText>}
          </Column>
          {icon && <Icon name={icon} colour={colour} />}
        </>
      );
    case 'tiles':
      return (
        <>
          {icon && <Icon name={icon} size={34} colour={colour} />}
          <AppText variant="strong" centred>
            {label}
          </AppText>
          <View style={styles.tick}>
            {checked && <Icon name="check-circle" size={22} colour={colour} />}
          </View>
        </>
      );
    case 'pills':
      return (
        <>
          {checked && <Icon name="check" size={18} colour={colour} />}
          <AppText variant="label" centred>
            {label}
          </AppText>
        </>
      );
  }
}

export function ChoiceGroup<Value extends string>({
  label,
  labelHidden,
  layout,
  choices,
  value,
  onChange,
  error,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="s">
      {!labelHidden && <AppText variant="strong">{label}</AppText>}
      <FieldError message={error} />
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map(choice => (
          <Touchable
            key={choice.value}
            role="radio"
            label={
              choice.hint ? `${choice.label}, ${choice.hint}` : choice.label
            }
            checked={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={[
              styles.choice,
              styles[layout],
              layout === 'tiles' && !isLargeText && styles.equalWidth,
              choice.value === value && styles.checked,
            ]}
          >
            <ChoiceFace
              choice={choice}
              layout={layout}
              checked={choice.value === value}
            />
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  rows: { width: '100%', flexDirection: 'row', gap: space.m, padding: space.m },
  tiles: { minWidth: '47%', minHeight: 84, gap: space.xs, padding: space.s },
  equalWidth: { flexBasis: '47%' },
  pills: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
  },
  checked: {
    borderColor: palette.brandDeep,
    backgroundColor: palette.brandWash,
  },
  tick: { position: 'absolute', top: space.s, right: space.s },
}));
