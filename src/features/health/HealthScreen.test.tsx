import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { enterText, setSwitch } from '../../../test/support/fields';
import { buildMedication, POLICY } from '../../../test/support/healthFixtures';
import { pressControl, renderSection } from '../../../test/support/renderApp';

it('saves a policy', async () => {
  const { readStoredTrips } = await renderSection('Health', buildTrip());
  await pressControl('Add your policy');
  await enterText('Insurer', ` ${POLICY.insurer} `);
  await enterText('Policy number', POLICY.policyRef);
  await enterText('Assistance line', POLICY.assistancePhone);
  await pressControl('Save policy');
  expect(readStoredTrips()[0]?.insurance).toEqual(POLICY);
});

it('stores a coverage tick', async () => {
  const { readStoredTrips } = await renderSection(
    'Health',
    buildTrip({ insurance: POLICY, activities: ['diving'] }),
  );
  await pressControl('Diving');
  expect(readStoredTrips()[0]?.insurance.coverage).toEqual(['diving']);
});

it('saves a restricted medicine whose dose has a decimal comma', async () => {
  const { readStoredTrips } = await renderSection('Health', buildTrip());
  await pressControl('Add a medicine');
  await enterText('Name and strength', 'Unlisted');
  await enterText('Doses a day', '1,5');
  await setSwitch('Restricted medicine', true);
  await pressControl('Save medicine');
  expect(readStoredTrips()[0]?.medications).toMatchObject([
    { name: 'Unlisted', dosesPerDay: 1.5, restricted: true },
  ]);
});

it('refuses a dose that is not a number and keeps what was typed', async () => {
  await renderSection('Health', buildTrip());
  await pressControl('Add a medicine');
  await enterText('Name and strength', 'Metformin');
  await enterText('Doses a day', 'two');
  await pressControl('Save medicine');
  expect(screen.getByText(/Enter a number from/)).toBeTruthy();
  expect(screen.getByDisplayValue('Metformin')).toBeTruthy();
});

it('undoes the removal of a medicine', async () => {
  const medications = [buildMedication('Metformin')];
  const { readStoredTrips } = await renderSection('Health', buildTrip({ medications }));
  await pressControl(/^Metformin, 14 doses/);
  await pressControl('Remove medicine');
  expect(readStoredTrips()[0]?.medications).toEqual([]);
  await pressControl('Undo');
  expect(readStoredTrips()[0]?.medications).toEqual(medications);
});

it('asks for the length of a one-way trip instead of guessing a quantity', async () => {
  await renderSection(
    'Health',
    buildTrip({ type: 'oneWay', medications: [buildMedication('Metformin')] }),
  );
  expect(screen.getByLabelText('Set the days to plan for')).toBeTruthy();
  expect(screen.queryByText(/\d+ doses/)).toBeNull();
});
