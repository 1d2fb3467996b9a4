import { buildTrip } from '../../../dev/samples/builders';
import {
  buildDocuments,
  buildFlights,
  buildPassports,
  planDestination,
} from '../../../test/support/documents';
import { TEST_TODAY } from '../../../test/support/planContext';
import { NOT_IN_DATA_MESSAGE, type Finding } from '../../model/finding';
import { getPassportCountry } from '../../reference/entry/territories';
import { listPassportCountries } from '../../reference/entry/visaMatrix';
import { listAirports } from '../../reference/places/airports';
import { listBorders } from './borders';
import { createCrossing } from './crossing';
import { answerEntry } from './entryAnswer';

function getEntry(nationality: string, destAirport: string, trip = {}, context = {}) {
  return planDestination({ passports: buildPassports(nationality), destAirport, ...trip }, context)
    .selected.entry;
}

function isSourced({ citation, reason, link }: Finding) {
  if (!citation) return reason === NOT_IN_DATA_MESSAGE && link !== undefined;
  return citation.sourceUrl.startsWith('http') && citation.reviewedOn <= TEST_TODAY;
}

test('every passport has a cited answer or the not-in-our-data line for every foreign destination', () => {
  const airportsByCountry = new Map(
    listAirports().map(({ countryCode, iata }) => [countryCode, iata]),
  );
  const faultyPairs = [...airportsByCountry].flatMap(([countryCode, destAirport]) => {
    const trip = buildTrip({ originAirport: '', destAirport });
    const [border] = listBorders(trip);
    return listPassportCountries()
      .filter((nationality) => nationality !== getPassportCountry(countryCode))
      .filter((nationality) => {
        const { finding } = answerEntry(
          createCrossing({ trip, today: TEST_TODAY, border, nationality }, [nationality]),
        );
        return (
          !isSourced(finding) || /undefined|safe|\d{4}-\d\d/i.test(finding.title + finding.reason)
        );
      })
      .map((nationality) => `${nationality} to ${countryCode}`);
  });

  expect(listPassportCountries()).toHaveLength(199);
  expect(faultyPairs).toEqual([]);
});

describe('status', () => {
  test.each([
    ['a recent list', 'GB', 'HND', 'pass'],
    ['the matrix alone', 'DE', 'EZE', 'verify'],
    ['a copy over a year old', 'US', 'MEX', 'verify'],
    ['a list of visa nationals', 'IN', 'JFK', 'warn'],
    ['a lapsed waiver', 'GB', 'PEK', 'verify'],
    ['no source', 'IN', 'BDA', 'verify'],
    ['a restriction', 'NG', 'JFK', 'fail'],
  ])('an answer from %s (%s to %s) is %s', (_source, nationality, destAirport, expected) => {
    expect(getEntry(nationality, destAirport).finding.status).toBe(expected);
  });

  test.each([
    ['2027-08-22', 'pass'],
    ['2027-08-23', 'verify'],
  ])('on %s advice from 22 August 2026 is %s', (today, expected) => {
    expect(getEntry('GB', 'MEX', {}, { today }).finding.status).toBe(expected);
  });
});

test.each([
  ['PEK', 'You may need a visa for China'],
  ['ICN', 'You may need a K-ETA for South Korea'],
])('a lapsed waiver at %s does not read as visa-free', (destAirport, expected) => {
  expect(getEntry('GB', destAirport)).toMatchObject({
    label: 'Unconfirmed',
    finding: { title: expected },
  });
});

test.each([
  ['GB', 'SYD', 'evisitor-651'],
  ['US', 'SYD', 'authority-601'],
  ['JP', 'GUM', 'esta.cbp.dhs.gov'],
  ['US', 'DEL', 'indianvisaonline.gov.in'],
])('%s to %s links to the portal of its scheme', (nationality, destAirport, expected) => {
  expect(getEntry(nationality, destAirport).finding.link.url).toContain(expected);
});

test('the planned days of a one-way trip count against the waiver', () => {
  expect(getEntry('GB', 'BKK', { type: 'oneWay', plannedDays: 31 }).label).toBe('e-Visa');
});

test('two cities in one country count as one stay', () => {
  const legs = buildFlights(
    'LHR BKK 2027-06-10T12:00 2027-06-11T06:00',
    'BKK HKT 2027-06-30T10:00 2027-06-30T11:30',
    'HKT LHR 2027-07-15T10:00 2027-07-15T18:00',
  );
  expect(getEntry('GB', 'BKK', { legs, returnDate: '2027-07-15' }).finding.reason).toContain(
    'Your stay of 35 days is over the usual limit of 30',
  );
});

test('an open jaw that may exceed the waiver is a Verify item and not a visa', () => {
  const legs = buildFlights(
    'LHR BKK 2027-06-10T12:00 2027-06-11T06:00',
    'SGN LHR 2027-07-15T10:00 2027-07-15T18:00',
  );
  expect(getEntry('GB', 'BKK', { legs, returnDate: '2027-07-15' })).toMatchObject({
    label: 'Visa-free',
    finding: { status: 'verify' },
  });
});

test('free movement is a Verify item, because the age of its source is unknown', () => {
  expect(getEntry('DE', 'MAD').finding).toMatchObject({
    status: 'verify',
    citation: { isAgeUnknown: true },
  });
});

test('a free stamp on arrival passes without a task', () => {
  expect(getEntry('GB', 'DXB').finding).toMatchObject({ status: 'pass', task: undefined });
});

test.each([
  ['a stopover on the way to a third country', '2027-06-15', 'You may need a visa for China'],
  ['a stop of over 240 hours', '2027-06-22', 'You need a visa for China'],
])('%s decides the stopover exemption', (_stop, exitDate, expected) => {
  const legs = buildFlights(
    'LHR PVG 2027-06-10T12:00 2027-06-11T07:00',
    `PVG HND ${exitDate}T10:00 ${exitDate}T14:00`,
  );
  expect(getEntry('US', 'PVG', { legs, returnDate: '2027-06-30' }).finding.title).toBe(expected);
});

test('a return trip to China has no stopover exemption', () => {
  expect(getEntry('US', 'PVG', { returnDate: '2027-06-14' }).finding.title).toBe(
    'You need a visa for China',
  );
});

describe('permits', () => {
  function getEntryWithVisa(
    nationality: string,
    destAirport: string,
    countryCode: string,
    expiryDate = '2030-01-01',
  ) {
    return getEntry(nationality, destAirport, {
      documents: buildDocuments({ kind: 'visa', countryCode, expiryDate }),
    }).finding;
  }

  test('a visa from one Schengen state replaces the application for another', () => {
    expect(getEntryWithVisa('IN', 'CDG', 'DE').task.title).toBe(
      'Check that your visa for Germany covers this trip',
    );
  });

  test('a visa that expires before arrival does not count', () => {
    expect(getEntryWithVisa('IN', 'CDG', 'FR', '2027-06-09').task.title).toBe(
      'Apply for your Schengen visa for France',
    );
  });

  test('a visa that expires during the stay is a warning', () => {
    expect(getEntryWithVisa('IN', 'CDG', 'FR', '2027-06-19').status).toBe('warn');
  });

  test('a visa already held softens the US suspension', () => {
    expect(getEntryWithVisa('NG', 'JFK', 'US').status).toBe('warn');
  });

  test('a Schengen visa does not lift the Baltic ban', () => {
    expect(getEntryWithVisa('RU', 'RIX', 'IT').status).toBe('fail');
  });
});
