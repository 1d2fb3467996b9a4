import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { toIsoDate } from '../../model/dates';
import { planWeatherRequest } from '../../planning/weather/tripWeather';
import { useServices } from '../../services/services';
import { useAppStore, useSettings, useTrips } from '../../store/hooks';
import { createWeatherQuery } from './weather/weatherQuery';

/** At start-up and on each return to the foreground, refreshes the opened lists of near trips. */
export function WeatherRefresher(): null {
  const queryClient = useQueryClient();
  const services = useServices();
  const store = useAppStore();
  const trips = useTrips();
  const { fetchWeather } = useSettings();

  const refreshForecasts = useEffectEvent(() => {
    if (!services.remote || !fetchWeather) return;
    // `useToday` is still a render behind when the app returns to the foreground.
    const today = toIsoDate(new Date(services.clock.now()));
    for (const trip of trips.filter(({ packing }) => packing.hasBeenOpened)) {
      const request = planWeatherRequest(trip, today);
      if (request?.isForecastDue)
        void queryClient.prefetchQuery(createWeatherQuery(trip.id, request, services, store));
    }
  });

  useEffect(() => {
    refreshForecasts();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshForecasts();
    });
    return () => subscription.remove();
  }, []);

  return null;
}
