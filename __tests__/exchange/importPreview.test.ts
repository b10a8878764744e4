import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {buildImportPreview} from '../../src/exchange/qr/importPreview';

const SCANNED = buildTestClaim();

function shiftPoints(offsetDeg: number) {
  return SCANNED.points.map(point => ({...point, lat: point.lat + offsetDeg}));
}

test('finds a renamed claim whose points are equal at six decimals', () => {
  const saved = buildTestClaim({name: 'Renamed', points: shiftPoints(3e-7)});
  expect(buildImportPreview(SCANNED, [saved]).duplicate).toEqual({
    claim: saved,
    match: 'points',
  });
});

test('finds a claim with the same name and different points', () => {
  const saved = buildTestClaim({points: shiftPoints(1e-6)});
  expect(buildImportPreview(SCANNED, [saved]).duplicate.match).toBe('name');
});

test('does not treat markers as a duplicate of a polygon', () => {
  const saved = buildTestClaim({name: 'Pits', kind: 'markers'});
  expect(buildImportPreview(SCANNED, [saved]).duplicate).toBeUndefined();
});

test('warns about a boundary that crosses itself', () => {
  const points = [0, 2, 1, 3].map(index => SCANNED.points[index]);
  expect(buildImportPreview({...SCANNED, points}, []).warnings).toMatchObject([
    {kind: 'crossing'},
  ]);
});

test('records a warning on the point that it names', () => {
  const ring = buildRingPoints({cornerCount: 5});
  const points = ring.with(1, {...ring[1], lng: -54});
  const {claim} = buildImportPreview({...SCANNED, kind: 'markers', points}, []);
  expect(claim.points.filter(point => point.warning)).toMatchObject([
    {label: '2', warning: 'outlier'},
  ]);
});
