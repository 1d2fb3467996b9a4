import { decode } from 'bcbp';
import { addDays, countDaysInclusive, type IsoDate } from '../../../model/dates';
import { buildFlightNo, cleanAirportCode, cleanReference } from '../fieldValues';
import { toUtcDate } from '../flightTimes';
import type { FlightReservation, ReadContext } from '../reservation';
import { getEarliestDate } from '../text/resolveDates';

/** The fixed-width start of an IATA bar-coded boarding pass (Resolution 792), to the line's end. */
const BOARDING_PASS_CODE = /\bM[1-4].{20}[A-Z ][A-Z\d ]{7}[A-Z]{6}[A-Z\d]{2}[A-Z ][\d ]{4}.*/g;
const MANDATORY_LENGTH = 60;
/** Day 366 survives decoding only against a leap year. */
const LEAP_YEAR = 2000;
const YEARS_PER_DECADE = 10;

/** The first date on or after `earliestDate` that has the same day of the year as `date`. */
function findNextDayOfYear(date: IsoDate, earliestDate: IsoDate): IsoDate | undefined {
  const dayOfYear = countDaysInclusive(`${date.slice(0, 4)}-01-01`, date);
  const firstYear = Number(earliestDate.slice(0, 4));
  return [firstYear, firstYear + 1]
    .map((year) => ({ year, candidate: addDays(`${year}-01-01`, dayOfYear - 1) }))
    .find(({ year, candidate }) => candidate >= earliestDate && candidate.startsWith(`${year}`))
    ?.candidate;
}

/** A code holds only the last digit of its year of issue, and cannot be issued in the future. */
function findIssueDate(code: string, { referenceDate }: ReadContext): IsoDate | undefined {
  const year = Number(referenceDate.slice(0, 4));
  return [year, year - YEARS_PER_DECADE]
    .map((referenceYear) => toUtcDate(decode(code, referenceYear).data?.issuanceDate))
    .find((date) => date && date <= addDays(referenceDate, 1));
}

function readCode(fullCode: string, context: ReadContext): FlightReservation[] {
  // Some airlines put their own data where the optional fields, which start with ">", belong.
  const hasOwnData = fullCode.startsWith('M1') && fullCode[MANDATORY_LENGTH] !== '>';
  const code = hasOwnData ? fullCode.slice(0, MANDATORY_LENGTH) : fullCode;
  const issueDate = findIssueDate(code, context);
  const earliestDate = issueDate ?? getEarliestDate(context);
  const referenceYear = issueDate ? Number(issueDate.slice(0, 4)) : LEAP_YEAR;
  return (decode(code, referenceYear).data?.legs ?? []).map((leg) => {
    const decodedDate = toUtcDate(leg.flightDate);
    // Day 000 and days past 366 decode into another year.
    const isValidDay = issueDate !== undefined || decodedDate?.startsWith(`${LEAP_YEAR}`);
    return {
      type: 'flight',
      flightNo: buildFlightNo(leg.operatingCarrierDesignator, leg.flightNumber),
      fromAirport: cleanAirportCode(leg.departureAirport),
      toAirport: cleanAirportCode(leg.arrivalAirport),
      depDate: decodedDate && isValidDay ? findNextDayOfYear(decodedDate, earliestDate) : undefined,
      confirmation: cleanReference(leg.operatingCarrierPNR),
    };
  });
}

/** Reads every boarding-pass code in `text`. A code holds no time of day. */
export function readBoardingPassCodes(text: string, context: ReadContext): FlightReservation[] {
  const codes = text.toUpperCase().replaceAll('\u00a0', ' ').match(BOARDING_PASS_CODE) ?? [];
  return codes.flatMap((code) => readCode(code, context));
}
