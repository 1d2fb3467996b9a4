import { requestConfirmation, showToast } from '../../components/feedback/feedbackStore';
import type { Option } from '../../model/leg';
import type { Trip } from '../../model/trip';
import { chooseOption, describeReplacement, markChosen } from '../../planning/compare/choice';
import { useUpdateTrip } from '../../store/hooks';

/** The returned function asks before it replaces flights or dates, and offers an undo. */
export function useChooseOption(trip: Trip): (option: Option) => Promise<void> {
  const updateTrip = useUpdateTrip(trip.id);

  function restoreFlights(): void {
    const { legs, departDate, returnDate } = trip;
    const chosenId = trip.options.find(({ chosen }) => chosen)?.id;
    updateTrip((current) => ({
      ...current,
      legs,
      departDate,
      returnDate,
      options: markChosen(current.options, chosenId),
    }));
  }

  return async (option) => {
    const message = describeReplacement(trip, option);
    const isConfirmed =
      message === '' ||
      (await requestConfirmation({
        title: `Choose “${option.label}”?`,
        message,
        confirmLabel: 'Use these flights',
        icon: 'swap-horizontal-outline',
      }));
    if (!isConfirmed || !updateTrip((current) => chooseOption(current, option))) return;
    showToast({
      message: 'These are now the trip’s flights.',
      action: { label: 'Undo', onPress: restoreFlights },
    });
  };
}
