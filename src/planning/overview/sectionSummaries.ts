import { findMostSevere } from '../../model/finding';
import { SECTIONS, type Section, type SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import { summarizeCompare } from '../compare/summary';
import { memoizePlan, type PlanContext } from '../context';
import { summarizeDepartureDay } from '../departureDay/summary';
import { summarizeDocuments } from '../documents/summary';
import { summarizeEmergency } from '../emergency/summary';
import { summarizeConnections } from '../flights/summary';
import { summarizeHealth } from '../health/summary';
import { summarizeItinerary } from '../itinerary/summary';
import { summarizeMoney } from '../money/summary';
import { summarizePacking } from '../packing/summary';
import { summarizeTimeline } from '../timeline/summary';

/** Ask is left out: its tile depends on settings and the chat, not on the plan. */
export type PlanSummaries = Record<Exclude<Section, 'Ask'>, SectionSummary>;

export type SectionAlert = NonNullable<SectionSummary['alert']> & { section: Section };

const EXPORT_SUMMARY: SectionSummary = {
  figure: 'PDF',
  caption: 'The whole plan, or a calendar file',
  status: 'neutral',
  badge: 'Ready to share',
};

const SUMMARIZERS: Record<
  keyof PlanSummaries,
  (trip: Trip, context: PlanContext) => SectionSummary
> = {
  Documents: summarizeDocuments,
  Connections: summarizeConnections,
  Compare: summarizeCompare,
  Packing: summarizePacking,
  Timeline: summarizeTimeline,
  DepartureDay: summarizeDepartureDay,
  Health: summarizeHealth,
  Money: summarizeMoney,
  Itinerary: summarizeItinerary,
  Emergency: summarizeEmergency,
  Export: () => EXPORT_SUMMARY,
};

export const summarizePlan = memoizePlan((trip, context) => {
  const entries = Object.entries(SUMMARIZERS).map(([section, summarize]) => [
    section,
    summarize(trip, context),
  ]);
  return Object.fromEntries(entries) as PlanSummaries;
});

/** Between alerts of equal severity the earlier section wins, so Documents comes first. */
export function findMostUrgentAlert(
  summaries: Partial<Record<Section, SectionSummary>>,
): SectionAlert | undefined {
  return findMostSevere(
    SECTIONS.flatMap((section) => {
      const alert = summaries[section]?.alert;
      return alert ? [{ ...alert, section }] : [];
    }),
  );
}
