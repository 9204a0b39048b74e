import type { CalendarDate, RecentWalking } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { Row } from '../common/Layout.tsx';
import { Panel } from '../common/Panel.tsx';
import { Tag } from '../common/Tag.tsx';
import { DistanceChart } from './DistanceChart.tsx';
import { TotalFigures } from './TotalFigures.tsx';

interface Props {
  recent: RecentWalking;
  today: CalendarDate | undefined;
}

export function WeekPanel({
  recent: { week, days, streakDays },
  today,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel>
      <Row wrap style={styles.heading}>
        <AppText variant="heading">{t('me.stats.week')}</AppText>
        {streakDays > 0 && (
          <Tag
            tone="caution"
            icon="fire"
            label={t('me.stats.streak', { count: streakDays })}
          />
        )}
      </Row>
      <TotalFigures period="week" totals={week} />
      <View style={styles.divider} />
      <DistanceChart days={days} today={today} />
    </Panel>
  );
}

const useStyles = createStyles(palette => ({
  heading: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: palette.divider },
}));
