import { sumBy } from '../../../model/collections';
import { parseTimestamp } from '../flightTimes';
import { ImportError } from '../importFailure';
import { omitUndefined, type ReadContext, type Reservation } from '../reservation';
import { removeQuoting, unifyLineEnds } from '../text/lines';
import { readText } from '../text/readText';
import { unpackPasses } from './archive';
import { readBoardingPassCodes } from './boardingPassCode';
import { readCalendar } from './calendar';
import { detectBinaryFormat, detectTextFormat } from './detectFormat';
import { parseHtml } from './html';
import { parseJson } from './json';
import { parseMail } from './mail';
import { readSchemaOrg } from './schemaOrg';
import { isWalletPass, readWalletPass } from './walletPass';

/** Pasted text, or the bytes of a file. */
export type Source = string | Uint8Array;

/** A forwarded mail, inside a forwarded mail, with an attachment. */
const MAX_ATTACHMENT_DEPTH = 3;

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

async function readMail(
  source: Source,
  outerContext: ReadContext,
  depth: number,
): Promise<Reservation[]> {
  const { date, html = '', text = '', attachments } = await parseMail(source);
  const context = {
    ...outerContext,
    referenceDate: parseTimestamp(date).date ?? outerContext.referenceDate,
  };
  const readings = [readBody(html, text, context)];
  let attachmentError: ImportError | undefined;
  for (const { content } of depth < MAX_ATTACHMENT_DEPTH ? attachments : []) {
    try {
      const attachment = typeof content === 'string' ? content : new Uint8Array(content);
      readings.push(await readSource(attachment, context, depth + 1));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      // Nearly every mail carries a logo, so a picture explains nothing.
      if (error.failure !== 'picture') attachmentError ??= error;
    }
  }
  const reservations = readings.flat();
  if (reservations.length === 0 && attachmentError) throw attachmentError;
  return reservations;
}

/** Every mention of a reservation in `source`. Throws `ImportError` for a source it cannot open. */
export async function readSource(
  source: Source,
  context: ReadContext,
  depth: number = 0,
): Promise<Reservation[]> {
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
      // Bytes that are not UTF-8 belong to a part that declares its own character set.
      return readMail(text.includes('\ufffd') ? source : text, context, depth);
    case 'html':
      return readBody(text, '', context);
    case 'text':
      return [...readBoardingPassCodes(text, context), ...readText(text, context)];
  }
}
