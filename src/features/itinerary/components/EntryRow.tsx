import { memo, type ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { RailItem } from '../../../components/Rail';
import { Ticket } from '../../../components/Ticket';
import type { Booking } from '../../../model/booking';
import type { Leg } from '../../../model/leg';
import type { EntryKind } from '../../../planning/itinerary/entries';
import type { ItineraryRow } from '../itineraryRows';
import { BookingCard } from './BookingCard';
import { ConfirmationRow } from './ConfirmationRow';
import { DayHeading } from './DayHeading';

const ENTRY_ICONS: Record<EntryKind, IconName> = {
  flight: 'airplane-outline',
  checkIn: 'bed-outline',
  checkOut: 'log-out-outline',
  transfer: 'car-outline',
  activity: 'ticket-outline',
};

interface EntryRowProps extends ItineraryRow {
  onEditLeg: (leg: Leg) => void;
  onEditBooking: (booking: Booking) => void;
}

/** Moves the confirmation from the ticket's stub to a row that copies it. */
function FlightCard({ leg, onEdit }: { leg: Leg; onEdit: () => void }): ReactElement {
  const { confirmation, ...ticketFields } = leg;
  return (
    <Ticket isCompact leg={ticketFields} onPress={onEdit}>
      {confirmation ? <ConfirmationRow confirmation={confirmation} /> : null}
    </Ticket>
  );
}

export const EntryRow = memo(function EntryRow({
  entry,
  dayLabel,
  isLastOfDay,
  onEditLeg,
  onEditBooking,
}: EntryRowProps): ReactElement {
  return (
    <>
      {dayLabel !== undefined && <DayHeading date={entry.date} label={dayLabel} />}
      <RailItem icon={ENTRY_ICONS[entry.kind]} label={entry.time} isLast={isLastOfDay}>
        {entry.kind === 'flight' ? (
          <FlightCard leg={entry.flight.leg} onEdit={() => onEditLeg(entry.flight.leg)} />
        ) : (
          <BookingCard entry={entry} onEdit={() => onEditBooking(entry.booking)} />
        )}
      </RailItem>
    </>
  );
});
