import type {Direction} from '../tableSchema';
import {findAxisWord} from '../value/axisWords';

const NORTH_SOUTH = '(north|south|norte|nord|sud|sur|sul|utara|selatan)';
const EAST_WEST = '(east|west|ouest|oeste|leste|este|timur|barat)';
const VERB = '(?: (?:are|is|son|sao|sont))?';
const NOTE_PATTERN = new RegExp(
  [
    `(?:latitud\\w{0,2}|lintang|hemisferio|hemisphere)${VERB} ${NORTH_SOUTH}\\b(?!/)`,
    `(?:longitud\\w{0,2}|bujur)${VERB} ${EAST_WEST}\\b(?!/)`,
    `${NORTH_SOUTH}(?:ern hemisphere| latitudes?| of the equator)`,
    `${EAST_WEST}(?:ern hemisphere| longitudes?| (?:of|de) greenwich)`,
    '(noorderbreedte|zuiderbreedte|oosterlengte|westerlengte|[北南]纬|[东西]经)',
  ].join('|'),
  'g',
);

/** Reads the hemispheres from a note such as "all latitudes are south". */
export function readNotedDirections(foldedText: string): Direction[] {
  return [...foldedText.matchAll(NOTE_PATTERN)].flatMap(
    match => findAxisWord(match.slice(1).join(''))?.direction ?? [],
  );
}
