import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from './entry';
import {isNextLabel} from './labelSequence';
import {readLeadingLabel} from './splitUnreadRow';

/** Finds a label on a line of its own above the position, or in the last column. */
function listOuterLabels(
  {source}: Entry,
  lines: readonly ScannedLine[],
): string[] {
  const {tokens} = source.line;
  const tokensAbove =
    source.index > 0 ? lines[source.index - 1].line.tokens : [];
  const above = readLeadingLabel(tokensAbove, 0);
  if (
    above?.end === tokensAbove.length ||
    (above && tokensAbove[above.end].text === ':')
  ) {
    return [above.text];
  }
  const after =
    source.pairs.length === 1
      ? readLeadingLabel(tokens, source.pairs[0].end)
      : undefined;
  return after ? [after.text] : [];
}

/** Gives each entry the label that continues its neighbours' numbering, if one does. */
export function chooseLabels(
  entries: readonly Entry[],
  lines: readonly ScannedLine[],
): Entry[] {
  const options = entries.map(entry =>
    entry.labelOptions.length > 0
      ? entry.labelOptions
      : listOuterLabels(entry, lines),
  );
  // Text that is the same on every row, such as a sender's name, labels nothing.
  const isConstant =
    entries.length > 2 &&
    options.slice(1).every(each => each[0] === options[1][0]);
  let previousLabel = '';
  return entries.map((entry, index) => {
    const isSettled = entry.labelOptions.length === 1;
    const sequenceLabel = isSettled
      ? undefined
      : (options[index].find(option => isNextLabel(previousLabel, option)) ??
        options[index].find(option =>
          options[index + 1]?.some(next => isNextLabel(option, next)),
        ));
    previousLabel =
      sequenceLabel ?? (isConstant ? '' : (entry.labelOptions[0] ?? ''));
    return previousLabel === '' ? entry : {...entry, label: previousLabel};
  });
}
