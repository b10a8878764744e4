import type {TFunction} from 'i18next';
import {SURINAME_TM_ZONE_ID} from '../../../src/coordinates';
import type {ParcelOption} from '../../../src/coordinates';

/** Spells out the hemisphere, because "S" is also the name of a northern UTM band. */
export function formatZoneName(t: TFunction, zoneId: string): string {
  if (zoneId === SURINAME_TM_ZONE_ID) {
    return t('review.zone.surinameTm');
  }
  return t(zoneId.endsWith('N') ? 'review.zone.north' : 'review.zone.south', {
    number: zoneId.slice(0, -1),
  });
}

export function formatParcelName(
  t: TFunction,
  {name}: ParcelOption,
  parcelIndex: number,
): string {
  return name || t('review.parcel.unnamed', {number: parcelIndex + 1});
}
