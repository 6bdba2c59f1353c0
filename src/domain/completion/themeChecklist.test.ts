import { buildCatalogSet, type SetListing } from '@test/factories';

import { listSubthemes, listThemeSections, type ThemeEntry } from './themeChecklist';

function buildEntry(listing: Partial<SetListing>, overrides: Partial<ThemeEntry> = {}): ThemeEntry {
  const set = buildCatalogSet(listing);
  return { set, figId: null, isCounted: true, copyCount: 0, holdings: [], ...overrides };
}

describe('listThemeSections', () => {
  it('merges years while they fit one row', () => {
    const entries = [2025, 2024, 2022, 2021, 2020, 2020, 2020].map((year) => buildEntry({ year }));

    expect(listThemeSections(entries, 'all', 3)).toMatchObject([
      { firstYear: 2022, lastYear: 2025 },
      { firstYear: 2021, lastYear: 2021 },
      { firstYear: 2020, lastYear: 2020 },
    ]);
  });

  it("counts the sets that the filter hides in a section's completion", () => {
    const entries = [buildEntry({}), buildEntry({}, { copyCount: 2 })];

    expect(listThemeSections(entries, 'missing', 3)).toMatchObject([
      { entries: [entries[0]], completion: { ownedCount: 1, totalCount: 2 } },
    ]);
  });

  it('does not list an upcoming set as missing', () => {
    const entries = [buildEntry({ status: 'upcoming' }, { isCounted: false })];

    expect(listThemeSections(entries, 'missing', 3)).toEqual([]);
  });
});

describe('listSubthemes', () => {
  it('names a series only if it holds every set of the subtheme', () => {
    const entries = [
      buildEntry({ subtheme: 'Series 25', seriesNumber: '71045' }),
      buildEntry({ subtheme: 'Packs', seriesNumber: '71361' }),
      buildEntry({ subtheme: 'Packs', seriesNumber: '71386' }),
    ];

    expect(listSubthemes(entries).map(({ seriesNumber }) => seriesNumber)).toEqual(['71045', null]);
  });
});
