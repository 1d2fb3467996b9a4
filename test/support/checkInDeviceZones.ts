// Runs as a child process, because Jest's copy of `process.env` does not change the time zone.
// Reads trips from stdin and prints their flight checks under each zone given as an argument.
import { text } from 'node:stream/consumers';
import type { Trip } from '../../src/model/trip';
import { listConnectionFindings } from '../../src/planning/flights/findings';
import { findDateChange } from '../../src/planning/flights/flightDates';
import { getFlightMinutes, suggestArrivalDate } from '../../src/planning/flights/legTimes';
import { buildContext } from './planContext';

function checkTrip(trip: Trip) {
  return {
    findings: listConnectionFindings(trip, buildContext()),
    dateChange: findDateChange(trip),
    legs: trip.legs.map((leg) => [getFlightMinutes(leg), suggestArrivalDate(leg)]),
  };
}

void text(process.stdin).then((input) => {
  const results = process.argv.slice(2).map((zone) => {
    process.env.TZ = zone;
    return {
      deviceOffset: new Date().getTimezoneOffset(),
      checks: JSON.parse(input).map(checkTrip),
    };
  });
  console.log(JSON.stringify(results));
});
