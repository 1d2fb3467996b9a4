import { joinDateTime } from '../../../model/dates';
import {
  buildFlightNo,
  cleanAirportCode,
  cleanReference,
  cleanTerminal,
  cleanText,
} from '../fieldValues';
import { canOffsetBeLocal, parseTimestamp, readSchedule, type DateAndTime } from '../flightTimes';
import type {
  FlightReservation,
  LodgingReservation,
  ReadContext,
  Reservation,
} from '../reservation';
import { readSingleFlight } from '../text/readFlights';
import { tokenize } from '../text/tokenize';
import { filterTokens } from '../text/tokens';
import { getObject, getString, isJsonObject, listObjects, type JsonObject } from './json';

/** As ISO 8601. Some senders write a timestamp in their local spelling instead. */
function readTimestamp(value: unknown, context: ReadContext): string | undefined {
  const text = cleanText(getString(value));
  if (!text || parseTimestamp(text).date) return text;
  const tokens = tokenize(text, context)[0]?.tokens ?? [];
  const [date] = filterTokens(tokens, 'date');
  const time = filterTokens(tokens, 'time').find(({ role }) => !role);
  return date?.value && (time ? joinDateTime(date.value, time.value) : date.value);
}

function readAirport(value: unknown, context: ReadContext): string | undefined {
  const airport = getObject(value);
  const name = cleanText(getString(airport.name ?? value)) ?? '';
  return (
    cleanAirportCode(getString(airport.iatacode)) ??
    readSingleFlight(tokenize(`From: ${name}`, context), context).fromAirport
  );
}

function readFlight(flight: JsonObject, context: ReadContext): FlightReservation {
  const departureText = readTimestamp(flight.departuretime ?? flight.departureday, context);
  const statedDate = parseTimestamp(departureText).date;
  const flightContext = { ...context, referenceDate: statedDate ?? context.referenceDate };
  const fromAirport = readAirport(flight.departureairport, flightContext);
  const toAirport = readAirport(flight.arrivalairport, flightContext);
  const airline = getObject(flight.airline ?? flight.provider ?? flight.carrier);
  return {
    type: 'flight',
    flightNo: buildFlightNo(getString(airline.iatacode), getString(flight.flightnumber)),
    fromAirport,
    toAirport,
    ...readSchedule(fromAirport, toAirport, {
      departure: departureText,
      arrival: readTimestamp(flight.arrivaltime, context),
      boarding: readTimestamp(flight.boardingtime, context),
    }),
    depTerminal: cleanTerminal(getString(flight.departureterminal)),
    arrTerminal: cleanTerminal(getString(flight.arrivalterminal)),
  };
}

function readAddress(value: unknown): string | undefined {
  const address = getObject(value);
  const [street, town, region, postcode, country] = [
    address.streetaddress,
    address.addresslocality,
    address.addressregion,
    address.postalcode,
    getObject(address.addresscountry).name ?? address.addresscountry,
  ].map((part) => getString(part) ?? '');
  const townLines = region ? `${town}\n${region} ${postcode}` : `${postcode} ${town}`;
  return cleanText(getString(value) ?? `${street}\n${townLines}\n${country}`);
}

/** A hotel states no zone, so a time is kept as written or dropped. Midnight means "no time". */
function readHotelTime(value: unknown, property: JsonObject, context: ReadContext): DateAndTime {
  const timestamp = parseTimestamp(readTimestamp(value, context));
  const countryCode = getString(getObject(property.address).addresscountry)?.toUpperCase();
  const hasLocalTime = timestamp.time !== '00:00' && canOffsetBeLocal(timestamp, countryCode);
  return { date: timestamp.date, time: hasLocalTime ? timestamp.time : undefined };
}

function readLodging(reservation: JsonObject, context: ReadContext): LodgingReservation {
  const property = getObject(reservation.reservationfor);
  const checkIn = readHotelTime(
    reservation.checkintime ?? reservation.checkindate,
    property,
    context,
  );
  const checkOut = readHotelTime(
    reservation.checkouttime ?? reservation.checkoutdate,
    property,
    context,
  );
  return {
    type: 'lodging',
    title: cleanText(getString(property.name)),
    checkInDate: checkIn.date,
    checkInTime: checkIn.time,
    checkOutDate: checkOut.date,
    checkOutTime: checkOut.time,
    address: readAddress(property.address),
    phone: cleanText(getString(property.telephone)),
  };
}

function getTypeName(node: JsonObject): string | undefined {
  return getString(node['@type'])?.split(/[/:]/).at(-1)?.toLowerCase();
}

function readNode(node: JsonObject, context: ReadContext): Reservation[] {
  switch (getTypeName(node)) {
    case 'flightreservation':
      return listObjects(node.reservationfor).map((flight) => readFlight(flight, context));
    case 'flight':
      return [readFlight(node, context)];
    case 'lodgingreservation':
      return [readLodging(node, context)];
    default:
      return [];
  }
}

/** Every object at any depth of `root`. A queue, because deep input would overflow the stack. */
function listNodes(root: unknown): JsonObject[] {
  const queue = [root];
  for (const value of queue) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) queue.push(child);
  }
  return queue.filter(isJsonObject);
}

/** In a JSON-LD `@graph`, `{ "@id": "#flight" }` stands for the node that has that identifier. */
function resolveLinks(nodes: JsonObject[]): void {
  const isLink = (node: JsonObject): boolean =>
    Object.keys(node).every((key) => key.startsWith('@'));
  const targets = nodes.filter((node) => node['@id'] && !isLink(node));
  const targetsById = new Map(targets.map((node) => [node['@id'], node]));
  const resolveLink = (value: unknown): unknown =>
    (isJsonObject(value) && isLink(value) && targetsById.get(value['@id'])) || value;
  for (const node of nodes) {
    for (const [key, value] of Object.entries(node))
      node[key] = Array.isArray(value) ? value.map(resolveLink) : resolveLink(value);
  }
}

/** Finds schema.org reservations at any depth of `root`, which `parseJson` or microdata gave. */
export function readSchemaOrg(root: unknown, context: ReadContext): Reservation[] {
  const nodes = listNodes(root);
  resolveLinks(nodes);
  const reservedNodes = new Set(
    nodes
      .filter((node) => getTypeName(node) === 'flightreservation')
      .flatMap((node) => listObjects(node.reservationfor)),
  );
  return nodes
    .filter((node) => !reservedNodes.has(node))
    .flatMap((node) => {
      const confirmation = cleanReference(getString(node.reservationnumber ?? node.reservationid));
      const isCancelled = /cancell?ed$/i.test(getString(node.reservationstatus) ?? '') || undefined;
      return readNode(node, context).map((item) => ({ ...item, confirmation, isCancelled }));
    });
}
