import XmlBuilder from 'fast-xml-builder';

/** XML 1.0 cannot hold these, even as character references. */
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
  suppressEmptyNode: true,
});

/** Keys that start with "@" are attributes, and undefined values are omitted. */
export function serializeXml(root: object): string {
  return builder
    .build({'?xml': {'@version': '1.0', '@encoding': 'UTF-8'}, ...root})
    .replace(FORBIDDEN_CHARACTERS, ' ');
}
