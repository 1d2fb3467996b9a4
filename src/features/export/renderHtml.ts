import { STATUS_STYLES } from '../../components/statusStyles';
import { describeCitation, type Citation, type Status } from '../../model/finding';
import type {
  DocumentGroup,
  DocumentRow,
  DocumentSection,
  PlanDocument,
} from '../../planning/export/documentModel';
import { PRINT_STYLES } from './printStyles';

const COMPACT_COLUMN_COUNT = 3;
/** The document runs no script and fetches nothing. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderText(text: string, className: string = ''): string {
  return `<p class="${className}">${escapeHtml(text)}</p>`;
}

/** Spells the address out, so that it survives on paper. */
function renderCitation(citation: Citation): string {
  const url = escapeHtml(citation.sourceUrl);
  const source = escapeHtml(`${citation.sourceName}. ${describeCitation(citation)}`);
  return `<p class="source">${source}<br><a href="${url}">${url}</a></p>`;
}

function renderBadge(status: Status): string {
  const { tone, label } = STATUS_STYLES[status];
  return renderText(label, `badge ${tone}`);
}

function renderRow({
  label,
  title,
  details = [],
  status,
  isChecked,
  citations = [],
}: DocumentRow): string {
  return [
    '<div class="row">',
    isChecked === undefined ? '' : `<div class="box ${isChecked ? 'checked' : ''}"></div>`,
    label === undefined ? '' : renderText(label, 'label'),
    '<div class="content">',
    title ? renderText(title, 'title') : '',
    ...details.map((detail) => renderText(detail)),
    ...citations.map(renderCitation),
    '</div>',
    status ? renderBadge(status) : '',
    '</div>',
  ].join('');
}

function arrangeInColumns(cells: string[]): string[] {
  return Array.from({ length: Math.ceil(cells.length / COMPACT_COLUMN_COUNT) }, (_, lineIndex) => {
    const start = lineIndex * COMPACT_COLUMN_COUNT;
    return `<div class="columns">${cells.slice(start, start + COMPACT_COLUMN_COUNT).join('')}</div>`;
  });
}

/** WebKit ignores `break-after: avoid`, so headings share a block with the first row. */
function renderGroup({ heading, rows, isCompact }: DocumentGroup, titleHtml: string = ''): string {
  const headingsHtml = titleHtml + (heading ? `<h3>${escapeHtml(heading)}</h3>` : '');
  const cells = rows.map(renderRow);
  return (isCompact ? arrangeInColumns(cells) : cells)
    .map((line, index) => `<div class="unbroken">${index === 0 ? headingsHtml : ''}${line}</div>`)
    .join('');
}

function renderSection({ title, groups, startsNewPage }: DocumentSection): string {
  const titleHtml = `<h2>${escapeHtml(title)}</h2>`;
  const content = groups.map((group, index) => renderGroup(group, index === 0 ? titleHtml : ''));
  return `<section class="${startsNewPage ? 'new-page' : ''}">${content.join('')}</section>`;
}

export function renderHtml(document: PlanDocument): string {
  const { overline, title, subtitle, summary, footnote, sections } = document;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
<header>${renderText(overline)}<h1>${escapeHtml(title)}</h1>${renderText(subtitle)}</header>
${summary.map((group) => renderGroup(group)).join('')}
<footer>${renderText(footnote)}</footer>
${sections.length > 0 ? `<main>${sections.map(renderSection).join('')}</main>` : ''}
</body>
</html>`;
}
