import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { Button } from '../Button';
import { IconDisc } from '../IconDisc';
import { Overlay } from '../layout/Overlay';
import { Text } from '../Text';
import type { PendingConfirmation } from './feedbackStore';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  icon = isDestructive ? 'trash-outline' : 'help',
  onAnswer,
}: PendingConfirmation): ReactElement {
  const handleCancel = (): void => onAnswer(false);
  const content = (
    <ScrollView
      className="bg-scrim/50"
      contentContainerClassName="grow items-center justify-center p-gutter"
    >
      <View
        className="w-full max-w-dialog items-center gap-3 rounded-dialog bg-card p-6"
        style={SHADOWS.dialog}
      >
        <IconDisc icon={icon} size={68} status={isDestructive ? 'fail' : 'info'} />
        <Text variant="section" role="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center">{message}</Text>
        <View className="mt-2 w-full flex-row flex-wrap gap-3">
          <View className="grow">
            <Button variant="outline" label={cancelLabel} onPress={handleCancel} />
          </View>
          <View className="grow">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </ScrollView>
  );

  // UIKit leaves a sheet stuck on screen if it is dismissed together with a Modal inside it.
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={handleCancel}
        className="absolute inset-0"
      >
        {content}
      </View>
    );
  }
  return (
    <Overlay label={title} onClose={handleCancel}>
      {content}
    </Overlay>
  );
}
