import fc from 'fast-check';
import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {buildExportFile, serializeClaim} from '../../src/exchange/exportClaim';
import {listPositions, parseExport} from './parseExport';

const [BASE_POINT] = buildRingPoints();

function buildMarker(changes) {
  return buildTestClaim({
    kind: 'markers',
    points: [{...BASE_POINT, ...changes}],
  });
}

function exportAndParse(claim, format) {
  return parseExport(serializeClaim(claim, format), format);
}

describe.each(['kml', 'gpx'] as const)('%s export', format => {
  test('lists every corner in order with its label', () => {
    const points = buildRingPoints().map((point, index) => ({
      ...point,
      label: 'ABCD'[index],
    }));
    expect(exportAndParse(buildTestClaim({points}), format)).toMatchObject({
      labels: ['A', 'B', 'C', 'D'],
      positions: listPositions(points),
    });
  });

  test('closes the boundary', () => {
    const claim = buildTestClaim();
    expect(exportAndParse(claim, format).ring).toEqual(
      listPositions([...claim.points, claim.points[0]]),
    );
  });

  test('writes markers as points only', () => {
    const parsed = exportAndParse(buildTestClaim({kind: 'markers'}), format);
    expect(parsed.positions).toHaveLength(4);
    expect(parsed.ring).toBeUndefined();
  });

  test('numbers a point that has no label', () => {
    expect(exportAndParse(buildMarker({label: ''}), format).labels).toEqual([
      '1',
    ]);
  });

  test('writes tiny values without an exponent', () => {
    const xml = serializeClaim(buildMarker({lat: 1e-7, lng: -2.5e-9}), format);
    expect(xml).toContain('0.0000001');
    expect(xml).toContain('-0.0000000025');
  });

  test('preserves every coordinate exactly', () => {
    const generateDegrees = (limit: number) =>
      fc
        .double({min: -limit, max: limit, maxExcluded: true, noNaN: true})
        .filter(degrees => !Object.is(degrees, -0));
    fc.assert(
      fc.property(generateDegrees(90), generateDegrees(180), (lat, lng) => {
        const {positions} = exportAndParse(buildMarker({lat, lng}), format);
        expect(positions).toEqual([[lng, lat]]);
      }),
      {seed: 1},
    );
  });

  test.each(['A & B <north> 1/2', '金矿 𠮷 一号', '"]]>&amp;<!--', 'true'])(
    'preserves the name %s',
    name => {
      const parsed = exportAndParse(buildTestClaim({name}), format);
      expect(parsed.boundaryProperties.name).toBe(name);
    },
  );

  test('replaces characters that XML forbids with spaces', () => {
    const claim = buildMarker({label: '1\u00002\u000b3\ud8004\uffff5'});
    expect(exportAndParse(claim, format).labels).toEqual(['1 2 3 4 5']);
  });
});

test('KML escapes notes for viewers that render them as HTML', () => {
  const claim = buildTestClaim({notes: '<img src=x> & depth < 5\nCall Jo'});
  expect(exportAndParse(claim, 'kml').boundaryProperties.description).toBe(
    '&lt;img src=x&gt; &amp; depth &lt; 5<br>Call Jo',
  );
});

test('KML fills the polygon with translucent coral', () => {
  expect(
    exportAndParse(buildTestClaim(), 'kml').boundaryProperties,
  ).toMatchObject({fill: '#ff7f50', 'fill-opacity': expect.closeTo(0.15)});
});

test('GPX preserves notes as plain text', () => {
  const notes = '<b> & depth < 5\nCall Jo';
  const parsed = exportAndParse(buildTestClaim({notes}), 'gpx');
  expect(parsed.boundaryProperties.desc).toBe(notes);
});

test('GPX writes longitude 180 as -180', () => {
  const parsed = exportAndParse(buildMarker({lat: -16, lng: 180}), 'gpx');
  expect(parsed.positions).toEqual([[-180, -16]]);
});

test.each([
  ['Witi Kreek', 'Witi-Kreek.kml'],
  ['A & B <north> 1/2', 'A-B-north-1-2.kml'],
  ['../../secret', 'secret.kml'],
  ['金矿：一号', '金矿-一号.kml'],
  ['Crique Désirée #2?', 'Crique-Désirée-2.kml'],
  ['⛏️ ///', 'claim.kml'],
  ['NUL', 'claim-NUL.kml'],
  ['𠮷'.repeat(80), `${'𠮷'.repeat(60)}.kml`],
])('the claim %s exports to the file %s', (name, expected) => {
  expect(buildExportFile(buildTestClaim({name}), 'kml').fileName).toBe(
    expected,
  );
});
