import { compareStrings } from '../../../src/model/text';
import type { DataSource } from '../../../src/reference/dataset';
import {
  PAYMENT_HABITS,
  type PaymentRecord,
  type TippingRecord,
} from '../../../src/reference/money/customs';
import type { RoamingRecord } from '../../../src/reference/money/roaming';
import { listCountries } from '../../../src/reference/places/countries';
import { writeDataset } from '../files';
import { COUNTRIES_BY_HABIT, PAYMENT_NOTES } from './paymentLabels';
import { TIPPING_LABELS } from './tippingLabels';

const MODEL_LABELLED: DataSource = {
  name: 'Model-labelled general guidance, with no official source',
  licence: 'Runup’s own',
};

/** Parts of the EU that have their own country code. */
const EU_TERRITORIES = ['AX', 'GF', 'GP', 'MF', 'MQ', 'RE', 'YT'];
const EEA_MEMBERS = ['IS', 'LI', 'NO'];
/** In the roaming area since 1 January 2026. */
const ROAMING_PARTNERS = ['MD', 'UA'];

function writeCountryDataset(
  fileName: string,
  title: string,
  records: [string, ...unknown[]][],
): void {
  writeDataset(`money/${fileName}`, {
    title,
    sources: [MODEL_LABELLED],
    records: records.sort(([left], [right]) => compareStrings(left, right)),
  });
}

export function importTipping(): void {
  const records = TIPPING_LABELS.flatMap(([countryCodes, ...fields]) =>
    countryCodes.split(' ').map((code): TippingRecord => [code, ...fields]),
  );
  writeCountryDataset('tipping.json', 'Tipping customs', records);
}

function listPaymentNotes(countryCode: string): string[] {
  return PAYMENT_NOTES.filter(([codes]) => codes.split(' ').includes(countryCode)).map(
    ([, note]) => note,
  );
}

export function importPayments(): void {
  const records = PAYMENT_HABITS.flatMap((habit) =>
    COUNTRIES_BY_HABIT[habit]
      .flatMap((countryCodes) => countryCodes.split(' '))
      .map((code): PaymentRecord => [code, habit, listPaymentNotes(code)]),
  );
  writeCountryDataset('payments.json', 'Paying by card or cash', records);
}

export function importRoamingArea(): void {
  const euMembers = listCountries()
    .filter(({ isEuMember }) => isEuMember)
    .map(({ code }) => code);
  writeCountryDataset('roaming.json', 'EU roaming area', [
    ...[...euMembers, ...EU_TERRITORIES].map((code): RoamingRecord => [code, 'eu']),
    ...EEA_MEMBERS.map((code): RoamingRecord => [code, 'eea']),
    ...ROAMING_PARTNERS.map((code): RoamingRecord => [code, 'partner']),
  ]);
}
