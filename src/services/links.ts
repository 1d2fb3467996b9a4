import { Platform } from 'react-native';

export function createMapsUrl(address: string): string {
  const query = encodeURIComponent(address.trim().replace(/\s*\n\s*/g, ', '))
    // Android's geo: scheme reads text in parentheses as a label.
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}

/** Dials the first number in `phone`, leaving out a trunk "(0)" and any text or extension. */
export function createPhoneUrl(phone: string): string {
  const [number = ''] = /\+?[\s(]*\d[\d\s().\-–/]*/.exec(phone) ?? [];
  const withoutTrunkPrefix = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${withoutTrunkPrefix.replace(/\([^)]*$/, '').replace(/[^\d+]/g, '')}`;
}
