import {listZoneReadings} from '../grid/zones';
import type {PairCandidate} from '../scan/findPairCandidates';
import {getRangeCells} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {readZone} from '../value/parseValue';
import {createEntry} from './entry';
import type {Entry} from './entry';

/** Returns the token index of a zone such as `35L` beside a pair in metres. */
function findZoneIndex({
  line: {tokens},
  unit,
  start,
  end,
  values,
}: PairCandidate): number | undefined {
  if (unit !== 'metres') {
    return undefined;
  }
  // In `18S 500000 8700000` the letter was taken for the first value's prefix.
  const ownsLetter = values[0].direction && !values[1].axis;
  const before = start - (tokens[start - 1]?.type === 'symbol' ? 3 : 2);
  const after = end + Number(tokens[end]?.type === 'symbol');
  return [ownsLetter ? start - 1 : before, after].find(index => {
    const zone = readZone(tokens, index);
    const isSeparate =
      tokens[index]?.gap !== 'none' || tokens[index - 1].type === 'symbol';
    const precedesBearing =
      index === after &&
      tokens[index + 2]?.type === 'number' &&
      tokens[index + 1].gap !== 'none';
    return (
      zone &&
      isSeparate &&
      !precedesBearing &&
      (zone.letter === 'S' ||
        values.some(
          ({numeral}) => listZoneReadings(zone, numeral.magnitude).length === 1,
        ))
    );
  });
}

function createPairEntry(
  source: ScannedLine,
  pair: PairCandidate,
  leadStart: number,
  zoneIndex: number | undefined,
): Entry {
  const [first, second] = pair.values;
  if (zoneIndex === undefined) {
    return createEntry(
      {source, value: first},
      {source, value: second},
      {start: leadStart, end: pair.start},
    );
  }
  const {line} = source;
  const value =
    zoneIndex + 1 === pair.start
      ? {...first, axis: undefined, direction: undefined}
      : first;
  const entry = createEntry(
    {source, value},
    {source, value: second},
    {start: leadStart, end: Math.min(pair.start, zoneIndex)},
  );
  const zoneText =
    line.tokens[zoneIndex].text + line.tokens[zoneIndex + 1].text;
  return {
    ...entry,
    values: [`${zoneText} ${entry.values[0]}`, entry.values[1]],
    isDoubtful:
      entry.isDoubtful ||
      getRangeCells(line, {start: zoneIndex, end: zoneIndex + 2}).some(
        cell => cell.isDoubtful,
      ),
  };
}

/** True if `next` prints the corner of `entry` again, in another notation. */
function isSameCorner(entry: Entry, next: Entry): boolean {
  const isDecimal = ({numerals}: Entry) =>
    numerals.every(numeral => numeral.partCount === 1);
  if (
    entry.source.line.isProse &&
    (next.labelOptions.length > 0 || next.lead.end - next.lead.start > 12)
  ) {
    return false;
  }
  return (
    entry.unit !== next.unit ||
    (isDecimal(entry) !== isDecimal(next) &&
      next.labelOptions.length === 0 &&
      [entry, next].some(
        each => isDecimal(each) && each.numerals[0].decimalCount > 0,
      ))
  );
}

/** Keeps the degrees, which need no zone, and checks them against the other pair. */
function mergeEntries(entry: Entry, next: Entry): Entry {
  const [main, check] = entry.unit === 'metres' ? [next, entry] : [entry, next];
  return {
    ...main,
    lead: entry.lead,
    labelOptions: entry.labelOptions,
    checkValues: main.checkValues ?? check.values,
  };
}

function readLineEntries(source: ScannedLine, hasZones: boolean): Entry[] {
  const entries: Entry[] = [];
  source.pairs.forEach((pair, index) => {
    const leadStart = index === 0 ? 0 : source.pairs[index - 1].end;
    const entry = createPairEntry(
      source,
      pair,
      leadStart,
      hasZones ? findZoneIndex(pair) : undefined,
    );
    const previous = entries.at(-1);
    if (previous && isSameCorner(previous, entry)) {
      entries[entries.length - 1] = mergeEntries(previous, entry);
    } else {
      entries.push(entry);
    }
  });
  return entries;
}

/** Row 12 of a lettered table reads `12 L`, so zones must be on the first row or most. */
function hasRowZones(lines: readonly ScannedLine[]): boolean {
  const gridPairs = lines
    .flatMap(({pairs}) => pairs)
    .filter(({unit}) => unit === 'metres');
  const zonedPairs = gridPairs.filter(
    pair => findZoneIndex(pair) !== undefined,
  );
  return (
    zonedPairs[0] === gridPairs[0] || zonedPairs.length >= gridPairs.length / 2
  );
}

/** Returns one entry for each corner that is printed whole on one line. */
export function readPairEntries(lines: readonly ScannedLine[]): Entry[] {
  const hasZones = hasRowZones(lines);
  return lines.flatMap(source => readLineEntries(source, hasZones));
}
