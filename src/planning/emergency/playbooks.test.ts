import { buildTrip } from '../../../dev/samples/builders';
import { buildConnectingTrip, HOTLINE_PHONE, POLICY } from '../../../test/support/healthFixtures';
import { buildContext } from '../../../test/support/planContext';
import { EMPTY_PROFILE } from '../../model/profile';
import type { Trip } from '../../model/trip';
import { listCountries } from '../../reference/places/countries';
import { listEmergencyLocations } from './locations';
import { buildPlaybooks, type Playbook } from './playbooks';

const ROUTE: [string, string, string] = ['LHR', 'DXB', 'HND'];

function getPlaybookText(id: Playbook['id'], trip: Trip, context = buildContext()) {
  const playbooks = buildPlaybooks(trip, context, listEmergencyLocations(trip, context)[0]);
  return JSON.stringify(playbooks.find((playbook) => playbook.id === id));
}

describe('missed flight', () => {
  it('warns about separate tickets and says where they start', () => {
    expect(getPlaybookText('missedFlight', buildConnectingTrip(ROUTE, {}, 'B'))).toContain(
      'separate tickets from Dubai',
    );
  });

  it('says to ask for rebooking on one booking', () => {
    expect(getPlaybookText('missedFlight', buildConnectingTrip(ROUTE))).toContain('on one booking');
  });

  it('quotes the airline, flight and booking reference', () => {
    expect(getPlaybookText('missedFlight', buildConnectingTrip(ROUTE))).toContain(
      'Emirates EK 2 to Dubai (booking X7K2PQ)',
    );
  });
});

it('fills the medical steps with the ambulance number and the policy', () => {
  const text = getPlaybookText('medical', buildTrip({ insurance: POLICY }));
  expect(text).toContain('"phone":"119"');
  expect(text).toContain('Tell Example Cover, quoting policy EX-12345.');
});

it('says so when there is no ambulance number', () => {
  expect(getPlaybookText('medical', buildTrip({ destAirport: 'FIH' }))).toContain(
    'We hold no ambulance number',
  );
});

it('names the nearest embassy for a lost passport', () => {
  expect(getPlaybookText('lostPassport', buildTrip())).toContain(
    'Embassy of the United Kingdom, Tokyo',
  );
});

it('lists the card hotlines for a stolen wallet', () => {
  const profile = {
    ...EMPTY_PROFILE,
    cardHotlines: [{ id: 'card', name: 'Bank', phone: HOTLINE_PHONE }],
  };
  expect(getPlaybookText('stolenWallet', buildTrip(), buildContext({ profile }))).toContain(
    HOTLINE_PHONE,
  );
});

it('has five complete playbooks in every country', () => {
  for (const { code } of listCountries()) {
    const playbooks = buildPlaybooks(buildTrip(), buildContext(), {
      countryCode: code,
      isLayover: false,
      airport: undefined,
    });
    expect(playbooks).toHaveLength(5);
    expect(JSON.stringify(playbooks)).not.toMatch(/safe|undefined|""/i);
  }
});
