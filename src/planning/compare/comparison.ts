import { formatDate } from '../../model/dateFormat';
import type { Finding } from '../../model/finding';
import type { Preferences } from '../../model/preferences';
import type { Trip } from '../../model/trip';
import { memoizePlan } from '../context';
import { isSameCity } from '../route/journeys';
import { scoreOption, type OptionScore } from './optionScore';
import { findComparablePrices, type ComparablePrices } from './prices';
import { describeTradeOff } from './tradeOff';

const CRITERIA = ['cheapest', 'fastest', 'simplest'] as const;
export type Criterion = (typeof CRITERIA)[number];

/** The traveller's priority, then the tie-breakers. */
const CRITERIA_BY_PRIORITY: Record<Preferences['priority'], [Criterion, ...Criterion[]]> = {
  cheaper: ['cheapest', 'simplest', 'fastest'],
  faster: ['fastest', 'simplest', 'cheapest'],
  simpler: ['simplest', 'fastest', 'cheapest'],
};

/** Lower is better. Undefined when the option has no such value. */
type Metric = (score: OptionScore) => number | undefined;
type ComparisonNote = Pick<Finding, 'status' | 'title' | 'reason'>;

export interface ComparedOption extends OptionScore {
  wins: Criterion[];
  /** Set on the best fit only. */
  bestFitReason: string | undefined;
  /** Relative to `Comparison.baselineLabel`. */
  tradeOff: string | undefined;
}

interface Comparison {
  options: ComparedOption[];
  /** The label of the best fit, or else of the first ranked option. */
  baselineLabel: string | undefined;
  notes: ComparisonNote[];
}

function filterLowest(scores: readonly OptionScore[], metric: Metric): OptionScore[] {
  const lowest = Math.min(...scores.flatMap((score) => metric(score) ?? []));
  return scores.filter((score) => metric(score) === lowest);
}

/** Empty unless the lowest value beats at least one other. */
function listWinners(scores: readonly OptionScore[], metric: Metric): OptionScore[] {
  const measured = scores.filter((score) => metric(score) !== undefined);
  const winners = filterLowest(measured, metric);
  return winners.length < measured.length ? winners : [];
}

/** Fewest unmet preferences, then the priority. Undefined on a full tie or a missing value. */
function findBestFit(
  scores: readonly OptionScore[],
  metrics: Record<Criterion, Metric>,
  priority: Preferences['priority'],
): { score: OptionScore; reason: string } | undefined {
  if (scores.length < 2) return undefined;
  const [mainCriterion] = CRITERIA_BY_PRIORITY[priority];
  let candidates = filterLowest(scores, ({ unmetPreferences }) => unmetPreferences.length);
  const scope =
    candidates.length < scores.length
      ? ' of those closest to your flying preferences'
      : ', which matters most to you';
  let reason = 'It is the closest to your flying preferences.';
  for (const criterion of CRITERIA_BY_PRIORITY[priority]) {
    if (candidates.length === 1) break;
    if (candidates.some((score) => metrics[criterion](score) === undefined)) return undefined;
    candidates = filterLowest(candidates, metrics[criterion]);
    reason =
      criterion === mainCriterion
        ? `It is the ${criterion}${scope}.`
        : `It is the ${criterion} of the ${mainCriterion} options that suit you.`;
  }
  const [score, tiedScore] = candidates;
  return score && !tiedScore ? { score, reason } : undefined;
}

function coversSameJourneys({ check: left }: OptionScore, { check: right }: OptionScore): boolean {
  return (
    left.journeys.length === right.journeys.length &&
    left.journeys.every(({ journey: { first, last } }, index) => {
      const other = right.journeys[index]?.journey;
      return (
        other !== undefined &&
        isSameCity(first.leg.fromAirport, other.first.leg.fromAirport) &&
        isSameCity(last.leg.toAirport, other.last.leg.toAirport)
      );
    })
  );
}

function listNotes(
  scores: readonly OptionScore[],
  prices: ComparablePrices | undefined,
): ComparisonNote[] {
  const notes: ComparisonNote[] = [];
  const [firstScore] = scores;
  if (firstScore && !scores.every((score) => coversSameJourneys(firstScore, score))) {
    notes.push({
      status: 'warn',
      title: 'These options cover different journeys',
      reason:
        'They start or end in different places, or only some include the way home. Times and prices are not like for like.',
    });
  }
  if (prices?.rateDate) {
    notes.push({
      status: 'info',
      title: `Prices are compared in ${prices.currency}`,
      reason: `We used the rate of ${formatDate(prices.rateDate)} from Money. Your card’s rate will differ.`,
    });
  }
  if (!prices && scores.some(({ option }) => option.price !== '')) {
    notes.push({
      status: 'info',
      title: 'The prices are in different currencies',
      reason:
        'To see the cheapest, enter them in one currency or add a rate between them in Money.',
    });
  }
  return notes;
}

export const compareOptions = memoizePlan((trip: Trip, context): Comparison => {
  const scores = trip.options.map((option) => scoreOption(trip, option, context));
  const ranked = scores.filter(({ isRanked }) => isRanked);
  const pricedOptions = ranked.map(({ option }) => option).filter(({ price }) => price !== '');
  const prices = findComparablePrices(trip, pricedOptions);
  const metrics: Record<Criterion, Metric> = {
    cheapest: ({ option }) => prices?.amounts.get(option.id)?.toNumber(),
    fastest: ({ check }) => check.totalMinutes,
    simplest: ({ complexity }) => complexity.total,
  };
  const bestFit = findBestFit(ranked, metrics, trip.preferences.priority);
  const baseline = bestFit?.score ?? ranked[0];
  return {
    options: scores.map((score) => ({
      ...score,
      wins: CRITERIA.filter((criterion) => listWinners(ranked, metrics[criterion]).includes(score)),
      bestFitReason: score === bestFit?.score ? bestFit.reason : undefined,
      tradeOff:
        baseline && score.isRanked && score !== baseline
          ? describeTradeOff(score, baseline, prices)
          : undefined,
    })),
    baselineLabel: baseline?.option.label,
    notes: listNotes(ranked, prices),
  };
});
