import fc from 'fast-check';
import { Platform } from 'react-native';
import { createMapsUrl, createPhoneUrl } from './links';

const MAPS_PREFIX = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';

function getEncodedQuery(address: string) {
  return createMapsUrl(address).slice(MAPS_PREFIX.length);
}

describe('createMapsUrl', () => {
  test('uses the scheme of the platform', () => {
    expect(createMapsUrl('10 Downing St')).toBe(`${MAPS_PREFIX}10%20Downing%20St`);
  });

  test.each([
    'B&B "Chez Zoé" #4, 50% off? Rue de l’Église + annexe',
    '東京都新宿区西新宿3-7-1-2',
    'شارع الشيخ زايد، دبي',
    'Flat 2/3 (rear); q=1 🏠',
  ])('round-trips %s', (address) => {
    expect(decodeURIComponent(getEncodedQuery(address))).toBe(address);
  });

  test('joins lines with one comma', () => {
    const query = getEncodedQuery(' 1 High St,\r\n\r\n Bath\nBA1 1AA ');
    expect(decodeURIComponent(query)).toBe('1 High St, Bath, BA1 1AA');
  });

  test('drops an unpaired surrogate', () => {
    expect(getEncodedQuery('Bath\uD83C')).toBe('Bath');
  });

  test('leaves no reserved character in the query', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (address) => {
        expect(getEncodedQuery(address)).toMatch(/^[\w%.!~*'-]*$/);
      }),
    );
  });
});

describe('createPhoneUrl', () => {
  test.each([
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['(+44) 20 7946 0000', '+442079460000'],
    ['+ 44 20 7946 0000', '+442079460000'],
    ['(020) 7946 0000', '02079460000'],
    ['+1 (202) 555-0100 ext. 12', '+12025550100'],
    ['+1 202.555.0100 (24h)', '+12025550100'],
    ['+1 202 555 0100 (24/7)', '+12025550100'],
    ['24/7 desk: +1 202 555 0100', '+12025550100'],
    ['020 7946 0000 / 020 7946 0001', '02079460000'],
    ['020 7946 0000\n020 7946 0001', '02079460000'],
    ['030/23125 000', '03023125000'],
    ['\u202a+1\u00a0202\u2011555\u20110100\u202c', '+12025550100'],
    ['＋１ ２０２ー５５５ー０１００', '+12025550100'],
    ['+١ ٢٠٢ ٥٥٥ ٠١٠٠', '+12025550100'],
    ['1-800-555-TRIP', '18005558747'],
    ['112/999', '112'],
    ['061 / 112', '061'],
    ['17', '17'],
  ])('dials %j as %s', (phone, expected) => {
    expect(createPhoneUrl(phone)).toBe(`tel:${expected}`);
  });
});
