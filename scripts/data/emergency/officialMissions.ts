import { groupBy } from '../../../src/model/collections';
import type { Mission, MissionSource } from '../../../src/reference/emergency/missions';
import { findCountry, listCountries } from '../../../src/reference/places/countries';
import { readCsv, readJson } from '../files';
import { findCityInText, listAirportCities, type City } from './cities';
import { toInternationalNumber } from './phoneNumbers';
import { classifyMission, isEmbassy } from './wikidataMissions';

type CityLister = (host: string) => City[];

/** One mission's lines on the advice page of `country`, which need not be where the mission is. */
interface TextBlock {
  country: string;
  title: string;
  lines: string[];
}

/** A mission elsewhere, known by its title, that the advice for `country` refers readers to. */
export interface Referral {
  sender: string;
  country: string;
  title: string;
}

interface ParsedPages {
  missions: Mission[];
  referrals: Referral[];
}

const OWN_TITLE_PATTERNS = {
  us: /^(U\.? ?S\.? (Embassy|Consul)|(The )?American Institute)/i,
  au: /^(The )?Australian (Embassy|High Commission|Consul|Honorary|Office)/i,
};
const ANY_TITLE_PATTERN = /^[^:]{0,30}(Embassy|Consulate|Consular Agen|High Commission)/i;
const SENTENCE_PATTERN =
  / (is|are|has|have|does|can|will|provides?|suspended|remains|website|need|hours)\b|^(contact|work ?week)/i;
const CONTACT_PATTERN =
  /\b(tel|telephone|phone|fax|e-?mail|website|emergency|facebook)\b|@|\+\s*\(?\d/i;
const MAX_TITLE_LENGTH = 70;
const MAX_ADDRESS_LENGTH = 160;

function removeLinks(line: string): string {
  return line
    .replace(/<[^>]*>|\\/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function isTitle(line: string, pattern: RegExp): boolean {
  const text = removeLinks(line);
  return pattern.test(text) && text.length <= MAX_TITLE_LENGTH && !SENTENCE_PATTERN.test(text);
}

/** Another country's title also ends a block, so that its phone is never taken for the sender's. */
function splitBlocks(country: string, pageLines: string[], ownTitlePattern: RegExp): TextBlock[] {
  const blocks: TextBlock[] = [];
  // A linked title can share its line with the start of the address.
  for (const line of pageLines.flatMap((text) => text.split(/(?<=^[^<:]*<[^>]*>) (?=[A-Z\d])/))) {
    if (isTitle(line, ownTitlePattern) || isTitle(line, ANY_TITLE_PATTERN))
      blocks.push({ country, title: line, lines: [] });
    else blocks.at(-1)?.lines.push(line);
  }
  return blocks.filter(({ title }) => isTitle(title, ownTitlePattern));
}

function parseAddress(lines: string[]): string | undefined {
  const endIndex = lines.findIndex(
    (line) => CONTACT_PATTERN.test(line) || SENTENCE_PATTERN.test(line),
  );
  const address = lines
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .map((line) => line.replace(/^(street |physical )?address ?:\s*|[,.]$/gi, ''))
    .filter(Boolean)
    .join(', ');
  return address && address.length <= MAX_ADDRESS_LENGTH ? address : undefined;
}

function parsePhone(lines: string[], labelPattern: RegExp, host: string): string | undefined {
  const line = lines.find((text) => labelPattern.test(text)) ?? '';
  return toInternationalNumber(line, host);
}

/** Neighbours can share a calling code, as Kazakhstan and Russia do. */
function isForeignAddress(address: string, host: string): boolean {
  return listCountries().some(({ code, name }) => code !== host && address.endsWith(`, ${name}`));
}

/** Returns undefined when nothing shows that the mission is in the page's own country. */
function parseBlock(block: TextBlock, source: MissionSource, cities: City[]): Mission | undefined {
  const { country: host } = block;
  const title = removeLinks(block.title);
  const lines = block.lines.map(removeLinks);
  const kind = classifyMission(title);
  const address = parseAddress(lines);
  const phone = parsePhone(lines, /^(tel|phone)/i, host);
  const afterHoursPhone = parsePhone(lines, /^emergency[^:]*(phone|hours)/i, host);
  const titleCity = findCityInText(title, cities);
  if ((!phone && !titleCity) || isForeignAddress(address ?? '', host)) return undefined;
  const { city, coordinates } = titleCity ??
    findCityInText(address ?? '', cities) ??
    (isEmbassy({ kind }) ? cities[0] : undefined) ?? { city: '' };
  return {
    sender: source.toUpperCase(),
    host,
    kind,
    city,
    coordinates,
    source,
    website:
      /<(https?:\/\/[\w.]+\.(usembassy\.gov|usconsulate\.gov|(embassy|highcommission|consulate)\.gov\.au))/.exec(
        [block.title, ...block.lines].join(' '),
      )?.[1],
    phone,
    address,
    afterHoursPhone: afterHoursPhone === phone ? undefined : afterHoursPhone,
  };
}

function parsePages(
  pages: [country: string, lines: string[]][],
  source: keyof typeof OWN_TITLE_PATTERNS,
  listCities: CityLister,
): ParsedPages {
  const results = pages
    .flatMap(([country, lines]) => splitBlocks(country, lines, OWN_TITLE_PATTERNS[source]))
    .map((block) => ({ block, mission: parseBlock(block, source, listCities(block.country)) }));
  const missions = results
    .flatMap(({ mission }) => mission ?? [])
    .filter(({ phone, address }) => phone || address);
  const referrals = results.flatMap(({ block: { country, title }, mission }) =>
    mission ? [] : { sender: source.toUpperCase(), country, title: removeLinks(title) },
  );
  return { missions, referrals };
}

export function readUsMissions(embassyDirectory: string, listCities: CityLister): ParsedPages {
  const pages = readJson<Record<string, string[]>>(embassyDirectory, 'us-missions-text.json');
  return parsePages(Object.entries(pages), 'us', listCities);
}

export function readAustralianMissions(
  embassyDirectory: string,
  listCities: CityLister,
): ParsedPages {
  const pages = readJson<Record<string, { lines: string[] }>>(
    embassyDirectory,
    'au-missions-text.json',
  );
  return parsePages(
    Object.entries(pages).map(([country, { lines }]) => [country, lines]),
    'au',
    listCities,
  );
}

type FactbookColumn =
  'sending' | 'host' | 'address' | 'phone' | 'email_and_website' | 'consulates_general';

/** US missions abroad, and other countries' missions in the US. */
export function readFactbookMissions(embassyDirectory: string, listCities: CityLister): Mission[] {
  return readCsv<FactbookColumn>(embassyDirectory, 'us-factbook.csv').flatMap((row): Mission[] => {
    const { sending: sender, host } = row;
    const address = row.address.replace(/[;,]?\s*note\b.*/i, '');
    const phone = toInternationalNumber(row.phone, host);
    if (!phone || !findCountry(sender)) return [];
    const cities = listCities(host);
    const city = findCityInText(address, cities) ?? cities[0] ?? { city: '' };
    const website = /https?:\/\/[^\s;,]+/.exec(row.email_and_website)?.[0];
    const consulateCities = row.consulates_general
      .split(',')
      .flatMap((name) => findCityInText(name, cities) ?? []);
    return [
      { sender, host, kind: 'E', ...city, source: 'cia', website, phone, address },
      ...consulateCities.map((consulateCity): Mission => ({
        sender,
        host,
        kind: 'C',
        ...consulateCity,
        source: 'cia',
      })),
    ];
  });
}

/** The lister puts first the city with the most missions, which is not always the capital. */
export function createCityLister(knownMissions: Mission[]): CityLister {
  return (host) => {
    const missions = knownMissions.filter(
      (mission) => mission.host === host && mission.city && mission.coordinates,
    );
    const missionCities = [...groupBy(missions, ({ city }) => city)]
      .sort(([, left], [, right]) => right.length - left.length)
      .map(([city, [first]]) => ({ city, coordinates: first?.coordinates }));
    return [...missionCities, ...listAirportCities(host)];
  };
}
