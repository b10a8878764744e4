import {XMLParser} from 'fast-xml-parser';
import {getErrorMessage} from '../../src/util/errors';
import {readText} from './project.mjs';

/** Every element becomes an array, and every attribute a string property. */
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** @throws if the file is not well-formed. */
export function readXml<Document>(path: string): Document {
  try {
    return parser.parse(readText(path), true);
  } catch (error) {
    throw new Error(`Cannot parse ${path}: ${getErrorMessage(error)}`);
  }
}
