import type { PinComment } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import type { Emblem } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { MoreMenu, type MenuItem } from '../common/MoreMenu.tsx';
import { Tag } from '../common/Tag.tsx';

interface Props {
  comment: PinComment;
  menuItems: MenuItem[];
}

const VOTE_ICONS: Record<'confirm' | 'resolve', Emblem> = {
  confirm: { icon: 'alert-circle-outline', tone: 'alert' },
  resolve: { icon: 'check-circle-outline', tone: 'good' },
};

export function CommentBubble({ comment, menuItems }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { mine, nickname, body, action, createdAt } = comment;
  const author = mine
    ? t('pins.thread.you')
    : (nickname ?? t('pins.thread.someone'));
  return (
    <Row testID="pin-comment" style={[styles.bubble, mine && styles.mine]}>
      <Column fill accessible gap="xs" style={styles.content}>
        <Row wrap>
          <AppText variant="strong">{author}</AppText>
          <AppText variant="small">{format.age(createdAt)}</AppText>
        </Row>
        {action !== 'none' && (
          <Tag {...VOTE_ICONS[action]} label={t(`pins.vote.${action}`)} />
        )}
        {body !== '' && <AppText>{body}</AppText>}
      </Column>
      {body !== '' && (
        <MoreMenu
          subject={t('pins.thread.commentBy', { author })}
          items={menuItems}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(palette => ({
  bubble: {
    alignItems: 'flex-start',
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  mine: { borderColor: palette.brandDeep, backgroundColor: palette.brandWash },
  content: { padding: space.m },
}));
