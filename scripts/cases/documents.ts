import { buildPassport, buildTrip } from '../../dev/samples/builders';
import type { IsoDate } from '../../src/model/dates';
import { EMPTY_PROFILE } from '../../src/model/profile';
import { normalizeText } from '../../src/model/text';
import type { Trip } from '../../src/model/trip';
import { planDocuments } from '../../src/planning/documents/documentPlan';
import { findHomeEntry } from '../../src/planning/documents/homeChecks';
import {
  getPassportStatus,
  type PassportStatus,
} from '../../src/planning/documents/passportChecks';
import type { EntryCategory } from '../../src/reference/entry/entryTerms';
import { findAirport, type Airport } from '../../src/reference/places/airports';
import { compareField, type CaseSuite, type WorkedCase } from './caseSuite';

interface DocumentCase extends WorkedCase {
  from: string;
  to: string;
  depart: IsoDate;
  return: IsoDate | null;
  passports: { nationality: string; issued: IsoDate; expires: IsoDate }[];
  expect: {
    passport?: PassportStatus;
    entry?: EntryCategory;
    scheme?: string;
    arrivalCard?: boolean;
    usePassport?: string;
  };
}

function getAirport(iata: string): Airport {
  const airport = findAirport(iata);
  if (!airport) throw new Error(`Unknown airport: ${iata}`);
  return airport;
}

function createCaseTrip(workedCase: DocumentCase): Trip {
  return buildTrip({
    type: workedCase.return ? 'return' : 'oneWay',
    originAirport: getAirport(workedCase.from).iata,
    destAirport: getAirport(workedCase.to).iata,
    departDate: workedCase.depart,
    returnDate: workedCase.return ?? undefined,
    passports: workedCase.passports.map(({ nationality, issued, expires }, index) =>
      buildPassport({
        nationality,
        issueDate: issued,
        expiryDate: expires,
        isPrimary: index === 0,
      }),
    ),
  });
}

/** A case may name a scheme without its country or punctuation: "ETA" matches "UK ETA". */
function matchesScheme(expected: string, label: string): boolean {
  const expectedWords = normalizeText(expected).split(' ');
  const labelWords = normalizeText(label).split(' ');
  return (
    expectedWords.join('') === labelWords.join('') ||
    expectedWords.every((word) => labelWords.includes(word))
  );
}

function getOutcome(trip: Trip): DocumentCase['expect'] {
  const context = { today: trip.departDate, profile: EMPTY_PROFILE, savedTrips: [] };
  const { borders, findings } = planDocuments(trip, context);
  const [destination] = borders;
  if (!destination) {
    // A domestic trip has no border, so its answer is the user's standing in that country.
    const home = findHomeEntry(trip);
    return {
      passport: getPassportStatus(findings),
      entry: home?.requirement.category,
      arrivalCard: false,
      usePassport: home?.passport.nationality,
    };
  }
  const { passport, passportStatus, crossing, entry } = destination.selected;
  return {
    passport: passportStatus,
    entry: crossing.requirement.category,
    scheme: entry.label,
    arrivalCard: destination.arrivalCards.some(({ task }) => task),
    usePassport: passport.nationality,
  };
}

function checkCase(workedCase: DocumentCase): string[] {
  const expected = workedCase.expect;
  const actual = getOutcome(createCaseTrip(workedCase));
  if (matchesScheme(expected.scheme ?? '', actual.scheme ?? '')) actual.scheme = expected.scheme;
  const fields = Object.keys(expected) as (keyof typeof expected)[];
  return fields.flatMap((field) => compareField(field, expected[field], actual[field]));
}

export const documentSuites: CaseSuite<DocumentCase>[] = [
  { fileName: 'passport.json', checkCase },
  { fileName: 'entry.json', checkCase },
];
