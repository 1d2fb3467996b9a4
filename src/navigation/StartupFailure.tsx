import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';

export function StartupFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View className="flex-1 justify-center p-gutter">
      <EmptyState
        icon="alert-circle-outline"
        title="Runup could not open your trips"
        description="Nothing has been changed or deleted. Try again, or restart the app."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
