import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildPrivateTrip } from '../../../test/support/askFixtures';
import { listSuggestedQuestions } from './questions';

describe('suggested questions', () => {
  test('name the destination, the connection and the transit country', () => {
    expect(listSuggestedQuestions(buildPrivateTrip(), [])).toEqual([
      'Do I need a visa for Japan?',
      'What should I know about my connection in Helsinki?',
      'Do I need a transit visa for Finland?',
      'How long must my passport be valid for Japan?',
    ]);
  });

  test('leave out one that was asked', () => {
    const question = 'Do I need a visa for Japan?';

    expect(listSuggestedQuestions(buildTrip(), [question])).not.toContain(question);
  });

  test('mention no visa or passport on a domestic trip', () => {
    const questions = listSuggestedQuestions(buildTrip({ destAirport: 'EDI' }), []);

    expect(questions[0]).toBe('Which ID do I need for this flight?');
    expect(questions.join()).not.toMatch(/visa|passport/);
  });

  test('offer a dual citizen of the destination the passport choice and no visa', () => {
    const passports = [buildPassport({ nationality: 'US' }), buildPassport({ nationality: 'IT' })];

    const questions = listSuggestedQuestions(buildTrip({ destAirport: 'FCO', passports }), []);

    expect(questions[0]).toBe('Which passport should I use for Italy?');
    expect(questions.join()).not.toContain('visa');
  });
});
