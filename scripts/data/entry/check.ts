import { array, boolean, number, object, string, tuple } from 'yup';
import {
  createEnumField,
  createListField,
  dateField,
  textField,
} from '../../../src/model/schemaFields';
import { CARD_REQUIREMENTS } from '../../../src/reference/entry/arrivalCards';
import { PROOFS } from '../../../src/reference/entry/entryAdvice';
import { NOTICE_KINDS } from '../../../src/reference/entry/entryNotices';
import { ENTRY_CATEGORIES } from '../../../src/reference/entry/entryTerms';
import { findOfficialPage, PORTAL_KINDS } from '../../../src/reference/entry/portals';
import { findCountry } from '../../../src/reference/places/countries';
import { SCHENGEN_AREA } from '../../../src/reference/places/entryAreas';
import { advicePageField } from '../advice';
import { countryCodeField, reviewDateField, webUrlField, type SubjectCheck } from '../datasetCheck';

export { describeCoverage } from './coverage';

const countField = number().integer().min(0);
const sentenceField = string().matches(/^[A-Z].*\.$/);
const categoryField = createEnumField(ENTRY_CATEGORIES).notOneOf(['citizen', 'unknown']);
const cellField = tuple([categoryField, countField.defined()]);

const codeListField = textField.test({
  name: 'code-list',
  message: '${path} has a code that is not a bundled country: ${value}',
  skipAbsent: true,
  test: (codes) => codes.split(' ').every(findCountry),
});

const validityField = tuple([
  createEnumField(['arrival', 'exit']),
  countField.defined(),
  createEnumField(['day', 'month']),
]);

const citationField = object({
  sourceUrl: webUrlField,
  sourceName: textField.required(),
  reviewedOn: reviewDateField,
  isAgeUnknown: boolean(),
  basis: createEnumField(['official', 'secondHand']),
})
  .noUnknown()
  .defined();

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'entry/visaMatrix.json': tuple([
    countryCodeField.test(
      'official-page',
      '${path} has no official page to link to: ${value}',
      (code) => findOfficialPage(code) !== undefined,
    ),
    cellField.defined(),
    createListField(tuple([cellField.defined(), codeListField]).defined()),
  ]),
  'entry/entryRules.json': object({
    id: textField.required(),
    destinations: codeListField,
    nationalities: codeListField,
    validFrom: dateField.optional(),
    secondNationalities: codeListField.optional(),
    requiredPermit: object({
      countryCode: countryCodeField,
      kind: createEnumField(['visa', 'residence']),
    }),
    isForLongerStay: boolean(),
    terms: object({
      category: categoryField,
      scheme: string(),
      maxStayDays: countField,
      isStayUnconfirmed: boolean(),
      validUntil: dateField.optional(),
      condition: sentenceField,
      verifyNote: sentenceField,
      isFreeStamp: boolean(),
      bindsVisaHolders: boolean(),
    })
      .noUnknown()
      .defined(),
    citation: citationField,
  }).noUnknown(),
  'entry/entryAdvice.json': object({
    country: countryCodeField,
    page: advicePageField,
    entry: cellField,
    validity: validityField,
    validUntil: dateField.optional(),
    issuedWithinYears: countField,
    blankPages: countField,
    proofs: array(createEnumField(PROOFS)),
  }).noUnknown(),
  'entry/portals.json': object({
    area: textField.test(
      'entry-area',
      '${path} is not an entry area: ${value}',
      (area) => area === SCHENGEN_AREA || findCountry(area) !== undefined,
    ),
    kind: createEnumField(PORTAL_KINDS),
    url: webUrlField,
    scheme: string(),
    timing: sentenceField,
    isContractor: boolean(),
  }).noUnknown(),
  'entry/arrivalCards.json': object({
    country: countryCodeField,
    name: textField.required(),
    requirement: createEnumField(CARD_REQUIREMENTS),
    url: webUrlField,
    opensHoursBefore: countField,
    closesHoursBefore: countField,
    isForVisitorsOnly: boolean(),
    note: sentenceField,
    citation: citationField,
  }).noUnknown(),
  'entry/entryNotices.json': object({
    kind: createEnumField(NOTICE_KINDS),
    destinations: codeListField,
    exemptNationalities: codeListField.optional(),
    text: sentenceField.required(),
    validity: validityField,
    citation: citationField,
  }).noUnknown(),
  'entry/nationalities.json': tuple([countryCodeField, textField.required()]),
};
