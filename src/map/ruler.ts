import {measureDistanceM} from '../geo/geodesic';
import type {LatLng} from '../geo/types';

export function measureRuler(points: readonly LatLng[]): {
  segmentsM: number[];
  totalM: number;
} {
  const segmentsM = points
    .slice(1)
    .map((point, index) => measureDistanceM(points[index], point));
  return {
    segmentsM,
    totalM: segmentsM.reduce((sum, segmentM) => sum + segmentM, 0),
  };
}
