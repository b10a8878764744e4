import {findMode} from '../../../util/collections';
import {isWellFormed} from './notation';

/** Returns `text` unsigned, with 9 for each digit and A for each letter. */
export function getShape(text: string): string {
  return text
    .replace(/^- ?/, '')
    .replace(/\d/g, '9')
    .replace(/[A-Za-z]/g, 'A');
}

export function countDecimalMarks(text: string): number {
  return text.match(/\d[.,](?=\d)/g)?.length ?? 0;
}

/** Most cells may lose a faint decimal mark, but two hardly gain one at the same position. */
function findMarkedShape(shapes: string[]): string | undefined {
  const mode = findMode(shapes);
  const removeMarks = (shape: string) => shape.replace(/[.,]/g, '');
  return (
    shapes.find(
      (shape, index) =>
        mode &&
        shapes.indexOf(shape) < index &&
        removeMarks(shape) === removeMarks(mode) &&
        countDecimalMarks(shape) > countDecimalMarks(mode),
    ) ?? mode
  );
}

export function findCommonShape(texts: string[]): string | undefined {
  const shapes = texts.filter(isWellFormed).map(getShape);
  // An angle that lost all its marks is a well-formed number, and must not outvote angles.
  const angleShapes = shapes.filter(candidate => /° ?9+'/.test(candidate));
  const shape =
    findMarkedShape(angleShapes.length > 1 ? angleShapes : shapes) ??
    findMode(texts.map(getShape));
  // Where every cell has the same lookalike, a vote says nothing: its position decides.
  if (texts.every(text => /^-?[0Oo]+$/.test(text))) {
    return shape?.replace(/A/g, '9');
  }
  const hasHemisphere = [/\d\W*[" ]\W*[0Oo]\W*$/, /\d\W*[" ]\W*[5Ss]\W*$/].some(
    pattern => texts.every(text => pattern.test(text)),
  );
  return hasHemisphere ? shape?.replace(/9$/, 'A') : shape;
}
