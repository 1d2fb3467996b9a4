import { findMostSevere } from '../../model/finding';
import type { Permit } from '../../model/passport';
import { capitalizeFirst } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getPassportName } from '../../reference/entry/nationalities';
import { getEntryArea } from '../../reference/places/entryAreas';
import type { PlanContext } from '../context';
import type { BorderPlan } from '../documents/borderPlan';
import { planDocuments } from '../documents/documentPlan';
import { getPermissionName } from '../documents/entryWording';
import { findHomePassport } from '../documents/homeChecks';
import { describePermit, findPermit } from '../documents/permits';
import { listYellowFeverFindings } from '../health/yellowFever';
import { getOriginCountry, isDomesticTrip } from '../route/stays';
import type { Suggestion, UnorderedSuggestion } from './catalogueSuggestions';

const PASSPORT_WEIGHT_G = 40;
const PAPER_WEIGHT_G = 10;

type DocumentDraft = Pick<Suggestion, 'id' | 'name' | 'reason' | 'note'> & { unitWeightG?: number };

function listIdentityDocuments(trip: Trip): DocumentDraft[] {
  const passport = { id: 'passport', name: 'Passport', unitWeightG: PASSPORT_WEIGHT_G };
  if (isDomesticTrip(trip)) {
    const isForeigner = trip.passports.length > 0 && !findHomePassport(trip);
    const document = isForeigner ? passport : { id: 'photo-id', name: 'Photo ID' };
    return [{ ...document, reason: 'Airlines and airports may ask for it on a domestic flight.' }];
  }
  const reason = 'You are going abroad.';
  if (trip.passports.length < 2) return [{ ...passport, reason }];
  return trip.passports.map(({ nationality }, index) => ({
    ...passport,
    id: index === 0 ? passport.id : 'second-passport',
    name: getPassportName(nationality),
    reason,
    note: 'Carry both. Documents says which to show where.',
  }));
}

/** Leaves a scheme's own spelling, such as "eVisitor", unchanged. */
function capitalizeCommonNoun(name: string): string {
  return name === name.toLowerCase() ? capitalizeFirst(name) : name;
}

function listPermit(permit: Permit | undefined): DocumentDraft[] {
  if (!permit) return [];
  const name = capitalizeFirst(describePermit(permit));
  return [
    { id: `permit:${permit.id}`, name, reason: 'The airline and the border may ask for it.' },
  ];
}

/** An arrival card is an online form, so it is a task and not an item. */
function listBorderDocuments({ border, selected, proofs }: BorderPlan): DocumentDraft[] {
  const { crossing, entry } = selected;
  const documents = listPermit(crossing.permit);
  if (entry.isApplicationNeeded) {
    const permission = capitalizeCommonNoun(getPermissionName(crossing));
    documents.push({
      id: `entry:${border.area}`,
      name: permission.includes(border.nameInSentence)
        ? permission
        : `${permission} for ${border.nameInSentence}`,
      reason: `${entry.finding.title}.`,
      note: 'If it is electronic, take the confirmation.',
    });
  } else if (
    crossing.requirement.category === 'visaOnArrival' &&
    !crossing.requirement.isFreeStamp &&
    !crossing.permit
  ) {
    documents.push({
      id: `visa-on-arrival:${border.area}`,
      name: `Visa fee and photos for ${border.nameInSentence}`,
      reason: `${entry.finding.title}.`,
      note: 'Some borders ask for cash and a passport photo.',
    });
  }
  if (border.isOpenEnded && proofs.length > 0) {
    const reason = 'Airlines can refuse to board a visitor who has no ticket out.';
    documents.push({ id: 'onward-travel', name: 'Proof of onward travel', reason });
  }
  return documents;
}

function listCertificates(trip: Trip, context: PlanContext): DocumentDraft[] {
  const finding = findMostSevere(listYellowFeverFindings(trip, context).filter(({ task }) => task));
  if (!finding) return [];
  return [{ id: 'yellow-fever', name: 'Yellow fever certificate', reason: `${finding.title}.` }];
}

export function listDocumentSuggestions(trip: Trip, context: PlanContext): UnorderedSuggestion[] {
  return [
    ...listIdentityDocuments(trip),
    ...listPermit(findPermit(trip, getEntryArea(getOriginCountry(trip)))),
    ...planDocuments(trip, context).borders.flatMap(listBorderDocuments),
    ...listCertificates(trip, context),
  ].map(({ id, unitWeightG = PAPER_WEIGHT_G, ...text }) => ({
    ...text,
    id: `document:${id}`,
    category: 'documents',
    qty: 1,
    unitWeightG,
    placement: 'cabinOnly',
  }));
}
