import type { Leg, Option } from '../../model/leg';
import { formatCount, joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { applyFlightDates, findDateChange, formatDates } from '../flights/flightDates';

function isSameFlight(left: Leg, right: Leg): boolean {
  return (
    left.depLocal === right.depLocal &&
    left.arrLocal === right.arrLocal &&
    left.fromAirport === right.fromAirport &&
    left.toAirport === right.toAirport
  );
}

/** False again once the option or the trip's flights are edited apart. */
export function isChosen(trip: Trip, { chosen, legs }: Option): boolean {
  return (
    chosen &&
    legs.length > 0 &&
    legs.length === trip.legs.length &&
    legs.every((leg) => trip.legs.some((tripLeg) => isSameFlight(leg, tripLeg)))
  );
}

/** Keeps the details that were added to a flight the trip already has. */
function mergeLeg(leg: Leg, tripLegs: readonly Leg[]): Leg {
  const current = tripLegs.find((tripLeg) => isSameFlight(leg, tripLeg));
  if (!current) return leg;
  return {
    ...leg,
    flightNo: leg.flightNo || current.flightNo,
    confirmation: leg.confirmation ?? current.confirmation,
    depTerminal: leg.depTerminal ?? current.depTerminal,
    arrTerminal: leg.arrTerminal ?? current.arrTerminal,
  };
}

export function markChosen(options: readonly Option[], optionId: string | undefined): Option[] {
  return options.map((option) => ({ ...option, chosen: option.id === optionId }));
}

/** Makes the option's legs the trip's flights, and moves the trip's dates to match. */
export function chooseOption(trip: Trip, option: Option): Trip {
  return applyFlightDates({
    ...trip,
    legs: option.legs.map((leg) => mergeLeg(leg, trip.legs)),
    options: markChosen(trip.options, option.id),
  });
}

/** What `chooseOption` would overwrite, as sentences. Empty when nothing is lost. */
export function describeReplacement(trip: Trip, option: Option): string {
  const dates = findDateChange({ ...trip, legs: option.legs });
  return joinSentences([
    trip.legs.length > 0 &&
      `It replaces the ${formatCount(trip.legs.length, 'flight')} you have now.`,
    dates && `The trip moves from ${formatDates(trip)} to ${formatDates(dates)}.`,
  ]);
}
