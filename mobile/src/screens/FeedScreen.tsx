import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { RefreshButton } from '../components/common/RefreshButton.tsx';
import { usePagedRead } from '../hooks/useRead.ts';
import { useRefetchOnTabReturn } from '../hooks/useRefetchOnTabReturn.ts';
import { FeedPost } from './parts/social/FeedPost.tsx';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = usePagedRead('feed', {});
  const posts = useMemo(
    () => read.data?.flatMap(page => page.posts) ?? [],
    [read.data],
  );
  useRefetchOnTabReturn(read.refetch);
  return (
    <Page
      root
      ownScroll
      title={t('common.tabs.Feed')}
      actions={<RefreshButton label={t('feed.refresh')} read={read} />}
    >
      <ReadList
        read={read}
        items={posts}
        keyOf={post => post.id}
        renderItem={post => <FeedPost post={post} />}
        empty={
          <EmptyNotice
            icon="newspaper-variant-outline"
            title={t('feed.empty.title')}
            hint={t('feed.empty.hint')}
            action={{
              label: t('feed.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
    </Page>
  );
}
