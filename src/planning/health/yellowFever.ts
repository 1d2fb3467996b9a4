import { groupBy } from '../../model/collections';
import { findMostSevere, type Finding } from '../../model/finding';
import { memoizeByIdentity } from '../../model/memoize';
import type { TaskDraft } from '../../model/task';
import { formatList, joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { citeAdvicePage } from '../../reference/advicePage';
import {
  hasYellowFeverRisk,
  listYellowFeverRules,
  type YellowFeverRule,
} from '../../reference/health/yellowFever';
import { formatCountryList, getCountryNameInSentence } from '../../reference/places/countries';
import { memoizePlan } from '../context';
import { getOriginCountry, isDomesticTrip, listStayCountries } from '../route/stays';
import { createRuleFinding } from '../ruleFinding';
import { listRouteStops, type RouteStop } from './routeStops';

export const CERTIFICATE_LEAD_TIME =
  'A new certificate counts only from 10 days after the vaccination.';

interface RuleOutcome {
  /** `warn`: a certificate is required. `verify`: it may be. `pass`: not on this route. */
  status: 'warn' | 'verify' | 'pass';
  rule: YellowFeverRule;
  /** The earlier stop that triggers the rule. */
  trigger?: RouteStop;
}

interface ArrivalOutcome extends RuleOutcome {
  arrival: RouteStop;
  isDisputed: boolean;
}

function evaluateRule(rule: YellowFeverRule, earlierStops: RouteStop[]): RuleOutcome {
  if (rule.scope === 'everyone') return { status: 'warn', rule };
  if (rule.scope === 'unstated') return { status: 'verify', rule };
  const outcomes = earlierStops.flatMap((trigger): RuleOutcome[] => {
    const { countryCode, isLayover } = trigger;
    if (rule.uncertainCountries?.includes(countryCode))
      return [{ status: 'verify', rule, trigger }];
    const isListed =
      rule.namedCountries?.includes(countryCode) ||
      (rule.scope === 'risk' && hasYellowFeverRisk(countryCode));
    if (!isListed || countryCode === rule.country) return [];
    return [{ status: isLayover && !rule.countsTransit ? 'verify' : 'warn', rule, trigger }];
  });
  return findMostSevere(outcomes) ?? { status: 'pass', rule };
}

function evaluateArrival(arrival: RouteStop, earlierStops: RouteStop[]): ArrivalOutcome[] {
  const outcomes = listYellowFeverRules(arrival.countryCode).map((rule) =>
    evaluateRule(rule, earlierStops),
  );
  // Of two rules with the same outcome the second is described, because it is the wider one.
  const strictest = findMostSevere([...outcomes].reverse());
  if (!strictest) return [];
  const isDisputed = outcomes.some(({ status }) => status !== strictest.status);
  const status = arrival.isLayover && strictest.status === 'warn' ? 'verify' : strictest.status;
  return [{ ...strictest, status, arrival, isDisputed }];
}

/** The strictest outcome per country. Layovers and the way home are kept only when they matter. */
const evaluateRoute = memoizeByIdentity((trip: Trip): ArrivalOutcome[] => {
  if (isDomesticTrip(trip)) return [];
  const outcomes = listRouteStops(trip).flatMap((stop, index, stops) =>
    index > 0 ? evaluateArrival(stop, stops.slice(0, index)) : [],
  );
  const destinations = listStayCountries(trip).filter((code) => code !== getOriginCountry(trip));
  return [...groupBy(outcomes, ({ rule }) => rule.country).values()]
    .flatMap((countryOutcomes) => findMostSevere(countryOutcomes) ?? [])
    .filter(({ status, rule }) => status !== 'pass' || destinations.includes(rule.country));
});

function describeRule(rule: YellowFeverRule): string {
  const { scope, countsTransit, namedCountries = [], uncertainCountries = [] } = rule;
  if (scope === 'nobody') return 'No proof of vaccination is asked for, wherever you arrive from.';
  if (scope === 'everyone') return 'Proof of vaccination is asked of all travellers.';
  if (scope === 'unstated') return 'No rule has been published, so ask before you travel.';
  const origins = [
    ...(scope === 'risk' ? ['a country with yellow fever'] : []),
    ...namedCountries.map(getCountryNameInSentence),
    ...(scope === 'named' ? uncertainCountries : []).map(
      (code) => `parts of ${getCountryNameInSentence(code)}`,
    ),
  ];
  const transit = countsTransit ? ', even after only changing planes there' : '';
  return `Proof of vaccination is asked of travellers coming from ${formatList(origins, 'or')}${transit}.`;
}

function describeRoute({ status, rule, trigger }: ArrivalOutcome): string | undefined {
  if (!trigger) {
    return status === 'pass' && rule.scope !== 'nobody'
      ? 'The route you entered has no such stop. Other connections or recent travel could change that.'
      : undefined;
  }
  const country = getCountryNameInSentence(trigger.countryCode);
  if (rule.uncertainCountries?.includes(trigger.countryCode))
    return `Ask whether your time in ${country} counts.`;
  if (!trigger.isLayover) return `You are in ${country} beforehand.`;
  return `You change planes in ${country}${rule.countsTransit ? '' : ', and a long layover may count'}.`;
}

function describeOutcome(trip: Trip, outcome: ArrivalOutcome): Pick<Finding, 'title' | 'reason'> {
  const { status, rule, arrival, isDisputed } = outcome;
  const country = getCountryNameInSentence(rule.country);
  const border = rule.country === getOriginCountry(trip) ? `your return to ${country}` : country;
  const titles = {
    warn: `Yellow fever certificate needed for ${border}`,
    verify: `Yellow fever certificate may be needed for ${border}`,
    pass: `No yellow fever certificate needed for ${border}`,
  };
  const sentences = [
    describeRule(rule),
    describeRoute(outcome),
    arrival.isLayover && `You only connect in ${country}, so ask the airline whether it applies.`,
    isDisputed && 'Our sources disagree, and this is the stricter one.',
  ];
  return { title: titles[status], reason: joinSentences(sentences) };
}

/** One task serves every border, because one certificate does. */
export function findYellowFeverTask(trip: Trip): TaskDraft | undefined {
  const isNeeded = evaluateRoute(trip).some(({ status }) => status === 'warn');
  const outcomes = evaluateRoute(trip).filter(
    ({ status }) => status === (isNeeded ? 'warn' : 'verify'),
  );
  if (outcomes.length === 0) return undefined;
  const countries = formatCountryList(outcomes.map(({ rule }) => rule.country));
  return {
    id: 'health:yellow-fever',
    milestone: 'd30',
    title: isNeeded
      ? 'Get your yellow fever certificate'
      : 'Ask whether you need a yellow fever certificate',
    reason: `On this route it ${isNeeded ? 'is' : 'may be'} needed for ${countries}. ${CERTIFICATE_LEAD_TIME}`,
    inputs: `${isNeeded ? 'a certificate' : 'a possible certificate'} for ${countries}`,
    section: 'Health',
  };
}

/** Judges each border's certificate rule against the stops before it, the way home included. */
export const listYellowFeverFindings = memoizePlan((trip, { today }): Finding[] => {
  const task = findYellowFeverTask(trip);
  return evaluateRoute(trip).map((outcome) =>
    createRuleFinding(
      {
        id: `health:yellow-fever:${outcome.rule.country}`,
        status: outcome.status,
        ...describeOutcome(trip, outcome),
        task: outcome.status === 'pass' ? undefined : task,
      },
      citeAdvicePage(outcome.rule.page),
      today,
    ),
  );
});
