import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback/feedbackStore';
import type { Trip } from '../../model/trip';
import {
  applyFlightDates,
  DATE_MISMATCH_TITLE,
  findDateChange,
} from '../../planning/flights/flightDates';
import { applyImport } from '../../planning/import/applyImport';
import type { TripEntries } from '../../planning/import/reviewItems';
import { useUpdateTrip } from '../../store/hooks';
import { ImportSheet } from './ImportSheet';
import { describeEntries } from './ReviewStep';

interface ImportButtonProps {
  trip: Trip;
  /** Imports the flights into this Compare option and not into the trip's own legs. */
  optionId?: string;
}

export function ImportButton({ trip, optionId }: ImportButtonProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const [isOpen, setIsOpen] = useState(false);
  const option = trip.options.find(({ id }) => id === optionId);

  function saveEntries(entries: TripEntries): void {
    if (!updateTrip((current) => applyImport(current, entries, optionId))) return;
    setIsOpen(false);
    const message = `${describeEntries(entries)} saved.`;
    if (option || !findDateChange(applyImport(trip, entries))) return showToast({ message });
    showToast({
      status: 'warn',
      message: `${message} ${DATE_MISMATCH_TITLE}.`,
      action: { label: 'Update trip', onPress: () => updateTrip(applyFlightDates) },
    });
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="mail-open-outline"
        label="Add from a confirmation"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ImportSheet
          trip={option ? { ...trip, legs: option.legs } : trip}
          isForFlightsOnly={option !== undefined}
          onSave={saveEntries}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
