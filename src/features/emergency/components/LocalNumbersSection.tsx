import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { SourceLine } from '../../../components/SourceLine';
import { NOT_IN_DATA_MESSAGE } from '../../../model/finding';
import { formatList, joinDetails } from '../../../model/text';
import type { EmergencyCall, LocalNumbers } from '../../../planning/emergency/localNumbers';
import { getCountryNameInSentence } from '../../../reference/places/countries';
import { CallRow } from './CallRow';
import { CallTile, DISPUTED_LABEL } from './CallTile';

function renderCallRow({ label, phone, condition, isDisputed }: EmergencyCall): ReactElement {
  const note = joinDetails([condition, isDisputed && DISPUTED_LABEL]);
  return <CallRow key={label + phone} name={label} phone={phone} note={note} />;
}

export function LocalNumbersSection({ numbers }: { numbers: LocalNumbers }): ReactElement {
  const { mainCalls, conflictingCalls, otherCalls, missingServices, caveats, citations } = numbers;
  return (
    <>
      <SectionHeading
        title={`Emergency services in ${getCountryNameInSentence(numbers.countryCode)}`}
      />
      {mainCalls.map((call) => (
        <CallTile key={call.label + call.phone} call={call} />
      ))}
      {caveats.length > 0 && (
        <Notice status="verify" title="Verify when you arrive" reason={caveats.join(' ')} />
      )}
      {conflictingCalls.length > 0 && <RowCard>{conflictingCalls.map(renderCallRow)}</RowCard>}
      {missingServices.length > 0 && (
        <Notice
          status="verify"
          title={NOT_IN_DATA_MESSAGE}
          reason={`We hold no ${formatList(missingServices, 'or')} number. Ask where you are staying.`}
        />
      )}
      {otherCalls.length > 0 && (
        <CollapsibleCard
          title="More local numbers"
          badge={{ status: 'neutral', label: String(otherCalls.length) }}
        >
          {otherCalls.map(renderCallRow)}
        </CollapsibleCard>
      )}
      {citations.map((citation) => (
        <View key={citation.sourceUrl} className="-my-1 px-1">
          <SourceLine citation={citation} />
        </View>
      ))}
    </>
  );
}
