import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckboxChips } from '../../../components/Chips';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Text } from '../../../components/Text';
import { toggleItem } from '../../../model/collections';
import { capitalizeFirst } from '../../../model/text';
import {
  EXPORT_SECTION_TITLES,
  EXPORT_SECTIONS,
  formatPrivateDetails,
  PRIVATE_DETAIL_LABELS,
  PRIVATE_DETAILS,
  type ExportOptions,
  type PrivateDetail,
} from '../../../planning/export/exportOptions';

const SECTION_CHOICES = EXPORT_SECTIONS.map((value) => ({
  value,
  label: EXPORT_SECTION_TITLES[value],
}));

const PRIVATE_DETAIL_HINTS: Record<PrivateDetail, string> = {
  confirmations: 'With your surname, one can be enough to change a booking',
  notes: 'What you wrote under bookings and your own tasks',
  policyRef: 'Helps someone call the insurer for you',
  medical: 'Medicines, conditions, allergies and blood group',
};

interface ExportSettingsProps {
  options: ExportOptions;
  onChange: (options: ExportOptions) => void;
}

export function ExportSettings({ options, onChange }: ExportSettingsProps): ReactElement {
  const { sections, includedDetails } = options;
  return (
    <>
      <CollapsibleCard
        title="Private details"
        icon={includedDetails.length > 0 ? 'lock-open-outline' : 'lock-closed-outline'}
        detail={`${capitalizeFirst(formatPrivateDetails(includedDetails)) || 'None'} included`}
      >
        {PRIVATE_DETAILS.map((detail) => (
          <SwitchRow
            key={detail}
            label={PRIVATE_DETAIL_LABELS[detail]}
            hint={PRIVATE_DETAIL_HINTS[detail]}
            value={includedDetails.includes(detail)}
            onChange={() =>
              onChange({ sections, includedDetails: toggleItem(includedDetails, detail) })
            }
          />
        ))}
        <Text variant="caption" className="px-4 py-3">
          These apply to the calendar file too. Passport dates and your Ask chat are never included.
        </Text>
      </CollapsibleCard>
      <CollapsibleCard
        title="Sections"
        icon="documents-outline"
        detail={
          sections.length === EXPORT_SECTIONS.length
            ? 'The whole plan'
            : `Page one and ${sections.length} of ${EXPORT_SECTIONS.length} sections`
        }
      >
        <View className="px-4 py-2">
          <CheckboxChips
            label="Sections in the PDF"
            choices={SECTION_CHOICES}
            value={sections}
            onChange={(value) => onChange({ sections: value, includedDetails })}
          />
        </View>
      </CollapsibleCard>
    </>
  );
}
