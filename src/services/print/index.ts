import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getDeviceLocale } from '../deviceLocale';
import { prepareExportFile } from '../files';
import { PAGE_MARGIN, type PrintableDocument } from './types';

/** In points. */
const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'PR'];

export const EXPORT_PDF_LABEL = 'Share PDF';

/** Renders the PDF and opens the share sheet. Also resolves when the user dismisses the sheet. */
export async function exportPdf({ name, html }: PrintableDocument): Promise<void> {
  const usesLetter = LETTER_REGIONS.includes(getDeviceLocale().regionCode ?? '');
  const { uri } = await printToFileAsync({
    html,
    ...(usesLetter ? PAPER_SIZES.letter : PAPER_SIZES.a4),
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
  });
  // expo-print picks a random file name, which the recipient would see.
  const file = prepareExportFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}
