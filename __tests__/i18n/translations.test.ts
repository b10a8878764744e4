import {english} from '../../app/i18n/en';
import {simplifiedChinese} from '../../app/i18n/zh-Hans';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Skips the singular forms, which Chinese never selects. */
function listPlaceholders(messages) {
  return flattenMessages(messages)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      [...new Set(text.match(/{{\w+/g))].map(
        placeholder => `${key} ${placeholder}`,
      ),
    )
    .sort();
}

const listKeys = messages =>
  flattenMessages(messages)
    .map(([key]) => key)
    .sort();

test('both languages have the same keys', () => {
  expect(listKeys(simplifiedChinese)).toEqual(listKeys(english));
});

test('both languages have the same placeholders', () => {
  expect(listPlaceholders(simplifiedChinese)).toEqual(
    listPlaceholders(english),
  );
});
