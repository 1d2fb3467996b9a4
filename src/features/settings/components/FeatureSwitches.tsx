import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { requestConfirmation } from '../../../components/feedback/feedbackStore';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { ListRow } from '../../../components/ListRow';
import { RemindersSetting } from '../../../flows/reminders/RemindersSetting';
import { useServices } from '../../../services/services';
import { useAppStore, useSettings } from '../../../store/hooks';

function confirmAskConsent(): Promise<boolean> {
  return requestConfirmation({
    icon: 'chatbubbles-outline',
    title: 'Turn on Ask?',
    message:
      'Each question goes to an outside AI service with the trip’s destination, dates, nationalities and flight airports and times. Your name, notes and booking references are never sent.',
    confirmLabel: 'Turn on',
  });
}

export function FeatureSwitches(): ReactElement {
  const { askEnabled, fetchRates, fetchWeather } = useSettings();
  const { updateSettings } = useAppStore();
  const { remote } = useServices();

  async function setAskEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await confirmAskConsent())) updateSettings({ askEnabled: isEnabled });
  }

  if (!remote) {
    return (
      <RowCard>
        <RemindersSetting />
        <ListRow
          icon="cloud-offline-outline"
          title="Online features are unavailable"
          detail="This version has no Ask, weather forecasts or fetched rates. Everything else works."
        />
      </RowCard>
    );
  }
  return (
    <RowCard>
      <RemindersSetting />
      <SwitchRow
        label="Weather for packing"
        hint="Sends the airport’s rough position and your dates, once you open Packing."
        value={fetchWeather}
        onChange={(isOn) => updateSettings({ fetchWeather: isOn })}
      />
      <SwitchRow
        label="Fetched exchange rates"
        hint="Sends only the two currencies."
        value={fetchRates}
        onChange={(isOn) => updateSettings({ fetchRates: isOn })}
      />
      <SwitchRow
        label="Ask"
        hint="Sends your question and a short trip summary to an outside AI service."
        value={askEnabled}
        onChange={setAskEnabled}
      />
    </RowCard>
  );
}
