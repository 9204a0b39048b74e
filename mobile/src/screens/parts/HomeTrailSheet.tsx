import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText.tsx';
import { FailureBanner } from '../../components/common/FailureBanner.tsx';
import { IconDisc } from '../../components/common/IconDisc.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Spinner } from '../../components/common/Spinner.tsx';
import { TextButton } from '../../components/common/TextButton.tsx';
import { TrailStrip } from '../../components/map/TrailStrip.tsx';
import { useMapRoom } from '../../components/map/useMapRoom.ts';
import { useAppSelector } from '../../hooks/useStore.ts';
import type { TrailActions } from '../../hooks/useTrailActions.ts';
import type { TrailResults } from '../../hooks/useTrailSearch.ts';
import { selectLocationAccess } from '../../store/position/slice.ts';
import { createStyles, radius, space } from '../../styles/theme.ts';
import type { TrailSearch } from '../../utils/routes.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';

interface Props {
  search: TrailSearch | null;
  results: TrailResults;
  trailActions: TrailActions;
  onOpenList(): void;
}

function NoCards({
  search,
  results: { read, whyEmpty },
}: Pick<Props, 'search' | 'results'>): ReactNode {
  const { t } = useTranslation();
  const denied = useAppSelector(selectLocationAccess) === 'denied';
  const settled = search ? read.data !== undefined : denied;
  useAnnouncement(settled ? whyEmpty : undefined);
  if (read.failure && !settled) {
    return <FailureBanner failure={read.failure} onRetry={read.refetch} />;
  }
  return (
    <Row gap="m">
      {settled ? <IconDisc icon="map-search-outline" /> : <Spinner />}
      <AppText colour="inkSoft">
        {settled
          ? whyEmpty
          : t(search ? 'map.strip.loading' : 'map.strip.locating')}
      </AppText>
    </Row>
  );
}

export function HomeTrailSheet({
  search,
  results,
  trailActions,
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

  const body =
    trails.length > 0 ? (
      <TrailStrip
        // A new search starts from its first card; a live update or a few steps keep the place.
        key={JSON.stringify({ ...search, origin: null })}
        brief={room === 'tight'}
        trails={trails}
        savedIds={trailActions.savedIds}
        {...trailActions.actions}
      />
    ) : (
      <Column style={styles.note}>
        <NoCards search={search} results={results} />
      </Column>
    );

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.sheet}>
      <Row style={styles.header}>
        <Column fill>
          <AppText variant="label" role="heading" aria-level={1}>
            {room === 'cramped' ? t('map.strip.title') : results.title}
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
