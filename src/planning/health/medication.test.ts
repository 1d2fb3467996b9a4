import fc from 'fast-check';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { buildConnectingTrip, buildMedication } from '../../../test/support/healthFixtures';
import { buildContext } from '../../../test/support/planContext';
import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import type { Trip } from '../../model/trip';
import { matchSubstances } from '../../reference/health/substances';
import substanceTable from '../../reference/health/substances.json';
import { listCountries } from '../../reference/places/countries';
import { getEntryCountry } from '../../reference/places/entryAreas';
import { getTaskState, setTaskDone } from '../timeline/taskState';
import { listMedicationFindings } from './findings';
import { describeQuantityFormula, getMedicationQuantity } from './medicationQuantity';
import { summarizeHealth } from './summary';
import { listHealthTasks } from './tasks';

const context = buildContext();
const matchNames = (text: string) => matchSubstances(text).map(({ name }) => name);

function checkMedicine(name: string, destAirport: string, overrides: Partial<Trip> = {}) {
  const trip = buildTrip({ destAirport, medications: [buildMedication(name)], ...overrides });
  return listMedicationFindings(trip, context);
}

describe('medication quantity', () => {
  const tenDayTrip = buildTrip({ departDate: '2027-06-01', returnDate: '2027-06-10' });
  const dosage = { dosesPerDay: 2, bufferDays: 3 };

  it('is 26 for 10 days at 2 doses with 3 buffer days', () => {
    expect(getMedicationQuantity(tenDayTrip, dosage)).toBe(26);
    expect(describeQuantityFormula(tenDayTrip, dosage)).toBe('2 a day × (10 days + 3 spare)');
  });

  it('equals exact integer arithmetic for any dose in tenths', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 0, max: 90 }),
      (tenths, bufferDays) =>
        getMedicationQuantity(tenDayTrip, { dosesPerDay: tenths / 10, bufferDays }) ===
        Math.ceil((tenths * (10 + bufferDays)) / 10),
    );
    fc.assert(property, { examples: [[22, 15]] });
  });

  it('runs to the landing day of the flight home', () => {
    const legs = [
      buildLeg({
        fromAirport: 'HND',
        toAirport: 'LHR',
        depLocal: '2027-06-10T23:00',
        arrLocal: '2027-06-11T06:00',
      }),
    ];
    expect(getMedicationQuantity({ ...tenDayTrip, legs }, dosage)).toBe(28);
  });

  it('is unknown on a one-way trip until it has days to plan for', () => {
    expect(getMedicationQuantity(buildTrip({ type: 'oneWay' }), dosage)).toBeUndefined();
    expect(getMedicationQuantity(buildTrip({ type: 'oneWay', plannedDays: 30 }), dosage)).toBe(66);
  });
});

describe('matchSubstances', () => {
  it.each([
    ['ADDERALL XR 20mg', 'amphetamine'],
    ['adderall20mg', 'amphetamine'],
    ['Aderall®', 'amphetamine'],
    ['co-codamol', 'codeine'],
    ['Cocodamol 30/500', 'codeine'],
    ['CO CODAMOL', 'codeine'],
    ['paracetamol/codéine', 'codeine'],
    ['Tylenol #3', 'codeine'],
    ['Morfina', 'morphine'],
    ['dexamfetamine', 'dexamphetamine'],
    ['Advil Cold & Sinus', 'pseudoephedrine'],
    ['Claritin-D 24', 'pseudoephedrine'],
    ['cbd oil', 'cannabidiol'],
  ])('reads %s as %s', (text, expected) => {
    expect(matchNames(text)).toEqual([expected]);
  });

  it.each(['', 'Tylenol 325', 'Claritin', 'apomorphine', 'some vitamins', 'Metformin'])(
    'finds nothing in "%s"',
    (text) => {
      expect(matchNames(text)).toEqual([]);
    },
  );

  it('resolves each of more than 150 names to its own substance only', () => {
    const entries = substanceTable.records.flatMap(([substance, , aliases]) =>
      [substance, ...(aliases ?? [])].map((name) => ({ name: String(name), substance })),
    );
    expect(entries.length).toBeGreaterThan(150);
    for (const { name, substance } of entries)
      expect(matchNames(`${name.toUpperCase()} 10mg`)).toEqual([substance]);
  });
});

describe('listMedicationFindings', () => {
  it('gives the country’s own ban with its source', () => {
    expect(checkMedicine('ADDERALL XR 20mg', 'HND')[0]).toMatchObject({
      status: 'fail',
      title: 'ADDERALL XR 20mg: listed as banned in Japan',
      citation: { reviewedOn: '2026-08-22' },
    });
  });

  it('does not report a ban for a substance that the source only mentions', () => {
    expect(checkMedicine('morphine', 'HND')[0]?.title).toBe(
      'morphine: may need a permit for Japan',
    );
  });

  it('does not report an outright ban where the source offers a certificate', () => {
    expect(checkMedicine('co-codamol', 'HND')[0]).toMatchObject({
      status: 'warn',
      title: 'co-codamol: banned without a permit in Japan',
    });
  });

  it('gives a rule that only the full advice page states', () => {
    expect(checkMedicine('Ritalin', 'WAW')[0]?.title).toBe('Ritalin: may need a permit for Poland');
  });

  it('covers a layover country', () => {
    const trip = buildConnectingTrip(['LHR', 'DXB', 'BKK'], {
      medications: [buildMedication('co-codamol')],
    });
    expect(listMedicationFindings(trip, context)[0]?.title).toBe(
      'co-codamol: may need a permit for the United Arab Emirates',
    );
  });

  it('gives the general warning where the country has no rule', () => {
    expect(checkMedicine('Xanax', 'LIS')).toMatchObject([
      { status: 'verify', citation: { sourceName: 'International Narcotics Control Board' } },
    ]);
  });

  it('treats a medicine that the user marked as controlled', () => {
    const medications = [buildMedication('Unlisted', { restricted: true })];
    expect(checkMedicine('', 'ICN', { medications })[0]?.title).toBe(
      'Unlisted: may need a permit for South Korea',
    );
  });

  it('shows the not-in-our-data line for an unknown medicine', () => {
    expect(checkMedicine('Metformin', 'LIS')).toMatchObject([
      { status: 'verify', title: NOT_IN_DATA_MESSAGE },
    ]);
  });

  it.each([
    ['2027-07-06', 'info', 'Taking medicines into Japan'],
    ['2027-07-07', 'warn', 'Your supply of medicines is over the limit for Japan'],
  ])(
    'compares the supply for a return on %s with Japan’s 30-day limit',
    (returnDate, status, title) => {
      const findings = checkMedicine('Metformin', 'HND', { returnDate });
      expect(findings).toContainEqual(expect.objectContaining({ status, title }));
    },
  );

  it('warns of a controlled supply beyond the usual limit where the country has no rule', () => {
    expect(checkMedicine('Ritalin', 'LIS', { returnDate: '2027-12-06' })).toMatchObject([
      { status: 'warn', reason: expect.stringContaining('183 days’ supply') },
    ]);
  });

  it('marks a rule whose source is more than a year old', () => {
    expect(checkMedicine('Sudafed', 'MEX')[0]?.reason).toContain(
      'Verify: our source is more than a year old.',
    );
  });

  it('has nothing to say on a domestic trip', () => {
    expect(checkMedicine('Adderall', 'SJU', { originAirport: 'JFK' })).toEqual([]);
  });

  it('flags every medicine in every foreign country', () => {
    const medications = ['Metformin', 'Zoloft', 'Ritalin'].map((name) => buildMedication(name));
    for (const { code } of listCountries().filter(
      (country) => getEntryCountry(country.code) !== 'GB',
    )) {
      const trip = buildTrip({ destAirport: '', destCountry: code, medications });
      const flaggedText = listMedicationFindings(trip, context)
        .filter(({ task }) => task)
        .map(({ title, reason }) => title + reason)
        .join();
      for (const { name } of medications) expect(flaggedText).toContain(name);
    }
  });
});

describe('medication tasks', () => {
  const trip = buildTrip({
    medications: [buildMedication('Adderall'), buildMedication('Metformin')],
  });
  const tasks = listHealthTasks(trip, context);
  const namePattern = /adderall|metformin|amphetamine/i;

  it('name a medicine only under the private id prefix', () => {
    const ids = tasks.filter((task) => namePattern.test(JSON.stringify(task))).map(({ id }) => id);
    expect(ids).toEqual([
      'health:medication:rules:JP',
      'health:medication:unmatched',
      'health:medication:supply',
    ]);
  });

  it('name no medicine in a title, which a reminder shows on the lock screen', () => {
    expect(tasks.map(({ title }) => title).join()).not.toMatch(namePattern);
  });

  it('reopen the supply when the trip gets longer', () => {
    const checkedTrip = setTaskDone(trip, tasks.at(-1)!, true);
    const longerTrip = { ...checkedTrip, returnDate: '2027-06-25' };
    expect(getTaskState(longerTrip, listHealthTasks(longerTrip, context).at(-1)!).done).toBe(false);
  });

  it('leave a ban on the overview after being ticked', () => {
    const checkedTrip = tasks.reduce((current, task) => setTaskDone(current, task, true), trip);
    expect(summarizeHealth(checkedTrip, context).status).toBe('fail');
  });
});
