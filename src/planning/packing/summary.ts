import { BAG_LABELS } from '../../model/packing';
import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { countPacked, isOverweight, listBagLoads } from './bagWeights';
import { buildPackingList } from './packingList';
import { findWeatherChange } from './weatherChange';

export function summarizePacking(trip: Trip, context: PlanContext): SectionSummary {
  const entries = buildPackingList(trip, context);
  const packedCount = countPacked(entries);
  const figure = `${packedCount}/${entries.length}`;

  const weatherChange = findWeatherChange(trip, context);
  if (weatherChange) {
    return {
      figure,
      caption: weatherChange.cause,
      status: 'info',
      badge: 'Weather changed',
      alert: {
        status: 'info',
        title: 'The weather has changed',
        reason: weatherChange.description,
      },
    };
  }

  const heavyLoad = listBagLoads(trip, context).find(isOverweight);
  if (heavyLoad) {
    const caption = `${BAG_LABELS[heavyLoad.bag]} may be too heavy`;
    return { figure, caption, status: 'warn', badge: 'Check weight' };
  }
  const openCount = entries.length - packedCount;
  return openCount === 0
    ? { figure, caption: 'Items packed', status: 'pass', badge: 'All packed' }
    : { figure, caption: 'Items packed', status: 'neutral', badge: `${openCount} to pack` };
}
