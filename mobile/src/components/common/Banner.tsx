import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, TARGET_SIZE, usePalette } from '../../styles/theme.ts';
import { TONES, type Tone } from '../../styles/tones.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';
import { TextButton } from './TextButton.tsx';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  text: string;
  icon: IconName;
  tone: Tone;
  action?: Action;
  onDismiss?(): void;
  /** Not announced: for a standing note, or one that is already spoken some other way. */
  quiet?: boolean;
}

export function Banner({
  text,
  icon,
  tone,
  action,
  onDismiss,
  quiet,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { accent, wash } = TONES[tone];
  useAnnouncement(quiet ? undefined : text);
  return (
    <Row
      style={[
        styles.banner,
        { backgroundColor: palette[wash], borderColor: palette[accent] },
      ]}
    >
      <Column style={styles.icon}>
        <Icon name={icon} size={22} colour={accent} />
      </Column>
      <Column fill style={!onDismiss && styles.toEdge}>
        <AppText
          variant="small"
          colour="ink"
          style={[styles.text, action && styles.textAboveAction]}
        >
          {text}
        </AppText>
        {action && (
          <Row style={styles.action}>
            <TextButton {...action} />
          </Row>
        )}
      </Column>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    paddingLeft: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  icon: { height: TARGET_SIZE, justifyContent: 'center' },
  toEdge: { paddingRight: space.m },
  text: { paddingTop: 14, paddingBottom: 14 },
  textAboveAction: { paddingBottom: 0 },
  action: { marginLeft: -space.s },
});
