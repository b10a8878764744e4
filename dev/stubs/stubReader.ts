import type {TableReader} from '../../src/reading/tableReader';

export type StubReaderMode = 'fixed' | 'swapped' | 'failing' | 'hanging';

const HEADINGS = ['Punt', 'Noorderbreedte', 'Westerlengte'];
const CORNERS = [
  ['1', '5°12\'30.5"', '55°10\'00.0"'],
  ['2', '5°12\'30.5"', '55°09\'27.5"'],
  ['3', '5°11\'58.0"', '55°09\'27.5"'],
  ['4', '5°11\'58.0"', '55°10\'00.0"'],
];

/** A reader that ignores the image and returns four fixed DMS corners. */
export function createStubReader(mode: StubReaderMode): TableReader {
  return {
    async read() {
      if (mode === 'failing') {
        throw new Error('The stub reader is in mode "failing"');
      }
      if (mode === 'hanging') {
        return new Promise(() => {});
      }
      const rows =
        mode === 'swapped'
          ? CORNERS.map(([label, lat, lng]) => [label, lng, lat])
          : CORNERS;
      return {
        lines: [HEADINGS, ...rows].map(texts => ({
          cells: texts.map(text => ({text})),
        })),
      };
    },
  };
}
