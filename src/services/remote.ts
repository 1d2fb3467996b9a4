import type { IsoDate } from '../model/dates';
import type { Link } from '../model/finding';
import type { Decimal } from '../model/money';

export interface Attribution {
  /** Must be shown wherever the data is. */
  credit?: Link;
  /** True for made-up data from a development server. Screens say so. */
  isSample: boolean;
}

export interface WeatherDay {
  date: IsoDate;
  tMinC: number;
  tMaxC: number;
  /** 0 to 100. For history it is the share of wet days. */
  precipProb: number;
}

export interface WeatherReply extends Attribution {
  /** Leaves out requested dates that the source has no data for. */
  days: WeatherDay[];
}

export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export interface WeatherSource {
  forecast: (lat: number, lon: number, dates: DateRange) => Promise<WeatherReply>;
  /** Averages the same dates in recent years. Each day carries the requested date. */
  historical: (lat: number, lon: number, dates: DateRange) => Promise<WeatherReply>;
}

export interface RateReply extends Attribution {
  /** Units of the quote currency for one unit of the base currency. */
  rate: Decimal;
  date: IsoDate;
}

export interface RateSource {
  getRate: (base: string, quote: string) => Promise<RateReply>;
}

export interface RemoteServices {
  weather: WeatherSource;
  rates: RateSource;
}
