import {MIN_POLYGON_POINT_COUNT} from '../../src/claims/point';
import type {Derivation} from '../../src/coordinates/derivationTypes';
import {serializeClaim} from '../../src/exchange/exportClaim';
import type {ExportFormat} from '../../src/exchange/exportClaim';

/** @throws Error if a question is open or no corner was read. */
export function exportDerivation(
  {points, question}: Derivation,
  name: string,
  format: ExportFormat,
): string {
  if (question) {
    throw new Error(`Cannot export while the "${question}" question is open`);
  }
  if (points.length === 0) {
    throw new Error('Cannot export a file with 0 corners');
  }
  const kind = points.length >= MIN_POLYGON_POINT_COUNT ? 'polygon' : 'markers';
  return serializeClaim({name, kind, points, notes: ''}, format).trimEnd();
}
