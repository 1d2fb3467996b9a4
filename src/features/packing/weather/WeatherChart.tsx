import { memo, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatWeekday, formatWeekdayDate, getDayOfMonth } from '../../../model/dateFormat';
import { formatDegrees, formatTemperature, type Units } from '../../../model/units';
import { RAIN_LIKELY_PERCENT } from '../../../planning/weather/conditions';
import type { TripWeatherDay } from '../../../planning/weather/tripWeather';
import { getTemperatureRange, KIND_LABELS } from './weatherText';

const COLUMN_WIDTH = 62;
const PLOT_HEIGHT = 40;
const MIN_BAR_HEIGHT = 8;
const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'space-around',
  paddingHorizontal: 8,
} as const;

interface WeatherChartProps {
  days: TripWeatherDay[];
  units: Units;
}

function describeDay(
  { date, kind, tMinC, tMaxC, precipProb }: TripWeatherDay,
  units: Units,
): string {
  const temperatures = `low ${formatTemperature(tMinC, units)}, high ${formatTemperature(tMaxC, units)}`;
  return `${formatWeekdayDate(date)}, ${KIND_LABELS[kind].long.toLowerCase()}: ${temperatures}, ${Math.round(precipProb)}% chance of rain`;
}

/** One column a day, with a bar from the low to the high. Only a forecast's bar is solid. */
export const WeatherChart = memo(function WeatherChart({
  days,
  units,
}: WeatherChartProps): ReactElement {
  const columnWidth = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const { lowC, highC } = getTemperatureRange(days);
  const heightPerDegree = PLOT_HEIGHT / Math.max(1, highC - lowC);
  const hasMixedKinds = days.some(({ kind }) => kind !== days[0]?.kind);

  function renderDay({ item: day }: { item: TripWeatherDay }): ReactElement {
    const isWet = day.precipProb >= RAIN_LIKELY_PERCENT;
    return (
      <View
        accessible
        role="img"
        aria-label={describeDay(day, units)}
        className="items-center gap-1"
        style={{ width: columnWidth }}
      >
        <Text variant="caption">
          {formatWeekday(day.date).slice(0, 3)} {getDayOfMonth(day.date)}
        </Text>
        <View
          className="items-center"
          style={{
            paddingTop: (highC - day.tMaxC) * heightPerDegree,
            paddingBottom: (day.tMinC - lowC) * heightPerDegree,
          }}
        >
          <Text variant="label" tone="navy">
            {formatDegrees(day.tMaxC, units)}
          </Text>
          <View
            className={`w-2.5 rounded-full border-2 border-primary ${day.kind === 'forecast' ? 'bg-primary' : 'bg-info-fill'}`}
            style={{ height: MIN_BAR_HEIGHT + (day.tMaxC - day.tMinC) * heightPerDegree }}
          />
          <Text variant="caption">{formatDegrees(day.tMinC, units)}</Text>
        </View>
        <View className="flex-row items-center gap-0.5">
          <Icon
            name={isWet ? 'water' : 'water-outline'}
            size={12}
            color={isWet ? 'info' : 'muted'}
          />
          <Text variant="badge" tone={isWet ? 'info' : 'muted'}>
            {Math.round(day.precipProb)}%
          </Text>
        </View>
        {hasMixedKinds && <Text variant="caption">{KIND_LABELS[day.kind].short}</Text>}
      </View>
    );
  }

  return (
    <FlatList
      horizontal
      role="group"
      aria-label="Weather by day"
      tabIndex={0}
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={renderDay}
      getItemLayout={(_, index) => ({ index, length: columnWidth, offset: columnWidth * index })}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
});
