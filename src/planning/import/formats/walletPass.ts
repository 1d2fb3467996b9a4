import { cleanAirportCode, cleanTerminal } from '../fieldValues';
import { parseTimestamp, readAirportTime, readSchedule } from '../flightTimes';
import { preferEarlier } from '../mergeReservations';
import type { FlightReservation, ReadContext, Reservation } from '../reservation';
import { readSingleFlight } from '../text/readFlights';
import { readText } from '../text/readText';
import { tokenize } from '../text/tokenize';
import { readBoardingPassCodes } from './boardingPassCode';
import { getObject, getString, listObjects, type JsonObject } from './json';

const PASS_STYLES = ['boardingpass', 'eventticket', 'generic', 'storecard', 'coupon'];
const FRONT_FIELD_GROUPS = ['headerfields', 'primaryfields', 'secondaryfields', 'auxiliaryfields'];

export function isWalletPass(json: unknown): boolean {
  return PASS_STYLES.some((style) => style in getObject(json));
}

/** A field's key, such as "departureTime", says what it is when its label does not. */
function formatFlightField(field: JsonObject, route: FlightReservation): string {
  const keyWords =
    getString(field.key)
      ?.replace(/(?<=[a-z])(?=[A-Z])|[-_]/g, ' ')
      .toLowerCase() ?? '';
  const label = `${keyWords} ${getString(field.label) ?? ''}`;
  const value = getString(field.value) ?? '';
  const airport = /arriv/i.test(label) ? route.toAirport : route.fromAirport;
  const { date, time } = field.ignorestimezone
    ? parseTimestamp(value)
    : readAirportTime(value, airport);
  // A field that is styled as a date hides the time in its timestamp.
  const showsTime = !field.datestyle || !/^$|none/i.test(getString(field.timestyle) ?? '');
  return `${label}: ${date ? `${date} ${(showsTime && time) || ''}` : value}`;
}

function readFields(
  fields: JsonObject[],
  route: FlightReservation,
  context: ReadContext,
): FlightReservation {
  const lines = tokenize(
    fields.map((field) => formatFlightField(field, route)).join('\n'),
    context,
  );
  for (const token of lines.flatMap(({ tokens }) => tokens)) {
    // An unlabelled time on a boarding pass is as likely to be boarding as departure.
    if (token.kind === 'time') token.role ??= 'unrelated';
    if (token.kind === 'terminal') token.role ??= 'departure';
  }
  return readSingleFlight(lines, context);
}

/** Apple's semantic tags, which newer passes carry beside their visible fields. */
function readSemantics(tags: JsonObject): FlightReservation {
  const getTimestamp = (name: string): string | undefined =>
    getString(tags[`current${name}date`] ?? tags[`original${name}date`]);
  const fromAirport = cleanAirportCode(getString(tags.departureairportcode));
  const toAirport = cleanAirportCode(getString(tags.destinationairportcode));
  return {
    type: 'flight',
    fromAirport,
    toAirport,
    ...readSchedule(fromAirport, toAirport, {
      departure: getTimestamp('departure'),
      arrival: getTimestamp('arrival'),
      boarding: getTimestamp('boarding'),
    }),
    depTerminal: cleanTerminal(getString(tags.departureterminal)),
    arrTerminal: cleanTerminal(getString(tags.destinationterminal)),
  };
}

/** `relevantDate` is only when a phone shows the pass, so it gives the year and nothing else. */
export function readWalletPass(json: unknown, outerContext: ReadContext): Reservation[] {
  const pass = getObject(json);
  const style = getObject(PASS_STYLES.map((name) => pass[name]));
  const frontFields = FRONT_FIELD_GROUPS.flatMap((group) => listObjects(style[group]));
  const backFields = listObjects(style.backfields);
  const relevantDate = parseTimestamp(getString(pass.relevantdate ?? pass.expirationdate)).date;
  const context = { ...outerContext, referenceDate: relevantDate ?? outerContext.referenceDate };

  if (!pass.boardingpass) {
    const fieldTexts = [...frontFields, ...backFields].map(
      ({ label, value }) => `${getString(label) ?? ''}\n${getString(value) ?? ''}`,
    );
    return readText(fieldTexts.join('\n'), context);
  }
  if (!/air$/i.test(getString(style.transittype) ?? '')) return [];

  const barcode = getString(getObject(pass.barcodes ?? pass.barcode).message) ?? '';
  const [route = readFields(frontFields, { type: 'flight' }, context)] = readBoardingPassCodes(
    barcode,
    context,
  );
  const shown = preferEarlier(
    readFields(frontFields, route, context),
    readFields(backFields, route, context),
  );
  const referenceDate = relevantDate ?? shown.depDate ?? context.referenceDate;
  const legs = readBoardingPassCodes(barcode, { ...context, referenceDate });
  const semantics = readSemantics(getObject(pass.semantics));
  if (legs.length <= 1) return [[semantics, ...legs, shown].reduce(preferEarlier)];
  // A code can hold several legs, but the fields show only one of them.
  return legs.map((leg) => (leg.flightNo === shown.flightNo ? preferEarlier(leg, shown) : leg));
}
