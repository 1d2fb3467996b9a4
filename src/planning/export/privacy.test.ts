import fc from 'fast-check';
import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildBookedTrip, HOTEL, TOUR } from '../../../test/support/bookedTrip';
import { buildContext } from '../../../test/support/planContext';
import { addDays } from '../../model/dates';
import type { PackingItem } from '../../model/packing';
import { EMPTY_PROFILE } from '../../model/profile';
import type { Task } from '../../model/task';
import type { Trip } from '../../model/trip';
import { listDocumentFindings } from '../documents/findings';
import { buildPackingList } from '../packing/packingList';
import { setTaskDone } from '../timeline/taskState';
import { buildTimeline } from '../timeline/timeline';
import { buildCalendar } from './calendar';
import { EXPORT_SECTIONS, PRIVATE_DETAILS, type PrivateDetail } from './exportOptions';
import { buildPlanDocument } from './planDocument';
import { createReferenceMasker } from './privateText';
import { redactPlan } from './redactPlan';

const CONTEXT = buildContext({
  profile: {
    ...EMPTY_PROFILE,
    medicalCard: { conditions: 'Narcolepsy', allergies: 'Shellfish', bloodGroup: 'AB negative' },
  },
});

const SECRETS: Record<PrivateDetail, RegExp[]> = {
  confirmations: [/QX7.?P2L/i, /48213377/],
  notes: [/behind the fern/, /under the mat/],
  policyRef: [/7741.?0093/],
  medical: [
    /adderall/i,
    /amphetamine/i,
    /zorbitol/i,
    /tramadol/i,
    /my injections/i,
    /doctor.s letter/i,
    /narcolepsy/i,
    /shellfish/i,
    /AB negative/,
  ],
};

function buildUserTask(title: string, reason = ''): Task {
  const id = `task-${title.length}`;
  return { id, title, reason, milestone: 'd7', inputs: '', source: 'user', done: false };
}

function buildUserItem(name: string, category: PackingItem['category'] = 'other'): PackingItem {
  const counts = { qty: 1, unitWeightG: 10, order: 0 };
  return { id: name, name, category, bag: 'carry', packed: false, source: 'user', ...counts };
}

/** Repeats each secret wherever a user might type it. */
function buildTripWithSecrets(): Trip {
  const trip = buildBookedTrip();
  const dosage = { dosesPerDay: 1, bufferDays: 3, restricted: false };
  return {
    ...trip,
    name: 'Tokyo QX7P2L',
    bookings: [
      { ...HOTEL, notes: `${HOTEL.notes}\nQuote 48213377\nAsk for a fridge for the zorbitol` },
      { ...TOUR, title: 'Lounge pass qx7-p2l' },
    ],
    insurance: { ...trip.insurance, insurer: 'Cover Co 77410093', policyRef: '7741/0093' },
    medications: [
      { id: 'm1', name: 'ADDERALL XR 20mg', ...dosage },
      { id: 'm2', name: 'Zorbitol drops', ...dosage },
    ],
    tasks: [
      buildUserTask('Collect Zorbitol'),
      buildUserTask('Translate my shellfish card'),
      buildUserTask('Pay for seats on QX7P2L', 'Policy 7741 0093'),
      buildUserTask('Leave the spare key', 'It goes under the mat'),
    ],
    packing: {
      items: [
        buildUserItem('Spare adderall20mg'),
        buildUserItem('Tramadol'),
        buildUserItem('My injections', 'health'),
        buildUserItem('Voucher HK-48213377'),
      ],
    },
    emergency: {
      ...trip.emergency,
      airlineHotlines: [{ id: 'h1', name: 'Airline, ref QX7P2L', phone: '020 7946 0000' }],
    },
  };
}

/** Ticked tasks and items are stored whole, with the text that they had at the time. */
function checkEverything(trip: Trip): Trip {
  const items = buildPackingList(trip, CONTEXT).map((entry) => ({ ...entry, packed: true }));
  return buildTimeline(trip, CONTEXT).reduce<Trip>(
    (current, task) => setTaskDone(current, task, true),
    { ...trip, packing: { items } },
  );
}

/** The text of the document and of the unfolded calendar file. */
function exportText(trip: Trip, includedDetails: PrivateDetail[]) {
  const plan = redactPlan(trip, { ...CONTEXT, savedTrips: [trip] }, includedDetails);
  const document = buildPlanDocument(plan, EXPORT_SECTIONS, 'metric');
  return JSON.stringify(document, null, 1) + buildCalendar(plan, 0).replaceAll('\r\n ', '');
}

function listExportedSecrets(trip: Trip, includedDetails: PrivateDetail[]) {
  const text = exportText(trip, includedDetails);
  return PRIVATE_DETAILS.flatMap((detail) => SECRETS[detail]).filter((secret) => secret.test(text));
}

describe('private details', () => {
  test.each([
    ['nothing', buildTripWithSecrets()],
    ['everything', checkEverything(buildTripWithSecrets())],
  ])('with %s ticked, each appears exactly when its switch is on', (_state, trip) => {
    fc.assert(
      fc.property(fc.subarray(PRIVATE_DETAILS), (includedDetails) => {
        const expected = includedDetails.flatMap((detail) => SECRETS[detail]);
        expect(listExportedSecrets(trip, includedDetails)).toEqual(expected);
      }),
      { ignoreEqualValues: true },
    );
  });

  test('redaction reopens no task', () => {
    const { tasks } = redactPlan(checkEverything(buildTripWithSecrets()), CONTEXT, []);
    expect(tasks.filter(({ done }) => !done)).toEqual([]);
  });

  test('the user’s other tasks and items stay', () => {
    const text = exportText(buildTripWithSecrets(), []);
    expect(text).toContain('Leave the spare key');
    expect(text).toContain('Voucher •••');
  });
});

describe('passport dates', () => {
  // If the export does not change when the dates do, it holds neither them nor anything derived.
  test.each([
    ['a pass', 'HND', 'GB', '2024-03-29', '2034-03-29'],
    ['a six-month warning', 'HND', 'GB', '2017-10-29', '2027-10-29'],
    ['a failed destination rule', 'BKK', 'GB', '2017-10-29', '2027-10-29'],
    ['an expired passport', 'HND', 'GB', '2016-11-29', '2026-11-29'],
    ['the ten-year rule', 'FCO', 'GB', '2016-07-29', '2028-04-29'],
    ['the three-month rule', 'FCO', 'US', '2017-07-29', '2027-07-29'],
    ['a citizen', 'FCO', 'IT', '2019-08-29', '2029-08-29'],
    ['a visa', 'JFK', 'IN', '2017-09-29', '2027-09-29'],
    ['a domestic trip', 'EDI', 'GB', '2016-11-29', '2026-11-29'],
  ])('never show for %s', (_case, destAirport, nationality, issueDate, expiryDate) => {
    for (const type of ['return', 'oneWay'] as const) {
      const [original, shifted] = [0, 5].map((dayCount) => {
        const passport = buildPassport({
          nationality,
          issueDate: addDays(issueDate, dayCount),
          expiryDate: addDays(expiryDate, dayCount),
        });
        return exportText(buildTrip({ type, destAirport, passports: [passport] }), PRIVATE_DETAILS);
      });
      expect(shifted).toBe(original);
    }
  });

  test('the verdict of a check stays', () => {
    const trip = buildTrip({ passports: [buildPassport({ expiryDate: '2027-10-29' })] });
    expect(exportText(trip, [])).toContain('less than six months to spare');
  });

  test('dates that do not come from a passport stay', () => {
    const trip = buildTrip({ destAirport: 'BKK' });
    const arrivalCard = listDocumentFindings(trip, CONTEXT).find(({ title }) =>
      /Arrival Card/i.test(title),
    );
    expect(arrivalCard?.reason).toMatch(/7 Jun/);
    expect(exportText(trip, [])).toContain(arrivalCard?.reason);
  });
});

describe('createReferenceMasker', () => {
  test.each([
    ['(AB+12)*', 'ref ab 12 and AAB', 'ref ••• and AAB'],
    ['Kagura 48213377', 'Hotel Kagura #48213377', 'Hotel •••'],
    ['Kagura 48213377', 'Hotel Kagura', 'Hotel Kagura'],
    ['12', '12 High Street', '12 High Street'],
    ['', 'Any text', 'Any text'],
  ])('with reference %j turns %j into %j', (reference, text, expected) => {
    expect(createReferenceMasker([reference])(text)).toBe(expected);
  });
});
