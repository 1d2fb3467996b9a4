import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { toPickerDate } from '../../src/components/fields/DateTimeField/pickerValue';
import { getCountryName } from '../../src/reference/places/countries';
import { matchLabelStart } from './labels';
import { pressControl } from './renderApp';

export async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
}

export async function setSwitch(label: string, isOn: boolean) {
  await act(async () => void fireEvent(screen.getByLabelText(label), 'valueChange', isOn));
}

/** Sets a date (`YYYY-MM-DD`) or a time (`HH:mm`) through the platform's picker. */
export async function pickDateTime(label: string, value: string) {
  const date = toPickerDate(value, value.includes(':') ? 'time' : 'date');
  await pressControl(matchLabelStart(label));
  if (Platform.OS === 'android') {
    const [pickerOptions] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => pickerOptions.onValueChange({}, date));
  } else {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
    await pressControl('Done');
  }
}

export async function pickAirport(label: string, iata: string) {
  await pressControl(matchLabelStart(label));
  await enterText('City, airport or code', iata);
  await pressControl(matchLabelStart(iata));
}

export async function pickCountry(label: string, countryCode: string) {
  await pressControl(matchLabelStart(label));
  await enterText('Search countries', getCountryName(countryCode));
  await pressControl(matchLabelStart(countryCode));
}
