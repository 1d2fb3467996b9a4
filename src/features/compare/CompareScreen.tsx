import { useState, type ReactElement } from 'react';
import { AddTile } from '../../components/AddTile';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { SECTION_ICONS } from '../../components/sectionIcons';
import { Text } from '../../components/Text';
import { LIMITS } from '../../model/limits';
import { SECTION_TITLES } from '../../model/section';
import { compareOptions } from '../../planning/compare/comparison';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { ComparisonTable } from './components/ComparisonTable';
import { OptionCard } from './components/OptionCard';
import { OptionFlightsSheet } from './components/OptionFlightsSheet';
import { OptionSheet } from './components/OptionSheet';

/** The details sheet adds an option when `optionId` is absent. */
interface OpenSheet {
  kind: 'details' | 'flights';
  optionId?: string;
}

export function CompareScreen({ trip }: TripScreenProps): ReactElement {
  const { options, baselineLabel, notes } = compareOptions(trip, usePlanContext());
  const [sheet, setSheet] = useState<OpenSheet>();
  const sheetOption = options.find(({ option }) => option.id === sheet?.optionId);
  const addAction = { label: 'Add an option', onPress: () => setSheet({ kind: 'details' }) };

  function closeSheet(): void {
    setSheet(undefined);
  }

  return (
    <>
      <Screen title={SECTION_TITLES.Compare} overline={trip.name}>
        {options.length === 0 && (
          <EmptyState
            icon={SECTION_ICONS.Compare}
            title="Which flights should you take?"
            description={`Add 2 to ${LIMITS.optionCount} options to see time, price and complexity side by side.`}
            action={addAction}
          />
        )}
        {notes.map((note) => (
          <Notice key={note.title} {...note} />
        ))}
        {options.length > 1 && <ComparisonTable trip={trip} options={options} />}
        {options.map((compared) => (
          <OptionCard
            key={compared.option.id}
            compared={compared}
            baselineLabel={baselineLabel}
            onEdit={() => setSheet({ kind: 'details', optionId: compared.option.id })}
            onOpenFlights={() => setSheet({ kind: 'flights', optionId: compared.option.id })}
          />
        ))}
        {options.length === 1 && <AddTile {...addAction} label="Add a second option to compare" />}
        {options.length > 1 && options.length < LIMITS.optionCount && <AddTile {...addAction} />}
        {options.length >= LIMITS.optionCount && (
          <Text variant="caption" className="text-center">
            You can compare up to {LIMITS.optionCount} options. Remove one to add another.
          </Text>
        )}
      </Screen>
      {sheet?.kind === 'details' && (
        <OptionSheet trip={trip} option={sheetOption?.option} onClose={closeSheet} />
      )}
      {sheet?.kind === 'flights' && sheetOption && (
        <OptionFlightsSheet trip={trip} score={sheetOption} onClose={closeSheet} />
      )}
    </>
  );
}
