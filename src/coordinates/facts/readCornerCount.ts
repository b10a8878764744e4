const MIN_SPELT_COUNT = 4;
/** From MIN_SPELT_COUNT upwards, in each language. */
const NUMBER_WORDS = [
  'four five six seven eight nine ten eleven twelve',
  'vier vijf zes zeven acht negen tien elf twaalf',
  'quatre cinq six sept huit neuf dix onze douze',
  'cuatro cinco seis siete ocho nueve diez once doce',
  'quatro cinco seis sete oito nove dez onze doze',
  'empat lima enam tujuh delapan sembilan sepuluh sebelas',
];
const COUNTS_BY_WORD = new Map(
  NUMBER_WORDS.flatMap(words =>
    words.split(' ').map((word, index) => [word, MIN_SPELT_COUNT + index]),
  ),
);

const COUNT = `(\\d{1,5}|${[...COUNTS_BY_WORD.keys()].join('|')})`;
const CORNERS =
  '(?:corners|corner points|beacons|pillars|vertices|sommets|hoekpunten|titik)';
const COUNT_PATTERN = new RegExp(
  [
    `(?:number of|no\\. of|numero de|nombre de|aantal|jumlah) ${CORNERS} ?[:=]? ?${COUNT}\\b`,
    `\\b(?:by|of|with|following|the|all|alle|de|por|par|los|les|pelos|door|volgende|dari) ${COUNT}(?: \\(\\w+\\))? (?:${CORNERS}|entries|points|punten|puntos|pontos)`,
    '(\\d{1,5}) ?个拐点',
  ].join('|'),
);

/** Reads a phrase such as "bounded by 6 corners". */
export function readCornerCount(foldedText: string): number | undefined {
  const count = COUNT_PATTERN.exec(foldedText)?.slice(1).join('');
  return count ? (COUNTS_BY_WORD.get(count) ?? Number(count)) : undefined;
}
