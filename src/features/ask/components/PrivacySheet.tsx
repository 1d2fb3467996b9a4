import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/layout/Sheet';
import type { TripScreenProps } from '../../../routes';
import { useAppStore } from '../../../store/hooks';
import { Disclosure } from './Disclosure';

interface PrivacySheetProps extends TripScreenProps {
  onClose: () => void;
}

export function PrivacySheet({ trip, onClose }: PrivacySheetProps): ReactElement {
  const { updateSettings } = useAppStore();

  function disableAsk(): void {
    onClose();
    updateSettings({ askEnabled: false });
  }

  return (
    <Sheet
      title="What Ask sends"
      onClose={onClose}
      footer={<Button variant="outline" label="Turn off Ask" onPress={disableAsk} />}
    >
      <Disclosure trip={trip} />
    </Sheet>
  );
}
