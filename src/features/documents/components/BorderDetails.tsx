import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { CollapsibleHeader } from '../../../components/CollapsibleCard';
import { FindingCard } from '../../../components/FindingCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { TaskGroup } from '../../../components/TaskGroup';
import { formatDate, formatDateRange } from '../../../model/dateFormat';
import type { Trip } from '../../../model/trip';
import type { BorderPlan } from '../../../planning/documents/borderPlan';
import type { Border } from '../../../planning/documents/borders';
import { getEntryFinding } from '../../../planning/documents/findings';
import { SCHENGEN_ALLOWANCE_DAYS } from '../../../planning/documents/schengenDays';
import { collectTasks } from '../../../planning/documents/tasks';
import { getBorderBadge } from '../../../planning/documents/verdict';
import { getPassportName } from '../../../reference/entry/nationalities';
import { FactList } from './FactList';
import { FindingGroup } from './FindingGroup';
import { PassportChoice } from './PassportChoice';

interface BorderProps {
  trip: Trip;
  plan: BorderPlan;
}

export function BorderDetails({ trip, plan }: BorderProps): ReactElement {
  const { selected, recommendation, schengenDays, arrivalCards, europeanSystems, proofs } = plan;
  const { passport, passportFindings, entry } = selected;
  return (
    <>
      {recommendation && (
        <PassportChoice tripId={trip.id} plan={plan} recommendation={recommendation} />
      )}
      <FindingGroup
        title={getPassportName(passport.nationality)}
        detail={`Expiry ${formatDate(passport.expiryDate)}`}
        findings={passportFindings}
      />
      <FindingCard finding={getEntryFinding(trip, entry)}>
        {entry.facts.length > 0 && (
          <FactList facts={[{ label: 'Entry', value: entry.label }, ...entry.facts]} />
        )}
      </FindingCard>
      {arrivalCards.map((finding) => (
        <FindingCard key={finding.id} finding={finding} />
      ))}
      {schengenDays && (
        <FindingCard finding={schengenDays.finding}>
          <ProgressBar
            label="Schengen days used"
            value={schengenDays.peakDays}
            max={SCHENGEN_ALLOWANCE_DAYS}
            tone={schengenDays.firstOverstayDate ? 'fail' : 'primary'}
          />
        </FindingCard>
      )}
      <FindingGroup title="European border systems" findings={europeanSystems} />
      <FindingGroup title="Proofs you may be asked for" findings={proofs} />
    </>
  );
}

function describeVisit({ connectionReason, isOpenEnded, arrivalDate, exitDate }: Border): string {
  if (connectionReason) return 'changing planes';
  return isOpenEnded ? `from ${formatDate(arrivalDate)}` : formatDateRange(arrivalDate, exitDate);
}

/** One of several borders: its answer in a row, with the details and tasks folded away. */
export function CollapsibleBorder({
  trip,
  plan,
  isInitiallyExpanded,
}: BorderProps & { isInitiallyExpanded: boolean }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { border, selected, findings } = plan;
  return (
    <>
      <RowCard>
        <CollapsibleHeader
          title={border.name}
          detail={`${selected.entry.label} · ${describeVisit(border)}`}
          badge={getBorderBadge(trip, plan)}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      </RowCard>
      {isExpanded && (
        <View className="mb-2 gap-3 border-l-2 border-track pl-2">
          <BorderDetails trip={trip} plan={plan} />
          <TaskGroup
            trip={trip}
            title={`For ${border.nameInSentence}`}
            tasks={collectTasks(findings)}
          />
        </View>
      )}
    </>
  );
}
