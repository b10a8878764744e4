import {cornerTableSchema} from '../../src/coordinates';
import {
  deriveTable,
  deriveText,
  editRow,
  expectCleanSquare,
  formatRows,
  getPositions,
  HEADING,
  pastePages,
  SQUARE,
  SQUARE_DMS,
  SQUARE_ROWS,
  SQUARE_TABLE,
} from './support';

const OTHER_SQUARE = SQUARE.map(position =>
  position.map(degrees => (degrees + 0.07).toFixed(4)),
);
const OTHER_ROWS = formatRows('{n}\t{lat}\t{lng}', OTHER_SQUARE);
const NUMBERED_ON_ROWS = OTHER_SQUARE.map((corner, index) =>
  [index + 5, ...corner].join('\t'),
).join('\n');

describe('two parcels', () => {
  test.each(
    Object.entries({
      'numbering that restarts': `${SQUARE_TABLE}\n${OTHER_ROWS}`,
      'a new series of labels': `${SQUARE_TABLE}\n${formatRows('{n}b\t{lat}\t{lng}', OTHER_SQUARE)}`,
      'a title': `${SQUARE_TABLE}\nBlock B\n${NUMBERED_ON_ROWS}`,
      'an exclusion': `${SQUARE_TABLE}\nExcluding:\n${NUMBERED_ON_ROWS}`,
      'a closed ring': `${SQUARE_TABLE}\n${SQUARE_ROWS[0]}\n${NUMBERED_ON_ROWS}`,
      'a blank line': `${formatRows('{lat} {lng}')}\n\n${formatRows('{lat} {lng}', OTHER_SQUARE)}`,
    }),
  )('are told apart by %s', (_name, text) => {
    expect(deriveText(text)).toMatchObject({
      question: 'parcel',
      points: [],
      parcels: [{cornerCount: 4}, {cornerCount: 4}],
    });
  });

  const TITLED = `Parcel I, 123 ha\n${SQUARE_TABLE}\nParcel II, 500 ha\n${OTHER_ROWS}`;

  test('are offered by their titles', () => {
    expect(deriveText(TITLED).parcels.map(parcel => parcel.name)).toEqual([
      'Parcel I',
      'Parcel II',
    ]);
  });

  test('yield the corners of the chosen one', () => {
    expect(getPositions(deriveText(TITLED, {parcelIndex: 1}))).toEqual(
      OTHER_SQUARE.map(corner => corner.map(Number)),
    );
  });

  test('form one boundary if the user says so', () => {
    const text = [
      HEADING,
      ...SQUARE_ROWS.slice(0, 3),
      'Block B',
      SQUARE_ROWS[3],
    ].join('\n');
    expect(deriveText(text).question).toBe('parcel');
    expectCleanSquare(deriveText(text, {isOneBoundary: true}));
  });

  test('keep the warning of a further page when joined', () => {
    const text = `${SQUARE_TABLE.replace('\n4', '\nBlock B\n4')}\nContinued overleaf`;
    expect(deriveText(text, {isOneBoundary: true}).warnings).toEqual([
      {kind: 'incomplete'},
    ]);
  });

  test('are each checked against their own area', () => {
    expect(deriveText(TITLED, {parcelIndex: 1}).warnings).toMatchObject([
      {kind: 'area', statedAreaM2: 5e6},
    ]);
  });
});

describe('a further page', () => {
  const rows = formatRows('{n}\t{lng}\t{lat}', SQUARE_DMS).split('\n');
  const firstPage = [
    'Point\tLongitude W\tLatitude N',
    ...rows.slice(0, 3),
  ].join('\n');

  test.each(
    Object.entries({
      'uses the earlier headings': [firstPage, rows[3]],
      'may overlap the last one': [firstPage, rows.slice(1).join('\n')],
      'may hold the closing row': [firstPage, `${rows[3]}\n${rows[0]}`],
      'may hold only the closing row': [firstPage, rows[3], rows[0]],
      'may be added twice': [firstPage, rows[3], firstPage],
      'may follow a page with no rows': [
        firstPage,
        'Signed by the surveyor',
        rows[3],
      ],
      'may follow a page that ends with the headings': [
        'Point\tLongitude W\tLatitude N',
        rows.join('\n'),
      ],
    }),
  )('%s', (_name, pages) => {
    expectCleanSquare(deriveTable(pastePages(...pages)));
  });

  test('gives its facts to earlier rows', () => {
    expect(
      deriveTable(pastePages('E 700000 N 560000', 'UTM zone 21N')).zoneId,
    ).toBe('21N');
  });

  test('starts another parcel if its numbering restarts', () => {
    expect(
      deriveTable(pastePages(SQUARE_TABLE, `${HEADING}\n${OTHER_ROWS}`))
        .question,
    ).toBe('parcel');
  });

  test('keeps a flagged row that is alone on it', () => {
    expect(
      deriveTable(pastePages(firstPage, '4\t?\t?')).warnings,
    ).toMatchObject([{kind: 'unparsed', rowLabel: '4'}]);
  });

  test('gives its rows new ids', () => {
    expect(
      new Set(pastePages(firstPage, rows[3]).rows.map(row => row.id)).size,
    ).toBe(4);
  });
});

test('an edited table derives the same after it is persisted', () => {
  const table = editRow(
    pastePages(`Suriname, datum Zanderij, 120 ha\n${SQUARE_TABLE}`),
    0,
    ['5.1999', '-55.2'],
  );
  const restored = cornerTableSchema.parse(JSON.parse(JSON.stringify(table)));
  expect(deriveTable(restored)).toEqual(deriveTable(table));
});
