import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { assertRowCount, ImportFileError } from './errors';
import { XML_LAYOUTS } from './layouts';
import { extractFields, findColumnMapping, type Table } from './table';

type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  // `0012` is an id, not the number 12.
  parseTagValue: false,
  // `extractFields` decodes entities, and leaves a bare `&` as it is.
  processEntities: false,
  transformTagName: (tagName) => tagName.toUpperCase(),
});

/** Reads BrickLink's `<INVENTORY>` of `<ITEM>` elements: a wanted list or a store inventory. */
export function readXmlTable(text: string): Table {
  if (!/<INVENTORY\b/i.test(text)) throw new ImportFileError({ code: 'unknownXml' });
  assertRowCount(text.match(/<ITEM[\s>]/gi)?.length ?? 0);
  assertWellFormed(text);

  const items = findItems(parser.parse(text));
  if (items.length === 0) throw new ImportFileError({ code: 'noRows' });
  const tagNames = [...new Set(items.flatMap((item) => Object.keys(item)))];
  const mapping = findColumnMapping(tagNames, XML_LAYOUTS);
  if (mapping === null) throw new ImportFileError({ code: 'unknownXml' });

  return {
    layout: mapping.layout,
    impliesDecimalPoint: true,
    rows: items.map((item, itemIndex) => {
      const cells = tagNames.map((name) => (typeof item[name] === 'string' ? item[name] : ''));
      return {
        rowNumber: itemIndex + 1,
        fields: extractFields(cells, mapping),
        hasExtraCells: false,
      };
    }),
  };
}

/** The parser accepts a truncated file, which would import as a shorter list. */
function assertWellFormed(text: string): void {
  // BrickLink leaves `&` unescaped in free text, and the validator refuses that.
  const result = XMLValidator.validate(text.replaceAll('&', ' '));
  if (result !== true) {
    throw new ImportFileError({ code: 'malformedXml', lineNumber: result.err.line });
  }
}

function findItems(node: unknown): XmlElement[] {
  if (!isElement(node)) return [];
  return 'ITEM' in node
    ? [node.ITEM].flat().filter(isElement)
    : Object.values(node).flatMap(findItems);
}

function isElement(node: unknown): node is XmlElement {
  return typeof node === 'object' && node !== null;
}
