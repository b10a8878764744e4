import {gpx, kml} from '@tmcw/togeojson';
import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import type {ExportFormat} from '../../src/exchange/exportClaim';
import type {LatLng} from '../../src/geo/types';

/** Reads an export with a parser that shares no code with the writer. */
export function parseExport(xml: string, format: ExportFormat) {
  const xmlDocument = new DOMParser({
    onError: onErrorStopParsing,
  }).parseFromString(xml, 'text/xml');
  const {features} = {kml, gpx}[format](xmlDocument);
  const points = features.filter(({geometry}) => geometry.type === 'Point');
  const boundary = features.find(({geometry}) => geometry.type !== 'Point');
  const coordinates = boundary?.geometry.coordinates;
  return {
    labels: points.map(point => point.properties.name),
    positions: points.map(point => point.geometry.coordinates),
    boundaryProperties: boundary?.properties,
    ring: format === 'kml' ? coordinates?.[0] : coordinates,
  };
}

/** Returns GeoJSON positions, which are [longitude, latitude]. */
export function listPositions(points: LatLng[]) {
  return points.map(({lat, lng}) => [lng, lat]);
}
