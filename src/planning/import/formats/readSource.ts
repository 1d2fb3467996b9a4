import { parseMail } from '@protontech/jsmimeparser';
import { sumBy } from '../../../model/collections';
import { toUtcDate } from '../flightTimes';
import { ImportError, parseOrFail } from '../importFailure';
import { findOnlyValue, omitUndefined, type ReadContext, type Reservation } from '../reservation';
import { removeQuoting, unifyLineEnds } from '../text/lines';
import { readText } from '../text/readText';
import { tokenize } from '../text/tokenize';
import { listTokens } from '../text/tokens';
import { unpackPasses } from './archive';
import { readBoardingPassCodes } from './boardingPassCode';
import { readCalendar } from './calendar';
import { detectBinaryFormat, detectTextFormat } from './detectFormat';
import { parseHtml } from './html';
import { parseJson } from './json';
import { readSchemaOrg } from './schemaOrg';
import { isWalletPass, readWalletPass } from './walletPass';

/** Pasted text, or the bytes of a file. */
export type Source = string | Uint8Array;

/** A forwarded mail, inside a forwarded mail, with an attachment. */
const MAX_ATTACHMENT_DEPTH = 3;
/** The mail parser takes quadratic time on a run of "=" in base64, which allows at most two. */
const EXCESSIVE_PADDING = /(?:=\s?){1000}/;

function countFields(reservations: Reservation[]): number {
  return sumBy(reservations, (reservation) => Object.keys(omitUndefined(reservation)).length);
}

function readJson(text: string, context: ReadContext): Reservation[] {
  const json = parseJson(text);
  if (!json) throw new ImportError('damaged');
  return isWalletPass(json) ? readWalletPass(json, context) : readSchemaOrg(json, context);
}

/** Markup is trusted over wording. Of two wordings of one mail, the fuller reading is taken. */
function readBody(html: string, plainText: string, context: ReadContext): Reservation[] {
  const { items, text } = parseHtml(html);
  const markedUp = readSchemaOrg(items, context);
  if (markedUp.length > 0) return markedUp;
  const [fromHtml, fromPlainText] = [readText(text, context), readText(plainText, context)];
  return countFields(fromHtml) > countFields(fromPlainText) ? fromHtml : fromPlainText;
}

/** A subject adds only a reference, because its dates and cities are often those of a whole trip. */
function addSubjectReference(
  reservations: Reservation[],
  subject: string,
  context: ReadContext,
): Reservation[] {
  const references = listTokens(tokenize(subject, context), 'reference');
  const confirmation = findOnlyValue(references.map(({ value }) => value));
  if (reservations.some((reservation) => reservation.confirmation)) return reservations;
  return reservations.map((reservation) => ({ ...reservation, confirmation }));
}

function readMail(source: Source, outerContext: ReadContext, depth: number): Reservation[] {
  const { date, subject = '', body, attachments } = parseOrFail(() => parseMail(source));
  const context = {
    ...outerContext,
    referenceDate: toUtcDate(date) ?? outerContext.referenceDate,
  };
  const readings = [readBody(body.html ?? '', body.text ?? '', context)];
  let attachmentError: ImportError | undefined;
  for (const { content } of depth < MAX_ATTACHMENT_DEPTH ? attachments : []) {
    try {
      readings.push(readSource(content, context, depth + 1));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      // Nearly every mail carries a logo, so a picture explains nothing.
      if (error.failure !== 'picture') attachmentError ??= error;
    }
  }
  const reservations = readings.flat();
  if (reservations.length === 0 && attachmentError) throw attachmentError;
  return addSubjectReference(reservations, subject, context);
}

/** Every mention of a reservation in `source`. Throws `ImportError` for a source it cannot open. */
export function readSource(source: Source, context: ReadContext, depth: number = 0): Reservation[] {
  const decoder = new TextDecoder();
  if (typeof source !== 'string') {
    const format = detectBinaryFormat(source);
    if (format === 'archive')
      return unpackPasses(source).flatMap((pass) => readJson(decoder.decode(pass), context));
    if (format) throw new ImportError(format);
  }

  const rawText = (typeof source === 'string' ? source : decoder.decode(source)).trimStart();
  // In markup that is not quoted as a whole, a line can start with the ">" that closes a tag.
  const text = rawText.startsWith('>')
    ? removeQuoting(rawText).trimStart()
    : unifyLineEnds(rawText);
  switch (detectTextFormat(text)) {
    case 'calendar':
      return readCalendar(text, context);
    case 'json':
      return readJson(text, context);
    case 'mail':
      if (EXCESSIVE_PADDING.test(text)) throw new ImportError('damaged');
      // Bytes that are not UTF-8 belong to a part that declares its own character set.
      return readMail(text.includes('\ufffd') ? source : text, context, depth);
    case 'html':
      return readBody(text, '', context);
    case 'text':
      return [...readBoardingPassCodes(text, context), ...readText(text, context)];
  }
}
