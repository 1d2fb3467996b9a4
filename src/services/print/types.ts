export interface PrintableDocument {
  /** The file name without its extension. */
  name: string;
  html: string;
}

/** In points. iOS takes it as a print option; Android and browsers read it from the style sheet. */
export const PAGE_MARGIN = 40;
