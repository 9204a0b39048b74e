import type { Post } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { VISIBILITY_ICONS } from '../components/common/icons.ts';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { SuccessPage } from '../components/common/SuccessPage.tsx';
import { useRead } from '../hooks/useRead.ts';
import { useUserId } from '../hooks/useUserId.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { PostForm } from './parts/social/PostForm.tsx';

export function SharePostScreen({
  route,
  navigation,
}: ScreenProps<'SharePost'>): ReactNode {
  const { t } = useTranslation();
  const { trailId, walkId } = route.params;
  const userId = useUserId();
  const read = useRead('trail', { trailId });
  const [post, setPost] = useState<Post>();
  const title = t('feed.share.title');

  if (post) {
    return (
      <SuccessPage
        title={title}
        message={t('feed.share.success.title')}
        hint={t(`feed.share.success.${post.audience}`)}
        secondaryAction={{
          label: t('feed.share.success.openFeed'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
        }}
      />
    );
  }
  if (!read.data) {
    return (
      <Page title={title}>
        <ReadPlaceholder read={read} />
      </Page>
    );
  }
  const { visibility, ownerId } = read.data.trail;
  if (visibility !== 'public' && ownerId !== userId) {
    return (
      <Page title={title}>
        <EmptyNotice
          icon={VISIBILITY_ICONS.friends}
          title={t('feed.share.ownerOnly.title')}
          hint={t('feed.share.ownerOnly.hint')}
          action={{
            label: t('reviews.write'),
            onPress: () => navigation.replace('WriteReview', { trailId }),
          }}
        />
      </Page>
    );
  }
  return <PostForm detail={read.data} walkId={walkId} onPosted={setPost} />;
}
