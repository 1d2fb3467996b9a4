import type { SectionSummary } from '../../model/section';
import { formatCount, joinPhrases } from '../../model/text';
import type { Trip } from '../../model/trip';

export function summarizeItinerary({ legs, bookings }: Trip): SectionSummary {
  const totalCount = legs.length + bookings.length;
  if (totalCount === 0)
    return {
      figure: '–',
      caption: 'Flights, beds and plans by day',
      status: 'neutral',
      badge: 'Nothing yet',
    };
  const counts = [
    legs.length > 0 && formatCount(legs.length, 'flight'),
    bookings.length > 0 && formatCount(bookings.length, 'booking'),
  ];
  return {
    figure: String(totalCount),
    caption: joinPhrases(counts),
    status: 'neutral',
    badge: 'Saved offline',
  };
}
