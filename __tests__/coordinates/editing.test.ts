import fc from 'fast-check';
import {
  appendTranscript,
  convertRow,
  createEmptyRow,
  createTableFromPoints,
  EMPTY_TABLE,
  orderRowsAroundPolygon,
  transcribeText,
} from '../../src/coordinates';
import type {CornerTable} from '../../src/coordinates';
import {
  deriveTable,
  editRow,
  expectCleanSquare,
  formatRows,
  getPositions,
  getWarningKinds,
  pastePages,
  PROPERTY_OPTIONS,
  SQUARE_DMS,
  SQUARE_TABLE,
} from './support';

function typeRow(table: CornerTable, values: [string, string]): CornerTable {
  return {...table, rows: [...table.rows, {...createEmptyRow(table), values}]};
}

describe('in a swapped table', () => {
  const table = pastePages(
    formatRows('{n}\t{lng} N.B.\t{lat} W.L.', SQUARE_DMS),
  );

  test('the second field is the latitude', () => {
    expect(deriveTable(table).corners[0].axes).toEqual(['lng', 'lat']);
  });

  test.each(['5,25', `5°15' N`])(
    '"%s" typed there becomes the latitude',
    text => {
      expect(
        getPositions(
          deriveTable(editRow(table, 0, [table.rows[0].values[0], text])),
        )[0],
      ).toEqual([5.25, -55.2]);
    },
  );

  test('a new row has the same axes and hemispheres', () => {
    expect(
      getPositions(deriveTable(typeRow(table, ['55.21', '5.205'])))[4],
    ).toEqual([5.205, -55.21]);
  });

  test('convertRow gives what the derivation gives', () => {
    const {rows, corners, interpretation} = deriveTable(table);
    expect(rows.map(row => convertRow(row, interpretation))).toEqual(corners);
  });
});

describe('a typed row', () => {
  test('is ignored while it is blank', () => {
    expectCleanSquare(deriveTable(typeRow(pastePages(SQUARE_TABLE), ['', ''])));
  });

  test('asks for the zone of its metres', () => {
    expect(
      deriveTable(typeRow(EMPTY_TABLE, ['500000', '8700000'])),
    ).toMatchObject({
      question: 'zone',
      warnings: [],
      corners: [{axes: ['easting', 'northing']}],
    });
  });

  test('may hold its own zone', () => {
    expect(
      getPositions(
        deriveTable(typeRow(EMPTY_TABLE, ['18L 500000', '8700000'])),
      ),
    ).toEqual([[-11.75986, -75]]);
  });

  test('in degrees has the latitude first, even among rows in metres', () => {
    const table = typeRow(pastePages('18L 500000 8700000'), [
      '-11.76',
      '-75.01',
    ]);
    expect(getPositions(deriveTable(table))[1]).toEqual([-11.76, -75.01]);
  });

  test.each([
    ['{n}', '5'],
    ['{letter}', 'E'],
    ['P-0{n}', 'P-05'],
  ])('continues the labels %s', (template, expected) => {
    expect(
      createEmptyRow(pastePages(formatRows(`${template}\t{lat}\t{lng}`))).label,
    ).toBe(expected);
  });
});

test('an edit survives another page', () => {
  const edited = editRow(pastePages(SQUARE_TABLE), 3, ['5.2101', '-55.2']);
  const {rows} = appendTranscript(
    edited,
    transcribeText('4\t5.2100\t-55.2000\n5\t5.2050\t-55.2100'),
  );
  expect(rows.slice(3).map(row => row.values[0])).toEqual(['5.2101', '5.2050']);
});

test('orderRowsAroundPolygon removes any crossing', () => {
  const offsets = fc.uniqueArray(fc.tuple(fc.nat(9), fc.nat(9)), {
    minLength: 4,
    maxLength: 12,
    selector: String,
  });
  fc.assert(
    fc.property(offsets, corners => {
      const table = pastePages(
        corners
          .map(([north, west]) => `5.2${north}00 -55.2${west}00`)
          .join('\n'),
      );
      const rows = orderRowsAroundPolygon(deriveTable(table)).flatMap(id =>
        table.rows.filter(row => row.id === id),
      );
      expect(rows).toHaveLength(corners.length);
      expect(getWarningKinds(deriveTable({...table, rows}))).not.toContain(
        'crossing',
      );
    }),
    {...PROPERTY_OPTIONS, numRuns: 1500},
  );
});

test('createTableFromPoints derives the same points with no fix', () => {
  const createDegrees = (limit: number) =>
    fc.double({min: -limit, max: limit, noNaN: true}).map(value => value + 0);
  const point = fc.record({
    lat: createDegrees(90),
    lng: createDegrees(180),
    label: fc.string(),
    rawText: fc.string(),
    format: fc.constantFrom('dms' as const, 'utm' as const),
  });
  fc.assert(
    fc.property(fc.array(point), records => {
      const points = records.map((record, index) => ({...record, index}));
      const {table, choices} = createTableFromPoints(points);
      expect(deriveTable(table, choices)).toMatchObject({points, fixes: []});
    }),
    PROPERTY_OPTIONS,
  );
});
