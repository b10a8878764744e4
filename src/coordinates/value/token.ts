import {findAxisWord} from './axisWords';
import type {AxisWord} from './axisWords';
import {foldText} from './normalizeText';

export type Mark = 'degree' | 'minute' | 'second';

export interface Token {
  type: 'number' | 'word' | 'symbol';
  text: string;
  /** `text` in lower case and without accents. */
  key: string;
  /** What separates the token from the previous one. */
  gap: 'none' | 'space' | 'cell';
  cellIndex: number;
  axisWord: AxisWord | undefined;
  mark: Mark | undefined;
}

const MARK_SPELLINGS: [Mark, string][] = [
  [
    'degree',
    '° * deg degs degree degrees degre degres gr graden grado grados grau graus derajat',
  ],
  ['minute', "' min mins minute minutes minuten minuto minutos menit"],
  [
    'second',
    '" sec secs second seconds seconde secondes seconden seg segundo segundos detik',
  ],
];
const MARKS = new Map(
  MARK_SPELLINGS.flatMap(([mark, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, mark] as const),
  ),
);

export function createToken(
  type: Token['type'],
  text: string,
  gap: Token['gap'],
  cellIndex: number,
): Token {
  const key = type === 'word' ? foldText(text) : text;
  const axisWord = type === 'word' ? findAxisWord(text, key) : undefined;
  const isOrdinal = gap === 'cell' && (text === 'Second' || text === 'Segundo');
  const mark = type === 'number' || isOrdinal ? undefined : MARKS.get(key);
  return {type, text, key, gap, cellIndex, axisWord, mark};
}
