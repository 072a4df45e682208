import type { BusyHours } from '@streetball/core/contract/check-ins';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { getWallClock } from '../../ui/wall-clock';

const WEEKDAY_OPTIONS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].map((label, value) => ({ label, value }));
const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const HOURS_PER_LABEL = 3;
const DEFAULT_FIRST_HOUR = 6;

function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

function describeDay(averages: number[]): string {
  const peakAverage = Math.max(...averages);
  const playerCount = Math.round(peakAverage);
  if (playerCount === 0) return 'Usually quiet all day';
  return `Busiest around ${formatHour(averages.indexOf(peakAverage))}, with about ${formatCount(playerCount, 'player')}`;
}

interface BusyHoursChartProps {
  court: CourtSummary;
  busyHours: BusyHours;
}

export function BusyHoursChart({ court, busyHours }: BusyHoursChartProps): ReactNode {
  const { colors } = useTheme();
  const { date, time } = getWallClock(useNow(), court.timeZone);
  const currentWeekday = new Date(date).getUTCDay();
  const [weekday, setWeekday] = useState(currentWeekday);
  const averages = busyHours[weekday] ?? [];

  const currentHour = weekday === currentWeekday ? Number(time.slice(0, 2)) : null;
  // Every weekday has the same scale and hours, so that days can be compared.
  const maxAverage = Math.max(1, ...busyHours.flat());
  const hasNightActivity = busyHours.some((day) => day.slice(0, DEFAULT_FIRST_HOUR).some((average) => average >= 1));
  const bars = averages.map((average, hour) => ({ average, hour })).slice(hasNightActivity ? 0 : DEFAULT_FIRST_HOUR);
  const getBarColor = (hour: number, average: number): string => {
    if (hour === currentHour) return colors.accent;
    return average > 0 ? colors.textMuted : colors.border;
  };

  return (
    <Section title="Busy hours" detail="Last 8 weeks">
      <SegmentedControl options={WEEKDAY_OPTIONS} value={weekday} onChange={setWeekday} />
      <Card gap={12}>
        <Text variant="captionStrong" aria-live="polite">
          {describeDay(averages)}
        </Text>
        <Column aria-hidden gap={6}>
          <Row gap={3} align="flex-end" style={{ height: CHART_HEIGHT }}>
            {bars.map(({ hour, average }) => (
              <View
                key={hour}
                style={{
                  flex: 1,
                  height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * average) / maxAverage),
                  borderRadius: 3,
                  backgroundColor: getBarColor(hour, average),
                }}
              />
            ))}
          </Row>
          <Row gap={3}>
            {bars
              .filter(({ hour }) => hour % HOURS_PER_LABEL === 0)
              .map(({ hour }) => (
                <Text
                  key={hour}
                  variant="caption"
                  size={11}
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={{ flex: 1 }}
                >
                  {formatHour(hour)}
                </Text>
              ))}
          </Row>
        </Column>
        {currentHour !== null && (
          <Row gap={6}>
            <View style={{ width: 8, height: 8, borderRadius: 2, backgroundColor: colors.accent }} />
            <Text variant="caption">Now: usually {formatCount(Math.round(averages[currentHour] ?? 0), 'player')}</Text>
          </Row>
        )}
      </Card>
    </Section>
  );
}
