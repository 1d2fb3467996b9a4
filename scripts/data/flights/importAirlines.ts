import { compareStrings } from '../../../src/model/text';
import type { AirlineRecord } from '../../../src/reference/flights/airlines';
import { readCsv, writeDataset } from '../files';

type Column = 'iata' | 'icao' | 'name' | 'flight_frequency';

/** Model-labelled: codes that the source lacks, mistypes or still gives to a former owner. */
const AIRLINE_OVERRIDES: AirlineRecord[] = [
  ['F9', 'FFT', 'Frontier Airlines'],
  ['RX', 'RXI', 'Riyadh Air'],
  ['ZG', 'TZP', 'ZIPAIR'],
];

/** Leaves out alliances ("*A"), booking systems ("1A") and codes with no sign of an operator. */
function isAirline({ iata, icao, name, flight_frequency }: Record<Column, string>): boolean {
  return /^[A-Z2-9][A-Z0-9]$/.test(iata) && name !== '' && (icao !== '' || flight_frequency !== '');
}

export function importAirlines(sourceDirectory: string): void {
  const records = readCsv<Column>(sourceDirectory, 'places/airlines/airlines.csv')
    .filter(isAirline)
    // Ascending, so that the busier of two airlines with one code overwrites the other below.
    .sort((left, right) => Number(left.flight_frequency) - Number(right.flight_frequency))
    .map(({ iata, icao, name }): AirlineRecord => [iata, icao, name]);
  const recordsByIata = new Map(
    [...records, ...AIRLINE_OVERRIDES].map((record) => [record[0], record]),
  );
  writeDataset('flights/airlines.json', {
    title: 'Airline names',
    sources: [
      {
        name: 'OpenTravelData',
        url: 'https://github.com/opentraveldata/opentraveldata',
        licence: 'CC BY 4.0',
        credit: 'Adapted from OpenTravelData',
        dataDate: '2026-07-21',
      },
    ],
    records: [...recordsByIata.values()].sort((left, right) => compareStrings(left[0], right[0])),
  });
}
