import type { Finding } from '../../../model/finding';
import { listDocumentFindings } from '../../documents/findings';
import { listConnectionFindings } from '../../flights/findings';
import { listCoverageItems, listInsuranceFindings } from '../../health/coverage';
import { listHealthFindings, listMedicationFindings } from '../../health/findings';
import { toFindingRow, type DocumentGroup, type DocumentRow } from '../documentModel';
import { getPassportDateFilter } from '../passportDates';
import type { RedactedPlan } from '../redactPlan';

function toRedactedRows(findings: Finding[], { trip, context }: RedactedPlan): DocumentRow[] {
  const removePassportDates = getPassportDateFilter(trip, context);
  return findings.map((finding) =>
    toFindingRow({ ...finding, reason: removePassportDates(finding.reason) }),
  );
}

export function listDocumentGroups(plan: RedactedPlan): DocumentGroup[] {
  return [{ rows: toRedactedRows(listDocumentFindings(plan.trip, plan.context), plan) }];
}

export function listConnectionGroups(plan: RedactedPlan): DocumentGroup[] {
  return [{ rows: toRedactedRows(listConnectionFindings(plan.trip, plan.context), plan) }];
}

export function listHealthGroups({ trip, context }: RedactedPlan): DocumentGroup[] {
  const { insurer, policyRef, assistancePhone, coverage } = trip.insurance;
  const policyRows = [
    { label: 'Insurer', title: insurer },
    { label: 'Policy reference', title: policyRef },
    { label: 'Assistance line', title: assistancePhone },
  ];
  const coverageRows = listCoverageItems(trip, context).map(({ id, title }) => ({
    title,
    isChecked: coverage.includes(id),
  }));
  return [
    { heading: 'Policy', rows: policyRows.filter(({ title }) => title !== '') },
    { heading: 'Required cover', rows: listInsuranceFindings(trip, context).map(toFindingRow) },
    { heading: 'Coverage checklist', rows: coverageRows, isCompact: true },
    { heading: 'Medicine rules', rows: listMedicationFindings(trip, context).map(toFindingRow) },
    { heading: 'Health notes', rows: listHealthFindings(trip, context).map(toFindingRow) },
  ];
}
