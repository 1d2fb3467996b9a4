import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export const CARD_REQUIREMENTS = ['required', 'onlineOrPaper', 'uncertain', 'optional'] as const;
export type CardRequirement = (typeof CARD_REQUIREMENTS)[number];

export interface ArrivalCard {
  country: string;
  /** Reads after "the": "SG Arrival Card". */
  name: string;
  requirement: CardRequirement;
  url: string;
  opensHoursBefore?: number;
  closesHoursBefore?: number;
  isForVisitorsOnly?: boolean;
  note?: string;
  citation: Citation;
}

export const listArrivalCards = createLazy((): ArrivalCard[] => {
  const dataset: Dataset<ArrivalCard> = require('./arrivalCards.json');
  return dataset.records;
});
