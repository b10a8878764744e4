import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runReadCommand} from '../../dev/read/command';

const DECIMAL_TABLE =
  'Point\tLatitude\tLongitude\n1\t6.10\t-1.50\n2\t6.10\t-1.49\n3\t6.11\t-1.49\n';
const UTM_TABLE =
  'Post\tEasting\tNorthing\n1\t700000\t500000\n2\t701000\t500000\n3\t701000\t501000\n';

const directory = mkdtempSync(path.join(tmpdir(), 'cornerpost-test-'));
afterAll(() => rmSync(directory, {recursive: true}));

function writeInput(fileName: string, content: string): string {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

async function runCommand(...args: string[]) {
  const stdout: string[] = [];
  const stderr: string[] = [];
  const unusedServices = {
    deviceReader: {read: jest.fn()},
    imageEncoder: {encodeJpeg: jest.fn()},
    pdfRenderer: {getPageCount: jest.fn(), renderPage: jest.fn()},
  };
  const exitCode = await runReadCommand(args, unusedServices, {
    log: line => stdout.push(line),
    error: line => stderr.push(line),
  });
  return {exitCode, stdout, stderr};
}

test('prints a line of JSON for a text file', async () => {
  const file = writeInput('decimal.txt', DECIMAL_TABLE);
  const {exitCode, stdout} = await runCommand(file);
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout[0])).toMatchObject({
    file,
    question: null,
    warnings: [],
    points: [
      {label: '1', lat: 6.1, lng: -1.5},
      {label: '2', lat: 6.1, lng: -1.49},
      {label: '3', lat: 6.11, lng: -1.49},
    ],
  });
});

test('reads the files that follow a refused one', async () => {
  const {exitCode, stdout} = await runCommand(
    writeInput('empty.jpg', ''),
    writeInput('decimal.txt', DECIMAL_TABLE),
  );
  expect(exitCode).toBe(1);
  expect(JSON.parse(stdout[0])).toMatchObject({code: 'emptyFile'});
  expect(JSON.parse(stdout[1]).points).toHaveLength(3);
});

test('--zone answers the zone question', async () => {
  const {stdout} = await runCommand(
    '--zone',
    '21n',
    writeInput('utm.txt', UTM_TABLE),
  );
  const {question, points} = JSON.parse(stdout[0]);
  expect(question).toBeNull();
  expect(points[0].lng).toBeCloseTo(-55.2, 1);
});

test.each(['kml', 'gpx'])('--as %s prints that export', async format => {
  const {stdout} = await runCommand(
    '--as',
    format,
    writeInput('decimal.txt', DECIMAL_TABLE),
  );
  expect(stdout).toEqual([expect.stringContaining(`<${format} `)]);
});

test('an export sends its warnings to standard error', async () => {
  const file = writeInput('gap.txt', `${DECIMAL_TABLE}5\t6.11\t-1.50\n`);
  const {stderr} = await runCommand('--as', 'kml', file);
  expect(stderr.map(line => JSON.parse(line).warning)).toEqual([
    {kind: 'gap', row: 3},
  ]);
});

test('refuses to export while a question is open', async () => {
  expect(
    await runCommand('--as', 'kml', writeInput('utm.txt', UTM_TABLE)),
  ).toEqual({
    exitCode: 1,
    stdout: [],
    stderr: [expect.stringContaining('question is open')],
  });
});

test.each([
  [[]],
  [['--zone', '61N', 'a.txt']],
  [['--as', 'shp', 'a.txt']],
  [['--fast', 'a.txt']],
])('prints the usage for the arguments %j', async args => {
  expect(await runCommand(...args)).toEqual({
    exitCode: 2,
    stdout: [],
    stderr: [expect.stringContaining('Usage:')],
  });
});
