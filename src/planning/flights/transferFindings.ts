import { getTimePart, MS_PER_MINUTE } from '../../model/dates';
import type { Finding } from '../../model/finding';
import { toLocalDateTime } from '../../reference/places/timeZones';
import { BAG_DROP_MINUTES } from '../departureDay/departureTimes';
import { isSameCity } from '../route/journeys';
import { addConfirmTask, type EstimatedLayover } from './connection';
import { ADDED_MINUTES } from './estimate';
import { findFlightAirline } from './flightNumber';
import { describeEntryCause } from './landsideStops';
import { hasEntryControl } from './layovers';
import { getTerminalName } from './terminals';

function describeBagDrop({ leaving, bags }: EstimatedLayover): string {
  if (!leaving.from) return '';
  const deadline = leaving.departure - BAG_DROP_MINUTES * MS_PER_MINUTE;
  const time = getTimePart(toLocalDateTime(deadline, leaving.from.tz));
  const airline = findFlightAirline(leaving.leg.flightNo)?.name ?? 'the second airline';
  return `${bags === 'none' ? 'Check-in' : 'Bag drop'} with ${airline} typically closes at ${time}.`;
}

function checkTickets(layover: EstimatedLayover): Finding | undefined {
  const { id, city, hasSeparateTickets } = layover;
  if (!hasSeparateTickets) return undefined;
  return addConfirmTask(
    {
      id: `flights:tickets:${id}`,
      status: 'warn',
      origin: 'entered',
      title: `Separate tickets in ${city}`,
      reason:
        `If a delay makes you miss the second flight, a new ticket is at your own cost. ${describeBagDrop(layover)}`.trim(),
    },
    {
      milestone: 'd14',
      title: `Confirm the check-in deadline and a fallback flight in ${city}`,
      inputs: '',
    },
  );
}

function checkBags({ id, city, bags, hasSeparateTickets }: EstimatedLayover): Finding | undefined {
  if (bags === 'collected') {
    return addConfirmTask(
      {
        id: `flights:bagCollection:${id}`,
        status: 'verify',
        origin: 'entered',
        title: `Collect your bags in ${city}`,
        reason:
          'They are not checked through, so you check them in again and go back through security.',
      },
      {
        milestone: 'd7',
        title: `Confirm where to check in your bags again in ${city}`,
        inputs: '',
      },
    );
  }
  if (bags === 'none' || !hasSeparateTickets) return undefined;
  return addConfirmTask(
    {
      id: `flights:bagsThrough:${id}`,
      status: 'verify',
      origin: 'guidance',
      title: `Your bags may stop in ${city}`,
      reason: `You entered them as checked through, which is rare on separate tickets. Collecting them would add ${ADDED_MINUTES.bagsNotThrough} minutes to our estimate.`,
    },
    { milestone: 'd14', title: `Ask whether your bags go through in ${city}`, inputs: '' },
  );
}

function checkAirportChange(layover: EstimatedLayover): Finding | undefined {
  if (!layover.changesAirport) return undefined;
  const { id, city, arriving, leaving } = layover;
  const arrivalName = arriving.to?.name ?? arriving.leg.toAirport;
  const departureName = leaving.from?.name ?? leaving.leg.fromAirport;
  const advice = isSameCity(arriving.leg.toAirport, leaving.leg.fromAirport)
    ? 'Getting there is usually yours to arrange, and can take longer than we allow.'
    : 'They may be far apart, which our estimate does not allow for. Is a flight missing?';
  return addConfirmTask(
    {
      id: `flights:airportChange:${id}`,
      status: 'warn',
      origin: 'entered',
      title: `Change of airport in ${city}`,
      reason: `You land at ${arrivalName} and leave from ${departureName}. ${advice}`,
    },
    {
      milestone: 'd14',
      title: `Plan the transfer from ${arrivalName} to ${departureName}`,
      inputs: `${arrivalName} to ${departureName}`,
    },
  );
}

function checkTerminals(layover: EstimatedLayover): Finding | undefined {
  const { id, city, terminals, arriving, leaving } = layover;
  if (terminals === 'unknown') {
    return addConfirmTask(
      {
        id: `flights:terminals:${id}`,
        status: 'verify',
        origin: 'missing',
        title: `A terminal in ${city} is not entered`,
        reason: `A change of terminal would add ${ADDED_MINUTES.terminalChange} minutes to our estimate.`,
      },
      { milestone: 'd3', title: `Confirm your terminals in ${city}`, inputs: '' },
    );
  }
  if (terminals !== 'different') return undefined;
  const route = `terminal ${getTerminalName(arriving.leg.arrTerminal)} to terminal ${getTerminalName(leaving.leg.depTerminal)}`;
  return addConfirmTask(
    {
      id: `flights:terminalChange:${id}`,
      status: 'verify',
      origin: 'entered',
      title: `Change of terminal in ${city}`,
      reason: `You go from ${route}. That can mean a bus or train, and security again.`,
    },
    { milestone: 'd3', title: `Confirm the way between terminals in ${city}`, inputs: route },
  );
}

function checkImmigration({ id, city, borderStops, bags }: EstimatedLayover): Finding | undefined {
  const stop = borderStops.find(hasEntryControl);
  if (!stop?.entryCause) return undefined;
  const advice =
    stop.entryCause === 'usArrival' && bags === 'through'
      ? 'Confirm at check-in whether you carry your bags through customs, as is usual even when they are checked through.'
      : 'Confirm that your documents allow entry, and keep them in the cabin.';
  return {
    id: `flights:immigration:${id}`,
    status: 'info',
    origin: 'guidance',
    title: `Immigration is in ${city}`,
    reason: `${describeEntryCause(stop.airport, stop.entryCause)} ${advice}`,
  };
}

function checkPreclearance({ id, city, preclearance }: EstimatedLayover): Finding | undefined {
  if (!preclearance) return undefined;
  return addConfirmTask(
    {
      id: `flights:preclearance:${id}`,
      status: 'verify',
      origin: 'rule',
      citation: preclearance,
      title: `US immigration is in ${city}`,
      reason: 'You clear it before you board, and land in the US as a domestic passenger.',
    },
    { milestone: 'd7', title: `Confirm when US preclearance closes in ${city}`, inputs: '' },
  );
}

const TRANSFER_CHECKS = [
  checkTickets,
  checkAirportChange,
  checkBags,
  checkTerminals,
  checkImmigration,
  checkPreclearance,
];

/** What the traveller does between the two flights. */
export function listTransferFindings(layover: EstimatedLayover): Finding[] {
  return TRANSFER_CHECKS.flatMap((check) => check(layover) ?? []);
}
