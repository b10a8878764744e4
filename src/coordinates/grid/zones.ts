import type {PrintedZone} from '../tableSchema';
import {SURINAME_TM_ZONE_ID} from './projection';

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_M = 888_000;
const BAND_MARGIN_M = 60_000;
const SOUTH_FALSE_NORTHING_M = 10_000_000;

export const ZONE_IDS = [
  ...Array.from({length: 60}, (_, index) => [
    `${index + 1}N`,
    `${index + 1}S`,
  ]).flat(),
  SURINAME_TM_ZONE_ID,
];

/** Allows for a claim that is surveyed a little beyond the edge of its zone. */
export function isUtmRange(eastingM: number, northingM: number): boolean {
  return (
    eastingM >= 100_000 &&
    eastingM <= 900_000 &&
    northingM >= 0 &&
    northingM <= 10_200_000
  );
}

function getBandHemisphere(
  letter: string,
  northingM: number,
): 'N' | 'S' | undefined {
  const bandOffset = BAND_LETTERS.indexOf(letter) - BAND_LETTERS.indexOf('N');
  const bottomM =
    bandOffset * BAND_HEIGHT_M + (bandOffset < 0 ? SOUTH_FALSE_NORTHING_M : 0);
  const topM = bottomM + BAND_HEIGHT_M * (letter === 'X' ? 1.5 : 1);
  if (northingM < bottomM - BAND_MARGIN_M || northingM > topM + BAND_MARGIN_M) {
    return undefined;
  }
  return bandOffset < 0 ? 'S' : 'N';
}

function getHemisphere(
  {letter, hemisphere}: PrintedZone,
  northingM: number,
): 'N' | 'S' | undefined {
  if (hemisphere || !letter) {
    return hemisphere;
  }
  if (letter === 'N') {
    return 'N';
  }
  const bandHemisphere = getBandHemisphere(letter, northingM);
  if (letter === 'S') {
    // S is both "south" and the band from 32° to 40° north.
    return bandHemisphere ? undefined : 'S';
  }
  return bandHemisphere;
}

/** Returns the zone that `zone` stands for, or both if its hemisphere is open. */
export function listZoneReadings(
  zone: PrintedZone,
  northingM: number,
): string[] {
  const hemisphere = getHemisphere(zone, northingM);
  return (hemisphere ? [hemisphere] : ['N', 'S']).map(
    letter => `${zone.number}${letter}`,
  );
}

export function getZoneNumber(lng: number): number {
  return (Math.floor((lng + 180) / 6) % 60) + 1;
}
