import { object, type InferType } from 'yup';
import { numberField } from './schemaFields';

const leadTimesSchema = object({
  homeToAirportMin: numberField,
  arriveBeforeMin: numberField,
  checkInOpensHrs: numberField,
}).defined();
export type LeadTimes = InferType<typeof leadTimesSchema>;

export const tripLeadTimesSchema = object({
  outbound: leadTimesSchema,
  homebound: leadTimesSchema,
});
type TripLeadTimes = InferType<typeof tripLeadTimesSchema>;

const TYPICAL_LEAD_TIMES: LeadTimes = {
  homeToAirportMin: 60,
  arriveBeforeMin: 150,
  checkInOpensHrs: 24,
};

/** The two durations total under a day, so leaving home is never before the eve of the flight. */
export const MAX_LEAD_TIMES: LeadTimes = {
  homeToAirportMin: 720,
  arriveBeforeMin: 600,
  checkInOpensHrs: 1440,
};

export const DEFAULT_LEAD_TIMES: TripLeadTimes = {
  outbound: TYPICAL_LEAD_TIMES,
  homebound: TYPICAL_LEAD_TIMES,
};

export const DIRECTIONS = ['outbound', 'homebound'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const DIRECTION_LABELS: Record<Direction, string> = {
  outbound: 'Way out',
  homebound: 'Way home',
};
