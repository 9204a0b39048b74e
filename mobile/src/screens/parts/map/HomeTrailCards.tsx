import type { TrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText.tsx';
import { Button } from '../../../components/common/Button.tsx';
import { FailureBanner } from '../../../components/common/FailureBanner.tsx';
import { IconDisc } from '../../../components/common/IconDisc.tsx';
import { Column, Row } from '../../../components/common/Layout.tsx';
import { Spinner } from '../../../components/common/Spinner.tsx';
import { TrailStrip } from '../../../components/map/TrailStrip.tsx';
import { useAppSelector } from '../../../hooks/useStore.ts';
import type { TrailActions } from '../../../hooks/useTrailActions.ts';
import type { TrailResults } from '../../../hooks/useTrailSearch.ts';
import { selectLocationAccess } from '../../../store/position/slice.ts';
import { space } from '../../../styles/theme.ts';
import type { TrailSearch } from '../../../utils/routes.ts';
import { useAnnouncement } from '../../../utils/surroundings.ts';

interface Props {
  search: TrailSearch | null;
  results: TrailResults;
  trailActions: TrailActions;
  onSelectTrail(trail: TrailSummary): void;
  onSearchArea(): void;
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

export function HomeTrailCards({
  search,
  results,
  trailActions,
  onSelectTrail,
  onSearchArea,
}: Props): ReactNode {
  const { t } = useTranslation();
  const trails = results.read.data?.trails ?? [];
  useAnnouncement(
    trails.length > 0
      ? t('map.strip.found', { count: trails.length })
      : undefined,
  );
  return trails.length > 0 ? (
    <TrailStrip
      trails={trails}
      originName={results.originName}
      savedIds={trailActions.savedIds}
      onSelect={onSelectTrail}
      {...trailActions.actions}
    />
  ) : (
    <Column style={styles.placeholder}>
      <StripPlaceholder
        search={search}
        results={results}
        onSearchArea={onSearchArea}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: space.l, paddingBottom: space.l },
});
