import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { CollapsibleHeader } from '../../components/CollapsibleCard';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/layout/HeroHeader';
import { useListProps } from '../../components/layout/useListProps';
import { formatRelativeDay, formatWeekdayDate } from '../../model/dateFormat';
import type { Status } from '../../model/finding';
import { capitalizeFirst, formatCount } from '../../model/text';
import type { PlanContext } from '../../planning/context';
import { buildAgenda, listCurrentTrips, type AgendaTask } from '../../planning/timeline/agenda';
import { usePlanContext } from '../../store/planContext';
import { SIZES } from '../../theme/tokens';
import { AgendaRow } from './components/AgendaRow';
import { TodayHeader } from './components/TodayHeader';

interface AgendaGroup {
  key: string;
  header: { title: string; detail?: string; badge: { status: Status; label: string } };
  tasks: AgendaTask[];
  isInitiallyExpanded: boolean;
}

function listAgendaGroups(context: PlanContext): AgendaGroup[] {
  const { lateTasks, tasksByDate } = buildAgenda(context);
  const dateGroups = [...tasksByDate].map(([date, tasks]): AgendaGroup => ({
    key: date,
    header: {
      title: capitalizeFirst(formatRelativeDay(date, context.today)),
      detail: formatWeekdayDate(date),
      badge: {
        status: 'neutral',
        label: `${tasks.filter(({ done }) => done).length}/${tasks.length}`,
      },
    },
    tasks,
    isInitiallyExpanded: tasks.some(({ done }) => !done),
  }));
  const lateGroup: AgendaGroup = {
    key: 'late',
    header: {
      title: 'Late',
      badge: { status: 'fail', label: formatCount(lateTasks.length, 'task') },
    },
    tasks: lateTasks,
    isInitiallyExpanded: true,
  };
  return lateTasks.length > 0 ? [lateGroup, ...dateGroups] : dateGroups;
}

function EmptyAgenda(): ReactElement {
  const navigation = useNavigation();
  const hasTrips = listCurrentTrips(usePlanContext()).length > 0;
  return (
    <View className="px-gutter pt-3">
      {hasTrips ? (
        <EmptyState
          icon="checkmark-done"
          title="All done"
          description="Every task for your trips is ticked."
        />
      ) : (
        <EmptyState
          icon="sunny-outline"
          title="Nothing to do today"
          description="Once you have a trip, this is where you see what is late and what comes next."
          action={{ label: 'Plan a trip', onPress: () => navigation.navigate('TripEditor') }}
        />
      )}
    </View>
  );
}

export function TodayScreen(): ReactElement {
  const listProps = useListProps({ clearance: SIZES.tabClearance, isFullWidth: true });
  const [expandedByKey, setExpandedByKey] = useState<Record<string, boolean>>({});
  const sections = listAgendaGroups(usePlanContext()).map(
    ({ key, header, tasks, isInitiallyExpanded }) => {
      const isExpanded = expandedByKey[key] ?? isInitiallyExpanded;
      return { key, header, isExpanded, data: isExpanded ? tasks : [] };
    },
  );

  return (
    <HeroScreen>
      <SectionList
        {...listProps}
        sections={sections}
        keyExtractor={({ tripId, id }) => `${tripId}/${id}`}
        renderSectionHeader={({ section: { key, header, isExpanded } }) => (
          <View
            className={`mx-gutter mt-3 border border-edge bg-card ${isExpanded ? 'rounded-t-card' : 'rounded-card'}`}
          >
            <CollapsibleHeader
              {...header}
              isExpanded={isExpanded}
              onToggle={() => setExpandedByKey({ ...expandedByKey, [key]: !isExpanded })}
            />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <AgendaRow task={item} isLast={index === section.data.length - 1} />
        )}
        ListHeaderComponent={TodayHeader}
        ListEmptyComponent={EmptyAgenda}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
      />
    </HeroScreen>
  );
}
