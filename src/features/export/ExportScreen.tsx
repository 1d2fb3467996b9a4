import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { SECTION_TITLES } from '../../model/section';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../planning/export/exportOptions';
import { buildPlanDocument } from '../../planning/export/planDocument';
import { redactPlan } from '../../planning/export/redactPlan';
import type { TripScreenProps } from '../../routes';
import { EXPORT_PDF_LABEL } from '../../services/print';
import { useUnits } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { ExportSettings } from './components/ExportSettings';
import { PreviewBlockView } from './components/PreviewBlockView';
import { listPreviewBlocks, type PreviewBlock } from './previewBlocks';
import { useExportActions } from './useExportActions';

const FIRST_SCREEN_BLOCK_COUNT = 12;

function renderBlock({ item }: ListRenderItemInfo<PreviewBlock>): ReactElement {
  return <PreviewBlockView block={item} />;
}

export function ExportScreen({ trip }: TripScreenProps): ReactElement {
  const context = usePlanContext();
  const units = useUnits();
  const listProps = useListProps();
  // Not stored, so that every export starts private.
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const { isExporting, sharePdf, shareCalendar } = useExportActions(trip, options);

  // The document evaluates the whole plan, so the screen and its switches paint first.
  const previewOptions = useDeferredValue<ExportOptions | null>(options, null);
  const blocks = useMemo(() => {
    if (!previewOptions) return [];
    const plan = redactPlan(trip, context, previewOptions.includedDetails);
    return listPreviewBlocks(buildPlanDocument(plan, previewOptions.sections, units));
  }, [trip, context, previewOptions, units]);

  return (
    <Screen
      title={SECTION_TITLES.Export}
      overline={trip.name}
      isScrollable={false}
      footer={
        <Button
          isLarge
          icon="share-outline"
          label={EXPORT_PDF_LABEL}
          isBusy={isExporting}
          onPress={sharePdf}
        />
      }
    >
      <FlatList
        {...listProps}
        data={blocks}
        renderItem={renderBlock}
        initialNumToRender={FIRST_SCREEN_BLOCK_COUNT}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ExportSettings options={options} onChange={setOptions} />
            <RowCard>
              <ListRow
                icon="calendar-outline"
                title="Calendar file"
                detail="Flights, bookings and open tasks"
                actionIcon="share-outline"
                onPress={shareCalendar}
              />
            </RowCard>
            <SectionHeading title="Preview" hint="Page one is for the person at home." />
          </View>
        }
        ListEmptyComponent={<Text variant="caption">Putting your plan together…</Text>}
      />
    </Screen>
  );
}
