import { buildLeg, buildTrip } from '../../dev/samples/builders';
import type { ChatMessage, TripSummary } from '../../src/model/chat';
import { EMPTY_INSURANCE } from '../../src/model/health';
import type { Trip } from '../../src/model/trip';

/** London to Tokyo by way of Helsinki, with every kind of value that Ask must not send. */
export function buildPrivateTrip(overrides: Partial<Trip> = {}): Trip {
  const ticket = { flightNo: 'AY1332', confirmation: 'K7QX2P', depTerminal: '3' };
  return buildTrip({
    legs: PRIVATE_TRIP_SUMMARY.legs.map(({ from, to, dep, arr }) =>
      buildLeg({ ...ticket, fromAirport: from, toAirport: to, depLocal: dep, arrLocal: arr }),
    ),
    bookings: [
      {
        id: 'booking-1',
        type: 'lodging',
        title: 'Test Hotel',
        start: '2027-06-11',
        zone: 'Asia/Tokyo',
        confirmation: '4412.998.120',
        notes: 'Door code 4821',
      },
    ],
    insurance: { ...EMPTY_INSURANCE, insurer: 'Test Insurer', policyRef: 'TRV-2027-88123' },
    ...overrides,
  });
}

export const PRIVATE_TRIP_SUMMARY: TripSummary = {
  destination: 'HND',
  departDate: '2027-06-10',
  returnDate: '2027-06-20',
  nationalities: ['GB'],
  legs: [
    { from: 'LHR', to: 'HEL', dep: '2027-06-10T10:20', arr: '2027-06-10T15:15' },
    { from: 'HEL', to: 'HND', dep: '2027-06-10T18:30', arr: '2027-06-11T13:50' },
  ],
};

export function buildExchange(number: number, answerText = `Answer ${number}`) {
  const buildMessage = (role: ChatMessage['role'], text: string): ChatMessage => ({
    id: `${role}-${number}`,
    role,
    text,
    sources: [],
    createdAt: '2027-01-08T12:00:00.000Z',
  });
  return {
    question: buildMessage('user', `Question ${number}`),
    answer: buildMessage('assistant', answerText),
  };
}

/** The exchanges are numbered from 1. */
export function buildChat(exchangeCount: number, answerText?: string): ChatMessage[] {
  return Array.from({ length: exchangeCount }, (_, index) =>
    Object.values(buildExchange(index + 1, answerText)),
  ).flat();
}
