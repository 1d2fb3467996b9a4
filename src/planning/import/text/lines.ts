import { normalizeText } from '../../../model/text';
import { normalizeLayout } from './layout';
import type { Line } from './tokens';

/** A longer line is wrapped, which bounds the work for one line. */
const LINE_CHUNK = /.{1,600}(?: |$)|.{600}/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u034f\u200b-\u200f\u202a-\u202e\u2060\ufe0f\ufeff]/g;
const DASH = /[\u2010-\u2015\u2212]/;
const ARROW_OR_PLANE = /[\u00bb\u203a\u2192\u21d2\u25b6\u25ba\u2708\u2794-\u27be\u27f6]/;
const LAST_LATIN_CHARACTER = '\u1eff';
const LINKS = /<?(?:https?:\/\/|mailto:)[^\s>]*>?/gi;
const CHAT_DATE = '\\d\\d?[/.]\\d\\d?(?:[/.]\\d{2,4})?';
const CHAT_TIME = '\\d\\d?:\\d\\d(?::\\d\\d)?(?: [ap]m)?';
const CHAT_TIMESTAMP = `(?:${CHAT_DATE},? ${CHAT_TIME}|${CHAT_TIME}, ${CHAT_DATE})`;
/** "[08/01/2027, 18:42] Sam:" or "1/8/27, 6:42 PM - Sam:", which starts a copied chat message. */
const CHAT_PREFIX = new RegExp(
  `^(?:\\[${CHAT_TIMESTAMP}\\]|${CHAT_DATE}, ${CHAT_TIME} -) [^:\\n]{1,40}: `,
  'gim',
);
/** In "12:30 am 17. Juli", "am" is German for "on". */
const GERMAN_DATE_PREPOSITION = /\bam (?=\d\d?\. [a-z]|[a-z]{2,7}tag\b|mittwoch)/gi;
const HORIZONTAL_RULE = /^[-=_ ]*$/;

const foldedCharacters = new Map<string, string>();

/** Maps a character to exactly one character, so that folding keeps offsets. */
function foldCharacter(character: string): string {
  if (DASH.test(character)) return '-';
  if (ARROW_OR_PLANE.test(character)) return '>';
  if (character === '\u2019') return "'";
  if (character > LAST_LATIN_CHARACTER) return character;
  const folded = foldedCharacters.get(character) ?? (normalizeText(character).charAt(0) || ' ');
  foldedCharacters.set(character, folded);
  return folded;
}

function foldText(text: string): string {
  return text.replace(/[\u0080-\uffff]/g, foldCharacter).toLowerCase();
}

export function unifyLineEnds(text: string): string {
  return text.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n');
}

/** Removes the ">" quoting of a forwarded mail. */
export function removeQuoting(text: string): string {
  return unifyLineEnds(text).replace(/^ {0,3}(?:> ?){1,20}/gm, '');
}

/** The non-empty lines of `text`, without links, chat prefixes, emphasis marks or invisible characters. */
export function splitLines(text: string): Line[] {
  const cleanText = removeQuoting(text)
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINKS, ' ')
    .replace(CHAT_PREFIX, '')
    .replace(GERMAN_DATE_PREPOSITION, '')
    .replaceAll('*', ' ');
  return normalizeLayout(cleanText)
    .flatMap((line) => line.match(LINE_CHUNK) ?? [])
    .map((line) => line.trim())
    .filter((line) => !HORIZONTAL_RULE.test(line))
    .map((original, index) => {
      const folded = foldText(original);
      return { index, original, folded, masked: folded, tokens: [] };
    });
}
