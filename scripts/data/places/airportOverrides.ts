/** Model-labelled display names where the source's "city served" is not what travellers call it. */
export const CITY_OVERRIDES: Record<string, string> = {
  AAR: 'Aarhus',
  ANU: 'Antigua',
  AUA: 'Aruba',
  BAH: 'Bahrain',
  BON: 'Bonaire',
  CGY: 'Cagayan de Oro',
  CHS: 'Charleston',
  CNN: 'Kannur',
  CUR: 'Curaçao',
  DPS: 'Bali',
  DRP: 'Legazpi',
  EWR: 'New York',
  FRA: 'Frankfurt',
  HER: 'Heraklion',
  HHN: 'Frankfurt',
  ISK: 'Nashik',
  JFK: 'New York',
  JTR: 'Santorini',
  KTI: 'Phnom Penh',
  LGA: 'New York',
  LGK: 'Langkawi',
  LOP: 'Lombok',
  LPA: 'Gran Canaria',
  MAH: 'Menorca',
  MRU: 'Mauritius',
  PEN: 'Penang',
  POS: 'Port of Spain',
  RMU: 'Murcia',
  RUN: 'Saint-Denis',
  STT: 'St Thomas',
  TFN: 'Tenerife',
  TFS: 'Tenerife',
  UBN: 'Ulaanbaatar',
  UKB: 'Kobe',
  UVF: 'St Lucia',
};

/** Airports whose entry rules differ from those of the country that the source files them under. */
export const COUNTRY_OVERRIDES: Record<string, string> = { LYR: 'SJ' };

export const EXTRA_CODES: Record<string, string> = { PBI: 'DJT' };

/** Model-labelled local and former names, by display city. */
export const CITY_ALIASES: Record<string, string> = {
  Athens: 'Athina',
  Beijing: 'Peking',
  Belgrade: 'Beograd',
  Bengaluru: 'Bangalore',
  Brussels: 'Bruxelles Brussel',
  Bucharest: 'București',
  Chennai: 'Madras',
  Cologne: 'Köln Koeln',
  Copenhagen: 'København',
  Düsseldorf: 'Duesseldorf',
  Florence: 'Firenze',
  Geneva: 'Genève Genf',
  'Ho Chi Minh City': 'Saigon',
  Kolkata: 'Calcutta',
  Lisbon: 'Lisboa',
  Milan: 'Milano',
  Moscow: 'Moskva',
  Mumbai: 'Bombay',
  Munich: 'München Muenchen',
  Naples: 'Napoli',
  Nuremberg: 'Nürnberg Nuernberg',
  Prague: 'Praha',
  Rome: 'Roma',
  Seville: 'Sevilla',
  Turin: 'Torino',
  Venice: 'Venezia',
  Vienna: 'Wien',
  Warsaw: 'Warszawa',
  Zürich: 'Zuerich',
};

/** Main airports that the source's outdated `pagerank` puts behind their city's second airport. */
export const PAGERANK_OVERRIDES: Record<string, number> = { BKK: 0.4 };
