import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/layout/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import {
  listMedicalCardEntries,
  type MedicalCardEntry,
} from '../../../planning/emergency/medicalCard';
import type { TripScreenProps } from '../../../routes';
import { useProfile } from '../../../store/hooks';
import { MedicalCardSheet } from './MedicalCardSheet';

function EntryText({
  entry,
  isLarge,
}: {
  entry: MedicalCardEntry;
  isLarge?: boolean;
}): ReactElement {
  return (
    <View className="gap-0.5">
      <Text
        variant={isLarge ? 'heading' : 'eyebrow'}
        tone={entry.label === 'Allergies' ? 'fail' : 'muted'}
      >
        {entry.label}
      </Text>
      {entry.lines.map((line, index) => (
        <Text
          key={index}
          variant={isLarge ? 'numeral' : 'row'}
          tone="title"
          className={isLarge && index > 0 ? 'mt-3' : ''}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

export function MedicalCardSection({ trip }: TripScreenProps): ReactElement {
  const profile = useProfile();
  const [openSheet, setOpenSheet] = useState<'form' | 'largeType'>();
  const entries = listMedicalCardEntries(trip, profile);
  const closeSheet = (): void => setOpenSheet(undefined);
  const openForm = (): void => setOpenSheet('form');
  return (
    <>
      <SectionHeading title="Medical card" />
      {entries.length === 0 ? (
        <EmptyState
          icon="medkit-outline"
          title="What should a doctor know?"
          description="Allergies, conditions and blood group, ready to show when you cannot explain."
          action={{ label: 'Fill in your card', onPress: openForm }}
        />
      ) : (
        <Card>
          {entries.map((entry) => (
            <EntryText key={entry.label} entry={entry} />
          ))}
          <Button
            icon="expand-outline"
            label="Show in large type"
            onPress={() => setOpenSheet('largeType')}
          />
          <Button variant="outline" label="Edit medical details" onPress={openForm} />
        </Card>
      )}
      {openSheet === 'form' && <MedicalCardSheet onClose={closeSheet} />}
      {openSheet === 'largeType' && (
        <Sheet title="Medical information" onClose={closeSheet}>
          {profile.name !== '' && <Text variant="headline">{profile.name}</Text>}
          {entries.map((entry) => (
            <Card key={entry.label} tabIndex={0}>
              <EntryText entry={entry} isLarge />
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
