import { compareStrings } from '../../../src/model/text';
import {
  HEALTH_TOPICS,
  type HealthTopic,
  type HealthTopicRecord,
} from '../../../src/reference/health/healthTopics';
import {
  ADVICE_SOURCES,
  getChapterText,
  readAdvice,
  toAdvicePage,
  type Advice,
  type AdviceChapter,
} from '../advice';
import { writeDataset } from '../files';

type TopicPatterns = Partial<Record<HealthTopic, RegExp>>;

/**
 * Canada's pages are built from standard paragraphs. Malaria is read from them and not from
 * health.csv, which lacks it for seven countries, Mali and South Sudan among them.
 */
const CANADIAN_PATTERNS: TopicPatterns = {
  malaria: /^(?![^]*(malaria in certain areas|Limited malaria))[^]*\nMalaria\n/,
  malariaAreas: /malaria in certain areas/,
  malariaLow: /^(?![^]*malaria in certain areas)[^]*Limited malaria/,
  yellowFever: /Vaccination (is|may be) recommended( depending on your itinerary)?\./,
  hepatitisA: /^Hepatitis A$/m,
  typhoid: /^Typhoid$/m,
  rabies: /Rabies is (common|present) in this destination/,
  polio: /^Polio( –.*)?$/m,
  meningitis: /^Meningococcal disease$/m,
  japaneseEncephalitis: /^Japanese encephalitis$/m,
  tickEncephalitis: /^Tick-borne encephalitis$/m,
  polioExitProof: /^Polio – WHO/m,
  measlesProof: /^Measles - Proof of vaccination$/m,
  pilgrimProof: /^Hajj and Umrah vaccination/m,
};

const UK_HEALTH_PATTERNS: TopicPatterns = {
  dengue: /dengue/i,
  zika: /zika/i,
  chikungunya: /chikungunya/i,
  altitude: /altitude/i,
  bilharzia: /schistosomiasis|bilharzia/i,
  airPollution: /air pollution|poor air quality/i,
};

const UK_ENTRY_PATTERNS: TopicPatterns = { polioEntryProof: /To enter [^.]*polio\s+vaccin/ };

/** Guadeloupe's page has a measles rule about arrivals from Samoa and Tonga, evidently misfiled. */
const EXCLUDED_TOPICS: Record<string, HealthTopic> = { GP: 'measlesProof' };

function extractTopics(
  { country, copyDate }: Advice,
  chapter: AdviceChapter | undefined,
  patterns: TopicPatterns,
  headingPattern?: RegExp,
): HealthTopicRecord[] {
  if (!chapter) return [];
  const text = [getChapterText(chapter, headingPattern), ...(chapter.malaria ?? [])].join('\n');
  const topics = HEALTH_TOPICS.filter(
    (topic) => patterns[topic]?.test(text) && EXCLUDED_TOPICS[country] !== topic,
  );
  return [[country, topics, toAdvicePage(chapter.url, copyDate)]];
}

export function importHealthTopics(sourceDirectory: string): void {
  const canadianRecords = readAdvice(sourceDirectory, 'ca').flatMap((advice) =>
    extractTopics(advice, advice.health, CANADIAN_PATTERNS),
  );
  const ukAdvice = readAdvice(sourceDirectory, 'uk');
  const ukHealthRecords = ukAdvice
    .flatMap((advice) => extractTopics(advice, advice.health, UK_HEALTH_PATTERNS, /health risks/i))
    .filter(
      ([country, topics]) =>
        topics.length > 0 || !canadianRecords.some(([code]) => code === country),
    );
  const ukEntryRecords = ukAdvice
    .flatMap((advice) => extractTopics(advice, advice.entry, UK_ENTRY_PATTERNS))
    .filter(([, topics]) => topics.length > 0);
  writeDataset('health/healthTopics.json', {
    title: 'Health notes',
    sources: [ADVICE_SOURCES.ca, ADVICE_SOURCES.uk],
    records: [...canadianRecords, ...ukHealthRecords, ...ukEntryRecords].sort((left, right) =>
      compareStrings(left[0], right[0]),
    ),
  });
}
