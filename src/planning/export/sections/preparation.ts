import { groupBy } from '../../../model/collections';
import { formatWeekdayDate } from '../../../model/dateFormat';
import { BAG_LABELS } from '../../../model/packing';
import { formatList, removeEmptyParts } from '../../../model/text';
import { formatBagWeight, type Units } from '../../../model/units';
import { getCountryName } from '../../../reference/places/countries';
import { listMoneyFacts } from '../../money/facts';
import { listBagLoads, type BagLoad } from '../../packing/bagWeights';
import { formatQuantity, type PackingEntry } from '../../packing/packingList';
import { getPackingPlan } from '../../packing/packingPlan';
import { PLUG_ADVICE, VOLTAGE_ADVICE, type PowerCheck } from '../../packing/power';
import { MILESTONE_LABELS } from '../../timeline/milestones';
import { type DocumentGroup, type DocumentRow } from '../documentModel';
import type { RedactedPlan } from '../redactPlan';

export function listTaskGroups({ tasks }: RedactedPlan): DocumentGroup[] {
  return [...groupBy(tasks, (task) => task.milestone)].map(([milestone, milestoneTasks]) => ({
    heading: MILESTONE_LABELS[milestone],
    rows: milestoneTasks.map(({ title, reason, date, done, isLate }) => ({
      isChecked: done,
      label: `${formatWeekdayDate(date)}${isLate ? ' (late)' : ''}`,
      title,
      details: removeEmptyParts([reason]),
    })),
  }));
}

function toPackingRow(entry: PackingEntry): DocumentRow {
  const quantity = formatQuantity(entry);
  return { isChecked: entry.packed, title: quantity ? `${entry.name} (${quantity})` : entry.name };
}

function toBagGroup({ bag, entries, totalG, allowanceG }: BagLoad, units: Units): DocumentGroup {
  const weight = `${formatBagWeight(totalG, units)} of ${formatBagWeight(allowanceG, units)}`;
  return {
    heading: `${BAG_LABELS[bag]} · about ${weight}`,
    isCompact: true,
    rows: entries.map(toPackingRow),
  };
}

function listPowerRows({ countryCode, plugFit, voltageMatch }: PowerCheck): DocumentRow[] {
  const label = getCountryName(countryCode);
  return [PLUG_ADVICE[plugFit], VOLTAGE_ADVICE[voltageMatch]]
    .filter((advice) => advice !== undefined)
    .map(({ status, title, reason }) => ({ label, status, title, details: [reason] }));
}

export function listPackingGroups({ trip, context }: RedactedPlan, units: Units): DocumentGroup[] {
  const { powerChecks, laundryDays } = getPackingPlan(trip, context);
  const washDates = formatList(laundryDays.map(({ date }) => formatWeekdayDate(date)));
  return [
    ...listBagLoads(trip, context).map((load) => toBagGroup(load, units)),
    { heading: 'Plugs and voltage', rows: powerChecks.flatMap(listPowerRows) },
    { heading: 'Laundry', rows: washDates ? [{ label: 'Wash on', title: washDates }] : [] },
  ];
}

export function listMoneyGroups({ trip, context }: RedactedPlan): DocumentGroup[] {
  const facts = listMoneyFacts(trip, context);
  return [{ rows: facts.map(({ label, value }) => ({ title: label, details: [value] })) }];
}
