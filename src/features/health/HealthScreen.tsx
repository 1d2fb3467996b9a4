import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AddTile } from '../../components/AddTile';
import { FindingCard } from '../../components/FindingCard';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { TaskRow } from '../../components/TaskRow';
import { useListEditor } from '../../components/useListEditor';
import { PolicySheet } from '../../flows/insurance/PolicySheet';
import { findMostSevere, type Finding } from '../../model/finding';
import type { Medication } from '../../model/health';
import { SECTION_TITLES } from '../../model/section';
import type { Trip } from '../../model/trip';
import { listInsuranceFindings } from '../../planning/health/coverage';
import { listHealthFindings, listMedicationFindings } from '../../planning/health/findings';
import {
  describeQuantityFormula,
  getMedicationQuantity,
} from '../../planning/health/medicationQuantity';
import { isTripLengthAssumed } from '../../planning/route/tripDates';
import type { TripScreenProps } from '../../routes';
import { createId } from '../../services/ids';
import { useUpdateTrip } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { CoverageChecklist } from './components/CoverageChecklist';
import { MedicationRow } from './components/MedicationRow';
import { MedicationSheet } from './components/MedicationSheet';
import { PolicyCard } from './components/PolicyCard';

const NEW_MEDICATION = { name: '', dosesPerDay: 1, bufferDays: 3, restricted: false };
const INITIAL_ROW_COUNT = 8;

/** Findings can share a task. Its tick appears on the first of them only. */
function renderFindings(trip: Trip, findings: Finding[]): ReactElement[] {
  return findings.map((finding) => (
    <FindingCard key={finding.id} finding={finding}>
      {finding.task && finding === findings.find(({ task }) => task === finding.task) && (
        <View className="-mx-4">
          <TaskRow trip={trip} task={finding.task} detail="" />
        </View>
      )}
    </FindingCard>
  ));
}

function TripLengthNotice({ trip }: TripScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      status="warn"
      title="How many days should your supply last?"
      reason="This trip is one-way, so we cannot count your doses yet."
      action={{
        label: 'Set the days to plan for',
        onPress: () => navigation.navigate('TripEditor', { tripId: trip.id }),
      }}
    />
  );
}

export function HealthScreen({ trip }: TripScreenProps): ReactElement {
  const context = usePlanContext();
  const updateTrip = useUpdateTrip(trip.id);
  const listProps = useListProps();
  const [isEditingPolicy, setIsEditingPolicy] = useState(false);
  const { editItem, sheetProps } = useListEditor<Medication>({
    items: trip.medications,
    updateItems: (update) =>
      updateTrip((current) => ({ ...current, medications: update(current.medications) })),
    removedMessage: 'Medicine removed.',
  });
  const needsTripLength = isTripLengthAssumed(trip) && trip.medications.length > 0;
  const medicationFindings = listMedicationFindings(trip, context);
  const notes = listHealthFindings(trip, context);
  const alert = findMostSevere(
    [...medicationFindings, ...notes].filter(
      ({ status }) => status === 'warn' || status === 'fail',
    ),
  );

  const rows = [
    ...(alert
      ? [
          <Notice
            key="alert"
            status={alert.status}
            title={alert.title}
            reason="The details are below."
          />,
        ]
      : []),
    <SectionHeading key="insurance" title="Insurance" />,
    <PolicyCard key="policy" trip={trip} onEdit={() => setIsEditingPolicy(true)} />,
    ...renderFindings(trip, listInsuranceFindings(trip, context)),
    <CoverageChecklist key="coverage" trip={trip} />,
    <SectionHeading
      key="medicines"
      title="Medicines"
      hint="They also appear in Packing and on your medical card."
    />,
    ...(needsTripLength ? [<TripLengthNotice key="tripLength" trip={trip} />] : []),
    ...trip.medications.map((medication) => (
      <MedicationRow
        key={medication.id}
        medication={medication}
        quantity={getMedicationQuantity(trip, medication)}
        formula={describeQuantityFormula(trip, medication)}
        onEdit={editItem}
      />
    )),
    <AddTile
      key="addMedicine"
      label="Add a medicine"
      onPress={() => editItem({ ...NEW_MEDICATION, id: createId() })}
    />,
    ...renderFindings(trip, medicationFindings),
    <SectionHeading
      key="notes"
      title="Health notes"
      hint="A starting point for your doctor or travel clinic, not medical advice."
    />,
    ...renderFindings(trip, notes),
  ];

  return (
    <Screen title={SECTION_TITLES.Health} overline={trip.name} isScrollable={false}>
      <FlatList
        {...listProps}
        data={rows}
        renderItem={({ item }) => <View className="pb-3">{item}</View>}
        initialNumToRender={INITIAL_ROW_COUNT}
      />
      {isEditingPolicy && <PolicySheet trip={trip} onClose={() => setIsEditingPolicy(false)} />}
      {sheetProps && <MedicationSheet trip={trip} {...sheetProps} />}
    </Screen>
  );
}
