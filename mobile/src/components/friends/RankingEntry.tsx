import type { RankingRow } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from '../common/AppText.tsx';
import { Avatar } from '../common/Avatar.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { ProgressBar } from '../common/ProgressBar.tsx';

interface Props {
  row: RankingRow;
  /** Starts at 1. */
  rank: number;
  /** The distance that fills the bar. */
  maxDistanceM: number;
  isOwn: boolean;
}

export function RankingEntry({
  row,
  rank,
  maxDistanceM,
  isOwn,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const distance = useFormat().distance(row.distanceM);
  const { nickname, avatarUrl } = row;
  const name = isOwn ? t('friends.ranking.ownName', { nickname }) : nickname;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={t('friends.ranking.row', { rank, name, distance })}
      gap="m"
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <AppText variant="button" centred style={styles.rank}>
        {rank}
      </AppText>
      {!isLargeText && <Avatar nickname={nickname} avatarUrl={avatarUrl} />}
      <Column fill gap="xs">
        <Row wrap style={styles.summary}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="button">{distance}</AppText>
        </Row>
        {maxDistanceM > 0 && (
          <ProgressBar share={row.distanceM / maxDistanceM} />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    padding: space.s,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: palette.surface,
  },
  ownRow: {
    borderColor: palette.brandDeep,
    backgroundColor: palette.brandWash,
  },
  rank: { flexShrink: 0, minWidth: space.xl },
  summary: { justifyContent: 'space-between', rowGap: 0 },
}));
