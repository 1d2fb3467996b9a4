import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildConnectingTrip, POLICY } from '../../../test/support/healthFixtures';
import { buildContext } from '../../../test/support/planContext';
import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import type { Trip } from '../../model/trip';
import { listCountries } from '../../reference/places/countries';
import { listCoverageItems } from './coverage';
import { listHealthFindings } from './findings';
import { summarizeHealth } from './summary';
import { listHealthTasks } from './tasks';
import { listYellowFeverFindings } from './yellowFever';

const context = buildContext();

describe('yellow fever', () => {
  function getStatuses(trip: Trip) {
    const findings = listYellowFeverFindings(trip, context);
    return Object.fromEntries(findings.map(({ id, status }) => [id.slice(-2), status]));
  }

  it.each([
    ['LHR', 'ACC', { GH: 'warn' }],
    ['LHR', 'HND', { JP: 'pass' }],
    ['LHR', 'JNB', { ZA: 'pass' }],
    ['NBO', 'JNB', { ZA: 'warn' }],
    ['DAR', 'JNB', { ZA: 'pass' }],
    ['DAR', 'MCT', { OM: 'warn' }],
    ['GRU', 'BOG', { CO: 'warn' }],
    ['LIM', 'BOG', { CO: 'pass' }],
    ['GRU', 'PUJ', { DO: 'verify' }],
    ['SYD', 'GRU', { BR: 'pass', AU: 'warn' }],
    ['ACC', 'KMS', {}],
  ])('judges a return trip from %s to %s', (originAirport, destAirport, expected) => {
    expect(getStatuses(buildTrip({ originAirport, destAirport }))).toEqual(expected);
  });

  it('counts a layover where the rule does', () => {
    expect(getStatuses(buildConnectingTrip(['LHR', 'ADD', 'JNB']))).toEqual({ ZA: 'warn' });
  });

  it('asks to verify a layover where the rule is silent on it', () => {
    expect(getStatuses(buildConnectingTrip(['LHR', 'ADD', 'NBO']))).toEqual({ KE: 'verify' });
  });

  it('asks to verify the rule of a country that is only a layover', () => {
    expect(getStatuses(buildConnectingTrip(['NBO', 'DXB', 'HND']))).toEqual({
      AE: 'verify',
      JP: 'pass',
    });
  });

  it('ignores the home border on a one-way trip', () => {
    const trip = buildTrip({ type: 'oneWay', originAirport: 'SYD', destAirport: 'GRU' });
    expect(getStatuses(trip)).toEqual({ BR: 'pass' });
  });

  it('takes the stricter of two sources and says that they disagree', () => {
    expect(listYellowFeverFindings(buildTrip({ destAirport: 'LOS' }), context)).toMatchObject([
      {
        status: 'warn',
        reason: expect.stringContaining('sources disagree'),
        citation: { sourceName: 'UK government travel advice' },
      },
    ]);
  });

  it('stops passing once the source is more than a year old', () => {
    const [finding] = listYellowFeverFindings(buildTrip(), buildContext({ today: '2027-08-23' }));
    expect(finding?.status).toBe('verify');
  });
});

describe('health notes', () => {
  const listTitles = (trip: Trip) => listHealthFindings(trip, context).map(({ title }) => title);

  it.each([
    ['BKO', 'Malaria in Mali'],
    ['NBO', 'Malaria in parts of Kenya'],
    ['SHO', 'Malaria in parts of Eswatini'],
    ['CUZ', 'High altitude in parts of Peru'],
  ])('for %s include "%s"', (destAirport, title) => {
    expect(listTitles(buildTrip({ destAirport }))).toContain(title);
  });

  it('leave out the advice for visitors in the home country', () => {
    expect(listTitles(buildTrip({ destAirport: 'EDI' }))).toEqual([
      'No notes for the United Kingdom',
    ]);
  });

  it('keep a regional risk in the home country', () => {
    const passports = [buildPassport({ nationality: 'PE' })];
    const trip = buildTrip({ originAirport: 'LIM', destAirport: 'CUZ', passports });
    expect(listTitles(trip)).toContain('High altitude in parts of Peru');
  });

  it('are complete for a visitor on a domestic flight', () => {
    const trip = buildTrip({ originAirport: 'BKK', destAirport: 'CNX' });
    expect(listTitles(trip)).toContain('Mosquito bites in Thailand');
  });

  it('mention the polio exit rule only for a stay of over four weeks', () => {
    const title = 'Polio certificate may be needed to leave Pakistan';
    expect(listTitles(buildTrip({ destAirport: 'ISB' }))).not.toContain(title);
    expect(listTitles(buildTrip({ destAirport: 'ISB', returnDate: '2027-07-20' }))).toContain(
      title,
    );
  });

  it('are cited or say that we have no data, for every foreign country', () => {
    for (const { code } of listCountries().filter((country) => country.code !== 'GB')) {
      const findings = listHealthFindings(
        buildTrip({ destAirport: '', destCountry: code }),
        context,
      );
      expect(findings).not.toEqual([]);
      expect(new Set(findings.map(({ id }) => id)).size).toBe(findings.length);
      for (const { title, reason, citation } of findings) {
        expect(citation !== undefined || reason === NOT_IN_DATA_MESSAGE).toBe(true);
        expect(title + reason).not.toMatch(/safe|undefined/i);
      }
    }
  });
});

describe('coverage', () => {
  const listIds = (trip: Trip) => listCoverageItems(trip, context).map(({ id }) => id);

  it('follows the activities', () => {
    expect(listIds(buildTrip())).not.toContain('diving');
    expect(listIds(buildTrip({ activities: ['diving', 'winterSports', 'beach'] }))).toEqual(
      expect.arrayContaining(['diving', 'winterSports']),
    );
  });

  it('leads with cover that the destination requires', () => {
    expect(listIds(buildTrip({ destAirport: 'HAV' }))[0]).toBe('required:CU');
  });

  it('exempts a citizen from required cover', () => {
    const passports = [buildPassport(), buildPassport({ nationality: 'CU', isPrimary: false })];
    expect(listIds(buildTrip({ destAirport: 'HAV', passports }))).not.toContain('required:CU');
  });

  it('asks about a missed connection on separate tickets', () => {
    expect(listIds(buildConnectingTrip(['LHR', 'DXB', 'HND'], {}, 'B'))).toContain(
      'missedConnection',
    );
  });

  it('reopens only the dates when the trip is extended', () => {
    const trip = buildTrip({ insurance: { ...POLICY, coverage: listIds(buildTrip()) } });
    expect(summarizeHealth(trip, context).badge).toBe('Cover checked');
    expect(summarizeHealth({ ...trip, returnDate: '2027-07-20' }, context).badge).toBe(
      '1 to check',
    );
  });
});

describe('listHealthTasks', () => {
  it.each([
    ['EDI', []],
    ['HND', ['health:insurance']],
    ['ACC', ['health:insurance', 'health:clinic', 'health:yellow-fever']],
  ])('for %s', (destAirport, expected) => {
    expect(listHealthTasks(buildTrip({ destAirport }), context).map(({ id }) => id)).toEqual(
      expected,
    );
  });
});
