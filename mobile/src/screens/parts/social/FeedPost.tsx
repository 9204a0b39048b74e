import type { Post } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../../components/common/FailureBanner.tsx';
import { Column } from '../../../components/common/Layout.tsx';
import type { MenuItem } from '../../../components/common/MoreMenu.tsx';
import { PostCard } from '../../../components/feed/PostCard.tsx';
import { useModerationItems } from '../../../hooks/useModerationItems.ts';
import { usePostLike } from '../../../hooks/usePostLike.ts';
import { useRead } from '../../../hooks/useRead.ts';
import { useUserId } from '../../../hooks/useUserId.ts';
import { useWrite } from '../../../hooks/useWrite.ts';

export const FeedPost = memo(function FeedPost({
  post,
}: {
  post: Post;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trailId } = post;
  const isOwn = post.userId === useUserId();
  const thumbnail = useRead('trailThumbnail', { trailId });
  const like = usePostLike(post);
  const deletion = useWrite('deletePost');
  const moderationItems = useModerationItems(
    { target: 'post', targetId: post.id },
    post,
  );
  const deleteItem: MenuItem = {
    icon: 'delete-outline',
    label: t('common.delete'),
    confirm: {
      title: t('feed.deletion.title'),
      message: t('feed.deletion.message'),
    },
    onPress: () => deletion.send({ postId: post.id }),
  };
  return (
    <Column gap="s">
      <PostCard
        post={{ ...post, liked: like.liked, likeCount: like.likeCount }}
        thumbnail={thumbnail.data}
        isOwn={isOwn}
        menuItems={isOwn ? [deleteItem] : moderationItems}
        likeBusy={like.busy}
        onLikeChange={like.setLiked}
        onOpen={() => navigation.navigate('TrailDetail', { trailId })}
      />
      <FailureBanner failure={like.failure} onDismiss={like.clearFailure} />
    </Column>
  );
});
