import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { Tile } from '../../../components/Tile';
import {
  formatMonth,
  formatRelativeDay,
  formatWeekday,
  getDayOfMonth,
} from '../../../model/dateFormat';
import type { IsoDate } from '../../../model/dates';
import type { Trip } from '../../../model/trip';
import { formatCountdown } from '../../../planning/route/countdown';
import { buildAgenda, listActiveTrips, listCurrentTrips } from '../../../planning/timeline/agenda';
import { getCityName } from '../../../reference/places/airports';
import { usePlanContext } from '../../../store/planContext';
import { ActiveTripCard } from './ActiveTripCard';

function describeTripProgress(trip: Trip, today: IsoDate): string {
  const city = getCityName(trip.destAirport);
  return today > trip.departDate
    ? `${formatCountdown(trip, today)} of your trip to ${city}`
    : `You fly to ${city} ${formatRelativeDay(trip.departDate, today)}`;
}

export function TodayHeader(): ReactElement {
  const context = usePlanContext();
  const { today } = context;
  const [firstTrip] = listCurrentTrips(context);
  const { lateTasks, openThisWeekCount } = buildAgenda(context);
  return (
    <>
      <HeroHeader
        eyebrow={`${formatWeekday(today)} ${getDayOfMonth(today)} ${formatMonth(today)}`}
        headline="Today"
        detail={firstTrip ? describeTripProgress(firstTrip, today) : 'No trip coming up'}
        countryCode={firstTrip?.destCountry}
      />
      {firstTrip && (
        <View className="-mt-2 gap-3 px-gutter">
          {listActiveTrips(context).map((trip) => (
            <ActiveTripCard key={trip.id} trip={trip} />
          ))}
          <Grid>
            <Tile
              eyebrow="Late"
              icon="alert-circle-outline"
              figure={String(lateTasks.length)}
              caption={lateTasks.length > 0 ? 'To catch up on' : 'You are up to date'}
            />
            <Tile
              eyebrow="This week"
              icon="calendar-outline"
              figure={String(openThisWeekCount)}
              caption="Next 7 days"
            />
          </Grid>
        </View>
      )}
    </>
  );
}
