import NativeBlob from 'react-native/Libraries/Blob/Blob';
import { readFixture } from '../../../../test/support/confirmations';
import { readReservations } from '../../../../test/support/reservations';

const NodeBlob = globalThis.Blob;

beforeAll(() => {
  globalThis.Blob = NativeBlob;
});

afterAll(() => {
  globalThis.Blob = NodeBlob;
});

test('the test environment has the limits of a phone', () => {
  expect(() => new Blob([new Uint8Array(1)])).toThrow();
  expect(() => new TextDecoder('iso-8859-1')).toThrow();
});

test.each([
  ['mail-with-attachment.eml', 2],
  ['boarding.pkpass', 1],
  ['utc-and-windows-zone.ics', 2],
  ['microdata.html', 1],
])('reads %s with the globals of a phone', async (fileName, reservationCount) => {
  expect(await readReservations(new Uint8Array(readFixture(fileName)))).toHaveLength(
    reservationCount,
  );
});

test('restores the global Blob after reading a mail', async () => {
  await readReservations(readFixture('mail-with-attachment.eml').toString());

  expect(globalThis.Blob).toBe(NativeBlob);
});
