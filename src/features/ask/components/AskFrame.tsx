import { useState, type ReactElement } from 'react';
import { requestConfirmation } from '../../../components/feedback/feedbackStore';
import { IconButton } from '../../../components/IconButton';
import type { PageBodyProps } from '../../../components/layout/PageBody';
import { Screen } from '../../../components/layout/Screen';
import { SECTION_TITLES } from '../../../model/section';
import type { TripScreenProps } from '../../../routes';
import { useAppStore, useChat, useSettings } from '../../../store/hooks';
import { PrivacySheet } from './PrivacySheet';

/** The header of every Ask page. A saved chat can be cleared also while Ask is off. */
export function AskFrame({ trip, ...bodyProps }: TripScreenProps & PageBodyProps): ReactElement {
  const { updateChat } = useAppStore();
  const { askEnabled } = useSettings();
  const hasMessages = useChat(trip.id).length > 0;
  const [isPrivacySheetOpen, setIsPrivacySheetOpen] = useState(false);

  async function clearChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this chat?',
      message: 'The questions and answers for this trip will be deleted from this device.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) updateChat(trip.id, () => []);
  }

  return (
    <>
      <Screen
        {...bodyProps}
        title={SECTION_TITLES.Ask}
        overline={trip.name}
        headerAction={
          <>
            {hasMessages && (
              <IconButton icon="trash-outline" label="Clear chat" onPress={clearChat} />
            )}
            {askEnabled && (
              <IconButton
                icon="lock-closed-outline"
                label="What Ask sends"
                onPress={() => setIsPrivacySheetOpen(true)}
              />
            )}
          </>
        }
      />
      {isPrivacySheetOpen && (
        <PrivacySheet trip={trip} onClose={() => setIsPrivacySheetOpen(false)} />
      )}
    </>
  );
}
