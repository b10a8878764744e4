import {groupBy} from '../../util/collections';
import {isBlankRow} from '../convert/parseRow';
import type {Warning} from '../derivationTypes';
import {parseLabels} from '../table/labelSequence';
import type {SequenceLabel} from '../table/labelSequence';
import type {CornerRow} from '../tableSchema';
import {createRowReference} from './vertex';

interface NumberedRow extends SequenceLabel {
  row: CornerRow;
  index: number;
}

/** Beacon numbers such as 1204, 877, 3310 are names, and not a sequence. */
const MAX_TYPICAL_STEP = 4;

function isSequence(sorted: readonly NumberedRow[]): boolean {
  const steps = sorted
    .slice(1)
    .map(({ordinal}, index) => ordinal - sorted[index].ordinal);
  return (
    steps.filter(step => step <= MAX_TYPICAL_STEP).length * 2 >= steps.length
  );
}

function checkStep(
  previous: NumberedRow | undefined,
  current: NumberedRow,
): Warning[] {
  const reference = createRowReference(current.row, current.index);
  if (!previous) {
    const lacksFirstRow = current.ordinal === 2 && current.index === 0;
    return lacksFirstRow
      ? [{kind: 'gap', missingLabel: current.formatOrdinal(1), ...reference}]
      : [];
  }
  const step = current.ordinal - previous.ordinal;
  if (step === 0) {
    return isBlankRow(previous.row)
      ? []
      : [{kind: 'repeatedLabel', ...reference}];
  }
  // Rows in between whose labels were not read account for the missing numbers.
  return step > Math.max(1, current.index - previous.index)
    ? [
        {
          kind: 'gap',
          missingLabel: previous.formatOrdinal(previous.ordinal + 1),
          ...reference,
        },
      ]
    : [];
}

/** Warns where the numbering skips or repeats, which is how a lost row shows. */
export function findNumberingWarnings(rows: readonly CornerRow[]): Warning[] {
  if (rows.length < 2) {
    return [];
  }
  const numberedRows = parseLabels(rows.map(row => row.label)).flatMap(
    (label, index) => (label ? [{row: rows[index], index, ...label}] : []),
  );
  return [...groupBy(numberedRows, ({series}) => series).values()]
    .map(series => series.sort((a, b) => a.ordinal - b.ordinal))
    .filter(series => series.length > 1 && isSequence(series))
    .flatMap(series =>
      series.flatMap((current, index) =>
        isBlankRow(current.row) ? [] : checkStep(series[index - 1], current),
      ),
    );
}
