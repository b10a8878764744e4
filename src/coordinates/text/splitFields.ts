export type Delimiter = '\t' | '|' | ';' | ',';

function createFieldPattern(delimiter: Delimiter): RegExp {
  const quotedField = ` ?"((?:[^"]|""){0,500})" ?(?=[${delimiter}]|$)`;
  return new RegExp(`[${delimiter}](?:${quotedField}|([^${delimiter}]*))`, 'g');
}

const FIELD_PATTERNS: Record<Delimiter, RegExp> = {
  '\t': createFieldPattern('\t'),
  '|': createFieldPattern('|'),
  ';': createFieldPattern(';'),
  ',': createFieldPattern(','),
};

/**
 * Splits one line of a spreadsheet export. A `"` quotes only when it encloses a
 * whole field, because elsewhere it is the seconds mark.
 */
export function splitFields(line: string, delimiter: Delimiter): string[] {
  if (!line.includes('"')) {
    return line.split(delimiter);
  }
  return Array.from(
    (delimiter + line).matchAll(FIELD_PATTERNS[delimiter]),
    ([, quotedText, plainText]) => plainText ?? quotedText.replace(/""/g, '"'),
  );
}
