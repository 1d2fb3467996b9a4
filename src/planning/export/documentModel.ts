import type { Citation, Finding, Status } from '../../model/finding';
import { removeEmptyParts } from '../../model/text';

/** The unit that never splits across pages. Every string is plain text. */
export interface DocumentRow {
  /** The narrow first column: a date, a time or the name of a fact. */
  label?: string;
  title?: string;
  details?: string[];
  status?: Status;
  /** Defined only for a row that has a tick box. */
  isChecked?: boolean;
  citations?: Citation[];
}

export interface DocumentGroup {
  heading?: string;
  rows: DocumentRow[];
  /** Short rows, which print in columns. */
  isCompact?: boolean;
}

export interface DocumentSection {
  title: string;
  groups: DocumentGroup[];
  startsNewPage?: boolean;
}

/** The one model from which both the preview and the PDF are rendered. */
export interface PlanDocument {
  overline: string;
  title: string;
  subtitle: string;
  /** Page one, for the person at home. */
  summary: DocumentGroup[];
  /** Closes page one: when the plan was exported and what it leaves out. */
  footnote: string;
  sections: DocumentSection[];
}

export function toFindingRow({
  status,
  title,
  reason,
  link,
  origin,
  citation,
}: Finding): DocumentRow {
  const details = removeEmptyParts([
    origin === 'guidance' && reason ? `General guidance: ${reason}` : reason,
    link && link.url !== citation?.sourceUrl && `${link.label}: ${link.url}`,
  ]);
  return { status, title, details, citations: citation && [citation] };
}
