import { paginateSections } from './pagination';

/** A page of 100 points holds a header of 20 and eight rows of 10. */
function paginateRowCounts(...rowCounts) {
  const sections = rowCounts.map((length) => ({
    headerHeight: 20,
    rowHeight: 10,
    rows: Array.from({ length }),
  }));
  return paginateSections(sections, 100).map((parts) =>
    parts.map(({ startIndex, endIndex }) => `${startIndex}-${endIndex}`),
  );
}

it('reserves the header on every page of a long section', () => {
  expect(paginateRowCounts(17)).toEqual([['0-8'], ['8-16'], ['16-17']]);
});

it('starts a section on the page of the previous one', () => {
  expect(paginateRowCounts(2, 5)).toEqual([['0-2', '0-4'], ['4-5']]);
});

it('moves a header to the next page if no row fits under it', () => {
  expect(paginateRowCounts(6, 1)).toEqual([['0-6'], ['0-1']]);
});

it('places a section without rows', () => {
  expect(paginateRowCounts(8, 0)).toEqual([['0-8'], ['0-0']]);
});
