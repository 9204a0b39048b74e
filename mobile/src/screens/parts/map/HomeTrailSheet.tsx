import type { TrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText.tsx';
import { Button } from '../../../components/common/Button.tsx';
import { FailureBanner } from '../../../components/common/FailureBanner.tsx';
import { IconDisc } from '../../../components/common/IconDisc.tsx';
import { Column, Row } from '../../../components/common/Layout.tsx';
import { Spinner } from '../../../components/common/Spinner.tsx';
import { TextButton } from '../../../components/common/TextButton.tsx';
import { TrailStrip } from '../../../components/map/TrailStrip.tsx';
import { useMapRoom } from '../../../components/map/useMapRoom.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import type { TrailActions } from '../../../hooks/useTrailActions.ts';
import type { TrailResults } from '../../../hooks/useTrailSearch.ts';
import { selectLocationAccess } from '../../../store/position/slice.ts';
import { createStyles, radius, space } from '../../../styles/theme.ts';
import type { TrailSearch } from '../../../utils/routes.ts';
import { useAnnouncement } from '../../../utils/surroundings.ts';

interface Props {
  search: TrailSearch | null;
  /** The strip scrolls back to its first card when this changes. */
  searchKey: string;
  results: TrailResults;
  trailActions: TrailActions;
  onSelectTrail(trail: TrailSummary): void;
  onSearchArea(): void;
  onOpenList(): void;
}

function StripPlaceholder({
  search,
  results: { read, emptyText },
  onSearchArea,
}: Pick<Props, 'search' | 'results' | 'onSearchArea'>): ReactNode {
  const { t } = useTranslation();
  const isLocationDenied = useAppSelector(selectLocationAccess) === 'denied';
  const isEmpty = read.data !== undefined;
  useAnnouncement(isEmpty ? emptyText : undefined);
  if (!search && isLocationDenied) {
    return (
      <Button
        kind="secondary"
        icon="map-search-outline"
        label={t('map.strip.showInView')}
        onPress={onSearchArea}
      />
    );
  }
  if (read.failure && !isEmpty) {
    return <FailureBanner failure={read.failure} onRetry={read.refetch} />;
  }
  return (
    <Row gap="m">
      {isEmpty ? <IconDisc icon="map-search-outline" /> : <Spinner />}
      <AppText colour="inkSoft">
        {isEmpty
          ? emptyText
          : t(search ? 'map.strip.loading' : 'map.strip.locating')}
      </AppText>
    </Row>
  );
}

export function HomeTrailSheet({
  search,
  searchKey,
  results,
  trailActions,
  onSelectTrail,
  onSearchArea,
  onOpenList,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useMapRoom();
  const trails = results.read.data?.trails ?? [];
  useAnnouncement(
    trails.length > 0
      ? t('map.strip.found', { count: trails.length })
      : undefined,
  );

  // The cramped layout has no cards, so its title gives their count.
  const countTitle = results.read.data
    ? t('map.strip.count', { count: trails.length })
    : t('map.strip.title');
  const title =
    room === 'cramped' && !results.isTruncated ? countTitle : results.title;
  const body =
    trails.length > 0 ? (
      <TrailStrip
        key={searchKey}
        brief={room === 'tight'}
        trails={trails}
        savedIds={trailActions.savedIds}
        onSelect={onSelectTrail}
        {...trailActions.actions}
      />
    ) : (
      <Column style={styles.note}>
        <StripPlaceholder
          search={search}
          results={results}
          onSearchArea={onSearchArea}
        />
      </Column>
    );

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.sheet}>
      <Row style={styles.header}>
        <Column fill>
          <AppText variant="label" role="heading" aria-level={1}>
            {title}
          </AppText>
        </Column>
        <TextButton
          icon="format-list-bulleted"
          label={t('map.list.open')}
          onPress={onOpenList}
        />
      </Row>
      {room !== 'cramped' && body}
    </SafeAreaView>
  );
}

const useStyles = createStyles(palette => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.page,
    boxShadow: `0 -2px 8px ${palette.shadow}`,
  },
  header: { paddingLeft: space.l, paddingRight: space.s },
  note: { paddingHorizontal: space.l, paddingBottom: space.l },
}));
