import type { SectionSummary } from '../../model/section';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import { isChosen } from './choice';

/** Does not score the options, because the overview does not show the result. */
export function summarizeCompare(trip: Trip): SectionSummary {
  const { options } = trip;
  if (options.length === 0)
    return {
      figure: 'No options',
      caption: 'Weigh time against price',
      status: 'neutral',
      badge: 'Optional',
    };
  const figure = formatCount(options.length, 'option');
  if (options.length === 1)
    return { figure, caption: 'Weigh time against price', status: 'neutral', badge: 'Add another' };
  const chosenOption = options.find((option) => isChosen(trip, option));
  return chosenOption
    ? { figure, caption: chosenOption.label, status: 'neutral', badge: 'Chosen' }
    : { figure, caption: 'Side by side', status: 'info', badge: 'Choose one' };
}
