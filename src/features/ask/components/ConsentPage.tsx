import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import type { TripScreenProps } from '../../../routes';
import { useAppStore } from '../../../store/hooks';
import { AskFrame } from './AskFrame';
import { Disclosure } from './Disclosure';
import { IntroHeading } from './IntroHeading';

export function ConsentPage({ trip }: TripScreenProps): ReactElement {
  const navigation = useNavigation();
  const { updateSettings } = useAppStore();
  return (
    <AskFrame
      trip={trip}
      footer={
        <>
          <Button
            isLarge
            label="Turn on Ask"
            onPress={() => updateSettings({ askEnabled: true })}
          />
          <Button variant="text" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      <IntroHeading
        title="Ask about this trip"
        description="Answers come from an outside AI service and can be wrong. Nothing is sent until you ask. Turn it off at any time."
      />
      <Disclosure trip={trip} />
    </AskFrame>
  );
}
