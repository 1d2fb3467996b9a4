import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { buildBookedTrip, HOTEL } from '../../../test/support/bookedTrip';
import { setSwitch } from '../../../test/support/fields';
import { pressControl, renderSection } from '../../../test/support/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

// The stand-in printer writes the HTML itself to jest-expo's in-memory file system.
beforeEach(async () => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
  await renderSection('Export', buildBookedTrip());
});

function readSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]).text();
}

test('acceptance 12: prints the plan and opens the share sheet', async () => {
  await pressControl('Share PDF');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Tokyo(%20| )in(%20| )June\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
  expect(await readSharedFile()).toMatch(
    /Itinerary.*Fish market tour.*Tasks.*Check in online.*Emergency card.*119/s,
  );
});

test('prints on A4 in a region that uses it', async () => {
  await pressControl('Share PDF');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('previews page one', async () => {
  expect(await screen.findByText('Leaves LHR 10:00, lands HND Fri 11 Jun 07:50')).toBeTruthy();
});

test('includes confirmation numbers only once they are switched on', async () => {
  await pressControl('Share PDF');
  expect(await readSharedFile()).not.toContain(HOTEL.confirmation);

  await pressControl('Private details');
  await setSwitch('Confirmation numbers', true);
  await pressControl('Share PDF');

  expect(await readSharedFile()).toContain(HOTEL.confirmation);
});

test('leaves out a section that is unticked', async () => {
  await pressControl('Sections');
  await pressControl('Itinerary');
  await pressControl('Share PDF');

  expect(await readSharedFile()).not.toContain('Fish market tour');
});

test('shares a calendar file', async () => {
  await pressControl(/^Calendar file/);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/June\.ics$/),
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
  expect(await readSharedFile()).toContain('SUMMARY:Hotel Kagura');
});

test('reports a failed print and shares nothing', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));

  await pressControl('Share PDF');

  expect(screen.getByText(/The PDF could not be shared/)).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
});
