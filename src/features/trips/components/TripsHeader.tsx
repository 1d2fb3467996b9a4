import type { ReactElement } from 'react';
import { HeroHeader } from '../../../components/layout/HeroHeader';
import { listTripFigures } from '../../../components/tripFigures';
import type { Trip } from '../../../model/trip';
import { formatTripDates, getTripPhase } from '../../../planning/route/tripDates';
import { getCityName } from '../../../reference/places/airports';
import { usePlanContext } from '../../../store/planContext';

export function TripsHeader({ nextTrip }: { nextTrip: Trip | undefined }): ReactElement {
  const context = usePlanContext();
  if (!nextTrip)
    return (
      <HeroHeader
        eyebrow="Runup"
        headline="Where to next?"
        detail="Get ready to fly, one step at a time."
      />
    );
  return (
    <HeroHeader
      eyebrow={
        getTripPhase(nextTrip, context.today) === 'underway' ? 'Travelling now' : 'Next trip'
      }
      headline={getCityName(nextTrip.destAirport)}
      detail={formatTripDates(nextTrip)}
      countryCode={nextTrip.destCountry}
      figures={listTripFigures(nextTrip, context)}
    />
  );
}
