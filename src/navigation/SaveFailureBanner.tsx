import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../components/Notice';
import type { SaveFailure } from '../store/appState';
import { useAppState, useAppStore } from '../store/hooks';

const REASONS: Record<SaveFailure, string> = {
  storageFull:
    'Storage is full. Keep Runup open, free some space or delete an old trip, then try again.',
  writeFailed: 'They are still on screen. Keep Runup open and try again.',
  newerVersion: 'This data belongs to a newer version of Runup. Update the app to change it.',
};

export function SaveFailureBanner(): ReactElement | null {
  const saveFailure = useAppState((state) => state.saveFailure);
  const { flush } = useAppStore();
  const insets = useSafeAreaInsets();
  if (!saveFailure) return null;
  return (
    <View className="px-3 pt-2" style={{ paddingBottom: insets.bottom + 8 }}>
      <Notice
        status="fail"
        title="Your latest changes are not saved"
        reason={REASONS[saveFailure]}
        action={{ label: 'Try saving again', onPress: flush }}
      />
    </View>
  );
}
