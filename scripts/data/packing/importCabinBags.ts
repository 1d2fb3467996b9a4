import { compareStrings } from '../../../src/model/text';
import { CM_PER_INCH, GRAMS_PER_KG, GRAMS_PER_POUND } from '../../../src/model/units';
import type { CabinBagRecord } from '../../../src/reference/packing/cabinBags';
import { readCsv, readJson, writeDataset } from '../files';

const CARRY_FIT_DATE = '2026-05-29';

interface SourceWeight {
  kilograms?: number;
  pounds?: number;
}

interface CarryFitEntry {
  iata: string | null;
  airline: string;
  link: string;
  carryOn: {
    dimensions: { centimeters?: number | number[]; inches?: number | number[] };
    weight?: SourceWeight;
    isExtra?: boolean;
  };
  totalWeight?: SourceWeight;
}

type VilaneraColumn =
  | 'iata'
  | 'airline'
  | 'allowance_model'
  | 'cabin_bag_cm'
  | 'cabin_bag_weight_kg'
  | 'verified_on'
  | 'source_url';

function toGrams({ kilograms, pounds = 0 }: SourceWeight = {}): number {
  return Math.round(kilograms ? kilograms * GRAMS_PER_KG : pounds * GRAMS_PER_POUND);
}

function readCarryFit(sourceDirectory: string): CabinBagRecord[] {
  return readJson<CarryFitEntry[]>(
    sourceDirectory,
    'places/airlines/cabin-bags-carry-fit.json',
  ).flatMap(({ iata, airline, link, carryOn, totalWeight }): CabinBagRecord[] => {
    if (!iata) return [];
    const { centimeters, inches = [] } = carryOn.dimensions;
    const sizeCm = [centimeters ?? [inches].flat().map((side) => side * CM_PER_INCH)].flat();
    const maxWeightG = toGrams(carryOn.weight ?? totalWeight);
    const isFareDependent = carryOn.isExtra ?? false;
    return [
      [iata, airline, maxWeightG, sizeCm.map(Math.round), isFareDependent, link, CARRY_FIT_DATE],
    ];
  });
}

function readVilanera(sourceDirectory: string): CabinBagRecord[] {
  return readCsv<VilaneraColumn>(sourceDirectory, 'places/airlines/cabin-bags-vilanera.csv').map(
    (row) => [
      row.iata,
      row.airline,
      toGrams({ kilograms: Number(row.cabin_bag_weight_kg) }),
      row.cabin_bag_cm.split(' x ').map((side) => Math.round(Number(side))),
      row.allowance_model !== 'both_free',
      row.source_url,
      row.verified_on,
    ],
  );
}

export function importCabinBags(sourceDirectory: string): void {
  // Vilanera is the newer source, so its record replaces the other for the same airline.
  const records = [...readCarryFit(sourceDirectory), ...readVilanera(sourceDirectory)];
  const recordsByAirline = new Map(records.map((record) => [record[0], record]));
  writeDataset('packing/cabinBags.json', {
    title: 'Cabin bag allowances',
    sources: [
      {
        name: 'Vilanera hand-luggage size checker',
        url: 'https://vilanera.com/pages/hand-luggage-checker',
        licence: 'CC BY 4.0',
        credit: 'Data: Vilanera hand-luggage size checker (adapted)',
        dataDate: '2026-11-26',
      },
      {
        name: 'CarryFit',
        url: 'https://github.com/AxelUser/carry-fit',
        licence: 'MIT',
        credit: 'Adapted from CarryFit. Copyright (c) 2025 Aleksey Maltsev',
        dataDate: CARRY_FIT_DATE,
      },
    ],
    records: [...recordsByAirline.values()].sort(([left], [right]) => compareStrings(left, right)),
  });
}
