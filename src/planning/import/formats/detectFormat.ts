/** Formats are told by content, because mail apps and downloads often lose a file's extension. */
type BinaryFormat = 'archive' | 'pdf' | 'picture' | 'unsupportedFile';
type TextFormat = 'calendar' | 'json' | 'mail' | 'html' | 'text';

const SIGNATURE_LENGTH = 64;
const HEAD_LENGTH = 64 * 1024;

const SIGNATURES: [BinaryFormat, RegExp][] = [
  ['archive', /^PK\x03\x04/],
  ['pdf', /%PDF-/],
  [
    'picture',
    /^(?:\x89PNG|\xff\xd8\xff|GIF8|II\*\0|MM\0\*|BM[^]{4}\0|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif|avif))/,
  ],
  ['unsupportedFile', /\0|^\{\\rtf/],
];

const JSON_START = /^(?:\[\s*)?\{\s*"/;
const MAIL_START = /^(?:from |[\w-]+:)/i;
/** A mail without either header has nothing to decode, and is read as text. */
const MIME_HEADER = /^content-(?:type|transfer-encoding):/im;
const HTML_TAG = /<(?:html|body|div|table|td|p|br|span|script|meta)[\s/>]/i;

/** Undefined for text. */
export function detectBinaryFormat(bytes: Uint8Array): BinaryFormat | undefined {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  return SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0];
}

/** `text` has "\n" line ends and no leading white space. */
export function detectTextFormat(text: string): TextFormat {
  const head = text.slice(0, HEAD_LENGTH);
  const [firstParagraph = ''] = head.split('\n\n', 1);
  if (/^begin:vcalendar/i.test(head)) return 'calendar';
  if (JSON_START.test(head)) return 'json';
  if (MAIL_START.test(head) && MIME_HEADER.test(firstParagraph)) return 'mail';
  return HTML_TAG.test(head) ? 'html' : 'text';
}
