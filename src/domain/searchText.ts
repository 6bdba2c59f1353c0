import { type CatalogItemFacts, normalizeSetNumber } from './catalog';

/** Lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

function splitWords(foldedText: string): string[] {
  return foldedText.split(/[\s!-/:-@[-`{-~–—™®“”]+/).filter((word) => word !== '');
}

/** The words of `query`. An item matches if its search text contains every one. */
export function getSearchTerms(query: string): string[] {
  return splitWords(foldText(query.split(/\s+/).map(normalizeSetNumber).join(' ')));
}

/** An item's number, name and theme as words. `X-wing` is found by `x wing` and by `xwing`. */
export function getSearchText(item: CatalogItemFacts): string {
  const fields =
    item.kind === 'set'
      ? [item.refId, item.name, item.theme, item.subtheme]
      : [item.bricklinkId, item.name, item.series, item.refId];
  const foldedText = foldText(fields.join(' '));
  const joinedWords = (foldedText.match(/\b[a-z]\w*(?:-[a-z0-9]*[a-z]\w*)+/g) ?? []).map((word) =>
    word.replace(/-/g, ''),
  );
  return [...splitWords(foldedText), ...joinedWords].join(' ');
}

export function matchesSearchTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
