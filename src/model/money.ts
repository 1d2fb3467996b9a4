import Big from 'big.js';

/** A non-negative decimal number with a point and no grouping: "1150.32". */
export type Decimal = string;
export type DecimalSeparator = '.' | ',';

/** Western (1,234,567) or Indian (12,34,567) grouping, with "_" in place of the separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/;

function findDecimalSeparator(text: string, localeSeparator: DecimalSeparator): string | undefined {
  const marks = text.match(/[.,]/g) ?? [];
  const lastMark = marks.at(-1);
  if (marks.length > 1) return marks[0] === lastMark ? undefined : lastMark;
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  return isAmbiguous && lastMark !== localeSeparator ? undefined : lastMark;
}

/**
 * Parses an amount typed with either decimal separator and any grouping. Only an ambiguous amount
 * such as "1,250" depends on `localeSeparator`. Returns undefined for anything else.
 */
export function parseDecimal(
  input: string,
  localeSeparator: DecimalSeparator,
): Decimal | undefined {
  const text = input.trim();
  if (!/\d/.test(text) || !/^[\d.,'’\s]+$/.test(text)) return undefined;
  const separator = findDecimalSeparator(text, localeSeparator);
  const [integerText = '', fraction = '', ...extraParts] = separator
    ? text.split(separator)
    : [text];
  const integer = integerText.replace(/\D/g, '_');
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || !/^\d*$/.test(fraction) || extraParts.length > 0) return undefined;
  return new Big(`0${integer.replace(/_/g, '')}.${fraction}0`).toFixed();
}

/** Rounds half up to `fractionDigits` and groups thousands: "1,150.32". */
export function formatDecimal(amount: Decimal, fractionDigits: number): string {
  const [integer = '', fraction] = new Big(amount)
    .toFixed(fractionDigits, Big.roundHalfUp)
    .split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction === undefined ? groupedInteger : `${groupedInteger}.${fraction}`;
}

export function countFractionDigits(amount: Decimal): number {
  return amount.split('.')[1]?.length ?? 0;
}
