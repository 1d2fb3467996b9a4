import { isCitationOutdated } from '../../model/citationAge';
import { groupBy } from '../../model/collections';
import type { IsoDate } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { capitalizeFirst, formatList } from '../../model/text';
import { citeAdvicePage } from '../../reference/advicePage';
import {
  EMERGENCY_SERVICES,
  findEmergencyNumbers,
  MAIN_SERVICES,
  type EmergencyLine,
  type EmergencyService,
} from '../../reference/emergency/emergencyNumbers';

export interface EmergencyCall {
  /** "Ambulance and fire" */
  label: string;
  phone: string;
  /** "From a mobile" */
  condition?: string;
  services: EmergencyService[];
  /** True when the sources give different numbers for one of `services`. Show it as Verify. */
  isDisputed: boolean;
}

export interface LocalNumbers {
  countryCode: string;
  /** The numbers to try first. Empty when the data has none. */
  mainCalls: EmergencyCall[];
  /** The second source's numbers for the disputed services. */
  conflictingCalls: EmergencyCall[];
  otherCalls: EmergencyCall[];
  /** Those of ambulance, fire and police for which the data has no number. */
  missingServices: EmergencyService[];
  /** Reasons to verify the numbers, as full sentences. */
  caveats: string[];
  citations: Citation[];
}

/** Merges the services that share a number and a condition into one call. */
function toCalls(lines: EmergencyLine[], disputedServices: EmergencyService[]): EmergencyCall[] {
  const groups = groupBy(lines, ([, phone, note]) => `${phone}/${note}`);
  return [...groups.values()].map((group) => {
    const [firstService, phone = '', note] = group[0] ?? [];
    if (firstService === 'other')
      return { label: note ?? '', phone, services: [], isDisputed: false };
    const services = MAIN_SERVICES.filter((service) =>
      group.some(([lineService]) => lineService === service || lineService === 'general'),
    );
    const isGeneral = services.length === MAIN_SERVICES.length;
    return {
      label: isGeneral ? 'All emergencies' : capitalizeFirst(formatList(services)),
      phone,
      condition: note,
      services,
      isDisputed: services.some((service) => disputedServices.includes(service)),
    };
  });
}

/** A general number with no condition stands for every service on which the sources agree. */
function selectMainLines(
  lines: EmergencyLine[],
  disputedServices: EmergencyService[],
): EmergencyLine[] {
  const firstLines = EMERGENCY_SERVICES.flatMap((service) => {
    const [first, ...alternatives] = lines.filter((line) => line[0] === service);
    if (!first || service === 'other') return [];
    // One of several conditional numbers is no use without the others.
    return first[2] ? [first, ...alternatives] : [first];
  });
  const [first] = firstLines;
  if (!first) return lines;
  if (first[0] !== 'general' || first[2]) return firstLines;
  return firstLines.filter((line) => line === first || disputedServices.includes(line[0]));
}

export function getLocalNumbers(countryCode: string, today: IsoDate): LocalNumbers {
  const {
    lines = [],
    conflicts = [],
    caveat,
    pages = [],
  } = findEmergencyNumbers(countryCode) ?? {};
  const disputedServices = conflicts.map(([service]) => service);
  const mainLines = selectMainLines(lines, disputedServices);
  const mainCalls = toCalls(mainLines, disputedServices);
  const citations = pages.map(citeAdvicePage);
  const isOutdated = citations.some((citation) => isCitationOutdated(citation, today));
  const caveats = [
    caveat,
    conflicts.length > 0 &&
      'UK and Australian government advice give different numbers. If one fails, try the other.',
    isOutdated && `${citations.length > 1 ? 'One source' : 'Our source'} is more than a year old.`,
  ];
  return {
    countryCode,
    mainCalls,
    conflictingCalls: toCalls(conflicts, disputedServices),
    otherCalls: toCalls(
      lines.filter((line) => !mainLines.includes(line)),
      disputedServices,
    ),
    missingServices: MAIN_SERVICES.filter(
      (service) => !mainCalls.some(({ services }) => services.includes(service)),
    ),
    caveats: caveats.filter((sentence) => typeof sentence === 'string'),
    citations,
  };
}

/** Every number to try for one service, the conflicting ones last. */
export function listServiceCalls(
  numbers: LocalNumbers,
  service: EmergencyService,
): EmergencyCall[] {
  return [...numbers.mainCalls, ...numbers.otherCalls, ...numbers.conflictingCalls].filter(
    ({ services }) => services.includes(service),
  );
}
