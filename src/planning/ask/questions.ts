import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { listJourneys } from '../route/journeys';
import { isDomesticTrip, listTransitCountries } from '../route/stays';

const MAX_SUGGESTION_COUNT = 4;

/** In descending order of relevance. A question reveals nothing beyond the trip summary. */
const listTripQuestions = memoizeByIdentity((trip: Trip): string[] => {
  const nationalities = trip.passports.map(({ nationality }) => nationality);
  const country = getCountryNameInSentence(trip.destCountry);
  const layoverAirport = listJourneys(trip).find(({ legs }) => legs.length > 1)?.first.leg
    .toAirport;
  const transitCountry = listTransitCountries(trip).find((code) => !nationalities.includes(code));
  const connectionQuestion =
    layoverAirport && `What should I know about my connection in ${getCityName(layoverAirport)}?`;

  const questions = isDomesticTrip(trip)
    ? [
        'Which ID do I need for this flight?',
        connectionQuestion,
        'How early should I get to the airport?',
        'What can I take in my cabin bag?',
      ]
    : [
        nationalities.length > 1 && `Which passport should I use for ${country}?`,
        !nationalities.includes(trip.destCountry) && `Do I need a visa for ${country}?`,
        connectionQuestion,
        transitCountry &&
          `Do I need a transit visa for ${getCountryNameInSentence(transitCountry)}?`,
        `How long must my passport be valid for ${country}?`,
        'What might I be asked to show on arrival?',
        `Are there health or medicine rules for ${country}?`,
      ];
  return questions.filter((question) => typeof question === 'string');
});

export function listSuggestedQuestions(trip: Trip, askedQuestions: readonly string[]): string[] {
  return listTripQuestions(trip)
    .filter((question) => !askedQuestions.includes(question))
    .slice(0, MAX_SUGGESTION_COUNT);
}
