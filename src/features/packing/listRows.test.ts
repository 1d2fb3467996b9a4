import { buildParisWeekend, checkItem } from '../../../test/support/packing';
import { buildContext } from '../../../test/support/planContext';
import { getBagLoads } from '../../planning/packing/bagWeights';
import { buildRows, getGroupKey, listFinishedGroupKeys, resolveDrop } from './listRows';

const load = getBagLoads(buildParisWeekend(), buildContext()).carry;
const HEALTH_KEY = getGroupKey({ bag: 'carry', category: 'health' });

function dropPhone(targetKey: string, collapsedKeys: string[] = [], offset = 0) {
  const rows = buildRows(load, collapsedKeys);
  const findRowIndex = (key: string) => rows.findIndex((row) => row.key === key);
  const group = resolveDrop(
    rows,
    load.entries,
    findRowIndex('phone'),
    findRowIndex(targetKey) + offset,
  );
  return { category: group?.category, ids: group?.entries.map(({ id }) => id) };
}

test('a drop further down the same group follows the row it was dropped on', () => {
  expect(dropPhone('power-bank').ids?.slice(1)).toEqual([
    'phone-charger',
    'power-bank',
    'phone',
    'headphones',
  ]);
});

test('a drop in another group moves the item to that category', () => {
  expect(dropPhone('painkillers')).toEqual({ category: 'health', ids: ['phone', 'painkillers'] });
});

test('a drop under a folded header keeps the hidden items', () => {
  expect(dropPhone(HEALTH_KEY, [HEALTH_KEY], 1).ids).toEqual(['phone', 'painkillers']);
});

test('a drop above the first header goes to the top of the first group', () => {
  const { category, ids } = dropPhone(getGroupKey({ bag: 'carry', category: 'documents' }));
  expect([category, ids?.[0]]).toEqual(['documents', 'phone']);
});

test('only a fully packed group counts as finished', () => {
  const trip = checkItem(checkItem(buildParisWeekend(), 'Painkillers'), 'Phone');
  expect(listFinishedGroupKeys(getBagLoads(trip, buildContext()).carry.entries)).toEqual([
    HEALTH_KEY,
  ]);
});
