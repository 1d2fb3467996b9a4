import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { TripScreenProps } from '../../routes';
import { useServices } from '../../services/services';
import { useIsStoreLoaded, useSettings } from '../../store/hooks';
import { AskFrame } from './components/AskFrame';
import { ChatPage } from './components/ChatPage';
import { ConsentPage } from './components/ConsentPage';

export function AskScreen({ trip }: TripScreenProps): ReactElement {
  const { remote } = useServices();
  const { askEnabled } = useSettings();
  const isChatLoaded = useIsStoreLoaded();

  if (!remote) {
    return (
      <AskFrame trip={trip}>
        <EmptyState
          icon="chatbubbles-outline"
          title="Ask is unavailable"
          description="This version of Runup has no online service to send questions to. All your checks and plans work without it."
        />
      </AskFrame>
    );
  }
  if (!askEnabled) return <ConsentPage trip={trip} />;
  if (!isChatLoaded) return <AskFrame trip={trip} />;
  // Only this branch receives the assistant, so nothing can call it while Ask is off.
  return <ChatPage trip={trip} assistant={remote.assistant} />;
}
