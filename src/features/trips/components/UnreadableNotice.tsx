import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAppState } from '../../../store/hooks';

export function UnreadableNotice(): ReactElement | null {
  const navigation = useNavigation();
  const hasUnreadableRecords = useAppState((state) => state.unreadableRecords.length > 0);
  if (!hasUnreadableRecords) return null;
  return (
    <Notice
      status="warn"
      title="Some saved data could not be opened"
      reason="It has been set aside, not deleted."
      action={{
        label: 'See what was set aside',
        onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
      }}
    />
  );
}
