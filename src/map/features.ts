import type {Feature, Geometry, Position} from 'geojson';
import {MIN_POLYGON_POINT_COUNT} from '../claims/point';
import type {ClaimKind} from '../claims/point';
import type {PositionFix} from '../device/services';
import {unwrapLongitude} from '../geo/bounds';
import {computeDestination} from '../geo/geodesic';
import type {LatLng} from '../geo/types';

const ACCURACY_CIRCLE_VERTEX_COUNT = 36;

/** Selects the style layers that draw a feature. */
export type FeatureRole =
  | 'claim'
  | 'boundary'
  | 'marker'
  | 'corner'
  | 'doubtful'
  | 'selected'
  | 'rulerLine'
  | 'rulerPoint'
  | 'accuracy'
  | 'position'
  | 'stalePosition';

export type MapFeature = Feature<Geometry, {role: FeatureRole}>;

function createFeature(role: FeatureRole, geometry: Geometry): MapFeature {
  return {type: 'Feature', properties: {role}, geometry};
}

/** Unwraps longitudes, so that an edge across the antimeridian stays short. */
function toPositions(points: readonly LatLng[]): Position[] {
  return points.map(({lat, lng}) => [unwrapLongitude(lng, points[0].lng), lat]);
}

function createPolygonFeature(
  role: FeatureRole,
  ring: readonly LatLng[],
): MapFeature {
  return createFeature(role, {
    type: 'Polygon',
    coordinates: [toPositions([...ring, ring[0]])],
  });
}

function createLineFeature(
  role: FeatureRole,
  points: readonly LatLng[],
): MapFeature {
  return createFeature(role, {
    type: 'LineString',
    coordinates: toPositions(points),
  });
}

export function buildPointFeatures(
  role: FeatureRole,
  points: readonly LatLng[],
): MapFeature[] {
  return points.length === 0
    ? []
    : [
        createFeature(role, {
          type: 'MultiPoint',
          coordinates: toPositions(points),
        }),
      ];
}

export function buildClaimFeatures({
  kind,
  points,
}: {
  kind: ClaimKind;
  points: readonly LatLng[];
}): MapFeature[] {
  return kind === 'polygon' && points.length >= MIN_POLYGON_POINT_COUNT
    ? [
        createPolygonFeature('claim', points),
        // A separate line, because MapLibre drops a self-crossing polygon of zero net area.
        createLineFeature('boundary', [...points, points[0]]),
        ...buildPointFeatures('corner', points),
      ]
    : buildPointFeatures('marker', points);
}

export function buildRulerFeatures(points: readonly LatLng[]): MapFeature[] {
  const pointFeatures = buildPointFeatures('rulerPoint', points);
  return points.length < 2
    ? pointFeatures
    : [createLineFeature('rulerLine', points), ...pointFeatures];
}

export function buildPositionFeatures(
  fix: PositionFix,
  isStale: boolean,
): MapFeature[] {
  if (isStale) {
    return buildPointFeatures('stalePosition', [fix]);
  }
  const accuracyRing = Array.from(
    {length: ACCURACY_CIRCLE_VERTEX_COUNT},
    (_, index) =>
      computeDestination(
        fix,
        (360 * index) / ACCURACY_CIRCLE_VERTEX_COUNT,
        fix.accuracyM,
      ),
  );
  return [
    createPolygonFeature('accuracy', accuracyRing),
    ...buildPointFeatures('position', [fix]),
  ];
}
