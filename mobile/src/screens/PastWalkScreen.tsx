import { fromLineString, type CallReply, type Walk } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { Button } from '../components/common/Button.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { Icon } from '../components/common/Icon.tsx';
import { Column, Row } from '../components/common/Layout.tsx';
import { MoreMenu, type MenuItem } from '../components/common/MoreMenu.tsx';
import { OfflineBanner } from '../components/common/OfflineBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { getWalkTime, getWalkTitle } from '../components/me/describeWalk.ts';
import { FinishedWalkFigures } from '../components/walk/FinishedWalkFigures.tsx';
import { WalkedMap } from '../components/walk/WalkedMap.tsx';
import { useFileExport } from '../hooks/useFileExport.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useRead } from '../hooks/useRead.ts';
import { useWrite } from '../hooks/useWrite.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';
import { useFormat } from '../utils/useFormat.ts';

function WalkHeading({ walk }: { walk: Walk }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const endedAt = getWalkTime(walk);
  const date = format.date(endedAt, { dateStyle: 'full' });
  const timeRange = [walk.startedAt, endedAt]
    .map(time => format.date(time, { timeStyle: 'short' }))
    .join(' – ');
  return (
    <Column>
      <AppText variant="title" aria-level={2} anyScript>
        {getWalkTitle(t, walk)}
      </AppText>
      <AppText colour="inkSoft">{date}</AppText>
      <AppText colour="inkSoft">{timeRange}</AppText>
    </Column>
  );
}

function WalkTrack({ lines }: Pick<CallReply<'walk'>, 'lines'>): ReactNode {
  const { t } = useTranslation();
  const surface = useMapSurface();
  const segments = useMemo(() => lines.map(fromLineString), [lines]);
  if (segments.length === 0) {
    return (
      <Banner
        quiet
        tone="neutral"
        icon="map-marker-off-outline"
        text={t('me.pastWalk.noTrack')}
      />
    );
  }
  return (
    <Column gap="s">
      <WalkedMap surface={surface} lines={segments} />
      <Row gap="xs">
        <Icon name="lock-outline" size={18} colour="inkSoft" />
        <AppText variant="small">{t('me.pastWalk.privacy')}</AppText>
      </Row>
    </Column>
  );
}

function TrailButtons({ walk }: { walk: Walk }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: walkId, trailId } = walk;
  return (
    trailId !== null && (
      <Row wrap>
        <Button
          grow
          kind="outline"
          icon="map-marker-path"
          label={t('me.pastWalk.openTrail')}
          onPress={() => navigation.navigate('TrailDetail', { trailId })}
        />
        <Button
          grow
          kind="outline"
          icon="newspaper-variant-outline"
          label={t('trail.shareToFeed')}
          onPress={() => navigation.navigate('SharePost', { trailId, walkId })}
        />
      </Row>
    )
  );
}

function WalkMenu({ walk }: { walk: Walk }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const deletion = useWrite('deleteWalk');
  const deleteItem: MenuItem = {
    icon: 'delete-outline',
    label: t('common.delete'),
    confirm: {
      title: t('me.pastWalk.deletion.title'),
      message: t('me.pastWalk.deletion.message'),
    },
    onPress: async () => {
      const result = await deletion.send({ walkId: walk.id });
      if (result.ok) {
        closeScreen();
      }
      return result;
    },
  };
  return <MoreMenu subject={getWalkTitle(t, walk)} items={[deleteItem]} />;
}

function ExportButton({ walk }: { walk: Walk }): ReactNode {
  const { t } = useTranslation();
  const gpx = useFileExport('walkGpx');
  const date = useFormat().date(getWalkTime(walk), { dateStyle: 'medium' });
  const fileName = `${getWalkTitle(t, walk)} ${date}`;
  return (
    <>
      <FailureBanner failure={gpx.failure} />
      <Button
        large
        icon="tray-arrow-down"
        label={t('trail.exportGpx')}
        busyLabel={gpx.busy && t('common.working')}
        onPress={() => gpx.save({ walkId: walk.id }, fileName)}
      />
    </>
  );
}

export function PastWalkScreen({ route }: ScreenProps<'PastWalk'>): ReactNode {
  const { t } = useTranslation();
  const read = useRead('walk', { walkId: route.params.walkId });
  if (!read.data) {
    return (
      <Page title={t('me.pastWalk.title')}>
        <ReadPlaceholder read={read} />
      </Page>
    );
  }
  const { walk, lines } = read.data;
  return (
    <Page
      title={t('me.pastWalk.title')}
      actions={<WalkMenu walk={walk} />}
      footer={lines.length > 0 && <ExportButton walk={walk} />}
    >
      <OfflineBanner read={read} />
      <WalkHeading walk={walk} />
      <WalkTrack lines={lines} />
      <FinishedWalkFigures walk={walk} />
      <TrailButtons walk={walk} />
    </Page>
  );
}
