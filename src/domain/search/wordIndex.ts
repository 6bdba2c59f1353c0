/** The ids of the items that have one word. */
export interface Postings {
  /** In their number or name. */
  nameIds: number[];
  /** In other text, such as their theme or year. */
  contextIds: number[];
}

export interface WordIndex {
  itemCount: number;
  postingsByWord: Map<string, Postings>;
}

export function createWordIndex(): WordIndex {
  return { itemCount: 0, postingsByWord: new Map() };
}

function addWords(index: WordIndex, text: string, listName: keyof Postings): void {
  for (const word of new Set(text.split(' '))) {
    if (word === '') continue;
    let postings = index.postingsByWord.get(word);
    if (!postings) {
      postings = { nameIds: [], contextIds: [] };
      index.postingsByWord.set(word, postings);
    }
    postings[listName].push(index.itemCount);
  }
}

/** Adds one item, whose id is the previous `itemCount`. Both texts are folded words. */
export function addIndexItem(index: WordIndex, nameText: string, contextText = ''): void {
  addWords(index, nameText, 'nameIds');
  addWords(index, contextText, 'contextIds');
  index.itemCount += 1;
}
