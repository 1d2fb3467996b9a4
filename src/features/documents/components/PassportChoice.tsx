import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceCards, type CardChoice } from '../../../components/ChoiceCards';
import { FindingCard } from '../../../components/FindingCard';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import type { BorderPlan } from '../../../planning/documents/borderPlan';
import { PASSPORT_STATUS_CAPTIONS } from '../../../planning/documents/passportChecks';
import {
  listPassportSteps,
  setPassportChoice,
  type PassportOption,
  type Recommendation,
} from '../../../planning/documents/passportChoice';
import { getPassportName } from '../../../reference/entry/nationalities';
import { useUpdateTrip } from '../../../store/hooks';
import { FactList } from './FactList';

interface PassportChoiceProps {
  tripId: string;
  plan: BorderPlan;
  recommendation: Recommendation;
}

function toChoice(option: PassportOption, isRecommended: boolean): CardChoice<string> {
  const { crossing, entry, passportStatus } = option;
  return {
    value: crossing.nationality,
    label: getPassportName(crossing.nationality),
    icon: 'id-card-outline',
    description: crossing.requiredNationality
      ? 'Not enough on its own.'
      : `${entry.label}. ${PASSPORT_STATUS_CAPTIONS[passportStatus]}.`,
    badge: isRecommended ? { status: 'neutral', label: 'Recommended' } : undefined,
  };
}

export function PassportChoice({
  tripId,
  plan,
  recommendation,
}: PassportChoiceProps): ReactElement {
  const updateTrip = useUpdateTrip(tripId);
  const { border, options, selected, dualCitizenRule } = plan;
  const recommendedNationality = recommendation.option.passport.nationality;

  function handleChange(nationality: string): void {
    const choice = nationality === recommendedNationality ? undefined : nationality;
    updateTrip((trip) => setPassportChoice(trip, border.area, choice));
  }

  return (
    <>
      <SectionHeading title={`Which passport for ${border.nameInSentence}?`} />
      <Text>
        We recommend your {getPassportName(recommendedNationality)}. {recommendation.reason}
      </Text>
      <ChoiceCards
        label={`Passport for ${border.nameInSentence}`}
        choices={options.map((option) => toChoice(option, option === recommendation.option))}
        value={selected.passport.nationality}
        onChange={handleChange}
      />
      <Card>
        <Text variant="label">Which one to show</Text>
        <FactList facts={listPassportSteps(selected)} />
      </Card>
      {dualCitizenRule && <FindingCard finding={dualCitizenRule} />}
    </>
  );
}
