import {execFileSync} from 'node:child_process';
import answers from '../../dev/samples/answers.json';
import {measureDistanceM} from '../../src/geo/geodesic';
import type {LatLng} from '../../src/geo/types';

const TOLERANCE_M = 1;

/** Runs the command in its own process, with the real models and PDF renderer. */
function readSample(fileName: string): {points: LatLng[]; warnings: unknown[]} {
  const args = [
    require.resolve('tsx/cli'),
    'dev/read/main.mts',
    `dev/samples/${fileName}`,
  ];
  return JSON.parse(execFileSync(process.execPath, args, {encoding: 'utf8'}));
}

test.each([
  'suriname-swapped.jpg',
  'suriname-old-scan.jpg',
  'ghana-three-pages.pdf',
] as const)('reads every corner of %s with no warning', fileName => {
  const expectedPoints = answers[fileName].points;
  const {points, warnings} = readSample(fileName);
  expect(warnings).toEqual([]);
  expect(points).toHaveLength(expectedPoints.length);
  const errorsM = expectedPoints.map(([lat, lng], index) =>
    measureDistanceM({lat, lng}, points[index]),
  );
  expect(Math.max(...errorsM)).toBeLessThan(TOLERANCE_M);
});
