import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { parseLeg } from '../../../test/support/legs';
import { buildContext } from '../../../test/support/planContext';
import type { Leg, Option } from '../../model/leg';
import { EMPTY_MONEY_PLAN } from '../../model/moneyPlan';
import { DEFAULT_PREFERENCES, type Preferences } from '../../model/preferences';
import type { Trip } from '../../model/trip';
import { chooseOption, describeReplacement, isChosen } from './choice';
import { compareOptions } from './comparison';

function buildOption(label: string, price: string, legs: Leg[]): Option {
  return { id: label, label, price, currency: 'EUR', chosen: false, legs };
}

const DIRECT = buildOption('Direct', '820', [parseLeg('DEL 06-10T02:20 JFK 06-10T08:10')]);
const VIA_LONDON = buildOption('Via London', '680', [
  parseLeg('DEL 06-10T03:15 LHR 06-10T08:20', { arrTerminal: '5' }),
  parseLeg('LHR 06-10T11:20 JFK 06-10T14:15', { depTerminal: '3' }),
]);
const SELF_TRANSFER = buildOption('Self-transfer', '540.5', [
  parseLeg('DEL 06-10T18:00 LHR 06-10T23:00'),
  parseLeg('LGW 06-11T01:00 JFK 06-11T04:00', { bookingGroup: 'B' }),
]);

function buildNewYorkTrip(options: Option[], overrides: Partial<Trip> = {}) {
  const passports = [buildPassport({ nationality: 'IN' })];
  return buildTrip({
    type: 'oneWay',
    originAirport: 'DEL',
    destAirport: 'JFK',
    passports,
    options,
    ...overrides,
  });
}

function getComparison(options: Option[], overrides: Partial<Trip> = {}) {
  return compareOptions(buildNewYorkTrip(options, overrides), buildContext());
}

function listWins(options: Option[], overrides: Partial<Trip> = {}) {
  return getComparison(options, overrides).options.map(({ wins }) => wins);
}

test('complexity is legs + 2 × separate tickets + airport changes + transit flags', () => {
  expect(getComparison([SELF_TRANSFER]).options[0]?.complexity).toEqual({
    legCount: 2,
    separateTicketCount: 1,
    airportChangeCount: 1,
    transitVisaCount: 1,
    total: 6,
  });
});

test('actions are the confirm items', () => {
  expect(getComparison([DIRECT, VIA_LONDON]).options).toMatchObject([
    { actionCount: 0 },
    { actionCount: 2 },
  ]);
});

describe('marks', () => {
  test('name the cheapest, the fastest and the simplest', () => {
    expect(listWins([DIRECT, VIA_LONDON, SELF_TRANSFER])).toEqual([
      ['fastest', 'simplest'],
      [],
      ['cheapest'],
    ]);
  });

  test('are left off when all options tie', () => {
    expect(listWins([DIRECT, { ...DIRECT, id: 'copy' }])).toEqual([[], []]);
  });

  test('skip an option without flights', () => {
    expect(listWins([DIRECT, buildOption('Empty', '1', [])])).toEqual([[], []]);
  });

  test('skip an option with overlapping flights', () => {
    expect(
      listWins([DIRECT, buildOption('Overlap', '1', [...DIRECT.legs, ...VIA_LONDON.legs])]),
    ).toEqual([[], []]);
  });

  test('do not treat a missing price as zero', () => {
    expect(listWins([DIRECT, { ...VIA_LONDON, price: '' }]).flat()).not.toContain('cheapest');
  });
});

describe('prices in two currencies', () => {
  const options = [DIRECT, { ...VIA_LONDON, price: '61200', currency: 'INR' }];

  test('have no cheapest without a rate', () => {
    expect(listWins(options).flat()).not.toContain('cheapest');
    expect(getComparison(options).notes).toMatchObject([
      { title: 'The prices are in different currencies' },
    ]);
  });

  test('are compared through a dated rate', () => {
    const manualRates = [{ base: 'EUR', quote: 'INR', rate: '90', date: '2027-01-05' }];

    expect(getComparison(options, { money: { ...EMPTY_MONEY_PLAN, manualRates } })).toMatchObject({
      options: [
        {},
        { wins: ['cheapest'], tradeOff: expect.stringContaining('Saves about 140 EUR') },
      ],
      notes: [{ reason: expect.stringContaining('5 Jan 2027') }],
    });
  });
});

test.each<[Partial<Preferences>, string]>([
  [{ priority: 'simpler' }, 'Direct'],
  [{ priority: 'faster' }, 'Direct'],
  [{ priority: 'cheaper' }, 'Self-transfer'],
  [{ priority: 'cheaper', prefersDirect: true }, 'Direct'],
  [{ priority: 'cheaper', avoidsOvernightLayovers: true }, 'Via London'],
  [{ priority: 'cheaper', minLayoverMinutes: 150 }, 'Via London'],
  [{ priority: 'cheaper', needsAssistance: true }, 'Via London'],
])('the best fit for %j is %s', (preferences, expected) => {
  const { options } = getComparison([SELF_TRANSFER, VIA_LONDON, DIRECT], {
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
  });

  expect(options.filter(({ bestFitReason }) => bestFitReason)).toMatchObject([
    { option: { label: expected } },
  ]);
});

describe('trade-off sentence', () => {
  test('compares an option with the best fit', () => {
    expect(getComparison([VIA_LONDON, DIRECT]).options[0]?.tradeOff).toBe(
      'Saves 140 EUR, takes 5 h 10 longer, and needs a transit visa check',
    );
  });

  test('names what a dearer option avoids', () => {
    const preferences: Preferences = { ...DEFAULT_PREFERENCES, priority: 'cheaper' };

    expect(getComparison([DIRECT, VIA_LONDON], { preferences }).options[0]?.tradeOff).toBe(
      'Costs 140 EUR more, takes 5 h 10 less, and avoids a transit visa check',
    );
  });
});

test('warns when options cover different journeys', () => {
  const partial = { ...VIA_LONDON, legs: VIA_LONDON.legs.slice(0, 1) };

  expect(getComparison([DIRECT, partial]).notes).toMatchObject([
    { title: 'These options cover different journeys' },
  ]);
});

describe('choosing an option', () => {
  test('makes its legs the trip’s flights and clears the earlier choice', () => {
    const trip = buildNewYorkTrip([{ ...DIRECT, chosen: true }, VIA_LONDON], { legs: DIRECT.legs });

    expect(chooseOption(trip, VIA_LONDON)).toMatchObject({
      legs: VIA_LONDON.legs,
      options: [{ chosen: false }, { chosen: true }],
    });
  });

  test('keeps the confirmation number of a flight that the trip already has', () => {
    const trip = buildNewYorkTrip([DIRECT], {
      legs: [{ ...DIRECT.legs[0]!, confirmation: 'ABC123' }],
    });

    expect(chooseOption(trip, DIRECT).legs).toMatchObject([{ confirmation: 'ABC123' }]);
  });

  test('describes the flights and dates that it replaces', () => {
    const trip = buildNewYorkTrip([DIRECT], { legs: VIA_LONDON.legs, departDate: '2027-06-08' });

    expect(describeReplacement(trip, DIRECT)).toBe(
      'It replaces the 2 flights you have now. The trip moves from 8 Jun 2027 to 10 Jun 2027.',
    );
  });

  test('has nothing to ask when nothing is replaced', () => {
    expect(describeReplacement(buildNewYorkTrip([DIRECT]), DIRECT)).toBe('');
  });

  test('lapses when the trip’s flights are edited', () => {
    expect(
      isChosen(buildNewYorkTrip([], { legs: VIA_LONDON.legs }), { ...SELF_TRANSFER, chosen: true }),
    ).toBe(false);
  });
});
