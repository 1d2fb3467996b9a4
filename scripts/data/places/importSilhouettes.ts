import { iso1A2Code } from '@rapideditor/country-coder';
import { geoArea, geoAzimuthalEqualArea, geoCentroid, geoDistance } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import {
  SILHOUETTE_GRID_SIZE,
  type SilhouetteRecord,
} from '../../../src/reference/places/silhouettes';
import { readJson, writeDataset } from '../files';

type Point = [x: number, y: number];
type WorldAtlas = Topology<{ countries: GeometryCollection }>;

const MIN_SEGMENT_LENGTH = 2.5;
/** Radians from the main landmass. Leaves out Alaska, French Guiana and other distant parts. */
const MAX_PART_DISTANCE = 0.42;

function selectNearbyParts(geometry: Polygon | MultiPolygon): Polygon[] {
  const parts = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map(
    (rings): Polygon => ({ type: 'Polygon', coordinates: rings.slice(0, 1) }),
  );
  const largestPart = parts.reduce((largest, part) =>
    geoArea(part) > geoArea(largest) ? part : largest,
  );
  const largestArea = geoArea(largestPart);
  return parts.filter((part) => {
    const distance = geoDistance(geoCentroid(part), geoCentroid(largestPart));
    const isMajorPart = geoArea(part) > largestArea / 6;
    return (
      distance <
      (isMajorPart ? MAX_PART_DISTANCE : Math.min(MAX_PART_DISTANCE, Math.sqrt(largestArea) * 2))
    );
  });
}

function drawRing([start, ...points]: Point[]): string {
  if (!start) return '';
  const offsets: string[] = [];
  let previous = start;
  for (const point of points) {
    if (Math.hypot(point[0] - previous[0], point[1] - previous[1]) < MIN_SEGMENT_LENGTH) continue;
    offsets.push(`${point[0] - previous[0]} ${point[1] - previous[1]}`);
    previous = point;
  }
  return offsets.length < 2
    ? ''
    : `M${start.join(' ')}l${offsets.join(' ')}z`.replaceAll(' -', '-');
}

function drawSilhouette(geometry: Polygon | MultiPolygon): string {
  const shape: MultiPolygon = {
    type: 'MultiPolygon',
    coordinates: selectNearbyParts(geometry).map((part) => part.coordinates),
  };
  const [longitude, latitude] = geoCentroid(shape);
  const projection = geoAzimuthalEqualArea()
    .rotate([-longitude, -latitude])
    .fitSize([SILHOUETTE_GRID_SIZE, SILHOUETTE_GRID_SIZE], shape);
  const projectPosition = (position: Position): Point =>
    (projection(position as Point) ?? [0, 0]).map(Math.round) as Point;
  return shape.coordinates
    .flat()
    .map((ring) => drawRing(ring.map(projectPosition)))
    .join('');
}

export function importSilhouettes(countryCodes: ReadonlySet<string>): void {
  const topology = readJson<WorldAtlas>(require.resolve('world-atlas/countries-50m.json'));
  const { features } = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  const paths = new Map<string, string>();
  // Ascending by area, so that the mainland wins where an outlying territory shares its id.
  for (const { id, properties, geometry } of features.sort(
    (left, right) => geoArea(left) - geoArea(right),
  )) {
    const code = iso1A2Code(String(id ?? properties?.name), { level: 'territory' });
    if (code && countryCodes.has(code)) paths.set(code, drawSilhouette(geometry));
  }
  writeDataset<SilhouetteRecord>('places/silhouettes.json', {
    title: 'Country outlines',
    sources: [
      {
        name: 'Natural Earth 4.1.0, through world-atlas',
        url: 'https://github.com/topojson/world-atlas',
        licence: 'Public domain',
        dataDate: '2019',
      },
    ],
    records: [...paths].filter(([, path]) => path !== '').sort(),
  });
}
