import type {PairCandidate} from '../scan/findPairCandidates';
import {createLine} from '../scan/line';
import type {Line} from '../scan/line';
import {joinTokens} from '../value/tokenize';
import {readHeading} from './readHeading';
import type {Heading} from './readHeading';

const GIS_FORMAT_PATTERN =
  /(?:POLYGON|LINESTRING|Polygon) ?Z? ?\([( ]*(?:-?\d|$)|^POINT ?\(-?\d|<coordinates>|"coordinates"/;
const MAX_CAPTION_TOKEN_COUNT = 30;

/** WKT, KML and GeoJSON put the longitude first. */
export function readGisHeading({cells}: Line): Heading | undefined {
  return cells.some(cell => GIS_FORMAT_PATTERN.test(cell.text))
    ? {layouts: {degrees: {firstAxis: 'lng'}, metres: {firstAxis: 'lng'}}}
    : undefined;
}

/** Reads headings on the line of a pair itself: `Long/Lat:`, or a flattened table. */
export function readCaption(
  {line, start, values}: PairCandidate,
  hasGridColumns: boolean,
): Heading | undefined {
  const captionStart = Math.max(0, start - MAX_CAPTION_TOKEN_COUNT);
  const axisNames = line.tokens
    .slice(captionStart, start)
    .filter(({axisWord}) => axisWord && axisWord.kind !== 'compass');
  if (axisNames.length < 2 || values[1].axis) {
    return undefined;
  }
  const heading = readHeading(
    [
      createLine([
        {...line.cells[0], text: joinTokens(line.tokens, captionStart, start)},
      ]),
    ],
    hasGridColumns,
  );
  return heading?.layouts.degrees.firstAxis && heading;
}
