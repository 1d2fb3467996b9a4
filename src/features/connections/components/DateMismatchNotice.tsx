import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import type { Trip } from '../../../model/trip';
import {
  applyFlightDates,
  DATE_MISMATCH_TITLE,
  describeDateChange,
  findDateChange,
} from '../../../planning/flights/flightDates';
import { useUpdateTrip } from '../../../store/hooks';

export function DateMismatchNotice({ trip }: { trip: Trip }): ReactElement | null {
  const updateTrip = useUpdateTrip(trip.id);
  const dates = findDateChange(trip);
  if (!dates) return null;
  return (
    <Notice
      status="warn"
      icon="calendar-outline"
      title={DATE_MISMATCH_TITLE}
      reason={`${describeDateChange(trip, dates)} Documents, packing and tasks follow the trip.`}
      action={{ label: 'Update the trip’s dates', onPress: () => updateTrip(applyFlightDates) }}
    />
  );
}
