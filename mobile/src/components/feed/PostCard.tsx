import type { MapThumbnail, Post } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Column, Row } from '../common/Layout.tsx';
import type { MenuItem } from '../common/MoreMenu.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { PersonHeader } from '../friends/PersonHeader.tsx';
import { Stars } from '../reviews/Stars.tsx';
import { listTrailSignals, TrailSignals } from '../trails/TrailSignals.tsx';
import { LikeButton } from './LikeButton.tsx';
import { TrailThumbnail } from './TrailThumbnail.tsx';

interface BodyProps {
  post: Post;
  thumbnail: MapThumbnail | undefined;
  onOpen(): void;
}

interface Props extends BodyProps {
  isOwn: boolean;
  menuItems: MenuItem[];
  likeBusy: boolean;
  onLikeChange(liked: boolean): void;
}

function PostBody({ post, thumbnail, onOpen }: BodyProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { trail, walk, caption } = post;
  const measures = [
    format.distance(trail.lengthM),
    format.minutes(trail.estMinutes),
  ];
  const walkSummary =
    walk &&
    t('feed.walked', {
      distance: format.distance(walk.distanceM),
      duration: format.minutes(Math.max(1, Math.round(walk.durationS / 60))),
    });
  const labelParts = [
    trail.name,
    ...listTrailSignals(t, trail).map(({ label }) => label),
    ...measures,
    caption,
    walkSummary,
  ];
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onOpen}>
      <TrailThumbnail trail={trail} thumbnail={thumbnail} />
      <Column gap="s" style={styles.body}>
        <AppText variant="lead">{trail.name}</AppText>
        <Row wrap>
          <TrailSignals trail={trail} />
          <AppText variant="small">{measures.join(' · ')}</AppText>
        </Row>
        {caption !== '' && <AppText>{caption}</AppText>}
        {walk && <AppText variant="small">{walkSummary}</AppText>}
      </Column>
    </Touchable>
  );
}

export function PostCard({
  post,
  thumbnail,
  isOwn,
  menuItems,
  likeBusy,
  onOpen,
  onLikeChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const age = useFormat().age(post.createdAt);
  const audience = t(`terms.visibility.${post.audience}`);
  return (
    <View role="article" style={styles.card}>
      <View style={styles.header}>
        <PersonHeader
          person={post}
          detail={`${age} · ${audience}`}
          menuSubject={
            isOwn
              ? t('feed.yourPost')
              : t('feed.postBy', { nickname: post.nickname })
          }
          menuItems={menuItems}
        />
      </View>
      <PostBody post={post} thumbnail={thumbnail} onOpen={onOpen} />
      <Row wrap style={styles.footer}>
        {post.rating !== null && <Stars rating={post.rating} />}
        <LikeButton post={post} busy={likeBusy} onChange={onLikeChange} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  footer: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingBottom: space.xs,
  },
  header: { paddingHorizontal: space.l, paddingVertical: space.s },
  body: {
    paddingHorizontal: space.l,
    paddingTop: space.m,
    paddingBottom: space.xs,
  },
}));
