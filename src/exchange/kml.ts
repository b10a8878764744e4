import {closeRing, formatPoints} from './exportPoints';
import type {FormattedPoint} from './exportPoints';
import type {ExportedClaim} from './types';
import {serializeXml} from './xml';

/** Coral. KML orders a colour's channels as alpha, blue, green, red. */
const BOUNDARY_STYLE = {
  '@id': 'boundary',
  LineStyle: {color: 'cc507fff', width: 2},
  PolyStyle: {color: '26507fff'},
};

/** Viewers render a description as HTML after they have decoded the XML. */
function convertTextToHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r\n?|\n/g, '<br>');
}

function formatTuple({lat, lng}: FormattedPoint): string {
  return `${lng},${lat}`;
}

function buildPolygon(corners: FormattedPoint[]) {
  const coordinates = closeRing(corners).map(formatTuple).join(' ');
  return {tessellate: 1, outerBoundaryIs: {LinearRing: {coordinates}}};
}

export function serializeKml(claim: ExportedClaim): string {
  const {name, kind, notes} = claim;
  const points = formatPoints(claim.points);
  const description = convertTextToHtml(notes) || undefined;
  const boundaryPlacemark =
    kind === 'polygon'
      ? {
          name,
          description,
          styleUrl: `#${BOUNDARY_STYLE['@id']}`,
          Polygon: buildPolygon(points),
        }
      : undefined;
  const pointPlacemarks = points.map(point => ({
    name: point.label,
    Point: {coordinates: formatTuple(point)},
  }));

  return serializeXml({
    kml: {
      '@xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name,
        description,
        Style: boundaryPlacemark && BOUNDARY_STYLE,
        Placemark: [boundaryPlacemark, ...pointPlacemarks],
      },
    },
  });
}
