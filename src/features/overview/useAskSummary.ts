import type { SectionSummary } from '../../model/section';
import { formatCount } from '../../model/text';
import { useServices } from '../../services/services';
import { useChat, useSettings } from '../../store/hooks';

export function useAskSummary(tripId: string): SectionSummary {
  const { remote } = useServices();
  const { askEnabled } = useSettings();
  const answerCount = useChat(tripId).filter(({ role }) => role === 'assistant').length;
  const switchState = askEnabled ? 'On' : 'Off';
  return {
    figure: 'Q&A',
    caption:
      answerCount > 0 ? formatCount(answerCount, 'saved answer') : 'Questions about this trip',
    status: 'neutral',
    badge: remote ? switchState : 'Unavailable',
  };
}
