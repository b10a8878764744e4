import {
  deriveText,
  expectCleanSquare,
  formatRows,
  getPositions,
  getWarningKinds,
  HEADING,
  SQUARE,
  SQUARE_DECIMALS,
  SQUARE_DMS,
  SQUARE_ROWS,
  SQUARE_TABLE,
} from './support';

const SPLIT_DMS = SQUARE_DMS.map(corner =>
  corner.map(text => text.replace(/[°'"]/g, '\t').trim()),
);
const [ROW_1, ROW_2, ROW_3, ROW_4] = SQUARE_ROWS;

describe('layouts', () => {
  test.each(
    Object.entries({
      'longitude first': `No;Longitude;Latitude\n${formatRows('{n};{lng};{lat}')}`,
      CSV: `name,lon,lat\n${formatRows('{letter},{lng},{lat}')}`,
      'quoted CSV': `"id","lat","lon"\n${formatRows('"{n}","{lat}"N","{lng}"W"', SQUARE_DMS)}`,
      Markdown: `| **Pt** | **X** | **Y** |\n|---|---|---|\n${formatRows('| {n} | {lng} | {lat} |')}`,
      'split columns': `Punt\tN.B.\t\t\tW.L.\n${formatRows('{n}\t{lat}\t{lng}', SPLIT_DMS)}`,
      'split columns and a height': `Latitude N  Longitude W\n${formatRows('{lat}\t{lng}\t4{n}', SPLIT_DMS)}`,
      'hemisphere columns': `No\tBujur\tLintang\n${formatRows('{n}\t{lng}\tBB\t{lat}\tLU', SPLIT_DMS)}`,
      'numbered columns': `${HEADING}\n1\t2\t3\n${SQUARE_ROWS.join('\n')}`,
      'a repeated heading': [
        HEADING,
        ROW_1,
        ROW_2,
        'Page 2',
        HEADING,
        ROW_3,
        ROW_4,
      ].join('\n'),
      'a last row under a page header': [
        HEADING,
        ROW_1,
        ROW_2,
        ROW_3,
        'Reference: PL 2/345',
        ROW_4,
      ].join('\n'),
      'dot leaders': formatRows('{n} ........ {lat} ........ {lng}'),
      'side by side': `${ROW_1}\t${ROW_3}\n${ROW_2}\t${ROW_4}`,
      'two corners a line': `${ROW_1}\t${ROW_2}\n${ROW_3}\t${ROW_4}`,
      'from and to': SQUARE_ROWS.map(
        (row, index) => `${row}\t${SQUARE_ROWS[(index + 1) % 4]}`,
      ).join('\n'),
      'a closing row': `${SQUARE_TABLE}\n${ROW_1}`,
      'one corner a column': `Longitude\t${formatRows('{lng}', SQUARE_DECIMALS, '\t')}\nLatitude\t${formatRows('{lat}', SQUARE_DECIMALS, '\t')}`,
      'one cell a line': `Punt\nNoorderbreedte\nWesterlengte\n${formatRows('{letter}\n{lat}\n{lng}', SQUARE_DMS)}`,
      'one column after another': `${formatRows('{lat} N', SQUARE_DMS)}\n${formatRows('{lng} W', SQUARE_DMS)}`,
      'a flattened table': `Points Longitude Ouest Latitude Nord ${formatRows('{letter} {lng} {lat}', SQUARE_DMS, ' ')}`,
      WKT: `POLYGON((${formatRows('{lng} {lat}', SQUARE_DECIMALS, ', ')}))`,
      'WKT on several lines': `POLYGON ((\n${formatRows('{lng} {lat}', SQUARE_DECIMALS, ',\n')}\n))`,
      'WKT with heights': `PolygonZ ((${formatRows('{lng} {lat} 120', SQUARE_DECIMALS, ', ')}))`,
      'hoek as the word for a corner': formatRows(
        '{n}e hoek {lat}N {lng}W',
        SQUARE_DMS,
      ),
      'mn and s as marks': formatRows('{n} {lat} Nord {lng} Ouest', SQUARE_DMS)
        .replaceAll("'", ' mn ')
        .replaceAll('"', ' s'),
      'sides with both of their ends': SQUARE_DECIMALS.map((corner, index) =>
        [`L${index + 1}`, ...corner, ...SQUARE_DECIMALS[(index + 1) % 4]].join(
          '\t',
        ),
      ).join('\n'),
      GPX: formatRows('<wpt lon="{lng}" lat="{lat}"/>'),
      'geo URIs': formatRows('geo:{lat},{lng}?z=16'),
      'D M S as subheadings': `Pt\tLat D\tM\tS\tLon D\tM\tS\n${formatRows('{n}\t{lat}\t-{lng}', SPLIT_DMS)}`,
      'Lat S as the seconds column': `Punto\tLat G\tLat M\tLat S\tLong G\tLong M\tLong S\n${formatRows('{n}\t{lat}\t-{lng}', SPLIT_DMS)}`,
      'a filled-in form': formatRows(
        'Lat _{lat}_ N  Long __{lng}__',
      ).replaceAll('__-', 'W __'),
      "the Symbol font's marks": formatRows('{n} {lat}N {lng}W', SQUARE_DMS)
        .replaceAll('°', '\uf0b0')
        .replaceAll("'", '\uf0a2')
        .replaceAll('"', '\uf0b2'),
      'Est. as the station column': `Est.\tLongitud\tLatitud\n${formatRows('{n}\t{lng}\t{lat}', SQUARE_DMS)}\nSurinam`,
      'a length that is headed Longitud': `Punto Longitud (m) Latitud Longitud\n${formatRows('{n} 1105.20 {lat} {lng}')}`,
      'a value a line with no marks': formatRows(
        'P{n}\nN {lat}\nW {lng}\n',
        SPLIT_DMS,
      ).replaceAll('\t', ' '),
      'DMS and decimals': SQUARE_DMS.map(
        ([lat, lng], index) =>
          `${lat}N\t${lng}W\t${SQUARE_DECIMALS[index].join('\t')}`,
      ).join('\n'),
      'a hemisphere in a note': `${HEADING}\n${formatRows('{n}\t{lat}\t{lng}', SQUARE_DMS)}\nAll latitudes are north and all longitudes are west.`,
    }),
  )('reads %s', (_name, text) => {
    expectCleanSquare(deriveText(text));
  });

  test('takes the letters E, N, O, S and W of a lettered table as labels', () => {
    const corners = Array.from({length: 26}, (_, index) => [
      (9 + index / 1000).toFixed(4),
      '7.1000',
    ]);
    const derivation = deriveText(formatRows('{letter} {lat} {lng}', corners));
    expect(getPositions(derivation)).toEqual(
      corners.map(corner => corner.map(Number)),
    );
  });

  test('takes the first N of a row with three letters as its label', () => {
    const text = 'M 10.3197 W 10.4823 N 1665.89\nN 10.3156 W 10.4929 N 246.95';
    expect(getPositions(deriveText(text))[1]).toEqual([10.4929, -10.3156]);
  });

  test('takes the X of a Roman series as a label', () => {
    const labels = 'I II III IV V VI VII VIII IX X XI'.split(' ');
    const text = labels
      .map((label, index) => `${label}\t4 19 ${10 + index}\t13 53 22`)
      .join('\n');
    expect(deriveText(text).points[9]).toMatchObject({
      label: 'X',
      lat: expect.closeTo(4.32194, 5),
    });
  });

  test('ignores a footnote number on a value', () => {
    expectCleanSquare(deriveText(SQUARE_TABLE.replace('5.2100', '5.2100³')));
  });

  test('takes an S before every latitude as its hemisphere', () => {
    expect(
      getPositions(deriveText('1\tS 13.8298\t26.0931\n2\tS 13.8389\t26.0729')),
    ).toEqual([
      [-13.8298, 26.0931],
      [-13.8389, 26.0729],
    ]);
  });

  test.each([
    ['Punt\tBreedte\tLengte', 5.1],
    ['Sommet\tLatitude\tLongitude', -5.1],
  ])('reads O by the language of "%s"', (heading, lng) => {
    expect(getPositions(deriveText(`${heading}\n1\t52.1 N\t5.1 O`))).toEqual([
      [52.1, lng],
    ]);
  });
});

describe('text that is not a corner', () => {
  test.each([
    'Licence 2291/2019, issued 12.03.2024. Fee paid: 1,250.00',
    'Prospect:\tTegina South\nHolder:\tEast Gold Ltd',
    'Datum: W.G.S. 84',
    'Tie point\t5.2500\t-55.2500',
    `The camp of the holder stands on the river at 5°15'00"N 55°15'00"W.`,
  ])('ignores "%s" above the table', text => {
    expectCleanSquare(deriveText(`${text}\n${SQUARE_TABLE}`));
  });

  test.each([
    'Centroid\t5.2050\t-55.1950',
    '12/03/2024',
    '12/03/2024  14:22',
    'Tel. +597 471 234',
    'Scale 1:50 000',
  ])('ignores "%s" below the table', text => {
    expectCleanSquare(deriveText(`${SQUARE_TABLE}\n${text}`));
  });

  test.each([
    `{n}\tN 4{n}°30' E\t{lat}N\t{lng}W`,
    `{n}\t{lat}N\t{lng}W\t{n}-1\tS 4{n}°30' E\t1105.20`,
  ])('ignores the bearing in %s', template => {
    expectCleanSquare(deriveText(formatRows(template, SQUARE_DMS)));
  });

  test.each([
    `1-2\tN 45°30' E\t120.50\n2-3\tS 44° E\t80.25`,
    'Item\tLitres\tPrice\nDiesel\t45.50\t12.75\nPetrol\t20.00\t13.10',
  ])('finds no corner in %j', text => {
    expect(deriveText(text).rows).toEqual([]);
  });

  test('flags a named position after the numbered corners', () => {
    expect(
      getWarningKinds(deriveText(`${SQUARE_TABLE}\nCamp\t5.2050\t-55.2010`)),
    ).toEqual(['stray']);
  });
});

describe('prose', () => {
  const DECREE = `The boundary of the licence starts at ${formatRows(
    `point {n}, at latitude {lat} North and longitude {lng} West, thence N 45°10' E for 1,105.20 m`,
    SQUARE_DMS.map(corner => corner.map(text => text.replace(/[°']/g, '$& '))),
    ' to ',
  )} to the start.`;

  test.each([37, 44, 58, 63, 80, 1000])(
    'reads a decree wrapped at %i characters',
    width => {
      expectCleanSquare(
        deriveText(
          DECREE.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n'),
        ),
      );
    },
  );

  test('labels the corners as the text names them', () => {
    expect(deriveText(DECREE).points.map(point => point.label)).toEqual([
      '1',
      '2',
      '3',
      '4',
    ]);
  });

  test.each([
    'Point {letter} : intersection du parallèle {lat} Nord avec le méridien {lng} Ouest.\nDe ce point, la limite suit le parallèle {lat} Nord.',
    'Ponto {letter} - {lat} norte e {lng} oeste;',
    'Hito Nº {n} a {lng} Long. W y {lat} Lat. N',
    'het hoekpunt {letter} ligt op {lat} Noorderbreedte en {lng} lengte bewesten Greenwich,',
    '拐点{n}：西经{lng}，北纬{lat}',
    'thencetoPoint{letter}atlongitude{lng}Wandlatitude{lat}N;',
  ])('reads %j', template => {
    expectCleanSquare(deriveText(formatRows(template, SQUARE_DMS)));
  });

  test('reads minutes and seconds that are joined by "and"', () => {
    const text =
      '5 graden 12 minuten en 36 seconden noorderbreedte en 55 graden 11 minuten en 24 seconden westerlengte';
    expect(getPositions(deriveText(text))).toEqual([SQUARE[2]]);
  });

  test('does not take a line that starts with "Second" for a unit', () => {
    const text = ['First', 'Second', 'Third', 'Fourth'].map(
      (ordinal, index) =>
        `${ordinal} beacon: longitude ${SQUARE_DECIMALS[index][1]}, latitude ${SQUARE_DECIMALS[index][0]}`,
    );
    expectCleanSquare(
      deriveText(['Here are the beacons of the permit,', ...text].join('\n')),
    );
  });

  test('flags a corner that is given by one coordinate', () => {
    const text = `${formatRows('thence along the boundary to {lat}N {lng}W', SQUARE_DMS.slice(0, 3), ', ')}, thence to longitude 55°12'00"W.`;
    expect(getWarningKinds(deriveText(text))).toEqual(['unparsed']);
  });

  test('flags a landmark before the first corner', () => {
    const derivation = deriveText(
      `The river mouth is at 5°12'20"N 55°12'30"W. ${DECREE}`,
    );
    expect(derivation.warnings).toMatchObject([
      {kind: 'stray', rowId: derivation.rows[0].id},
    ]);
  });
});

describe('damaged rows', () => {
  test.each([
    '4\t5.2#00\t-55.2000',
    '4\t5.2100\t',
    '4\t?\t?',
    '4\tillegible\tillegible',
    '4 hidden by the stamp',
    '4\tcommon with beacon C of the adjoining licence',
    '4\t5.2100\t-55.2O00',
    '4',
  ])('keeps %j as an unparsed row', row => {
    const derivation = deriveText(
      [HEADING, ROW_1, ROW_2, ROW_3, row].join('\n'),
    );
    expect(getPositions(derivation)).toEqual(SQUARE.slice(0, 3));
    expect(derivation.warnings).toMatchObject([
      {kind: 'unparsed', rowLabel: '4'},
    ]);
  });

  test('keeps the damaged half of a side-by-side line in order', () => {
    const {rows} = deriveText(
      `${ROW_1}\t3\t5.2#00\t-55.1900\n${ROW_2}\t${ROW_4}`,
    );
    expect(rows.map(row => row.label)).toEqual(['1', '2', '3', '4']);
  });

  test('flags a corner in prose of which both values are misread', () => {
    const corners = [...SQUARE_DMS, [`5°1O'2O"`, `55°1Z'3O"`]];
    const text = formatRows(
      'thence along the boundary to {lat}N {lng}W',
      corners,
      ', ',
    );
    expect(getWarningKinds(deriveText(text))).toEqual(['unparsed']);
  });
});
