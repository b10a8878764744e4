import {closeRing, formatPoints} from './exportPoints';
import type {FormattedPoint} from './exportPoints';
import type {ExportedClaim} from './types';
import {serializeXml} from './xml';

/** GPX longitudes lie in [-180, 180). */
function buildPosition({lat, lng}: FormattedPoint) {
  return {'@lat': lat, '@lon': lng === '180' ? '-180' : lng};
}

export function serializeGpx(claim: ExportedClaim): string {
  const points = formatPoints(claim.points);
  const metadata = {name: claim.name, desc: claim.notes || undefined};

  return serializeXml({
    gpx: {
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@version': '1.1',
      '@creator': 'Cornerpost',
      metadata,
      wpt: points.map(point => ({...buildPosition(point), name: point.label})),
      trk:
        claim.kind === 'polygon'
          ? {...metadata, trkseg: {trkpt: closeRing(points).map(buildPosition)}}
          : undefined,
    },
  });
}
