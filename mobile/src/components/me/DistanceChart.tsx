import type { CalendarDate, WalkDay } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { createStyles, radius, usePalette } from '../../styles/theme.ts';
import {
  METRES_PER_UNIT,
  speakDistance,
  type Units,
} from '../../utils/format.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { useCompactLayout } from './useCompactLayout.ts';

const BAR_THICKNESS = 24;
const BAR_RADIUS = 4;
const MAX_BAR_HEIGHT = 88;
const MIN_BAR_RATIO = 0.06;
const EMPTY_BAR_RATIO = 0.03;

interface ChartDay extends WalkDay {
  weekday: string;
  isToday: boolean;
  /** The bar's length relative to the longest, from 0 to 1. */
  ratio: number;
}

/** Short enough for a column, and never 0 for a day with a walk. */
function formatBarValue(distanceM: number, units: Units): string {
  const value = distanceM / METRES_PER_UNIT[units];
  return value < 0.1 ? '<0.1' : value.toFixed(1);
}

function Bar({
  day,
  width,
  height,
}: {
  day: ChartDay;
  width: number | `${number}%`;
  height: number;
}): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={width} height={height}>
      <Rect
        width="100%"
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={day.distanceM > 0 ? palette.brandDeep : palette.divider}
      />
    </Svg>
  );
}

function VerticalBars({ days }: { days: ChartDay[] }): ReactNode {
  const styles = useStyles();
  const { units } = useSurroundings();
  return (
    <View style={styles.columns}>
      {days.map(day => (
        <Column key={day.date} fill gap="xs" style={styles.column}>
          {day.distanceM > 0 && (
            <AppText variant="label">
              {formatBarValue(day.distanceM, units)}
            </AppText>
          )}
          <Bar
            day={day}
            width={BAR_THICKNESS}
            height={Math.round(day.ratio * MAX_BAR_HEIGHT)}
          />
          <View style={[styles.weekday, day.isToday && styles.today]}>
            <AppText
              variant={day.isToday ? 'label' : 'small'}
              colour={day.isToday ? 'onBrand' : 'inkSoft'}
              centred
            >
              {day.weekday}
            </AppText>
          </View>
        </Column>
      ))}
    </View>
  );
}

function HorizontalBars({ days }: { days: ChartDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return days.map(day => (
    <Column key={day.date}>
      <Row wrap style={styles.rowLabels}>
        <AppText variant="small">
          {day.isToday ? t('me.chart.today') : day.weekday}
        </AppText>
        <AppText variant="label">{format.distance(day.distanceM)}</AppText>
      </Row>
      {day.distanceM > 0 && (
        <Bar
          day={day}
          width={`${Math.round(day.ratio * 100)}%`}
          height={BAR_THICKNESS / 2}
        />
      )}
    </Column>
  ));
}

interface Props {
  days: WalkDay[];
  /** In the city's time zone. A cached `days` may end before it. */
  today: CalendarDate | undefined;
}

/** A screen reader hears the chart as one sentence per day. */
export function DistanceChart({ days, today }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useSurroundings();
  const compact = useCompactLayout();
  const Bars = compact ? HorizontalBars : VerticalBars;
  const caption = compact
    ? t('me.chart.title')
    : t(`me.chart.caption.${units}`);

  // A date without a time parses as midnight UTC, so any other zone could name the wrong day.
  const formatWeekday = (date: string, weekday: 'short' | 'long'): string =>
    format.date(date, { weekday, timeZone: 'UTC' });
  const maxDistanceM = Math.max(...days.map(day => day.distanceM));
  const chartDays = days.map((day): ChartDay => ({
    ...day,
    weekday: formatWeekday(day.date, 'short'),
    isToday: day.date === today,
    ratio:
      day.distanceM > 0
        ? Math.max(MIN_BAR_RATIO, day.distanceM / maxDistanceM)
        : EMPTY_BAR_RATIO,
  }));

  function describeDay({ date, distanceM, isToday }: ChartDay): string {
    const name = isToday ? t('me.chart.today') : formatWeekday(date, 'long');
    const distance =
      distanceM > 0 ? speakDistance(t, distanceM, units) : t('me.chart.noWalk');
    return `${name}, ${distance}`;
  }

  const isEmpty = maxDistanceM === 0;
  const description = isEmpty
    ? t('me.chart.empty')
    : [t('me.chart.title'), ...chartDays.map(describeDay)].join('. ');
  return (
    <Column gap="s" accessible role="img" aria-label={description}>
      <AppText variant="small">{isEmpty ? description : caption}</AppText>
      <Bars days={chartDays} />
    </Column>
  );
}

const useStyles = createStyles(palette => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { alignItems: 'center' },
  weekday: {
    alignSelf: 'stretch',
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  today: { backgroundColor: palette.brand },
  rowLabels: { justifyContent: 'space-between', rowGap: 0 },
}));
