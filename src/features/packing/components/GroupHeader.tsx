import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleHeader } from '../../../components/CollapsibleCard';

interface GroupHeaderProps {
  groupKey: string;
  title: string;
  progress: string;
  isExpanded: boolean;
  onToggle: (groupKey: string) => void;
}

export const GroupHeader = memo(function GroupHeader({
  groupKey,
  title,
  progress,
  isExpanded,
  onToggle,
}: GroupHeaderProps): ReactElement {
  return (
    <View
      className={`mt-3 rounded-t-card border border-edge bg-card ${isExpanded ? '' : 'rounded-b-card'}`}
    >
      <CollapsibleHeader
        title={title}
        badge={{ status: 'neutral', label: progress }}
        isExpanded={isExpanded}
        onToggle={() => onToggle(groupKey)}
      />
    </View>
  );
});
