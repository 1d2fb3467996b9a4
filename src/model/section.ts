import type { Finding, Status } from './finding';

/** The twelve parts of a trip's plan. Each name is also the route name of its screen. */
export const SECTIONS = [
  'Documents',
  'Connections',
  'Compare',
  'Packing',
  'Timeline',
  'DepartureDay',
  'Health',
  'Money',
  'Itinerary',
  'Ask',
  'Emergency',
  'Export',
] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_TITLES: Record<Section, string> = {
  Documents: 'Documents',
  Connections: 'Connections',
  Compare: 'Compare',
  Packing: 'Packing',
  Timeline: 'Timeline',
  DepartureDay: 'Departure day',
  Health: 'Insurance & health',
  Money: 'Money',
  Itinerary: 'Itinerary',
  Ask: 'Ask',
  Emergency: 'Emergency',
  Export: 'Export',
};

/** The content of a section's tile on the trip overview. */
export interface SectionSummary {
  /** The key figure, about 10 characters at most: "Visa-free", "07:15", "12/30". */
  figure: string;
  caption: string;
  status: Status;
  /** The status in one to three words: "2 to confirm". */
  badge: string;
  /** The section's most urgent problem. The overview shows the worst one of all sections. */
  alert?: Pick<Finding, 'status' | 'title' | 'reason'>;
}
