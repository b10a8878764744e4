import {
  appendTranscript,
  DEFAULT_CHOICES,
  deriveCorners,
  EMPTY_TABLE,
  transcribeText,
} from '../../src/coordinates';
import type {CornerTable, Derivation, UserChoices} from '../../src/coordinates';
import type {Transcript} from '../../src/reading/transcript';

export type Position = [lat: number, lng: number];

export const PROPERTY_OPTIONS = {seed: 20_270_108, numRuns: 300};

/** 122.6 ha in Suriname. */
export const SQUARE: Position[] = [
  [5.2, -55.2],
  [5.2, -55.19],
  [5.21, -55.19],
  [5.21, -55.2],
];
export const SQUARE_DECIMALS = SQUARE.map(position =>
  position.map(degrees => degrees.toFixed(4)),
);
export const SQUARE_DMS = [
  [`5°12'00"`, `55°12'00"`],
  [`5°12'00"`, `55°11'24"`],
  [`5°12'36"`, `55°11'24"`],
  [`5°12'36"`, `55°12'00"`],
];
export const HEADING = 'Point\tLatitude\tLongitude';

/** Fills `{n}`, `{letter}`, `{lat}` and `{lng}` in `template` for each corner. */
export function formatRows(
  template: string,
  corners = SQUARE_DECIMALS,
  separator = '\n',
): string {
  return corners
    .map(([lat, lng], index) =>
      template
        .replaceAll('{n}', String(index + 1))
        .replaceAll('{letter}', String.fromCharCode(65 + index))
        .replaceAll('{lat}', lat)
        .replaceAll('{lng}', lng),
    )
    .join(separator);
}

export const SQUARE_ROWS = formatRows('{n}\t{lat}\t{lng}').split('\n');
export const SQUARE_TABLE = [HEADING, ...SQUARE_ROWS].join('\n');

export function freezeDeeply<Value>(value: Value): Value {
  if (typeof value === 'object' && value !== null) {
    Object.values(value).forEach(freezeDeeply);
  }
  return Object.freeze(value);
}

export function pastePages(...pages: string[]): CornerTable {
  return pages.reduce(
    (table, page) =>
      freezeDeeply(appendTranscript(table, transcribeText(page))),
    freezeDeeply(EMPTY_TABLE),
  );
}

export function deriveTable(
  table: CornerTable,
  choices: Partial<UserChoices> = {},
): Derivation {
  return deriveCorners(table, freezeDeeply({...DEFAULT_CHOICES, ...choices}));
}

export function deriveText(
  text: string,
  choices?: Partial<UserChoices>,
): Derivation {
  return deriveTable(pastePages(text), choices);
}

/** Builds a reader's transcript. A cell that ends in `¿` is doubtful. */
export function createPhotoTranscript(text: string): Transcript {
  return {
    lines: transcribeText(text).lines.map(({cells}, index) => ({
      cells: cells.map(cell => ({
        ...cell,
        text: cell.text.replace('¿', ''),
        isDoubtful: cell.text.endsWith('¿'),
      })),
      region: {
        centerX: 400,
        centerY: 40 * index,
        width: 800,
        height: 30,
        rotationDeg: 0,
      },
    })),
  };
}

export function derivePhoto(text: string): Derivation {
  return deriveTable(
    appendTranscript(EMPTY_TABLE, createPhotoTranscript(text)),
  );
}

export function editRow(
  table: CornerTable,
  rowIndex: number,
  values: [string, string],
): CornerTable {
  return {
    ...table,
    rows: table.rows.map((row, index) =>
      index === rowIndex ? {...row, values} : row,
    ),
  };
}

/** Rounds to five decimals, about a metre. */
export function getPositions({points}: Derivation): Position[] {
  return points.map(({lat, lng}) => [
    Number(lat.toFixed(5)),
    Number(lng.toFixed(5)),
  ]);
}

export function getWarningKinds({warnings}: Derivation): string[] {
  return warnings.map(warning => warning.kind);
}

export function expectCleanSquare(derivation: Derivation): void {
  expect(getPositions(derivation)).toEqual(SQUARE);
  expect(derivation.warnings).toEqual([]);
}
