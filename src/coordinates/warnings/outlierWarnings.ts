import {unwrapLongitude} from '../../geo/bounds';
import {measureDistanceM} from '../../geo/geodesic';
import {computeMedian} from '../../util/statistics';
import type {Warning} from '../derivationTypes';
import type {Vertex} from './vertex';

const MAX_DISTANCE_M = 50_000;
/** How many times the typical distance from the centre makes a point isolated. */
const ISOLATION_RATIO = 5;

/** Returns the median of `sortedValues` without one occurrence of `value`, in O(1). */
function findMedianWithout(
  sortedValues: readonly number[],
  value: number,
): number {
  const getRemaining = (index: number) =>
    sortedValues[sortedValues[index] < value ? index : index + 1];
  const middle = (sortedValues.length - 2) / 2;
  return (
    (getRemaining(Math.floor(middle)) + getRemaining(Math.ceil(middle))) / 2
  );
}

/** Warns of each isolated point, or once if the whole claim is large. */
export function findOutlierWarnings(vertices: readonly Vertex[]): Warning[] {
  if (vertices.length < 2) {
    return [];
  }
  const getLng = (vertex: Vertex) =>
    unwrapLongitude(vertex.lng, vertices[0].lng);
  const lats = vertices.map(vertex => vertex.lat).sort((a, b) => a - b);
  const lngs = vertices.map(getLng).sort((a, b) => a - b);
  const outliers = vertices
    .map(vertex => {
      const median = {
        lat: findMedianWithout(lats, vertex.lat),
        lng: findMedianWithout(lngs, getLng(vertex)),
      };
      return {vertex, distanceM: measureDistanceM(vertex, median)};
    })
    .filter(({distanceM}) => distanceM > MAX_DISTANCE_M);
  if (outliers.length === 0) {
    return [];
  }
  const center = {lat: computeMedian(lats), lng: computeMedian(lngs)};
  const radiiM = vertices
    .map(vertex => measureDistanceM(vertex, center))
    .sort((a, b) => a - b);
  const typicalRadiusM = radiiM[Math.floor(radiiM.length / 2)];
  const isolated = outliers.filter(
    ({vertex}) =>
      measureDistanceM(vertex, center) > ISOLATION_RATIO * typicalRadiusM,
  );
  return isolated.length > 0
    ? isolated.map(({vertex, distanceM}) => ({
        kind: 'outlier',
        distanceM,
        ...vertex.reference,
      }))
    : [
        {
          kind: 'outlier',
          distanceM: outliers.reduce(
            (maxM, {distanceM}) => Math.max(maxM, distanceM),
            0,
          ),
        },
      ];
}
