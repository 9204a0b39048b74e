import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { Page } from '../components/common/Page.tsx';
import { useAppSelector } from '../hooks/useStore.ts';
import { selectOnline } from '../store/phone/slice.ts';
import { space } from '../styles/theme.ts';
import { useAnnouncement } from '../utils/surroundings.ts';
import { UploadItem } from './parts/me/UploadItem.tsx';

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const entries = useAppSelector(state => state.outbox.entries);
  const refused = entries.filter(entry => entry.refusal !== null);
  const waiting = entries.filter(entry => entry.refusal === null);
  const sections = [
    { key: 'refused', title: t('me.uploads.refusedHeading'), data: refused },
    { key: 'waiting', title: t('me.uploads.waitingHeading'), data: waiting },
  ].filter(section => section.data.length > 0);
  useAnnouncement(entries.length === 0 ? t('me.uploads.empty') : undefined);

  return (
    <Page ownScroll title={t('me.uploads.title')}>
      <SectionList
        sections={sections}
        keyExtractor={entry => entry.id}
        stickySectionHeadersEnabled={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          !online && waiting.length > 0 ? (
            <View style={styles.item}>
              <Banner
                tone="caution"
                icon="cloud-off-outline"
                text={t('me.uploads.offline')}
              />
            </View>
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <AppText variant="heading" style={styles.heading}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <UploadItem entry={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyNotice
            tone="good"
            icon="cloud-check-outline"
            title={t('me.uploads.empty')}
            hint={t('me.uploads.emptyHint')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.xxl },
  heading: { paddingTop: space.l },
  item: { paddingTop: space.m },
});
