import type { CallReply } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Panel } from '../common/Panel.tsx';
import { describeRank } from './describeRank.ts';
import { RankingEntry } from './RankingEntry.tsx';
import { useRowLimit } from '../common/useRowLimit.tsx';

interface Props extends CallReply<'ranking'> {
  userId: string;
}

// `weekStart` is a calendar date, which Date parses as midnight UTC.
const WEEK_START_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  timeZone: 'UTC',
};

export function RankingPanel({ ranking, weekStart, userId }: Props): ReactNode {
  const { t } = useTranslation();
  const { units } = useSurroundings();
  const date = useFormat().date(weekStart, WEEK_START_FORMAT);
  const title = t('friends.ranking.title');
  // The user's own row is always rendered, so it does not count towards the limit.
  const friendRows = ranking.filter(row => row.userId !== userId);
  const { limit, showMoreButton } = useRowLimit(friendRows.length, title);
  const hiddenRows = new Set(friendRows.slice(limit));
  return (
    <Panel>
      <Column>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small">
          {t('friends.ranking.since', { date })}
        </AppText>
      </Column>
      <Row>
        <Icon name="trophy-outline" colour="caution" />
        <AppText>{describeRank(t, ranking, userId, units)}</AppText>
      </Row>
      <Column role="list" aria-label={title} style={styles.list}>
        {ranking.map(
          (row, index) =>
            !hiddenRows.has(row) && (
              <RankingEntry
                key={row.userId}
                row={row}
                rank={index + 1}
                maxDistanceM={ranking[0].distanceM}
                isOwn={row.userId === userId}
              />
            ),
        )}
      </Column>
      {showMoreButton}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.s, marginBottom: -space.s },
});
