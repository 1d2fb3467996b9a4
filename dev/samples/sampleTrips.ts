import { addDays, addMonths, joinDateTime, type IsoDate } from '../../src/model/dates';
import type { Leg } from '../../src/model/leg';
import type { Trip } from '../../src/model/trip';
import { buildLeg, buildPassport, buildTrip } from './builders';

/** An airport, a number of days after the departure date, and a local time. */
type Stop = [airport: string, dayOffset: number, time: string];

function buildFlight(
  departDate: IsoDate,
  flightNo: string,
  from: Stop,
  to: Stop,
  overrides: Partial<Leg> = {},
): Leg {
  const getLocalTime = ([, dayOffset, time]: Stop): string =>
    joinDateTime(addDays(departDate, dayOffset), time);
  return buildLeg({
    flightNo,
    fromAirport: from[0],
    toAirport: to[0],
    depLocal: getLocalTime(from),
    arrLocal: getLocalTime(to),
    ...overrides,
  });
}

function buildDomesticWeekend(departDate: IsoDate): Trip {
  return buildTrip({
    id: 'sample-edinburgh',
    name: 'Edinburgh weekend',
    destAirport: 'EDI',
    departDate,
    returnDate: addDays(departDate, 2),
    passports: [],
    luggagePlan: 'carryOnOnly',
    activities: ['sightseeing'],
    legs: [
      buildFlight(departDate, 'BA1440', ['LHR', 0, '10:00'], ['EDI', 0, '11:25']),
      buildFlight(departDate, 'BA1457', ['EDI', 2, '18:10'], ['LHR', 2, '19:40']),
    ],
  });
}

function buildDualCitizenTrip(departDate: IsoDate): Trip {
  return buildTrip({
    id: 'sample-rome',
    name: 'Family in Rome',
    originAirport: 'JFK',
    destAirport: 'FCO',
    departDate,
    returnDate: addDays(departDate, 9),
    passports: [
      buildPassport({ nationality: 'US' }),
      buildPassport({ nationality: 'IT', isPrimary: false }),
    ],
    activities: ['sightseeing', 'formalEvent'],
  });
}

function buildTransitVisaTrip(departDate: IsoDate): Trip {
  const flightHome = buildFlight(departDate, 'AI102', ['JFK', 12, '11:30'], ['DEL', 13, '11:40']);
  const legs = [
    buildFlight(departDate, 'LH761', ['DEL', 0, '02:50'], ['FRA', 0, '07:45']),
    buildFlight(departDate, 'LH96', ['FRA', 0, '09:15'], ['MUC', 0, '10:10']),
    buildFlight(departDate, 'LH410', ['MUC', 0, '12:15'], ['JFK', 0, '15:25']),
    flightHome,
  ];
  const directLegs = [
    buildFlight(departDate, 'AI101', ['DEL', 0, '02:20'], ['JFK', 0, '07:55']),
    flightHome,
  ];
  return buildTrip({
    id: 'sample-new-york',
    name: 'New York conference',
    originAirport: 'DEL',
    destAirport: 'JFK',
    departDate,
    returnDate: addDays(departDate, 12),
    passports: [buildPassport({ nationality: 'IN' })],
    activities: ['business'],
    legs,
    options: [
      {
        id: 'via-germany',
        label: 'Via Germany',
        price: '68400',
        currency: 'INR',
        chosen: true,
        legs,
      },
      {
        id: 'direct',
        label: 'Direct',
        price: '84900',
        currency: 'INR',
        chosen: false,
        legs: directLegs,
      },
    ],
  });
}

function buildSeparateTicketsTrip(departDate: IsoDate): Trip {
  return buildTrip({
    id: 'sample-bangkok',
    name: 'One-way to Bangkok',
    type: 'oneWay',
    originAirport: 'MAN',
    destAirport: 'BKK',
    departDate,
    activities: ['beach', 'diving'],
    passports: [
      buildPassport({
        issueDate: addMonths(departDate, -115),
        expiryDate: addMonths(departDate, 5),
      }),
    ],
    legs: [
      buildFlight(departDate, 'EK18', ['MAN', 0, '13:10'], ['DXB', 1, '00:15'], {
        arrTerminal: '3',
        bagsThrough: false,
      }),
      buildFlight(departDate, 'TG518', ['DXB', 1, '02:45'], ['BKK', 1, '12:05'], {
        depTerminal: '1',
        bookingGroup: 'B',
      }),
    ],
  });
}

export function buildOpenJawTrip(departDate: IsoDate): Trip {
  const getLocalTime = (dayOffset: number, time: string): string =>
    joinDateTime(addDays(departDate, dayOffset), time);
  return buildTrip({
    id: 'sample-tokyo',
    name: 'Japan and Korea',
    departDate,
    returnDate: addDays(departDate, 20),
    activities: ['sightseeing', 'hiking'],
    legs: [
      buildFlight(departDate, 'AY1332', ['LHR', 0, '10:20'], ['HEL', 0, '15:15'], {
        depTerminal: '3',
        confirmation: 'SAMPLE',
      }),
      buildFlight(departDate, 'AY61', ['HEL', 0, '17:40'], ['HND', 1, '13:50'], {
        arrTerminal: '3',
        confirmation: 'SAMPLE',
      }),
      buildFlight(departDate, 'KE907', ['ICN', 20, '10:50'], ['LHR', 20, '16:30'], {
        depTerminal: '2',
        bookingGroup: 'B',
      }),
    ],
    bookings: [
      {
        id: 'tokyo-hotel',
        type: 'lodging',
        title: 'Hotel in Asakusa',
        start: getLocalTime(1, '16:00'),
        end: getLocalTime(12, '10:00'),
        zone: 'Asia/Tokyo',
        address: 'Asakusa, Taito City, Tokyo',
        confirmation: 'SAMPLE-1',
      },
      {
        id: 'ferry',
        type: 'transfer',
        title: 'Ferry to Busan',
        start: getLocalTime(13, '12:30'),
        zone: 'Asia/Tokyo',
        address: 'Hakata Port, Fukuoka',
      },
      {
        id: 'seoul-hotel',
        type: 'lodging',
        title: 'Guest house in Bukchon',
        start: getLocalTime(14, '15:00'),
        end: getLocalTime(20, '07:00'),
        zone: 'Asia/Seoul',
        address: 'Bukchon, Jongno-gu, Seoul',
        notes: 'Ask for the courtyard room.',
      },
    ],
    medications: [
      {
        id: 'pain-relief',
        name: 'Co-codamol 30/500',
        dosesPerDay: 2,
        bufferDays: 3,
        restricted: false,
      },
      { id: 'thyroid', name: 'Levothyroxine', dosesPerDay: 1, bufferDays: 7, restricted: false },
    ],
  });
}

/** The flight numbers and times are made up. */
export function buildSampleTrips(today: IsoDate): Trip[] {
  return [
    buildOpenJawTrip(addDays(today, 64)),
    buildDomesticWeekend(addDays(today, 98)),
    buildSeparateTicketsTrip(addDays(today, 120)),
    buildTransitVisaTrip(addDays(today, 150)),
    buildDualCitizenTrip(addDays(today, 200)),
  ];
}
