import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatDuration, formatWeekdayDate } from '../model/dateFormat';
import { countDaysBetween, getDatePart, getTimePart, isIsoDate } from '../model/dates';
import type { Leg } from '../model/leg';
import { formatCount } from '../model/text';
import { findFlightAirline, formatFlightNumber } from '../planning/flights/flightNumber';
import { getFlightMinutes } from '../planning/flights/legTimes';
import { getTerminalName } from '../planning/flights/terminals';
import { findAirport } from '../reference/places/airports';
import { usePalette } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BLANK = '–';
const NOTCH_CLASSES = 'h-6 w-6 rounded-full border border-edge bg-page';

interface Endpoint {
  code: string;
  city: string;
  time: string;
  date: string;
}

function describeEndpoint(code: string = '', local: string = ''): Endpoint {
  const date = getDatePart(local);
  return {
    code: code || BLANK,
    city: code ? (findAirport(code)?.city ?? 'Not in our data') : 'No airport yet',
    time: getTimePart(local),
    date: isIsoDate(date) ? formatWeekdayDate(date) : 'No date yet',
  };
}

/** "+1 day" or "−1 day". Empty for an arrival on the date of departure. */
function formatDayShift({ depLocal = '', arrLocal = '' }: Partial<Leg>): string {
  const departureDate = getDatePart(depLocal);
  const arrivalDate = getDatePart(arrLocal);
  if (departureDate === arrivalDate || !isIsoDate(departureDate) || !isIsoDate(arrivalDate))
    return '';
  const dayCount = countDaysBetween(departureDate, arrivalDate);
  return `${dayCount > 0 ? '+' : '−'}${formatCount(Math.abs(dayCount), 'day')}`;
}

/** Drawn as SVG, because iOS cannot dash a border on one side only. */
function DashedLine(): ReactElement {
  return (
    <View aria-hidden className="flex-1">
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={usePalette().track}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      </Svg>
    </View>
  );
}

function formatTerminal(text: string | undefined): string {
  const name = getTerminalName(text);
  return /^\w{1,2}$/.test(name) ? `Terminal ${name}` : name;
}

function TicketStub({ leg }: { leg: Partial<Leg> }): ReactElement {
  const fields = [
    { label: 'Leaves from', value: formatTerminal(leg.depTerminal) },
    { label: 'Arrives at', value: formatTerminal(leg.arrTerminal) },
    ...(leg.confirmation ? [{ label: 'Booking', value: leg.confirmation }] : []),
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 px-4 pb-3.5">
      {fields.map(({ label, value }, index) => (
        <View key={label} className={`shrink ${index === fields.length - 1 ? 'items-end' : ''}`}>
          <Text variant="eyebrow">{label}</Text>
          <Text variant="label">{value || BLANK}</Text>
        </View>
      ))}
    </View>
  );
}

interface TicketProps extends PropsWithChildren {
  /** `depLocal` and `arrLocal` may also be a date without a time, or empty. */
  leg: Partial<Leg>;
  /** Opens the leg for editing. */
  onPress?: () => void;
  /** Uses smaller airport codes, for a narrow column such as a rail. */
  isCompact?: boolean;
}

/** `children` appear under the stub at full width, outside the touch target. */
export function Ticket({ leg, onPress, isCompact, children }: TicketProps): ReactElement {
  const from = describeEndpoint(leg.fromAirport, leg.depLocal);
  const to = describeEndpoint(leg.toAirport, leg.arrLocal);
  const flightNumber = formatFlightNumber(leg.flightNo ?? '');
  const minutes = getFlightMinutes(leg) ?? 0;
  const dayShift = formatDayShift(leg);
  const codeVariant = isCompact ? 'numeral' : 'code';
  const hasStub = Boolean(leg.depTerminal || leg.arrTerminal || leg.confirmation);

  const face = (
    <View className={`gap-1 px-4 pt-3.5 ${hasStub || children ? '' : 'pb-4'}`}>
      <View className="flex-row items-center gap-2">
        <Text variant="eyebrow" className="flex-1">
          {findFlightAirline(flightNumber)?.name ?? 'Flight'}
        </Text>
        {flightNumber ? (
          <View className="shrink rounded-full bg-info-fill px-3 py-1">
            <Text variant="badge" tone="info">
              {flightNumber}
            </Text>
          </View>
        ) : null}
        {onPress && <Icon name="create-outline" size={18} />}
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant={codeVariant}>{from.code}</Text>
        <DashedLine />
        <Icon name="airplane" color="sky" />
        <DashedLine />
        <Text variant={codeVariant}>{to.code}</Text>
      </View>
      <View className="-mt-1.5 flex-row gap-2">
        <Text variant="caption" className="flex-1">
          {from.city}
        </Text>
        {minutes > 0 && <Text variant="caption">{formatDuration(minutes)}</Text>}
        <Text variant="caption" className="flex-1 text-right">
          {to.city}
        </Text>
      </View>
      <View className="flex-row justify-between gap-2">
        <View className="shrink">
          <Text variant="heading">{from.time || BLANK}</Text>
          <Text variant="caption">{from.date}</Text>
        </View>
        <View className="shrink items-end">
          <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
            {dayShift ? (
              <Text variant="badge" tone="warn">
                {dayShift}
              </Text>
            ) : null}
            <Text variant="heading">{to.time || BLANK}</Text>
          </View>
          <Text variant="caption">{to.date}</Text>
        </View>
      </View>
    </View>
  );

  return (
    <View className="overflow-hidden rounded-tile">
      <View className="rounded-tile border border-edge bg-card">
        {onPress ? (
          <Touchable
            label={`Edit flight ${from.code} to ${to.code}, ${flightNumber} from ${from.city} ${from.date} ${from.time} to ${to.city} ${to.date} ${to.time}`}
            onPress={() => onPress()}
          >
            {face}
          </Touchable>
        ) : (
          face
        )}
        {hasStub || children ? (
          <View className="-mx-3 flex-row items-center gap-2">
            <View className={NOTCH_CLASSES} />
            <DashedLine />
            <View className={NOTCH_CLASSES} />
          </View>
        ) : null}
        {hasStub && <TicketStub leg={leg} />}
        {children}
      </View>
    </View>
  );
}
