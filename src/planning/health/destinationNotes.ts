import type { IsoDate } from '../../model/dates';
import { NOT_IN_DATA_MESSAGE, type Finding } from '../../model/finding';
import { formatList } from '../../model/text';
import { citeAdvicePage, type AdvicePage } from '../../reference/advicePage';
import { listHealthTopicRecords, type HealthTopic } from '../../reference/health/healthTopics';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { createRuleFinding } from '../ruleFinding';

/** `title` is followed by the country's name. */
type Note = Pick<Finding, 'id' | 'status' | 'title' | 'reason'>;
type TopicTable<Value> = Partial<Record<HealthTopic, Value>>;

const TOPIC_NOTES: TopicTable<Omit<Note, 'id'>> = {
  malaria: {
    status: 'warn',
    title: 'Malaria in',
    reason:
      'Ask a travel clinic about tablets, as some must be started before you leave. Get any fever checked at once, even after you are home.',
  },
  malariaAreas: {
    status: 'verify',
    title: 'Malaria in parts of',
    reason:
      'The risk depends on the region and the season. Show a travel clinic your route and ask whether you need tablets.',
  },
  malariaLow: {
    status: 'info',
    title: 'Very little malaria in',
    reason: 'A few local cases are possible, and travellers are rarely affected.',
  },
  altitude: {
    status: 'info',
    title: 'High altitude in parts of',
    reason: 'Gain height slowly, and go lower if a headache or sickness gets worse.',
  },
  bilharzia: {
    status: 'info',
    title: 'Bilharzia in',
    reason: 'This parasite lives in fresh water, so stay out of lakes and rivers.',
  },
  airPollution: {
    status: 'info',
    title: 'Air pollution in',
    reason:
      'The air can be poor in some places. Ask your doctor if you have a heart or lung condition.',
  },
  polioEntryProof: {
    status: 'verify',
    title: 'Polio certificate may be needed for',
    reason:
      'Some travellers must show proof of vaccination, mainly those coming from a country with polio.',
  },
  polioExitProof: {
    status: 'verify',
    title: 'Polio certificate may be needed to leave',
    reason:
      'After a stay of over four weeks, you may be asked for proof of a dose given 1 to 12 months earlier. This is a temporary measure, so check that it still applies.',
  },
  measlesProof: {
    status: 'verify',
    title: 'Measles certificate may be needed for',
    reason:
      'Your age or route can make proof of vaccination a condition of entry. The source says who is affected.',
  },
  pilgrimProof: {
    status: 'info',
    title: 'Vaccines for pilgrims to',
    reason: 'Hajj and Umrah have their own vaccination rules, which include meningitis.',
  },
};

const VACCINE_NAMES: TopicTable<string> = {
  yellowFever: 'yellow fever',
  hepatitisA: 'hepatitis A',
  typhoid: 'typhoid',
  rabies: 'rabies',
  polio: 'polio',
  meningitis: 'meningitis',
  japaneseEncephalitis: 'Japanese encephalitis',
  tickEncephalitis: 'tick-borne encephalitis',
};

const MOSQUITO_DISEASE_NAMES: TopicTable<string> = {
  dengue: 'dengue',
  zika: 'Zika',
  chikungunya: 'chikungunya',
};

const REGIONAL_TOPICS: HealthTopic[] = ['malariaAreas', 'yellowFever', 'altitude'];

const ROUTINE_NOTE: Note = {
  id: 'routine',
  status: 'info',
  title: 'Routine vaccines for',
  reason:
    'We hold no particular warning. Check that your usual vaccinations are up to date, and read the source for current outbreaks.',
};

function listNotes(topics: HealthTopic[]): Note[] {
  const notes = topics.flatMap((id): Note[] => {
    const note = TOPIC_NOTES[id];
    return note ? [{ id, ...note }] : [];
  });
  const vaccines = topics.flatMap((topic) => VACCINE_NAMES[topic] ?? []);
  if (vaccines.length > 0) {
    notes.push({
      id: 'vaccines',
      status: 'info',
      title: 'Vaccines to ask about for',
      reason: `Besides your routine ones: ${formatList(vaccines)}. What you need depends on where you go and what you do.`,
    });
  }
  const diseases = topics.flatMap((topic) => MOSQUITO_DISEASE_NAMES[topic] ?? []);
  if (diseases.length > 0) {
    const pregnancyAdvice = topics.includes('zika')
      ? ' Ask a doctor first if you are pregnant or trying for a baby.'
      : '';
    notes.push({
      id: 'mosquitoes',
      status: 'info',
      title: 'Mosquito bites in',
      reason: `They can carry ${formatList(diseases)}. Use repellent by day as well as at night.${pregnancyAdvice}`,
    });
  }
  return notes;
}

function createNoteFinding(
  countryCode: string,
  note: Note,
  page: AdvicePage,
  today: IsoDate,
): Finding {
  const id = `health:note:${countryCode}:${note.id}`;
  const title = `${note.title} ${getCountryNameInSentence(countryCode)}`;
  return createRuleFinding({ ...note, id, title }, citeAdvicePage(page), today);
}

function listTopicFindings(
  countryCode: string,
  isRelevant: (topic: HealthTopic) => boolean,
  today: IsoDate,
): Finding[] {
  return listHealthTopicRecords(countryCode).flatMap(([, topics, page]) =>
    listNotes(topics.filter(isRelevant)).map((note) =>
      createNoteFinding(countryCode, note, page, today),
    ),
  );
}

export function listDestinationNotes(
  countryCode: string,
  isLongStay: boolean,
  today: IsoDate,
): Finding[] {
  const findings = listTopicFindings(
    countryCode,
    (topic) => isLongStay || topic !== 'polioExitProof',
    today,
  );
  if (findings.length > 0) return findings;
  const [firstPage] = listHealthTopicRecords(countryCode).map(([, , page]) => page);
  if (firstPage) return [createNoteFinding(countryCode, ROUTINE_NOTE, firstPage, today)];
  return [
    {
      id: `health:note:${countryCode}`,
      status: 'verify',
      origin: 'missing',
      title: `Health advice for ${getCountryNameInSentence(countryCode)}`,
      reason: NOT_IN_DATA_MESSAGE,
    },
  ];
}

/** The advice is written for visitors, so a resident gets only the risks that vary by region. */
export function listHomeCountryNotes(countryCode: string, today: IsoDate): Finding[] {
  const findings = listTopicFindings(
    countryCode,
    (topic) => REGIONAL_TOPICS.includes(topic),
    today,
  );
  if (findings.length > 0) return findings;
  return [
    {
      id: `health:note:${countryCode}`,
      status: 'info',
      origin: 'entered',
      title: `No notes for ${getCountryNameInSentence(countryCode)}`,
      reason: 'It is your home country, so we leave out the advice for visitors from abroad.',
    },
  ];
}
