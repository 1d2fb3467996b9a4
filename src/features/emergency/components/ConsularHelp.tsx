import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { openLink } from '../../../components/openLink';
import { NOT_IN_DATA_MESSAGE } from '../../../model/finding';
import { hasEuProtection } from '../../../planning/emergency/embassies';
import { findConsularPageUrl, findMinistry } from '../../../reference/emergency/ministries';
import { getCountryNameInSentence } from '../../../reference/places/countries';
import { CallRow } from './CallRow';

interface ConsularHelpProps {
  nationalities: string[];
  countryCode: string;
}

function renderMinistryRows(nationality: string, countryCode: string): ReactElement {
  const ministry = findMinistry(nationality);
  const title = `Foreign ministry of ${getCountryNameInSentence(nationality)}`;
  const pageUrl = findConsularPageUrl(nationality, countryCode);
  return (
    <RowCard key={nationality}>
      <ListRow
        title={title}
        detail={ministry ? 'Its own directory of embassies' : NOT_IN_DATA_MESSAGE}
        actionIcon="open-outline"
        onPress={ministry && (() => openLink(ministry.directoryUrl))}
      />
      {pageUrl && (
        <ListRow
          title="Official contact page"
          detail={`For help in ${getCountryNameInSentence(countryCode)}`}
          actionIcon="open-outline"
          onPress={() => openLink(pageUrl)}
        />
      )}
      {ministry?.phone && (
        <CallRow name="Consular line at home" phone={ministry.phone} note={ministry.phoneNote} />
      )}
    </RowCard>
  );
}

/** The help that does not depend on our list of embassies. */
export function ConsularHelp({ nationalities, countryCode }: ConsularHelpProps): ReactElement {
  return (
    <>
      {nationalities.some((nationality) => hasEuProtection(nationality, countryCode)) && (
        <Notice
          status="info"
          title="Another EU embassy can help"
          reason="As an EU citizen, you can go to any member country’s embassy or consulate when your own has none within reach."
        />
      )}
      {nationalities.map((nationality) => renderMinistryRows(nationality, countryCode))}
    </>
  );
}

export function MissingEmbassyNotice(): ReactElement {
  return (
    <Notice
      status="verify"
      title={NOT_IN_DATA_MESSAGE}
      reason="Our list is incomplete, so there may well be an embassy here or nearby. Your foreign ministry can tell you."
    />
  );
}
