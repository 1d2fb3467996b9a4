import { OUTBOUND_WORD, RETURN_WORD } from './vocabulary';

/** Table cells end up separated by this, however the source separates them. */
export const CELL_SEPARATOR = '  ';

const SOURCE_CELL_SEPARATOR = /[ \t|•·]{2,}|[\t|•·]/g;
/** A comma or semicolon that no space follows. A line with several is a row of a spreadsheet. */
const FIELD_DELIMITER = /[,;](?! )/;
const MIN_DELIMITED_FIELD_COUNT = 5;

// Text copied from a web page loses the space between inline elements, and gains it between blocks.
/** The "6:55 PM+1" of "6:55 PM+1Newark". */
const TIME_JOINED_TO_NAME = /\d:\d\d(?: ?[AP]M)?(?:\+\d)?(?=[A-Z][a-z]{2})(?!Uhr|Hrs)/g;
/** The "757" of "Boeing 757UA 2160". */
const WORD_JOINED_TO_FLIGHT_NUMBER = /(?:\d{3}|[a-z]{3})(?=[A-Z][A-Z\d] \d{1,4}$)/gm;
/** A time whose "pm" fills the next cell or line. */
const TIME_SPLIT_FROM_MERIDIEM = /(\d:\d\d)\s+([ap]\.?m\.?)(?= {2}| ?$)/gim;

const COLUMN_HEADINGS = new RegExp(
  `^${OUTBOUND_WORD}(?: flight)?:?${CELL_SEPARATOR}${RETURN_WORD}(?: flight)?:?$`,
  'i',
);

interface Cell {
  text: string;
  start: number;
  end: number;
}

export function splitCells(lineText: string): Cell[] {
  let start = 0;
  return lineText.split(CELL_SEPARATOR).map((text) => {
    const cell = { text, start, end: start + text.length };
    start = cell.end + CELL_SEPARATOR.length;
    return cell;
  });
}

function separateDelimitedFields(line: string): string {
  const fields = line.split(FIELD_DELIMITER);
  if (fields.length < MIN_DELIMITED_FIELD_COUNT) return line;
  return fields.filter(Boolean).join(CELL_SEPARATOR).replaceAll('"', '');
}

/** Moves a "Return" column below the "Outbound" column beside it. */
function stackFlightColumns(lines: string[]): string[] {
  const blocks: string[][] = [];
  let columns: [string[], string[]] | undefined;
  for (const line of lines) {
    const cells = line.split(CELL_SEPARATOR);
    if (COLUMN_HEADINGS.test(line)) {
      columns = [[], []];
      blocks.push(...columns);
    }
    if (cells.length === columns?.length) {
      columns.forEach((column, index) => column.push(cells[index] ?? ''));
    } else {
      columns = undefined;
      blocks.push([line]);
    }
  }
  return blocks.flat();
}

/** The non-empty lines of `text` in reading order, with `CELL_SEPARATOR` between table cells. */
export function normalizeLayout(text: string): string[] {
  const lines = text
    .replace(TIME_JOINED_TO_NAME, '$&\t')
    .replace(WORD_JOINED_TO_FLIGHT_NUMBER, '$&\t')
    .replace(SOURCE_CELL_SEPARATOR, CELL_SEPARATOR)
    .replace(TIME_SPLIT_FROM_MERIDIEM, '$1 $2')
    .split('\n')
    .map((line) => separateDelimitedFields(line).trim());
  return stackFlightColumns(lines.filter(Boolean));
}
