import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export const SILHOUETTE_GRID_SIZE = 96;

export type SilhouetteRecord = [countryCode: string, svgPath: string];

const getPathsByCountry = createLazy(() => {
  const dataset: Dataset<SilhouetteRecord> = require('./silhouettes.json');
  return new Map(dataset.records);
});

export function findSilhouettePath(countryCode: string): string | undefined {
  return getPathsByCountry().get(countryCode);
}
