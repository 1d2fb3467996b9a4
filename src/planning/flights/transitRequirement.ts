import { formatDate } from '../../model/dateFormat';
import { MINUTES_PER_HOUR } from '../../model/dates';
import type { Citation } from '../../model/finding';
import type { EntryCategory } from '../../reference/entry/entryTerms';
import { getPassportName } from '../../reference/entry/nationalities';
import {
  findTransitRule,
  listTransitRules,
  type TransitEffect,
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

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** The ordinary entry rules of a foreigner, as they apply to a connection. */
export function applyEntryRules({ nationality, entry }: PassportEntry): TransitRequirement {
  const { category, scheme, lapsedOn, condition, verifyNote, citation } = entry;
  const passport = `your ${getPassportName(nationality)}`;
  if (category === 'visaFree' && !lapsedOn) {
    const reason = joinSentences(
      `You can enter without a visa on ${passport}.`,
      condition,
      verifyNote,
    );
    return { outcome: verifyNote ? 'doubtful' : 'notNeeded', reason, citation };
  }
  const document = ENTRY_DOCUMENTS[category];
  let summary = `We hold no entry rule for ${passport}.`;
  if (lapsedOn)
    summary = `The waiver for ${passport} was announced only until ${formatDate(lapsedOn)}.`;
  else if (document)
    summary = `Entry on ${passport} takes ${document}${scheme ? ` (${scheme})` : ''}.`;
  else if (category === 'restricted') summary = `Entry on ${passport} is restricted.`;
  return { outcome: 'mayBeNeeded', reason: joinSentences(summary, verifyNote), citation };
}

function applyDocumentRule(rule: TransitRule, nationality: string): TransitRequirement {
  return {
    outcome: 'mayBeNeeded',
    reason: joinSentences(
      `On your ${getPassportName(nationality)} you may need ${rule.document}.`,
      rule.text,
      rule.nationalityNotes?.[nationality],
    ),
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
function checkUnlisted(countryCode: string, nationality: string): TransitRequirement | undefined {
  const lists = listTransitRules(countryCode, 'airsideDocument');
  const list =
    lists.find(({ nationalityNotes }) => nationalityNotes?.[nationality]) ?? lists.at(-1);
  if (!list) return undefined;
  const note = list.nationalityNotes?.[nationality];
  return {
    outcome: note ? 'doubtful' : 'notNeeded',
    reason: joinSentences(
      `Your ${getPassportName(nationality)} is not on the list for ${list.document}. That holds only while you stay airside.`,
      note,
    ),
    citation: list.citation,
  };
}

function getAirsideRequirement(
  { airport }: BorderStop,
  passport: PassportEntry,
  { minutes = 0, hasSeparateTickets }: Layover,
): TransitRequirement {
  const { nationality } = passport;
  const findRule = (effect: TransitEffect): TransitRule | undefined =>
    findTransitRule(airport.countryCode, effect, nationality);

  const documentRule = findRule('airsideDocument');
  if (documentRule)
    return {
      ...applyDocumentRule(documentRule, nationality),
      exemption: findRule('airsideExemption'),
    };

  const entry = applyEntryRules(passport);
  const entryRule = findRule('entryRules');
  if (entryRule && entry.outcome !== 'mayBeNeeded') return entry;
  if (entryRule)
    return { ...entry, reason: `${entryRule.text} ${entry.reason}`, citation: entryRule.citation };

  const conditionalRule = findRule('conditional');
  if (conditionalRule) {
    const { maxHours = Infinity, text, citation } = conditionalRule;
    const applies = hasSeparateTickets || minutes > maxHours * MINUTES_PER_HOUR;
    if (entry.outcome !== 'mayBeNeeded') return entry;
    return { outcome: applies ? 'mayBeNeeded' : 'doubtful', reason: text, citation };
  }

  const freeRule = findRule('airsideFree');
  if (freeRule) {
    const { writtenFor = nationality, text, citation } = freeRule;
    const isReliable = writtenFor === nationality && passport.entry.category !== 'restricted';
    return {
      outcome: isReliable ? 'notNeeded' : 'doubtful',
      reason: joinSentences(text, !isReliable && entry.reason),
      citation,
    };
  }

  const note = findRule('note');
  return (
    checkUnlisted(airport.countryCode, nationality) ?? {
      outcome: 'noRule',
      reason: joinSentences(
        entry.outcome === 'mayBeNeeded'
          ? `Ask the airline whether you can stay airside without a visa on your ${getPassportName(nationality)}.`
          : `A transit visa is unlikely, because a visit on your ${getPassportName(nationality)} needs no visa.`,
        note?.text,
      ),
      citation: note?.citation,
    }
  );
}

export function getTransitRequirement(
  stop: BorderStop,
  passport: PassportEntry,
  layover: Layover,
): TransitRequirement {
  return stop.entryCause
    ? getLandsideRequirement(stop, passport)
    : getAirsideRequirement(stop, passport, layover);
}
