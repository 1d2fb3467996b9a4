import { groupBy } from '../../../src/model/collections';
import { addMonths } from '../../../src/model/dates';
import { citeAdvicePage } from '../../../src/reference/advicePage';
import { findOwnAdvice } from '../../../src/reference/entry/entryAdvice';
import type { EntryRule } from '../../../src/reference/entry/entryRules';
import { hasCode, type EntryTerms } from '../../../src/reference/entry/entryTerms';
import {
  decodeCell,
  findMatrixTerms,
  listPassportCountries,
} from '../../../src/reference/entry/visaMatrix';
import { readJson } from '../files';
import { citeSource, type Provenance } from './citations';
import { parseStatus } from './importMatrix';
import { LIST_NOTES } from './listNotes';

export interface NationalityList extends Provenance {
  id: string;
  destinations: [string, ...string[]];
  nationalities: string[];
  status: string;
  days: number | null;
  validUntil: string | null;
}

/** Free movement is cited to another page, and the six-month list is a passport rule. */
const NON_VISA_LIST_IDS = ['eea-free-movement', 'us-six-month-club'];

export function readNationalityLists(sourceDirectory: string): NationalityList[] {
  const path = 'entry/visa/nationality-lists.json';
  return readJson<{ lists: NationalityList[] }>(sourceDirectory, path).lists;
}

export function getList(lists: NationalityList[], listId: string): NationalityList {
  const list = lists.find(({ id }) => id === listId);
  if (!list) throw new Error(`No nationality list has id ${listId}`);
  return list;
}

/** Terms with no stay length take it from the passport's own advice, or else from the matrix. */
function addStayLength(terms: EntryTerms, nationality: string, destination: string): EntryTerms {
  const adviceCell = findOwnAdvice(nationality, destination)?.entry;
  const source = [
    terms,
    adviceCell && decodeCell(adviceCell),
    findMatrixTerms(nationality, destination),
  ].find((candidate) => candidate?.category === terms.category && candidate.maxStayDays);
  return { ...terms, maxStayDays: source?.maxStayDays };
}

/** Creates one rule for each distinct result of `getTerms`. */
function createRules(
  list: NationalityList,
  nationalities: string[],
  getTerms: (nationality: string) => EntryTerms,
): EntryRule[] {
  const groups = groupBy(nationalities, (nationality) =>
    JSON.stringify(addStayLength(getTerms(nationality), nationality, list.destinations[0])),
  );
  return [...groups].map(([serializedTerms, codes]) => ({
    id: list.id,
    destinations: list.destinations.join(' '),
    nationalities: codes.join(' '),
    validFrom: LIST_NOTES[list.id]?.validFrom,
    terms: JSON.parse(serializedTerms),
    citation: citeSource(list),
  }));
}

/** True when the passport's own government answers for every destination, over a year later. */
function hasNewerAdvice(list: NationalityList, nationality: string): boolean {
  const supersededAfter = addMonths(citeSource(list).reviewedOn, 12);
  return list.destinations.every((destination) => {
    const advice = findOwnAdvice(nationality, destination);
    return advice?.entry !== undefined && citeAdvicePage(advice.page).reviewedOn > supersededAfter;
  });
}

export function createListedRules(list: NationalityList): EntryRule[] {
  if (NON_VISA_LIST_IDS.includes(list.id)) return [];
  const note = LIST_NOTES[list.id];
  const listTerms: EntryTerms = {
    category: parseStatus(list.status)[0],
    maxStayDays: list.days ?? undefined,
    validUntil: list.validUntil ?? undefined,
    ...note?.terms,
  };
  const listedCodes = list.nationalities.filter((code) => !hasNewerAdvice(list, code));
  return [...(note?.variants ?? []), { terms: {} }].flatMap(({ nationalities, terms, ...limits }) =>
    createRules(list, nationalities?.split(' ') ?? listedCodes, () => ({
      ...listTerms,
      ...terms,
    })).map((rule) => ({ ...rule, ...limits })),
  );
}

/** A complete list decides everyone else. The matrix still says who is barred or applies online. */
export function createUnlistedRules(list: NationalityList, lists: NationalityList[]): EntryRule[] {
  const unlisted = LIST_NOTES[list.id]?.unlisted;
  if (!unlisted) return [];
  const [destination] = list.destinations;
  const listedCodes = lists
    .filter(
      ({ id, destinations }) => id !== 'us-six-month-club' && destinations.includes(destination),
    )
    .flatMap(({ nationalities }) => nationalities);
  const getMatrixCategory = (code: string): string | undefined =>
    findMatrixTerms(code, destination)?.category;
  const nationalities = listPassportCountries().filter(
    (code) =>
      code !== destination &&
      !listedCodes.includes(code) &&
      !hasCode(unlisted.except ?? '', code) &&
      getMatrixCategory(code) !== 'restricted',
  );
  return createRules(list, nationalities, (code) =>
    getMatrixCategory(code) === 'eVisa' ? { category: 'eVisa' } : unlisted.terms,
  ).map((rule) => ({ ...rule, id: `${list.id}-unlisted` }));
}

/** Korea asks every visa-free visitor for a K-ETA unless the passport is on its waiver list. */
export function createKoreanAuthorisationRules(waiverList: NationalityList): EntryRule[] {
  const nationalities = listPassportCountries().filter(
    (code) =>
      findMatrixTerms(code, 'KR')?.category === 'visaFree' &&
      !waiverList.nationalities.includes(code),
  );
  return createRules({ ...waiverList, id: 'kr-k-eta' }, nationalities, (code) => ({
    ...findMatrixTerms(code, 'KR'),
    category: 'authorisation',
    verifyNote: 'Our sources differ on whether this passport is exempt from the K-ETA.',
  }));
}
