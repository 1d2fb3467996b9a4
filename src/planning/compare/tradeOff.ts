import { formatDuration } from '../../model/dateFormat';
import { capitalizeFirst, formatCount, formatList } from '../../model/text';
import type { Connection, ConnectionFlag } from '../flights/connection';
import { isTight } from '../flights/estimate';
import type { OptionScore } from './optionScore';
import { formatPrice, type ComparablePrices } from './prices';

interface Drawback {
  verb: string;
  noun: string;
  appliesTo: (connection: Connection) => boolean;
}

function matchFlag(flag: ConnectionFlag): Drawback['appliesTo'] {
  return ({ flags }) => flags.includes(flag);
}

const DRAWBACKS: Drawback[] = [
  { verb: 'needs', noun: 'a transit visa check', appliesTo: matchFlag('transitVisa') },
  { verb: 'uses', noun: 'separate tickets', appliesTo: matchFlag('separateTickets') },
  { verb: 'needs', noun: 'an airport change', appliesTo: matchFlag('airportChange') },
  { verb: 'has', noun: 'a tight connection', appliesTo: ({ estimate }) => isTight(estimate) },
  { verb: 'has', noun: 'an overnight layover', appliesTo: matchFlag('overnight') },
];

function describePrice(
  score: OptionScore,
  baseline: OptionScore,
  prices: ComparablePrices | undefined,
): string[] {
  const amount = prices?.amounts.get(score.option.id);
  const baselineAmount = prices?.amounts.get(baseline.option.id);
  if (!prices || !amount || !baselineAmount) return [];
  if (amount.eq(baselineAmount)) return ['costs the same'];
  const isConverted = [score, baseline].some(({ option }) => option.currency !== prices.currency);
  const difference = formatPrice(amount.minus(baselineAmount).abs().toFixed(), prices.currency);
  const figure = isConverted ? `about ${difference}` : difference;
  return [amount.lt(baselineAmount) ? `saves ${figure}` : `costs ${figure} more`];
}

function describeTime({ check }: OptionScore, { check: baselineCheck }: OptionScore): string[] {
  if (check.totalMinutes === undefined || baselineCheck.totalMinutes === undefined) return [];
  const difference = check.totalMinutes - baselineCheck.totalMinutes;
  if (difference === 0) return ['takes as long'];
  return [`takes ${formatDuration(Math.abs(difference))} ${difference > 0 ? 'longer' : 'less'}`];
}

/** Names the drawbacks that only one of the two has or, failing that, the number of stops. */
function describeConnections(
  own: readonly Connection[],
  baseline: readonly Connection[],
): string[] {
  const clauses = DRAWBACKS.flatMap(({ verb, noun, appliesTo }) => {
    const hasDrawback = own.some(appliesTo);
    if (hasDrawback === baseline.some(appliesTo)) return [];
    return `${hasDrawback ? verb : 'avoids'} ${noun}`;
  });
  const extraStopCount = own.length - baseline.length;
  if (clauses.length > 0 || extraStopCount === 0) return clauses;
  return [
    `has ${formatCount(Math.abs(extraStopCount), 'stop')} ${extraStopCount > 0 ? 'more' : 'fewer'}`,
  ];
}

/** "Saves 140 EUR, takes 5 h 10 longer, and needs a transit visa check" */
export function describeTradeOff(
  score: OptionScore,
  baseline: OptionScore,
  prices: ComparablePrices | undefined,
): string | undefined {
  const clauses = [
    ...describePrice(score, baseline, prices),
    ...describeTime(score, baseline),
    ...describeConnections(score.check.connections, baseline.check.connections),
  ];
  if (clauses.length <= 2) return capitalizeFirst(formatList(clauses)) || undefined;
  return capitalizeFirst(`${clauses.slice(0, -1).join(', ')}, and ${clauses.at(-1)}`);
}
