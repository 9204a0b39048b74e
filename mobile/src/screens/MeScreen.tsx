import { dateInZone, type CallReply } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { FoldingSection } from '../components/common/FoldingSection.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadGate } from '../components/common/ReadGate.tsx';
import { BadgeGrid } from '../components/me/BadgeGrid.tsx';
import { IdentityCard } from '../components/me/IdentityCard.tsx';
import { ShortcutTile } from '../components/me/ShortcutTile.tsx';
import { TileGrid } from '../components/me/TileGrid.tsx';
import { TotalFigures } from '../components/me/TotalFigures.tsx';
import { useCompactLayout } from '../components/me/useCompactLayout.ts';
import { WeekPanel } from '../components/me/WeekPanel.tsx';
import { useRead } from '../hooks/useRead.ts';
import { useRefetchOnTabReturn } from '../hooks/useRefetchOnTabReturn.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { selectUnsentCount } from '../store/outbox/selectors.ts';
import { selectUser } from '../store/session/slice.ts';
import { useSurroundings } from '../utils/surroundings.ts';
import { useFormat } from '../utils/useFormat.ts';
import { RefusedUploadsBanner } from './parts/me/RefusedUploadsBanner.tsx';

const SHORTCUTS = [
  { route: 'MyTrails', titleKey: 'me.trails.title', icon: 'map-marker-path' },
  { route: 'MyWalks', titleKey: 'me.walks.title', icon: 'history' },
  { route: 'MyPins', titleKey: 'me.pins.title', icon: 'map-marker-outline' },
  { route: 'SavedTrails', titleKey: 'me.saved.title', icon: 'star-outline' },
  {
    route: 'Uploads',
    titleKey: 'me.uploads.title',
    icon: 'cloud-upload-outline',
  },
  { route: 'Preferences', titleKey: 'preferences.title', icon: 'cog-outline' },
] as const;

function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentCount = useAppSelector(selectUnsentCount);
  return (
    <TileGrid minTileWidth={88}>
      {SHORTCUTS.map(({ route, titleKey, icon }) => (
        <ShortcutTile
          key={route}
          title={t(titleKey)}
          icon={icon}
          waitingCount={route === 'Uploads' ? unsentCount : 0}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </TileGrid>
  );
}

function LifetimeSections({
  me: { user, lifetime, badges },
}: {
  me: CallReply<'me'>;
}): ReactNode {
  const { t } = useTranslation();
  const month = useFormat().date(user.createdAt, {
    year: 'numeric',
    month: 'long',
  });
  const earned = badges.filter(badge => badge.earnedAt !== null).length;
  return (
    <>
      <FoldingSection
        startsOpen
        icon="chart-line"
        title={t('me.stats.lifetime')}
      >
        <TotalFigures period="lifetime" totals={lifetime} />
        <AppText variant="small" centred>
          {t('me.stats.since', { month })}
        </AppText>
      </FoldingSection>
      <FoldingSection
        startsOpen
        icon="medal-outline"
        title={t('me.badgeGrid.title', { earned, total: badges.length })}
      >
        <BadgeGrid badges={badges} />
      </FoldingSection>
    </>
  );
}

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const read = useRead('me', {});
  useRefetchOnTabReturn(read.refetch);
  const { nowMs } = useSurroundings();
  const city = useRead('city', {}).data;
  const today = city && dateInZone(nowMs(), city.timeZone);
  // Large text makes the week panel taller than the screen.
  const shortcutsFirst = useCompactLayout();

  // The identity card and the shortcuts do not depend on the read, so they work offline.
  return (
    <Page root title={t('common.tabs.Me')} refresh={read}>
      <RefusedUploadsBanner />
      {user && (
        <IdentityCard
          user={user}
          onEdit={() => navigation.navigate('EditProfile')}
        />
      )}
      {shortcutsFirst && <Shortcuts />}
      <ReadGate read={read}>
        {me => <WeekPanel recent={me} today={today} />}
      </ReadGate>
      {!shortcutsFirst && <Shortcuts />}
      {read.data && <LifetimeSections me={read.data} />}
    </Page>
  );
}
