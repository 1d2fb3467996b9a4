import { removeDuplicates } from '../../model/collections';
import { getDatePart, type IsoDate } from '../../model/dates';
import type { Contact } from '../../model/emergency';
import type { Leg } from '../../model/leg';
import { formatList, joinDetails, joinPhrases } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import type { PlanContext } from '../context';
import { buildCountryPlan, type CountryEmergencyPlan } from './emergencyPlan';
import { findInsurerHotline } from './hotlines';
import { listServiceCalls } from './localNumbers';
import type { EmergencyLocation } from './locations';
import {
  describeLeg,
  listMissableLegs,
  listRecentLegs,
  listTicketChanges,
  listUpcomingLegs,
} from './tripFlights';

type PhoneEntry = Omit<Contact, 'id'>;

export interface PlaybookStep {
  text: string;
  calls?: PhoneEntry[];
}

export interface Playbook {
  id: 'medical' | 'lostPassport' | 'stolenWallet' | 'missedFlight' | 'lostBags';
  title: string;
  steps: PlaybookStep[];
}

interface PlaybookInput extends PlanContext {
  trip: Trip;
  country: CountryEmergencyPlan;
}

function listLocalCalls({ country }: PlaybookInput, service: 'ambulance' | 'police'): PhoneEntry[] {
  return listServiceCalls(country, service).map(({ label, phone, condition, isDisputed }) => ({
    name: joinDetails([label, condition, isDisputed && 'Sources differ']),
    phone,
  }));
}

function createEmbassyStep({ country }: PlaybookInput, purpose: string): PlaybookStep {
  const { embassy, ministries } = country;
  const calls = [
    { name: embassy?.name ?? '', phone: embassy?.phone },
    { name: 'Embassy, after hours', phone: embassy?.afterHoursPhone },
    ...ministries.map(({ phone }) => ({ name: 'Your foreign ministry', phone })),
  ];
  const location = embassy?.isSaved ? 'You saved' : 'The nearest in our list, to confirm first';
  return {
    text: `Contact your embassy ${purpose}.${embassy ? ` ${location}: ${embassy.name}.` : ''}`,
    calls: calls.flatMap(({ name, phone }) => (phone ? { name, phone } : [])),
  };
}

function createInsurerStep({ trip }: PlaybookInput, advice: string): PlaybookStep {
  const { insurer, policyRef } = trip.insurance;
  const hotline = findInsurerHotline(trip);
  return {
    text: `Tell ${insurer || 'your insurer'}${policyRef ? `, quoting policy ${policyRef}` : ''}. ${advice}`,
    calls: hotline && [hotline],
  };
}

function createPoliceStep(input: PlaybookInput): PlaybookStep {
  return {
    text: 'Get a written report at a police station. Use the emergency number only if you are in danger or it has just happened.',
    calls: listLocalCalls(input, 'police'),
  };
}

function describeLodging({ bookings }: Trip, today: IsoDate): string {
  const lodging = bookings.find(
    ({ type, start, end = start }) =>
      type === 'lodging' && getDatePart(start) <= today && today <= getDatePart(end),
  );
  if (!lodging) return '';
  return ` You are staying at ${joinPhrases([lodging.title, lodging.address])}.`;
}

function describeLegs(legs: Leg[]): string {
  return legs.length > 0 ? ` Quote ${formatList(legs.map(describeLeg))}.` : '';
}

function listMedicalSteps(input: PlaybookInput): PlaybookStep[] {
  const { trip, country, today } = input;
  const calls = listLocalCalls(input, 'ambulance');
  const firstAction =
    calls.length > 0
      ? 'Call an ambulance. Start by saying where you are.'
      : 'We hold no ambulance number here. Ask anyone nearby to get you to a hospital.';
  return [
    { text: firstAction + describeLodging(trip, today), calls },
    { text: 'Show your medical card. Take your ID and your medicines with you.' },
    createInsurerStep(input, 'Do it as soon as you can, but never delay urgent care for it.'),
    { text: 'Let someone at home know.', calls: input.profile.emergencyContacts },
    ...(country.needsEmbassy ? [createEmbassyStep(input, 'if you are kept in hospital')] : []),
    { text: 'Keep every report, prescription and receipt for your claim.' },
  ];
}

function listLostPassportSteps(input: PlaybookInput): PlaybookStep[] {
  const { trip, country, today } = input;
  return [
    { text: 'Search once more. A passport reported lost cannot be used, even if it turns up.' },
    createPoliceStep(input),
    country.needsEmbassy
      ? createEmbassyStep(input, 'to cancel it and get an emergency travel document')
      : {
          text: 'You are in your own country, so ask its passport office to cancel and replace it.',
        },
    { text: 'Take the police report, passport photos, any other ID and your flight details.' },
    {
      text: `Ask the airline whether your new document is accepted at every stop, and move your flight if need be.${describeLegs(listUpcomingLegs(trip, today))}`,
      calls: trip.emergency.airlineHotlines,
    },
    createInsurerStep(input, 'Keep receipts for fees and extra nights.'),
  ];
}

function listStolenWalletSteps(input: PlaybookInput): PlaybookStep[] {
  const { country } = input;
  return [
    {
      text: 'Freeze every card in your bank’s app, or by phone.',
      calls: input.profile.cardHotlines,
    },
    createPoliceStep(input),
    {
      text: 'Use your backup card, ask your bank for emergency cash, or have someone send money.',
      calls: input.profile.emergencyContacts,
    },
    ...(country.needsEmbassy
      ? [createEmbassyStep(input, 'if your ID is gone too or you cannot get money')]
      : []),
    createInsurerStep(input, 'Many policies need a police report made within 24 hours.'),
    { text: 'Watch your statements, and dispute any payment that is not yours.' },
  ];
}

function describeTickets(trip: Trip, legs: Leg[]): string {
  const ticketChanges = listTicketChanges(trip).filter((leg) => legs.includes(leg));
  if (ticketChanges.length > 0) {
    const cities = removeDuplicates(
      ticketChanges.map(({ fromAirport }) => getCityName(fromAirport)),
    );
    return `You are on separate tickets from ${formatList(cities)}. A late first flight gives you no claim on the next airline, so expect to pay. Ask it for a change before its flight leaves.`;
  }
  if (legs.length > 1)
    return 'Your flights are on one booking. If a late flight made you miss the next, ask the airline to rebook you free of charge.';
  return legs.length === 1
    ? 'Ask for the next flight. If you were late, expect a fee or a new fare.'
    : 'On one booking, the airline normally rebooks a connection that it made you miss. On separate tickets you pay for the new flight.';
}

function listMissedFlightSteps(input: PlaybookInput): PlaybookStep[] {
  const { trip, today } = input;
  const legs = listMissableLegs(trip, today);
  return [
    {
      text: `Go to the airline’s desk, and phone it while you queue.${describeLegs(legs)}`,
      calls: trip.emergency.airlineHotlines,
    },
    { text: describeTickets(trip, legs) },
    {
      text: 'Have every later flight on the same ticket confirmed, including any flight home. Missing one can cancel the rest.',
    },
    ...(trip.luggagePlan === 'carryOnOnly'
      ? []
      : [{ text: 'Ask where your checked bags are and where to collect them.' }]),
    { text: 'Tell your hotel and anyone meeting you that you will be late.' },
    createInsurerStep(input, 'Get the cause of any delay in writing, and keep receipts.'),
  ];
}

function listLostBagsSteps(input: PlaybookInput): PlaybookStep[] {
  const { trip, today } = input;
  return [
    {
      text: `Before you leave the baggage hall, go to the desk of the airline that flew you last.${describeLegs(listRecentLegs(trip, today))}`,
    },
    { text: 'Show your bag tag, file a report and keep its reference.' },
    { text: `Give a phone number and an address for delivery.${describeLodging(trip, today)}` },
    { text: 'Buy what you need for the next days, and keep the receipts.' },
    {
      text: 'Chase the airline daily. Claim in writing: usually within 21 days of getting a late bag, or 7 days for damage.',
      calls: trip.emergency.airlineHotlines,
    },
    createInsurerStep(input, 'It may pay what the airline does not.'),
  ];
}

/** General guidance, filled with the trip's own details for one of its countries. */
export function buildPlaybooks(
  trip: Trip,
  context: PlanContext,
  location: EmergencyLocation,
): Playbook[] {
  const input = { ...context, trip, country: buildCountryPlan(trip, context, location) };
  return [
    { id: 'medical', title: 'Medical emergency', steps: listMedicalSteps(input) },
    { id: 'lostPassport', title: 'Lost passport', steps: listLostPassportSteps(input) },
    { id: 'stolenWallet', title: 'Stolen wallet', steps: listStolenWalletSteps(input) },
    { id: 'missedFlight', title: 'Missed flight', steps: listMissedFlightSteps(input) },
    { id: 'lostBags', title: 'Lost bags', steps: listLostBagsSteps(input) },
  ];
}
