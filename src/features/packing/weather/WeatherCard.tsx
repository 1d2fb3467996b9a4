import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { CreditLink } from '../../../components/TextLink';
import { joinSentences } from '../../../model/text';
import type { TripWeather, WeatherRequest } from '../../../planning/weather/tripWeather';
import { useIsOffline } from '../../../services/connectivity';
import { useServices } from '../../../services/services';
import { useAppStore, useSettings, useUnits } from '../../../store/hooks';
import { ExpectationQuestion } from './ExpectationQuestion';
import { WeatherChart } from './WeatherChart';
import { createWeatherQuery } from './weatherQuery';
import { describeWeatherSources, summarizeWeather } from './weatherText';

/** The card mounts again when the list does, which must not repeat the request. */
const REMOUNT_GRACE_MS = 5000;

interface WeatherCardProps {
  tripId: string;
  weather: TripWeather;
  request: WeatherRequest | undefined;
}

/** Refreshes the weather when it mounts and on request. */
export const WeatherCard = memo(function WeatherCard({
  tripId,
  weather,
  request,
}: WeatherCardProps): ReactElement {
  const services = useServices();
  const store = useAppStore();
  const units = useUnits();
  const isOffline = useIsOffline();
  const { fetchWeather } = useSettings();
  const isAvailable = services.remote !== undefined && request !== undefined;
  const { isFetching, isError, refetch } = useQuery({
    ...createWeatherQuery(tripId, request, services, store),
    enabled: fetchWeather,
    staleTime: REMOUNT_GRACE_MS,
  });
  const credit = weather.snapshot?.credit;

  function describeRefreshStatus(): string {
    if (isAvailable && !fetchWeather) return 'Weather updates are off in Settings.';
    if (!isError || isFetching) return '';
    return isOffline ? 'You are offline.' : 'The weather could not be updated.';
  }

  return (
    <CollapsibleCard
      isInitiallyExpanded
      icon="partly-sunny-outline"
      title={`Weather in ${weather.city}`}
      detail={isFetching ? 'Updating…' : summarizeWeather(weather, units)}
    >
      <View className="gap-1 pb-1 pt-3">
        {weather.days.length > 0 ? (
          <WeatherChart days={weather.days} units={units} />
        ) : (
          <ExpectationQuestion tripId={tripId} weather={weather} />
        )}
        <View className="flex-row items-center pl-4 pr-1">
          <View className="flex-1 py-1.5 pr-3">
            {weather.snapshot?.isSample && (
              <Text variant="caption" tone="warn">
                Sample data, not real weather.
              </Text>
            )}
            <Text variant="caption" aria-live="polite">
              {joinSentences([describeRefreshStatus(), describeWeatherSources(weather, units)])}
            </Text>
          </View>
          {isAvailable && fetchWeather && (
            <IconButton
              icon="refresh"
              color="primary"
              label="Refresh weather"
              isDisabled={isFetching}
              onPress={refetch}
            />
          )}
        </View>
        {credit && (
          <View className="-mt-3 px-4">
            <CreditLink {...credit} />
          </View>
        )}
      </View>
    </CollapsibleCard>
  );
});
