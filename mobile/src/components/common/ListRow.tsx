import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  /** For a title that is a whole sentence, which bold would make heavy. */
  plain?: boolean;
  /** Each on a line of its own. Empty ones are left out. */
  details?: (string | false | null | undefined)[];
  leading?: ReactNode;
  /** A control of its own, such as an icon button, beside the row's target. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  plain,
  details = [],
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const lines = details.filter(Boolean);
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant={plain ? 'body' : 'strong'}>{title}</AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="small">
            {line}
          </AppText>
        ))}
      </Column>
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable
          label={[title, ...lines].join(', ')}
          onPress={onPress}
          style={styles.row}
        >
          {content}
          {!trailing && <Icon name="chevron-right" colour="inkSoft" />}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
});
