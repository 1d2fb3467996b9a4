import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/feedback/feedbackStore';
import { Sheet } from '../../components/layout/Sheet';
import { LIMITS } from '../../model/limits';
import type { Trip } from '../../model/trip';
import type { ReadResult } from '../../planning/import/readConfirmation';
import { isFlight, type Reservation } from '../../planning/import/reservation';
import {
  buildReviewItems,
  type ReviewItem,
  type TripEntries,
} from '../../planning/import/reviewItems';
import { createId } from '../../services/ids';
import { DateOrderStep } from './DateOrderStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';
import { useConfirmationReader } from './useConfirmationReader';

interface ImportSheetProps {
  /** Only read. A reservation that repeats one of its legs or bookings takes that entry's id. */
  trip: Trip;
  /** Ignores stays. */
  isForFlightsOnly?: boolean;
  /** The caller stores the entries and unmounts the sheet. */
  onSave: (entries: TripEntries) => void;
  onClose: () => void;
}

/** Takes a confirmation, asks about what it leaves open, and shows a review before saving. */
export function ImportSheet({
  trip,
  isForFlightsOnly,
  onSave,
  onClose,
}: ImportSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [unresolvedResult, setUnresolvedResult] =
    useState<Exclude<ReadResult, { status: 'found' }>>();
  const [items, setItems] = useState<ReviewItem[]>([]);
  const reader = useConfirmationReader((result) =>
    result.status === 'found' ? startReview(result.reservations) : setUnresolvedResult(result),
  );

  function startReview(found: Reservation[]): void {
    const reservations = isForFlightsOnly ? found.filter(isFlight) : found;
    if (reservations.length === 0)
      return setUnresolvedResult({ status: 'failed', failure: 'noFlights' });
    if (reservations.length > LIMITS.legCount)
      return setUnresolvedResult({ status: 'failed', failure: 'tooMany' });
    setUnresolvedResult(undefined);
    setItems(buildReviewItems(reservations, trip, createId));
  }

  async function handleClose(): Promise<void> {
    const isEmpty = text.trim() === '' && items.length === 0;
    if (isEmpty || (await confirmDiscard())) onClose();
  }

  // Every step returns a `Sheet` at the root, so that React keeps one modal mounted throughout.
  if (items.length > 0) {
    return (
      <Sheet title="Check before saving" isScrollable={false} onClose={handleClose}>
        <ReviewStep trip={trip} items={items} onChangeItems={setItems} onSave={onSave} />
      </Sheet>
    );
  }
  if (unresolvedResult?.status === 'ambiguous') {
    return (
      <Sheet title="Which date is right?" onClose={handleClose}>
        <DateOrderStep readings={unresolvedResult.readings} onChoose={startReview} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Add from a confirmation"
      onClose={handleClose}
      footer={
        <Button
          isLarge
          label="Read the text"
          isBusy={reader.isBusy}
          onPress={() => reader.readText(text)}
        />
      }
    >
      <SourceStep
        reader={reader}
        failure={unresolvedResult?.failure}
        text={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
