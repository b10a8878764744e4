import {iso1A2Codes} from '@rapideditor/country-coder';
import type {LatLng} from '../../geo/types';
import type {GeoAxis} from '../tableSchema';
import {hasCountryName} from './countryNames';

export type RegionFit = 'inside' | 'border' | 'offshore' | 'outside';

/** About 28 km: borders are simplified in the data, and some are disputed. */
const BORDER_MARGIN_DEG = 0.25;
/** About 390 km: an exclusive economic zone reaches 370 km from the coast. */
const OFFSHORE_MARGIN_DEG = 3.5;

/** Returns the smallest named territory at a position (GF, not FR); null at sea. */
export function findCountryCode({lat, lng}: LatLng): string | null {
  return iso1A2Codes([lng, lat]).find(hasCountryName) ?? null;
}

function listCodesNear({lat, lng}: LatLng, marginDeg: number): string[] {
  return iso1A2Codes([
    lng - marginDeg,
    lat - marginDeg,
    lng + marginDeg,
    lat + marginDeg,
  ]);
}

/** Says how `position` lies relative to the nearest of `countryCodes`. */
export function measureRegionFit(
  position: LatLng,
  countryCodes: readonly string[],
): RegionFit {
  if (countryCodes.length === 0) {
    return 'outside';
  }
  const isNamed = (code: string) => countryCodes.includes(code);
  const containingCodes = iso1A2Codes([position.lng, position.lat]);
  if (containingCodes.some(isNamed)) {
    return 'inside';
  }
  if (containingCodes.length === 0) {
    return listCodesNear(position, OFFSHORE_MARGIN_DEG).some(isNamed)
      ? 'offshore'
      : 'outside';
  }
  return listCodesNear(position, BORDER_MARGIN_DEG).some(isNamed)
    ? 'border'
    : 'outside';
}

/** Papers from a country on the equator cannot leave the south unprinted. */
const EQUATORIAL_COUNTRY_CODES = ['CG', 'EC', 'GA', 'ID', 'KE', 'SO', 'UG'];

/** Returns one of `unsignedAxes` on which a minus would also put `position` on land. */
export function findMirroredAxis(
  position: LatLng,
  unsignedAxes: readonly GeoAxis[],
): GeoAxis | undefined {
  const mirrors = [...unsignedAxes.map(axis => [axis]), unsignedAxes];
  return mirrors.find(axes => {
    const code = findCountryCode({
      lat: axes.includes('lat') ? -position.lat : position.lat,
      lng: axes.includes('lng') ? -position.lng : position.lng,
    });
    return code !== null && !EQUATORIAL_COUNTRY_CODES.includes(code);
  })?.[0];
}
