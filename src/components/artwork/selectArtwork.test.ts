import { getArtworkBackground, selectModel, selectOutfit } from './selectArtwork';

const createSubject = (name, theme) => ({ kind: 'set', refId: '10000', name, theme });

describe('selectModel', () => {
  it.each([
    ['Hogwarts Express', 'Harry Potter', 'train'],
    ['Flower Bouquet', 'Icons', 'flowers'],
    ['Mighty Dinosaurs', 'Creator', 'dinosaur'],
    ["Destiny's Bounty", 'Ninjago', 'ship'],
  ])('prefers a word in the name %s to the theme', (name, theme, expected) => {
    expect(selectModel(createSubject(name, theme))).toBe(expected);
  });

  it('matches whole words only', () => {
    expect(selectModel(createSubject('Training Grounds', 'Ninjago'))).toBe('temple');
  });

  it('ignores the name of a book', () => {
    expect(selectModel(createSubject('Build Your Own Castle', 'Books'))).toBe('books');
  });

  it('falls back to bricks for a set that the catalog lacks', () => {
    expect(selectModel({ kind: 'set', refId: '99999' })).toBe('bricks');
  });
});

it('selects an outfit by a word in the name of a minifigure', () => {
  expect(selectOutfit({ kind: 'minifig', refId: 'fig-1', name: 'Policewoman, Cap' })).toBe(
    'officer',
  );
});

it('varies the tint between consecutive set numbers', () => {
  const tints = Array.from({ length: 20 }, (_, index) =>
    getArtworkBackground({ kind: 'set', refId: `${75300 + index}` }, '#FFFFFF'),
  );

  expect(new Set(tints).size).toBeGreaterThan(4);
});
