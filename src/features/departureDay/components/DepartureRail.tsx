import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { RailItem } from '../../../components/Rail';
import { Text } from '../../../components/Text';
import { formatWeekdayDate } from '../../../model/dateFormat';
import type { DepartureSchedule, StepName } from '../../../planning/departureDay/schedule';

const STEP_ICONS: Record<StepName, IconName> = {
  checkInOpens: 'phone-portrait-outline',
  leaveHome: 'home-outline',
  airportArrival: 'business-outline',
  bagDrop: 'briefcase-outline',
  gateClose: 'airplane-outline',
};

interface DepartureRailProps {
  schedule: DepartureSchedule;
  isArrivalLate: boolean;
}

export function DepartureRail({ schedule, isArrivalLate }: DepartureRailProps): ReactElement {
  const { steps, flightDate, airportName } = schedule;
  return (
    <Card>
      <View className="-mb-3">
        {steps.map(({ name, title, detail, date, time }, index) => (
          <RailItem key={name} icon={STEP_ICONS[name]} isLast={index === steps.length - 1}>
            <View accessible className="min-h-11">
              <View className="flex-row gap-2">
                <Text variant="label" className="flex-1">
                  {title}
                </Text>
                <Text variant="heading" tone="navy">
                  {time}
                </Text>
              </View>
              <View className="flex-row justify-between gap-2">
                {name === 'airportArrival' && isArrivalLate ? (
                  <Text variant="caption" tone="fail" className="flex-1">
                    After bag drop closes
                  </Text>
                ) : (
                  <Text variant="caption" className="flex-1">
                    {detail}
                  </Text>
                )}
                {date !== flightDate && (
                  <Text variant="caption" tone="navy">
                    {formatWeekdayDate(date)}
                  </Text>
                )}
              </View>
            </View>
          </RailItem>
        ))}
      </View>
      <View className="border-t border-edge pt-3">
        <Text variant="caption">
          Local times at {airportName}. Your airline sets the real deadlines, so check your booking.
        </Text>
      </View>
    </Card>
  );
}
