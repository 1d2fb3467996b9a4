import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { formatList } from '../../../model/text';
import { formatNameInSentence } from '../../../planning/packing/itemNames';
import type { PackingEntry } from '../../../planning/packing/packingList';
import type { PackingPlan } from '../../../planning/packing/packingPlan';
import { LaundryCard } from './LaundryCard';
import { PowerCard } from './PowerCard';

interface PackingFooterProps {
  plan: PackingPlan;
  refusedEntries: PackingEntry[];
}

export function PackingFooter({ plan, refusedEntries }: PackingFooterProps): ReactElement {
  return (
    <View className="mt-3 gap-3">
      {refusedEntries.length > 0 && (
        <Notice
          status="info"
          title="Left off, because you have carry-on only"
          reason={`Security may refuse the ${formatList(refusedEntries.map(formatNameInSentence))}. Hire or buy what you need when you arrive.`}
        />
      )}
      {plan.powerChecks.map((check) => (
        <PowerCard key={check.countryCode} check={check} />
      ))}
      {plan.laundryDays.length > 0 && <LaundryCard days={plan.laundryDays} />}
    </View>
  );
}
