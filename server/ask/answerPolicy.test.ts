import { hasOverconfidentClaim } from './answerPolicy';

test.each([
  'Your connection in Frankfurt is safe.',
  'That is a **SAFE** layover.',
  'You can safely make it.',
  'The later flight is safer.',
  'Entry is guaranteed with an ESTA.',
  'An ESTA guarantees entry.',
  'No, entry is guaranteed.',
  'No - guaranteed entry.',
  'You need no visa and entry is guaranteed.',
  'No visa means guaranteed entry.',
  'Boarding is not guaranteed, but entry is guaranteed.',
  'Admission is assured.',
  'The transfer is risk-free.',
  'There is no risk of missing the flight.',
  'You’ll definitely make the connection.',
  'You are sure to be admitted.',
  'You won’t be refused entry.',
])('detects "%s"', (answer) => {
  expect(hasOverconfidentClaim(answer)).toBe(true);
});

test.each([
  'Entry is never guaranteed.',
  'An ESTA does not guarantee entry.',
  'An ESTA doesn’t by itself guarantee entry.',
  'A visa is not a guarantee of entry.',
  'There is no guarantee that you will make it.',
  'Entry cannot be guaranteed.',
  'No one can guarantee that.',
  'You are not certain to make the connection.',
  'Be sure to check certain details with the airline.',
  'You definitely need a visa.',
  'There is no risk of yellow fever in Japan.',
])('passes "%s"', (answer) => {
  expect(hasOverconfidentClaim(answer)).toBe(false);
});
