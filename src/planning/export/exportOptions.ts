import { formatList } from '../../model/text';

/** The parts that follow page one, in order. */
export const EXPORT_SECTION_TITLES = {
  itinerary: 'Itinerary',
  documents: 'Documents',
  connections: 'Connections',
  departureDay: 'Departure day',
  tasks: 'Tasks',
  packing: 'Packing',
  health: 'Insurance & health',
  money: 'Money',
  emergency: 'Emergency card',
  playbooks: 'If something goes wrong',
} as const;
export type ExportSection = keyof typeof EXPORT_SECTION_TITLES;
export const EXPORT_SECTIONS = Object.keys(EXPORT_SECTION_TITLES) as ExportSection[];

export const PRIVATE_DETAIL_LABELS = {
  confirmations: 'Confirmation numbers',
  notes: 'Notes',
  policyRef: 'Policy reference',
  medical: 'Medical details',
} as const;
export type PrivateDetail = keyof typeof PRIVATE_DETAIL_LABELS;
export const PRIVATE_DETAILS = Object.keys(PRIVATE_DETAIL_LABELS) as PrivateDetail[];

export interface ExportOptions {
  sections: ExportSection[];
  /** The private details that the user switched on. */
  includedDetails: PrivateDetail[];
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  sections: EXPORT_SECTIONS,
  includedDetails: [],
};

/** "notes and medical details" */
export function formatPrivateDetails(details: readonly PrivateDetail[]): string {
  return formatList(details.map((detail) => PRIVATE_DETAIL_LABELS[detail].toLowerCase()));
}
