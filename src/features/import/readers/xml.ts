import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { assertRowCount, ImportFileError } from './errors';
import { XML_LAYOUTS } from './layouts';
import { extractFields, findColumnMapping, normalizeLabel, type Table } from './table';

type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  // `0012` is an id, not the number 12.
  parseTagValue: false,
  // `extractFields` decodes entities, and leaves a bare `&` as it is.
  processEntities: false,
  transformTagName: (tagName) => tagName.toUpperCase(),
});

/** Free text such as `buy if < 200`, which no tag starts like. */
const BARE_LESS_THAN_PATTERN = /<(?![a-z/?!])/gi;
const USED_TAG_NAMES = XML_LAYOUTS.flatMap((layout) => Object.values(layout.columns).flat()).map(
  normalizeLabel,
);
/** Over half of a store inventory's elements. Each match is within one line, so line numbers stay. */
const UNUSED_ELEMENT_PATTERN = new RegExp(
  `<(?!(?:${USED_TAG_NAMES.join('|')})>)([a-z0-9]+)>[^<\\n]*</\\1>`,
  'gi',
);

/** Reads BrickLink's `<INVENTORY>` of `<ITEM>` elements: a wanted list or a store inventory. */
export function readXmlTable(text: string): Table {
  if (!/<INVENTORY\b/i.test(text)) throw new ImportFileError({ code: 'unknownXml' });
  const itemCount = text.match(/<ITEM[\s>]/gi)?.length ?? 0;
  if (itemCount === 0) throw new ImportFileError({ code: 'noRows' });
  assertRowCount(itemCount);
  const reducedText = text
    .replace(BARE_LESS_THAN_PATTERN, '&lt;')
    .replace(UNUSED_ELEMENT_PATTERN, '');
  assertWellFormed(reducedText);

  const items = findItems(parser.parse(reducedText));
  const tagNames = [
    ...new Set(items.flatMap((item) => Object.keys(item).filter((name) => item[name] !== ''))),
  ];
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
