import { buildLeg, buildPassport, buildTrip } from '../../../dev/samples/builders';
import {
  buildConnectingTrip,
  buildMedication,
  CONTACT,
  HOTLINE_PHONE,
  POLICY,
} from '../../../test/support/healthFixtures';
import { buildContext, TEST_TODAY } from '../../../test/support/planContext';
import { EMPTY_PROFILE } from '../../model/profile';
import { findAirport } from '../../reference/places/airports';
import { listCountries } from '../../reference/places/countries';
import { hasEuProtection, listEmbassies } from './embassies';
import { buildEmergencyPlan } from './emergencyPlan';
import { findAirlineWithoutHotline } from './hotlines';
import { getLocalNumbers } from './localNumbers';
import { listEmergencyLocations } from './locations';
import { listEmergencyTasks } from './tasks';

const context = buildContext();
const SAVED_EMBASSY = {
  id: 'saved',
  hostCountry: 'JP',
  name: 'My embassy',
  phone: HOTLINE_PHONE,
  address: '',
  savedOn: TEST_TODAY,
};

describe('getLocalNumbers', () => {
  it.each([
    ['JP', ['Ambulance and fire 119', 'Police 110']],
    ['FR', ['All emergencies 112']],
    ['GB', ['All emergencies 999']],
    ['MC', ['All emergencies 112 From a mobile', 'All emergencies 18 From a landline']],
    ['ET', ['All emergencies 911', 'Ambulance 907 In Addis Ababa']],
    ['CD', ['Fire 118 In Kinshasa only', 'Police 112 In Kinshasa only']],
  ])('gives the main calls of %s with their conditions', (countryCode, expected) => {
    const { mainCalls } = getLocalNumbers(countryCode, TEST_TODAY);
    expect(
      mainCalls.map(({ label, phone, condition }) => [label, phone, condition].join(' ').trim()),
    ).toEqual(expected);
  });

  it('marks only the disputed service and gives the other source’s number', () => {
    const { mainCalls, conflictingCalls } = getLocalNumbers('PE', TEST_TODAY);
    expect(mainCalls.filter(({ isDisputed }) => isDisputed)).toMatchObject([{ phone: '106' }]);
    expect(conflictingCalls).toMatchObject([{ label: 'Ambulance', phone: '117' }]);
  });

  it('marks every known conflict', () => {
    const codes = listCountries()
      .map(({ code }) => code)
      .filter((code) =>
        getLocalNumbers(code, TEST_TODAY).mainCalls.some(({ isDisputed }) => isDisputed),
      );
    expect(codes.sort().join(' ')).toBe(
      'AM AO BF BJ BO ER ET GA HN LA LK LR MA MV MY MZ NI PE PY SC SD SL SZ TD ZA ZM',
    );
  });

  it('says when a territory’s numbers come from another place’s advice', () => {
    expect(getLocalNumbers('PR', TEST_TODAY).caveats[0]).toContain(
      'the advice for the United States',
    );
  });

  it('lists the services that have no number', () => {
    expect(getLocalNumbers('AF', TEST_TODAY).missingServices).toEqual(['ambulance', 'fire']);
  });

  it('labels and cites every number', () => {
    for (const { code } of listCountries()) {
      const { mainCalls, otherCalls, citations } = getLocalNumbers(code, TEST_TODAY);
      expect([...mainCalls, ...otherCalls].filter(({ label }) => !label)).toEqual([]);
      expect(mainCalls.length === 0 || citations.length > 0).toBe(true);
    }
  });
});

describe('listEmergencyLocations', () => {
  it('includes layover countries last', () => {
    expect(
      listEmergencyLocations(buildConnectingTrip(['LHR', 'DXB', 'HND']), context),
    ).toMatchObject([
      { countryCode: 'JP', isLayover: false },
      { countryCode: 'AE', isLayover: true },
    ]);
  });

  it('starts with the country that the user is in today', () => {
    const legs = [
      buildLeg({
        fromAirport: 'LHR',
        toAirport: 'HND',
        depLocal: '2027-06-10T09:00',
        arrLocal: '2027-06-11T07:00',
      }),
      buildLeg({
        fromAirport: 'HND',
        toAirport: 'GMP',
        depLocal: '2027-06-15T09:00',
        arrLocal: '2027-06-15T11:30',
      }),
    ];
    const [location] = listEmergencyLocations(
      buildTrip({ legs }),
      buildContext({ today: '2027-06-17' }),
    );
    expect(location.countryCode).toBe('KR');
  });
});

describe('embassies', () => {
  function findEmbassies(nationality: string, iata: string) {
    const airport = findAirport(iata)!;
    return listEmbassies(nationality, {
      countryCode: airport.countryCode,
      isLayover: false,
      airport,
    });
  }

  it.each([
    ['US', 'HND', 'Embassy of the United States, Tokyo'],
    ['US', 'KIX', 'Consulate of the United States, Osaka'],
    ['US', 'HKG', 'Consulate of the United States, Hong Kong'],
    ['GB', 'HKG', 'Consulate of the United Kingdom, Hong Kong'],
    ['GB', 'BKK', 'Embassy of the United Kingdom, Bangkok'],
    ['IN', 'JFK', 'Consulate of India, New York'],
    ['AU', 'TIA', 'Embassy of Australia, Rome, Italy'],
  ])('nearest for %s at %s is %s', (nationality, iata, name) => {
    expect(findEmbassies(nationality, iata)[0]?.name).toBe(name);
  });

  it.each([
    ['US', 'KBL', 'Kabul'],
    ['US', 'PZU', 'Khartoum'],
    ['GB', 'PZU', 'Khartoum'],
    ['GB', 'HKD', 'Hakodate'],
  ])('leave out the closed %s post near %s', (nationality, iata, city) => {
    expect(findEmbassies(nationality, iata).filter(({ name }) => name.includes(city))).toEqual([]);
  });

  it('carry their source, its date and a full website address', () => {
    expect(findEmbassies('US', 'HND')[0]).toMatchObject({
      provenance: 'US Department of State, Aug 2025',
      website: 'https://jp.usembassy.gov',
    });
  });

  it('drop the trunk prefix that the source prints after the calling code', () => {
    expect(findEmbassies('US', 'LHR')[0]?.phone).toMatch(/^\+44 20 /);
  });

  it('give way to saved details', () => {
    const trip = buildTrip({ emergency: { airlineHotlines: [], savedEmbassies: [SAVED_EMBASSY] } });
    expect(buildEmergencyPlan(trip, context).countries[0]?.embassy).toMatchObject({
      name: 'My embassy',
      isSaved: true,
    });
  });

  it('follow a dual citizen’s other nationality in their own country', () => {
    const passports = [
      buildPassport({ nationality: 'IT' }),
      buildPassport({ nationality: 'US', isPrimary: false }),
    ];
    const plan = buildEmergencyPlan(buildTrip({ destAirport: 'FCO', passports }), context);
    expect(plan.countries[0]?.embassy?.name).toBe('Embassy of the United States, Rome');
  });

  it('are not needed on a domestic trip with no passport', () => {
    const plan = buildEmergencyPlan(buildTrip({ destAirport: 'EDI', passports: [] }), context);
    expect(plan.countries).toMatchObject([{ needsEmbassy: false }]);
  });

  it.each([
    ['IT', 'JP', true],
    ['IT', 'FR', false],
    ['IT', 'RE', false],
    ['GB', 'JP', false],
  ])('EU protection for %s in %s is %s', (nationality, countryCode, expected) => {
    expect(hasEuProtection(nationality, countryCode)).toBe(expected);
  });
});

describe('the plan and its tasks', () => {
  it('keeps the policy reference out of the plan', () => {
    const plan = buildEmergencyPlan(buildTrip({ insurance: POLICY }), context);
    expect(plan.insurerHotline?.phone).toBe(POLICY.assistancePhone);
    expect(JSON.stringify(plan)).not.toContain(POLICY.policyRef);
  });

  it('asks for the next airline that has no hotline', () => {
    const airlineHotlines = [{ id: 'hotline', name: 'emirates UK desk', phone: HOTLINE_PHONE }];
    const trip = buildConnectingTrip(['LHR', 'DXB', 'HND'], {
      emergency: { airlineHotlines, savedEmbassies: [] },
    });
    expect(findAirlineWithoutHotline(trip)).toBe('Japan Airlines');
  });

  it('drops the tasks once their details are saved', () => {
    const trip = buildTrip({ emergency: { airlineHotlines: [], savedEmbassies: [SAVED_EMBASSY] } });
    const profile = { ...EMPTY_PROFILE, emergencyContacts: [CONTACT] };
    expect(listEmergencyTasks(buildTrip(), context)).toHaveLength(2);
    expect(listEmergencyTasks(trip, buildContext({ profile }))).toEqual([]);
  });

  it('has no embassy task for a citizen of the destination', () => {
    const passports = [
      buildPassport({ nationality: 'US' }),
      buildPassport({ nationality: 'IT', isPrimary: false }),
    ];
    const tasks = listEmergencyTasks(
      buildTrip({ originAirport: 'JFK', destAirport: 'FCO', passports }),
      context,
    );
    expect(tasks.map(({ id }) => id)).toEqual(['emergency:contact']);
  });

  it.each([
    ['FR', 'PPT', false],
    ['NL', 'AUA', false],
    ['GB', 'GIB', false],
    ['DE', 'PPT', true],
  ])(
    'for a citizen of %s in the territory of %s, needsEmbassy is %s',
    (nationality, destAirport, expected) => {
      const trip = buildTrip({ destAirport, passports: [buildPassport({ nationality })] });
      expect(buildEmergencyPlan(trip, context).countries[0]?.needsEmbassy).toBe(expected);
    },
  );

  it('builds the summary and the tasks without loading the embassy table', () => {
    jest.isolateModules(() => {
      const loadTable = jest.fn(() => ({ records: [] }));
      jest.doMock('../../reference/emergency/missions.json', loadTable);
      jest.requireActual('./summary').summarizeEmergency(buildTrip(), context);
      jest.requireActual('./tasks').listEmergencyTasks(buildTrip(), context);
      expect(loadTable).not.toHaveBeenCalled();
      jest.requireActual('./emergencyPlan').buildEmergencyPlan(buildTrip(), context);
      expect(loadTable).toHaveBeenCalled();
    });
  });
});

describe('medical card', () => {
  it.each([
    ['return', 'Metformin, 2 doses a day (28 for this trip)'],
    ['oneWay', 'Metformin, 2 doses a day'],
  ] as const)('on a %s trip reads "%s"', (type, expected) => {
    const trip = buildTrip({
      type,
      medications: [buildMedication('Metformin', { dosesPerDay: 2 })],
    });
    expect(buildEmergencyPlan(trip, context).medicalCard).toEqual([
      { label: 'Medicines', lines: [expected] },
    ]);
  });
});
