import type { Finding } from '../../../model/finding';
import type { Trip } from '../../../model/trip';
import { listConnectionFindings } from '../../flights/findings';
import { listHealthFindings, listMedicationFindings } from '../../health/findings';
import { toFindingRow, type DocumentGroup, type DocumentRow } from '../documentModel';
import { createPassportDateMasker } from '../privateText';
import type { RedactedPlan } from '../redactPlan';

function toMaskedRows(findings: readonly Finding[], trip: Trip): DocumentRow[] {
  const maskDates = createPassportDateMasker(trip);
  return findings.map((finding) =>
    toFindingRow({
      ...finding,
      title: maskDates(finding.title),
      reason: maskDates(finding.reason),
    }),
  );
}

export function listConnectionGroups({ trip, context }: RedactedPlan): DocumentGroup[] {
  return [{ rows: toMaskedRows(listConnectionFindings(trip, context), trip) }];
}

export function listHealthGroups({ trip, context }: RedactedPlan): DocumentGroup[] {
  const { insurer, policyRef, assistancePhone } = trip.insurance;
  const policyRows = [
    { label: 'Insurer', title: insurer },
    { label: 'Policy reference', title: policyRef },
    { label: 'Assistance line', title: assistancePhone },
  ];
  return [
    { heading: 'Policy', rows: policyRows.filter(({ title }) => title !== '') },
    { heading: 'Medicine rules', rows: listMedicationFindings(trip, context).map(toFindingRow) },
    { heading: 'Health notes', rows: listHealthFindings(trip, context).map(toFindingRow) },
  ];
}
