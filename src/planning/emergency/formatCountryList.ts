import { formatList } from '../../model/text';
import { getCountryNameInSentence } from '../../reference/places/countries';

/** "Japan and the United Arab Emirates" */
export function formatCountryList(countryCodes: readonly string[]): string {
  return formatList(countryCodes.map(getCountryNameInSentence));
}
