import { compareBookings } from './compareBookings';

const EXPECTED = { type: 'flight', flightNo: 'EZY8724', departure: '2027-06-14T06:30:00+02:00' };
const ACTUAL = { type: 'flight', flightNo: 'U28724', depDate: '2027-06-14', depTime: '06:30' };

test.each([
  ['the same local time and flight', [ACTUAL], []],
  ['another time', [{ ...ACTUAL, depTime: '04:30' }], ['wrong']],
  ['no time', [{ ...ACTUAL, depTime: undefined }], ['missing']],
  ['a time that the file does not state', [{ ...ACTUAL, arrTime: '08:00' }], ['wrong']],
  ['no flight', [], ['missing']],
  ['an extra flight', [{ ...ACTUAL, flightNo: 'BA5' }, ACTUAL], ['wrong']],
])('classifies %s', (_case, actual, expectedKinds) => {
  expect(compareBookings([EXPECTED], actual).map(({ kind }) => kind)).toEqual(expectedKinds);
});
