import fc from 'fast-check';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { buildPrivateTrip } from '../../../test/support/askFixtures';
import { buildContext } from '../../../test/support/planContext';
import { EMPTY_PROFILE } from '../../model/profile';
import { redactQuestion } from './redaction';

function redactWithName(name, question, trip = buildTrip()) {
  return redactQuestion(question, trip, buildContext({ profile: { ...EMPTY_PROFILE, name } }));
}

function buildLegs(confirmation) {
  const times = { depLocal: '2027-06-10T09:00', arrLocal: '2027-06-11T07:00' };
  return [buildLeg({ fromAirport: 'LHR', toAirport: 'HND', ...times, confirmation })];
}

function redactWithConfirmation(confirmation, question) {
  return redactQuestion(question, buildTrip({ legs: buildLegs(confirmation) }), buildContext());
}

test('reports each kind that it removed', () => {
  const question = 'I am Zoë Müller, booking K7QX2P, hotel 4412.998.120, policy TRV-2027-88123.';

  expect(redactWithName('Zoë Müller', question, buildPrivateTrip())).toEqual({
    text: 'I am [removed], booking [removed], hotel [removed], policy [removed].',
    redactions: ['name', 'confirmation', 'policyRef'],
  });
});

test('leaves any text unchanged when nothing is saved', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (question) => {
      expect(redactWithName('', question)).toEqual({ text: question, redactions: [] });
    }),
  );
});

describe('references', () => {
  test.each([
    ['K7QX2P', 'Is k7qx2p changeable?', 'Is [removed] changeable?'],
    ['K7QX2P', '✈️😀 PNRK7QX2P', '✈️😀 PNR[removed]'],
    ['K7QX2P', '予約Ｋ７ＱＸ２Ｐです', '予約[removed]です'],
    ['4412.998.120', 'Ref 4412 998‑120 and 4412998120', 'Ref [removed] and [removed]'],
    ['XKJHGF / 125-4412998120', 'Ticket 1254412998120, xkjhgf', 'Ticket [removed], [removed]'],
    ['A-12', 'Room a12 or gate A123?', 'Room [removed] or gate A123?'],
    ['ONNECT', 'Is my connection long?', 'Is my connection long?'],
    ['N/A', 'Is the answer n/a?', 'Is the answer n/a?'],
    ['(.*)', 'Any visa?', 'Any visa?'],
  ])('with %s saved, "%s" becomes "%s"', (confirmation, question, expectedText) => {
    expect(redactWithConfirmation(confirmation, question).text).toBe(expectedText);
  });

  test('removes any code, in any letter case and with any separator', () => {
    const codes = fc.stringMatching(/^[A-Z0-9]{5,11}[0-9]$/);
    const separators = fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u200b', '\n');

    fc.assert(
      fc.property(codes, separators, (code, separator) => {
        const question = `(${[...code.toLowerCase()].join(separator)})`;
        expect(redactWithConfirmation(code, question).text).toBe('([removed])');
      }),
    );
  });

  test('removes a confirmation saved in an option of another trip', () => {
    const option = { id: 'option-1', legs: buildLegs('ZZ91AB') };
    const savedTrips = [buildTrip({ id: 'trip-2', options: [option] })];

    const { text } = redactQuestion('About ZZ91AB', buildTrip(), buildContext({ savedTrips }));

    expect(text).toBe('About [removed]');
  });
});

describe('name', () => {
  test.each([
    ['Zoë Müller', 'Ticket says zoe muller', 'Ticket says [removed]'],
    ['Zoë Müller', 'Ticket says MUELLER/ZOE', 'Ticket says [removed]'],
    ['Zoë Müller', 'Is Zoe\u0308’s visa enough?', 'Is [removed]’s visa enough?'],
    ["Sean O'Brien", 'Is OBRIEN or O’Brien right?', 'Is [removed] or [removed] right?'],
    ['Li Wu', 'Does Wu Li have a limit?', 'Does [removed] have a limit?'],
    ['王小明', '我是王小明吗', '我是[removed]吗'],
    ['Ιάσονας', 'Για ΙΑΣΟΝΑΣ', 'Για [removed]'],
    ['Isa Khan', 'What is a visa?', 'What is a visa?'],
    ['Will May', 'Will I need a visa in May?', 'Will I need a visa in May?'],
    ['Will May', 'Can Will May board?', 'Can [removed] board?'],
    ['Will', 'My name is Will. Will it rain?', 'My name is [removed]. Will it rain?'],
  ])('with %s saved, "%s" becomes "%s"', (name, question, expectedText) => {
    expect(redactWithName(name, question).text).toBe(expectedText);
  });

  test.each([
    ['AMM', 'A visa for Jordan?'],
    ['HND', 'A visa for [removed]?'],
  ])('a name that is also a country, on a trip to %s, gives "%s"', (destAirport, expectedText) => {
    const trip = buildTrip({ destAirport });

    expect(redactWithName('Jordan Lee', 'A visa for Jordan?', trip).text).toBe(expectedText);
  });
});
