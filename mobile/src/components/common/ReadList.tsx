import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import type { PagedRead, Read } from '../../utils/read.ts';
import { Button } from './Button.tsx';
import { FailureBanner } from './FailureBanner.tsx';
import { Column } from './Layout.tsx';
import { OfflineBanner } from './OfflineBanner.tsx';
import { ReadPlaceholder } from './ReadPlaceholder.tsx';
import { usePullToRefresh } from './usePullToRefresh.tsx';

interface Props<Item> {
  read: Read<unknown> | PagedRead<unknown>;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

function NextPage({ read }: { read: PagedRead<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (read.moreFailure && !read.fetchingMore) {
    return (
      <FailureBanner failure={read.moreFailure} onRetry={read.fetchMore} />
    );
  }
  return (
    <Button
      kind="outline"
      label={t('common.showMore')}
      busyLabel={read.fetchingMore && t('common.loading')}
      onPress={read.fetchMore}
    />
  );
}

/** A virtualised list with every state of its read. Put it in a `Page` that has `ownScroll`. */
export function ReadList<Item>({
  read,
  items,
  keyOf,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactNode {
  const paged = 'hasMore' in read && read.hasMore ? read : undefined;
  const hasContent = read.data !== undefined || items.length > 0;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={usePullToRefresh(read)}
      windowSize={7}
      onEndReachedThreshold={1}
      onEndReached={() => !paged?.moreFailure && paged?.fetchMore()}
      ListHeaderComponent={
        <Column gap="m">
          {hasContent && <OfflineBanner read={read} />}
          {header}
        </Column>
      }
      ListEmptyComponent={hasContent ? empty : <ReadPlaceholder read={read} />}
      ListFooterComponent={paged && <NextPage read={paged} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.xxl,
  },
});
