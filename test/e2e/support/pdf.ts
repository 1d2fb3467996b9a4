import { readFile } from 'node:fs/promises';
import type { BrowserContext } from '@playwright/test';
import type * as PdfJs from 'unpdf/pdfjs';

/** Runs in the page, because this build of PDF.js needs built-ins that Node 20 lacks. */
async function extractPageTexts({
  moduleSource,
  base64,
}: {
  moduleSource: string;
  base64: string;
}) {
  const moduleUrl = URL.createObjectURL(new Blob([moduleSource], { type: 'text/javascript' }));
  const { getDocument }: typeof PdfJs = await import(moduleUrl);
  const pdf = await getDocument({ data: atob(base64) }).promise;
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const runs = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pageTexts.push(runs.join('').replace(/\s+/g, ' '));
  }
  return pageTexts;
}

/** Prints `html` to an A4 PDF in Chromium and returns the text of each page. */
export async function printToPageTexts(context: BrowserContext, html: string) {
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format: 'A4' });
  const readerPage = await context.newPage();
  return readerPage.evaluate(extractPageTexts, {
    moduleSource: await readFile(require.resolve('unpdf/pdfjs'), 'utf8'),
    base64: pdf.toString('base64'),
  });
}
