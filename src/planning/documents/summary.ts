// SCAFFOLD: not implemented yet.
import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';

export function summarizeDocuments(_trip: Trip, _context: PlanContext): SectionSummary {
  return { figure: '–', caption: '', status: 'neutral', badge: 'Not built' };
}
