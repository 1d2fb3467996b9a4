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
  /** What may be needed, with its article. Undefined when no single document is known. */
  document?: string;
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

function isVisaFree({ entry }: PassportEntry): boolean {
  return entry.category === 'visaFree' && !entry.lapsedOn;
}

function findEntryDocument({ category, scheme }: EntryRequirement): string | undefined {
  return scheme ? `an approved ${scheme}` : ENTRY_DOCUMENTS[category];
}

function describeEntryRule({ nationality, entry }: PassportEntry): string {
  const passport = `your ${getPassportName(nationality)}`;
  const document = findEntryDocument(entry);
  if (entry.lapsedOn)
    return `The waiver for ${passport} was announced only until ${formatDate(entry.lapsedOn)}.`;
  if (entry.category === 'visaFree')
    return joinSentences([`You can enter without a visa on ${passport}.`, entry.condition]);
  if (entry.isFreeStamp)
    return `On ${passport} the visa is a free stamp on arrival, with nothing to apply for.`;
  if (entry.category === 'restricted') return `Entry on ${passport} is restricted.`;
  return document
    ? `Entry on ${passport} needs ${document}.`
    : `We hold no entry rule for ${passport}.`;
}

/** The ordinary entry rules of a foreigner, as they apply to a connection. */
export function applyEntryRules(passport: PassportEntry): TransitRequirement {
  const { verifyNote, citation, isFreeStamp } = passport.entry;
  const reason = joinSentences([describeEntryRule(passport), verifyNote]);
  if (isVisaFree(passport) || isFreeStamp)
    return { outcome: verifyNote ? 'doubtful' : 'notNeeded', reason, citation };
  return { outcome: 'mayBeNeeded', document: findEntryDocument(passport.entry), reason, citation };
}

function applyDocumentRule(rule: TransitRule, nationality: string): TransitRequirement {
  return {
    outcome: 'mayBeNeeded',
    document: rule.document,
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
  const caveat = joinSentences([
    list.nationalityNotes?.[nationality],
    !isVisaFree(passport) && findTransitRule(countryCode, 'note', nationality)?.text,
  ]);
  return {
    outcome: caveat ? 'doubtful' : 'notNeeded',
    reason: joinSentences([
      `Your ${getPassportName(nationality)} is not on the list for ${list.document}. That holds only while you stay airside.`,
      caveat,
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
