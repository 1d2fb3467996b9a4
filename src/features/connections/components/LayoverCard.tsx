import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../model/dateFormat';
import { NOT_IN_DATA_MESSAGE } from '../../../model/finding';
import { formatCount } from '../../../model/text';
import { FLAG_LABELS, TIGHT_LABEL, type Connection } from '../../../planning/flights/connection';
import { isTight, type Estimate } from '../../../planning/flights/estimate';
import { getTerminalName } from '../../../planning/flights/terminals';
import { LayoverBars, PART_FILL_CLASSES } from './LayoverBars';

const BAG_LABELS: Record<Connection['bags'], string> = {
  none: 'Carry-on only',
  through: 'Checked through',
  collected: 'Collected here',
};

function describeTerminals({ terminals, arriving, leaving }: Connection): string {
  if (terminals === 'unknown') return 'Not both entered';
  const arrivalTerminal = getTerminalName(arriving.leg.arrTerminal);
  return terminals === 'same'
    ? `Both in ${arrivalTerminal}`
    : `${arrivalTerminal} to ${getTerminalName(leaving.leg.depTerminal)}`;
}

function describeMargin({ spareMinutes }: Estimate): string {
  if (spareMinutes < 0) return TIGHT_LABEL;
  return spareMinutes === 0
    ? 'Equals our estimate'
    : `${formatDuration(spareMinutes)} over our estimate`;
}

function Block({
  title,
  className,
  children,
}: PropsWithChildren<{ title: string; className: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} className={`gap-1.5 rounded-notice p-3 ${className}`}>
      <Text variant="label">{title}</Text>
      {children}
    </View>
  );
}

function KnownBlock({ connection }: { connection: Connection }): ReactElement {
  const { minutes, hasSeparateTickets, bags, changesAirport, arriving, leaving } = connection;
  return (
    <Block title="Known from your entries" className="bg-page">
      {minutes !== undefined && <FactRow label="Layover" value={formatCount(minutes, 'minute')} />}
      <FactRow label="Tickets" value={hasSeparateTickets ? 'Separate' : 'One booking'} />
      <FactRow label="Bags" value={BAG_LABELS[bags]} />
      {changesAirport ? (
        <FactRow
          label="Airports"
          value={`${arriving.leg.toAirport} to ${leaving.leg.fromAirport}`}
        />
      ) : (
        <FactRow label="Terminals" value={describeTerminals(connection)} />
      )}
    </Block>
  );
}

function EstimateParts({
  estimate,
  isLargeAirport,
}: {
  estimate: Estimate;
  isLargeAirport: boolean;
}): ReactElement {
  const baseLabel = isLargeAirport ? 'Large airport' : 'Smaller airport';
  return (
    <>
      {estimate.parts.map(({ kind, minutes }) => (
        <FactRow
          key={kind}
          swatchClass={PART_FILL_CLASSES[kind]}
          label={kind === 'base' ? baseLabel : FLAG_LABELS[kind]}
          value={`${kind === 'base' ? '' : '+'}${minutes} min`}
        />
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-2 border-t border-edge pt-1.5">
        <Text variant="label">Minimum</Text>
        <Text variant="label">{formatCount(estimate.totalMinutes, 'minute')}</Text>
      </View>
      <Text variant="caption">
        Our own figure, not the airline’s. It leaves out queues and delays.
      </Text>
    </>
  );
}

export const LayoverCard = memo(function LayoverCard({
  connection,
}: {
  connection: Connection;
}): ReactElement {
  const { city, minutes, estimate, arriving } = connection;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="eyebrow" role="heading" aria-level={3}>
          Layover in {city}
        </Text>
        {estimate && minutes !== undefined && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="numeral">{formatDuration(minutes)}</Text>
            <View>
              <StatusBadge
                status={isTight(estimate) ? 'warn' : 'neutral'}
                label={describeMargin(estimate)}
              />
            </View>
          </View>
        )}
      </View>
      {estimate && minutes !== undefined && <LayoverBars minutes={minutes} estimate={estimate} />}
      <KnownBlock connection={connection} />
      <Block title="Estimate" className="border border-dashed border-field-edge">
        {estimate ? (
          <EstimateParts estimate={estimate} isLargeAirport={arriving.to?.isLarge === true} />
        ) : (
          <Text>{NOT_IN_DATA_MESSAGE}</Text>
        )}
      </Block>
    </Card>
  );
});
