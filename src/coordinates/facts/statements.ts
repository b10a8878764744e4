import {removeDuplicates} from '../../util/collections';
import type {Statements} from '../tableSchema';
import {
  joinAcronyms,
  normalizeText,
  removeAccents,
} from '../value/normalizeText';
import {readAreas} from './readAreas';
import {readDatumNames} from './readDatums';
import {readZones} from './readZones';

const NO_STATEMENTS: Statements = {zones: [], datumNames: [], areas: []};

export function mergeStatements(statements: readonly Statements[]): Statements {
  return {
    zones: removeDuplicates(statements.flatMap(each => each.zones)),
    datumNames: removeDuplicates(statements.flatMap(each => each.datumNames)),
    areas: removeDuplicates(statements.flatMap(each => each.areas)),
  };
}

export function simplifyText(text: string): string {
  return joinAcronyms(removeAccents(normalizeText(text)));
}

export function readStatements(
  text: string,
  hemisphere?: 'N' | 'S',
): Statements {
  if (text === '') {
    return NO_STATEMENTS;
  }
  const foldedText = text.toLowerCase();
  return {
    zones: readZones(text.replace(/ {2,}/g, ' ')).map(zone =>
      hemisphere ? {hemisphere, ...zone} : zone,
    ),
    datumNames: readDatumNames(foldedText),
    areas: readAreas(foldedText),
  };
}
