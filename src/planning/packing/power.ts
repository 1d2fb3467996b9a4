import { removeDuplicates } from '../../model/collections';
import { NOT_IN_DATA_MESSAGE, type Finding } from '../../model/finding';
import type { Profile } from '../../model/profile';
import type { Trip } from '../../model/trip';
import {
  findMainsSupply,
  fitsSocket,
  type MainsSupply,
  type PlugType,
} from '../../reference/packing/power';
import { formatCountryList } from '../../reference/places/countries';
import { getEntryCountry } from '../../reference/places/entryAreas';
import { getHomeCountry, listStayCountries } from '../route/stays';

/** Mains supplies are either 100–127 V or 220–240 V. */
const LOW_VOLTAGE_LIMIT = 150;

type PlugFit = 'all' | 'someSockets' | 'somePlugs' | 'none' | 'unknown';
type VoltageMatch = 'same' | 'higher' | 'lower' | 'varies' | 'unknown';
export type PowerAdvice = Pick<Finding, 'status' | 'title' | 'reason'>;

export interface PowerCheck {
  countryCode: string;
  homeCountryCode: string;
  supply: MainsSupply | undefined;
  homeSupply: MainsSupply | undefined;
  plugFit: PlugFit;
  voltageMatch: VoltageMatch;
}

export const PLUG_ADVICE: Record<PlugFit, PowerAdvice> = {
  all: { status: 'pass', title: 'Your plugs fit', reason: 'You should not need an adapter.' },
  someSockets: {
    status: 'verify',
    title: 'Your plugs fit only some sockets',
    reason: 'Take an adapter in case your room has another kind.',
  },
  somePlugs: {
    status: 'verify',
    title: 'Only some of your plugs fit',
    reason: 'Compare your plugs with the sockets shown, or take an adapter.',
  },
  none: { status: 'warn', title: 'You need an adapter', reason: 'None of your plugs fit.' },
  unknown: {
    status: 'verify',
    title: NOT_IN_DATA_MESSAGE,
    reason: 'We cannot compare the plugs or the voltage. A universal adapter fits most sockets.',
  },
};

const DUAL_VOLTAGE_HINT = 'Chargers marked 100–240 V work.';

export const VOLTAGE_ADVICE: Record<VoltageMatch, PowerAdvice | undefined> = {
  same: { status: 'pass', title: 'Similar voltage', reason: 'You should not need a converter.' },
  higher: {
    status: 'warn',
    title: 'Higher voltage',
    reason: `${DUAL_VOLTAGE_HINT} Anything else, such as a hair dryer, can burn out: an adapter does not convert voltage.`,
  },
  lower: {
    status: 'warn',
    title: 'Lower voltage',
    reason: `${DUAL_VOLTAGE_HINT} Anything else, such as a hair dryer, may run weakly or not at all.`,
  },
  varies: {
    status: 'verify',
    title: 'Voltage may differ',
    reason: `${DUAL_VOLTAGE_HINT} For anything else, ask before you plug it in.`,
  },
  unknown: undefined,
};

/** How many of the plug types from home a socket takes. */
export function getSocketFit(home: MainsSupply, socket: PlugType): 'all' | 'some' | 'none' {
  const fitCount = home.plugTypes.filter((plug) => fitsSocket(plug, socket)).length;
  if (fitCount === 0) return 'none';
  return fitCount === home.plugTypes.length ? 'all' : 'some';
}

function comparePlugs(home: MainsSupply, away: MainsSupply): PlugFit {
  const fittingPlugs = home.plugTypes.filter((plug) =>
    away.plugTypes.some((socket) => fitsSocket(plug, socket)),
  );
  if (fittingPlugs.length === 0) return 'none';
  if (fittingPlugs.length < home.plugTypes.length) return 'somePlugs';
  return away.plugTypes.some((socket) => getSocketFit(home, socket) === 'none')
    ? 'someSockets'
    : 'all';
}

function getVoltageClass({ voltages, isVoltageDisputed }: MainsSupply): 'low' | 'high' | 'mixed' {
  const lowCount = voltages.filter((voltage) => voltage < LOW_VOLTAGE_LIMIT).length;
  if (isVoltageDisputed || (lowCount > 0 && lowCount < voltages.length)) return 'mixed';
  return lowCount > 0 ? 'low' : 'high';
}

function compareVoltages(home: MainsSupply, away: MainsSupply): VoltageMatch {
  const homeClass = getVoltageClass(home);
  const awayClass = getVoltageClass(away);
  if (homeClass === 'mixed' || awayClass === 'mixed') return 'varies';
  if (homeClass === awayClass) return 'same';
  return awayClass === 'high' ? 'higher' : 'lower';
}

function checkPower(homeCountryCode: string, countryCode: string): PowerCheck {
  const homeSupply = findMainsSupply(homeCountryCode);
  const supply = findMainsSupply(countryCode);
  const supplies = { countryCode, homeCountryCode, supply, homeSupply };
  if (!homeSupply || !supply) return { ...supplies, plugFit: 'unknown', voltageMatch: 'unknown' };
  return {
    ...supplies,
    plugFit: comparePlugs(homeSupply, supply),
    voltageMatch: compareVoltages(homeSupply, supply),
  };
}

/** One check for each stay outside the home country. */
export function listPowerChecks(trip: Trip, profile: Profile): PowerCheck[] {
  const homeCountryCode = getHomeCountry(trip, profile);
  return listStayCountries(trip)
    .filter((code) => getEntryCountry(code) !== getEntryCountry(homeCountryCode))
    .map((code) => checkPower(homeCountryCode, code));
}

interface AdapterNeed {
  /** Empty when the sockets are unknown. */
  socketTypes: PlugType[];
  /** "Japan and South Korea" */
  countries: string;
  reason: string;
}

export function findAdapterNeed(checks: readonly PowerCheck[]): AdapterNeed | undefined {
  const misfits = checks.filter(({ plugFit }) => plugFit !== 'all');
  if (misfits.length === 0) return undefined;
  const countries = formatCountryList(misfits.map(({ countryCode }) => countryCode));
  const verb = misfits.every(({ plugFit }) => plugFit === 'none') ? 'do not' : 'may not all';
  return {
    socketTypes: removeDuplicates(misfits.flatMap(({ supply }) => supply?.plugTypes ?? [])).sort(),
    countries,
    reason: `Your plugs ${verb} fit the sockets in ${countries}.`,
  };
}
