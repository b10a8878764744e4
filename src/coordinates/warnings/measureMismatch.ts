import type {LatLng} from '../../geo/types';
import type {ParsedRow} from '../convert/parseRow';
import type {Interpretation} from '../derivationTypes';
import {SURINAME_TM_ZONE_ID, convertToGrid} from '../grid/projection';
import {getZoneNumber, isUtmRange} from '../grid/zones';
import type {PageFacts} from '../tableSchema';
import type {Numeral} from '../value/numeral';
import {METRES_PER_DEGREE} from '../value/numeral';
import {parseValue} from '../value/parseValue';

const BASE_TOLERANCE_M = 10;

function getResolutionM(angle: Numeral | undefined): number {
  return angle
    ? METRES_PER_DEGREE / 60 ** (angle.partCount - 1) / 10 ** angle.decimalCount
    : 0;
}

/** The second pair's column order is not recorded, so the nearer order counts. */
function measureOffset([a, b]: number[], [c, d]: number[]): number {
  return Math.min(Math.hypot(a - c, b - d), Math.hypot(a - d, b - c));
}

function listZoneIds({lat, lng}: LatLng, {zones, flags}: PageFacts): string[] {
  const numbers = new Set([
    getZoneNumber(lng),
    ...zones.map(zone => zone.number),
  ]);
  const utmIds = [...numbers].map(number => `${number}${lat < 0 ? 'S' : 'N'}`);
  return flags.includes('surinameTm')
    ? [SURINAME_TM_ZONE_ID, ...utmIds]
    : utmIds;
}

/**
 * Returns how far apart a row's two printed positions are, or null if they
 * agree within the precision that they are printed with.
 */
export function measureMismatchM(
  {row, values}: ParsedRow,
  position: LatLng,
  {datumShift}: Interpretation,
  facts: PageFacts,
): number | null {
  if (!row.checkValues) {
    return null;
  }
  const checkValues = row.checkValues.map(parseValue);
  const checkDegrees = checkValues.map(value => value?.angle?.magnitude ?? NaN);
  const isAngular = checkValues.every(
    value =>
      value?.angle &&
      value.angle.notation !== 'packed' &&
      value.angle.magnitude <= 180,
  );
  const checkMetres = checkValues.map(value => value?.metres?.magnitude ?? NaN);
  const [firstM, secondM] = checkMetres;
  const isOtherGrid =
    facts.flags.includes('otherGrid') ||
    !(isUtmRange(firstM, secondM) || isUtmRange(secondM, firstM));
  if (!isAngular && isOtherGrid) {
    return null;
  }
  const distanceM = isAngular
    ? METRES_PER_DEGREE *
      measureOffset(
        checkDegrees,
        values.map(value => value?.angle?.magnitude ?? NaN),
      )
    : Math.min(
        ...listZoneIds(position, facts)
          .map(zoneId => {
            const {eastingM, northingM} = convertToGrid(
              position,
              zoneId,
              datumShift,
            );
            return measureOffset(checkMetres, [eastingM, northingM]);
          })
          .filter(Number.isFinite),
      );
  const resolutionM = Math.max(
    ...[...values, ...(isAngular ? checkValues : [])].map(value =>
      getResolutionM(value?.angle),
    ),
  );
  return Number.isFinite(distanceM) &&
    distanceM > BASE_TOLERANCE_M + Math.SQRT2 * resolutionM
    ? distanceM
    : null;
}
