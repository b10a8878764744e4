import type {UnitSystem} from './settings';

const METERS_PER_UNIT = {m: 1, km: 1000, ft: 0.3048, mi: 1609.344};
const SQUARE_METERS_PER_UNIT = {
  ha: 10_000,
  km2: 1_000_000,
  ac: 4046.8564224,
  mi2: 2_589_988.110336,
};

const UNITS = {
  metric: {shortLength: 'm', longLength: 'km', area: 'ha', largeArea: 'km2'},
  imperial: {shortLength: 'ft', longLength: 'mi', area: 'ac', largeArea: 'mi2'},
} as const;

export interface Quantity {
  value: number;
  unit:
    | keyof typeof METERS_PER_UNIT
    | keyof typeof SQUARE_METERS_PER_UNIT
    | 'kB'
    | 'MB'
    | 'GB';
  maxFractionDigits: number;
}

function getAreaFractionDigits(value: number): number {
  if (value >= 1000) {
    return 0;
  }
  return value >= 1 ? 2 : 4;
}

export function convertDistance(
  distanceM: number,
  system: UnitSystem,
): Quantity {
  const {shortLength, longLength} = UNITS[system];
  const isLong = Math.round(distanceM) >= METERS_PER_UNIT[longLength];
  const unit = isLong ? longLength : shortLength;
  return {
    value: distanceM / METERS_PER_UNIT[unit],
    unit,
    maxFractionDigits: isLong ? 2 : 0,
  };
}

export function convertArea(
  areaM2: number,
  system: UnitSystem,
  scale: 'area' | 'largeArea',
): Quantity {
  const unit = UNITS[system][scale];
  const value = areaM2 / SQUARE_METERS_PER_UNIT[unit];
  return {value, unit, maxFractionDigits: getAreaFractionDigits(value)};
}

export function convertBytes(bytes: number): Quantity {
  if (bytes >= 1e9) {
    return {value: bytes / 1e9, unit: 'GB', maxFractionDigits: 2};
  }
  return bytes >= 1e6
    ? {value: bytes / 1e6, unit: 'MB', maxFractionDigits: 1}
    : {value: bytes / 1e3, unit: 'kB', maxFractionDigits: 0};
}
