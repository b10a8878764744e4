import {
  applyFormat,
  inferColumnFormat,
} from '../../../src/reading/device/repair/columnFormat';
import {isPlausibleDeviation} from '../../../src/reading/device/repair/deviation';

const DMS_COLUMN = [`5°14'34,7"`, `5°03'33,1"`, `5°13'04,8"`];
const DECIMAL_COLUMN = ['9.99812', '9.98731', '9.97655'];
const HEMISPHERE_COLUMN = [`7°15'12"0`, `7°12'46"0`, `7°13'43"O`];

describe('applyFormat', () => {
  test.each([
    ['lost marks', `513227`, DMS_COLUMN, `5°13'22,7"`],
    ['a degree mark read as 0', `5013'22,7"`, DMS_COLUMN, `5°13'22,7"`],
    ['a speck between digits', `5°1.3'22,7"`, DMS_COLUMN, `5°13'22,7"`],
    ['a lost decimal mark', '-996012', DECIMAL_COLUMN, '-9.96012'],
    [
      'a decimal mark that most cells lost',
      '6916971',
      ['6916971', '6934273', '6930351', '691906.9', '690903.0'],
      '691697.1',
    ],
    [
      'marks that most cells lost',
      '21003.0',
      ['21003.0', '20955.8', '20941.2', `2°09'31.1"`, `2°09'20.4"`],
      `2°10'03.0"`,
    ],
    ['a 0 read as O', '9.9601O', DECIMAL_COLUMN, '9.96010'],
    ['a hemisphere O read as 0', `7°15'12"0`, HEMISPHERE_COLUMN, `7°15'12"O`],
    ['a column of zeros read as o', 'o', ['o', 'o', '0'], '0'],
    ['a label I read as 1', '1', ['G', 'H', '1', 'J'], 'I'],
    ['an L read as l', 'lU', ['LU', 'lU', 'LS'], 'LU'],
  ])('repairs %s', (_name, text, column, expected) => {
    expect(applyFormat(text, inferColumnFormat(column)!)).toBe(expected);
  });

  test.each([
    ['add a digit', `5°13'2,7"`, DMS_COLUMN],
    ['drop a 0 before a degree mark', `10°13'22,7"`, DMS_COLUMN],
    ['move a decimal mark', '10.0012', DECIMAL_COLUMN],
    ['drop a decimal mark', '2.5', ['25', '31', '47']],
    ['drop a decimal mark before a letter', '2.5 N', ['25 N', '31 N', '47 N']],
  ])('does not %s', (_name, text, column) => {
    expect(applyFormat(text, inferColumnFormat(column)!)).toBeUndefined();
  });
});

describe('inferColumnFormat', () => {
  test.each([
    ['two cells', ['4.5', '4.6']],
    ['words', ['Cairn', 'Cairn', 'Cairn']],
    ['cells of unrelated shapes', ['4.5', '12.345', '7', '1234.56']],
  ])('finds no format in %s', (_name, column) => {
    expect(inferColumnFormat(column)).toBeUndefined();
  });
});

describe('isPlausibleDeviation', () => {
  test.each([
    ['10.00124', DECIMAL_COLUMN],
    ['9.9871', DECIMAL_COLUMN],
    ['7', ['15', '32', '48']],
    ['99 812', ['100 120', '101 455', '102 018']],
    ['1,000,214', ['999,120', '998,455', '997,018']],
  ])('accepts %s among %j', (text, column) => {
    expect(isPlausibleDeviation(text, inferColumnFormat(column)!)).toBe(true);
  });

  test.each([
    [`5°3'22,7"`, DMS_COLUMN],
    [`5°13'22"`, DMS_COLUMN],
    ['7', ['15', '02', '48']],
    ['9.9871', ['9.99810', '9.98731', '9.97655']],
    ['68756', ['698120', '697455', '699018']],
    ['336, 76.62', ['336,120.11', '335,455.20', '337,018.93']],
  ])('rejects %s among %j', (text, column) => {
    expect(isPlausibleDeviation(text, inferColumnFormat(column)!)).toBe(false);
  });
});
