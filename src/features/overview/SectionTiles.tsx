import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { SECTION_ICONS } from '../../components/sectionIcons';
import { Tile } from '../../components/Tile';
import { SECTION_TITLES, SECTIONS, type Section } from '../../model/section';
import { findMostUrgentAlert, summarizePlan } from '../../planning/overview/sectionSummaries';
import { getTripPhase } from '../../planning/route/tripDates';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { useAskSummary } from './useAskSummary';

/** The most urgent notice, then a tile for each section. */
export function SectionTiles({ trip }: TripScreenProps): ReactElement {
  const navigation = useNavigation();
  const context = usePlanContext();
  const summaries = { ...summarizePlan(trip, context), Ask: useAskSummary(trip.id) };
  const alert =
    getTripPhase(trip, context.today) === 'past' ? undefined : findMostUrgentAlert(summaries);

  function openSection(section: Section): void {
    navigation.navigate(section, { tripId: trip.id });
  }

  return (
    <>
      {alert && (
        <Notice
          status={alert.status}
          title={alert.title}
          reason={alert.reason}
          action={{
            label: `Open ${SECTION_TITLES[alert.section]}`,
            onPress: () => openSection(alert.section),
          }}
        />
      )}
      <Grid>
        {SECTIONS.map((section) => {
          const { figure, caption, status, badge } = summaries[section];
          return (
            <Tile
              key={section}
              eyebrow={SECTION_TITLES[section]}
              icon={SECTION_ICONS[section]}
              figure={figure}
              caption={caption}
              badge={{ status, label: badge }}
              onPress={() => openSection(section)}
            />
          );
        })}
      </Grid>
    </>
  );
}
