import type {Reading} from '../../../src/reading/device/recognition/recognizer';
import {inferColumnFormat} from '../../../src/reading/device/repair/columnFormat';
import {judgeReadings} from '../../../src/reading/device/repair/verdict';

const format = inferColumnFormat(['-0.0120', '-0.0213', '-0.0087']);

function createReading(
  text: string,
  overrides: Partial<Reading> = {},
): Reading {
  return {
    text,
    confidence: 0.999,
    legibility: 0.99,
    hasUnreadInk: false,
    ...overrides,
  };
}

test('accepts one confident reading that fits its column', () => {
  expect(judgeReadings([createReading('-0.0154')], {format})).toEqual({
    text: '-0.0154',
    isDoubtful: false,
  });
});

test.each([
  ['is unsure of a digit', createReading('-0.0154', {confidence: 0.95})],
  ['left ink unread', createReading('-0.0154', {hasUnreadInk: true})],
  ['lost its decimal mark', createReading('-00154')],
  ['differs in sign from its column', createReading('0.0154')],
])('needs two readings of a cell that %s', (_name, reading) => {
  expect(judgeReadings([reading], {format}).isDoubtful).toBe(true);
  expect(judgeReadings([reading, reading], {format}).isDoubtful).toBe(false);
});

test('trusts no single reading on a poor page', () => {
  const verdict = judgeReadings([createReading('-0.0154')], {
    format,
    isPoorPage: true,
  });
  expect(verdict.isDoubtful).toBe(true);
});

test('needs one fully confident reading on a poor page', () => {
  const readings = [0.95, 0.96, 0.97].map(confidence =>
    createReading('-0.0154', {confidence}),
  );
  expect(judgeReadings(readings, {format, isPoorPage: true}).isDoubtful).toBe(
    true,
  );
});

test('trusts no single reading of a coordinate in prose', () => {
  expect(
    judgeReadings([createReading(`latitud 6°24'12.1" Norte`)], {}).isDoubtful,
  ).toBe(true);
});

test('keeps the majority, as doubtful, when readings disagree on a digit', () => {
  const readings = ['-0.0154', '-0.0134', '-0.0154'].map(text =>
    createReading(text),
  );
  expect(judgeReadings(readings, {format})).toEqual({
    text: '-0.0154',
    isDoubtful: true,
  });
});

test.each([
  ['a missing digit', '-0.015'],
  ['a mark where a minus would be', '·0.0154'],
])('doubts unanimous readings with %s', (_name, text) => {
  const readings = [text, text, text].map(value => createReading(value));
  expect(judgeReadings(readings, {format}).isDoubtful).toBe(true);
});

test('ignores disagreement about the words of prose', () => {
  const readings = ['Zona 19. Extension', 'Zona 19, Extensión'].map(text =>
    createReading(text, {confidence: 0.95}),
  );
  expect(judgeReadings(readings, {}).isDoubtful).toBe(false);
});

test('two readings agree if only the space between two decimals differs', () => {
  const readings = ['-8.435853, 33.311293', '-8.435853,33.311293'].map(text =>
    createReading(text),
  );
  expect(judgeReadings(readings, {}).isDoubtful).toBe(false);
});
