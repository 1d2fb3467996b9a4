import { array, boolean, number, object, tuple } from 'yup';
import { isCitationOutdated } from '../../../src/model/citationAge';
import { removeDuplicates, sumBy } from '../../../src/model/collections';
import type { IsoDate } from '../../../src/model/dates';
import { createEnumField, createListField, textField } from '../../../src/model/schemaFields';
import { citeAdvicePage } from '../../../src/reference/advicePage';
import { HEALTH_TOPICS, type HealthTopicRecord } from '../../../src/reference/health/healthTopics';
import {
  ALL_MEDICINES,
  CONTROLLED_MEDICINES,
  RULE_EFFECTS,
  type CountryMedicationRules,
} from '../../../src/reference/health/medicationRules';
import { SUBSTANCE_CLASSES, type SubstanceRecord } from '../../../src/reference/health/substances';
import { CERTIFICATE_SCOPES } from '../../../src/reference/health/yellowFever';
import { advicePageField } from '../advice';
import { countryCodeField, readRecords, webUrlField, type SubjectCheck } from '../datasetCheck';

const substances = readRecords<SubstanceRecord>('health/substances.json');
const ruleTargets = [
  ALL_MEDICINES,
  CONTROLLED_MEDICINES,
  ...SUBSTANCE_CLASSES,
  ...substances.map(([name]) => name),
];

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'health/yellowFever.json': object({
    country: countryCodeField,
    scope: createEnumField(CERTIFICATE_SCOPES),
    hasRisk: boolean(),
    countsTransit: boolean(),
    namedCountries: array(countryCodeField),
    uncertainCountries: array(countryCodeField),
    page: advicePageField,
  }),
  'health/healthTopics.json': tuple([
    countryCodeField,
    createListField(createEnumField(HEALTH_TOPICS)),
    advicePageField,
  ]),
  'health/substances.json': tuple([
    textField.required(),
    createEnumField(SUBSTANCE_CLASSES),
    createListField(textField.required()),
  ]),
  'health/medicationRules.json': object({
    country: countryCodeField,
    authorityUrl: webUrlField.optional(),
    rules: createListField(
      object({
        effect: createEnumField(RULE_EFFECTS),
        targets: createListField(createEnumField(ruleTargets)).min(1),
        text: textField.required(),
        maxSupplyDays: number().positive(),
        exemptsAirside: boolean(),
        page: advicePageField,
      }),
    ),
  }),
};

export function describeCoverage(today: IsoDate): string[] {
  const topicRecords = readRecords<HealthTopicRecord>('health/healthTopics.json');
  const countries = readRecords<CountryMedicationRules>('health/medicationRules.json').filter(
    ({ rules }) => rules.length > 0,
  );
  const citations = countries.flatMap(({ rules }) => rules.map(({ page }) => citeAdvicePage(page)));
  const outdatedCount = citations.filter((citation) => isCitationOutdated(citation, today)).length;
  const nameCount = sumBy(substances, ([, , aliases]) => aliases.length + 1);
  return [
    `notes for ${removeDuplicates(topicRecords.map(([country]) => country)).length} places, all from official texts`,
    `${citations.length} medication rules for ${countries.length} places, all from official texts, ${outdatedCount} more than a year old`,
    `${nameCount} model-labelled names of ${substances.length} substances`,
  ];
}
