import type { DocumentGroup, DocumentRow, PlanDocument } from '../../planning/export/documentModel';

/** The document as a flat list, so that the preview of a long trip can be virtualized. */
export type PreviewBlock =
  | { kind: 'cover'; document: PlanDocument }
  | { kind: 'sectionTitle' | 'heading' | 'pageEnd'; text: string }
  | { kind: 'row'; row: DocumentRow };

function listGroupBlocks({ heading, rows }: DocumentGroup): PreviewBlock[] {
  const rowBlocks = rows.map((row): PreviewBlock => ({ kind: 'row', row }));
  return heading ? [{ kind: 'heading', text: heading }, ...rowBlocks] : rowBlocks;
}

export function listPreviewBlocks(document: PlanDocument): PreviewBlock[] {
  return [
    { kind: 'cover', document },
    ...document.summary.flatMap(listGroupBlocks),
    { kind: 'pageEnd', text: document.footnote },
    ...document.sections.flatMap(({ title, groups }): PreviewBlock[] => [
      { kind: 'sectionTitle', text: title },
      ...groups.flatMap(listGroupBlocks),
      { kind: 'pageEnd', text: '' },
    ]),
  ];
}
