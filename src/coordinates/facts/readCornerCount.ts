const CORNERS =
  '(?:corners|corner points|beacons|pillars|vertices|sommets|hoekpunten|titik)';
const COUNT_PATTERN = new RegExp(
  [
    `(?:number of|no\\. of|numero de|nombre de|aantal|jumlah) ${CORNERS} ?[:=]? ?(\\d{1,5})\\b`,
    `\\b(?:by|of|with|following|de|por|par|los|les|door|volgende|dari) (\\d{1,5}) ${CORNERS}`,
    '(\\d{1,5}) ?个拐点',
  ].join('|'),
);

/** Reads a phrase such as "bounded by 6 corners". */
export function readCornerCount(foldedText: string): number | undefined {
  const match = COUNT_PATTERN.exec(foldedText);
  return match ? Number(match.slice(1).join('')) : undefined;
}
