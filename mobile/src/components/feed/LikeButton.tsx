import type { Post } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon } from '../common/Icon.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  post: Pick<Post, 'nickname' | 'liked' | 'likeCount'>;
  busy: boolean;
  onChange(liked: boolean): void;
}

export function LikeButton({ post, busy, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { nickname, liked, likeCount } = post;
  const likes = t('feed.likeCount', { count: likeCount });
  return (
    <Touchable
      role="switch"
      label={t('feed.likeLabel', { nickname, likes })}
      checked={liked}
      busy={busy}
      onPress={() => onChange(!liked)}
      style={styles.button}
    >
      <AppText variant="label">
        {likeCount > 0 ? likes : t('feed.like')}
      </AppText>
      <Icon
        name={liked ? 'heart' : 'heart-outline'}
        colour={liked ? 'brandDeep' : 'inkSoft'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    marginLeft: 'auto',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
  },
});
