import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';

interface Props {
  label: string;
  value: string;
  icon?: IconName;
  /** For a value such as "Not known", which should not stand out like a fact. */
  faint?: boolean;
}

export function FactRow({ label, value, icon, faint }: Props): ReactNode {
  return (
    <Row accessible wrap style={styles.row}>
      <Row>
        {icon && <Icon name={icon} size={20} colour="inkSoft" />}
        <AppText colour="inkSoft">{label}</AppText>
      </Row>
      <AppText
        variant={faint ? 'body' : 'strong'}
        colour={faint ? 'inkSoft' : 'ink'}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, paddingVertical: space.s },
});
