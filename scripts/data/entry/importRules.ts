import type { DataSource } from '../../../src/reference/dataset';
import { ADVICE_SOURCES } from '../advice';
import { writeDataset } from '../files';
import { SECONDARY_SOURCE } from './citations';
import { readCorrectionRules } from './correctionRules';
import {
  createKoreanAuthorisationRules,
  createListedRules,
  createUnlistedRules,
  getList,
  readNationalityLists,
} from './listRules';
import { createAdviceRules, createPriorityRules } from './specialRules';

const SOURCES: DataSource[] = [
  {
    name: 'GOV.UK visa checker',
    url: 'https://github.com/alphagov/smart-answers',
    licence: 'MIT',
    credit: 'Crown copyright (Government Digital Service)',
    dataDate: '2026-08-21',
  },
  {
    name: "Canada's Immigration and Refugee Protection Regulations",
    url: 'https://github.com/justicecanada/laws-lois-xml',
    licence: ADVICE_SOURCES.ca.licence,
    credit: ADVICE_SOURCES.ca.credit,
    dataDate: '2026-06-14',
  },
  {
    name: 'EU Regulation 2018/1806',
    url: 'http://data.europa.eu/eli/reg/2018/1806/oj',
    licence: 'Facts only',
    credit: '© European Union',
    dataDate: '2023-05-15',
  },
  {
    name: 'China visa-free entry data',
    url: 'https://github.com/zipengbo/china-visa-free-data',
    licence: 'CC BY 4.0',
    credit:
      'Data: China Easy Mode (https://chinaeasymode.com) — China visa-free entry data, CC BY 4.0',
    dataDate: '2026-10-18',
  },
  {
    name: 'visa-free-dataset updates log',
    url: 'https://github.com/visualpharm/visa-free-dataset',
    licence: 'MIT',
    dataDate: '2026-06-14',
  },
  ADVICE_SOURCES.uk,
  ADVICE_SOURCES.ca,
  ADVICE_SOURCES.us,
  ADVICE_SOURCES.au,
  SECONDARY_SOURCE,
];

export function importRules(sourceDirectory: string): void {
  const lists = readNationalityLists(sourceDirectory);
  writeDataset('entry/entryRules.json', {
    title: 'Visa rules by nationality',
    sources: SOURCES,
    records: [
      ...createPriorityRules(lists),
      ...lists.flatMap(createListedRules),
      ...lists.flatMap((list) => createUnlistedRules(list, lists)),
      ...createKoreanAuthorisationRules(getList(lists, 'kr-k-eta-waived')),
      ...readCorrectionRules(sourceDirectory),
      ...createAdviceRules(),
    ],
  });
}
