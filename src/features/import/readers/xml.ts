import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { assertColumnCount, assertRowCount, ImportFileError } from './errors';
import { createSheetRow, type Sheet } from './sheet';

type XmlElement = Record<string, unknown>;
type TextByName = Record<string, string>;

const parser = new XMLParser({
  // `0012` is an id, not the number 12.
  parseTagValue: false,
  // `buildTable` decodes entities, and leaves a bare `&` as it is.
  processEntities: false,
  // BrickStore writes `<Inventory Currency="EUR">`.
  ignoreAttributes: (name) => name.toLowerCase() !== 'currency',
  attributeNamePrefix: '',
  // The parser otherwise builds text by the character, at 40 bytes each for a very long remark.
  stopNodes: ['*.REMARKS', '*.DESCRIPTION', '*.EXTENDED', '*.COMMENTS'],
  // No callback reads a tag's path, so the parser need not build it as a string.
  jPath: false,
  transformTagName: (tagName) => tagName.toUpperCase(),
});

/** Free text such as `buy if < 200`, which no tag starts like. */
const BARE_LESS_THAN_PATTERN = /<(?![a-z/?!])/gi;
/** The text of a stop node keeps these markers. */
const CDATA_MARKER_PATTERN = /<!\[CDATA\[|\]\]>/g;

/** Reads the `<ITEM>` elements of a BrickLink list, inventory or order, or of a BrickStore file. */
export function readXmlSheet(text: string): Sheet {
  if (!/<(INVENTORY|ORDERS?)\b/i.test(text)) throw new ImportFileError({ code: 'unknownXml' });
  const items = listItems(parseXml(text.replace(BARE_LESS_THAN_PATTERN, '&lt;')), {});
  if (items.length === 0) throw new ImportFileError({ code: 'noRows' });
  assertRowCount(items.length);

  const names = [...new Set(items.flatMap(Object.keys))];
  assertColumnCount(names.length);
  const records = [names, ...items.map((item) => names.map((name) => item[name] ?? ''))];
  const rows = records.flatMap((cells, rowNumber) => createSheetRow(rowNumber, cells) ?? []);
  return { name: '', isXml: true, impliesDecimalPoint: true, rows };
}

function parseXml(text: string): XmlElement {
  // The parser accepts a truncated file, which would import as a shorter list. The validator
  // refuses the `&` that BrickLink leaves unescaped in free text.
  const result = XMLValidator.validate(text.replaceAll('&', ' '));
  if (result !== true) {
    throw new ImportFileError({ code: 'malformedXml', lineNumber: result.err.line });
  }
  return parser.parse(text);
}

/** An item inherits the values of its ancestors, such as an order's date and currency. */
function listItems(element: XmlElement, inheritedTexts: TextByName): TextByName[] {
  const texts = { ...inheritedTexts, ...getTexts(element) };
  assertColumnCount(Object.keys(texts).length);
  return Object.entries(element).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(isElement)
      .flatMap((child) =>
        name === 'ITEM' ? { ...texts, ...getTexts(child) } : listItems(child, texts),
      ),
  );
}

function getTexts(element: XmlElement): TextByName {
  const texts: TextByName = {};
  for (const [name, value] of Object.entries(element)) {
    if (typeof value === 'string' && value !== '') {
      texts[name] = value.replace(CDATA_MARKER_PATTERN, '');
    }
  }
  return texts;
}

function isElement(node: unknown): node is XmlElement {
  return typeof node === 'object' && node !== null;
}
