import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { confirmDiscard } from '../../../components/feedback/feedbackStore';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeading } from '../../../components/SectionHeading';
import { createTrip, type Trip, type TripDetails } from '../../../model/trip';
import { applyImport, outlineTrip } from '../../../planning/import/applyImport';
import type { TripEntries } from '../../../planning/import/reviewItems';
import { createId } from '../../../services/ids';
import { useServices } from '../../../services/services';
import { useAppStore, useTrips } from '../../../store/hooks';
import { copyReusableEntries } from '../copyTrip';
import { tripFormSchema } from '../tripFormSchema';
import {
  getNewTripValues,
  getTripValues,
  suggestTripName,
  toTripDetails,
  type TripFormValues,
} from '../tripFormValues';
import { ActivitiesCard } from './ActivitiesCard';
import { ImportCard } from './ImportCard';
import { LuggageCard } from './LuggageCard';
import { PassportFields } from './PassportFields';
import { PreferencesCard } from './PreferencesCard';
import { RouteFields } from './RouteFields';

interface TripFormProps {
  editedTrip: Trip | undefined;
  copiedTrip: Trip | undefined;
}

export function TripForm({ editedTrip, copiedTrip }: TripFormProps): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const { clock } = useServices();
  const savedTrips = useTrips();
  const [tripId] = useState(() => editedTrip?.id ?? createId());
  const [isSaved, setIsSaved] = useState(false);
  const [importedEntries, setImportedEntries] = useState<TripEntries>();
  const isEditing = editedTrip !== undefined;

  const [initialValues] = useState((): TripFormValues => {
    if (editedTrip) return getTripValues(editedTrip);
    return copiedTrip
      ? { ...getTripValues(copiedTrip), customName: `${copiedTrip.name} (copy)` }
      : getNewTripValues(savedTrips);
  });

  function saveDetails(details: TripDetails): boolean {
    if (isEditing) return store.updateTrip(tripId, (trip) => ({ ...trip, ...details }));
    const emptyTrip = createTrip(tripId, details, clock.now());
    const trip = importedEntries ? applyImport(emptyTrip, importedEntries) : emptyTrip;
    return store.putTrip(copiedTrip ? copyReusableEntries(copiedTrip, trip) : trip);
  }

  const form = useForm({
    initialValues,
    schema: tripFormSchema,
    onSubmit: (values) => setIsSaved(saveDetails(toTripDetails(values))),
  });

  function changeImportedEntries(entries: TripEntries | undefined): void {
    setImportedEntries(entries);
    if (entries) form.setValues(outlineTrip(entries));
  }

  const hasChanges = form.isDirty || importedEntries !== undefined;
  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // Leaves in an effect, because the guard above is lifted only by the render after the save.
  useEffect(() => {
    if (!isSaved) return;
    if (isEditing) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Overview', { tripId }));
  }, [isSaved, isEditing, navigation, tripId]);

  return (
    <Screen
      title={isEditing ? 'Edit trip' : 'New trip'}
      footer={<Button isLarge label="Save trip" onPress={form.submit} />}
    >
      {!isEditing && (
        <ImportCard
          entries={importedEntries}
          buildDraftTrip={() => createTrip(tripId, toTripDetails(form.values), clock.now())}
          onChange={changeImportedEntries}
        />
      )}
      <RouteFields form={form} />
      <PassportFields form={form} />
      <SectionHeading
        title="Make it yours"
        hint="Optional. These shape your packing list and tasks."
      />
      <TextField
        label="Trip name"
        {...form.bind('customName')}
        value={form.values.customName ?? suggestTripName(form.values)}
      />
      <ActivitiesCard {...form.bind('activities')} />
      <LuggageCard form={form} />
      <PreferencesCard {...form.bind('preferences')} />
    </Screen>
  );
}
