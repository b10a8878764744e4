import proj4 from 'proj4';
import type {Converter} from 'proj4';
import type {LatLng} from '../../geo/types';
import type {DatumShift} from '../fixes/datumShifts';

export const SURINAME_TM_ZONE_ID = 'suriname-tm';

/** The projection of EPSG:31171. */
const SURINAME_TM =
  '+proj=tmerc +lat_0=0 +lon_0=-55.68333333333333 +k=0.9999 +x_0=500000 +y_0=0';
const GEOGRAPHIC = '+proj=longlat';
const WGS84 = '+datum=WGS84';

const converterCache = new Map<string, Converter>();

function getConverter(projection: string, shift: DatumShift | null): Converter {
  const definition = `${projection} ${shift?.definition ?? WGS84}`;
  const converter =
    converterCache.get(definition) ??
    proj4(definition, `${GEOGRAPHIC} ${WGS84}`);
  converterCache.set(definition, converter);
  return converter;
}

function getProjection(zoneId: string): string {
  return zoneId === SURINAME_TM_ZONE_ID
    ? SURINAME_TM
    : `+proj=utm +zone=${zoneId.slice(0, -1)}${zoneId.endsWith('S') ? ' +south' : ''}`;
}

export function convertFromGrid(
  eastingM: number,
  northingM: number,
  zoneId: string,
  shift: DatumShift | null = null,
): LatLng {
  const [lng, lat] = getConverter(getProjection(zoneId), shift).forward([
    eastingM,
    northingM,
  ]);
  return {lat, lng};
}

export function convertToGrid(
  {lat, lng}: LatLng,
  zoneId: string,
  shift: DatumShift | null = null,
): {eastingM: number; northingM: number} {
  const [eastingM, northingM] = getConverter(
    getProjection(zoneId),
    shift,
  ).inverse([lng, lat]);
  return {eastingM, northingM};
}

export function shiftToWgs84(position: LatLng, shift: DatumShift): LatLng {
  const [lng, lat] = getConverter(GEOGRAPHIC, shift).forward([
    position.lng,
    position.lat,
  ]);
  return {lat, lng};
}
