import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { StepperRow } from '../../../components/fields/StepperRow';
import type { FieldBinding } from '../../../components/fields/useForm';
import { MAX_LEAD_TIMES, type Direction, type LeadTimes } from '../../../model/leadTimes';
import type { Trip } from '../../../model/trip';
import { isDomesticTrip } from '../../../planning/route/stays';
import { useUpdateTrip } from '../../../store/hooks';

interface LeadTimesCardProps {
  trip: Trip;
  direction: Direction;
}

export function LeadTimesCard({ trip, direction }: LeadTimesCardProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);

  function bindLeadTime(name: keyof LeadTimes): FieldBinding<number> & { max: number } {
    return {
      max: MAX_LEAD_TIMES[name],
      value: trip.leadTimes[direction][name],
      onChange: (value) =>
        updateTrip((current) => {
          const leadTimes = { ...current.leadTimes[direction], [name]: value };
          return { ...current, leadTimes: { ...current.leadTimes, [direction]: leadTimes } };
        }),
    };
  }

  return (
    <RowCard>
      <StepperRow
        label={direction === 'outbound' ? 'Home to airport' : 'Time to the airport'}
        hint="Door to terminal, with a margin for delays"
        inputUnit="min"
        min={0}
        step={5}
        {...bindLeadTime('homeToAirportMin')}
      />
      <StepperRow
        label="Arrive before"
        hint={
          isDomesticTrip(trip)
            ? 'Often 90 to 120 for a domestic flight'
            : 'Often 120 to 180 for a flight abroad'
        }
        inputUnit="min"
        min={0}
        step={15}
        {...bindLeadTime('arriveBeforeMin')}
      />
      <StepperRow
        label="Check-in opens"
        hint="Often 24 or 48 hours before the flight"
        inputUnit="h"
        min={1}
        {...bindLeadTime('checkInOpensHrs')}
      />
    </RowCard>
  );
}
