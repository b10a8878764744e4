import {appendTranscript, EMPTY_TABLE} from '../../src/coordinates';
import {
  createPhotoTranscript,
  derivePhoto,
  deriveTable,
  expectCleanSquare,
  formatRows,
  getWarningKinds,
  SQUARE_DMS,
  SQUARE_ROWS,
  SQUARE_TABLE,
} from './support';

const DMS_ROWS = formatRows('{n}\t{lat}\t{lng}', SQUARE_DMS);

test('a row keeps its photo and the region of its line', () => {
  const transcript = createPhotoTranscript(SQUARE_TABLE);
  const {rows} = appendTranscript(EMPTY_TABLE, transcript, 'photo-1');
  expect(rows[1]).toMatchObject({
    photoId: 'photo-1',
    region: transcript.lines[2].region,
  });
});

test('a blurred photo raises a table-wide warning', () => {
  const table = appendTranscript(EMPTY_TABLE, {
    ...createPhotoTranscript(SQUARE_TABLE),
    isBlurred: true,
  });
  expect(deriveTable(table).warnings).toEqual([{kind: 'blurred'}]);
});

test.each([
  ['row', SQUARE_TABLE.replace('-55.1900', '-55.1900¿')],
  ['datum', `Datum WGS84¿\n${SQUARE_TABLE}`],
  ['zone', 'UTM zone 21N¿\nPost\tEasting\tNorthing\n1\t700000\t560000'],
  ['heading', `Point\tLatitude N\tLongitude W¿\n${DMS_ROWS}`],
])('doubt about a %s raises a warning', (subject, text) => {
  expect(derivePhoto(text).warnings).toMatchObject([{kind: 'doubt', subject}]);
});

test.each(
  Object.entries({
    'a doubtful label': SQUARE_TABLE.replace('\n3', '\n3¿'),
    'a missed label': SQUARE_TABLE.replace('\n3', '\n'),
    'merged cells': SQUARE_TABLE.replace('5.2000\t-55.1900', '5.2000-55.1900'),
    'a value in two cells': `Punt\tN.B.\tW.L.\n${DMS_ROWS.replace(`11'24`, `11'\t24`)}`,
    'misread headings': `Punt\thoorderbreedte\twestarlengte\n${DMS_ROWS}`,
    'digits for letters': `Point\tLat1tude Nord\tLongitude 0uest\n${DMS_ROWS}`,
    'headings without spaces': `Point\tLATITUDENORD\tLongitudeW\n${DMS_ROWS}`,
  }),
)('reads a table with %s', (_name, text) => {
  expectCleanSquare(derivePhoto(text));
});

test('flags a value that is shorter than the rest of its column', () => {
  expect(
    derivePhoto(SQUARE_TABLE.replace('-55.1900', '-55.190')).warnings,
  ).toMatchObject([{kind: 'doubt', rowLabel: '2'}]);
});

test.each([`11'2\t4"`, `11'2S"`])(
  'does not accept the part of a value before the fault in %j',
  text => {
    const {warnings} = derivePhoto(
      `Punt\tN.B.\tW.L.\n${DMS_ROWS.replace(`11'24"`, text)}`,
    );
    expect(warnings).toMatchObject([{rowLabel: '2'}]);
  },
);

test('warns when no heading was read and either order lands on land', () => {
  const rows = SQUARE_ROWS.map(row => row.replace('-55', '25'));
  expect(
    getWarningKinds(derivePhoto(rows.join('\n').replace(/\t5/g, '\t-5'))),
  ).toEqual(['axisOrder']);
});

test('flags a split row in which a height stands in for lost seconds', () => {
  const {warnings} = derivePhoto(
    [
      'Punt N.B. W.L. Hoogte',
      '1 5 12 00 55 12 00 41',
      '2 5 12 00 55 11 42',
      '3 5 12 36 55 11 24 43',
    ].join('\n'),
  );
  expect(warnings).toMatchObject([{kind: 'doubt', rowLabel: '2'}]);
});

test.each([
  ['UTM 2IN', '21N'],
  ['zone 2ON', '20N'],
])('reads the misread zone "%s" as %s', (text, expectedZoneId) => {
  expect(derivePhoto(`${text}\nE 693406 N 562368`).zoneId).toBe(expectedZoneId);
});

test('takes X= and Y= beside the values for headings', () => {
  expect(
    derivePhoto('Suriname, UTM 21N\nA: X=693406; Y=562368').warnings,
  ).toEqual([]);
});

test('doubts the order of a from-to heading that lost a cell', () => {
  const text =
    'Nigeria\nFrom\tLon\tTo\tLat\tLon\n1\t9.2000\t7.1000\t2\t9.2100\t7.1000';
  expect(derivePhoto(text).warnings).toEqual([{kind: 'axisOrder'}]);
});
