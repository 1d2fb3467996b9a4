import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RadioChips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { SECTION_ICONS } from '../../components/sectionIcons';
import { useLegEditor } from '../../flows/leg/useLegEditor';
import { DIRECTION_LABELS, DIRECTIONS } from '../../model/leadTimes';
import { SECTION_TITLES } from '../../model/section';
import { checkAirportArrival, checkClockChange } from '../../planning/departureDay/findings';
import { buildDepartureSchedule, getCurrentDirection } from '../../planning/departureDay/schedule';
import type { TripScreenProps } from '../../routes';
import { useToday } from '../../store/planContext';
import { DepartureRail } from './components/DepartureRail';
import { LeadTimesCard } from './components/LeadTimesCard';
import { LeaveHomeTile } from './components/LeaveHomeTile';

const DIRECTION_CHOICES = DIRECTIONS.map((value) => ({ value, label: DIRECTION_LABELS[value] }));

export function DepartureDayScreen({ trip }: TripScreenProps): ReactElement {
  const today = useToday();
  const [direction, setDirection] = useState(() => getCurrentDirection(trip, today));
  const { addLeg, editLeg, legSheet } = useLegEditor(trip);
  const schedule = buildDepartureSchedule(trip, direction);
  const clockChange = schedule && checkClockChange(schedule.times);
  const lateArrival = schedule && checkAirportArrival(trip, schedule.times);

  return (
    <Screen title={SECTION_TITLES.DepartureDay} overline={trip.name}>
      {trip.type === 'return' && (
        <RadioChips
          label="Direction"
          choices={DIRECTION_CHOICES}
          value={direction}
          onChange={setDirection}
        />
      )}
      {schedule ? (
        <>
          <LeaveHomeTile schedule={schedule} />
          {clockChange && <Notice {...clockChange} />}
          <DepartureRail schedule={schedule} isArrivalLate={lateArrival !== undefined} />
        </>
      ) : (
        <EmptyState
          icon={SECTION_ICONS.DepartureDay}
          title={direction === 'outbound' ? 'When is your flight?' : 'When is your flight home?'}
          description="Add it to see when to check in, when to leave and when the gate closes."
          action={{ label: 'Add a flight', onPress: () => addLeg(direction) }}
        />
      )}
      <SectionHeading title="Your lead times" hint="Use − and +, or tap a number to type it." />
      <LeadTimesCard key={direction} trip={trip} direction={direction} />
      {/* Below the steppers, so that it does not move them under the user's finger. */}
      {lateArrival && <Notice {...lateArrival} />}
      {schedule && (
        <Button
          variant="text"
          icon="create-outline"
          label="Edit the flight"
          onPress={() => editLeg(schedule.times.flight.leg)}
        />
      )}
      {legSheet}
    </Screen>
  );
}
