import { PAGE_MARGIN } from '../../services/print/types';
import { PALETTES } from '../../theme/tokens';

const colors = PALETTES.light;

/** Uses the system's fonts, which cover every script that the user can type. */
export const PRINT_STYLES = `
@page { margin: ${PAGE_MARGIN}pt; @bottom-right { content: counter(page); font: 8pt sans-serif; color: ${colors.muted}; } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.38 -apple-system, Roboto, "Segoe UI", "Noto Sans", sans-serif; color: ${colors.body}; overflow-wrap: anywhere; }
h1, p { unicode-bidi: plaintext; text-align: left; white-space: pre-line; }
header { padding: 16pt 18pt; border-radius: 12pt; background: ${colors.header}; color: ${colors['on-header']}; }
h1 { font-size: 22pt; line-height: 1.25; }
h2 { margin-top: 20pt; padding-bottom: 4pt; border-bottom: 2pt solid ${colors.sky}; font-size: 15pt; color: ${colors.navy}; }
h3 { padding: 11pt 0 3pt; font-size: 10.5pt; color: ${colors.primary}; }
a { color: ${colors.primary}; text-decoration: none; }
footer { padding-top: 12pt; }
footer, .source { font-size: 8pt; color: ${colors.muted}; }
main, .new-page { page-break-before: always; }
main > section:first-child h2, .new-page h2 { margin-top: 0; }
.unbroken { page-break-inside: avoid; }
.row { display: flex; align-items: flex-start; padding: 4pt 0; border-bottom: 0.5pt solid ${colors.edge}; }
.columns { display: flex; }
.columns .row { width: 33.33%; padding-right: 8pt; }
.label { flex: none; width: 108pt; padding-right: 8pt; font-weight: 600; color: ${colors.navy}; }
.content { flex: 1; min-width: 0; }
.title { font-weight: 600; color: ${colors.title}; }
.columns .title { font-weight: 400; }
.box { flex: none; width: 10pt; height: 10pt; margin: 1.5pt 7pt 0 0; border: 1pt solid ${colors['field-edge']}; border-radius: 2pt; font-size: 8pt; line-height: 8pt; text-align: center; }
.checked::after { content: "\\2713"; }
.badge { flex: none; margin-left: 8pt; padding: 1pt 6pt; border-radius: 4pt; font-size: 8pt; font-weight: 600; background: ${colors.edge}; }
.pass { color: ${colors.pass}; background: ${colors['pass-fill']}; }
.info { color: ${colors.info}; background: ${colors['info-fill']}; }
.warn { color: ${colors.warn}; background: ${colors['warn-fill']}; }
.fail { color: ${colors.fail}; background: ${colors['fail-fill']}; }
`;
