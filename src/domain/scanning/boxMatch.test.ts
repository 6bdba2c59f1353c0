import { buildCatalogSet } from '@test/factories';

import { getPrintedNumber, rankBoxCandidates, selectBoxMatch, selectShelfSets } from './boxMatch';
import { parseBoxText } from './boxText';
import type { CatalogSet } from '../catalog/catalog';

function buildSet(setNumber: string, name: string, theme: string, pieces: number, year = 2017) {
  return buildCatalogSet({ setNumber, name, theme, pieces, year });
}

const SETS = [
  buildSet('2017', 'Choo Choo Train', 'Primo', 7),
  buildSet('7541', 'Speeder', 'Star Wars', 40),
  buildSet('4502', 'X-wing Fighter', 'Star Wars', 564, 2003),
  buildSet('4502-2', 'X-wing Fighter', 'Star Wars', 564, 2004),
  buildSet('10001', 'Metroliner', 'Trains', 782),
  buildSet('10307', 'Eiffel Tower', 'Icons', 10_001),
  buildSet('60198', 'Cargo Train', 'City', 1226),
  buildSet('71043', 'Hogwarts Castle', 'Harry Potter', 6020),
  buildSet('75257', 'Millennium Falcon', 'Star Wars', 1351, 2019),
  buildSet('75192', 'Millennium Falcon', 'Star Wars', 7541),
  buildSet('75407', 'Star Wars Logo', 'Star Wars', 700),
];

function rankLines(lines: string[]) {
  return rankBoxCandidates(parseBoxText(lines), SETS);
}

function listSetNumbers(sets: CatalogSet[]) {
  return sets.map((set) => set.refId);
}

test('a variant prints the number without its suffix', () => {
  expect(getPrintedNumber('620-3')).toBe('620');
});

describe('rankBoxCandidates', () => {
  test.each([
    ['a set number outranks an unlabelled piece count', ['7541', 'STAR WARS', '75192'], '75192'],
    ['a set number outranks a five-digit piece count', ['10001', '10307'], '10307'],
    ['the piece count separates sets of one name', ['Millennium Falcon', '7541 pcs'], '75192'],
    ['a piece count within 2% still agrees', ['Millennium Falcon', '7400 pcs'], '75192'],
    ['a piece count beyond 2% does not agree', ['Millennium Falcon', '7380 pcs'], '75257'],
    ['the newer set wins a tie', ['4502', 'X-wing Fighter'], '4502-2'],
    ['digits read in place of letters still spell a name', ['E1FFEL T0WER'], '10307'],
    ['a year is a set number if the name agrees', ['2017', 'Choo Choo Train'], '2017'],
  ])('%s', (_rule, lines, expectedSetNumber) => {
    expect(rankLines(lines)[0]?.set.refId).toBe(expectedSetNumber);
  });

  test('a year alone matches no set', () => {
    expect(rankLines(['© 2017 The LEGO Group'])).toEqual([]);
  });

  test('a theme logo does not match a name that repeats the theme', () => {
    expect(rankLines(['STAR WARS'])).toEqual([]);
  });
});

describe('selectBoxMatch', () => {
  test.each([
    ['a five-digit number', ['10307']],
    ['a short number with its theme', ['7541', 'STAR WARS']],
    ['a number with its theme among small print', ['71043', 'Harry Potter', 'Building toy']],
    ['a number with its name and a misread piece count', ['71043', 'Hogwarts Castle', '602 pcs']],
    ['a number with the logo and a one-word theme', ['LEGO', 'CITY', '60198', 'Building toy']],
    ['a name with the exact piece count', ['Eiffel Tower', '10001 pcs']],
  ])('is certain of %s', (_evidence, lines) => {
    expect(selectBoxMatch(rankLines(lines)).isCertain).toBe(true);
  });

  test.each([
    ['a short number alone', ['7541'], ['7541']],
    [
      'a number with another piece count',
      ['PLAYMOBIL', 'City Action', '71043', '68 pcs'],
      ['71043'],
    ],
    ['a number among unrelated words', ['PLAYMOBIL', 'City Action', '71043'], ['71043']],
    ['a number with one word of its name', ['PLAYMOBIL', 'Knights Castle', '71043'], ['71043']],
    ['a number with its theme but another piece count', ['CITY', '60198', '68 pcs'], ['60198']],
    ['a number with the logo but another theme', ['LEGO', 'CITY', '71043'], ['71043']],
    ['a number on a compatible brand', ['Fits LEGO bricks', 'CITY', '60198'], ['60198']],
    ['a name alone', ['Eiffel Tower'], ['10307']],
    ['variants that print the same text', ['4502', 'X-wing Fighter'], ['4502-2', '4502']],
    ['two set numbers', ['75192', '75257'], ['75257', '75192']],
  ])('offers a choice for %s', (_evidence, lines, expectedSetNumbers) => {
    const { sets, isCertain } = selectBoxMatch(rankLines(lines));

    expect(isCertain).toBe(false);
    expect(listSetNumbers(sets)).toEqual(expectedSetNumbers);
  });
});

describe('selectShelfSets', () => {
  test.each([
    ['a name without its number', ['10307 Eiffel Tower', 'Millennium Falcon 7541 pcs'], ['10307']],
    ['a number that is the piece count of a collected set', ['10307', '10001'], ['10307']],
    ['a second variant of one number', ['4502', 'X-wing Fighter'], ['4502-2']],
  ])('excludes %s', (_description, lines, expectedSetNumbers) => {
    expect(listSetNumbers(selectShelfSets(rankLines(lines)).sets)).toEqual(expectedSetNumbers);
  });

  test('lists a number that no other text supports as uncertain', () => {
    const match = selectShelfSets(rankLines(['10307', 'Eiffel Tower', 'PLAYMOBIL', '71043']));

    expect(listSetNumbers(match.sets)).toEqual(['10307']);
    expect(listSetNumbers(match.uncertainSets)).toEqual(['71043']);
  });
});
