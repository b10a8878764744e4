import type {Point} from '../claims/point';
import {formatExactDecimal} from '../coordinates/value/formatAngle';

export interface FormattedPoint {
  label: string;
  lat: string;
  lng: string;
}

export function formatPoints(points: readonly Point[]): FormattedPoint[] {
  return points.map(({label, lat, lng}, index) => ({
    label: label || String(index + 1),
    lat: formatExactDecimal(lat),
    lng: formatExactDecimal(lng),
  }));
}

export function closeRing(points: FormattedPoint[]): FormattedPoint[] {
  return [...points, points[0]];
}
