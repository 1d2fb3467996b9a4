import { buildMoneyTrip } from '../../../test/support/moneyTrips';
import { buildContext } from '../../../test/support/planContext';
import { EMPTY_PROFILE } from '../../model/profile';
import { listMoneyTasks, listPaymentTasks, listSimTasks } from './tasks';

const context = buildContext();

function findCashTask(destAirport: string) {
  return listPaymentTasks(buildMoneyTrip({}, { destAirport }), context).find(
    ({ id }) => id === 'money:cash',
  );
}

describe('money tasks', () => {
  it.each([
    ['undecided', ['Choose how to get mobile data']],
    ['eSIM', ['Buy and install your eSIM', 'Switch mobile data to your eSIM']],
    ['localSIM', ['Check that your phone is unlocked', 'Buy a local SIM']],
    ['roaming', ['Check roaming with your network']],
  ] as const)('follow the SIM choice "%s"', (simChoice, expected) => {
    expect(listSimTasks(buildMoneyTrip({ simChoice }), context).map(({ title }) => title)).toEqual(
      expected,
    );
  });

  it('ask for no SIM decision where EU roaming applies', () => {
    expect(
      listSimTasks(buildMoneyTrip({}, { originAirport: 'BER', destAirport: 'CDG' }), context),
    ).toEqual([]);
  });

  it('are empty for a domestic trip', () => {
    expect(listMoneyTasks(buildMoneyTrip({}, { destAirport: 'EDI' }), context)).toEqual([]);
  });

  it('include the bank for a visitor on a domestic flight', () => {
    const visitorContext = buildContext({ profile: { ...EMPTY_PROFILE, homeCountry: 'US' } });
    const tasks = listMoneyTasks(buildMoneyTrip({}, { destAirport: 'EDI' }), visitorContext);
    expect(tasks.map(({ id }) => id)).toContain('money:bank');
  });

  it('warn where foreign cards do not work', () => {
    expect(findCashTask('IKA')?.reason).toContain('Bring cash for the whole stay');
  });

  it('omit cash where cards work almost everywhere', () => {
    expect(findCashTask('ARN')).toBeUndefined();
  });
});
