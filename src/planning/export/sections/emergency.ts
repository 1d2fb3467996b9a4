import { removeDuplicates } from '../../../model/collections';
import type { Contact } from '../../../model/emergency';
import { NOT_IN_DATA_MESSAGE } from '../../../model/finding';
import { capitalizeFirst, formatList, joinDetails, removeEmptyParts } from '../../../model/text';
import { getCountryName, getCountryNameInSentence } from '../../../reference/places/countries';
import type { Embassy } from '../../emergency/embassies';
import { buildEmergencyPlan, type CountryEmergencyPlan } from '../../emergency/emergencyPlan';
import type { EmergencyCall } from '../../emergency/localNumbers';
import { listEmergencyLocations } from '../../emergency/locations';
import { buildPlaybooks } from '../../emergency/playbooks';
import { type DocumentGroup, type DocumentRow } from '../documentModel';
import type { RedactedPlan } from '../redactPlan';

function toCallRow({ label, phone, condition, isDisputed }: EmergencyCall): DocumentRow {
  return {
    label: phone,
    title: label,
    details: removeEmptyParts([condition]),
    status: isDisputed ? 'verify' : undefined,
  };
}

function toContactRow(label: string, { name, phone }: Contact, note?: string): DocumentRow {
  return { label, title: name, details: removeEmptyParts([phone, note]) };
}

export function toEmbassyRow(embassy: Embassy): DocumentRow {
  const { name, phone, afterHoursPhone, address, website, provenance, isSaved } = embassy;
  return {
    label: 'Embassy',
    title: name,
    details: removeEmptyParts([
      joinDetails([phone, afterHoursPhone && `Out of hours: ${afterHoursPhone}`]),
      address,
      website,
      provenance,
    ]),
    status: isSaved ? undefined : 'verify',
  };
}

function createMissingRow(label: string): DocumentRow {
  return { label, title: NOT_IN_DATA_MESSAGE, status: 'verify' };
}

function toCountryGroup(country: CountryEmergencyPlan): DocumentGroup {
  const { mainCalls, conflictingCalls, otherCalls, missingServices, caveats, embassy } = country;
  const rows = [...mainCalls, ...conflictingCalls, ...otherCalls].map(toCallRow);
  if (missingServices.length > 0)
    rows.push(createMissingRow(capitalizeFirst(formatList(missingServices))));
  if (country.citations.length > 0)
    rows.push({
      label: '',
      title: 'About these numbers',
      details: caveats,
      citations: country.citations,
      status: caveats.length > 0 ? 'verify' : undefined,
    });
  if (embassy) rows.push(toEmbassyRow(embassy));
  else if (country.needsEmbassy) rows.push(createMissingRow('Embassy'));
  return {
    heading: joinDetails([getCountryName(country.countryCode), country.isLayover && 'Layover']),
    rows,
  };
}

export function listMinistryRows({ trip, context }: RedactedPlan): DocumentRow[] {
  const { countries } = buildEmergencyPlan(trip, context);
  const ministries = removeDuplicates(countries.flatMap((country) => country.ministries));
  return ministries.map(({ country, phone, phoneNote, directoryUrl }) => ({
    label: 'Foreign ministry',
    title: getCountryName(country),
    details: removeEmptyParts([joinDetails([phone, phoneNote]), directoryUrl]),
  }));
}

/** The user's own contacts and the insurer. Page one lists them too. */
export function listContactRows({ trip, context }: RedactedPlan): DocumentRow[] {
  const { contacts, insurerHotline } = buildEmergencyPlan(trip, context);
  const { policyRef } = trip.insurance;
  const rows = contacts.map((contact) => toContactRow('Contact', contact));
  if (insurerHotline)
    rows.push(toContactRow('Insurer', insurerHotline, policyRef && `Policy: ${policyRef}`));
  return rows;
}

export function listEmergencyGroups(plan: RedactedPlan): DocumentGroup[] {
  const { countries, airlineHotlines, cardHotlines, medicalCard } = buildEmergencyPlan(
    plan.trip,
    plan.context,
  );
  return [
    ...countries.map(toCountryGroup),
    {
      heading: 'Contacts and hotlines',
      rows: [
        ...listContactRows(plan),
        ...airlineHotlines.map((contact) => toContactRow('Airline', contact)),
        ...cardHotlines.map((contact) => toContactRow('Card', contact)),
        ...listMinistryRows(plan),
      ],
    },
    {
      heading: 'Medical card',
      rows: medicalCard
        .filter(({ label }) => label !== 'Contacts')
        .map(({ label, lines }) => ({ label, title: lines.join('\n') })),
    },
  ];
}

/** The left-to-right mark keeps the digits in order beside a right-to-left name. */
function formatCall({ name, phone }: Omit<Contact, 'id'>): string {
  return `\u200e${phone} · ${name}`;
}

/** Printed once, with the numbers of the current or first country. */
export function listPlaybookGroups({ trip, context }: RedactedPlan): DocumentGroup[] {
  const [location, ...otherLocations] = listEmergencyLocations(trip, context);
  const scope =
    otherLocations.length > 0 && `numbers for ${getCountryNameInSentence(location.countryCode)}`;
  return buildPlaybooks(trip, context, location).map(({ title, steps }) => ({
    heading: joinDetails([title, scope]),
    rows: steps.map(({ text, calls = [] }, index) => ({
      details: [`${index + 1}. ${text}`, ...calls.map(formatCall)],
    })),
  }));
}
