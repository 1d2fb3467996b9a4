import { LIMITS } from '../../model/limits';

const MAX_SOURCE_MEGABYTES = 10;
/** Applies to a file, to pasted text and to the unpacked size of an archive. */
export const MAX_SOURCE_BYTES = MAX_SOURCE_MEGABYTES * 1024 * 1024;

export const FAILURE_MESSAGES = {
  nothingFound: {
    title: 'No flight or stay found',
    reason:
      'Use the part of the confirmation that has the flight number, airports and dates, or the check-in and check-out. You can also enter it by hand.',
  },
  noText: {
    title: 'There is no text to read',
    reason: 'Copy the text of your confirmation, then paste it into the box below.',
  },
  noFlights: {
    title: 'This has a stay but no flights',
    reason: 'An option holds only flights. Add the stay from Itinerary.',
  },
  tooMany: {
    title: `This has more than ${LIMITS.legCount} flights and stays`,
    reason: 'Use only the part that belongs to this trip.',
  },
  cancelled: {
    title: 'This booking is marked as cancelled',
    reason: 'Use the confirmation of the booking that replaces it.',
  },
  pdf: {
    title: 'Runup cannot read PDFs',
    reason: 'Open the PDF, select and copy its text, then paste it here.',
  },
  picture: {
    title: 'Runup cannot read pictures',
    reason:
      'Copy the text from the picture with your photo app, or from the confirmation email, then paste it here.',
  },
  tooLarge: {
    title: `This is larger than ${MAX_SOURCE_MEGABYTES} MB`,
    reason: 'Copy only the part that has your flights or stay, then paste it here.',
  },
  tooLargeUnpacked: {
    title: `This file unpacks to more than ${MAX_SOURCE_MEGABYTES} MB`,
    reason: 'Copy the text of the confirmation email instead, then paste it here.',
  },
  unsupportedFile: {
    title: 'Runup cannot read this kind of file',
    reason:
      'Choose an email, a calendar file, a wallet pass, a saved web page or UTF-8 text. Or open the file, copy its text and paste it here.',
  },
  damaged: {
    title: 'This is damaged or incomplete',
    reason: 'Save the file again, or copy the text of the confirmation and paste it here.',
  },
} satisfies Record<string, { title: string; reason: string }>;

export type ImportFailure = keyof typeof FAILURE_MESSAGES;

export class ImportError extends Error {
  constructor(readonly failure: ImportFailure) {
    super(`Import failed: ${failure}`);
  }
}

/** Runs a library's parser, and reports input that it rejects as damaged. */
export function parseOrFail<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damaged');
  }
}
