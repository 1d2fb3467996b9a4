import { useCallback, useState, type ReactElement } from 'react';
import { showToast } from '../../components/feedback/feedbackStore';
import { removeById, upsertById } from '../../model/collections';
import type { Direction } from '../../model/leadTimes';
import type { Leg } from '../../model/leg';
import { hasCheckedBags, type Trip } from '../../model/trip';
import {
  applyFlightDates,
  DATE_MISMATCH_TITLE,
  findDateChange,
} from '../../planning/flights/flightDates';
import { updateLegs, type LegsUpdater } from '../../planning/flights/legEdits';
import { suggestNextLeg } from '../../planning/flights/legSuggestions';
import { useUpdateTrip } from '../../store/hooks';
import { LegSheet } from './LegSheet';

interface LegEditor {
  /** Opens the form for the next leg, or for the first leg of `direction`. */
  addLeg: (direction?: Direction) => void;
  /** Keeps its identity between renders. */
  editLeg: (leg: Leg) => void;
  /** The open form, or null. Render it once in the screen. */
  legSheet: ReactElement | null;
}

/** Adds, edits and removes the legs of `trip`, or those of its Compare option `optionId`. */
export function useLegEditor(trip: Trip, optionId?: string): LegEditor {
  const updateTrip = useUpdateTrip(trip.id);
  const [draft, setDraft] = useState<Partial<Leg>>();
  const editLeg = useCallback((leg: Leg) => setDraft(leg), []);
  const { legs } = trip.options.find(({ id }) => id === optionId) ?? trip;
  const storedLeg = legs.find(({ id }) => id === draft?.id);

  function applyUpdate(update: LegsUpdater): boolean {
    return updateTrip((current) => updateLegs(current, optionId, update));
  }

  function saveLeg(leg: Leg): boolean {
    const isSaved = applyUpdate((current) => upsertById(current, leg));
    if (isSaved && !optionId && findDateChange({ ...trip, legs: upsertById(legs, leg) })) {
      showToast({
        status: 'warn',
        message: `${DATE_MISMATCH_TITLE}.`,
        action: { label: 'Update trip', onPress: () => updateTrip(applyFlightDates) },
      });
    }
    return isSaved;
  }

  function removeLeg(leg: Leg): void {
    applyUpdate((current) => removeById(current, leg.id));
    setDraft(undefined);
    showToast({
      message: 'Flight removed.',
      action: { label: 'Undo', onPress: () => saveLeg(leg) },
    });
  }

  return {
    addLeg: (direction) => setDraft(suggestNextLeg({ ...trip, legs }, direction)),
    editLeg,
    legSheet: draft ? (
      <LegSheet
        initialValues={draft}
        otherLegs={legs.filter((leg) => leg !== storedLeg)}
        hasCheckedBags={hasCheckedBags(trip)}
        onSave={saveLeg}
        onRemove={storedLeg && (() => removeLeg(storedLeg))}
        onClose={() => setDraft(undefined)}
      />
    ) : null,
  };
}
