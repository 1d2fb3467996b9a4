import { formatDuration } from '../../model/dateFormat';
import { formatCount } from '../../model/text';
import type { Criterion } from '../../planning/compare/comparison';
import { SEPARATE_TICKET_WEIGHT, type OptionScore } from '../../planning/compare/optionScore';
import { formatPrice } from '../../planning/compare/prices';
import { TIGHT_LABEL } from '../../planning/flights/connection';
import { isTight } from '../../planning/flights/estimate';

export interface TableRow {
  label: string;
  criterion?: Criterion;
  getValue: (score: OptionScore) => string | undefined;
  listDetails?: (score: OptionScore) => string[];
}

function describeStops({ option, check, isRanked }: OptionScore): string {
  if (option.legs.length === 0) return 'No flights yet';
  if (!isRanked) return 'Check times';
  return check.connections.length === 0 ? 'Direct' : formatCount(check.connections.length, 'stop');
}

function listComplexityParts({ complexity, isRanked }: OptionScore): string[] {
  if (!isRanked) return [];
  const additions: [points: number, label: string][] = [
    [complexity.separateTicketCount * SEPARATE_TICKET_WEIGHT, 'separate tickets'],
    [complexity.airportChangeCount, 'airport change'],
    [complexity.transitVisaCount, 'transit visa'],
  ];
  return [
    formatCount(complexity.legCount, 'flight'),
    ...additions.flatMap(([points, label]) => (points > 0 ? `+${points} ${label}` : [])),
  ];
}

export const TABLE_ROWS: TableRow[] = [
  {
    label: 'Total time',
    criterion: 'fastest',
    getValue: ({ check }) =>
      check.totalMinutes === undefined ? undefined : formatDuration(check.totalMinutes),
    listDetails: (score) => [describeStops(score)],
  },
  {
    label: 'Price',
    criterion: 'cheapest',
    getValue: ({ option }) =>
      option.price ? formatPrice(option.price, option.currency) : undefined,
  },
  {
    label: 'Complexity',
    criterion: 'simplest',
    getValue: ({ complexity, isRanked }) => (isRanked ? String(complexity.total) : undefined),
    listDetails: listComplexityParts,
  },
  {
    label: 'Actions',
    getValue: ({ actionCount, isRanked }) => (isRanked ? String(actionCount) : undefined),
    listDetails: ({ check }) =>
      check.connections.some(({ estimate }) => isTight(estimate)) ? [TIGHT_LABEL] : [],
  },
];
