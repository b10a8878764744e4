import type {Transcript} from '../../reading/transcript';
import {getNextRowNumber} from '../editing';
import type {CornerTable, Layout} from '../tableSchema';
import {parseValue} from '../value/parseValue';
import {tokenizeCells} from '../value/tokenize';

/** Appends the rows of a table that has one value, or one part of it, a cell. */
export function appendTranscript(
  table: CornerTable,
  transcript: Transcript,
  photoId?: string,
): CornerTable {
  const rows = [...table.rows];
  const layouts: Layout[] =
    table.facts.layouts.length > 0 ? [...table.facts.layouts] : [{}];
  let rowNumber = getNextRowNumber(table);
  for (const {cells, region} of transcript.lines) {
    const texts = cells.map(cell => cell.text);
    const width = texts.length >= 6 ? 3 : 1;
    const start = texts.length > 2 * width ? 1 : 0;
    const values: [string, string] = [
      texts.slice(start, start + width).join(' '),
      texts.slice(start + width, start + 2 * width).join(' '),
    ];
    const words = tokenizeCells(texts).flatMap(token => token.axisWord ?? []);
    if (texts.length >= 2 && values.some(parseValue)) {
      rows.push({
        id: String(rowNumber++),
        label: start ? texts[0] : '',
        values,
        rawText: texts.join('  '),
        isDoubtful: cells.some(cell => cell.isDoubtful),
        photoId,
        region,
        layoutIndex: layouts.length - 1,
      });
    } else if (texts.length >= 2 && words.length >= 2) {
      layouts.push({
        firstAxis: words[0].axis,
        ...Object.fromEntries(words.map(word => [word.axis, word.direction])),
      });
    }
  }
  const flags = transcript.isBlurred
    ? [...table.facts.flags, 'blurred' as const]
    : table.facts.flags;
  return {
    rows,
    facts: {...table.facts, layouts, flags},
    issuedIdCount: rowNumber - 1,
  };
}
