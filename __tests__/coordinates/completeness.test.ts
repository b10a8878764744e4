import {
  deriveTable,
  deriveText,
  expectCleanSquare,
  formatRows,
  getWarningKinds,
  HEADING,
  pastePages,
  SQUARE_DMS,
  SQUARE_ROWS,
  SQUARE_TABLE,
} from './support';

describe('a paper with more corners than positions', () => {
  const PROSE = `The boundary of the licence runs from ${formatRows('point {letter} at latitude {lat}N and longitude {lng}W', SQUARE_DMS, ', thence to ')}`;

  test.each(
    Object.entries({
      'a note that the table continues': `${SQUARE_TABLE}\n(vervolg op blad 2)`,
      'a last side that leads to a further corner': `${SQUARE_TABLE}\t4-5`,
      'a named corner with no position': `${PROSE}, thence to point E on the river bank.`,
      'blank values': `${PROSE}, thence to latitude ... and longitude ...`,
      'two parallels and two meridians': `Begrensd door de parallel van 4°40' N.B., de meridiaan van 55°11' W.L., de parallel van 4°37' N.B. en de meridiaan van 55°15' W.L.`,
      'a circle': `A circle of radius 500 m around 5°12'00"N 55°12'00"W`,
      'one post and distances': `From the post at 5°12'00"N 55°12'00"W, thence 900 metres along the creek.`,
    }),
  )('warns of %s', (_name, text) => {
    expect(getWarningKinds(deriveText(text))).toEqual(['incomplete']);
  });

  test('does not warn of a boundary that returns to its first corner', () => {
    expectCleanSquare(deriveText(`${PROSE}, thence to point A.`));
  });

  test('stops warning once the next page is added', () => {
    const firstPage = [
      HEADING,
      ...SQUARE_ROWS.slice(0, 3),
      'Continued overleaf',
    ].join('\n');
    expectCleanSquare(deriveTable(pastePages(firstPage, SQUARE_ROWS[3])));
  });

  test.each([
    'Begrensd door de zeven punten',
    'All 7 pillars',
    'Showing 4 of 7 entries',
  ])('reads the corner count in "%s"', text => {
    expect(deriveText(`${text}\n${SQUARE_TABLE}`).warnings).toEqual([
      {kind: 'count', statedCount: 7, rowCount: 4},
    ]);
  });
});

describe('numbering that starts late', () => {
  const LATER_PAGE = formatRows('1{n}\t{lat}\t{lng}');

  test('warns of the missing first page', () => {
    expect(deriveText(LATER_PAGE).warnings).toMatchObject([
      {kind: 'gap', missingLabel: '1', rowLabel: '11'},
    ]);
  });

  test('is noticed from the one label that was read', () => {
    const text = formatRows('{lat}\t{lng}').replace('5.2100', '4\t5.2100');
    expect(deriveText(text).warnings).toMatchObject([
      {kind: 'gap', missingLabel: '1'},
    ]);
  });

  test('is accepted where the stated area matches', () => {
    expectCleanSquare(deriveText(`Area: 123 ha\n${LATER_PAGE}`));
  });

  test('is accepted for the waypoints of a GPS', () => {
    expectCleanSquare(deriveText(formatRows('04{n}\t{lat}\t{lng}')));
  });
});

describe('a position that is not a corner', () => {
  const CORNER_SENTENCE = `Its corners are ${formatRows('{lat}N {lng}W', SQUARE_DMS, '; ')}.`;

  test.each([
    [
      'a numbered tie point',
      [HEADING, '0\t5.2050\t-55.2100\ttie point', ...SQUARE_ROWS].join('\n'),
      [0],
    ],
    [
      'a base station',
      [HEADING, '0\t5.2050\t-55.2100\tBASE', ...SQUARE_ROWS].join('\n'),
      [0],
    ],
    ['an unnamed last row', `${SQUARE_TABLE}\n\t5.2050\t-55.2100`, [4]],
    [
      'a row of another type',
      `${formatRows('{n} Sommet {lat} {lng}')}\n5 Puits 5.2050 -55.2100`,
      [4],
    ],
    ['a cancelled row', `${SQUARE_TABLE}\n5\t5.2050\t-55.2100\tANULADO`, [4]],
    [
      'a second position on one row',
      `${SQUARE_TABLE} (was 5.2090, -55.2010)`,
      [4],
    ],
    [
      'samples below the table',
      `${SQUARE_TABLE}\nSamples\nS-1\t5.2060\t-55.2100\nS-2\t5.2040\t-55.2100`,
      [4, 5],
    ],
    [
      'a village before the corners',
      `The licence lies east of the village (5°12'20"N 55°12'30"W). ${CORNER_SENTENCE}`,
      [0],
    ],
  ])('flags %s', (_name, text, expectedIndexes) => {
    const {rows, warnings} = deriveText(text);
    expect(warnings).toMatchObject(
      expectedIndexes.map(index => ({kind: 'stray', rowId: rows[index].id})),
    );
  });

  test('keeps the first of the corners PA to PD', () => {
    expectCleanSquare(deriveText(formatRows('P{letter}\t{lat}\t{lng}')));
  });
});
