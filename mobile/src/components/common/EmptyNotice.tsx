import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import type { Tone } from '../../styles/tones.ts';
import { AppText } from './AppText.tsx';
import type { Action } from './Banner.tsx';
import { Button } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { IconDisc } from './IconDisc.tsx';
import { Column } from './Layout.tsx';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyNotice({
  icon,
  title,
  hint,
  tone,
  action,
}: Props): ReactNode {
  return (
    <Column gap="l" style={styles.notice}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <Column gap="xs" style={styles.words}>
        <AppText variant="lead" centred>
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText colour="inkSoft" centred>
            {hint}
          </AppText>
        )}
      </Column>
      {action && <Button kind="outline" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    paddingVertical: space.section,
    paddingHorizontal: space.s,
  },
  words: { alignSelf: 'stretch' },
});
