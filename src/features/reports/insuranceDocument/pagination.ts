/** Heights are in points. A section without rows is only its header. */
export interface Section<Row> {
  headerHeight: number;
  rowHeight: number;
  rows: Row[];
}

/** The rows of one section that fall on one page, under their own copy of its header. */
export interface PagePart<Source> {
  section: Source;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/**
 * Assigns whole rows to pages. WebKit, which prints on iOS, neither repeats a table's header nor
 * numbers pages, so the document cannot leave its page breaks to the renderer.
 */
export function paginateSections<Source extends Section<unknown>>(
  sections: Source[],
  pageHeight: number,
): PagePart<Source>[][] {
  const pages: PagePart<Source>[][] = [];
  let freeHeight = 0;
  for (const section of sections) {
    const { headerHeight, rowHeight, rows } = section;
    let startIndex = 0;
    do {
      if (freeHeight < headerHeight + rowHeight) {
        pages.push([]);
        freeHeight = pageHeight;
      }
      freeHeight -= headerHeight;
      let endIndex = startIndex;
      while (endIndex < rows.length && freeHeight >= rowHeight) {
        endIndex += 1;
        freeHeight -= rowHeight;
      }
      pages.at(-1)?.push({ section, startIndex, endIndex });
      startIndex = endIndex;
    } while (startIndex < rows.length);
  }
  return pages;
}
