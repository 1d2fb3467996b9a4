import type { IsoDate } from '../model/dates';

/** The version of the bundled data as a whole. Every data file carries it. */
export const DATA_VERSION = '2027.01';

export interface DataSource {
  name: string;
  /** Absent for model-labelled data, which has no publisher. */
  url?: string;
  licence: string;
  /** The attribution that the licence asks for. */
  credit?: string;
  /** The date of the source copy as `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. Absent when unknown. */
  dataDate?: IsoDate;
}

/** The envelope of every bundled JSON file. */
export interface Dataset<DataRecord> {
  title: string;
  version: string;
  sources: DataSource[];
  records: DataRecord[];
}
