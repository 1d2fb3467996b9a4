import { array, object, string, tuple } from 'yup';
import { sumBy } from '../../../src/model/collections';
import {
  createEnumField,
  createListField,
  numberField,
  textField,
} from '../../../src/model/schemaFields';
import {
  EMERGENCY_SERVICES,
  type EmergencyNumberRecord,
} from '../../../src/reference/emergency/emergencyNumbers';
import {
  FIELD_SEPARATOR,
  MISSION_KIND_LABELS,
  MISSION_SOURCES,
  WEBSITE_PLACEHOLDER,
  type CityRecord,
} from '../../../src/reference/emergency/missions';
import { findCountry } from '../../../src/reference/places/countries';
import { advicePageField } from '../advice';
import { countryCodeField, readRecords, webUrlField, type SubjectCheck } from '../datasetCheck';

const INTERNATIONAL_PHONE_PATTERN = /^\+\d[\d ]+$/;

const lineTupleField = tuple([
  createEnumField(EMERGENCY_SERVICES),
  textField.matches(/^[+(]?\d[\d )]+$/),
  textField,
]);

const lineField = array(textField).test(
  'emergency-line',
  '${path} is not [service, phone, note?]',
  ([service, phone, note = ''] = []) => lineTupleField.isValidSync([service, phone, note]),
);

function isValidMissionEntry(entry: string): boolean {
  const [key = '', , phone, source = 'wikidata', , afterHoursPhone] = entry.split(FIELD_SEPARATOR);
  return (
    findCountry(key.slice(0, 2)) !== undefined &&
    key.slice(2) in MISSION_KIND_LABELS &&
    source in MISSION_SOURCES &&
    [phone, afterHoursPhone].every((text) => !text || INTERNATIONAL_PHONE_PATTERN.test(text))
  );
}

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'emergency/emergencyNumbers.json': object({
    country: countryCodeField,
    lines: createListField(lineField),
    conflicts: array(lineField),
    caveat: string(),
    pages: createListField(advicePageField).min(1),
  }),
  'emergency/missions.json': tuple([
    countryCodeField,
    textField,
    createListField(numberField.integer()),
    createListField(textField.test('entry', '${path} is malformed: ${value}', isValidMissionEntry)),
  ]),
  'emergency/missionWebsites.json': tuple([
    countryCodeField,
    textField.test('pattern', '${path} is not a URL pattern: ${value}', (pattern) =>
      webUrlField.isValidSync(pattern.replace(WEBSITE_PLACEHOLDER, 'example')),
    ),
  ]),
  'emergency/accreditations.json': tuple([
    countryCodeField,
    object().test('country-codes', '${path} has a code that is not a bundled country', (hosts) =>
      Object.entries(hosts).flat().join(' ').split(' ').every(findCountry),
    ),
  ]),
  'emergency/ministries.json': object({
    country: countryCodeField,
    directoryUrl: webUrlField,
    phone: string().matches(INTERNATIONAL_PHONE_PATTERN),
    phoneNote: string(),
  }),
  'emergency/ukConsularPages.json': tuple([countryCodeField, textField.matches(/^\S+$/)]),
};

export function describeCoverage(): string[] {
  const numbers = readRecords<EmergencyNumberRecord>('emergency/emergencyNumbers.json');
  const cities = readRecords<CityRecord>('emergency/missions.json');
  const conflictCount = numbers.filter(({ conflicts }) => conflicts).length;
  return [
    `numbers or advice for ${numbers.length} places, ${conflictCount} with conflicting sources`,
    `${sumBy(cities, ([, , , entries]) => entries.length)} embassies and consulates`,
  ];
}
