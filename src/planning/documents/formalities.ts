import { formatDate, formatWeekdayDate } from '../../model/dateFormat';
import { addDays, type IsoDate } from '../../model/dates';
import type { Finding } from '../../model/finding';
import { formatCount, joinSentences } from '../../model/text';
import {
  listArrivalCards,
  type ArrivalCard,
  type CardRequirement,
} from '../../reference/entry/arrivalCards';
import { findEntryNotice } from '../../reference/entry/entryNotices';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea } from '../../reference/places/entryAreas';
import { getOriginCountry } from '../route/stays';
import { MAX_JOURNEY_DAYS } from '../route/tripDates';
import { createRuleFinding } from '../ruleFinding';
import { findMilestoneForDate } from '../timeline/milestones';
import { isVisitor, type Crossing } from './crossing';
import { hasRightOfEntry } from './entryRequirement';
import { createDocumentTask, describeTravel } from './findingParts';

const HOURS_PER_DAY = 24;

const REQUIREMENT_SENTENCES: Record<CardRequirement, (country: string) => string> = {
  required: (country) => `It is required for ${country}, on top of any visa or waiver.`,
  onlineOrPaper: (country) => `You can do it online beforehand, or when you land in ${country}.`,
  uncertain: (country) => `Our sources do not settle whether you must do it for ${country}.`,
  optional: (country) => `It is optional for ${country}.`,
};

function describeWindow(
  { opensHoursBefore, closesHoursBefore }: ArrivalCard,
  date: IsoDate | undefined,
): string | undefined {
  const hours = opensHoursBefore ?? closesHoursBefore;
  if (!hours) return undefined;
  const timing = `It ${opensHoursBefore ? 'opens' : 'is due'} ${formatCount(hours / HOURS_PER_DAY, 'day')} before you arrive`;
  return date ? `${timing}, on about ${formatWeekdayDate(date)}.` : `${timing}.`;
}

/**
 * The day that the window opens or closes. With no known window it is the day before the flight,
 * because the airline can ask for the card at check-in.
 */
function findCardDate(card: ArrivalCard, { trip, border }: Crossing): IsoDate | undefined {
  if (border.openJawEnd === 'departure') return undefined;
  const hours = card.opensHoursBefore ?? card.closesHoursBefore;
  if (hours) return addDays(border.arrivalDate, -hours / HOURS_PER_DAY);
  const isOutbound = border.arrivalDate <= addDays(trip.departDate, MAX_JOURNEY_DAYS);
  return addDays(isOutbound ? trip.departDate : border.arrivalDate, -1);
}

function describeArrivalCard(crossing: Crossing, card: ArrivalCard): Finding {
  const { trip, border, today } = crossing;
  const dueDate = findCardDate(card, crossing);
  const countryName = getCountryNameInSentence(card.country);
  const isGenericName = card.name === card.name.toLowerCase();
  const task = createDocumentTask(`arrival-card:${card.country}`, {
    milestone: dueDate ? findMilestoneForDate(trip, dueDate) : 'arrival',
    dueDate,
    title: `Complete the ${card.name}${isGenericName ? ` for ${countryName}` : ''}`,
    reason: joinSentences([
      REQUIREMENT_SENTENCES[card.requirement](countryName),
      describeWindow(card, dueDate),
      card.note,
    ]),
    inputs: `arriving on ${formatDate(border.arrivalDate)}`,
    url: card.url,
  });
  return createRuleFinding(
    {
      id: task.id,
      status: card.requirement === 'uncertain' ? 'verify' : 'info',
      title: task.title,
      reason: task.reason,
      link: { label: 'Open the official form', url: card.url },
      task: card.requirement === 'optional' ? undefined : task,
    },
    card.citation,
    today,
  );
}

export function listArrivalCardFindings(crossing: Crossing): Finding[] {
  const { border, requirement } = crossing;
  return listArrivalCards()
    .filter(({ country }) => border.countryCodes.includes(country))
    .filter(
      ({ isForVisitorsOnly }) => !(isForVisitorsOnly && hasRightOfEntry(requirement.category)),
    )
    .map((card) => describeArrivalCard(crossing, card));
}

function findEtiasFinding(crossing: Crossing): Finding | undefined {
  const { border, requirement, permit, entitledNationality, today } = crossing;
  const notice = findEntryNotice('etias', border.countryCode);
  if (!notice || requirement.category !== 'visaFree' || permit || entitledNationality)
    return undefined;
  const task = createDocumentTask('etias', {
    milestone: 'd30',
    title: 'Check whether ETIAS has started',
    reason: 'It had no start date when we last checked. Once it runs, you need it to board.',
    inputs: describeTravel(crossing),
    url: notice.citation.sourceUrl,
  });
  const title = 'ETIAS is not yet confirmed';
  return createRuleFinding(
    { id: task.id, status: 'verify', title, reason: notice.text, task },
    notice.citation,
    today,
  );
}

function findEesFinding(crossing: Crossing): Finding | undefined {
  const { trip, border, today } = crossing;
  const notice = findEntryNotice('ees', border.countryCode);
  const startsInside = getEntryArea(getOriginCountry(trip)) === border.area;
  if (!notice || startsInside || !isVisitor(crossing)) return undefined;
  const title = 'The Entry/Exit System (EES) registers you';
  return createRuleFinding(
    { id: 'documents:ees', status: 'info', title, reason: notice.text },
    notice.citation,
    today,
  );
}

export function listEuropeanSystemFindings(crossing: Crossing): Finding[] {
  return [findEtiasFinding(crossing), findEesFinding(crossing)].filter(
    (finding) => finding !== undefined,
  );
}
