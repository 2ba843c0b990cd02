import PathFinder from 'geojson-path-finder';
import { getDistanceM, type Coordinate } from '@/domain/geo/coordinate';
import { WAY_CLASS, type WayClass } from '@/domain/ways/types';
import type { WalkableWay } from './gothenburg';

/** Quiet roads cost as little as paths, because they have fewer turns. */
const COST_FACTORS: Record<WayClass, number> = {
  [WAY_CLASS.path]: 1,
  [WAY_CLASS.steps]: 4,
  [WAY_CLASS.service]: 1,
  [WAY_CLASS.minorRoad]: 1,
  [WAY_CLASS.majorRoad]: 2,
};

export interface Router {
  findNearestNode: (coordinate: Coordinate) => Coordinate;
  findPath: (from: Coordinate, to: Coordinate) => Coordinate[];
}

const convertToPosition = ({ lat, lon }: Coordinate): number[] => [lon, lat];
const convertToCoordinate = ([lon, lat]: number[]): Coordinate => ({ lat, lon });

function createPointFeature(coordinate: Coordinate): GeoJSON.Feature<GeoJSON.Point> {
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Point', coordinates: convertToPosition(coordinate) },
  };
}

export function createRouter(ways: readonly WalkableWay[]): Router {
  const features = ways.map(({ points, wayClass }) => ({
    type: 'Feature' as const,
    properties: { wayClass },
    geometry: { type: 'LineString' as const, coordinates: points.map(convertToPosition) },
  }));
  const pathFinder = new PathFinder(
    { type: 'FeatureCollection', features },
    {
      tolerance: 1e-7,
      weight: (from, to, { wayClass }) =>
        getDistanceM(convertToCoordinate(from), convertToCoordinate(to)) * COST_FACTORS[wayClass],
    },
  );
  const nodes = ways.filter(({ wayClass }) => COST_FACTORS[wayClass] === 1).flatMap(({ points }) => points);

  return {
    findNearestNode: (coordinate) =>
      nodes.reduce((nearest, node) =>
        getDistanceM(node, coordinate) < getDistanceM(nearest, coordinate) ? node : nearest,
      ),
    findPath(from, to) {
      const result = pathFinder.findPath(createPointFeature(from), createPointFeature(to));
      if (!result) throw new Error(`No path from ${from.lat},${from.lon} to ${to.lat},${to.lon}`);
      return result.path.map(convertToCoordinate);
    },
  };
}
