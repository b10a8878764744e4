// The fixtures hold one QR text a line, as release 1.0 wrote it. Never regenerate them.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  addScannedText,
  EMPTY_SCAN_SESSION,
} from '../../src/exchange/qr/scanSession';

test.each([
  ['polygon', 'Witi Kreek 金矿 & "2"', 60],
  ['markers', 'Test pits', 2],
])('format 1 codes of kind %s open whole', (kind, name, pointCount) => {
  const path = join(__dirname, `../fixtures/v1/qr/${kind}.txt`);
  const codes = readFileSync(path, 'utf8').trim().split('\n');

  const {claim} = codes.reduce(addScannedText, EMPTY_SCAN_SESSION);

  expect(claim).toMatchObject({name, kind});
  expect(claim.points).toHaveLength(pointCount);
  expect(claim.points.map(({lat, lng}) => [lat, lng])).toEqual(
    codes.flatMap(code => JSON.parse(code).points),
  );
});
