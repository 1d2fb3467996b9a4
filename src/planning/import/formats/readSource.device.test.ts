import NativeBlob from 'react-native/Libraries/Blob/Blob';
import { readFixture } from '../../../../test/support/confirmations';
import { readReservations } from '../../../../test/support/reservations';

const NodeBlob = globalThis.Blob;

beforeAll(() => {
  globalThis.Blob = NativeBlob;
  // The mail parser logs a missing decoder before it falls back to Latin-1.
  jest.spyOn(console, 'error').mockImplementation();
});

afterAll(() => {
  globalThis.Blob = NodeBlob;
  jest.restoreAllMocks();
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

test('reads a Latin-1 mail, for which a phone has no decoder', async () => {
  const mail = `Content-Type: text/plain; charset=iso-8859-1
Content-Transfer-Encoding: quoted-printable
Subject: =?iso-8859-1?q?R=E9servation?=

H=F4tel Exemple
Check-in: 14 June 2027
Check-out: 18 June 2027`;

  expect(await readReservations(mail)).toMatchObject([{ title: 'Hôtel Exemple' }]);
});
