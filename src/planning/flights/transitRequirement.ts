import { formatDate } from '../../model/dateFormat';
import { MINUTES_PER_HOUR } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { joinSentences } from '../../model/text';
import type { EntryCategory } from '../../reference/entry/entryTerms';
import { getPassportName } from '../../reference/entry/nationalities';
import {
  findTransitRule,
  listTransitRules,
  type TransitRule,
} from '../../reference/flights/transitRules';
import type { EntryRequirement } from '../documents/entryRequirement';
import type { BorderStop, Layover } from './layovers';

/** In ascending order of difficulty. */
export const TRANSIT_OUTCOMES = ['notNeeded', 'doubtful', 'noRule', 'mayBeNeeded'] as const;
export type TransitOutcome = (typeof TRANSIT_OUTCOMES)[number];

export interface TransitRequirement {
  outcome: TransitOutcome;
  reason: string;
  citation?: Citation;
  exemption?: TransitRule;
}

/** One passport at one border. */
export interface PassportEntry {
  nationality: string;
  entry: EntryRequirement;
}

const ENTRY_DOCUMENTS: Partial<Record<EntryCategory, string>> = {
  authorisation: 'a travel authorisation',
  visaOnArrival: 'a visa on arrival',
  eVisa: 'an e-visa',
  visa: 'a visa',
};

function isVisaFree({ entry }: Pick<PassportEntry, 'entry'>): boolean {
  return entry.category === 'visaFree' && !entry.lapsedOn;
}

/** The ordinary entry rules of a foreigner, as they apply to a connection. */
export function applyEntryRules({ nationality, entry }: PassportEntry): TransitRequirement {
  const { category, scheme, lapsedOn, condition, verifyNote, citation } = entry;
  const passport = `your ${getPassportName(nationality)}`;
  if (isVisaFree({ entry })) {
    const reason = joinSentences([
      `You can enter without a visa on ${passport}.`,
      condition,
      verifyNote,
    ]);
    return { outcome: verifyNote ? 'doubtful' : 'notNeeded', reason, citation };
  }
  const document = ENTRY_DOCUMENTS[category];
  let summary = `We hold no entry rule for ${passport}.`;
  if (lapsedOn)
    summary = `The waiver for ${passport} was announced only until ${formatDate(lapsedOn)}.`;
  else if (document)
    summary = `Entry on ${passport} needs ${document}${scheme ? ` (${scheme})` : ''}.`;
  else if (category === 'restricted') summary = `Entry on ${passport} is restricted.`;
  return { outcome: 'mayBeNeeded', reason: joinSentences([summary, verifyNote]), citation };
}

function applyDocumentRule(rule: TransitRule, nationality: string): TransitRequirement {
  return {
    outcome: 'mayBeNeeded',
    reason: joinSentences([
      `On your ${getPassportName(nationality)} you may need ${rule.document}.`,
      rule.text,
      rule.nationalityNotes?.[nationality],
    ]),
    citation: rule.citation,
  };
}

function getLandsideRequirement(
  { airport, entryCause }: BorderStop,
  passport: PassportEntry,
): TransitRequirement {
  const requirement = applyEntryRules(passport);
  if (requirement.outcome !== 'mayBeNeeded') return requirement;
  const { nationality } = passport;
  // Travel within the Common Travel Area is a visit to the UK, which a transit visa does not cover.
  const isVisit = entryCause === 'flightToIreland' || entryCause === 'flightFromIreland';
  const rule = findTransitRule(airport.countryCode, 'landsideDocument', nationality);
  return {
    ...(rule && !isVisit ? applyDocumentRule(rule, nationality) : requirement),
    exemption: findTransitRule(airport.countryCode, 'landsideExemption', nationality),
  };
}

/** A country's list of who needs an airside visa also decides everyone who is not on it. */
function checkUnlisted(
  countryCode: string,
  passport: PassportEntry,
): TransitRequirement | undefined {
  const { nationality } = passport;
  const lists = listTransitRules(countryCode, 'airsideDocument');
  const list =
    lists.find(({ nationalityNotes }) => nationalityNotes?.[nationality]) ?? lists.at(-1);
  if (!list) return undefined;
  const doubt = joinSentences([
    list.nationalityNotes?.[nationality],
    !isVisaFree(passport) && findTransitRule(countryCode, 'note', nationality)?.text,
  ]);
  return {
    outcome: doubt ? 'doubtful' : 'notNeeded',
    reason: joinSentences([
      `Your ${getPassportName(nationality)} is not on the list for ${list.document}. That holds only while you stay airside.`,
      doubt,
    ]),
    citation: list.citation,
  };
}

function describeMissingRule(countryCode: string, passport: PassportEntry): TransitRequirement {
  const passportName = getPassportName(passport.nationality);
  const note = findTransitRule(countryCode, 'note', passport.nationality);
  const advice = isVisaFree(passport)
    ? `A transit visa is unlikely, because a visit on your ${passportName} needs no visa.`
    : `Ask the airline whether you can stay airside without a visa on your ${passportName}.`;
  return {
    outcome: 'noRule',
    reason: joinSentences([advice, note?.text]),
    citation: note?.citation,
  };
}

/** The first kind of rule that matches the country and the nationality decides. */
function getAirsideRequirement(
  { airport: { countryCode } }: BorderStop,
  passport: PassportEntry,
  { minutes = 0, hasSeparateTickets }: Layover,
): TransitRequirement {
  const { nationality } = passport;

  const documentRule = findTransitRule(countryCode, 'airsideDocument', nationality);
  if (documentRule) {
    const exemption = findTransitRule(countryCode, 'airsideExemption', nationality);
    return { ...applyDocumentRule(documentRule, nationality), exemption };
  }

  const entryRule = findTransitRule(countryCode, 'entryRules', nationality);
  if (entryRule) {
    const entry = applyEntryRules(passport);
    if (isVisaFree(passport)) return entry;
    return { ...entry, reason: `${entryRule.text} ${entry.reason}`, citation: entryRule.citation };
  }

  const conditionalRule = findTransitRule(countryCode, 'conditional', nationality);
  if (conditionalRule) {
    if (isVisaFree(passport)) return applyEntryRules(passport);
    const { maxHours = Infinity, text, citation } = conditionalRule;
    const applies = hasSeparateTickets || minutes > maxHours * MINUTES_PER_HOUR;
    return { outcome: applies ? 'mayBeNeeded' : 'doubtful', reason: text, citation };
  }

  const freeRule = findTransitRule(countryCode, 'airsideFree', nationality);
  if (freeRule) {
    const { writtenFor = nationality, text, citation } = freeRule;
    return {
      outcome: writtenFor === nationality ? 'notNeeded' : 'doubtful',
      reason: text,
      citation,
    };
  }

  return checkUnlisted(countryCode, passport) ?? describeMissingRule(countryCode, passport);
}

export function getTransitRequirement(
  stop: BorderStop,
  passport: PassportEntry,
  layover: Layover,
): TransitRequirement {
  if (stop.entryCause) return getLandsideRequirement(stop, passport);
  const requirement = getAirsideRequirement(stop, passport, layover);
  if (passport.entry.category !== 'restricted' || requirement.outcome === 'mayBeNeeded')
    return requirement;
  // A general airside rule says nothing about a nationality that the country refuses.
  const { reason, citation } = applyEntryRules(passport);
  return {
    outcome: 'mayBeNeeded',
    reason: `${reason} That may also rule out changing planes.`,
    citation,
  };
}
