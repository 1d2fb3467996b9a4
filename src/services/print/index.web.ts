import type { PrintableDocument } from './types';

const FRAME_ID = 'print-frame';

export const EXPORT_PDF_LABEL = 'Print or save as PDF';

/** expo-print's web version ignores the HTML and prints the app, so a hidden frame prints it. */
export async function exportPdf({ name, html }: PrintableDocument): Promise<void> {
  // The frame outlives this call, because `print` returns before the dialog opens on phones.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = name;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // Chromium names the saved file after the top-level page.
  const pageTitle = document.title;
  document.title = name;
  frame.contentWindow?.print();
  document.title = pageTitle;
}
