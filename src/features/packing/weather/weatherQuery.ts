import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { saveSnapshot, type FetchedWeather } from '../../../planning/weather/snapshots';
import type { WeatherRequest } from '../../../planning/weather/tripWeather';
import type { Services } from '../../../services/services';
import type { AppStore } from '../../../store/appStore';
import { fetchTripWeather } from './fetchTripWeather';

/** Saves the reply in the trip. The query keeps no copy, so deleting the trip removes its weather. */
export function createWeatherQuery(
  tripId: string,
  request: WeatherRequest | undefined,
  { remote, clock }: Services,
  store: AppStore,
): UseQueryOptions<FetchedWeather> {
  return {
    queryKey: ['weather', tripId, request?.airport.iata, request?.dates, request?.isForecastDue],
    gcTime: 0,
    queryFn:
      remote && request
        ? async () => {
            const weather = {
              ...(await fetchTripWeather(remote.weather, request)),
              fetchedAt: clock.now(),
            };
            store.updateTrip(tripId, (trip) => saveSnapshot(trip, weather));
            return weather;
          }
        : skipToken,
  };
}
