import type { Badge, BadgeCode } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Button } from '../common/Button.tsx';
import { Column } from '../common/Layout.tsx';
import { ProgressBar } from '../common/ProgressBar.tsx';
import { Sheet } from '../common/Sheet.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { BadgeEmblem } from './BadgeEmblem.tsx';
import { TileGrid } from './TileGrid.tsx';

const TILE_EMBLEM_SIZE = 72;

/** `caption` fits under a tile; `status` also says whether the badge is locked. */
function useBadgeText({ metric, progress, threshold, earnedAt }: Badge): {
  caption: string;
  status: string;
} {
  const { t } = useTranslation();
  const format = useFormat();
  if (earnedAt) {
    const date = format.date(earnedAt, { dateStyle: 'long' });
    return {
      caption: t('me.badgeGrid.earned'),
      status: t('me.badgeGrid.earnedOn', { date }),
    };
  }
  const caption =
    metric === 'distanceM'
      ? t('me.badgeGrid.distanceLeft', {
          distance: format.distance(threshold - progress),
        })
      : t(`me.badgeGrid.progress.${metric}`, { progress, threshold });
  return { caption, status: `${t('me.badgeGrid.locked')}, ${caption}` };
}

function BadgeTile({
  badge,
  onPress,
}: {
  badge: Badge;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { caption, status } = useBadgeText(badge);
  const title = t(`me.badges.${badge.code}.title`);
  const locked = badge.earnedAt === null;
  return (
    <Touchable
      label={`${title}, ${status}`}
      onPress={onPress}
      style={styles.tile}
    >
      <BadgeEmblem code={badge.code} size={TILE_EMBLEM_SIZE} locked={locked} />
      <AppText variant="label" colour={locked ? 'inkSoft' : 'ink'} centred>
        {title}
      </AppText>
      <AppText variant="small" centred>
        {caption}
      </AppText>
      {locked && (
        <View style={styles.tileProgress}>
          <ProgressBar share={badge.progress / badge.threshold} />
        </View>
      )}
    </Touchable>
  );
}

function BadgeSheet({
  badge,
  onClose,
}: {
  badge: Badge;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { status } = useBadgeText(badge);
  const locked = badge.earnedAt === null;
  return (
    <Sheet title={t(`me.badges.${badge.code}.title`)} onClose={onClose}>
      <Column gap="m" style={styles.details}>
        <BadgeEmblem code={badge.code} size={132} locked={locked} />
        <AppText centred>{t(`me.badges.${badge.code}.description`)}</AppText>
        {locked && <ProgressBar share={badge.progress / badge.threshold} />}
        <AppText variant="strong" centred>
          {status}
        </AppText>
      </Column>
      <Button
        large
        kind="outline"
        label={t('common.close')}
        onPress={onClose}
      />
    </Sheet>
  );
}

export function BadgeGrid({ badges }: { badges: Badge[] }): ReactNode {
  const [selectedCode, setSelectedCode] = useState<BadgeCode>();
  const selected = badges.find(({ code }) => code === selectedCode);
  return (
    <>
      <TileGrid minTileWidth={92}>
        {badges.map(badge => (
          <BadgeTile
            key={badge.code}
            badge={badge}
            onPress={() => setSelectedCode(badge.code)}
          />
        ))}
      </TileGrid>
      {selected && (
        <BadgeSheet
          badge={selected}
          onClose={() => setSelectedCode(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  tileProgress: { width: TILE_EMBLEM_SIZE, paddingTop: 2 },
  details: { alignItems: 'center', paddingBottom: space.s },
});
